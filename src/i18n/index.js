import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './locales/en';
import * as pt from './locales/pt';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { pt: { ...pt }, en: { ...en } },
  lng: 'pt',
  fallbackLng: 'pt',
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text, so HTML escaping would show entities to the user.
  interpolation: { escapeValue: false },
});
