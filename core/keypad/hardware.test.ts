import { english, german } from '@/test/support/lines';
import { settledText, typeKey } from './hardware';

const typed = (keys, { pattern }) =>
  [...keys].reduce(
    (entry, key) => {
      const next = typeKey(entry, key, pattern);
      return typeof next === 'string' ? entry : next;
    },
    { text: '', caret: 0 },
  );

test.each([
  ['1,234.50', '1234.50', english],
  ['1,234,567', '1234567', english],
  ['3,45x2', '3.45*2', english],
  ['.5', '0.5', english],
  ['1..5', '1.5', english],
  ['1.2.3', '1.2.3', english],
  ['12.5', '12.5', german],
  ['1.234', '1234', german],
  ['1.234,5+0.045', '1234.5+0.045', german],
  ['١٢٫٥×٤', '12.5*4', english],
])('typing %s gives %s', (keys, text, format) =>
  expect(typed(keys, format)).toMatchObject({ text, caret: text.length }),
);

test('a number partway through a group counts as what it was before', () => {
  expect(settledText(typed('2+1,234,5', english), english.pattern)).toBe('2+1234');
  expect(settledText(typed('1.2.3', english), english.pattern)).toBe('1.2.3');
});
