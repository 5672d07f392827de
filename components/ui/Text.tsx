import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

const VARIANTS = {
  total: ['bold', 'text-[1.625rem] leading-8'],
  title: ['bold', 'text-2xl'],
  heading: ['bold', 'text-xl'],
  section: ['bold', 'text-lg'],
  entry: ['normal', 'text-[1.375rem] leading-7'],
  strong: ['semibold', 'text-base leading-[1.375rem]'],
  body: ['normal', 'text-base'],
  label: ['semibold', 'text-sm'],
  caption: ['normal', 'text-sm'],
  badge: ['semibold', 'text-xs'],
  small: ['medium', 'text-xs'],
  // These stand on keys and tiles of a fixed size.
  key: ['medium', 'text-[24px] leading-[32px]'],
  sign: ['medium', 'text-[20px] leading-[28px]'],
  tile: ['medium', 'text-[12px] leading-[16px]'],
} as const;

const WEIGHTS = {
  inter: { normal: 'font-normal', medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' },
  system: { normal: 'font-400', medium: 'font-500', semibold: 'font-600', bold: 'font-700' },
} as const;

/** A script that Inter lacks is set in the system's typeface, because as Inter's fallback it would lose its weights. */
export const TypefaceContext = createContext<keyof typeof WEIGHTS>('inter');

const TONES = {
  text: 'text-text',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  onAccentSoft: 'text-onAccentSoft',
  accentSoft: 'text-accentSoft',
  danger: 'text-danger',
  card: 'text-card',
} as const;

// Phones swap left and right in a right-to-left layout. Browsers have to be told.
const ALIGNMENTS = {
  start: 'text-left web:rtl:text-right',
  center: 'text-center',
  end: 'text-right web:rtl:text-left',
} as const;

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export type Tone = keyof typeof TONES;
export type Variant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Tone;
  align?: keyof typeof ALIGNMENTS;
  /** Digits of one width, so that figures line up and hold still as they change. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align = 'start',
  tabular,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const [weight, size] = VARIANTS[variant];
  const font = WEIGHTS[use(TypefaceContext)][weight];
  return (
    <NativeText
      {...props}
      className={`${font} ${size} ${TONES[tone]} ${ALIGNMENTS[align]} max-w-full ${className}`}
      style={tabular ? [TABULAR, style] : style}
    />
  );
}
