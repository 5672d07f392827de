import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text, type Tone } from './Text';

const LOOKS = {
  solid: ['bg-accent active:opacity-80', 'onAccent'],
  outline: ['border border-outline active:bg-well', 'text'],
  plain: ['active:bg-accentSoft', 'accent'],
  danger: ['bg-danger active:opacity-80', 'card'],
  plainDanger: ['active:bg-dangerSoft', 'danger'],
} as const satisfies Record<string, readonly [string, Tone]>;

interface ButtonProps extends Pick<PressableProps, 'onPress' | 'testID' | 'className' | 'aria-label'> {
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  small?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  icon,
  look = 'solid',
  small,
  busy,
  className = '',
  ...props
}: ButtonProps): ReactNode {
  const [surface, tone] = LOOKS[look];
  return (
    <Pressable
      {...props}
      role="button"
      aria-busy={busy}
      className={`min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-xl py-2 ${small ? 'min-h-11 px-3' : 'min-h-12 px-4'} ${surface} ${className}`}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={small ? 20 : 22} />}
      {label !== '' && (
        <Text variant={small ? 'label' : 'strong'} tone={tone} align="center" className="shrink">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
