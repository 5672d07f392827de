import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceStripProps<Value> {
  label: string;
  choices: readonly Readonly<{ value: Value; text: string; label?: string }>[];
  chosen: Value;
  onChoose(value: Value): void;
  className: string;
}

export function ChoiceStrip<Value extends string>({
  label,
  choices,
  chosen,
  onChoose,
  className,
}: ChoiceStripProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`max-w-full flex-row flex-wrap rounded-xl bg-well ${className}`}
    >
      {choices.map(({ value, text, label: spoken }) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={spoken}
          aria-checked={value === chosen}
          testID={`option-${value}`}
          onPress={() => onChoose(value)}
          className="min-h-11 min-w-11 grow p-[3px] active:opacity-60"
        >
          <View
            className={`grow justify-center rounded-[9px] px-1 ${value === chosen ? 'bg-card' : 'bg-well'}`}
          >
            <Text variant="badge" align="center" tone={value === chosen ? 'accent' : 'muted'}>
              {text}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
