import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { placesOf, rowsAddUp } from '@/core/rounding';
import { useEditor, useEditorState } from '@/hooks/useEditor';
import { COLUMN } from '../layout/column';
import { SNACKBAR_ROOM } from '../layout/Snackbar';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const PAUSE_MS = 300;

/** Finding this out means rounding every line, so it waits for a pause in the typing. */
function useRowsAddUp(): boolean {
  const editor = useEditor();
  const [addUp, setAddUp] = useState(true);

  useEffect(() => {
    function check(): void {
      const { tally, calculation } = editor.getState();
      setAddUp(rowsAddUp(tally, placesOf(calculation)));
    }
    let pause = setTimeout(check, PAUSE_MS);
    const unsubscribe = editor.subscribe(({ tally, calculation }, before) => {
      if (tally === before.tally && calculation === before.calculation) return;
      clearTimeout(pause);
      pause = setTimeout(check, PAUSE_MS);
    });
    return () => {
      clearTimeout(pause);
      unsubscribe();
    };
  }, [editor]);

  return addUp;
}

export function ListEnd(): ReactNode {
  const { t } = useTranslation();
  const { addLine } = useEditor();
  const isTyping = useEditorState(({ draft, input }) => draft !== null && input !== 'none');
  const isUnwritten = useEditorState(
    ({ calculation, input }) => !calculation.lines.length && input === 'keypad',
  );
  const addUp = useRowsAddUp();
  return (
    <View className={`${COLUMN} px-4`} style={{ paddingBottom: SNACKBAR_ROOM }}>
      {(isUnwritten || !addUp) && (
        <Text testID="list-note" variant="caption" tone="muted" align="center" className="pb-2">
          {t(isUnwritten ? 'editor.hint' : 'editor.exactNote')}
        </Text>
      )}
      {!isTyping && (
        <Button
          testID="add-line"
          look="plain"
          icon="add"
          label={t('editor.addLine')}
          onPress={addLine}
          className="mb-2"
        />
      )}
    </View>
  );
}
