import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/IconButton';
import { COLUMN } from './column';

interface TopBarProps {
  /** The button that leaves the screen. With `close` the bar lies flat on the page. */
  leave?: 'back' | 'close';
  below?: ReactNode;
  children?: ReactNode;
}

export function TopBar({ leave, below, children }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View className={leave === 'close' ? 'bg-page' : 'bg-card'} style={{ paddingTop: top }}>
      <View className={`${COLUMN} min-h-14 flex-row items-center ${leave ? 'px-1 py-1.5' : 'px-4 py-2'}`}>
        {leave && (
          <IconButton
            testID="back"
            icon={leave === 'back' ? 'arrow-back' : 'close'}
            label={t(`common.${leave}`)}
            onPress={() => navigation.goBack()}
          />
        )}
        {children}
      </View>
      {below && <View className={`${COLUMN} px-4 pb-3`}>{below}</View>}
    </View>
  );
}
