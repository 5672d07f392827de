import { Fragment, memo, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { tokensOf } from '@/core/expression/display';
import { missingBrackets } from '@/core/expression/unfinished';
import { useEditorState } from '@/hooks/useEditor';
import { useFormat } from '@/hooks/useLocale';
import { Direction } from '../ui/Direction';
import { Text } from '../ui/Text';
import { Caret } from './Caret';

const ROW_HEIGHT = 28;
/** Fewer characters than this fit on one row, even in the largest text. */
const FEWEST_TO_SCROLL = 6;

/** Each character's view by its place in the text, kept so that a tap can be matched to one. */
export type CellViews = Map<number, View>;

const Cell = memo(function Cell({
  text,
  index,
  views,
}: {
  text: string;
  index: number;
  views: CellViews;
}): ReactNode {
  function register(view: View): () => void {
    views.set(index, view);
    return () => views.delete(index);
  }
  return (
    <View ref={register} collapsable={false}>
      <Text variant="entry" tabular>
        {/* A phone does not measure an ordinary space at the end of a text. */}
        {text.replace(/ /g, '\u00A0')}
      </Text>
    </View>
  );
});

/** The expression being typed. The app draws the caret, as a controlled `TextInput` selection is unreliable on phones. */
export function ActiveExpression({ views }: { views: CellViews }): ReactNode {
  const text = useEditorState((state) => state.draft?.entry.text ?? '');
  const caretIndex = useEditorState((state) => (state.input === 'name' ? null : state.draft?.entry.caret));
  const { pattern } = useFormat();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const caretView = useRef<View>(null);

  useEffect(() => {
    if (!content.current || text.length < FEWEST_TO_SCROLL) return;
    caretView.current?.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - 2 - ROW_HEIGHT), animated: false }),
    );
  }, [text, caretIndex]);

  const caret = <Caret ref={caretView} />;
  const ghost = missingBrackets(text);
  return (
    <Direction value="ltr" className="-mx-0.5 max-w-full shrink">
      <ScrollView
        ref={scroller}
        nestedScrollEnabled
        bounces={false}
        keyboardShouldPersistTaps="always"
        showsVerticalScrollIndicator={false}
        style={{ maxHeight: 3 * ROW_HEIGHT }}
      >
        <View ref={content} testID="line-expression" className="min-h-7 flex-row flex-wrap px-0.5">
          {caretIndex === 0 && caret}
          {tokensOf(text, pattern).map(({ start, cells }) => (
            <View key={start} className="max-w-full flex-row flex-wrap">
              {cells.map((cell, offset) => (
                <Fragment key={offset}>
                  <Cell text={cell} index={start + offset} views={views} />
                  {caretIndex === start + offset + 1 && caret}
                </Fragment>
              ))}
            </View>
          ))}
          {ghost !== '' && (
            <Text aria-hidden testID="missing-brackets" variant="entry" tone="muted" className="opacity-60">
              {ghost}
            </Text>
          )}
        </View>
      </ScrollView>
    </Direction>
  );
}
