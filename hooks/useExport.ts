import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportFile, type FileType } from '@/core/export/file';
import type { ExportWords } from '@/core/export/table';
import type { Calculation } from '@/core/model';
import { useDevice } from './useDevice';
import { useFormat } from './useLocale';
import { useStores } from './useStores';

/** `run` says whether the file was handed over; a failure is told to the user. `busy` is the type being made. */
export function useExport(): {
  busy: FileType | null;
  run(calculation: Calculation, type: FileType): Promise<boolean>;
} {
  const { t } = useTranslation();
  const { shareFile } = useDevice();
  const { notices } = useStores();
  const format = useFormat();
  const [busy, setBusy] = useState<FileType | null>(null);

  const words: ExportWords = {
    total: t('editor.total'),
    heading: (column) => t(`column.${column}`),
    checked: (checked) => t(checked ? 'export.yes' : 'export.no'),
    repeat: (line) => t(`duration.${line.repeatPeriod}`, { count: line.repeatCount }),
  };

  async function run(calculation: Calculation, type: FileType): Promise<boolean> {
    setBusy(type);
    try {
      // Lets the spinner reach the screen before the work holds the thread.
      await new Promise(requestAnimationFrame);
      await shareFile(await exportFile(calculation, type, { words, format, now: Date.now() }));
      return true;
    } catch {
      notices.tell('exportFailed');
      return false;
    } finally {
      setBusy(null);
    }
  }

  return { busy, run };
}
