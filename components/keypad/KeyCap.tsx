import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Text, type Tone } from '../ui/Text';

const LOOKS = {
  digit: { resting: 'border-card bg-card', pressed: 'border-accent bg-accentSoft', tone: 'text' },
  operator: {
    resting: 'border-outline bg-accentSoft',
    pressed: 'border-accent bg-card',
    tone: 'onAccentSoft',
  },
  utility: { resting: 'border-outline bg-page', pressed: 'border-accent bg-accentSoft', tone: 'text' },
  enter: { resting: 'border-accent bg-accent', pressed: 'border-text bg-onAccentSoft', tone: 'onAccent' },
} as const satisfies Record<string, { resting: string; pressed: string; tone: Tone }>;

/** The keys do not grow with the system's text size, so their labels grow only a little. */
const MAX_TEXT_SCALE = 1.2;

/** The touch target. The gap around a cap is inside it, so no tap falls between two keys. */
export const KEY_TARGET = 'flex-1 p-[3px] web:cursor-pointer web:select-none';

export interface KeyFace {
  look: keyof typeof LOOKS;
  text?: string;
  icon?: IconName;
}

export function KeyCap({ look, text, icon, isPressed }: KeyFace & { isPressed: boolean }): ReactNode {
  const { resting, pressed, tone } = LOOKS[look];
  return (
    <View className={`flex-1 items-center justify-center rounded-xl border ${isPressed ? pressed : resting}`}>
      {icon && <Icon name={icon} tone={tone} size={text ? 18 : 22} />}
      {text !== undefined && (
        <Text
          variant={icon ? 'tile' : look === 'utility' ? 'sign' : 'key'}
          tone={tone}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {text}
        </Text>
      )}
    </View>
  );
}
