import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateLanguageMutation } from '../../api';
import { useIsOffline } from '../../hooks/useIsOffline';

/** Stores the app's language, chosen or the phone's, on the account, whose notifications use it. */
export function useLanguageSync(accountLanguage) {
  const { language } = useTranslation().i18n;
  const isOffline = useIsOffline();
  const [updateLanguage] = useUpdateLanguageMutation();

  useEffect(() => {
    if (accountLanguage && language !== accountLanguage && !isOffline) {
      updateLanguage({ languageInput: { language } });
    }
  }, [language, accountLanguage, isOffline, updateLanguage]);
}
