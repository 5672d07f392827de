import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardButton } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

interface SettingRowProps {
  label: string;
  value?: string;
  busy?: boolean;
  testID: string;
  onPress(): void;
}

export function SettingRow({ label, value, busy, ...button }: SettingRowProps): ReactNode {
  return (
    <CardButton {...button} aria-busy={busy}>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong">{label}</Text>
        {value !== undefined && (
          <Text variant="caption" tone="muted">
            {value}
          </Text>
        )}
      </View>
      {busy ? <Spinner /> : <Icon name="chevron-right" tone="muted" />}
    </CardButton>
  );
}
