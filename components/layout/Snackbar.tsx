import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/useStores';
import { Text } from '../ui/Text';

/** A snackbar of two lines, and the gap below it. */
export const SNACKBAR_ROOM = 76;
const UNDO_MS = 5000;
const readingTime = (text: string): number => 2500 + 60 * text.length;

const SetClearance = createContext<(height: number) => void>(() => {});

const Cover = createContext(0);

/** How many points above the clearance a snackbar is covering now. */
export const useSnackbarCover = (): number => use(Cover);

/** Keeps snackbars clear of the bottom `height` points while this screen is in front. */
export function useSnackbarClearance(height: number): void {
  const setClearance = use(SetClearance);
  useFocusEffect(
    useCallback(() => {
      setClearance(height);
      return () => setClearance(0);
    }, [height, setClearance]),
  );
}

function Snackbar({ text, undo, clearance }: { text?: string; undo?(): void; clearance: number }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  function undoOnce(): void {
    Toast.hide();
    undo?.();
  }
  return (
    <View
      testID="toast"
      role="alert"
      className="min-h-12 w-[92%] max-w-[480px] flex-row items-center rounded-xl bg-text px-1"
      style={{ marginBottom: bottom + clearance + 12 }}
    >
      <Text variant="caption" tone="card" className="flex-1 p-3">
        {text}
      </Text>
      {undo && (
        <Pressable
          testID="toast-undo"
          role="button"
          onPress={undoOnce}
          className="min-h-11 min-w-11 justify-center px-3 active:opacity-60"
        >
          <Text variant="label" tone="accentSoft">
            {t('common.undo')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** Shows each notice from the stores over `children`. */
export function SnackbarHost({ children }: { children: ReactNode }): ReactNode {
  const { notices, locale } = useStores();
  const notice = useStore(notices, (state) => state.latest);
  const [clearance, setClearance] = useState(0);
  const [cover, setCover] = useState(0);

  useEffect(() => {
    if (!notice) return;
    const { t } = locale.translator;
    const text = notice.messages
      .map((message) =>
        typeof message === 'string' ? t(`notice.${message}`) : t(`notice.${message.key}`, message.values),
      )
      .join(' ');
    Toast.show({
      type: 'notice',
      text1: text,
      props: notice,
      visibilityTime: notice.undo ? UNDO_MS : readingTime(text),
    });
    AccessibilityInfo.announceForAccessibility(text);
  }, [notice, locale]);

  // The library keeps a hidden toast mounted, where Tab and screen readers would still reach its Undo.
  const config: ToastConfig = {
    notice: ({ isVisible, text1, props }) =>
      isVisible && <Snackbar text={text1} undo={props.undo} clearance={clearance} />,
  };

  return (
    <SetClearance value={setClearance}>
      <Cover value={cover}>{children}</Cover>
      <Toast
        onShow={() => setCover(SNACKBAR_ROOM)}
        onHide={() => setCover(0)}
        config={config}
        type="notice"
        position="bottom"
        bottomOffset={0}
      />
    </SetClearance>
  );
}
