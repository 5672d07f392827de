import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { Platform } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { changedStretch } from '@/core/lists';
import type { Line } from '@/core/model';
import { useEditor } from '@/hooks/useEditor';
import { positionOf } from '@/stores/editor/view';
import { useSnackbarCover } from '../layout/Snackbar';
import { createRowLayout, LIST_TOP } from './rowLayout';

interface RowsInView {
  list: RefObject<FlatList<Line> | null>;
  listProps: Pick<
    DraggableFlatListProps<Line>,
    'getItemLayout' | 'onContainerLayout' | 'onContentSizeChange' | 'onScrollOffsetChange'
  >;
  onRowHeight(id: string, height: number): void;
}

/** Keeps the active line in sight as it changes, grows, or loses room to a keyboard, and brings pasted lines into it. */
export function useRowsInView(): RowsInView {
  const editor = useEditor();
  const list = useRef<FlatList<Line>>(null);
  const [layout] = useState(createRowLayout);
  const viewport = useRef({ top: 0, height: 0, covered: 0 });
  /** A line that arrived while none was active. It is shown once the list has grown to hold it. */
  const arrival = useRef<string>(undefined);

  const reveal = useCallback(() => {
    const { rows, draft } = editor.getState();
    const { top, height, covered } = viewport.current;
    const row = positionOf(rows, draft?.line.id ?? arrival.current ?? '');
    if (row < 0 || height === 0) return;
    const { offset, length } = layout.of(rows, row);
    const bottomInSight = offset + length - height;
    const clearOfSnackbar = Math.min(bottomInSight + covered, offset);
    const wanted = Math.max(Math.min(top, offset - LIST_TOP), bottomInSight, clearOfSnackbar, 0);
    if (Math.abs(wanted - top) >= 1) list.current?.scrollToOffset({ offset: wanted, animated: false });
  }, [editor, layout]);

  useEffect(
    () =>
      editor.subscribe(({ draft, calculation }, before) => {
        if (draft?.entry !== before.draft?.entry) reveal();
        if (!draft && calculation.lines.length > before.calculation.lines.length) {
          arrival.current = changedStretch(before.calculation.lines, calculation.lines).added.at(-1)?.id;
        }
      }),
    [editor, reveal],
  );

  const covered = useSnackbarCover();
  useEffect(() => {
    viewport.current.covered = covered;
    if (covered) reveal();
  }, [covered, reveal]);

  const onScrollOffsetChange = useCallback((top: number) => void (viewport.current.top = top), []);

  return {
    list,
    onRowHeight: useCallback((id, height) => layout.measured(id, height) && reveal(), [layout, reveal]),
    listProps: {
      getItemLayout: layout.of,
      onScrollOffsetChange,
      onContainerLayout({ layout: { height }, containerRef }) {
        // A drag goes by where rows were measured against this container. A browser takes the scroll offset off
        // that, which sends the drag astray, so there they are measured against the scrolled content.
        if (Platform.OS === 'web') containerRef.current = list.current?.getScrollableNode().firstElementChild;
        viewport.current.height = height;
        reveal();
      },
      onContentSizeChange() {
        reveal();
        arrival.current = undefined;
      },
    },
  };
}
