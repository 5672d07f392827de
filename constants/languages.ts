/** Each language by its own name, in the order of the picker. */
export const LANGUAGE_NAMES = {
  id: 'Bahasa Indonesia',
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  tr: 'Türkçe',
  ru: 'Русский',
  ar: 'العربية',
  hi: 'हिन्दी',
  ko: '한국어',
  ja: '日本語',
  zh: '简体中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const directionOf = (language: Language): 'ltr' | 'rtl' => (language === 'ar' ? 'rtl' : 'ltr');

const BEYOND_INTER: readonly Language[] = ['ar', 'hi', 'ja', 'ko', 'zh'];

export const typefaceOf = (language: Language): 'inter' | 'system' =>
  BEYOND_INTER.includes(language) ? 'system' : 'inter';
