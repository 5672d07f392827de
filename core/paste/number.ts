import type { CountRange } from '@/constants/limits';

/** A locale's decimal and group marks. */
export type Marks = Readonly<{ decimal: string; group: string }>;

const SIGNS: Record<string, string> = {
  '−': '-',
  '–': '-',
  '—': '-',
  '‐': '-',
  '‑': '-',
  '×': '*',
  '✕': '*',
  '÷': '/',
  '٪': '%',
  '’': "'",
  '‘': "'",
  ʼ: "'",
  '´': "'",
  '`': "'",
  '٬': "'",
};

function asciiOf(char: string): string {
  const code = char.charCodeAt(0);
  if (code >= 0xff01 && code <= 0xff5e) return String.fromCharCode(code - 0xfee0);
  // Arabic, Persian and Devanagari digits.
  const zero = [0x660, 0x6f0, 0x966].find((start) => code >= start && code <= start + 9);
  if (zero) return String(code - zero);
  return /\s/.test(char) ? ' ' : (SIGNS[char] ?? char);
}

/** Other scripts' digits, signs and spaces as ASCII, one character for one. NFKC would turn `2²` into `22`. */
export const toAscii = (text: string): string => text.replace(/[^ -_a-~]/g, asciiOf);

const GROUPED = /^[1-9]\d{0,2}(\D)\d{3}(\1\d{3})*$/;
const INDIAN = /^[1-9]\d?(,\d\d)+,\d{3}$/;

function readWith(text: string, decimal: string, groupMarks: string): string | null {
  const [whole, fraction, extra] = text.split(decimal) as [string, string?, string?];
  if (extra !== undefined || /\D/.test(fraction ?? '')) return null;
  const group = /\D/.exec(whole)?.[0];
  if (group && !(groupMarks.includes(group) && (GROUPED.test(whole) || INDIAN.test(whole)))) return null;
  return whole.replace(/\D/g, '') + (fraction === undefined ? '' : `.${fraction}`);
}

/**
 * ASCII digits with marks as a canonical number: the locale's way where that is well formed, otherwise the only
 * way that is. Null when there is no way, or two.
 */
export function readNumber(text: string, marks: Marks): string | null {
  if (text.includes('٫')) return readWith(text, '٫', " ',");
  // Where Arabic marks are the local ones, Latin ones are used the English way.
  const [decimal, other] = marks.decimal === ',' ? [',', '.'] : ['.', ','];
  const local = readWith(text, decimal, ` '${marks.decimal === '٫' ? other : marks.group}`);
  if (local !== null) return local;
  const asGroup = readWith(text, decimal, other);
  const asDecimal = readWith(text, other, ` '${decimal}`);
  return asGroup !== null && asDecimal !== null ? null : (asGroup ?? asDecimal);
}

/** A typed count of periods or people, or null unless it is a whole number in the range. */
export function readCount(text: string, { min, max }: CountRange): number | null {
  const digits = toAscii(text).trim();
  const count = Number(digits);
  return /^\d+$/.test(digits) && count >= min && count <= max ? count : null;
}
