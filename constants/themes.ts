export const THEME_IDS = ['light1', 'light2', 'light3', 'dark1', 'dark2', 'dark3'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

/** LOOK.md says what each token is for. */
export type ColorToken =
  | 'page'
  | 'card'
  | 'well'
  | 'outline'
  | 'text'
  | 'muted'
  | 'accent'
  | 'onAccent'
  | 'accentSoft'
  | 'onAccentSoft'
  | 'danger'
  | 'dangerSoft'
  | 'scrim';
export type Palette = Readonly<Record<ColorToken, string>>;

export const PALETTES: Readonly<Record<ThemeId, Palette>> = {
  light1: {
    page: '#F6F6F6',
    card: '#FFFFFF',
    well: '#ECEEED',
    outline: '#E3E5E4',
    text: '#262627',
    muted: '#626665',
    accent: '#0B7A65',
    onAccent: '#FFFFFF',
    accentSoft: '#DCF9F2',
    onAccentSoft: '#0F6B5B',
    danger: '#B91C1C',
    dangerSoft: '#FEECEC',
    scrim: '#00000073',
  },
  light2: {
    page: '#F8F3EA',
    card: '#FFFDF8',
    well: '#F0E8DA',
    outline: '#E8DFCE',
    text: '#2E261C',
    muted: '#6B5F4E',
    accent: '#A4480F',
    onAccent: '#FFFFFF',
    accentSoft: '#FCE8D2',
    onAccentSoft: '#8A3B0A',
    danger: '#B3123B',
    dangerSoft: '#FCE7EA',
    scrim: '#00000073',
  },
  light3: {
    page: '#F2F5FB',
    card: '#FFFFFF',
    well: '#E6EBF6',
    outline: '#DDE3F0',
    text: '#1C2333',
    muted: '#596379',
    accent: '#3451C7',
    onAccent: '#FFFFFF',
    accentSoft: '#E2E9FF',
    onAccentSoft: '#2A42A6',
    danger: '#B91C1C',
    dangerSoft: '#FEECEC',
    scrim: '#00000073',
  },
  dark1: {
    page: '#111514',
    card: '#1D2322',
    well: '#0C0F0F',
    outline: '#2C3433',
    text: '#EEF2F1',
    muted: '#A0ABA8',
    accent: '#4FD6BC',
    onAccent: '#06251F',
    accentSoft: '#143630',
    onAccentSoft: '#8EEBD8',
    danger: '#FF9A94',
    dangerSoft: '#3A1D1C',
    scrim: '#000000A6',
  },
  dark2: {
    page: '#17130F',
    card: '#251F19',
    well: '#100D0A',
    outline: '#383027',
    text: '#F5EEE4',
    muted: '#B5A896',
    accent: '#F5B35C',
    onAccent: '#2C1A02',
    accentSoft: '#3D2C14',
    onAccentSoft: '#FAD09A',
    danger: '#FF9AA8',
    dangerSoft: '#3E1C22',
    scrim: '#000000A6',
  },
  dark3: {
    page: '#000000',
    card: '#14161F',
    well: '#000000',
    outline: '#262A3A',
    text: '#ECEEF8',
    muted: '#9DA3BD',
    accent: '#9DB0FF',
    onAccent: '#0D1540',
    accentSoft: '#1E2550',
    onAccentSoft: '#C3CEFF',
    danger: '#FF9A94',
    dangerSoft: '#361A1D',
    scrim: '#000000A6',
  },
};

export const isDark = (id: ThemeId): boolean => id.startsWith('dark');
