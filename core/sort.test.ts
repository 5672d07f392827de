import { calculationOf, german, linesOf } from '@/test/support/lines';
import { sortLibrary, sortLines } from './sort';

const lines = linesOf(
  { name: 'Zimt', expression: '9', checked: true },
  { name: '', expression: '1/0' },
  { name: 'Äpfel', expression: '30', splitEnabled: true, splitPeople: 10 },
  { name: 'brot', expression: '10' },
);

test.each([
  ['manual', '0123'],
  ['name', '2301'],
  ['value', '3021'],
  ['checkedLast', '1230'],
])('lines by %s', (order, ids) =>
  expect(
    sortLines(lines, order, german.compareText)
      .map((line) => line.id)
      .join(''),
  ).toBe(ids),
);

const library = [
  calculationOf({ id: 'a', name: 'Week 10', updatedAt: 2 }, '9'),
  calculationOf({ id: 'b', name: 'week 9', updatedAt: 3 }, '-20'),
  calculationOf({ id: 'c', name: 'Öl', updatedAt: 1 }, '100/3'),
];

test.each([
  ['nameAsc', 'cba'],
  ['nameDesc', 'abc'],
  ['dateNew', 'bac'],
  ['dateOld', 'cab'],
  ['totalHigh', 'cab'],
  ['totalLow', 'bac'],
])('the library by %s', (order, ids) =>
  expect(
    sortLibrary(library, order, german.compareText)
      .map((one) => one.id)
      .join(''),
  ).toBe(ids),
);
