import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { progressOf } from '@/core/tally';
import { useEditor, useEditorState } from '@/hooks/useEditor';
import { useKeypadLayout } from '@/hooks/useKeypadLayout';
import { useFormat } from '@/hooks/useLocale';
import { BottomInset } from '../layout/BottomInset';
import { COLUMN } from '../layout/column';
import { useSnackbarClearance } from '../layout/Snackbar';
import { IconButton } from '../ui/IconButton';
import { PillButton } from '../ui/PillButton';
import { Totals } from './Totals';

const SWIPE_DISTANCE = 16;

function ProgressBar(): ReactNode {
  const percent = useEditorState(({ tally }) => progressOf(tally).percent ?? 0);
  return (
    <View className="h-[3px] bg-outline">
      <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}

function ProgressPill(): ReactNode {
  const { t } = useTranslation();
  const { update } = useEditor();
  const format = useFormat();
  const mode = useEditorState(({ calculation }) => calculation.progressMode);
  const text = useEditorState(({ tally }) => format.progress(progressOf(tally), mode));
  return (
    <PillButton
      testID="progress"
      text={text}
      label={`${t('editor.progress')} ${text}`}
      onPress={() => update({ progressMode: mode === 'count' ? 'percent' : 'count' })}
    />
  );
}

export const TotalsFooter = memo(function TotalsFooter(): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  const input = useEditorState((state) => state.input);
  const keypad = useKeypadLayout();
  const [height, setHeight] = useState(0);
  const hasKeypad = input === 'keypad';
  const isOverKeypad = hasKeypad && !keypad.isBeside;
  useSnackbarClearance(height + (isOverKeypad ? keypad.height : 0));

  const swipeDown = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(SWIPE_DISTANCE)
        .onStart(() => editor.hide()),
    [editor],
  );

  return (
    <GestureDetector gesture={swipeDown}>
      <View testID="footer" collapsable={false} className="bg-card">
        <ProgressBar />
        <View
          className={`${COLUMN} min-h-[68px] flex-row items-center gap-2.5 px-4 py-2`}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <IconButton
            testID="keypad-toggle"
            tinted
            icon={hasKeypad ? 'keyboard-hide' : 'dialpad'}
            label={t(hasKeypad ? 'keypad.hide' : 'keypad.show')}
            aria-expanded={hasKeypad}
            onPress={() => (hasKeypad ? editor.hide() : editor.show('keypad'))}
          />
          <ProgressPill />
          <Totals />
        </View>
        {(input === 'none' || keypad.isBeside) && <BottomInset />}
      </View>
    </GestureDetector>
  );
});
