import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Signpost } from '@/components/shared/Signpost';
import { Button } from '@/components/ui/Button';

/** The stores live above the boundary, so going back finds them as they were. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Signpost testID="crash" icon="error-outline" title={t('crash.title')} hint={t('crash.hint')}>
      <Button testID="back" label={t('crash.back')} onPress={() => resetErrorBoundary()} />
    </Signpost>
  );
}
