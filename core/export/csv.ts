import type { Formatter } from '../format/formatter';
import { isMonthName } from '../format/months';
import { COLUMNS, fitsSpreadsheet, spreadsheetDecimal, type Cell, type Table } from './table';

const EXPRESSION_COLUMN = COLUMNS.indexOf('expression');
const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;
/** Text that a spreadsheet turns into a number, date, time or truth value: `(5)`, `007`, `1/2`, `1e5`, `TRUE`. */
const VALUE = /^(?=.*\d)[-+\d\s.,:/()%\p{Sc}]+(?:e[-+]?\d+|[ap]m)?$|^(?:true|false)$/iu;

/** One word among figures, which is a date to a spreadsheet if the word is a month: `May 5`, `März 2027`. */
const WORD_AMONG_FIGURES = /^(?=.*\d)[-\d\s.,/]*(\p{L}+)[-\d\s.,/]*$/u;

/** RFC 4180 with a byte-order mark, and with `;` between fields where the decimal mark is a comma. */
export function toCsv(table: Table, { pattern, locale }: Formatter): string {
  const decimal = spreadsheetDecimal(pattern);
  const plainNumber = new RegExp(`^\\d+([${decimal}]\\d+)?$`);
  const isDate = (text: string): boolean => isMonthName(WORD_AMONG_FIGURES.exec(text)?.[1] ?? '', locale);

  function field(cell: Cell, column: number): string {
    if (typeof cell !== 'string') return cell.precise.replace('.', decimal);
    const readsAsItself = column === EXPRESSION_COLUMN && plainNumber.test(cell) && fitsSpreadsheet(cell);
    const text =
      !readsAsItself && (FORMULA.test(cell) || VALUE.test(cell) || isDate(cell)) ? `'${cell}` : cell;
    // Both separators are quoted, so that a spreadsheet set for the other one finds no formula in mid-text.
    return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
  }

  return `\uFEFF${table.map((row) => `${row.map(field).join(decimal === ',' ? ';' : ',')}\r\n`).join('')}`;
}
