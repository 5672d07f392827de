import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMeasure } from '@/hooks/useEditor';
import { TopBar } from '../layout/TopBar';
import { IconButton } from '../ui/IconButton';
import { PillButton } from '../ui/PillButton';
import { TitleField } from './TitleField';

export const EditorBar = memo(function EditorBar({
  onOpen,
}: {
  onOpen(sheet: 'measure' | 'sort' | 'menu'): void;
}): ReactNode {
  const { t } = useTranslation();
  const { currencyCode, unit } = useMeasure();
  const measure = currencyCode ?? unit;
  return (
    <TopBar leave="back">
      <TitleField />
      <View className="max-w-[34%]">
        <PillButton
          testID="currency-chip"
          look="neutral"
          {...(measure ? { text: measure } : { icon: 'payments' })}
          label={`${t('measure.title')}: ${measure ?? t('common.none')}`}
          onPress={() => onOpen('measure')}
        />
      </View>
      <IconButton
        testID="line-sort"
        icon="swap-vert"
        label={t('editor.sort')}
        onPress={() => onOpen('sort')}
      />
      <IconButton
        testID="editor-menu"
        icon="more-vert"
        label={t('editor.menu')}
        onPress={() => onOpen('menu')}
      />
    </TopBar>
  );
});
