// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type english from '@/assets/locales/en.json';
import type { CurrencyNames } from '@/constants/currencies';
import type { Language } from '@/constants/languages';
import { MAX_EXPRESSION, MAX_LINES, MAX_NAME } from '@/constants/limits';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

type WithoutPlural<Key> = Key extends `${infer Base}_${string}` ? Base : Key;
export type NoticeKey = WithoutPlural<keyof (typeof english)['notice']>;

type Files = [words: Promise<{ default: object }>, currencies: Promise<{ default: CurrencyNames }>];

// Spelled out, because the bundler follows only literal paths.
const FILES: Readonly<Record<Language, () => Files>> = {
  ar: () => [import('@/assets/locales/ar.json'), import('@/assets/currencies/ar.json')],
  de: () => [import('@/assets/locales/de.json'), import('@/assets/currencies/de.json')],
  en: () => [import('@/assets/locales/en.json'), import('@/assets/currencies/en.json')],
  es: () => [import('@/assets/locales/es.json'), import('@/assets/currencies/es.json')],
  fr: () => [import('@/assets/locales/fr.json'), import('@/assets/currencies/fr.json')],
  hi: () => [import('@/assets/locales/hi.json'), import('@/assets/currencies/hi.json')],
  id: () => [import('@/assets/locales/id.json'), import('@/assets/currencies/id.json')],
  it: () => [import('@/assets/locales/it.json'), import('@/assets/currencies/it.json')],
  ja: () => [import('@/assets/locales/ja.json'), import('@/assets/currencies/ja.json')],
  ko: () => [import('@/assets/locales/ko.json'), import('@/assets/currencies/ko.json')],
  nl: () => [import('@/assets/locales/nl.json'), import('@/assets/currencies/nl.json')],
  pl: () => [import('@/assets/locales/pl.json'), import('@/assets/currencies/pl.json')],
  pt: () => [import('@/assets/locales/pt.json'), import('@/assets/currencies/pt.json')],
  ru: () => [import('@/assets/locales/ru.json'), import('@/assets/currencies/ru.json')],
  tr: () => [import('@/assets/locales/tr.json'), import('@/assets/currencies/tr.json')],
  zh: () => [import('@/assets/locales/zh.json'), import('@/assets/currencies/zh.json')],
};

/** An i18next with no language yet. `{{count, number}}` goes through `formatCount`. */
export function createTranslator(formatCount: (count: number) => string): i18n {
  const translator = createInstance();
  void translator.init({
    resources: {},
    fallbackLng: false,
    interpolation: {
      escapeValue: false,
      defaultVariables: { maxName: MAX_NAME, maxExpression: MAX_EXPRESSION, maxLines: MAX_LINES },
    },
  });
  translator.services.formatter?.add('number', formatCount);
  return translator;
}

/** Adds one language's words to `translator`, and gives its currency names. */
export async function loadLanguage(translator: i18n, language: Language): Promise<CurrencyNames> {
  const [words, currencies] = await Promise.all(FILES[language]());
  translator.addResourceBundle(language, 'translation', words.default);
  return currencies.default;
}
