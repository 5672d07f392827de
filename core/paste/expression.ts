import type { Formatter } from '../format/formatter';
import type { Measure } from '../model';
import { INVISIBLE, signPatterns } from './currency';
import { readNumber, toAscii, type Marks } from './number';

/** What the reader knows of the place that text is pasted or typed into. */
export type ReadingContext = Marks & Readonly<{ locale?: string; ownSign?: string }>;

export function readingContext(format: Formatter, measure: Measure): ReadingContext {
  const { decimal, group } = format.pattern;
  return { decimal, group, locale: format.locale, ownSign: format.patternOf(measure).positive.join('') };
}

const NUMBER = /[.,٫]?\d(?:[\d.,٫']| (?=\d))*/g;
const TIMES = /(?<=[\d)%]) *x *(?=[-(.,\d])/gi;
/** `12,–` in German and `500/-` in India say "and no cents". */
const NO_CENTS = /(?<=\d)[.,/]--? *$/;
const SPACE_BY_A_SIGN = / *([-+*/()%]) */g;

export const LONE_NUMBER_IN_BRACKETS = /^\([\d.]+\)$/;

/**
 * An amount or a sum as people write it, as canonical text. Whatever is not understood stays in place, where it
 * makes the expression an error and never a different number.
 */
export function readExpression(text: string, context: ReadingContext): string {
  const { leading, trailing } = signPatterns(context.ownSign ?? '');
  const plain = toAscii(text.replace(INVISIBLE, ''))
    .trim()
    .replace(/^= *| *=$/g, '');
  const bare = plain.replace(trailing, '').replace(leading, '');
  const expression = bare
    .replace(NO_CENTS, '')
    .replace(TIMES, '*')
    .replace(NUMBER, (number) => readNumber(number, context) ?? keptAsText(number))
    .replace(SPACE_BY_A_SIGN, '$1')
    .replace(/^\+(?=[\d.(])/, '')
    .replace(/^([\d.]+)-$/, '-$1');
  // An accountant's ($45.00) is a loss, and anyone else's is 45.
  return bare !== plain && LONE_NUMBER_IN_BRACKETS.test(expression) ? plain : expression;
}

/** French `1.234` has two readings. A question mark keeps it from being taken for either. */
const keptAsText = (number: string): string => (/^\d+[.,]\d+$/.test(number) ? `${number}?` : number);
