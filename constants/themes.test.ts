import tailwind from '@/tailwind.config';
import { PALETTES } from './themes';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

/** Each text colour, and the surfaces that it is drawn on. */
const SURFACES = {
  text: ['page', 'card', 'well', 'accentSoft', 'dangerSoft'],
  muted: ['page', 'card', 'well', 'accentSoft', 'dangerSoft'],
  accent: ['page', 'card', 'accentSoft'],
  onAccent: ['accent', 'onAccentSoft'],
  onAccentSoft: ['accentSoft', 'card'],
  danger: ['page', 'card', 'dangerSoft', 'accentSoft'],
  card: ['text', 'danger'],
  accentSoft: ['text'],
};

test.each(Object.entries(PALETTES))('%s keeps 4.5:1', (_, palette) => {
  const weak = Object.entries(SURFACES).flatMap(([ink, surfaces]) =>
    surfaces
      .filter((surface) => !(contrast(palette[ink], palette[surface]) >= 4.5))
      .map((surface) => `${ink} on ${surface}`),
  );
  expect(weak).toEqual([]);
});

test('the classes offer the palette’s colours and no others', () =>
  expect(Object.keys(tailwind.theme.colors)).toEqual(['transparent', ...Object.keys(PALETTES.light1)]));
