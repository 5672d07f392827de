const TOKENS =
  'page card well outline text muted accent onAccent accentSoft onAccentSoft danger dangerSoft scrim'.split(
    ' ',
  );
const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 10, 11, 12, 14, 16, 20, 24, 32, 40];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // The app chooses its theme. Under the default, `media`, NativeWind throws when the dev server adds its styles.
  darkMode: 'class',
  theme: {
    // The values are in constants/themes.ts, and reach these variables through Themed.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(TOKENS.map((token) => [token, `var(--${token})`])),
    },
    // Each weight of Inter is a family of its own. The numbered weights are for the system's typeface.
    fontWeight: { 400: '400', 500: '500', 600: '600', 700: '700' },
    fontFamily: {
      normal: ['Inter_400Regular', 'sans-serif'],
      medium: ['Inter_500Medium', 'sans-serif'],
      semibold: ['Inter_600SemiBold', 'sans-serif'],
      bold: ['Inter_700Bold', 'sans-serif'],
    },
    // In pixels, so that a browser's text size grows text alone, as a phone's does.
    spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
  },
};
