import { memo, useCallback, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { Line } from '@/core/model';
import { useEditor, useEditorState } from '@/hooks/useEditor';
import { COLUMN } from '../layout/column';
import { LineRow } from './LineRow';
import { ListEnd } from './ListEnd';
import { LIST_TOP } from './rowLayout';
import { useEdgeScroll } from './useEdgeScroll';
import { useRowsInView } from './useRowsInView';

// A FlatList prop that its typings lack. It keeps the list's item renderer from changing at each render.
const KEEP_CELLS: object = { strictMode: true };
const FILL = { flex: 1 };
const CONTENT = { paddingTop: LIST_TOP };
// The list compares its keys joined without a separator, where `1`, `11` and `11`, `1` would look the same.
const keyOf = (line: Line): string => `${line.id};`;

export const LineList = memo(function LineList({ onOpenSheet }: { onOpenSheet(): void }): ReactNode {
  const editor = useEditor();
  const rows = useEditorState((state) => state.rows);
  const { list, listProps, onRowHeight } = useRowsInView();
  const dragProps = useEdgeScroll(list);

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<Line>) => (
      <View
        className={`${COLUMN} px-4 pb-2`}
        onLayout={({ nativeEvent }) => onRowHeight(item.id, nativeEvent.layout.height)}
      >
        <LineRow saved={item} isDragged={isActive} onDrag={drag} onOpenSheet={onOpenSheet} />
      </View>
    ),
    [onOpenSheet, onRowHeight],
  );

  return (
    <DraggableFlatList
      ref={list}
      {...listProps}
      {...dragProps}
      {...KEEP_CELLS}
      data={rows as Line[]}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListFooterComponent={ListEnd}
      onDragEnd={({ from, to }) => editor.move(rows[from]?.id, to - from)}
      // Without it a browser never starts the drag, and a phone's list takes the swipe that goes back.
      activationDistance={Platform.OS === 'web' ? 5 : 12}
      windowSize={3}
      keyboardShouldPersistTaps="always"
      containerStyle={FILL}
      style={FILL}
      contentContainerStyle={CONTENT}
    />
  );
});
