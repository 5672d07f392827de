import type { Decimal } from 'decimal.js';
import { add, approximate, ONE, round, roundDecimal, tenTo, ZERO, type Amount, type Figure } from './amount';

const ESTIMATE_PLACES = 21;

/**
 * A sum that is within `slack` units of the 21st decimal place of `value`. Adding thousands of different
 * denominators exactly takes seconds, and the estimate nearly always rounds the same way.
 */
export interface Estimate {
  readonly value: Decimal;
  readonly slack: number;
}

export const NOTHING: Estimate = { value: ZERO.numerator, slack: 0 };

function groupByDenominator(amounts: readonly Amount[]): Amount[] {
  const groups = new Map<string, { numerator: Decimal; denominator: Decimal }>();
  for (const { numerator, denominator } of amounts) {
    const key = denominator === ONE ? '' : denominator.toString();
    const group = groups.get(key);
    if (group) group.numerator = group.numerator.plus(numerator);
    else groups.set(key, { numerator, denominator });
  }
  return [...groups.values()];
}

export function addToEstimate({ value, slack }: Estimate, amounts: readonly Amount[]): Estimate {
  for (const group of groupByDenominator(amounts)) {
    value = value.plus(approximate(group, ESTIMATE_PLACES));
    if (group.denominator !== ONE) slack++;
  }
  return { value, slack };
}

/** A quotient that comes out even needs no denominator, which keeps the exact sum's small. */
function divideOut(amount: Amount): Amount {
  const quotient = approximate(amount, ESTIMATE_PLACES);
  return quotient.times(amount.denominator).eq(amount.numerator)
    ? { numerator: quotient, denominator: ONE }
    : amount;
}

/** Adds halves, so that only the last few additions meet long denominators. */
function addAll(amounts: readonly Amount[]): Amount {
  if (amounts.length <= 1) return amounts[0] ?? ZERO;
  const middle = amounts.length >> 1;
  return add(addAll(amounts.slice(0, middle)), addAll(amounts.slice(middle)));
}

/** The exact sum of `terms`, rounded once. They are added up only when the estimate's bounds round differently. */
export function roundSum({ value, slack }: Estimate, places: number, terms: () => readonly Amount[]): Figure {
  const margin = tenTo(-ESTIMATE_PLACES).times(slack);
  const low = roundDecimal(value.minus(margin), places);
  if (slack === 0 || low === roundDecimal(value.plus(margin), places)) return low;
  return round(addAll(groupByDenominator(terms()).map(divideOut)), places);
}
