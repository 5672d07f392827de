import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME } from '@/constants/limits';
import { useEditor } from '@/hooks/useEditor';
import { Input, type InputProps } from '../ui/Input';

/** The active line's name, in its row or in the Line Sheet. What is typed stays as it is, and is saved trimmed. */
export function NameField(props: Partial<InputProps>): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  const [initial] = useState(() => editor.getState().draft?.line.name);
  return (
    <Input
      aria-label={t('line.name')}
      maxLength={MAX_NAME}
      defaultValue={initial}
      onChangeText={(name) => editor.change({ name: name.trim() })}
      {...props}
    />
  );
}
