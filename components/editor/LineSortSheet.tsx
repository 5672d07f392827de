import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LINE_SORTS } from '@/core/model';
import { useEditor, useEditorState } from '@/hooks/useEditor';
import { MenuSheet } from '../shared/MenuSheet';

const ICONS = {
  manual: 'drag-indicator',
  name: 'sort-by-alpha',
  value: 'sort',
  checkedLast: 'checklist',
} as const;

export function LineSortSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  const current = useEditorState(({ calculation }) => calculation.lineSort);
  const options = LINE_SORTS.map((lineSort) => ({
    value: lineSort,
    icon: ICONS[lineSort],
    label: t(`lineSort.${lineSort}`),
    chosen: lineSort === current,
    onPress() {
      // The line being edited would keep its place, and the drag handles stay away while there is one.
      editor.hide();
      editor.update({ lineSort });
    },
  }));
  return <MenuSheet title={t('editor.sort')} options={options} onClose={onClose} />;
}
