import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactNode } from 'react';
import { isDark, PALETTES, type ThemeId } from '@/constants/themes';
import { useDirection } from '@/hooks/useLocale';
import { useStores } from '@/hooks/useStores';
import { useThemeId } from '@/hooks/useTheme';
import { EditorScreen } from './editor/EditorScreen';
import { LibraryScreen } from './library/LibraryScreen';
import { PaywallScreen } from './paywall/PaywallScreen';
import type { Routes } from './routes';
import { SettingsScreen } from './settings/SettingsScreen';

const Stack = createNativeStackNavigator<Routes>();

function navigationTheme(id: ThemeId): Theme {
  const { accent, page, card, text, outline, danger } = PALETTES[id];
  return {
    ...DefaultTheme,
    dark: isDark(id),
    colors: { primary: accent, background: page, card, text, border: outline, notification: danger },
  };
}

export function Navigator(): ReactNode {
  const { pro } = useStores();
  const navigation = useNavigationContainerRef<Routes>();
  const direction = useDirection();
  const themeId = useThemeId();
  const theme = useMemo(() => navigationTheme(themeId), [themeId]);

  useEffect(
    () =>
      pro.subscribe(({ paywall }, before) => {
        if (paywall && paywall !== before.paywall) navigation.navigate('Paywall', { reason: paywall.reason });
      }),
    [pro, navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        {/* On iOS a swipe anywhere goes back, which a thumb sliding over the keys would set off. */}
        <Stack.Screen name="Editor" component={EditorScreen} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        {/* Not a native modal, which would cover the snackbar. */}
        <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
