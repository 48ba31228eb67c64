import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useUpdateLanguageMutation } from '../../api';
import { useIsOffline } from '../../hooks/useIsOffline';
import { selectLanguage } from '../../state/settingsSlice';

/** Stores the language chosen on this device on the account, also when it was chosen offline. */
export function useLanguageSync(accountLanguage) {
  const language = useSelector(selectLanguage);
  const isOffline = useIsOffline();
  const [updateLanguage] = useUpdateLanguageMutation();

  useEffect(() => {
    if (language && accountLanguage && language !== accountLanguage && !isOffline) {
      updateLanguage({ languageInput: { language } });
    }
  }, [language, accountLanguage, isOffline, updateLanguage]);
}
