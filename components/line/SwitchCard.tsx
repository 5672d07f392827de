import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SwitchCardProps {
  icon: IconName;
  title: string;
  isOn: boolean;
  testID: string;
  onToggle(): void;
  /** Shown while the switch is on. */
  children: ReactNode;
}

export function SwitchCard({ icon, title, isOn, testID, onToggle, children }: SwitchCardProps): ReactNode {
  return (
    <Card>
      <Touchable
        testID={testID}
        role="switch"
        aria-label={title}
        aria-checked={isOn}
        onPress={onToggle}
        className="min-h-[52px] flex-row items-center gap-3 px-3 active:opacity-60"
      >
        <Icon name={icon} tone="accent" />
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <View
          className={`h-7 w-12 flex-row items-center rounded-full border-2 ${isOn ? 'justify-end border-accent bg-accent' : 'justify-start border-muted bg-well'}`}
        >
          <View
            className={`rounded-full ${isOn ? 'm-[1px] h-[22px] w-[22px] bg-onAccent' : 'm-1 h-4 w-4 bg-muted'}`}
          />
        </View>
      </Touchable>
      {isOn && <View className="gap-2 px-3 pb-3">{children}</View>}
    </Card>
  );
}
