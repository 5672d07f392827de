import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { expo } from '@/app.json';
import { BottomInset } from '@/components/layout/BottomInset';
import { COLUMN } from '@/components/layout/column';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { LanguageSheet, useLanguageName } from '@/components/settings/LanguageSheet';
import { ProgressSetting } from '@/components/settings/ProgressSetting';
import { SettingRow } from '@/components/settings/SettingRow';
import { ThemeGrid } from '@/components/settings/ThemeGrid';
import { MeasurePicker } from '@/components/shared/MeasurePicker';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/hooks/useStores';
import { useSubscription } from '@/hooks/useSubscription';

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Text role="heading" variant="section">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings, pro } = useStores();
  const { language, defaultCurrency } = useStore(settings);
  const isRestoring = useStore(pro, (state) => state.busy === 'restore');
  const subscription = useSubscription();
  const nameOf = useLanguageName();
  const [open, setOpen] = useState<'language' | 'currency' | null>(null);
  const close = (): void => setOpen(null);

  const sheets = {
    language: <LanguageSheet onClose={close} />,
    currency: (
      <MeasurePicker
        chosen={{ currencyCode: defaultCurrency, unit: null }}
        onChoose={({ currencyCode }) => settings.setState({ defaultCurrency: currencyCode })}
        onClose={close}
      />
    ),
  };

  return (
    <Screen sheet={open && sheets[open]}>
      <TopBar leave="back">
        <Text role="heading" variant="heading" className="flex-1 px-1">
          {t('settings.title')}
        </Text>
      </TopBar>
      <ScrollView contentContainerClassName={`${COLUMN} gap-5 px-4 pt-4`}>
        <Section title={t('settings.theme')}>
          <ThemeGrid />
        </Section>
        <Section title={t('settings.defaults')}>
          <SettingRow
            testID="setting-language"
            label={t('settings.language')}
            value={nameOf(language)}
            onPress={() => setOpen('language')}
          />
          <SettingRow
            testID="setting-currency"
            label={t('settings.currency')}
            value={defaultCurrency ?? t('common.none')}
            onPress={() => setOpen('currency')}
          />
          <ProgressSetting />
        </Section>
        <Section title={t('pro.title')}>
          <SettingRow
            testID="manage-subscription"
            label={t('pro.manage')}
            value={subscription.summary}
            onPress={subscription.manage}
          />
          <SettingRow testID="restore" label={t('pro.restore')} busy={isRestoring} onPress={pro.restore} />
        </Section>
        <Text variant="caption" tone="muted" align="center">
          {t('settings.version', { version: expo.version })}
        </Text>
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}
