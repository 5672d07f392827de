import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SnackbarHost } from '@/components/layout/Snackbar';
import { ThemeFrame } from '@/components/layout/ThemeFrame';
import '@/global.css';
import { DeviceContext, type Device } from '@/hooks/useDevice';
import { useLaunch } from '@/hooks/useLaunch';
import { StoresContext } from '@/hooks/useStores';
import type { BillingService } from '@/services/billing';
import { CrashScreen } from './CrashScreen';
import { Navigator } from './Navigator';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...MaterialIcons.font };

// The splash screen stays until the stored theme and language are known, so no other is ever seen.
void SplashScreen.preventAutoHideAsync();

export function App({ billing, ...device }: Device & { billing?: BillingService }): ReactNode {
  const stores = useLaunch(billing);
  const [hasFonts, fontError] = useFonts(FONTS);
  const isReady = stores !== null && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoresContext value={stores}>
          <DeviceContext value={device}>
            <I18nextProvider i18n={stores.locale.translator}>
              <ThemeFrame>
                <SnackbarHost>
                  <OverlayProvider>
                    <ErrorBoundary FallbackComponent={CrashScreen} onError={stores.saveNow}>
                      <Navigator />
                    </ErrorBoundary>
                  </OverlayProvider>
                </SnackbarHost>
              </ThemeFrame>
            </I18nextProvider>
          </DeviceContext>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
