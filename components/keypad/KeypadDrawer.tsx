import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEditorState } from '@/hooks/useEditor';
import { useKeypadLayout } from '@/hooks/useKeypadLayout';
import { Keypad, type KeypadProps } from './Keypad';

const SLIDE_MS = 200;

/** Slides the keypad in from below or, on a wide screen, from the side. */
export function KeypadDrawer(props: KeypadProps): ReactNode {
  const input = useEditorState((state) => state.input);
  const { isBeside, width, height } = useKeypadLayout();
  const { bottom } = useSafeAreaInsets();
  const isOpen = input === 'keypad';
  // It gives way to the system keyboard at once, so that the two never show together.
  const duration = useReducedMotion() || input === 'name' || input === 'title' ? 0 : SLIDE_MS;

  const openness = useSharedValue(Number(isOpen));
  const [isAway, setAway] = useState(!isOpen);
  if (isOpen && isAway) setAway(false);

  useEffect(() => {
    openness.set(withTiming(Number(isOpen), { duration, easing: Easing.out(Easing.cubic) }));
    if (isOpen) return;
    const slidAway = setTimeout(() => setAway(true), duration);
    return () => clearTimeout(slidAway);
  }, [isOpen, duration, openness]);

  const drawer = useAnimatedStyle(() => ({
    overflow: 'hidden',
    width: isBeside ? openness.get() * width : '100%',
    height: isBeside ? '100%' : openness.get() * (height + bottom),
  }));

  return (
    <Animated.View style={drawer}>
      <View
        aria-hidden={!isOpen}
        className={`grow justify-end bg-well ${isAway ? 'hidden' : ''} ${isOpen ? '' : 'pointer-events-none'}`}
        style={{ width: isBeside ? width : '100%', paddingBottom: bottom }}
      >
        <View className="web:[contain:strict]" style={{ height }}>
          <Keypad {...props} />
        </View>
      </View>
    </Animated.View>
  );
}
