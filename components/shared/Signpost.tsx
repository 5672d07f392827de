import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Emblem } from './Emblem';

interface SignpostProps {
  icon?: IconName;
  title: string;
  hint?: string;
  testID?: string;
  children?: ReactNode;
}

/** Stands where there is nothing else to show, and says what to do next. */
export function Signpost({ icon, title, hint, testID, children }: SignpostProps): ReactNode {
  return (
    <View testID={testID} className="grow items-center justify-center gap-4 px-4 py-8">
      <Emblem icon={icon} />
      <View className="w-full max-w-[300px] gap-2">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" tone="muted" align="center">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
