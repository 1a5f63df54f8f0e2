export const LANGUAGES = ['hi', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language is named in itself, whichever one the app is in. */
export const LANGUAGE_NAMES: Record<Language, string> = { hi: 'हिंदी', en: 'English' };

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));
