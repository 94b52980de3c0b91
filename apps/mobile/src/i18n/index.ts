import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import '@/device/intl';
import names from './en/names.json';
import { strings } from './en/strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof strings };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: strings, names } },
  initAsync: false,
  // React sets every string as text.
  interpolation: { escapeValue: false },
});
