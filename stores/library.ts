import { createStore, type StoreApi } from 'zustand/vanilla';
import { spliced } from '@/core/lists';
import { changed, type Calculation, type Settings } from '@/core/model';
import { withSuffix } from '@/core/names';
import { limitPassed } from '@/core/stored/size';
import type { LocaleStore } from './locale';
import type { NoticeStore } from './notices';
import type { ProStore } from './pro';

export type CalculationEdit = Partial<Omit<Calculation, 'id' | 'createdAt' | 'updatedAt'>>;

export interface LibraryState {
  readonly calculations: readonly Calculation[];
}

export interface LibraryStore extends StoreApi<LibraryState> {
  find(id: string): Calculation | undefined;
  create(): Calculation;
  /** False, and the user is told, when the edit would pass a limit. An edit that changes nothing keeps the date. */
  update(id: string, edit: CalculationEdit): boolean;
  /** `made` runs once there is a copy, which may be after a visit to the Paywall. */
  duplicate(original: Calculation, made?: (copy: Calculation) => void): void;
  remove(id: string): void;
}

interface Needs {
  readonly settings: StoreApi<Settings>;
  readonly locale: LocaleStore;
  readonly pro: ProStore;
  readonly notices: NoticeStore;
  readonly now: () => number;
  readonly newId: () => string;
}

export function createLibraryStore(
  calculations: readonly Calculation[],
  { settings, locale, pro, notices, now, newId }: Needs,
): LibraryStore {
  const store = createStore<LibraryState>(() => ({ calculations }));
  const all = (): readonly Calculation[] => store.getState().calculations;
  const find = (id: string): Calculation | undefined => all().find((calculation) => calculation.id === id);
  const insert = (calculation: Calculation): void =>
    store.setState({ calculations: [calculation, ...all()] });
  const replace = (old: Calculation, ...fresh: Calculation[]): void =>
    store.setState({ calculations: spliced(all(), all().indexOf(old), 1, fresh) });

  function add(fields: Required<CalculationEdit>): Calculation {
    const moment = now();
    const calculation = { ...fields, id: newId(), createdAt: moment, updatedAt: moment };
    insert(calculation);
    return calculation;
  }

  return {
    ...store,
    find,
    create: () =>
      add({
        name: locale.translator.t('library.untitled', { date: locale.getState().format.date(now()) }),
        currencyCode: settings.getState().defaultCurrency,
        unit: null,
        progressMode: settings.getState().progressMode,
        lineSort: 'manual',
        lines: [],
      }),
    update(id, edit) {
      const old = find(id);
      if (!old) return false;
      const limit = edit.lines && limitPassed(edit.lines, old.lines);
      const fresh = changed(old, edit);
      if (limit) notices.tell(limit);
      else if (fresh !== old) replace(old, { ...fresh, updatedAt: now() });
      return !limit;
    },
    duplicate: (original, made) =>
      pro.allow({ kind: 'duplicate', library: all(), original }, () => {
        const copy = add({
          ...original,
          name: withSuffix(original.name, locale.translator.t('library.copySuffix')),
        });
        notices.tell('duplicated');
        made?.(copy);
      }),
    remove(id) {
      const old = find(id);
      if (!old) return;
      replace(old);
      notices.tell({ key: 'calculationDeleted', values: { name: old.name } }, () => {
        if (!find(id)) insert(old);
      });
    },
  };
}
