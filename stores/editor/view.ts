import { closeBrackets, finishedPart } from '@/core/expression/unfinished';
import type { Formatter } from '@/core/format/formatter';
import { settledText, type TypedEntry } from '@/core/keypad/hardware';
import type { Entry } from '@/core/keypad/press';
import { changedStretch, spliced } from '@/core/lists';
import { changed, isBlank, type Calculation, type Line } from '@/core/model';
import { sortLines } from '@/core/sort';
import { tallyOf, type Tally } from '@/core/tally';

/** Where a line stands in the manual order, and among the rows on screen. */
export type Place = Readonly<{ position: number; row: number }>;

/** The line being edited. While it is blank it lives only here, so it is never saved, counted or exported. */
export type Draft = Place &
  Readonly<{
    /** As it is saved: the entry's text with its brackets closed. */
    line: Line;
    /** As it was when editing began. Sorting goes by this, so that the row stays put. */
    original: Line;
    entry: TypedEntry;
    /** What C took away, until the next key. */
    cleared: Entry | null;
  }>;

export interface EditorView {
  readonly calculation: Calculation;
  readonly draft: Draft | null;
  /** The draft's line as it counts while it is typed: its finished part. */
  readonly counted: Line | null;
  /** The same array from key to key, so the list is not redrawn. The draft's row reads the draft instead. */
  readonly rows: readonly Line[];
  readonly tally: Tally;
}

export const positionOf = (lines: readonly Line[], id: string): number =>
  lines.findIndex((line) => line.id === id);

function arrange(
  { lines, lineSort }: Calculation,
  draft: Draft | null,
  { compareText }: Formatter,
): readonly Line[] {
  if (!draft) return sortLines(lines, lineSort, compareText);
  const { original, position, row } = draft;
  const others = lines.filter((line) => line.id !== original.id);
  return isBlank(original) && lineSort !== 'manual'
    ? spliced(sortLines(others, lineSort, compareText), row, 0, [original])
    : sortLines(spliced(others, position, 0, [original]), lineSort, compareText);
}

function onlyDraftChanged(earlier: EditorView, calculation: Calculation, draft: Draft | null): boolean {
  if (earlier.draft?.original !== draft?.original || earlier.calculation.lineSort !== calculation.lineSort)
    return false;
  const { removed, added } = changedStretch(earlier.calculation.lines, calculation.lines);
  return removed.concat(added).every((line) => line.id === draft?.line.id);
}

/** The draft, brought up to date with a tick, a move or an undo that has changed or removed its line. */
function follow(draft: Draft, lines: readonly Line[]): Draft | null {
  const position = positionOf(lines, draft.line.id);
  if (position >= 0) return changed(draft, { line: lines[position], position });
  return isBlank(draft.line) ? draft : null;
}

/** A bracket left open in a field or a paste stays an error, until a key writes the missing one in. */
function countedLine({ line, entry }: Draft, { pattern }: Formatter): Line {
  if (line.expression !== closeBrackets(entry.text)) return line;
  return changed(line, { expression: finishedPart(settledText(entry, pattern)) });
}

export function viewOf(
  calculation: Calculation,
  wanted: Draft | null,
  format: Formatter,
  earlier?: EditorView,
): EditorView {
  const draft = wanted && follow(wanted, calculation.lines);
  const counted = draft && countedLine(draft, format);
  const isUnfinished = draft && counted && counted !== draft.line;
  return {
    calculation,
    draft,
    counted,
    rows:
      earlier && onlyDraftChanged(earlier, calculation, draft)
        ? earlier.rows
        : arrange(calculation, draft, format),
    tally: tallyOf(
      isUnfinished ? spliced(calculation.lines, draft.position, 1, [counted]) : calculation.lines,
      earlier?.tally,
    ),
  };
}
