import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { PALETTES, type ThemeId } from '@/constants/themes';
import { ThemeContext } from '@/hooks/useTheme';

/** Paints its children in a theme, through the colour variables behind the classes and through `usePalette`. */
export function Themed({ themeId, ...props }: Omit<ViewProps, 'style'> & { themeId: ThemeId }): ReactNode {
  const variables = useMemo(() => vars(PALETTES[themeId]), [themeId]);
  return (
    <ThemeContext value={themeId}>
      <View {...props} style={variables} />
    </ThemeContext>
  );
}
