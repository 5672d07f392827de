import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { placesOf } from '@/core/rounding';
import { errorCount, tickedTotal } from '@/core/tally';
import { useEditorState } from '@/hooks/useEditor';
import { useFormat } from '@/hooks/useLocale';
import { FigureText } from '../shared/FigureText';
import { Text } from '../ui/Text';

function TickedFigure(): ReactNode {
  const format = useFormat();
  const text = useEditorState(({ tally, calculation }) =>
    format.figure(tickedTotal(tally, placesOf(calculation)), calculation),
  );
  return (
    <Text testID="ticked-total" variant="caption" tone="muted" align="end" tabular>
      {text}
    </Text>
  );
}

function TotalFigure(): ReactNode {
  const tally = useEditorState((state) => state.tally);
  const measure = useEditorState((state) => state.calculation);
  return (
    <FigureText testID="total" large>
      {useFormat().total(tally, measure)}
    </FigureText>
  );
}

/** The figures follow the keys by themselves, so their labels are not redrawn. */
export function Totals(): ReactNode {
  const { t } = useTranslation();
  const errors = useEditorState(({ tally }) => errorCount(tally));
  return (
    <View className="flex-1">
      {errors > 0 && (
        <Text testID="not-counted" variant="badge" tone="danger" align="end">
          {t('editor.notCounted', { count: errors })}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-end gap-x-1">
        <Text variant="caption" tone="muted">
          {t('editor.ticked')}
        </Text>
        <TickedFigure />
      </View>
      <View className="flex-row flex-wrap items-baseline justify-end gap-x-1.5">
        <Text variant="caption" tone="muted">
          {t('editor.total')}
        </Text>
        <TotalFigure />
      </View>
    </View>
  );
}
