import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DigitKey } from '@/core/keypad/press';
import { useEditor, useEditorState } from '@/hooks/useEditor';
import { useEnterKey } from '@/hooks/useEnterKey';
import { useFormat } from '@/hooks/useLocale';
import type { LineSection } from '../line/LineSheet';
import { Direction } from '../ui/Direction';
import type { KeyFace } from './KeyCap';
import { LineKey } from './LineKey';
import { TypingKey } from './TypingKey';

type SignKey = 'open' | 'close' | 'percent' | 'divide' | 'times' | 'minus' | 'plus' | 'decimal';

function ClearKey(): ReactNode {
  const { t } = useTranslation();
  const { clear } = useEditor();
  const canUndo = useEditorState((state) => Boolean(state.draft?.cleared));
  const face = canUndo
    ? { icon: 'undo' as const, label: t('common.undo') }
    : { text: 'C', label: t('keypad.clear') };
  return <TypingKey id="clear" look="utility" {...face} onStrike={clear} />;
}

export interface KeypadProps {
  onOpenSection(section: LineSection): void;
}

export const Keypad = memo(function Keypad({ onOpenSection }: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  const enter = useEnterKey();
  const { digits, decimal } = useFormat().pattern;

  function digit(id: DigitKey): ReactNode {
    const text = digits[Number(id)].repeat(id.length);
    return (
      <TypingKey
        key={id}
        id={id}
        look="digit"
        text={text}
        label={id === '00' ? t('keypad.00') : text}
        onStrike={() => editor.press(id)}
      />
    );
  }
  const sign = (id: SignKey, text: string, look: KeyFace['look']): ReactNode => (
    <TypingKey id={id} look={look} text={text} label={t(`keypad.${id}`)} onStrike={() => editor.press(id)} />
  );

  function split(): void {
    editor.show('keypad');
    editor.change({ splitEnabled: true });
    onOpenSection('split');
  }

  return (
    <Direction value="ltr" testID="keypad" className="flex-1 p-1">
      <View className="flex-1 flex-row">
        <ClearKey />
        {sign('open', '(', 'utility')}
        {sign('close', ')', 'utility')}
        {sign('percent', '%', 'utility')}
        <TypingKey
          id="backspace"
          look="utility"
          icon="backspace"
          label={t('keypad.backspace')}
          onStrike={() => editor.press('backspace')}
          onHold={editor.repeatBackspace}
        />
      </View>
      <View className="flex-1 flex-row">
        {(['7', '8', '9'] as const).map(digit)}
        {sign('divide', '÷', 'operator')}
        <LineKey id="name" onPress={() => editor.show('name')} />
      </View>
      <View className="flex-1 flex-row">
        {(['4', '5', '6'] as const).map(digit)}
        {sign('times', '×', 'operator')}
        <LineKey id="repeat" onPress={() => editor.enableRepeat(() => onOpenSection('repeat'))} />
      </View>
      <View className="flex-1 flex-row">
        {(['1', '2', '3'] as const).map(digit)}
        {sign('minus', '−', 'operator')}
        <LineKey id="split" onPress={split} />
      </View>
      <View className="flex-1 flex-row">
        {(['00', '0'] as const).map(digit)}
        {sign('decimal', decimal, 'digit')}
        {sign('plus', '+', 'operator')}
        <TypingKey
          id="enter"
          look="enter"
          icon="keyboard-return"
          label={t('keypad.enter')}
          onStrike={enter}
        />
      </View>
    </Direction>
  );
});
