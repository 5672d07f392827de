import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { haptics } from '@/services/haptics';
import { KEY_TARGET, KeyCap } from './KeyCap';

const KEYS = {
  name: { icon: 'edit', spoken: 'line.name' },
  repeat: { icon: 'repeat', spoken: 'repeat.title' },
  split: { icon: 'group', spoken: 'split.title' },
} as const;

/** Name, Repeat and Split act on release, since what they open appears under the finger. */
export function LineKey({ id, onPress }: { id: keyof typeof KEYS; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t(KEYS[id].spoken)}
      testID={`key-${id}`}
      onPressIn={haptics.key}
      onPress={onPress}
      className={KEY_TARGET}
    >
      {({ pressed }) => (
        <KeyCap look="utility" icon={KEYS[id].icon} text={t(`keypad.${id}`)} isPressed={pressed} />
      )}
    </Pressable>
  );
}
