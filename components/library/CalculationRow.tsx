import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Calculation } from '@/core/model';
import { startOf } from '@/core/repeat';
import { progressOf, tallyOf } from '@/core/tally';
import { useFormat } from '@/hooks/useLocale';
import { COLUMN } from '../layout/column';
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

const CalculationCard = memo(function CalculationCard({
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

const FIRST_SCREENFUL = 10;

/** A sort or a search shows the top of the list, so the rows further down are refilled a moment later. */
export function CalculationRow({
  index,
  calculation,
  ...card
}: CalculationRowProps & { index: number }): ReactNode {
  const deferred = useDeferredValue(calculation);
  return (
    <View className={`${COLUMN} px-4 pb-2`}>
      <CalculationCard {...card} calculation={index < FIRST_SCREENFUL ? calculation : deferred} />
    </View>
  );
}
