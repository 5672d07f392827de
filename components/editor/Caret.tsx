import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const BLINK_MS = 530;

/** Takes no width, so the figures do not shift as it moves among them. It starts lit each time it is mounted. */
export function Caret({ ref }: { ref: Ref<View> }): ReactNode {
  const [isLit, setLit] = useState(true);
  const isStill = useReducedMotion();

  useEffect(() => {
    if (isStill) return;
    const blinking = setInterval(() => setLit((lit) => !lit), BLINK_MS);
    return () => clearInterval(blinking);
  }, [isStill]);

  return (
    <View
      ref={ref}
      testID="caret"
      className={`-mx-[1px] my-0.5 min-h-6 w-0.5 rounded-full bg-accent ${isLit ? 'opacity-100' : 'opacity-0'}`}
    />
  );
}
