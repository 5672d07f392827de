import { Decimal } from 'decimal.js';
import { cached } from './cache';

/** Never rounds `plus`, `minus`, `times` or `divToInt`. `div` would run to a billion digits, so it is never used. */
export const Exact = Decimal.clone({ precision: 1e9, rounding: Decimal.ROUND_HALF_UP });

/**
 * An exact fraction: `numerator / (denominator × 10^scale)`. The denominator is positive, and is the `ONE` object
 * itself until something divides. The scale lets a price be a small integer, which decimal.js makes several times
 * faster than it parses text.
 */
export interface Amount {
  readonly numerator: Decimal;
  readonly denominator: Decimal;
  readonly scale: number;
}

export const ONE: Decimal = new Exact(1);

/** Quantities, percentages and divisors are nearly always among these. */
const SMALL_INTEGERS = Array.from({ length: 101 }, (_, value) => (value === 1 ? ONE : new Exact(value)));

export function amountOf(units: Decimal.Value, scale: number = 0): Amount {
  const ready = typeof units === 'number' && SMALL_INTEGERS[units];
  return { numerator: ready || new Exact(units), denominator: ONE, scale };
}

export const ZERO: Amount = amountOf(0);

export const tenTo = cached((exponent: number): Decimal =>
  exponent === 0 ? ONE : new Exact(`1e${exponent}`),
);

const product = (a: Decimal, b: Decimal): Decimal => (a === ONE ? b : b === ONE ? a : a.times(b));

export function add(a: Amount, b: Amount): Amount {
  if (a.scale < b.scale) return add(b, a);
  const { numerator, denominator, scale } = a;
  const addend = scale === b.scale ? b.numerator : product(b.numerator, tenTo(scale - b.scale));
  if (denominator === b.denominator) return { numerator: numerator.plus(addend), denominator, scale };
  return {
    numerator: product(numerator, b.denominator).plus(product(addend, denominator)),
    denominator: product(denominator, b.denominator),
    scale,
  };
}

export const negate = ({ numerator, denominator, scale }: Amount): Amount => ({
  numerator: numerator.neg(),
  denominator,
  scale,
});

export const percent = ({ numerator, denominator, scale }: Amount): Amount => ({
  numerator,
  denominator,
  scale: scale + 2,
});

export const multiply = (a: Amount, b: Amount): Amount => ({
  numerator: a.numerator.times(b.numerator),
  denominator: product(a.denominator, b.denominator),
  scale: a.scale + b.scale,
});

/** `b` must not be zero. */
export function divide(a: Amount, b: Amount): Amount {
  if (b.numerator.isNeg()) return divide(negate(a), negate(b));
  return {
    numerator: product(a.numerator, b.denominator),
    denominator: product(a.denominator, b.numerator),
    scale: a.scale - b.scale,
  };
}

/** The amount in units of the given decimal place: off by less than one of them, and never further from zero. */
export function inUnits({ numerator, denominator, scale }: Amount, places: number): Decimal {
  const shifted = product(numerator, tenTo(places - scale));
  return denominator === ONE ? shifted : shifted.divToInt(denominator);
}

export const approximate = (amount: Amount, places: number): Decimal =>
  inUnits(amount, places).times(tenTo(-places));

/** A rounded figure as plain text, such as `-1234.50`. Zero has no sign. */
export type Figure = string;

export const roundDecimal = (value: Decimal, places: number): Figure => value.toDP(places).toFixed(places);

/** Rounds half away from zero, which the first dropped digit alone decides. */
export const round = (amount: Amount, places: number): Figure =>
  roundDecimal(approximate(amount, places + 1), places);

export const trimZeros = (figure: Figure): Figure =>
  figure.includes('.') ? figure.replace(/\.?0+$/, '') : figure;
