import { useStore } from 'zustand';
import { directionOf } from '@/constants/languages';
import type { Formatter } from '@/core/format/formatter';
import type { LocaleState } from '@/stores/locale';
import { useStores } from './useStores';

export const useLocale = (): LocaleState => useStore(useStores().locale);

export const useFormat = (): Formatter => useLocale().format;

export const useDirection = (): 'ltr' | 'rtl' => directionOf(useLocale().language);
