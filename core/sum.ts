import type { Decimal } from 'decimal.js';
import { add, amountOf, Exact, inUnits, ONE, round, tenTo, ZERO, type Amount, type Figure } from './amount';
import { cachedByIdentity } from './cache';

const ESTIMATE_PLACES = 21;

/**
 * A sum in units of the 21st decimal place, right to within `slack` of them. Adding thousands of different
 * denominators exactly takes seconds, and the estimate nearly always rounds the same way.
 */
export interface Estimate {
  readonly value: Decimal;
  readonly slack: number;
}

export const NOTHING: Estimate = { value: ZERO.numerator, slack: 0 };

const textOf = cachedByIdentity((denominator: Decimal): string => denominator.toString());

function groupByDenominator(amounts: readonly Amount[]): Amount[] {
  const groups = new Map<string | number, { first: Amount; numerators: Decimal[] }>();
  for (const amount of amounts) {
    const { numerator, denominator, scale } = amount;
    const key = denominator === ONE ? scale : `${textOf(denominator)} ${scale}`;
    const group = groups.get(key);
    if (group) group.numerators.push(numerator);
    else groups.set(key, { first: amount, numerators: [numerator] });
  }
  return [...groups.values()].map(({ first: { denominator, scale }, numerators }) => ({
    numerator: Exact.sum(...numerators),
    denominator,
    scale,
  }));
}

/** Whether `units` is all of the amount. A quotient that came out even ends in zeros, so few need the product. */
const isEven = ({ numerator, denominator, scale }: Amount, units: Decimal): boolean =>
  denominator === ONE ||
  (units.sd() < units.sd(true) &&
    units.times(denominator).eq(numerator.times(tenTo(ESTIMATE_PLACES - scale))));

export function addToEstimate({ value, slack }: Estimate, amounts: readonly Amount[]): Estimate {
  for (const group of groupByDenominator(amounts)) {
    const units = inUnits(group, ESTIMATE_PLACES);
    value = value.plus(units);
    if (!isEven(group, units)) slack++;
  }
  return { value, slack };
}

/** A quotient that comes out even needs no denominator, which keeps the exact sum's small. */
function divideOut(amount: Amount): Amount {
  const units = inUnits(amount, ESTIMATE_PLACES);
  return isEven(amount, units) ? amountOf(units, ESTIMATE_PLACES) : amount;
}

/** Adds halves, so that only the last few additions meet long denominators. */
function addAll(amounts: readonly Amount[]): Amount {
  if (amounts.length <= 1) return amounts[0] ?? ZERO;
  const middle = amounts.length >> 1;
  return add(addAll(amounts.slice(0, middle)), addAll(amounts.slice(middle)));
}

/** The exact sum of `terms`, rounded once. They are added up only when the estimate's bounds round differently. */
export function roundSum({ value, slack }: Estimate, places: number, terms: () => readonly Amount[]): Figure {
  const bound = (offset: number): Figure => round(amountOf(value.plus(offset), ESTIMATE_PLACES), places);
  const low = bound(-slack);
  if (slack === 0 || low === bound(slack)) return low;
  return round(addAll(groupByDenominator(terms()).map(divideOut)), places);
}
