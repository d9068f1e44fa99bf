import { languageSchema, type Language } from '@kerteriz/shared/locale';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import * as en from './en';
import * as tr from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof tr;
    enableSelector: false;
  }
}

/** Returns the first supported language among the device's preferences, or English. */
function getDeviceLanguage(): Language {
  return getLocales().flatMap((locale) => languageSchema.safeParse(locale.languageCode).data ?? [])[0] ?? 'en';
}

export const i18n = createInstance().use(initReactI18next);
void i18n.init({
  resources: { tr: { ...tr }, en: { ...en } },
  lng: getDeviceLanguage(),
  defaultNS: 'common',
  initAsync: false,
  // React Native draws strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

export function getAppLanguage(): Language {
  return i18n.language as Language;
}

export function setAppLanguage(language: Language): void {
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Returns the app's language and renders again when it changes. */
export function useLanguage(): Language {
  useTranslation();
  return getAppLanguage();
}
