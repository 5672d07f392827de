import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PROGRESS_MODES } from '@/core/model';
import { useFormat } from '@/hooks/useLocale';
import { useSetting, useStores } from '@/hooks/useStores';
import { Card } from '../ui/Card';
import { ChoiceStrip } from '../ui/ChoiceStrip';
import { Text } from '../ui/Text';

const EXAMPLE = { done: 3, of: 8, percent: 38 };

export function ProgressSetting(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useStores();
  const format = useFormat();
  const chosen = useSetting('progressMode');
  const choices = PROGRESS_MODES.map((value) => ({
    value,
    text: format.progress(EXAMPLE, value),
    label: t(value === 'count' ? 'settings.count' : 'keypad.percent'),
  }));
  return (
    <Card className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-1.5">
      <Text variant="strong">{t('editor.progress')}</Text>
      <ChoiceStrip
        label={t('editor.progress')}
        choices={choices}
        chosen={chosen}
        onChoose={(progressMode) => settings.setState({ progressMode })}
        className="min-w-[144px]"
      />
    </Card>
  );
}
