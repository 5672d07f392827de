import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIBRARY_SORTS } from '@/core/model';
import { useSetting, useStores } from '@/hooks/useStores';
import { MenuSheet } from '../shared/MenuSheet';

export function LibrarySortSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { settings } = useStores();
  const current = useSetting('librarySort');
  const options = LIBRARY_SORTS.map((librarySort) => ({
    value: librarySort,
    label: t(`librarySort.${librarySort}`),
    chosen: librarySort === current,
    onPress: () => settings.setState({ librarySort }),
  }));
  return <MenuSheet title={t('library.sort')} options={options} onClose={onClose} />;
}
