import { useSelector } from 'react-redux';

import { useGetNotificationPreferencesQuery } from '../../api';
import { selectIsOwner } from '../../state/ownerSlice';

/** Returns the preferences' query and the categories that concern this user. */
export function useNotificationPreferences() {
  const query = useGetNotificationPreferencesQuery();
  const isOwner = useSelector(selectIsOwner);
  return { query, categories: ['player', 'reminder', ...(isOwner ? ['owner'] : [])] };
}
