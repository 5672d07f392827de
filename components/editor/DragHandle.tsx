import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../ui/Icon';

// A browser's Pressable waits 50 ms before `onPressIn`, by when a quick drag has begun without it.
const AT_ONCE: object = { delayPressIn: 0 };

/** Hidden from screen readers, which move a line with its row's actions. */
export function DragHandle({ onDrag }: { onDrag(): void }): ReactNode {
  return (
    <Pressable
      {...AT_ONCE}
      testID="line-handle"
      aria-hidden
      tabIndex={-1}
      onPressIn={onDrag}
      className="w-11 items-center justify-center web:cursor-grab web:touch-none"
    >
      <Icon name="drag-indicator" tone="muted" />
    </Pressable>
  );
}
