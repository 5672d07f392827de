import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CurrencyNames } from '@/constants/currencies';
import type { Language } from '@/constants/languages';
import { createFormatter, type Formatter } from '@/core/format/formatter';
import { resolveLocale, type DeviceLocale } from '@/core/format/locale';
import type { Settings } from '@/core/model';
import { createTranslator, loadLanguage } from '@/services/translation';

export interface LocaleState {
  readonly language: Language;
  readonly format: Formatter;
  readonly currencyNames: CurrencyNames;
  readonly device: readonly DeviceLocale[];
}

export interface LocaleStore extends StoreApi<LocaleState> {
  readonly translator: i18n;
  /** Loads a language and switches to it. When calls overlap, the last one wins. */
  switchTo(choice: Settings['language']): Promise<void>;
}

export function createLocaleStore(deviceLocales: () => readonly DeviceLocale[]): LocaleStore {
  const store = createStore<LocaleState>(() => ({
    language: 'en',
    format: createFormatter('en'),
    currencyNames: {},
    device: [],
  }));
  const translator = createTranslator((count) => store.getState().format.count(count));
  let switches = 0;

  async function switchTo(choice: Settings['language']): Promise<void> {
    const turn = ++switches;
    const device = deviceLocales();
    const { language, locale } = resolveLocale(choice, device);
    if (translator.language === language && store.getState().format.locale === locale) return;
    const currencyNames = await loadLanguage(translator, language);
    if (turn !== switches) return;
    store.setState({ language, format: createFormatter(locale), currencyNames, device });
    await translator.changeLanguage(language);
  }

  return { ...store, translator, switchTo };
}
