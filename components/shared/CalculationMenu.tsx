import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from './MenuSheet';
import type { Option } from './OptionRow';

export interface CalculationMenuProps {
  name: string;
  /** What comes before Duplicate and Delete. */
  options?: readonly Option[];
  onDuplicate(): void;
  onDelete(): void;
  onClose(): void;
}

export function CalculationMenu({
  name,
  options = [],
  onDuplicate,
  onDelete,
  onClose,
}: CalculationMenuProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      options={[
        ...options,
        { value: 'duplicate', icon: 'content-copy', label: t('common.duplicate'), onPress: onDuplicate },
        {
          value: 'delete',
          icon: 'delete-outline',
          label: t('common.delete'),
          danger: true,
          onPress: onDelete,
        },
      ]}
    />
  );
}
