import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useStores } from '@/hooks/useStores';
import { SearchBox } from '../shared/SearchBox';
import { Icon } from '../ui/Icon';
import { FIELD_FRAME } from '../ui/Input';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

interface LibrarySearchProps {
  /** Null while search is locked. */
  query: string | null;
  onChange(query: string): void;
}

export function LibrarySearch({ query, onChange }: LibrarySearchProps): ReactNode {
  const { t } = useTranslation();
  const { pro } = useStores();
  const [wasAskedFor, setAskedFor] = useState(false);

  if (query !== null) {
    return (
      <SearchBox
        key={String(wasAskedFor)}
        autoFocus={wasAskedFor}
        testID="library-search"
        label={t('library.search')}
        query={query}
        onChange={onChange}
      />
    );
  }
  return (
    <Pressable
      testID="library-search"
      role="button"
      onPress={() => pro.allow({ kind: 'search' }, () => setAskedFor(true))}
      className={`${FIELD_FRAME} flex-row items-center gap-2 active:bg-well`}
    >
      <Icon name="search" tone="muted" />
      <Text tone="muted" className="flex-1 py-2.5">
        {t('library.search')}
      </Text>
      <Pill text={t('pro.badge')} />
    </Pressable>
  );
}
