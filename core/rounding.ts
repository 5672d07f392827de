import { FINER_PLACES, WITHOUT_MINOR_UNIT } from '@/constants/currencies';
import { approximate, roundDecimal, trimZeros, ZERO, type Figure } from './amount';
import type { Measure } from './model';
import { outcomeOf } from './outcome';
import { total, type Tally } from './tally';

export const placesOf = ({ currencyCode }: Measure): number =>
  currencyCode ? (FINER_PLACES[currencyCode] ?? 2) : 6;

/** Drops the zeros that a measure does not show: `4.50` kg is `4.5`, `980.00` yen is `980`, `4.50` euros stays. */
export function asShown(figure: Figure, { currencyCode }: Measure): Figure {
  if (!currencyCode) return trimZeros(figure);
  return WITHOUT_MINOR_UNIT.has(currencyCode) ? figure.replace(/\.0+$/, '') : figure;
}

export const placesIn = (figure: Figure): number => figure.split('.')[1]?.length ?? 0;

/** Whether someone adding the rounded rows by hand would get the total that is shown. */
export function rowsAddUp(tally: Tally, places: number): boolean {
  let sum = ZERO.numerator;
  for (const line of tally.lines) {
    const outcome = outcomeOf(line);
    if (!outcome.error) sum = sum.plus(approximate(outcome.result, places + 1).toDP(places));
  }
  return roundDecimal(sum, places) === total(tally, places);
}
