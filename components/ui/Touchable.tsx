import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import { Platform, Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

function pressOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/**
 * A Pressable for controls that are checked or held, mended for browsers: there Space presses only buttons, and
 * lifting a finger after a long press clicks whatever has opened under it.
 */
export function Touchable({ onLongPress, ...props }: PressableProps): ReactNode {
  const wasHeld = useRef(false);
  if (Platform.OS !== 'web') return <Pressable {...props} onLongPress={onLongPress} />;

  function hold(event: GestureResponderEvent): void {
    wasHeld.current = true;
    onLongPress?.(event);
  }

  function lift(event: GestureResponderEvent): void {
    if (wasHeld.current && event.cancelable) event.preventDefault();
    wasHeld.current = false;
  }

  return (
    <Pressable
      {...props}
      {...(props.role !== 'button' && { onKeyDown: pressOnSpace })}
      onLongPress={onLongPress && hold}
      onTouchEnd={lift}
    />
  );
}
