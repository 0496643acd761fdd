import '@/platform/pluralRules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { declareLanguage } from '@/platform/pageLanguage';

import { en } from './locales/en';
import { es } from './locales/es';

const resources = { en: { translation: en }, es: { translation: es } };

const preferred = getLocales().find(({ languageCode }) => languageCode !== null && languageCode in resources);
const lng = preferred?.languageCode ?? 'en';
declareLanguage(lng);

void i18next.use(initReactI18next).init({
  resources,
  lng,
  fallbackLng: 'en',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}
