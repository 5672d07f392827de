import type { StoreApi } from 'zustand/vanilla';
import { changedStretch } from '@/core/lists';
import type { Settings } from '@/core/model';
import type { AppStorage } from '@/services/storage';
import type { LibraryStore } from './library';
import type { NoticeStore } from './notices';
import type { ProStore } from './pro';
import { createSaveQueue } from './saveQueue';

interface Watched {
  readonly library: LibraryStore;
  readonly settings: StoreApi<Settings>;
  readonly pro: ProStore;
  readonly notices: NoticeStore;
}

/**
 * Saves what changes in the stores, and gives the function that does so at once. zustand's `persist` is not
 * used: it has no debounce or retry, and writes over stored data after a failed read.
 */
export function startAutosave(
  storage: AppStorage,
  { library, settings, pro, notices }: Watched,
): () => Promise<void> {
  const queue = createSaveQueue(() => notices.tell('saveFailed'));

  library.subscribe((state, before) => {
    const { removed, added } = changedStretch(before.calculations, state.calculations);
    // An edited calculation is in both lists, and its save takes the place of its removal.
    for (const { id } of removed) queue.schedule(id, () => storage.removeCalculation(id));
    for (const calculation of added)
      queue.schedule(calculation.id, () => storage.saveCalculation(calculation));
  });
  settings.subscribe((state) => queue.schedule('settings', () => storage.saveSettings(state)));
  pro.subscribe(({ entitlement }, before) => {
    if (entitlement !== before.entitlement)
      queue.schedule('entitlement', () => storage.saveEntitlement(entitlement));
  });

  return queue.flush;
}
