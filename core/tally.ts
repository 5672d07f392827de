import { negate, type Amount, type Figure } from './amount';
import { cachedByIdentity } from './cache';
import { changedStretch } from './lists';
import type { Line } from './model';
import { outcomeOf, workOut } from './outcome';
import { addToEstimate, NOTHING, roundSum, type Estimate } from './sum';

/** The ticked or the unticked lines of a list. */
type Part = Readonly<{ sum: Estimate; counted: number; errors: number }>;

export type Tally = Readonly<{ lines: readonly Line[]; ticked: Part; unticked: Part }>;

const NO_LINES: Part = { sum: NOTHING, counted: 0, errors: 0 };
const EMPTY: Tally = { lines: [], ticked: NO_LINES, unticked: NO_LINES };

function resultsOf(lines: readonly Line[], figuresOf: typeof workOut = outcomeOf): Amount[] {
  const results: Amount[] = [];
  for (const line of lines) {
    const outcome = figuresOf(line);
    if (!outcome.error) results.push(outcome.result);
  }
  return results;
}

function exchange(part: Part, removed: readonly Line[], added: readonly Line[]): Part {
  const lost = resultsOf(removed).map(negate);
  // A first tally keeps no line's outcome: the Library totals thousands of lines that are never shown.
  const gained = resultsOf(added, part === NO_LINES ? workOut : outcomeOf);
  const counted = gained.length - lost.length;
  return {
    sum: addToEstimate(part.sum, gained.concat(lost)),
    counted: part.counted + counted,
    errors: part.errors + added.length - removed.length - counted,
  };
}

const isTicked = (line: Line): boolean => line.checked;
const isUnticked = (line: Line): boolean => !line.checked;

/** Given the tally of an earlier version of the list, works on the changed lines alone. */
export const tallyOf = cachedByIdentity((lines: readonly Line[], earlier: Tally = EMPTY): Tally => {
  const { removed, added } = changedStretch(earlier.lines, lines);
  return {
    lines,
    ticked: exchange(earlier.ticked, removed.filter(isTicked), added.filter(isTicked)),
    unticked: exchange(earlier.unticked, removed.filter(isUnticked), added.filter(isUnticked)),
  };
});

export const estimatedTotal = ({ ticked, unticked }: Tally): Estimate => ({
  value: ticked.sum.value.plus(unticked.sum.value),
  slack: ticked.sum.slack + unticked.sum.slack,
});

export const total = (tally: Tally, places: number): Figure =>
  roundSum(estimatedTotal(tally), places, () => resultsOf(tally.lines));

export const tickedTotal = (tally: Tally, places: number): Figure =>
  roundSum(tally.ticked.sum, places, () => resultsOf(tally.lines.filter(isTicked)));

export const errorCount = ({ ticked, unticked }: Tally): number => ticked.errors + unticked.errors;

export type Progress = Readonly<{ done: number; of: number; percent: number | null }>;

/** The count leaves lines with errors out; the percentage is of all lines, and there is none of no lines. */
export function progressOf(tally: Tally): Progress {
  const { ticked, unticked, lines } = tally;
  return {
    done: ticked.counted,
    of: ticked.counted + unticked.counted,
    percent: lines.length ? Math.round(((ticked.counted + ticked.errors) * 100) / lines.length) : null,
  };
}
