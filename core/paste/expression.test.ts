import { createFormatter } from '../format/formatter';
import { evaluate } from '../expression/evaluate';
import { readExpression } from './expression';
import { readCount } from './number';

const read = (locale, text) => readExpression(text, createFormatter(locale).pattern);

test.each([
  ['en', '$1,234.50', '1234.50'],
  ['en', 'USD 12', '12'],
  ['en', '12 eur', '12'],
  ['en', '-$5', '-5'],
  ['en', '$-5', '-5'],
  ['en', '$5 USD', '5'],
  ['en', '$.50', '.50'],
  ['en', '+12', '12'],
  ['en', '45.00-', '-45.00'],
  ['en', '3 x $1.10', '3*1.10'],
  ['en', '=2 + 2', '2+2'],
  ['en', '3,45', '3.45'],
  ['en', '1.234,56', '1234.56'],
  ['en', '0,045', '0.045'],
  ['en', '₹30,00,000.00', '3000000.00'],
  ['en', 'Rs. 500/-', '500'],
  ['en', 'Rs.500', '500'],
  ['en', '1’234.50', '1234.50'],
  ['en', '1 234', '1234'],
  ['en', '١٢٫٥×٤', '12.5*4'],
  ['en', '۱۲۳', '123'],
  ['en', '१२३', '123'],
  ['en', '１，２００円', '1200'],
  ['en', '(5)', '(5)'],
  ['en', '', ''],
  ['de', '1.234', '1234'],
  ['de', '12.5', '12.5'],
  ['de', '0.045', '0.045'],
  ['de', '1,234', '1.234'],
  ['de', '1,234.56', '1234.56'],
  ['de', '12,– €', '12'],
  ['de', '45,00- €', '-45.00'],
  ['fr', '−1\u202F204,60\u00A0€', '-1204.60'],
  ['pl', '12,50 zł', '12.50'],
  ['pt', 'R$ 1.234,56', '1234.56'],
  ['ru', '1 500 руб.', '1500'],
  ['id', 'Rp25.000', '25000'],
])('in %s, %s is %s', (locale, text, expected) => expect(read(locale, text)).toBe(expected));

test.each([
  '5k',
  '5K',
  '2 3',
  '1.2.3',
  '1,23,4',
  '2²',
  '1½',
  '1e3',
  '12 $ 34',
  '1$234',
  '($45.00)',
  '0x',
  '12:30',
])('%s keeps its text and is an error', (text) => {
  expect(read('en', text)).toBe(text);
  expect(evaluate(text)).toBe('unreadable');
});

test('a mark that is not the locale’s and fits both ways is named as ambiguous', () => {
  expect(evaluate(read('fr', '1.234'))).toBe('ambiguous');
  expect(evaluate(read('de-CH', '1,234'))).toBe('ambiguous');
});

test('the readable numbers of a bad expression keep their meaning for when it is mended', () =>
  expect(read('de', '1.234 + 5k')).toBe('1234+5k'));

test.each([
  ['12', 12],
  [' ١٢ ', 12],
  ['600', 600],
  ['601', null],
  ['0', null],
  ['1.5', null],
  ['1e2', null],
  ['', null],
])('the count %j is %j', (text, count) => expect(readCount(text, { min: 1, max: 600 })).toBe(count));
