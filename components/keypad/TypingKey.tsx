import { useEffect, useMemo, useState, type KeyboardEvent, type MouseEvent, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { haptics } from '@/services/haptics';
import { KEY_TARGET, KeyCap, type KeyFace } from './KeyCap';

const HOLD_MS = 400;
const REPEAT_MS = 60;
/** How far a thumb may roll on a held key. */
const ROLL = 40;

/** Does the key's work, and says whether it was taken. */
type Strike = () => boolean;

const feel = (isTaken: boolean): void => (isTaken ? haptics.key() : haptics.refusal());

/** The gesture already takes Enter and Space as a touch, so the click that a browser adds is stopped. */
function stopKeyClick(event: KeyboardEvent): void {
  if (event.key === 'Enter' || event.key === ' ') event.preventDefault();
}

/** How a screen reader presses a key. In a browser that is a click with no pointer behind it, whose detail is 0. */
const withoutTouch = (strike: () => void): object | undefined =>
  Platform.select<object>({
    ios: { onAccessibilityTap: strike },
    android: { accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: strike },
    web: {
      onClick: ({ detail }: MouseEvent) => detail === 0 && strike(),
      onKeyDown: stopKeyClick,
      onKeyUp: stopKeyClick,
    },
  });

interface TypingKeyProps extends KeyFace {
  id: string;
  label: string;
  onStrike: Strike;
  /** Runs again and again while the key is held, until it is refused. */
  onHold?: Strike;
}

/**
 * A key that acts as it is touched. It is a gesture and not a Pressable, because React Native has one responder at
 * a time and would drop the second of two overlapping taps.
 */
export function TypingKey({ id, label, onStrike, onHold, ...face }: TypingKeyProps): ReactNode {
  const [touch, setTouch] = useState<'none' | 'down' | 'held'>('none');

  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId(`key-${id}`)
        .runOnJS(true)
        .minDuration(HOLD_MS)
        .maxDistance(ROLL)
        .onTouchesDown(() => {
          setTouch('down');
          feel(onStrike());
        })
        .onStart(() => setTouch('held'))
        .onTouchesUp(() => setTouch('none'))
        .onFinalize(() => setTouch('none')),
    [id, onStrike],
  );

  useEffect(() => {
    if (touch !== 'held' || !onHold) return;
    const repeating = setInterval(() => (onHold() ? haptics.key() : clearInterval(repeating)), REPEAT_MS);
    return () => clearInterval(repeating);
  }, [touch, onHold]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        testID={`key-${id}`}
        collapsable={false}
        className={KEY_TARGET}
        {...withoutTouch(() => feel(onStrike()))}
      >
        <KeyCap {...face} isPressed={touch !== 'none'} />
      </View>
    </GestureDetector>
  );
}
