import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Pill, type PillProps } from './Pill';

interface PillButtonProps extends PillProps {
  /** The spoken name, where the text alone does not say what the pill is. */
  label?: string;
  testID: string;
  onPress(): void;
}

export function PillButton({ label, testID, onPress, ...pill }: PillButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center active:opacity-60"
    >
      <Pill {...pill} large />
    </Pressable>
  );
}
