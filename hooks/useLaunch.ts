import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { Appearance, AppState } from 'react-native';
import type { BillingService } from '@/services/billing';
import { openStores, type Stores } from '@/stores';

/** Opens the stores over the phone's storage, saves when the app leaves the screen and catches up when it is back. */
export function useLaunch(billing?: BillingService): Stores | null {
  const [stores, setStores] = useState<Stores | null>(null);

  useEffect(() => {
    void openStores({
      billing,
      keyValues: AsyncStorage,
      prefersDark: Appearance.getColorScheme() === 'dark',
      deviceLocales: getLocales,
      now: () => Date.now(),
      newId: randomUUID,
    }).then(setStores);
  }, [billing]);

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => void (state === 'active' ? stores?.catchUp() : stores?.saveNow()),
    );
    return () => subscription.remove();
  }, [stores]);

  return stores;
}
