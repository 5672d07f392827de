import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text, type TextProps, type Variant } from '../ui/Text';

/** About what the controls and the label beside a figure take of the window's width. */
const TAKEN = 170;

/** Each size of type, with about the width of a digit in it. */
const SIZES: readonly (readonly [Variant, number])[] = [
  ['total', 16],
  ['heading', 12],
  ['strong', 9],
  ['label', 7],
];

/** A total or a result. A long one shrinks and then wraps; it is never cut short. */
export function FigureText({
  large,
  children,
  ...props
}: TextProps & { large?: boolean; children: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const roomEach = (width - TAKEN) / (large ? fontScale : 1) / children.length;
  const [variant] = SIZES.slice(large ? 0 : 2).find(([, needed]) => needed <= roomEach) ?? ['badge'];
  return (
    <Text align="end" {...props} variant={variant} tabular>
      {children}
    </Text>
  );
}
