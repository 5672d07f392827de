import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Room for the home indicator. */
export function BottomInset(): ReactNode {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
