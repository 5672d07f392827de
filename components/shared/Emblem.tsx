import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import mark from '@/assets/images/mark.json';
import { usePalette } from '@/hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';

/** A large tinted tile with an icon or, without one, Sumtick's own mark. */
export function Emblem({ icon }: { icon?: IconName }): ReactNode {
  const { accent } = usePalette();
  return (
    <View aria-hidden className="h-[88px] w-[88px] items-center justify-center rounded-[28px] bg-accentSoft">
      {icon ? (
        <Icon name={icon} tone="accent" size={44} />
      ) : (
        <Svg width={88} height={88} viewBox="0 0 100 100">
          <Path
            d={mark.path}
            fill="none"
            stroke={accent}
            strokeWidth={mark.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
