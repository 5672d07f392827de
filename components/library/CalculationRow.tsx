import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Calculation } from '@/core/model';
import { startOf } from '@/core/repeat';
import { progressOf, tallyOf } from '@/core/tally';
import { useFormat } from '@/hooks/useLocale';
import { FigureText } from '../shared/FigureText';
import { CardButton } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { ROW_ACTIONS, SwipeActions, type RowAction } from './SwipeActions';

export type CalculationAction = RowAction | 'open' | 'menu';

interface CalculationRowProps {
  calculation: Calculation;
  /** The calendar day, `yyyy-MM-dd`. */
  today: string;
  onAction(action: CalculationAction, calculation: Calculation): void;
}

function useEditedOn(moment: number, today: Date): string {
  const { t } = useTranslation();
  const format = useFormat();
  const daysAgo = differenceInCalendarDays(today, moment);
  if (daysAgo === 0) return t('library.today');
  if (daysAgo === 1) return t('library.yesterday');
  return isSameYear(today, moment) ? format.dayAndMonth(moment) : format.date(moment);
}

export const CalculationRow = memo(function CalculationRow({
  calculation,
  today,
  onAction,
}: CalculationRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const editedOn = useEditedOn(calculation.updatedAt, startOf(today));
  const tally = tallyOf(calculation.lines);
  const progress = progressOf(tally);
  const act = (action: CalculationAction): void => onAction(action, calculation);

  return (
    <SwipeActions subject={calculation.id} onAction={act}>
      <CardButton
        testID="calculation-row"
        onPress={() => act('open')}
        onLongPress={() => act('menu')}
        accessibilityActions={ROW_ACTIONS.map(({ name }) => ({ name, label: t(`common.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName as RowAction)}
        className="flex-wrap justify-end"
      >
        <View className="max-w-full grow basis-[45%]">
          <Text variant="strong">{calculation.name}</Text>
          <Text variant="caption" tone="muted">
            {editedOn}
          </Text>
        </View>
        <View className="max-w-full items-end gap-0.5">
          <FigureText>{format.total(tally, calculation)}</FigureText>
          <Pill
            text={format.progress(progress, calculation.progressMode)}
            {...(progress.of > 0 && progress.done === progress.of && { look: 'solid', icon: 'check' })}
          />
        </View>
      </CardButton>
    </SwipeActions>
  );
});
