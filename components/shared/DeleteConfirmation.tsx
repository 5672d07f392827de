import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

interface DeleteConfirmationProps {
  name: string;
  onCancel(): void;
  onConfirm(): void;
}

export function DeleteConfirmation({ name, onCancel, onConfirm }: DeleteConfirmationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog label={t('library.deleteTitle')} onClose={onCancel}>
      <Text role="heading" variant="section">
        {t('library.deleteTitle')}
      </Text>
      <Text tone="muted">{t('library.deleteHint', { name })}</Text>
      <View className="mt-3 flex-row flex-wrap justify-end gap-3">
        <Button look="outline" label={t('common.cancel')} onPress={onCancel} />
        <Button look="danger" testID="confirm" label={t('common.delete')} onPress={onConfirm} />
      </View>
    </Dialog>
  );
}
