import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REPEAT_RANGE } from '@/constants/limits';
import { PERIODS, type Line } from '@/core/model';
import { repeatEnd, startOf } from '@/core/repeat';
import { useDevice } from '@/hooks/useDevice';
import { useEditor } from '@/hooks/useEditor';
import { useFormat } from '@/hooks/useLocale';
import { ChoiceStrip } from '../ui/ChoiceStrip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { FIELD_FRAME } from '../ui/Input';
import { Text } from '../ui/Text';
import { CountField } from './CountField';
import { SwitchCard } from './SwitchCard';

export function RepeatCard({ line }: { line: Line }): ReactNode {
  const { t } = useTranslation();
  const { change, enableRepeat } = useEditor();
  const { DateField } = useDevice();
  const format = useFormat();
  const start = line.repeatStart && format.date(startOf(line.repeatStart));
  const end = repeatEnd(line);
  return (
    <SwitchCard
      testID="repeat-toggle"
      icon="repeat"
      title={t('repeat.title')}
      isOn={line.repeatEnabled}
      onToggle={() => (line.repeatEnabled ? change({ repeatEnabled: false }) : enableRepeat())}
    >
      <CountField
        testID="repeat-count"
        label={t('repeat.count')}
        count={line.repeatCount}
        range={REPEAT_RANGE}
        onChange={(repeatCount) => change({ repeatCount })}
      >
        <ChoiceStrip
          label={t('repeat.period')}
          choices={PERIODS.map((value) => ({ value, text: t(`period.${value}`) }))}
          chosen={line.repeatPeriod}
          onChoose={(repeatPeriod) => change({ repeatPeriod })}
          className="grow"
        />
      </CountField>
      <View className="flex-row flex-wrap items-center gap-y-2">
        <DateField
          testID="repeat-start"
          label={`${t('repeat.start')} ${start ?? ''}`.trim()}
          day={line.repeatStart}
          onChange={(repeatStart) => change({ repeatStart })}
        >
          <View className={`${FIELD_FRAME} flex-row items-center gap-2`}>
            <Icon name="event" tone="muted" size={22} />
            <Text tone={start ? 'text' : 'muted'} className="shrink">
              {start ?? t('repeat.start')}
            </Text>
          </View>
        </DateField>
        {end && (
          <>
            <IconButton
              icon="close"
              size={18}
              label={t('repeat.clearStart')}
              onPress={() => change({ repeatStart: null })}
            />
            <View className="max-w-full grow flex-row flex-wrap justify-end gap-x-1">
              <Text variant="caption" tone="muted">
                {t('repeat.ends')}
              </Text>
              <Text testID="repeat-end" variant="caption" tone="muted">
                {format.date(end)}
              </Text>
            </View>
          </>
        )}
      </View>
    </SwitchCard>
  );
}
