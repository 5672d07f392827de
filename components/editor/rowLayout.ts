import type { Line } from '@/core/model';

/** A row with a name and a short expression, and the gap below it. */
const USUAL_HEIGHT = 72;
export const LIST_TOP = 12;

export interface RowLayout {
  /** False when the row is as tall as it was taken to be. */
  measured(id: string, height: number): boolean;
  of(
    rows: ArrayLike<Line> | null | undefined,
    index: number,
  ): { index: number; offset: number; length: number };
}

/**
 * Where each row lies, from the heights measured so far and the usual height for the rest. A virtualised list
 * that is not told this cannot scroll to a row that it has not drawn yet.
 */
export function createRowLayout(): RowLayout {
  const heights = new Map<string, number>();
  const heightOf = (id: string): number => heights.get(id) ?? USUAL_HEIGHT;
  let laidOut: unknown;
  let offsets = [LIST_TOP];

  return {
    measured(id, height) {
      // A screen that is covered measures as nothing in a browser.
      if (height === 0 || height === heightOf(id)) return false;
      heights.set(id, height);
      laidOut = undefined;
      return true;
    },
    of(rows, index) {
      if (rows && rows !== laidOut) {
        offsets = [LIST_TOP];
        for (let row = 0; row < rows.length; row++) offsets.push(offsets[row] + heightOf(rows[row].id));
        laidOut = rows;
      }
      return { index, offset: offsets[index], length: offsets[index + 1] - offsets[index] };
    },
  };
}
