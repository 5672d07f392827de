import type { Formatter } from '../format/formatter';
import type { Calculation } from '../model';
import { INVISIBLE } from '../paste/currency';
import { dayOf } from '../repeat';
import { sortLines } from '../sort';
import { toCsv } from './csv';
import { exportTable, type ExportWords } from './table';
import { toXlsx } from './xlsx';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    uti: 'org.openxmlformats.spreadsheetml.sheet',
  },
} as const;

export type FileType = keyof typeof FILE_TYPES;
export type ExportFile = Readonly<{
  name: string;
  mimeType: string;
  uti: string;
  content: string | Uint8Array<ArrayBuffer>;
}>;

/** What a file system or a file URI would trip over. */
const UNSAFE = /[\u0000-\u001F\u007F\s/\\:*?"<>|%#[\]{}^`]+/g;

const safeName = (name: string): string =>
  name
    .replace(INVISIBLE, '')
    .replace(UNSAFE, ' ')
    .replace(/^[. ]+|[. ]+$/g, '') || 'Sumtick';

export async function exportFile(
  calculation: Calculation,
  type: FileType,
  { words, format, now }: Readonly<{ words: ExportWords; format: Formatter; now: number }>,
): Promise<ExportFile> {
  const lines = sortLines(calculation.lines, calculation.lineSort, format.compareText);
  const table = exportTable(calculation, lines, words, format.pattern);
  return {
    ...FILE_TYPES[type],
    name: `${safeName(calculation.name)} ${dayOf(now)}.${type}`,
    content: type === 'csv' ? toCsv(table, format) : await toXlsx(table, format.patternOf(calculation)),
  };
}
