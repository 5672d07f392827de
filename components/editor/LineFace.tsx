import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Line } from '@/core/model';
import type { LineText } from '@/hooks/useLineText';
import { FigureText } from '../shared/FigureText';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

interface LineFaceProps {
  line: Line;
  text: LineText;
  /** The expression with its caret, on the active line. */
  entry: ReactNode;
  showsName: boolean;
}

/** What a line says: its name, expression and badges, then its result or what is wrong. A wide result drops below. */
export function LineFace({ line, text, entry, showsName }: LineFaceProps): ReactNode {
  const { t } = useTranslation();
  const tone = line.checked && !entry ? 'muted' : 'text';
  const badge = entry ? 'raised' : 'soft';
  const struck = line.checked ? 'line-through' : '';

  const expression = line.expression ? (
    <Text
      testID="line-expression"
      variant={line.name ? 'caption' : 'body'}
      tone={text.error ? 'danger' : line.name ? 'muted' : tone}
      tabular
      className={line.name ? '' : struck}
    >
      {text.expression}
    </Text>
  ) : (
    <Text variant="caption" tone="muted">
      {t('line.addAmount')}
    </Text>
  );

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <View className={`max-w-full grow ${entry ? '' : 'basis-[40%]'}`}>
        {showsName && line.name !== '' && (
          <Text
            testID="line-name"
            variant={entry ? 'label' : 'strong'}
            tone={entry ? 'onAccentSoft' : tone}
            className={struck}
          >
            {line.name}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          {entry || expression}
          {text.repeat !== '' && <Pill look={badge} icon="repeat" text={text.repeat} />}
          {text.people !== '' && <Pill look={badge} icon="group" text={text.people} />}
        </View>
      </View>
      {text.result !== '' && (
        <FigureText testID="line-result" tone={tone}>
          {text.result}
        </FigureText>
      )}
      {text.error !== '' && (
        <Text testID="line-error" variant="label" tone="danger" align="end">
          {text.error}
        </Text>
      )}
    </View>
  );
}
