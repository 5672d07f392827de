import type { Decimal } from 'decimal.js';
import { approximate, Exact } from './amount';
import { sortedBy } from './lists';
import type { Calculation, LibrarySort, Line, LineSort } from './model';
import { outcomeOf } from './outcome';
import { estimatedTotal, tallyOf } from './tally';

export type CompareText = (a: string, b: string) => number;

/** Far finer than any figure that is shown. */
const SORT_PLACES = 14;
const LOWEST = new Exact(-Infinity);

const ascending = (a: Decimal, b: Decimal): number => a.cmp(b);
const difference = (a: number, b: number): number => a - b;
const reversed =
  <K>(compare: (a: K, b: K) => number) =>
  (a: K, b: K): number =>
    compare(b, a);

function valueOf(line: Line): Decimal {
  const outcome = outcomeOf(line);
  return outcome.error || !line.expression ? LOWEST : approximate(outcome.result, SORT_PLACES);
}

/** Ties keep the manual order. Lines that lack what is sorted by (a name, a figure) come last. */
export function sortLines(
  lines: readonly Line[],
  order: LineSort,
  compareText: CompareText,
): readonly Line[] {
  switch (order) {
    case 'manual':
      return lines;
    case 'name':
      return sortedBy(
        lines,
        (line) => line.name,
        (a, b) => (a && b ? compareText(a, b) : b.length - a.length),
      );
    case 'value':
      return sortedBy(lines, valueOf, reversed(ascending));
    case 'checkedLast':
      return sortedBy(lines, (line) => Number(line.checked), difference);
  }
}

const nameOf = ({ name }: Calculation): string => name;
const dateOf = ({ updatedAt }: Calculation): number => updatedAt;
const totalOf = ({ lines }: Calculation): Decimal => estimatedTotal(tallyOf(lines)).value;

export function sortLibrary(
  all: readonly Calculation[],
  order: LibrarySort,
  compareText: CompareText,
): Calculation[] {
  switch (order) {
    case 'nameAsc':
      return sortedBy(all, nameOf, compareText);
    case 'nameDesc':
      return sortedBy(all, nameOf, reversed(compareText));
    case 'dateOld':
      return sortedBy(all, dateOf, difference);
    case 'dateNew':
      return sortedBy(all, dateOf, reversed(difference));
    case 'totalLow':
      return sortedBy(all, totalOf, ascending);
    case 'totalHigh':
      return sortedBy(all, totalOf, reversed(ascending));
  }
}
