import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceLocale } from '@/core/format/locale';
import { NO_ENTITLEMENT, type Settings } from '@/core/model';
import type { BillingService } from '@/services/billing';
import { createStorage, type KeyValueStore } from '@/services/storage';
import { startAutosave } from './autosave';
import { createLibraryStore, type LibraryStore } from './library';
import { createLocaleStore, type LocaleStore } from './locale';
import { createNoticeStore, type NoticeStore } from './notices';
import { createProStore, type ProStore } from './pro';

/** Everything outside the app that the stores depend on. */
export interface World {
  readonly keyValues: KeyValueStore;
  readonly billing?: BillingService;
  readonly prefersDark: boolean;
  readonly deviceLocales: () => readonly DeviceLocale[];
  readonly now: () => number;
  readonly newId: () => string;
}

export interface Stores {
  readonly library: LibraryStore;
  readonly settings: StoreApi<Settings>;
  readonly pro: ProStore;
  readonly locale: LocaleStore;
  readonly notices: NoticeStore;
  readonly newId: () => string;
  saveNow(): Promise<void>;
  /** Catches up with what can change while the app is away: the subscription and the device's language. */
  catchUp(): Promise<unknown>;
}

/** A launch. The stores exist only once loading has ended, so nothing can be saved before then. */
export async function openStores({
  keyValues,
  billing,
  prefersDark,
  deviceLocales,
  now,
  newId,
}: World): Promise<Stores> {
  const storage = createStorage(keyValues, newId);
  const loaded = await storage.load();

  const notices = createNoticeStore();
  const locale = createLocaleStore(deviceLocales);
  const settings = createStore<Settings>(() => ({
    themeId: prefersDark ? 'dark1' : 'light1',
    language: 'system',
    defaultCurrency: null,
    progressMode: 'count',
    librarySort: 'dateNew',
    ...loaded.settings,
  }));
  const pro = createProStore(loaded.entitlement ?? { ...NO_ENTITLEMENT, lastCheckedAt: null }, {
    billing,
    notices,
    now,
  });
  const library = createLibraryStore(loaded.calculations, { settings, locale, pro, notices, now, newId });

  const saveNow = startAutosave(storage, { library, settings, pro, notices });
  // The first launch's theme is the system's, and is then kept.
  if (!loaded.settings) settings.setState({});
  if (loaded.faults.length) notices.tell([...loaded.faults]);

  const followLanguage = (): Promise<void> =>
    locale.switchTo(settings.getState().language).catch(() => notices.tell('languageFailed'));
  settings.subscribe(followLanguage);
  void pro.check();
  await followLanguage();

  return {
    library,
    settings,
    pro,
    locale,
    notices,
    newId,
    saveNow,
    catchUp: () => Promise.all([pro.check(), followLanguage()]),
  };
}
