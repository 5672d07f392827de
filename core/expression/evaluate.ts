/**
 * A recursive-descent evaluator for canonical text.
 *
 *   sum     = product { ("+" | "-") product }
 *   product = factor { ("*" | "/" | beside a bracket) factor }
 *   factor  = "-" factor | (number | "(" sum ")") { "%" }
 */
import { add, amountOf, divide, multiply, negate, ZERO, type Amount } from '../amount';

export type ExpressionError = 'divideByZero' | 'missingNumber' | 'brackets' | 'ambiguous' | 'unreadable';

interface Reader {
  readonly text: string;
  at: number;
  /** The first fault in the text. Reading runs on to its end, because throwing is slow on phones. */
  fault?: ExpressionError;
  dividedByZero: boolean;
}

const HUNDREDTH = amountOf('0.01');
const NUMBER = /\d+\.?\d*|\.\d+/y;

function number(reader: Reader): Amount {
  const { text, at } = reader;
  NUMBER.lastIndex = at;
  if (!NUMBER.test(text)) {
    reader.fault ??= '+*/%)'.includes(text.charAt(at)) ? 'missingNumber' : 'unreadable';
    return ZERO;
  }
  reader.at = NUMBER.lastIndex;
  return amountOf(text.slice(at, reader.at));
}

/** Why a sum ended where neither its bracket nor the text did. The paste reader puts `?` after a doubtful number. */
function strayFault({ text, at }: Reader): ExpressionError {
  if (at === text.length || text[at] === ')') return 'brackets';
  return /\d[.,]\d{3}\?/.test(text) ? 'ambiguous' : 'unreadable';
}

function bracketed(reader: Reader): Amount {
  reader.at++;
  const value = sum(reader);
  if (reader.text[reader.at] === ')') reader.at++;
  else reader.fault ??= strayFault(reader);
  return value;
}

function factor(reader: Reader): Amount {
  const first = reader.text[reader.at];
  if (first === '-') {
    reader.at++;
    return negate(factor(reader));
  }
  let value = first === '(' ? bracketed(reader) : number(reader);
  for (; reader.text[reader.at] === '%'; reader.at++) value = multiply(value, HUNDREDTH);
  return value;
}

function product(reader: Reader): Amount {
  let value = factor(reader);
  while (reader.at < reader.text.length) {
    const next = reader.text[reader.at];
    if (next === '*' || next === '/') reader.at++;
    else if (next !== '(' && !(reader.text[reader.at - 1] === ')' && /[\d.]/.test(next))) break;

    const operand = factor(reader);
    if (next !== '/') value = multiply(value, operand);
    else if (operand.numerator.isZero()) reader.dividedByZero = true;
    else value = divide(value, operand);
  }
  return value;
}

function sum(reader: Reader): Amount {
  let value = product(reader);
  while (reader.at < reader.text.length) {
    const next = reader.text[reader.at];
    if (next !== '+' && next !== '-') break;
    reader.at++;
    const operand = product(reader);
    value = add(value, next === '+' ? operand : negate(operand));
  }
  return value;
}

export function evaluate(text: string): Amount | ExpressionError {
  const reader: Reader = { text, at: 0, fault: undefined, dividedByZero: false };
  const value = sum(reader);
  if (reader.at < text.length) reader.fault ??= strayFault(reader);
  return reader.fault ?? (reader.dividedByZero ? 'divideByZero' : value);
}

export function isWellFormed(text: string): boolean {
  const outcome = evaluate(text);
  return typeof outcome !== 'string' || outcome === 'divideByZero';
}
