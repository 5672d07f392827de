import { newLine } from '../model';
import { tallyOf, total } from '../tally';
import type { Row } from './row';

const TOTAL_WORD =
  /^(?:(?:grand |sub)?totaa?le?|sum(?:a|me)?|somm?[ae]|gesamt|razem|toplam|jumlah|итого|всего|कुल|合計|合计|总计|합계|الإجمالي|المجموع)$/i;

const sumOf = (rows: readonly Row[]): string => total(tallyOf(rows.map((row) => newLine('', row))), 2);

/** A pasted list's own total, which as a line would count everything twice. */
export const isTotalRow = (row: Row, above: readonly Row[]): boolean =>
  above.length > 0 && TOTAL_WORD.test(row.name) && sumOf([row]) === sumOf(above);
