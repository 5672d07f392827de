import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export function Point({ icon, title, hint }: { icon: IconName; title: string; hint: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-11 w-11 items-center justify-center rounded-xl bg-accentSoft">
        <Icon name={icon} tone="onAccentSoft" />
      </View>
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      </View>
    </View>
  );
}
