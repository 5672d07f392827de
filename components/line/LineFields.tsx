import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useEditor } from '@/hooks/useEditor';
import type { LineText } from '@/hooks/useLineText';
import { NameField } from '../editor/NameField';
import { FIELD_LOOK, Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { FieldError } from './FieldError';

/** The name and the expression as free text, which is read as a paste would be. */
export function LineFields({ text }: { text: LineText }): ReactNode {
  const { t } = useTranslation();
  const { writeExpression } = useEditor();
  const [initial] = useState(text.expression);
  const [isTooLong, setTooLong] = useState(false);
  const error = isTooLong ? t('notice.tooLong') : text.error;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2.5">
        <View className="grow basis-40 gap-1">
          <Text variant="caption" tone="muted">
            {t('line.name')}
          </Text>
          <NameField testID="sheet-name" className={FIELD_LOOK} />
        </View>
        <View className={`grow gap-1 ${initial.length > 14 ? 'basis-full' : 'basis-[116px]'}`}>
          <Text variant="caption" tone="muted">
            {t('line.expression')}
          </Text>
          <Input
            testID="sheet-expression"
            aria-label={t('line.expression')}
            defaultValue={initial}
            onChangeText={(typed) => setTooLong(!writeExpression(typed))}
            autoCapitalize="none"
            autoCorrect={false}
            keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
            className={FIELD_LOOK}
          />
        </View>
      </View>
      {error !== '' && <FieldError>{error}</FieldError>}
    </View>
  );
}
