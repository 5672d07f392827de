import { round, trimZeros, type Amount, type Figure } from '../amount';
import { displayExpression } from '../expression/display';
import type { NumberPattern } from '../format/pattern';
import type { Calculation, Line } from '../model';
import { outcomeOf } from '../outcome';
import { asShown, placesOf } from '../rounding';
import { tallyOf, total } from '../tally';

export const COLUMNS = ['name', 'expression', 'value', 'repeat', 'split', 'result', 'checked'] as const;
export type Column = (typeof COLUMNS)[number];

/** A number: `precise` for the spreadsheet's arithmetic, `shown` as the app rounds it. */
export type NumberCell = Readonly<{ precise: Figure; shown: Figure; isAmount: boolean }>;
export type Cell = string | NumberCell;
export type Table = readonly (readonly Cell[])[];

export interface ExportWords {
  readonly total: string;
  heading(column: Column): string;
  checked(checked: boolean): string;
  repeat(line: Line): string;
}

/** With ten places, a spreadsheet's sum of 2,000 rows is within 0.0000001 of the exact total. */
const PRECISE_PLACES = 10;

/** A spreadsheet keeps 15 digits of a number. */
export const fitsSpreadsheet = (number: string): boolean => number.replace(/\D/g, '').length <= 15;

/** The decimal mark that a spreadsheet in this locale reads. */
export const spreadsheetDecimal = ({ decimal }: NumberPattern): string => (decimal === ',' ? ',' : '.');

const rowOf = (cells: Partial<Record<Column, Cell>>): Cell[] => COLUMNS.map((column) => cells[column] ?? '');

/** A heading row, a row for each of `lines` (the calculation's, in the order shown) and the Total row. */
export function exportTable(
  calculation: Calculation,
  lines: readonly Line[],
  words: ExportWords,
  local: NumberPattern,
): Table {
  const pattern = { ...local, digits: '0123456789', group: '', decimal: spreadsheetDecimal(local) };
  const cellOf = (roundTo: (places: number) => Figure): NumberCell => ({
    precise: trimZeros(roundTo(PRECISE_PLACES)),
    shown: asShown(roundTo(placesOf(calculation)), calculation),
    isAmount: true,
  });
  const amountCell = (amount: Amount): NumberCell => cellOf((places) => round(amount, places));

  function lineRow(line: Line): Cell[] {
    const outcome = outcomeOf(line);
    const people = String(line.splitPeople);
    return rowOf({
      name: line.name,
      expression: displayExpression(line.expression, pattern, ''),
      repeat: line.repeatEnabled ? words.repeat(line) : '',
      split: line.splitEnabled ? { precise: people, shown: people, isAmount: false } : '',
      checked: words.checked(line.checked),
      ...(!outcome.error &&
        line.expression && { value: amountCell(outcome.value), result: amountCell(outcome.result) }),
    });
  }

  return [
    COLUMNS.map(words.heading),
    ...lines.map(lineRow),
    rowOf({ name: words.total, result: cellOf((places) => total(tallyOf(calculation.lines), places)) }),
  ];
}
