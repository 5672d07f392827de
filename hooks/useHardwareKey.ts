import { useCallback } from 'react';
import { keyFor } from '@/core/keypad/hardware';
import { useEditor } from './useEditor';
import { useEnterKey } from './useEnterKey';

/** Acts on a hardware key, named as in `KeyboardEvent.key`. False when the key is not one of the Editor's. */
export type HardwareKey = (name: string, isHeld?: boolean) => boolean;

export function useHardwareKey(): HardwareKey {
  const editor = useEditor();
  const enter = useEnterKey();
  return useCallback(
    (name, isHeld) => {
      if (name === 'Enter' || name === '=') enter();
      else if (name === 'Escape') editor.hide();
      else if (name === 'ArrowUp') editor.step(-1);
      else if (name === 'ArrowDown') editor.step(1);
      else if (name === 'Backspace' && isHeld) editor.repeatBackspace();
      else if (name === 'Backspace') editor.press('backspace');
      else if (keyFor(name)) editor.type(name);
      else return false;
      return true;
    },
    [editor, enter],
  );
}
