import type { StoreApi } from 'zustand/vanilla';
import type { Calculation, Line } from '@/core/model';
import type { Stores } from '..';
import type { CalculationEdit } from '../library';
import { createDesk, type EditorState } from './desk';
import { lineActions, type LineActions } from './lines';
import { pasteActions, type PasteActions } from './pasting';
import { typingActions, type TypingActions } from './typing';

export type { EditorState };

/** One open calculation. Every edit goes straight to the library, which stays the only copy. */
export interface Editor extends StoreApi<EditorState>, TypingActions, LineActions, PasteActions {
  connect(): () => void;
  update(edit: Omit<CalculationEdit, 'lines'>): void;
  /** Makes `line` the active line, whichever keyboard is up. */
  select(line: Line): void;
  addLine(): void;
  /** Raises a keyboard on the active line, or on the one last left. */
  show(input: 'keypad' | 'name'): void;
  /** Leaves the line, and lowers its keyboard or gives way to the title's. */
  hide(input?: 'title'): void;
}

export function createEditor(stores: Stores, calculation: Calculation, isNew: boolean): Editor {
  const desk = createDesk(stores, calculation);
  const typing = typingActions(desk);
  const editor: Editor = {
    ...desk.store,
    ...typing,
    ...lineActions(desk),
    ...pasteActions(desk, typing),
    connect: desk.connect,
    update: (edit) => void stores.library.update(calculation.id, edit),
    select(line) {
      if (line.id !== desk.store.getState().draft?.line.id) desk.edit(line);
    },
    addLine() {
      desk.startLine();
      editor.show('keypad');
    },
    show(input) {
      desk.resume();
      desk.store.setState({ input });
    },
    hide(input) {
      desk.leave();
      desk.store.setState({ input: input ?? 'none' });
    },
  };
  if (isNew) editor.show('keypad');
  return editor;
}
