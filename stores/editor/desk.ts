import { createStore, type StoreApi } from 'zustand/vanilla';
import { spliced } from '@/core/lists';
import { isBlank, newLine, type Calculation, type Line } from '@/core/model';
import type { Stores } from '..';
import { positionOf, viewOf, type Draft, type EditorView, type Place } from './view';

/** Which keyboard is up: the app's, the system's for a line's name or the title, or neither. */
export type Input = 'keypad' | 'name' | 'title' | 'none';

export interface EditorState extends EditorView {
  readonly input: Input;
}

/** What the Editor's actions work on: its state, which line is being edited, and how that line is saved. */
export interface Desk {
  readonly stores: Stores;
  readonly store: StoreApi<EditorState>;
  /** Follows the library until the returned function is called. */
  connect(): () => void;
  edit(line: Line, caret?: number): Draft;
  startLine(place?: Place): Draft;
  /** The draft; failing that the line last left, the first that awaits its amount, or a new one at the end. */
  resume(): Draft;
  leave(): void;
  /** Both are false, and change nothing, when a limit refuses the edit. */
  saveDraft(draft: Draft): boolean;
  saveLines(change: (lines: readonly Line[]) => readonly Line[]): boolean;
}

export function createDesk(stores: Stores, opened: Calculation): Desk {
  const { library, locale, newId } = stores;
  const store = createStore<EditorState>(() => ({
    ...viewOf(opened, null, locale.getState().format),
    input: 'none',
  }));
  const { getState } = store;
  let lastLeft: Draft | null = null;
  let isSavingDraft = false;

  // Read from the library each time: an Undo can come after this Editor has closed, and a delete before.
  const current = (): Calculation => library.find(opened.id) ?? getState().calculation;
  const show = (draft: Draft | null): void =>
    store.setState(viewOf(current(), draft, locale.getState().format, getState()));
  const saveLines: Desk['saveLines'] = (change) =>
    library.update(opened.id, { lines: change(current().lines) });

  function begin(line: Line, { position, row }: Place, caret: number): Draft {
    const draft = {
      line,
      original: line,
      entry: { text: line.expression, caret },
      cleared: null,
      position,
      row,
    };
    lastLeft = null;
    show(draft);
    return draft;
  }

  const edit: Desk['edit'] = (line, caret = line.expression.length) =>
    begin(
      line,
      { position: positionOf(current().lines, line.id), row: positionOf(getState().rows, line.id) },
      caret,
    );

  const startLine: Desk['startLine'] = (place) => {
    const end = current().lines.length;
    return begin(newLine(newId()), place ?? { position: end, row: end }, 0);
  };

  return {
    stores,
    store,
    edit,
    startLine,
    saveLines,
    connect: () =>
      library.subscribe(() => {
        if (!isSavingDraft && current() !== getState().calculation) show(getState().draft);
      }),
    resume() {
      const { draft, rows } = getState();
      if (draft) return draft;
      if (lastLeft && isBlank(lastLeft.line)) return startLine(lastLeft);
      const last = rows.find((line) => line.id === lastLeft?.line.id);
      if (last) return edit(last, lastLeft?.entry.caret);
      const waiting = rows.find((line) => !line.expression);
      return waiting ? edit(waiting) : startLine();
    },
    leave() {
      lastLeft = getState().draft ?? lastLeft;
      show(null);
    },
    saveDraft(draft) {
      const old = getState().draft?.line ?? draft.original;
      const needsSaving = draft.line !== old && !(isBlank(draft.line) && isBlank(old));
      isSavingDraft = true;
      const accepted =
        !needsSaving ||
        saveLines((lines) =>
          spliced(lines, draft.position, isBlank(old) ? 0 : 1, isBlank(draft.line) ? [] : [draft.line]),
        );
      isSavingDraft = false;
      if (accepted) show(draft);
      return accepted;
    },
  };
}
