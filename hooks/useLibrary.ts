import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Calculation } from '@/core/model';
import { createSearch } from '@/core/search';
import { sortLibrary } from '@/core/sort';
import { tallyOf } from '@/core/tally';
import { useLastPresent } from './useLastPresent';
import { useFormat } from './useLocale';
import { useSetting, useStores } from './useStores';

const LINES_AT_A_TIME = 500;

/** Totals the calculations that are off screen a few at a time, so that sorting by total finds them ready. */
function useTotalsAhead(calculations: readonly Calculation[] | null): void {
  useEffect(() => {
    const waiting = [...(calculations ?? [])];
    let timer = setTimeout(totalSome, 100);
    function totalSome(): void {
      for (let done = 0; done < LINES_AT_A_TIME;) {
        const next = waiting.pop();
        if (!next) return;
        done += tallyOf(next.lines).lines.length;
      }
      timer = setTimeout(totalSome);
    }
    return () => clearTimeout(timer);
  }, [calculations]);
}

/** The calculations that match `query`, in the chosen order. It stands still under the Editor, so keys cost it nothing. */
export function useLibrary(query: string): { matches: readonly Calculation[]; isEmpty: boolean } {
  const isFocused = useIsFocused();
  const all = useLastPresent(
    useStore(useStores().library, (state) => (isFocused ? state.calculations : null)),
  );
  useTotalsAhead(isFocused ? all : null);
  const order = useSetting('librarySort');
  const { compareText } = useFormat();
  const search = useMemo(
    () => createSearch(sortLibrary(all ?? [], order, compareText), ({ name }) => name),
    [all, order, compareText],
  );
  return { matches: useMemo(() => search(query), [search, query]), isEmpty: !all?.length };
}
