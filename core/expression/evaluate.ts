/**
 * A recursive-descent evaluator for canonical text.
 *
 *   sum     = product { ("+" | "-") product }
 *   product = factor { ("*" | "/" | beside a bracket) factor }
 *   factor  = "-" factor | (number | "(" sum ")") { "%" }
 */
import { add, amountOf, divide, multiply, negate, percent, ZERO, type Amount } from '../amount';

export type ExpressionError = 'divideByZero' | 'missingNumber' | 'brackets' | 'ambiguous' | 'unreadable';

interface Reader {
  readonly text: string;
  at: number;
  /** The character at `at`, or none at the end. */
  next: string;
  /** The first fault in the text. Reading runs on to its end, because throwing is slow on phones. */
  fault?: ExpressionError;
  dividedByZero: boolean;
}

const DIGIT_ZERO = '0'.charCodeAt(0);
/** A float holds any whole number of this many digits exactly. */
const SAFE_DIGITS = 15;

function moveTo(reader: Reader, at: number): void {
  reader.at = at;
  reader.next = reader.text.charAt(at);
}

function number(reader: Reader): Amount {
  const { text, at: start } = reader;
  let units = 0;
  let point = -1;
  let end = start;
  for (; end < text.length; end++) {
    const digit = text.charCodeAt(end) - DIGIT_ZERO;
    if (digit >= 0 && digit <= 9) units = units * 10 + digit;
    else if (point < 0 && text[end] === '.') point = end;
    else break;
  }
  const digits = end - start - (point < 0 ? 0 : 1);
  if (digits === 0) {
    reader.fault ??= '+*/%)'.includes(reader.next) ? 'missingNumber' : 'unreadable';
    return ZERO;
  }
  moveTo(reader, end);
  return digits > SAFE_DIGITS
    ? amountOf(text.slice(start, end))
    : amountOf(units, point < 0 ? 0 : end - point - 1);
}

/** Why a sum ended where neither its bracket nor the text did. The paste reader puts `?` after a doubtful number. */
function strayFault({ text, next }: Reader): ExpressionError {
  if (next === '' || next === ')') return 'brackets';
  return /\d[.,]\d{3}\?/.test(text) ? 'ambiguous' : 'unreadable';
}

function bracketed(reader: Reader): Amount {
  moveTo(reader, reader.at + 1);
  const value = sum(reader);
  if (reader.next === ')') moveTo(reader, reader.at + 1);
  else reader.fault ??= strayFault(reader);
  return value;
}

function factor(reader: Reader): Amount {
  const first = reader.next;
  if (first === '-') {
    moveTo(reader, reader.at + 1);
    return negate(factor(reader));
  }
  let value = first === '(' ? bracketed(reader) : number(reader);
  for (; reader.next === '%'; moveTo(reader, reader.at + 1)) value = percent(value);
  return value;
}

const isBesideBracket = ({ text, at, next }: Reader): boolean =>
  next === '(' || (text[at - 1] === ')' && /[\d.]/.test(next));

function product(reader: Reader): Amount {
  let value = factor(reader);
  for (let sign = reader.next; sign !== '' && sign !== '+'; sign = reader.next) {
    if (sign === '*' || sign === '/') moveTo(reader, reader.at + 1);
    else if (reader.fault || !isBesideBracket(reader)) break;

    const operand = factor(reader);
    if (sign !== '/') value = multiply(value, operand);
    else if (operand.numerator.isZero()) reader.dividedByZero = true;
    else value = divide(value, operand);
  }
  return value;
}

function sum(reader: Reader): Amount {
  let value = product(reader);
  for (let sign = reader.next; sign === '+' || sign === '-'; sign = reader.next) {
    moveTo(reader, reader.at + 1);
    const operand = product(reader);
    value = add(value, sign === '+' ? operand : negate(operand));
  }
  return value;
}

export function evaluate(text: string): Amount | ExpressionError {
  const reader: Reader = { text, at: 0, next: text.charAt(0), fault: undefined, dividedByZero: false };
  const value = sum(reader);
  if (reader.next !== '') reader.fault ??= strayFault(reader);
  return reader.fault ?? (reader.dividedByZero ? 'divideByZero' : value);
}

export function isWellFormed(text: string): boolean {
  const outcome = evaluate(text);
  return typeof outcome !== 'string' || outcome === 'divideByZero';
}
