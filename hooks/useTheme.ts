import { createContext, use } from 'react';
import { PALETTES, type Palette, type ThemeId } from '@/constants/themes';

export const ThemeContext = createContext<ThemeId>('light1');

/** The theme on screen, which after a lapse is the free twin of the chosen one. */
export const useThemeId = (): ThemeId => use(ThemeContext);

/** For colours that a class cannot reach, such as an icon's or a placeholder's. */
export const usePalette = (): Palette => PALETTES[useThemeId()];
