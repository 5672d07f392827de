import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect, type ReactNode } from 'react';
import { Appearance, Platform } from 'react-native';
import { typefaceOf } from '@/constants/languages';
import { isDark, PALETTES } from '@/constants/themes';
import { usableTheme } from '@/core/locks';
import { useDirection, useLocale } from '@/hooks/useLocale';
import { useIsPro, useSetting } from '@/hooks/useStores';
import { Direction } from '../ui/Direction';
import { TypefaceContext } from '../ui/Text';
import { Themed } from '../ui/Themed';

/** Gives the theme and the reading direction to all that is inside it, and to the system's parts around the app. */
export function ThemeFrame({ children }: { children: ReactNode }): ReactNode {
  const themeId = usableTheme(useSetting('themeId'), useIsPro());
  const { language } = useLocale();
  const direction = useDirection();

  useLayoutEffect(() => {
    const scheme = isDark(themeId) ? 'dark' : 'light';
    void setBackgroundColorAsync(PALETTES[themeId].page);
    if (Platform.OS !== 'web') return Appearance.setColorScheme(scheme);
    document.documentElement.style.colorScheme = scheme;
    document.documentElement.lang = language;
  }, [themeId, language]);

  return (
    <Themed themeId={themeId} className="flex-1">
      <StatusBar style={isDark(themeId) ? 'light' : 'dark'} />
      <Direction value={direction} className="flex-1 web:overflow-clip bg-page">
        <TypefaceContext value={typefaceOf(language)}>{children}</TypefaceContext>
      </Direction>
    </Themed>
  );
}
