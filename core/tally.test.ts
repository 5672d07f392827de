import * as fc from 'fast-check';
import { english, linesOf, money } from '@/test/support/lines';
import { expression, OPERATIONS, roundFraction, sumFractions } from '@/test/support/oracle';
import { spliced } from './lists';
import { newLine, NO_MEASURE } from './model';
import { rowsAddUp } from './rounding';
import { errorCount, progressOf, tallyOf, tickedTotal, total } from './tally';

const thirdOfTwenty = { expression: '20', splitEnabled: true, splitPeople: 3 };

test.each([
  ['USD', [{ expression: '19.99/12', repeatEnabled: true, repeatCount: 6 }], '$10.00'],
  ['USD', ['199.99/12*6'], '$100.00'],
  ['USD', ['10.01/6', '10.01/6', '10.01/6'], '$5.01'],
  ['USD', ['0.01/3', '0.01/6'], '$0.01'],
  ['USD', ['-0.01/3', '-0.01/6'], '-$0.01'],
  ['USD', [thirdOfTwenty, thirdOfTwenty, thirdOfTwenty], '$20.00'],
  ['USD', ['2.01/2'], '$1.01'],
  ['USD', ['1234567890123456789.12+0.01'], '$1,234,567,890,123,456,789.13'],
  ['EUR', ['-5*0'], '€0.00'],
  ['EUR', ['-0.004'], '€0.00'],
  ['JPY', ['980'], '¥980'],
  ['JPY', ['1000/3'], '¥333.33'],
  ['KWD', ['1.125'], 'KWD\u00A01.125'],
  [null, ['2/3', '100'], '100.666667'],
  [null, ['12.5*4', '10', '5/0'], '60'],
])('in %s, %j totals %s', (code, specs, expected) =>
  expect(english.total(tallyOf(linesOf(...specs)), money(code))).toBe(expected),
);

test('thousands of divisors that land on half a cent round as the exact sum does', () => {
  const pairs = Array.from({ length: 999 }, (_, index) => [`1/${2 * index + 3}`, `-2/${4 * index + 6}`]);
  expect(total(tallyOf(linesOf('0.005', ...pairs.flat())), 2)).toBe('0.01');
});

test('the count leaves errors out, and the percentage is of all lines', () => {
  const tally = tallyOf(linesOf({ expression: '1', checked: true }, { name: 'Tea' }, '5/0'));
  expect(progressOf(tally)).toEqual({ done: 1, of: 2, percent: 33 });
  expect(errorCount(tally)).toBe(1);
});

test('no lines show 0/0 and a dash', () => {
  const progress = progressOf(tallyOf([]));
  expect([english.progress(progress, 'count'), english.progress(progress, 'percent')]).toEqual(['0/0', '—']);
  expect(english.total(tallyOf([]), NO_MEASURE)).toBe('0');
});

test('it is known when the rounded rows miss the total', () => {
  expect(rowsAddUp(tallyOf(linesOf(thirdOfTwenty, thirdOfTwenty, thirdOfTwenty)), 2)).toBe(false);
  expect(rowsAddUp(tallyOf(linesOf(thirdOfTwenty, '4.20')), 2)).toBe(true);
});

const knownLine = fc
  .record({
    node: expression,
    checked: fc.boolean(),
    repeatEnabled: fc.boolean(),
    repeatCount: fc.integer({ min: 1, max: 600 }),
    splitEnabled: fc.boolean(),
    splitPeople: fc.integer({ min: 2, max: 100 }),
  })
  .map(({ node, ...fields }) => {
    const factor = [
      fields.repeatEnabled ? fields.repeatCount : 1,
      fields.splitEnabled ? fields.splitPeople : 1,
    ];
    return {
      ...newLine('', fields),
      expression: node.text,
      known: node.value && OPERATIONS['*'](node.value, factor.map(BigInt)),
    };
  });

test('totals agree with the oracle through any run of edits', () => {
  const edit = fc.tuple(fc.nat(8), fc.nat(2), fc.array(knownLine, { maxLength: 4 }));
  const expected = (lines, places) =>
    roundFraction(sumFractions(lines.map((line) => line.known).filter(Boolean)), places);
  fc.assert(
    fc.property(
      fc.array(edit, { minLength: 1, maxLength: 6 }),
      fc.constantFrom(2, 3, 6, 10),
      (edits, places) => {
        let tally = tallyOf([]);
        for (const [at, count, added] of edits) {
          tally = tallyOf(spliced(tally.lines, at, count, added), tally);
          expect(total(tally, places)).toBe(expected(tally.lines, places));
          expect(tickedTotal(tally, places)).toBe(
            expected(
              tally.lines.filter((line) => line.checked),
              places,
            ),
          );
          expect(errorCount(tally)).toBe(tally.lines.filter((line) => !line.known).length);
        }
      },
    ),
  );
});
