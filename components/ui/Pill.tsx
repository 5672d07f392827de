import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';

const LOOKS = {
  soft: ['bg-accentSoft', 'onAccentSoft'],
  solid: ['bg-accent', 'onAccent'],
  raised: ['bg-card', 'onAccentSoft'],
  neutral: ['bg-page', 'text'],
} as const satisfies Record<string, readonly [string, Tone]>;

export interface PillProps {
  text?: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  large?: boolean;
}

/** The one mark of status: progress, repeat, split, currency and Pro. */
export function Pill({ text, icon, look = 'soft', large }: PillProps): ReactNode {
  const [surface, tone] = LOOKS[look];
  return (
    <View
      className={`max-w-full flex-row items-center justify-center gap-1 rounded-full ${surface} ${large ? 'min-h-8 px-3 py-1' : 'min-h-[22px] px-2'}`}
    >
      {icon && <Icon name={icon} tone={tone} size={large ? 18 : 14} />}
      {text !== undefined && (
        <Text variant={large ? 'label' : 'badge'} tone={tone} tabular className="shrink">
          {text}
        </Text>
      )}
    </View>
  );
}
