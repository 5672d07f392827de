import { createFormatter } from '@/core/format/formatter';
import { newLine, NO_MEASURE } from '@/core/model';

export const english = createFormatter('en-US');
export const german = createFormatter('de-DE');

export const money = (currencyCode) => ({ ...NO_MEASURE, currencyCode });

/** Lines from expressions, or from the fields that differ from a new line's. */
export const linesOf = (...specs) =>
  specs.map((spec, index) => newLine(String(index), typeof spec === 'string' ? { expression: spec } : spec));

export const calculationOf = (fields, ...specs) => ({
  ...NO_MEASURE,
  id: 'one',
  name: 'Trip',
  progressMode: 'count',
  lineSort: 'manual',
  createdAt: 1,
  updatedAt: 1,
  lines: linesOf(...specs),
  ...fields,
});
