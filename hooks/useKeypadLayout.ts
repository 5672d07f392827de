import { useWindowDimensions } from 'react-native';

/** Where the keypad stands and how large it is. Its five rows are 46 to 57 points high, by the room there is. */
export function useKeypadLayout(): { isBeside: boolean; width: number; height: number } {
  const window = useWindowDimensions();
  const isBeside = window.width >= 700 || (window.width >= 560 && window.width > window.height);
  return {
    isBeside,
    width: isBeside ? Math.min(380, window.width * 0.45) : window.width,
    height: Math.round(Math.min(294, Math.max(238, window.height * 0.36))),
  };
}
