import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as translation from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...translation } } },
  initAsync: false,
  // React Native renders text as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
