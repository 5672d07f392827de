import { MAX_CALCULATION_BYTES, MAX_LINES } from '@/constants/limits';
import { cachedByIdentity } from '../cache';
import { changedStretch } from '../lists';
import type { Line } from '../model';
import { compactLine } from './formats';

/** More than a calculation's own fields can take. */
const HEAD_BYTES = 1000;

const encoder = new TextEncoder();

/** The stored size of some lines, each with its comma. */
const measure = (lines: readonly Line[]): number =>
  lines.length && encoder.encode(JSON.stringify(lines.map(compactLine))).length - 1;

const bytesOf = cachedByIdentity((lines: readonly Line[], earlier?: readonly Line[]): number => {
  if (!earlier) return measure(lines);
  const { removed, added } = changedStretch(earlier, lines);
  return bytesOf(earlier) - measure(removed) + measure(added);
});

/** The limit that going from `earlier` to `lines` would pass, if any. Only the changed lines are measured. */
export function limitPassed(
  lines: readonly Line[],
  earlier: readonly Line[],
): 'tooManyLines' | 'tooLarge' | null {
  if (lines.length > Math.max(MAX_LINES, earlier.length)) return 'tooManyLines';
  return bytesOf(lines, earlier) > Math.max(MAX_CALCULATION_BYTES - HEAD_BYTES, bytesOf(earlier))
    ? 'tooLarge'
    : null;
}
