import { useDispatch } from 'react-redux';

import { useDeleteSessionMutation } from '../api';
import { endSession } from '../state/sessionSlice';

/** `signOut` revokes the token, then ends the session even if the server was unreachable. */
export function useSignOut() {
  const dispatch = useDispatch();
  const [deleteSession, { isLoading: isSigningOut }] = useDeleteSessionMutation();

  async function signOut() {
    await deleteSession();
    dispatch(endSession({ hasExpired: false }));
  }

  return { signOut, isSigningOut };
}
