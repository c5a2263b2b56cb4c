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

/** Returns a ready instance in the first supported language of `languageTags`, or in English. */
export function createI18n(languageTags: string[]): i18n {
  const resources = { en: { translation: en }, hi: { translation: hi } };
  const language = languageTags
    .map((tag) => tag.replace(/-.*/, ''))
    .find((languageCode) => languageCode in resources);

  const instance = createInstance();
  void instance.init({
    resources,
    lng: language ?? 'en',
    fallbackLng: 'en',
    initAsync: false,
    showSupportNotice: false,
    // Results are plain text. Code that writes them into HTML escapes them itself.
    interpolation: { escapeValue: false },
  });
  return instance;
}
