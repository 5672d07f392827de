import { useWindowDimensions } from 'react-native';

/** Where the keypad stands and how large it is. Its five rows are never under 46 points high. */
export function useKeypadLayout(): { isBeside: boolean; width: number; height: number } {
  const window = useWindowDimensions();
  const isBeside = window.width >= 700 || (window.width >= 560 && window.width > window.height);
  return {
    isBeside,
    width: isBeside ? Math.min(380, window.width * 0.45) : window.width,
    height: Math.round(
      Math.max(238, isBeside ? Math.min(420, window.height - 40) : Math.min(294, window.height * 0.36)),
    ),
  };
}
