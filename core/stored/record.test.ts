import * as fc from 'fast-check';
import * as v from 'valibot';
import fixture from '@/test/fixtures/storage-v1.json';
import { english } from '@/test/support/lines';
import { tallyOf } from '../tally';
import { CALCULATION_FORMAT } from './formats';
import { decode, encode } from './record';

test('migrations run in order from the record’s version, and a newer record is refused', () => {
  const format = {
    schema: v.object({ n: v.number() }),
    migrations: [({ n }) => ({ n: n + 1 }), ({ n }) => ({ n: n * 10 })],
  };
  expect([0, 1, 2, 3, 4].map((version) => decode(format, JSON.stringify({ version, n: 1 })))).toEqual([
    { fault: 'corrupt' },
    { value: { n: 20 } },
    { value: { n: 10 } },
    { value: { n: 1 } },
    { fault: 'newer' },
  ]);
  expect(encode(format, { n: 1 })).toBe('{"version":3,"n":1}');
});

test('a calculation is written without its defaults', () => {
  const stored = fixture['sumtick:v1:calculation:trip'];
  expect(
    JSON.parse(encode(CALCULATION_FORMAT, decode(CALCULATION_FORMAT, JSON.stringify(stored)).value)),
  ).toEqual(stored);
});

test('fuzz: a damaged record is refused, or read exactly as it stands', () => {
  const whole = JSON.stringify(fixture['sumtick:v1:calculation:trip']);
  const damage = fc.tuple(
    fc.nat(whole.length),
    fc.nat(3),
    fc.constantFrom('', ...'019-.e"{}[],:x\\', 'null', '1e99'),
  );
  fc.assert(
    fc.property(fc.array(damage, { minLength: 1, maxLength: 2 }), (damages) => {
      const text = damages.reduce(
        (sound, [at, lost, put]) => sound.slice(0, at) + put + sound.slice(at + lost),
        whole,
      );
      const { value, fault } = decode(CALCULATION_FORMAT, text);
      if (fault) return;
      expect({ version: 1, ...value }).toMatchObject(JSON.parse(text));
      expect(english.total(tallyOf(value.lines), value) + english.date(value.updatedAt)).not.toMatch(
        /NaN|undefined/,
      );
    }),
  );
});
