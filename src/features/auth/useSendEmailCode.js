import { useTranslation } from 'react-i18next';

import { useCreateEmailCodeMutation } from '../../api';

/** Returns `[sendEmailCode, mutationState]`. The e-mail is written in the app's language. */
export function useSendEmailCode() {
  const { i18n } = useTranslation();
  const [createEmailCode, mutationState] = useCreateEmailCodeMutation();

  function sendEmailCode(email) {
    return createEmailCode({ emailCodeInput: { email, language: i18n.language } });
  }

  return [sendEmailCode, mutationState];
}
