import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import type { ColorToken } from '@/constants/themes';
import { useDirection } from '@/hooks/useLocale';
import { usePalette } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

const FOLLOW_READING: readonly IconName[] = ['arrow-back', 'chevron-right'];
const MIRRORED: TextStyle = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  tone?: ColorToken;
  size?: number;
}

export function Icon({ name, tone = 'text', size = 24 }: IconProps): ReactNode {
  const isMirrored = useDirection() === 'rtl' && FOLLOW_READING.includes(name);
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[tone]}
      style={isMirrored && MIRRORED}
    />
  );
}
