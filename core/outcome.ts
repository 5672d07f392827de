import { amountOf, divide, multiply, ZERO, type Amount } from './amount';
import { cachedByIdentity } from './cache';
import { evaluate, type ExpressionError } from './expression/evaluate';
import type { Line } from './model';

export type Outcome =
  | Readonly<{ error: ExpressionError }>
  | Readonly<{
      error: null;
      /** The expression alone. */
      value: Amount;
      /** After repeat and before split: what the people of a split share. */
      whole: Amount;
      result: Amount;
    }>;

/** The one source of a line's figures, for rows, totals, sorting and export. A line without an amount is 0. */
export function workOut(line: Line): Outcome {
  const value = line.expression ? evaluate(line.expression) : ZERO;
  if (typeof value === 'string') return { error: value };
  const whole = line.repeatEnabled ? multiply(value, amountOf(line.repeatCount)) : value;
  const result = line.splitEnabled ? divide(whole, amountOf(line.splitPeople)) : whole;
  return { error: null, value, whole, result };
}

export const outcomeOf = cachedByIdentity(workOut);
