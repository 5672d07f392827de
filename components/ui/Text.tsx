import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

const VARIANTS = {
  total: 'font-bold text-[1.625rem] leading-8',
  title: 'font-bold text-2xl',
  heading: 'font-bold text-xl',
  section: 'font-bold text-lg',
  entry: 'font-normal text-[1.375rem] leading-7',
  strong: 'font-semibold text-base leading-[1.375rem]',
  body: 'font-normal text-base',
  label: 'font-semibold text-sm',
  caption: 'font-normal text-sm',
  badge: 'font-semibold text-xs',
  small: 'font-medium text-xs',
  // These stand on keys and tiles of a fixed size.
  key: 'font-medium text-[24px] leading-[32px]',
  sign: 'font-medium text-[20px] leading-[28px]',
  tile: 'font-medium text-[12px] leading-[16px]',
} as const;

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
  return (
    <NativeText
      {...props}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${ALIGNMENTS[align]} max-w-full ${className}`}
      style={tabular ? [TABULAR, style] : style}
    />
  );
}
