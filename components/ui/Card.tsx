import type { ReactNode } from 'react';
import { View, type PressableProps, type ViewProps, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';

const STATES = {
  plain: 'border-outline bg-card',
  selected: 'border-accent bg-accentSoft',
  error: 'border-danger bg-dangerSoft',
} as const;

// A style, because NativeWind turns a shadow class into Android's much harder elevation.
const SOFT_SHADOW: ViewStyle = { boxShadow: '0 1px 6px rgba(0, 0, 0, 0.05)' };

interface Stateful {
  state?: keyof typeof STATES;
}

/** The one surface for the rows of every list. */
export function Card({ state = 'plain', className = '', ...props }: ViewProps & Stateful): ReactNode {
  return (
    <View {...props} style={SOFT_SHADOW} className={`rounded-xl border ${STATES[state]} ${className}`} />
  );
}

export function CardButton({
  state = 'plain',
  className = '',
  ...props
}: PressableProps & Stateful): ReactNode {
  return (
    <Touchable
      role="button"
      {...props}
      style={SOFT_SHADOW}
      className={`min-h-14 flex-row items-center gap-x-3 rounded-xl border px-4 py-3.5 active:bg-well web:select-none ${STATES[state]} ${className}`}
    />
  );
}
