import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { es } from './es';

export type Language = 'en' | 'es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getDeviceLanguage(): Language {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return locale.startsWith('es') ? 'es' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  resources: { en: { translation: en }, es: { translation: es } },
  interpolation: { escapeValue: false },
  initAsync: false,
});
