import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Calculation } from '@/core/model';
import { createSearch } from '@/core/search';
import { sortLibrary } from '@/core/sort';
import { useLastPresent } from './useLastPresent';
import { useFormat } from './useLocale';
import { useSetting, useStores } from './useStores';

/** The calculations that match `query`, in the chosen order. It stands still under the Editor, so keys cost it nothing. */
export function useLibrary(query: string): { matches: readonly Calculation[]; isEmpty: boolean } {
  const isFocused = useIsFocused();
  const all = useLastPresent(
    useStore(useStores().library, (state) => (isFocused ? state.calculations : null)),
  );
  const order = useSetting('librarySort');
  const { compareText } = useFormat();
  const search = useMemo(
    () => createSearch(sortLibrary(all ?? [], order, compareText), ({ name }) => name),
    [all, order, compareText],
  );
  return { matches: useMemo(() => search(query), [search, query]), isEmpty: !all?.length };
}
