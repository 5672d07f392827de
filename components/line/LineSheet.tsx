import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import type { Line } from '@/core/model';
import { useEditor, useEditorState } from '@/hooks/useEditor';
import { useLastPresent } from '@/hooks/useLastPresent';
import { useLineText } from '@/hooks/useLineText';
import { BottomInset } from '../layout/BottomInset';
import { FigureText } from '../shared/FigureText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { LineFields } from './LineFields';
import { RepeatCard } from './RepeatCard';
import { SplitCard } from './SplitCard';

export type LineSection = 'repeat' | 'split';

interface LineSheetProps {
  /** The section to bring into view. */
  section?: LineSection;
  onClose(): void;
}

function LineDetails({ line, section, onClose }: LineSheetProps & { line: Line }): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  const text = useLineText(line);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const room = useRef({ top: 0, height: 0, visible: Infinity });

  function noteSection({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    room.current = { ...room.current, top: layout.y, height: layout.height };
  }

  function revealSection(): void {
    const { top, height, visible } = room.current;
    if (top + height > visible) scroller.current?.scrollTo({ y: top - 4 });
  }

  function close(): void {
    if (editor.getState().input !== 'keypad') editor.hide();
    onClose();
  }

  function deleteLine(): void {
    editor.deleteLine();
    close();
  }

  return (
    <Sheet label={t('line.details')} height={700} onClose={close} onSettle={revealSection}>
      <View className="flex-row items-center gap-3 px-4 pb-3">
        <View className="flex-1">
          <Text variant="caption" tone="muted">
            {t('line.result')}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <FigureText testID="sheet-result" large align="start">
              {text.result || '—'}
            </FigureText>
            {line.splitEnabled && text.result !== '' && (
              <Text variant="caption" tone="muted">
                {t('line.each')}
              </Text>
            )}
          </View>
        </View>
        <Button testID="sheet-done" small label={t('common.done')} onPress={close} />
      </View>
      <BottomSheetScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }: LayoutChangeEvent) => (room.current.visible = nativeEvent.layout.height)}
      >
        <View className="gap-3 px-4 pb-3">
          <LineFields text={text} />
          <View onLayout={section === 'repeat' ? noteSection : undefined}>
            <RepeatCard line={line} />
          </View>
          <View onLayout={section === 'split' ? noteSection : undefined}>
            <SplitCard line={line} />
          </View>
          <Button
            testID="delete-line"
            look="plainDanger"
            icon="delete-outline"
            label={t('line.delete')}
            onPress={deleteLine}
          />
        </View>
        <BottomInset />
      </BottomSheetScrollView>
    </Sheet>
  );
}

/** Everything about the active line. It goes on showing that line while it slides away. */
export function LineSheet(props: LineSheetProps): ReactNode {
  const line = useLastPresent(useEditorState(({ draft }) => draft?.line ?? null));
  return line && <LineDetails {...props} line={line} />;
}
