import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_SLIDE_MS, SheetOpenContext } from '../ui/Sheet';

interface ScreenProps {
  /** The sheet that is open over the screen, if any. */
  sheet?: ReactElement | null;
  testID?: string;
  children: ReactNode;
}

export function Screen({ sheet = null, testID, children }: ScreenProps): ReactNode {
  const { left, right } = useSafeAreaInsets();
  const isOpen = sheet !== null;
  const [shown, setShown] = useState(sheet);
  if (sheet && sheet !== shown) setShown(sheet);

  // Each opening mounts afresh, even while the last sheet of the same kind is still sliding away.
  const [turn, setTurn] = useState({ isOpen, openings: 0 });
  if (turn.isOpen !== isOpen) setTurn({ isOpen, openings: turn.openings + Number(isOpen) });

  useEffect(() => {
    if (isOpen) return;
    const slidAway = setTimeout(() => setShown(null), SHEET_SLIDE_MS);
    return () => clearTimeout(slidAway);
  }, [isOpen]);

  return (
    <View testID={testID} className="flex-1 web:overflow-clip bg-page">
      <View
        aria-hidden={isOpen}
        className="absolute inset-0 web:[contain:strict]"
        style={{ paddingHorizontal: Math.max(left, right) }}
      >
        {children}
      </View>
      <SheetOpenContext key={turn.openings} value={isOpen}>
        {shown}
      </SheetOpenContext>
    </View>
  );
}
