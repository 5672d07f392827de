import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text, type TextProps } from '../ui/Text';

/** About what the controls and the label beside a figure take of the window's width. */
const TAKEN = 180;

/** A total or a result in large type. A long one shrinks and then wraps; it is never cut short. */
export function BigFigure({ children, ...props }: TextProps & { children: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const roomEach = (width - TAKEN) / fontScale / children.length;
  return (
    <Text {...props} variant={roomEach >= 16 ? 'total' : roomEach >= 12 ? 'heading' : 'strong'} tabular>
      {children}
    </Text>
  );
}
