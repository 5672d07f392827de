import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClipboardPaste } from '@/hooks/useClipboardPaste';
import { useEditor, useEditorState } from '@/hooks/useEditor';
import { CalculationMenu, type CalculationMenuProps } from '../shared/CalculationMenu';

type EditorMenuProps = Omit<CalculationMenuProps, 'name' | 'options'> & { onExport(): void };

export function EditorMenu({ onExport, ...menu }: EditorMenuProps): ReactNode {
  const { t } = useTranslation();
  const { untickAll } = useEditor();
  const paste = useClipboardPaste();
  const name = useEditorState(({ calculation }) => calculation.name);
  return (
    <CalculationMenu
      {...menu}
      name={name}
      options={[
        { value: 'paste', icon: 'content-paste', label: t('editor.paste'), onPress: paste },
        { value: 'untick', icon: 'remove-done', label: t('editor.untickAll'), onPress: untickAll },
        { value: 'export', icon: 'ios-share', label: t('export.title'), onPress: onExport },
      ]}
    />
  );
}
