import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, TextInput } from 'react-native';
import { changedStretch } from '@/core/lists';
import { useClipboardPaste } from '@/hooks/useClipboardPaste';
import { useEditor, useEditorState } from '@/hooks/useEditor';
import { useHardwareKey } from '@/hooks/useHardwareKey';

function DocumentKeys(): null {
  const strike = useHardwareKey();
  const { paste } = useEditor();

  useEffect(() => {
    const isInField = ({ target }: Event): boolean => target instanceof HTMLInputElement;
    // Enter belongs to a control that was reached with Tab, but not to one that was last tapped.
    let hasTabbed = false;

    function onKey(event: KeyboardEvent): void {
      if (event.key === 'Tab') hasTabbed = true;
      if (event.ctrlKey || event.metaKey || event.altKey || (hasTabbed && event.key === 'Enter')) return;
      if ((isInField(event) && event.key !== 'Escape') || !strike(event.key, event.repeat)) return;
      hasTabbed = false;
      event.preventDefault();
      event.stopPropagation();
    }

    function onPaste(event: ClipboardEvent): void {
      if (!isInField(event)) paste(event.clipboardData?.getData('text/plain') ?? '');
    }

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener('keydown', onKey, options);
    document.addEventListener('paste', onPaste, options);
    document.addEventListener('pointerdown', () => (hasTabbed = false), options);
    return () => listening.abort();
  }, [strike, paste]);

  return null;
}

/** React Native gives a phone's hardware keys only to a text field, so an unseen one holds the focus. */
function FieldKeys(): ReactNode {
  const strike = useHardwareKey();
  const paste = useClipboardPaste();
  const field = useRef<TextInput>(null);
  // The field is never emptied, which would race with fast typing: a key is what its text has gained.
  const held = useRef('');
  const input = useEditorState((state) => state.input);

  useEffect(() => {
    if (input === 'keypad' || input === 'none') field.current?.focus();
  }, [input]);

  function take(text: string): void {
    const { added } = changedStretch([...held.current], [...text]);
    held.current = text;
    if (added.length > 1) paste();
    else if (added.length) strike(added[0]);
  }

  return (
    <TextInput
      ref={field}
      testID="hardware-keys"
      aria-hidden
      multiline
      caretHidden
      autoCorrect={false}
      smartInsertDelete={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={take}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && strike('Backspace')}
      onSubmitEditing={() => strike('Enter')}
      className="pointer-events-none absolute h-0.5 w-0.5 opacity-0"
    />
  );
}

/** While mounted, sends a hardware keyboard's keys and pastes to the Editor. */
export const HardwareKeyboard: () => ReactNode = Platform.OS === 'web' ? DocumentKeys : FieldKeys;
