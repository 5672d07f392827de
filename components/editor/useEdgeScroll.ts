import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import type { Line } from '@/core/model';
import { haptics } from '@/services/haptics';

type DragProps = Required<
  Pick<DraggableFlatListProps<Line>, 'autoscrollThreshold' | 'onAnimValInit' | 'onDragBegin' | 'onRelease'>
>;

const EDGE = 32;
const POINTS_PER_FRAME = 12;

/**
 * Scrolls the list while a dragged row is held near its top or bottom. The list's own scrolling is switched off:
 * when a drag starts in a scrolled list, it reads a stale offset and jumps.
 */
export function useEdgeScroll(list: RefObject<FlatList<Line> | null>): DragProps {
  const values = useRef<Parameters<DragProps['onAnimValInit']>[0]>(null);
  const frame = useRef(0);
  const stop = useCallback(() => cancelAnimationFrame(frame.current), []);
  useEffect(() => stop, [stop]);

  function step(): void {
    frame.current = requestAnimationFrame(step);
    if (!values.current) return;
    const { hoverOffset, scrollOffset, activeCellSize, containerSize, touchTranslate } = values.current;
    const top = hoverOffset.value - scrollOffset.get();
    const heading = Math.sign(touchTranslate.get());
    const room = heading < 0 ? top : containerSize.get() - top - activeCellSize.get();
    if (room >= EDGE) return;
    const pace = POINTS_PER_FRAME * Math.min(1, 1 - room / EDGE);
    list.current?.scrollToOffset({
      offset: Math.max(0, scrollOffset.get() + heading * pace),
      animated: false,
    });
  }

  return {
    autoscrollThreshold: -1,
    onAnimValInit: (given) => void (values.current = given),
    onRelease: stop,
    onDragBegin() {
      haptics.tick();
      stop();
      step();
    },
  };
}
