import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function SheetHeading({ title, onClose }: { title: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center px-2 pb-1">
      <Text role="heading" variant="section" className="flex-1 px-3">
        {title}
      </Text>
      <IconButton testID="sheet-done" icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
