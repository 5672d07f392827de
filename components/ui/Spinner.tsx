import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '@/constants/themes';
import { usePalette } from '@/hooks/useTheme';

/** Silent to screen readers: the control or text beside it says what is busy. */
export function Spinner({ tone = 'accent' }: { tone?: ColorToken }): ReactNode {
  return <ActivityIndicator aria-hidden color={usePalette()[tone]} />;
}
