import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof es;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { es, en },
  lng: 'es',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // React renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});
