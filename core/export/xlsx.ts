import type { CellObject } from 'xlsx';
import type { NumberPattern } from '../format/pattern';
import { INVISIBLE } from '../paste/currency';
import { placesIn } from '../rounding';
import { COLUMNS, fitsSpreadsheet, spreadsheetDecimal, type Cell, type Table } from './table';

/** Fixed, because a sheet's name may not be long or hold `/` and `:` as a calculation's may. */
const SHEET_NAME = 'Sumtick';
const WIDEST_COLUMN = 60;

/** The format reads `_x0041_` as an escaped `A`, unless its underscore is itself escaped. */
const textCell = (text: string): CellObject => ({
  t: 's',
  z: '@',
  v: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'),
});

const literal = (text: string): string => text && `"${text.replace(INVISIBLE, '').replace(/"/g, '"\\""')}"`;

/** `pattern` is that of the calculation's currency or unit. */
export async function toXlsx(table: Table, pattern: NumberPattern): Promise<Uint8Array<ArrayBuffer>> {
  const { utils, write } = await import('xlsx/dist/xlsx.mini.min.js');
  const [prefix, suffix] = pattern.positive;

  function sheetCell(cell: Cell): CellObject | null {
    if (typeof cell === 'string') return cell ? textCell(cell) : null;
    if (!fitsSpreadsheet(cell.shown)) return textCell(cell.precise.replace('.', spreadsheetDecimal(pattern)));
    const digits = `#,##${(0).toFixed(placesIn(cell.shown))}`;
    return {
      t: 'n',
      v: Number(cell.precise),
      z: cell.isAmount ? literal(prefix) + digits + literal(suffix) : digits,
    };
  }
  const widthOf = (cell: Cell): number =>
    typeof cell === 'string'
      ? cell.replace(/[\u2E80-\uD7AF]/g, '  ').length
      : Math.ceil((cell.shown.length * 4) / 3) + prefix.length + suffix.length;

  const sheet = utils.aoa_to_sheet(table.map((row) => row.map(sheetCell)));
  sheet['!cols'] = COLUMNS.map((_, column) => ({
    wch: Math.min(WIDEST_COLUMN, Math.max(...table.map((row) => widthOf(row[column]))) + 2),
  }));
  const book = utils.book_new();
  utils.book_append_sheet(book, sheet, SHEET_NAME);
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx', bookSST: true }) as ArrayBuffer);
}
