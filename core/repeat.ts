import { add } from 'date-fns/add';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { Line } from './model';

/** The local calendar day of a moment, as `yyyy-MM-dd`. */
export const dayOf = (moment: Date | number): string => formatISO(moment, { representation: 'date' });

/** The start of a calendar day in the local time zone. `new Date(day)` would take it as UTC. */
export const startOf = (day: string): Date => parseISO(day);

export const isDay = (text: string): boolean => /^\d{4}-\d\d-\d\d$/.test(text) && isValid(startOf(text));

/** The day of the last repetition. One addition from the start, so a short month on the way costs no days. */
export function repeatEnd({ repeatStart, repeatCount, repeatPeriod }: Line): Date | null {
  return repeatStart ? add(startOf(repeatStart), { [`${repeatPeriod}s`]: repeatCount - 1 }) : null;
}
