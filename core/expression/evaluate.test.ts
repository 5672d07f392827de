import * as fc from 'fast-check';
import { expression, roundFraction } from '@/test/support/oracle';
import { round, trimZeros } from '../amount';
import { evaluate } from './evaluate';
import { closeBrackets, finishedPart } from './unfinished';

function valueOf(text) {
  const outcome = evaluate(text);
  return typeof outcome === 'string' ? outcome : trimZeros(round(outcome, 12));
}

test.each([
  ['2+3*4', '14'],
  ['8/4/2', '1'],
  ['8-4-2', '2'],
  ['4.35*100-435', '0'],
  ['199.99/12*6', '99.995'],
  ['80+15%', '80.15'],
  ['(12+8)%', '0.2'],
  ['3(2+4)', '18'],
  ['(2+4)3', '18'],
  ['(1+1)(2+2)', '8'],
  ['6/2(1+2)', '9'],
  ['.5+3.', '3.5'],
  ['--5', '5'],
  ['5*-2', '-10'],
  ['1/-4', '-0.25'],
  ['-5*0', '0'],
  ['5/0', 'divideByZero'],
  ['1/(1/3*3-1)', 'divideByZero'],
  ['5++', 'missingNumber'],
  ['+5', 'missingNumber'],
  ['5/', 'missingNumber'],
  ['()', 'missingNumber'],
  ['(2+3', 'brackets'],
  ['2+3)', 'brackets'],
  ['1.234?', 'ambiguous'],
  ['5k', 'unreadable'],
  ['2 3', 'unreadable'],
  ['1.2.3', 'unreadable'],
  ['1e5', 'unreadable'],
  ['0x10', 'unreadable'],
  ['.', 'unreadable'],
  ['(1).', 'unreadable'],
  ['5%3', 'unreadable'],
])('%s is %s', (text, expected) => expect(valueOf(text)).toBe(expected));

test.each([
  ['2*', '2'],
  ['5*-', '5'],
  ['3*(4+1', '3*(4+1)'],
  ['3*((', '3'],
  ['3*(4+', '3*(4)'],
  ['5*+3', '5+3'],
  ['*3', '3'],
  ['-', ''],
  ['5*-2', '5*-2'],
])('half-typed %s counts as %s', (text, expected) => expect(finishedPart(text)).toBe(expected));

test('only the brackets left open are closed', () => expect(closeBrackets('((1+2)*(3')).toBe('((1+2)*(3))'));

test('fuzz: a value agrees with the oracle', () =>
  fc.assert(
    fc.property(
      expression,
      ({ text, value }) => valueOf(text) === (value ? trimZeros(roundFraction(value, 12)) : 'divideByZero'),
    ),
  ));

/** Shrinks well-formed text to a single `n` by rewriting, which is not how the parser works. */
function reducesToValue(text) {
  let rest = text.replace(/\d+\.?\d*|\.\d+/g, 'n').replace(/(?<=[n%)])(?=\()|(?<=\))(?=n)/g, '*');
  for (let before; rest !== before;) {
    before = rest;
    rest = rest.replace(/n%|\(n\)|n[-+*/]n|(?<![n%)])-n/, 'n');
  }
  return rest === 'n';
}

test('fuzz: any text has a value if it is well formed, and an error if not', () =>
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0123456789..+-*/(())% ,ek'), maxLength: 14 }),
      (text) => /^-?\d|^divideByZero$/.test(valueOf(text)) === reducesToValue(text),
    ),
  ));
