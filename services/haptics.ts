import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** Android's own effects follow the system's touch-feedback setting and need no permission to vibrate. */
function effect(android: Haptics.AndroidHaptics, ios: () => Promise<void>): () => void {
  return () => {
    const playing = Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(android) : ios();
    // A phone that cannot play an effect stays still.
    playing.catch(() => {});
  };
}

export const haptics = {
  key: effect(Haptics.AndroidHaptics.Keyboard_Tap, () =>
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  ),
  refusal: effect(Haptics.AndroidHaptics.Long_Press, () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  ),
  tick: effect(Haptics.AndroidHaptics.Clock_Tick, () => Haptics.selectionAsync()),
} as const;
