import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import { isBlank, type Line } from '@/core/model';
import { useClipboardPaste } from '@/hooks/useClipboardPaste';
import { useEditor, useEditorState } from '@/hooks/useEditor';
import { useLineText } from '@/hooks/useLineText';
import { Card } from '../ui/Card';
import { PillButton } from '../ui/PillButton';
import { Touchable } from '../ui/Touchable';
import { ActiveExpression, type CellViews } from './ActiveExpression';
import { caretAt } from './caretAt';
import { DragHandle } from './DragHandle';
import { LineFace } from './LineFace';
import { NameField } from './NameField';
import { PercentChip } from './PercentChip';
import { TickBox } from './TickBox';

interface LineRowProps {
  saved: Line;
  isDragged: boolean;
  onDrag(): void;
  onOpenSheet(): void;
}

export const LineRow = memo(function LineRow({
  saved,
  isDragged,
  onDrag,
  onOpenSheet,
}: LineRowProps): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  const paste = useClipboardPaste();
  const active = useEditorState(({ counted }) => (counted?.id === saved.id ? counted : null));
  const isNaming = useEditorState(({ input, counted }) => input === 'name' && counted?.id === saved.id);
  const isEmpty = useEditorState(({ draft }) => draft?.line.id === saved.id && isBlank(draft.line));
  const canMove = useEditorState(({ draft, calculation }) => !draft && calculation.lineSort === 'manual');
  const [cellViews] = useState<CellViews>(() => new Map());
  const line = active ?? saved;
  const text = useLineText(line);

  async function press({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Promise<void> {
    editor.select(saved);
    editor.show('keypad');
    if (!active) return;
    const caret = await caretAt({ pageX, pageY }, cellViews);
    editor.moveCaret(caret ?? Infinity);
  }

  function openSheet(): void {
    editor.select(saved);
    onOpenSheet();
  }

  const actions = ['details' as const, ...(canMove ? (['moveUp', 'moveDown'] as const) : [])];
  function act({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'details') openSheet();
    else editor.move(line.id, actionName === 'moveUp' ? -1 : 1);
  }

  return (
    <Card testID="line" state={active || isDragged ? 'selected' : text.error ? 'error' : 'plain'}>
      <View className="min-h-[62px] flex-row">
        <TickBox
          lineId={line.id}
          label={line.name || text.expression || t('line.new')}
          checked={line.checked}
          disabled={isEmpty}
        />
        <View className="flex-1 justify-center">
          {isNaming && (
            <NameField
              testID="line-name"
              autoFocus
              placeholder={t('line.name')}
              returnKeyType="next"
              // Keeps the keyboard up for the next name. Browsers know only the older of these two props.
              submitBehavior="submit"
              blurOnSubmit={false}
              onSubmitEditing={editor.finishName}
              className="min-h-11 font-semibold text-[1rem]"
            />
          )}
          {(!isNaming || line.expression !== '') && (
            <Touchable
              role="button"
              aria-label={text.spoken}
              accessibilityActions={actions.map((name) => ({ name, label: t(`line.${name}`) }))}
              onAccessibilityAction={act}
              onPress={press}
              onLongPress={openSheet}
              className="min-h-11 grow justify-center py-1.5 active:opacity-70 web:select-none"
            >
              <LineFace
                line={line}
                text={text}
                showsName={!isNaming}
                entry={active && <ActiveExpression views={cellViews} />}
              />
            </Touchable>
          )}
        </View>
        {isEmpty && (
          <PillButton
            testID="line-paste"
            look="raised"
            icon="content-paste"
            text={t('editor.paste')}
            onPress={paste}
          />
        )}
        {canMove ? <DragHandle onDrag={onDrag} /> : <View className="w-3" />}
      </View>
      {active && <PercentChip />}
    </Card>
  );
});
