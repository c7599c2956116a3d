import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const resources = { en };

/** For code outside components. Components call `useTranslation(namespace)`. */
export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then chooses between `_one` and `_other`, which is English's rule.
void i18n.use(initReactI18next).init({
  resources,
  lng:
    getLocales().find(({ languageCode }) => languageCode !== null && languageCode in resources)
      ?.languageCode ?? 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
