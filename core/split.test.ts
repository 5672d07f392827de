import * as fc from 'fast-check';
import { money } from '@/test/support/lines';
import { expression, fractionOf, roundFraction, sumFractions } from '@/test/support/oracle';
import { amountOf } from './amount';
import { evaluate } from './expression/evaluate';
import { sharesOf } from './split';

test.each([
  ['USD', '50', 3, ['16.67', '16.67', '16.66']],
  ['USD', '-100', 3, ['-33.34', '-33.33', '-33.33']],
  ['USD', '-0.01', 2, ['-0.01', '0.00']],
  ['JPY', '1000', 3, ['334', '333', '333']],
  ['KWD', '1', 3, ['0.334', '0.333', '0.333']],
  [null, '100', 3, ['33.34', '33.33', '33.33']],
  [null, '0.25', 2, ['0.125000', '0.125000']],
])('%s %s among %d', (code, amount, people, shares) =>
  expect(sharesOf(amountOf(amount), people, money(code))).toEqual(shares),
);

test('shares add up to the rounded whole, and come in two sizes at most', () => {
  const measure = fc.constantFrom(['USD', 2], ['JPY', 2], ['KWD', 3], [null, 6]);
  fc.assert(
    fc.property(
      expression,
      fc.integer({ min: 2, max: 100 }),
      measure,
      ({ text, value }, people, [code, places]) => {
        fc.pre(value !== null);
        const shares = sharesOf(evaluate(text), people, money(code));
        expect(shares).toHaveLength(people);
        expect(roundFraction(sumFractions(shares.map(fractionOf)), places)).toBe(
          roundFraction(value, places),
        );
        expect(new Set(shares).size).toBeLessThanOrEqual(2);
      },
    ),
  );
});
