import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '@/core/model';
import type { Stores } from '@/stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores needs a StoresContext above it.');
  return stores;
}

export const useSetting = <Key extends keyof Settings>(key: Key): Settings[Key] =>
  useStore(useStores().settings, (settings) => settings[key]);

export const useIsPro = (): boolean => useStore(useStores().pro, (state) => state.entitlement.isPro);
