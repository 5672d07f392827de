import type { View } from 'react-native';

export type Point = Readonly<{ pageX: number; pageY: number }>;

/** How far above or below the text a tap still counts as being in it. */
const REACH = 6;

/** The caret position nearest to a tap, given each character's view. Null when the tap was not in the text. */
export async function caretAt(
  { pageX, pageY }: Point,
  cells: ReadonlyMap<number, View>,
): Promise<number | null> {
  const candidates = await Promise.all(
    [...cells].map(
      ([index, cell]) =>
        new Promise<{ caret: number; distance: number }>((resolve) =>
          cell.measure((_x, _y, width, height, left, top) => {
            const across = Math.max(left - pageX, pageX - left - width, 0);
            const down = Math.max(top - pageY, pageY - top - height, 0);
            // The row of text that was tapped wins over a nearer character in the row beside it.
            const distance = down <= REACH ? down * 1000 + across : Infinity;
            resolve({ caret: pageX < left + width / 2 ? index : index + 1, distance });
          }),
        ),
    ),
  );
  const nearest = candidates
    .filter(({ distance }) => distance < Infinity)
    .sort((a, b) => a.distance - b.distance);
  return nearest.at(0)?.caret ?? null;
}
