import { MAX_CALCULATION_BYTES, MAX_EXPRESSION, MAX_LINES, MAX_NAME } from '@/constants/limits';
import { closeBrackets } from '../expression/unfinished';
import { INVISIBLE } from './currency';
import type { ReadingContext } from './expression';
import { named, readCells, readRow, type Row } from './row';
import { isTotalRow } from './totalRow';

export type PastedLine = Row & Readonly<{ checked: boolean }>;
export type PasteRefusal =
  | Readonly<{ refusal: 'nothingToPaste' | 'tooLarge' | 'tooManyLines' }>
  | Readonly<{ refusal: 'rowTooLong'; row: number; start: string }>;

const BULLET =
  /^(?:[•◦▪‣·●○⁃・]|[*+](?=\s|$)|[-–—*](?=\s*(?:$|\[))|[-–—*](?=\p{L}{2}\p{Ll}|\p{Lo})|[-–—](?=\s.*[\p{L}\p{So}]))\s*/u;
const BOX = /^(?:(\[[xX]\]|[☑☒✓✔✅]\uFE0F?)|\[ ?\]|[☐□])\s*/u;
const NUMBERING = /^(\d{1,4})[.)]\s+(?=.*\p{L})/u;
/** Past this a row cannot fit, however much of it is grouping, spaces and currency signs. */
const LONGEST_ROW = MAX_NAME + 3 * MAX_EXPRESSION;

/** A spreadsheet quotes a cell that holds a line break or a quote. */
const unquote = (text: string): string =>
  text.replace(/(?<=^|\t)"((?:[^"\t]|""){0,600})"(?=\t|$)/gm, (_, cell: string) =>
    cell.replace(/""/g, '"').replace(/[\r\n]+/g, ' '),
  );

function readItem(item: string, context: ReadingContext): Row {
  const cells = item
    .split('\t')
    .map((cell) => cell.trim())
    .filter(Boolean);
  return cells.length > 1 ? readCells(cells, context) : readRow(item, context);
}

/** Drops a row's bullet and box. A dash before a bare amount might be its minus, and is left for the row reader. */
function readLine(row: string, context: ReadingContext): PastedLine {
  const item = row.replace(BULLET, '');
  const line = readItem(item.replace(BOX, ''), context);
  const isDashedAmount = /^[-–—]/.test(row) && !BOX.test(item) && !line.name && line.expression !== '';
  return { ...(isDashedAmount ? readItem(row, context) : line), checked: Boolean(BOX.exec(item)?.[1]) };
}

const fits = ({ name, expression }: Row): boolean =>
  name.length <= MAX_NAME && closeBrackets(expression).length <= MAX_EXPRESSION;

/** Pasted text as lines. It is taken whole or refused whole, and nothing is cut short. */
export function readList(text: string, context: ReadingContext): PastedLine[] | PasteRefusal {
  if (text.length > MAX_CALCULATION_BYTES) return { refusal: 'tooLarge' };
  const rows = unquote(text.replace(INVISIBLE, ''))
    .split(/\r\n|[\n\r\v\u2028\u2029]/)
    .map((row) => row.trim());
  if (rows.filter(Boolean).length > MAX_LINES) return { refusal: 'tooManyLines' };

  const lines: PastedLine[] = [];
  const lastRow = rows.findLastIndex(Boolean);
  let lastNumber = 0;
  for (const [index, padded] of rows.entries()) {
    if (!padded || /^```[a-z]*$/.test(padded)) continue;
    let row = padded.replace(/[^\S\t]{3,}/g, '  ').replace(/\t+/g, '\t');
    // Only numbers that count up are a list's: `3. Mai` is a date.
    const number = Number(NUMBERING.exec(row)?.[1]);
    if (number === 1 || number === lastNumber + 1) {
      row = row.replace(NUMBERING, '');
      lastNumber = number;
    }
    let line = row.length <= LONGEST_ROW && readLine(row, context);
    if (line && index === lastRow && isTotalRow(line, lines)) line = { ...line, ...named(row) };
    if (!line || !fits(line))
      return { refusal: 'rowTooLong', row: index + 1, start: [...row.slice(0, 48)].slice(0, 24).join('') };
    if (line.name || line.expression) lines.push(line);
  }
  return lines.length ? lines : { refusal: 'nothingToPaste' };
}
