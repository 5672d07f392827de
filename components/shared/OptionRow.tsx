import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface Option {
  value: string;
  label: string;
  hint?: string;
  icon?: IconName;
  /** A short text at the end of the row, such as a currency's symbol. */
  aside?: string;
  /** Set, to true or false, on each of a set of choices. An action leaves it out. */
  chosen?: boolean;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function OptionRow({
  value,
  label,
  hint,
  icon,
  aside,
  chosen,
  danger,
  busy,
  disabled,
  onPress,
}: Option): ReactNode {
  const tone = danger ? 'danger' : chosen ? 'onAccentSoft' : 'text';
  const quietTone = tone === 'text' ? 'muted' : tone;
  return (
    <Touchable
      testID={`option-${value}`}
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      className={`mx-2 min-h-[52px] flex-row items-center gap-3 rounded-xl px-3 py-2 active:bg-well ${chosen ? 'bg-accentSoft' : 'bg-card'}`}
    >
      {icon && <Icon name={icon} tone={quietTone} />}
      <View className="flex-1">
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" tone={quietTone}>
            {hint}
          </Text>
        )}
      </View>
      {aside !== undefined && <Text tone={quietTone}>{aside}</Text>}
      {busy && <Spinner />}
      {chosen && <Icon name="check" tone={tone} />}
    </Touchable>
  );
}
