import { CURRENCY_CODES, CURRENCY_SYMBOLS } from '@/constants/currencies';
import { cached } from '../cache';
import { toAscii } from './number';

/** Direction marks, zero-width spaces and byte-order marks. Joiners stay, since names need them. */
export const INVISIBLE = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Codes that are also words or units: in `HAIR GEL 4.50` and `2 kgs` they are not money. */
export const WORDLIKE_CODES: ReadonlySet<string> = new Set(
  'ALL AMD BAM BOB COP CUP GEL KGS MAD MOP PEN PHP RON RUB SOS TOP TRY'.split(' '),
);

const WRITTEN_OUT = [
  '円',
  '원',
  '块',
  'руб',
  'грн',
  'रु',
  'ريال',
  'درهم',
  'Fr',
  'S/',
  'euro',
  'euros',
  'Euro',
  'dollars',
];

const SIGNS: readonly string[] = [
  ...CURRENCY_CODES,
  ...CURRENCY_CODES.filter((code) => !WORDLIKE_CODES.has(code)).map((code) => code.toLowerCase()),
  // A lone letter is more often something else: `5K`, `2 L`.
  ...CURRENCY_SYMBOLS.filter((symbol) => !/^[A-Z]$/.test(symbol)),
  ...WRITTEN_OUT,
];

function sourceOf(sign: string): string {
  const literal = sign.replace(/[$()*+.?[\\\]^{|}/]/g, '\\$&');
  // A final dot is optional, and before a digit it is the number's (`USD.50`) unless the word is cut short (`Rs.50`).
  return sign.endsWith('.') ? `${literal}?` : /[a-zа-яु]$/.test(sign) ? `${literal}\\.?` : literal;
}

export interface SignPatterns {
  /** A sign that stands before its number, with the spaces after it. */
  readonly leading: RegExp;
  /** A sign that follows its number, with the spaces before it. */
  readonly trailing: RegExp;
}

/** Patterns for every currency's signs and for `ownSign`, the unit or symbol of the calculation pasted into. */
export const signPatterns = cached((ownSign: string): SignPatterns => {
  // A unit that could be read as arithmetic (`%`, `x`, `100g`) is not looked for.
  const own = /^x$|^[-+*/%().,\d]/i.test(toAscii(ownSign)) ? [] : [ownSign];
  const signs = [...SIGNS, ...own].map((sign) => toAscii(sign.replace(INVISIBLE, '')).trim()).filter(Boolean);
  const any = signs
    .sort((a, b) => b.length - a.length)
    .map(sourceOf)
    .join('|');
  return {
    leading: new RegExp(`(?<=(?:^|[-+*/(]|[\\d ]x) *)(?:(?:${any}) *){1,2}(?=[-+(]? *[.,]?\\d)`, 'g'),
    trailing: new RegExp(`(?<=[\\d)]|\\d[.,]?-)(?: *(?:${any})){1,2}(?= *(?:$|[-+*/)x]))`, 'g'),
  };
});
