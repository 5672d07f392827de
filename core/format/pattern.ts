/**
 * `Intl.NumberFormat` on a phone takes only floats and, on iOS, has no `formatToParts`. So a few samples that a
 * float holds exactly are formatted once to learn a locale's pattern, and exact figures are filled into it.
 */
import type { Figure } from '../amount';

type Affixes = readonly [prefix: string, suffix: string];

export interface NumberPattern {
  /** The locale's 0 to 9. */
  readonly digits: string;
  readonly decimal: string;
  readonly group: string;
  /** The size of every group but the last, which is 3: `12,34,567` has 2. */
  readonly groupSize: number;
  /** The fewest digits that are grouped: Spanish writes `1234` but `12.345`. */
  readonly groupsFrom: number;
  readonly positive: Affixes;
  readonly negative: Affixes;
}

const SAMPLE = 9876543210.5;
const DIGITS = /\p{Nd}+/gu;

const affixesOf = (pieces: string[]): Affixes => [pieces[0], pieces[pieces.length - 1]];

export function learnPattern(locale: string, options: Intl.NumberFormatOptions = {}): NumberPattern {
  const format = new Intl.NumberFormat(locale, {
    ...options,
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const show = (value: number): string => format.format(options.style === 'percent' ? value / 100 : value);
  const marks = show(SAMPLE).split(DIGITS);
  const runs = show(SAMPLE).match(DIGITS) ?? [];
  return {
    digits: [...runs.join('').slice(0, 10)].reverse().join(''),
    decimal: marks[marks.length - 2],
    group: runs.length > 2 ? marks[1] : '',
    groupSize: runs.at(-3)?.length ?? 3,
    groupsFrom: show(1234).match(DIGITS)?.length === 3 ? 4 : 5,
    positive: affixesOf(marks),
    negative: affixesOf(show(-SAMPLE).split(DIGITS)),
  };
}

/** The local form of each character of an unsigned canonical number. A group mark goes with the digit before it. */
export function numberCells(number: string, pattern: NumberPattern): string[] {
  const wholeLength = number.includes('.') ? number.indexOf('.') : number.length;
  return [...number].map((char, at) => {
    if (char === '.') return pattern.decimal;
    const following = wholeLength - at - 1;
    const endsGroup =
      wholeLength >= pattern.groupsFrom && following >= 3 && (following - 3) % pattern.groupSize === 0;
    return pattern.digits[Number(char)] + (endsGroup ? pattern.group : '');
  });
}

export function fillPattern(figure: Figure, pattern: NumberPattern): string {
  const [prefix, suffix] = figure.startsWith('-') ? pattern.negative : pattern.positive;
  return prefix + numberCells(figure.replace('-', ''), pattern).join('') + suffix;
}
