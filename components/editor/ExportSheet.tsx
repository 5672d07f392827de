import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '@/hooks/useEditor';
import { useExport } from '@/hooks/useExport';
import { MenuSheet } from '../shared/MenuSheet';

const TYPES = [
  { type: 'xlsx', icon: 'grid-on' },
  { type: 'csv', icon: 'description' },
] as const;

export function ExportSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  const { busy, run } = useExport();
  const options = TYPES.map(({ type, icon }) => ({
    value: type,
    icon,
    label: t(`export.${type}`),
    hint: t(`export.${type}Hint`),
    busy: busy === type,
    disabled: busy !== null,
    onPress: async () => (await run(editor.getState().calculation, type)) && onClose(),
  }));
  return <MenuSheet title={t('export.title')} options={options} staysOpen onClose={onClose} />;
}
