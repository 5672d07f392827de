import { Decimal } from 'decimal.js';

/** Never rounds `plus`, `minus`, `times` or `divToInt`. `div` would run to a billion digits, so it is never used. */
export const Exact = Decimal.clone({ precision: 1e9, rounding: Decimal.ROUND_HALF_UP });

/** An exact fraction. The denominator is positive, and is the `ONE` object itself until something divides. */
export interface Amount {
  readonly numerator: Decimal;
  readonly denominator: Decimal;
}

export const ONE: Decimal = new Exact(1);

export const amountOf = (value: Decimal.Value): Amount => ({ numerator: new Exact(value), denominator: ONE });
export const ZERO: Amount = amountOf(0);

const product = (a: Decimal, b: Decimal): Decimal => (a === ONE ? b : b === ONE ? a : a.times(b));

export function add(a: Amount, b: Amount): Amount {
  if (a.denominator === b.denominator) {
    return { numerator: a.numerator.plus(b.numerator), denominator: a.denominator };
  }
  return {
    numerator: product(a.numerator, b.denominator).plus(product(b.numerator, a.denominator)),
    denominator: product(a.denominator, b.denominator),
  };
}

export const negate = (a: Amount): Amount => ({ numerator: a.numerator.neg(), denominator: a.denominator });

export const multiply = (a: Amount, b: Amount): Amount => ({
  numerator: a.numerator.times(b.numerator),
  denominator: product(a.denominator, b.denominator),
});

/** `b` must not be zero. */
export function divide(a: Amount, b: Amount): Amount {
  if (b.numerator.isNeg()) return divide(negate(a), negate(b));
  return { numerator: product(a.numerator, b.denominator), denominator: product(a.denominator, b.numerator) };
}

const powersOfTen: Record<number, Decimal> = {};
export const tenTo = (exponent: number): Decimal => (powersOfTen[exponent] ??= new Exact(`1e${exponent}`));

/** The quotient, off by less than one unit in the given decimal place, and never further from zero. */
export function approximate({ numerator, denominator }: Amount, places: number): Decimal {
  if (denominator === ONE) return numerator;
  return numerator.times(tenTo(places)).divToInt(denominator).times(tenTo(-places));
}

/** A rounded figure as plain text, such as `-1234.50`. Zero has no sign. */
export type Figure = string;

export const roundDecimal = (value: Decimal, places: number): Figure => value.toDP(places).toFixed(places);

/** Rounds half away from zero, which the first dropped digit alone decides. */
export const round = (amount: Amount, places: number): Figure =>
  roundDecimal(approximate(amount, places + 1), places);

export const trimZeros = (figure: Figure): Figure =>
  figure.includes('.') ? figure.replace(/\.?0+$/, '') : figure;
