import type { Formatter } from '../format/formatter';
import { COLUMNS, fitsSpreadsheet, spreadsheetDecimal, type Cell, type Table } from './table';

const EXPRESSION_COLUMN = COLUMNS.indexOf('expression');
const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;
/** Text that a spreadsheet turns into a number, date, time or truth value: `(5)`, `007`, `1/2`, `1e5`, `TRUE`. */
const VALUE = /^(?=.*\d)[-+\d\s.,:/()%\p{Sc}]+(?:e[-+]?\d+|[ap]m)?$|^(?:true|false)$/iu;

/** Tells text such as `May 5` or `März 2027`, which a spreadsheet turns into a date. */
function dateTest(locale: string): (text: string) => boolean {
  const months = ['en', locale].flatMap((tag) => {
    const format = new Intl.DateTimeFormat(tag, { month: 'long' });
    return Array.from({ length: 12 }, (_, month) => format.format(new Date(2000, month, 15)).toLowerCase());
  });
  return (text) => {
    const word = /^(?=.*\d)[-\d\s.,/]*(\p{L}{3,})[-\d\s.,/]*$/u.exec(text)?.[1].toLowerCase();
    return word !== undefined && months.some((month) => month.startsWith(word));
  };
}

/** RFC 4180 with a byte-order mark, and with `;` between fields where the decimal mark is a comma. */
export function toCsv(table: Table, { pattern, locale }: Formatter): string {
  const decimal = spreadsheetDecimal(pattern);
  const plainNumber = new RegExp(`^\\d+([${decimal}]\\d+)?$`);
  const isDate = dateTest(locale);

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
