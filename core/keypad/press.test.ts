import * as fc from 'fast-check';
import { english } from '@/test/support/lines';
import { tokensOf } from '../expression/display';
import { isWellFormed } from '../expression/evaluate';
import { closeBrackets, finishedPart } from '../expression/unfinished';
import { press } from './press';

/** `¦` is the caret. */
function after(before, key) {
  const next = press({ text: before.replace('¦', ''), caret: before.indexOf('¦') }, key);
  return typeof next === 'string' ? next : `${next.text.slice(0, next.caret)}¦${next.text.slice(next.caret)}`;
}

test.each([
  ['0¦', '5', '5¦'],
  ['¦', '00', '0¦'],
  ['0¦', '00', '0¦'],
  ['1¦', '00', '100¦'],
  ['1.0¦', '5', '1.05¦'],
  ['¦5', '0', 'refused'],
  ['¦', 'decimal', '0.¦'],
  ['1.5¦', 'decimal', 'refused'],
  ['1¦2.5', 'decimal', 'refused'],
  ['5+¦', 'times', '5*¦'],
  ['5+¦', 'minus', '5-¦'],
  ['5*¦', 'minus', '5*-¦'],
  ['5*-¦', 'plus', '5+¦'],
  ['¦', 'minus', '-¦'],
  ['¦', 'plus', 'refused'],
  ['¦', 'times', 'refused'],
  ['¦', 'divide', 'refused'],
  ['¦', 'percent', 'refused'],
  ['¦', 'close', 'refused'],
  ['(-¦', 'times', 'refused'],
  ['3¦', 'open', '3*(¦'],
  ['(2+4)¦', '3', '(2+4)*3¦'],
  ['5%¦', '3', '5%*3¦'],
  ['¦(2)', '3', '3¦*(2)'],
  ['5%¦', 'percent', 'refused'],
  ['5¦', 'close', 'refused'],
  ['(5+¦', 'close', 'refused'],
  ['(5¦', 'close', '(5)¦'],
  ['(5¦)', 'close', '(5)¦'],
  ['(5¦+1)', 'close', 'refused'],
  ['98¦765', 'plus', '98+¦765'],
  ['1¦234', 'backspace', '¦234'],
  ['84¦/0', 'backspace', '8¦/0'],
  ['¦5', 'backspace', 'refused'],
  ['1¦05', 'backspace', '¦05'],
  ['5🍋¦', 'backspace', '5¦'],
  ['1¦23', 'delete', '1¦3'],
  ['1¦2', 'left', '¦12'],
  ['1¦2', 'right', '12¦'],
  ['12¦3', 'home', '¦123'],
  ['1¦23', 'end', '123¦'],
])('%s then %s gives %s', (before, key, expected) => expect(after(before, key)).toBe(expected));

test('the 200 characters include brackets that are still to be closed', () => {
  expect(after(`${'1'.repeat(200)}¦`, '1')).toBe('tooLong');
  expect(after(`${'1'.repeat(199)}¦`, '1')).toHaveLength(201);
  expect(after(`(${'1'.repeat(198)}¦`, '1')).toBe('tooLong');
});

const TYPING = [
  ...'0159',
  '00',
  'decimal',
  'plus',
  'minus',
  'times',
  'divide',
  'open',
  'close',
  'percent',
  'backspace',
];

function everyEntry(keys, check) {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...keys), { maxLength: 120, size: 'max' }), (sequence) => {
      let entry = { text: '', caret: 0 };
      return sequence.every((key) => {
        const next = press(entry, key);
        if (typeof next !== 'string') entry = next;
        return check(entry);
      });
    }),
  );
}

test('no key sequence throws or strands the caret', () =>
  everyEntry([...TYPING, 'left', 'left', 'right', 'home', 'end', 'delete'], ({ text, caret }) => {
    const cells = tokensOf(text, english.pattern).flatMap((token) => token.cells);
    return (
      caret >= 0 && caret <= text.length && cells.length === text.length && closeBrackets(text).length <= 200
    );
  }));

test('whatever is typed from left to right has a finished part', () =>
  everyEntry(TYPING, ({ text }) => finishedPart(text) === '' || isWellFormed(finishedPart(text))));
