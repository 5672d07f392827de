import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_NAME, SPLIT_RANGE } from '@/constants/limits';
import type { Line } from '@/core/model';
import { outcomeOf } from '@/core/outcome';
import { sharesOf } from '@/core/split';
import { useEditor, useMeasure } from '@/hooks/useEditor';
import { useFormat } from '@/hooks/useLocale';
import { FigureText } from '../shared/FigureText';
import { FIELD_LOOK, Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { CountField } from './CountField';
import { SwitchCard } from './SwitchCard';

const Person = memo(function Person({
  index,
  label,
  share,
}: {
  index: number;
  label?: string;
  share?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { labelPerson } = useEditor();
  const [initial] = useState(label);
  const placeholder = t('split.person', { place: index + 1 });
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Input
        testID="split-label"
        aria-label={placeholder}
        placeholder={placeholder}
        defaultValue={initial}
        maxLength={MAX_NAME}
        autoCapitalize="words"
        onChangeText={(text) => labelPerson(index, text.trim())}
        className={`${FIELD_LOOK} grow basis-32`}
      />
      {share !== undefined && (
        <FigureText testID="split-share" className="min-w-20">
          {share}
        </FigureText>
      )}
    </View>
  );
});

export function SplitCard({ line }: { line: Line }): ReactNode {
  const { t } = useTranslation();
  const { change } = useEditor();
  const format = useFormat();
  const measure = useMeasure();
  const outcome = outcomeOf(line);
  const whole = line.splitEnabled && line.expression && !outcome.error ? outcome.whole : null;
  const shares =
    whole && sharesOf(whole, line.splitPeople, measure).map((share) => format.figure(share, measure));
  return (
    <SwitchCard
      testID="split-toggle"
      icon="group"
      title={t('split.title')}
      isOn={line.splitEnabled}
      onToggle={() => change({ splitEnabled: !line.splitEnabled })}
    >
      <CountField
        testID="split-people"
        label={t('split.people')}
        count={line.splitPeople}
        range={SPLIT_RANGE}
        onChange={(splitPeople) => change({ splitPeople })}
      >
        {whole && (
          <Text variant="caption" tone="muted" align="end" className="grow basis-24">
            {t('split.addsUp', { amount: format.amount(whole, measure) })}
          </Text>
        )}
      </CountField>
      {Array.from({ length: line.splitPeople }, (_, index) => (
        <Person key={index} index={index} label={line.splitLabels[index]} share={shares?.[index]} />
      ))}
    </SwitchCard>
  );
}
