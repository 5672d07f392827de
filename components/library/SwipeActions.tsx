import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useDirection } from '@/hooks/useLocale';
import { Direction } from '../ui/Direction';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const ROW_ACTIONS = [
  { name: 'duplicate', icon: 'content-copy', surface: 'bg-accentSoft', tone: 'onAccentSoft' },
  { name: 'delete', icon: 'delete-outline', surface: 'bg-dangerSoft', tone: 'danger' },
] as const;

export type RowAction = (typeof ROW_ACTIONS)[number]['name'];

const WIDTH = 192;
const UNCLIPPED = { overflow: 'visible' } as const;

/** Swiping a row puts the buttons of any other away. */
const openRows = new Set<SwipeableMethods>();

function ActionTray({
  slide,
  onChoose,
}: {
  slide: SharedValue<number>;
  onChoose(action: RowAction): void;
}): ReactNode {
  const { t } = useTranslation();
  const direction = useDirection();
  const away = direction === 'rtl' ? -WIDTH : WIDTH;
  const following = useAnimatedStyle(() => ({ flex: 1, transform: [{ translateX: away + slide.get() }] }));
  return (
    <View
      className={`absolute bottom-0 top-0 overflow-hidden web:overflow-clip ${direction === 'rtl' ? 'left-0' : 'right-0'}`}
      style={{ width: WIDTH }}
    >
      <Animated.View style={following}>
        <Direction value={direction} className="flex-1 flex-row justify-end gap-2">
          {ROW_ACTIONS.map(({ name, icon, surface, tone }) => (
            <Pressable
              key={name}
              testID={`row-${name}`}
              role="button"
              onPress={() => onChoose(name)}
              className={`w-[88px] items-center justify-center gap-1 rounded-xl active:opacity-70 ${surface}`}
            >
              <Icon name={icon} tone={tone} size={22} />
              <Text variant="tile" tone={tone} align="center" maxFontSizeMultiplier={1.2}>
                {t(`common.${name}`)}
              </Text>
            </Pressable>
          ))}
        </Direction>
      </Animated.View>
    </View>
  );
}

interface SwipeActionsProps {
  /** What the row shows. The buttons are put away when it changes. */
  subject: string;
  onAction(action: RowAction): void;
  children: ReactNode;
}

/**
 * Swipeable is given only an empty room to slide into, and the buttons lie over it: its own left-hand actions,
 * which Arabic needs, are covered by its right-hand ones and take no taps. It is kept left-to-right, as
 * `I18nManager` tells it that it is.
 */
export function SwipeActions({ subject, onAction, children }: SwipeActionsProps): ReactNode {
  const direction = useDirection();
  const swipeable = useRef<SwipeableMethods>(null);
  const translation = useRef<SharedValue<number>>(null);
  const [slide, setSlide] = useState<SharedValue<number> | null>(null);
  const close = (): void => swipeable.current?.close();

  useEffect(() => {
    const row = swipeable.current;
    if (!slide || !row) return;
    openRows.forEach((other) => other.close());
    openRows.add(row);
    return () => {
      openRows.delete(row);
      row.close();
    };
  }, [subject, slide]);

  function choose(action: RowAction): void {
    close();
    onAction(action);
  }

  // Stable, because Swipeable builds its gestures anew whenever one of these changes.
  const reveal = useCallback(() => setSlide(translation.current), []);
  const conceal = useCallback(() => setSlide(null), []);
  const renderRoom = useCallback(
    (_progress: unknown, moved: SharedValue<number>) => (
      <View ref={() => void (translation.current = moved)} style={{ width: WIDTH }} />
    ),
    [],
  );

  return (
    <Direction value="ltr">
      <Swipeable
        ref={swipeable}
        {...(direction === 'rtl' ? { renderLeftActions: renderRoom } : { renderRightActions: renderRoom })}
        overshootLeft={false}
        overshootRight={false}
        leftThreshold={48}
        rightThreshold={48}
        containerStyle={UNCLIPPED}
        onSwipeableOpenStartDrag={reveal}
        onSwipeableWillOpen={reveal}
        onSwipeableClose={conceal}
      >
        <Direction value={direction}>
          {children}
          {slide && <Pressable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0" />}
        </Direction>
      </Swipeable>
      {slide && <ActionTray slide={slide} onChoose={choose} />}
    </Direction>
  );
}
