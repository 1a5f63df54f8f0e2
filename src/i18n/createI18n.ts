// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import * as en from './en';
import * as hi from './hi';
import type { Language } from './languages';

/** Holds both languages, so that a PDF can be in one while the app is in the other. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: { en: { ...en }, hi: { ...hi } },
    initAsync: false,
    // Text is never parsed as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
