import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubscription } from '@/hooks/useSubscription';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Point } from './Point';

export function Subscribed({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const { summary, manage } = useSubscription();
  return (
    <>
      <Card testID="subscribed" className="mb-2 p-4">
        <Point icon="verified" title={t('pro.active')} hint={summary} />
      </Card>
      <Button label={t('common.done')} onPress={onDone} />
      <Button look="plain" label={t('pro.manage')} onPress={manage} />
    </>
  );
}
