import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { THEME_IDS } from '@/constants/themes';
import { isLocked } from '@/core/locks';
import { useIsPro, useStores } from '@/hooks/useStores';
import { useThemeId } from '@/hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Themed } from '../ui/Themed';
import { Touchable } from '../ui/Touchable';

export function ThemeGrid(): ReactNode {
  const { t } = useTranslation();
  const { pro, settings } = useStores();
  const isPro = useIsPro();
  const current = useThemeId();

  return (
    <View role="radiogroup" aria-label={t('settings.theme')} className="-mx-1 flex-row flex-wrap gap-y-2">
      {THEME_IDS.map((themeId) => {
        const wish = { kind: 'theme', themeId } as const;
        const [locked, chosen] = [isLocked(wish, isPro), themeId === current];
        const name = t(`theme.${themeId}`);
        return (
          <Touchable
            key={themeId}
            testID={`option-${themeId}`}
            role="radio"
            aria-checked={chosen}
            aria-label={locked ? `${name}, ${t('pro.title')}` : name}
            onPress={() => pro.allow(wish, () => settings.setState({ themeId }))}
            className="w-[33.3%] gap-0.5 px-0.5 active:opacity-70"
          >
            <View className={`rounded-[14px] border-2 ${chosen ? 'border-accent' : 'border-page'}`}>
              <Themed themeId={themeId}>
                <View className="gap-1.5 rounded-xl border border-outline bg-page p-2.5">
                  <View className="h-4 rounded-md border border-outline bg-card" />
                  <View className="h-4 rounded-md border border-outline bg-card" />
                  <View className="h-5 flex-row items-center justify-between">
                    <View className="h-4 w-10 rounded-full bg-accent" />
                    {chosen && <Icon name="check-circle" tone="accent" size={20} />}
                    {locked && <Icon name="lock" tone="muted" size={18} />}
                  </View>
                </View>
              </Themed>
            </View>
            <Text variant={chosen ? 'label' : 'caption'} tone={chosen ? 'text' : 'muted'} align="center">
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
