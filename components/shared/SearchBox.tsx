import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { FIELD_FRAME, Input } from '../ui/Input';

interface SearchBoxProps {
  label: string;
  query: string;
  onChange(query: string): void;
  testID: string;
  autoFocus?: boolean;
}

export function SearchBox({ label, query, onChange, ...input }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={`${FIELD_FRAME} flex-row items-center gap-2 web:focus-within:border-accent`}>
      <Icon name="search" tone="muted" />
      <Input
        {...input}
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 flex-1 font-normal text-[1rem] web:text-ellipsis"
      />
      {query !== '' && (
        <View className="-mx-3">
          <IconButton icon="close" size={20} label={t('common.clearSearch')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}
