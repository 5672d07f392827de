import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TopBar } from '../layout/TopBar';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface LibraryBarProps {
  search: ReactNode;
  onSort(): void;
  onSettings(): void;
  onCreate(): void;
}

export function LibraryBar({ search, onSort, onSettings, onCreate }: LibraryBarProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < 380;
  return (
    <TopBar below={search}>
      <View className="flex-1 flex-row flex-wrap items-center justify-end">
        <Text role="heading" variant={width < 360 ? 'heading' : 'title'} className="grow">
          {t('library.title')}
        </Text>
        <View className="flex-row items-center">
          <IconButton testID="library-sort" icon="swap-vert" label={t('library.sort')} onPress={onSort} />
          <IconButton
            testID="open-settings"
            icon="settings"
            label={t('settings.title')}
            onPress={onSettings}
          />
          <View className="w-1" />
          <Button
            testID="new-calculation"
            small
            icon="add"
            label={isNarrow ? '' : t('library.new')}
            aria-label={t('library.newCalculation')}
            onPress={onCreate}
          />
        </View>
      </View>
    </TopBar>
  );
}
