import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFile } from '@/core/export/file';

export type ShareFile = (file: ExportFile) => Promise<void>;

export const shareFile: ShareFile = async ({ name, content, mimeType, uti }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
};
