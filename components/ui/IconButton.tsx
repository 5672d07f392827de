import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { Icon, type IconName } from './Icon';

interface IconButtonProps extends Pick<PressableProps, 'onPress' | 'testID' | 'disabled' | 'aria-expanded'> {
  icon: IconName;
  label: string;
  tinted?: boolean;
  size?: number;
}

export function IconButton({ icon, label, tinted, size, ...props }: IconButtonProps): ReactNode {
  const surface = tinted ? 'bg-accentSoft active:opacity-70' : 'active:bg-outline';
  return (
    <Pressable
      {...props}
      role="button"
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-xl ${surface} ${props.disabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={size} tone={tinted ? 'onAccentSoft' : 'text'} />
    </Pressable>
  );
}
