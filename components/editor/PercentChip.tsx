import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { percentOffer } from '@/core/keypad/percent';
import { useEditor, useEditorState, useMeasure } from '@/hooks/useEditor';
import { useFormat } from '@/hooks/useLocale';
import { PillButton } from '../ui/PillButton';

export const PercentChip = memo(function PercentChip(): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  const format = useFormat();
  const measure = useMeasure();
  const offer = percentOffer(
    useEditorState(({ draft }) => (draft?.entry.text.endsWith('%') ? draft.entry.text : '')),
  );
  if (!offer) return null;
  const { adds, percent, value, text } = offer;
  return (
    <View className="-mt-2 flex-row justify-end px-3 pb-1">
      <PillButton
        testID="percent-hint"
        look="solid"
        text={t(adds ? 'line.addPercent' : 'line.takePercent', {
          percent: format.expression(percent),
          value: format.amount(value, measure),
        })}
        onPress={() => editor.setEntry({ text, caret: text.length })}
      />
    </View>
  );
});
