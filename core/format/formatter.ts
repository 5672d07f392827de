import { round, type Amount, type Figure } from '../amount';
import { cached } from '../cache';
import { displayExpression } from '../expression/display';
import type { Measure, ProgressMode } from '../model';
import { asShown, placesOf } from '../rounding';
import type { CompareText } from '../sort';
import { total, type Progress, type Tally } from '../tally';
import { fillPattern, learnPattern, type NumberPattern } from './pattern';

/** Everything that a locale decides, apart from words. Every number on screen comes from here. */
export interface Formatter {
  readonly locale: string;
  readonly pattern: NumberPattern;
  readonly compareText: CompareText;
  patternOf(measure: Measure): NumberPattern;
  figure(figure: Figure, measure: Measure): string;
  amount(amount: Amount, measure: Measure): string;
  total(tally: Tally, measure: Measure): string;
  count(count: number): string;
  progress(progress: Progress, mode: ProgressMode): string;
  expression(text: string): string;
  date(moment: Date | number): string;
  dayAndMonth(moment: Date | number): string;
}

export function createFormatter(locale: string): Formatter {
  const plain = learnPattern(locale);
  const percent = learnPattern(locale, { style: 'percent' });
  const currencyPattern = cached((currency: string) => learnPattern(locale, { style: 'currency', currency }));
  const unitPattern = (unit: string): NumberPattern => ({
    ...plain,
    positive: [plain.positive[0], `${plain.positive[1]} ${unit}`],
    negative: [plain.negative[0], `${plain.negative[1]} ${unit}`],
  });
  const fullDate = new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' });
  const shortDate = new Intl.DateTimeFormat(locale, { month: 'short', day: 'numeric' });
  const collator = new Intl.Collator(locale, { numeric: true });

  const format: Formatter = {
    locale,
    pattern: plain,
    compareText: (a, b) => collator.compare(a, b),
    patternOf: ({ currencyCode, unit }) =>
      currencyCode ? currencyPattern(currencyCode) : unit ? unitPattern(unit) : plain,
    figure: (figure, measure) => fillPattern(asShown(figure, measure), format.patternOf(measure)),
    amount: (amount, measure) => format.figure(round(amount, placesOf(measure)), measure),
    total: (tally, measure) => format.figure(total(tally, placesOf(measure)), measure),
    count: (count) => fillPattern(String(count), plain),
    progress(progress, mode) {
      if (mode === 'count') return `${format.count(progress.done)}/${format.count(progress.of)}`;
      return progress.percent === null ? '—' : fillPattern(String(progress.percent), percent);
    },
    expression: (text) => displayExpression(text, plain),
    date: (moment) => fullDate.format(moment),
    dayAndMonth: (moment) => shortDate.format(moment),
  };
  return format;
}
