import { cached } from '../cache';

const monthsIn = cached((locale: string): string[] => {
  const format = new Intl.DateTimeFormat(locale, { month: 'long' });
  return Array.from({ length: 12 }, (_, month) => format.format(new Date(2000, month, 15)).toLowerCase());
});

/** Whether a word is a month, in full or cut to three letters or more, in English or in the locale. */
export const isMonthName = (word: string, locale: string = 'en'): boolean =>
  word.length >= 3 &&
  ['en', locale].some((tag) => monthsIn(tag).some((month) => month.startsWith(word.toLowerCase())));
