// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { hi } from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en }, hi: { translation: hi } };

/** The first supported language of `languageTags`, or English. */
export function selectLanguage(languageTags: string[]): string {
  const languageCodes = languageTags.map((tag) => tag.replace(/-.*/, ''));
  return languageCodes.find((languageCode) => languageCode in resources) ?? 'en';
}

/** Returns an instance that is ready for use. */
export function createI18n(languageTags: string[]): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: selectLanguage(languageTags),
    fallbackLng: 'en',
    initAsync: false,
    showSupportNotice: false,
    // Results are plain text. Code that writes them into HTML escapes them itself.
    interpolation: { escapeValue: false },
  });
  return instance;
}
