import Fuse from 'fuse.js';

/** Letters that have no decomposition, and spellings that people type for one another. */
const ALIKE: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  ё: 'е',
  أ: 'ا',
  إ: 'ا',
  آ: 'ا',
  '’': "'",
};
const ALIKE_LETTER = new RegExp(`[${Object.keys(ALIKE).join('')}]`, 'g');
const LATIN_OR_GREEK_ACCENTS = /([a-z\u00DF-\u024F\u0370-\u03FF])[\u0300-\u036F]+/g;
const ARABIC_VOWEL_MARKS = /[\u064B-\u0652\u0670\u0640]/g;

/** Drops case, width and accents. Marks that make another letter (कुल, ガ, й) stay. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_OR_GREEK_ACCENTS, '$1')
    .replace(ARABIC_VOWEL_MARKS, '')
    .normalize('NFC')
    .replace(ALIKE_LETTER, (letter) => ALIKE[letter])
    .replace(/\s+/g, ' ')
    .trim();

/** A substring search over `items` that keeps their order. The index is built at the first query. */
export function createSearch<T>(
  items: readonly T[],
  textOf: (item: T) => string,
): (query: string) => readonly T[] {
  let index: Fuse<string> | undefined;
  return (query) => {
    const wanted = fold(query);
    if (!wanted) return items;
    index ??= new Fuse(
      items.map((item) => fold(textOf(item))),
      { threshold: 0, ignoreLocation: true, shouldSort: false, isCaseSensitive: true },
    );
    // Past 32 characters Fuse matches pieces of the query, so each hit is confirmed.
    return index
      .search(wanted)
      .filter((hit) => hit.item.includes(wanted))
      .map((hit) => items[hit.refIndex]);
  };
}
