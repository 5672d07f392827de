import { FocusScope } from '@gluestack-ui/utils/aria';
import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Dismissable } from './Dismissable';

export const SHEET_SLIDE_MS = 220;
const SLIDE = { duration: SHEET_SLIDE_MS, easing: Easing.out(Easing.cubic) };

/** False while `Screen` keeps a dismissed sheet mounted for it to slide away. */
export const SheetOpenContext = createContext(true);

// The library's own background and handle announce themselves as sliders, in English.
const Background = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={style} className="pointer-events-none rounded-t-3xl bg-card" />
);
const Grabber = (): ReactNode => (
  <View className="items-center py-2.5">
    <View className="h-1 w-10 rounded-full bg-muted opacity-50" />
  </View>
);

interface SheetProps {
  label: string;
  /** In points, and less on a short screen. Without it the sheet is as tall as its content. */
  height?: number;
  onClose(): void;
  /** The sheet has slid into place. */
  onSettle?(): void;
  children: ReactNode;
}

/** A bottom sheet, given to `Screen` as its `sheet`. It is part of its screen, so the Paywall can open over it. */
export function Sheet({ label, height, onClose, onSettle, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const isOpen = use(SheetOpenContext);
  const isInFront = useIsFocused() && isOpen;
  const { top } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const backdrop = useRef<View>(null);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));
  const snapPoints = useMemo(() => (height ? [height] : undefined), [height]);

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) sheet.current?.forceClose();
  }, [isOpen]);

  function settle(at: number): void {
    if (at < 0) return;
    if (Platform.OS !== 'web' && backdrop.current)
      AccessibilityInfo.sendAccessibilityEvent(backdrop.current, 'focus');
    onSettle?.();
  }

  return (
    <FocusScope contain={isInFront} autoFocus restoreFocus>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        className={`absolute inset-0 web:overflow-clip ${isOpen ? '' : 'pointer-events-none web:[&_*]:!pointer-events-none'}`}
      >
        {isInFront && <Dismissable onDismiss={onClose} />}
        <Animated.View style={[StyleSheet.absoluteFill, fade]}>
          <Pressable
            ref={backdrop}
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            className="flex-1 bg-scrim web:cursor-default web:outline-none"
          />
        </Animated.View>
        <View
          pointerEvents="box-none"
          className="w-full max-w-[560px] flex-1 self-center web:[&>*]:!overflow-clip"
        >
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={index}
            animationConfigs={SLIDE}
            snapPoints={snapPoints}
            enableDynamicSizing={!height}
            enablePanDownToClose
            topInset={top + 16}
            keyboardBlurBehavior="restore"
            backgroundComponent={Background}
            handleComponent={Grabber}
            onChange={settle}
            onClose={isInFront ? onClose : undefined}
          >
            {children}
          </BottomSheet>
        </View>
      </View>
    </FocusScope>
  );
}
