import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useCreateAuthorizationMutation, useCreateSocialSessionMutation } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { startSession } from '../../state/sessionSlice';
import { useSendEmailCode } from './useSendEmailCode';

const CALLBACK_URL = 'temquadra://auth/callback';

/** Returns the `code` of the callback's deep link, or throws its error. A null link is a closed browser. */
function parseCallbackCode(deepLink) {
  const [, name, value] = deepLink?.match(/\?(code|error)=(\w+)/) ?? [];
  if (name === 'code') {
    return value;
  }
  const isCancelled = !deepLink || value === 'sign_in_cancelled';
  throw Object.assign(new Error('The callback has no code'), {
    code: isCancelled ? 'sign_in_cancelled' : 'sign_in_failed',
  });
}

/** Signs in through a provider's page, followed by an e-mail code if it does not prove the address. */
export function useSocialSignIn() {
  const { i18n } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { signInBrowser } = useServices();
  const [createAuthorization] = useCreateAuthorizationMutation();
  const [createSocialSession] = useCreateSocialSessionMutation();
  const [sendEmailCode] = useSendEmailCode();
  const [pendingProviderId, setPendingProviderId] = useState(null);
  const [error, setError] = useState();

  async function runSignIn(providerId) {
    const authorizationInput = { language: i18n.language };
    const { url, verifier } = await createAuthorization({
      providerId,
      authorizationInput,
    }).unwrap();
    const code = parseCallbackCode(await signInBrowser.openSession(url, CALLBACK_URL));
    const { session, unprovenEmail } = await createSocialSession({
      socialSessionInput: { code, verifier },
    }).unwrap();

    if (session) {
      dispatch(startSession(session));
    } else {
      await sendEmailCode(unprovenEmail.email).unwrap();
      navigation.navigate('Code', unprovenEmail);
    }
  }

  async function signIn(providerId) {
    setError(undefined);
    setPendingProviderId(providerId);
    await runSignIn(providerId).catch(setError);
    setPendingProviderId(null);
  }

  return { signIn, pendingProviderId, error };
}
