import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_NAME } from '@/constants/limits';
import { useEditor, useEditorState } from '@/hooks/useEditor';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';

/** About the width of a letter in the heading's type. */
const LETTER_WIDTH = 11;

/** The calculation's name, saved as it is typed. At rest a text covers the field, since a field cannot wrap. */
export function TitleField(): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  const name = useEditorState(({ calculation }) => calculation.name);
  const [editing, setEditing] = useState<{ text: string; before: string; hadKeypad: boolean } | null>(null);
  const [width, setWidth] = useState(0);

  function begin(): void {
    setEditing({ text: name, before: name, hadKeypad: editor.getState().input === 'keypad' });
    editor.hide('title');
  }

  function change(text: string): void {
    if (!editing) return;
    setEditing({ ...editing, text });
    editor.update({ name: text.trim() || editing.before });
  }

  function end(): void {
    setEditing(null);
    if (editor.getState().input === 'title') editor.hide();
  }

  return (
    <View className="mx-1 min-h-11 flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Input
        testID="title"
        aria-label={t('editor.title')}
        value={editing?.text ?? name}
        placeholder={editing?.before}
        maxLength={MAX_NAME}
        selectTextOnFocus
        onFocus={begin}
        onChangeText={change}
        onBlur={end}
        onSubmitEditing={() => editing?.hadKeypad && editor.show('keypad')}
        className="absolute inset-0 font-bold text-[1.25rem]"
      />
      <View
        aria-hidden
        className={`pointer-events-none grow justify-center bg-card ${editing ? 'opacity-0' : 'opacity-100'}`}
      >
        <Text variant={name.length * LETTER_WIDTH <= width ? 'heading' : 'strong'} numberOfLines={2}>
          {name}
        </Text>
      </View>
    </View>
  );
}
