import { isWellFormed } from '../expression/evaluate';
import { isMonthName } from '../format/months';
import { WORDLIKE_CODES } from './currency';
import { LONE_NUMBER_IN_BRACKETS, readExpression, type ReadingContext } from './expression';
import { toAscii } from './number';

export type Row = Readonly<{ name: string; expression: string }>;

const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const MONTH = '(?:0?[1-9]|1[0-2])';
const YEAR = '(?:19|20)\\d\\d';
const DATE_FORMS = [
  `${YEAR}([-/.])${MONTH}\\1${DAY}`,
  `${DAY}([-/.])${DAY}\\2(?:${YEAR}|\\d\\d)`,
  `${MONTH}/${YEAR}`,
  `${YEAR}-(?:0[1-9]|1[0-2])`,
  `${DAY}\\.${MONTH}\\.`,
  // Nobody divides by `03`.
  `${DAY}/0[1-9]|0[1-9]/${DAY}`,
  '\\d\\d?:[0-5]\\d',
];
const DATE = new RegExp(`(?<![\\d.,])(?:${DATE_FORMS.join('|')})(?![.,]?\\d)`);
const WORD_BEFORE_DAY_OR_YEAR = new RegExp(`([^ .]+)\\.? (?:${DAY}|(?:${DAY},? )?${YEAR})$`);

/** After a space or a separator, before a currency sign, or after a word in a script without spaces. */
const AMOUNT_START =
  /^|(?<=[ =;…\u3040-\u30FF\u4E00-\u9FFF\uAC00-\uD7AF]|\D[:,]|\.\.)(?=[^ .]|\.\d)|(?<=\p{Ll})(?=\p{Sc})/gu;
const SEPARATOR = /(?: -+|- |[:=;,|…]|\.{2,}) *$/;
const WORD = /[\p{L}\p{So}]/u;
/** A name cannot stop partway through a sum (`Rice 3 x`) or before a quantity (`Milk x`). */
const ENDS_MID_SUM = /[\d)%] *[+*/xX] *$| [+*/x] *$|\( *$/;
/** Looks like a try at an amount, though it is not one: `5k`, `1.2.3`, `5++`. */
const BROKEN_AMOUNT = /(?:^| )[-+]?\p{Sc}?\d[-\d.,'+*/]*[kK]?\p{Sc}?$/u;

export const named = (text: string): Row => ({ name: text.replace(/\s+/g, ' ').trim(), expression: '' });

/** The canonical form of `text` if all of it is one amount, else null. */
export function readAmount(text: string, context: ReadingContext): string | null {
  const plain = toAscii(text);
  if (!/^\D{0,10}\d/.test(plain) || DATE.test(plain)) return null;
  const expression = readExpression(text, context);
  return isWellFormed(expression) ? expression : null;
}

function nameBefore(text: string, at: number): string {
  const head = text.slice(0, at);
  return named(head.slice(0, toAscii(head).replace(SEPARATOR, '').length)).name;
}

/** Whether a name may end, and an amount begin, at `at`. */
function isBoundary(text: string, plain: string, at: number): boolean {
  if (at === 0) return true;
  const [head, tail] = [plain.slice(0, at), plain.slice(at)];
  const isInsideNumber =
    /\d $/.test(head) && text[at - 1] !== ' ' && /^\d{3}/.test(tail) && text[at - 1] !== '\u3000';
  const isAside = /[\d%] +\(|\) +[\d(]/.test(tail);
  const isSeparator = /^[-+] /.test(tail) && text[at] !== '−';
  return (
    (WORD.test(head) || DATE.test(head)) &&
    !ENDS_MID_SUM.test(head) &&
    !isInsideNumber &&
    !isAside &&
    !isSeparator
  );
}

/** Every way to cut a row into a name and an amount, the longest amount first. */
function readingsOf(text: string, plain: string, context: ReadingContext): Row[] {
  const readings: Row[] = [];
  for (const { index: at } of plain.matchAll(AMOUNT_START)) {
    const tail = plain.slice(at);
    if (!isBoundary(text, plain, at) || (at > 0 && WORDLIKE_CODES.has(tail.slice(0, 3)))) continue;
    const expression = /^\.+\d/.test(tail) && plain[at - 1] === '.' ? null : readAmount(tail, context);
    if (expression === null) continue;
    readings.push({ name: nameBefore(text, at), expression });
    const isSettled = at === 0 || SEPARATOR.test(plain.slice(0, at)) || /^[-+]?[^-+(.,\d]/.test(tail);
    if (isSettled) break;
  }
  return readings;
}

/** A row with no amount that can be read: an error if it ends in a try at one, otherwise a name. */
function withoutAmount(text: string, plain: string, context: ReadingContext): Row {
  const isAllFigures =
    /\d/.test(plain) && (!WORD.test(plain) || /^\d\S*$/.test(plain)) && !/^\(.*\)/.test(plain);
  const at = isAllFigures ? 0 : plain.search(BROKEN_AMOUNT);
  if (at < 0 || DATE.test(plain.slice(at))) return named(text);
  const expression = readExpression(text.slice(at), context);
  return isWellFormed(expression) ? named(text) : { name: nameBefore(text, at), expression };
}

/** One row of running text. A row with two readings is kept whole as a name that awaits its amount. */
export function readRow(row: string, context: ReadingContext): Row {
  // A comma or a full stop after the amount is the sentence's, unless it ends a German date.
  const text = row.trim().replace(/(?<=\d)[,;]$|(?<=\d[.,](?!0[1-9]|1[0-2])\d\d)\.$/, '');
  const plain = toAscii(text);
  const [reading, ...others] = readingsOf(text, plain, context);
  if (!reading) return withoutAmount(text, plain, context);

  const hasTwoReadings =
    others.some((other) => other.expression !== reading.expression) ||
    LONE_NUMBER_IN_BRACKETS.test(reading.expression) ||
    isMonthName(WORD_BEFORE_DAY_OR_YEAR.exec(plain)?.[1] ?? '', context.locale) ||
    // A bullet or a minus.
    /(?:^|[:=] *)[-–—] /.test(text) ||
    // A kind of milk, or two hundredths.
    (reading.name !== '' && /^[\d.]+%$/.test(reading.expression));
  return hasTwoReadings ? named(text) : reading;
}

/** One row from a spreadsheet. The cell that holds an amount is the amount, and the rest is the name. */
export function readCells(cells: readonly string[], context: ReadingContext): Row {
  const whole = named(cells.join(' '));
  const amounts = cells.map((cell) => readAmount(cell, context));
  const found = amounts.filter((amount) => amount !== null);
  if (found.length === 0) {
    const last = readRow(cells[cells.length - 1], context);
    return last.name ? whole : { ...named(cells.slice(0, -1).join(' ')), expression: last.expression };
  }
  const expression = found[found.length - 1];
  if ((found.length > 1 && cells.length > 2) || LONE_NUMBER_IN_BRACKETS.test(expression)) return whole;
  const column = amounts.lastIndexOf(expression);
  return { ...named(cells.filter((_, index) => index !== column).join(' ')), expression };
}
