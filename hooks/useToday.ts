import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '@/core/repeat';

function onReturn(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The calendar day, read again when the app comes back, so that "Today" does not outlast the night. */
export const useToday = (): string => useSyncExternalStore(onReturn, () => dayOf(Date.now()));
