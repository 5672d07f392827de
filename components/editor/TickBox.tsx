import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useEditor } from '@/hooks/useEditor';
import { haptics } from '@/services/haptics';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface TickBoxProps {
  lineId: string;
  label: string;
  checked: boolean;
  disabled: boolean;
}

export const TickBox = memo(function TickBox({ lineId, label, checked, disabled }: TickBoxProps): ReactNode {
  const editor = useEditor();
  function tick(): void {
    haptics.tick();
    editor.tick(lineId);
  }
  return (
    <Touchable
      testID="line-check"
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={tick}
      className="w-12 items-center justify-center active:opacity-50"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-[7px] border-2 ${checked ? 'border-accent bg-accent' : 'border-muted'} ${disabled ? 'opacity-30' : ''}`}
      >
        {checked && <Icon name="check" tone="onAccent" size={18} />}
      </View>
    </Touchable>
  );
});
