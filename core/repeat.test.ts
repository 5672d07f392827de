import { newLine } from './model';
import { dayOf, isDay, repeatEnd } from './repeat';

test.each([
  ['2024-01-31', 12, 'month', '2024-12-31'],
  ['2025-10-31', 5, 'month', '2026-02-28'],
  ['2024-02-29', 2, 'year', '2025-02-28'],
  ['2024-02-29', 5, 'year', '2028-02-29'],
  ['2027-03-10', 4, 'week', '2027-03-31'],
  ['2027-05-03', 1, 'day', '2027-05-03'],
])('from %s, %d times by %s ends %s', (repeatStart, repeatCount, repeatPeriod, end) =>
  expect(dayOf(repeatEnd(newLine('', { repeatStart, repeatCount, repeatPeriod })))).toBe(end),
);

test('a day must exist', () =>
  expect(['2024-02-29', '2025-02-29', '2025-1-1'].map(isDay)).toEqual([true, false, false]));
