import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { systemLanguage } from '@/core/format/locale';
import type { Settings } from '@/core/model';
import { useLocale } from '@/hooks/useLocale';
import { useSetting, useStores } from '@/hooks/useStores';
import { MenuSheet } from '../shared/MenuSheet';

export function useLanguageName(): (choice: Settings['language']) => string {
  const { t } = useTranslation();
  const { device } = useLocale();
  return (choice) =>
    choice === 'system'
      ? t('settings.system', { language: LANGUAGE_NAMES[systemLanguage(device)] })
      : LANGUAGE_NAMES[choice];
}

export function LanguageSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { settings } = useStores();
  const current = useSetting('language');
  const nameOf = useLanguageName();
  const options = ['system' as const, ...LANGUAGES].map((language) => ({
    value: language,
    label: nameOf(language),
    chosen: language === current,
    onPress: () => settings.setState({ language }),
  }));
  return <MenuSheet title={t('settings.language')} options={options} onClose={onClose} />;
}
