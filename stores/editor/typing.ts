import { closeBrackets } from '@/core/expression/unfinished';
import { typeKey, type TypedEntry } from '@/core/keypad/hardware';
import { press, type EditKey, type Entry, type Refusal } from '@/core/keypad/press';
import { changed, isBlank } from '@/core/model';
import type { Desk } from './desk';
import { positionOf } from './view';

/** What the keys do. Each that can be refused says whether it was taken. */
export interface TypingActions {
  press(key: EditKey): boolean;
  /** A held ⌫, which stops at the start of the line. */
  repeatBackspace(): boolean;
  /** A hardware key, named as in `KeyboardEvent.key`. */
  type(name: string): boolean;
  /** C: clears the expression, or brings back what it has just cleared. */
  clear(): boolean;
  enter(): boolean;
  /** Return in the name field. */
  finishName(): void;
  /** To the line above or below. */
  step(by: -1 | 1): boolean;
  moveCaret(caret: number): void;
  setEntry(entry: TypedEntry | Refusal): boolean;
}

export function typingActions(desk: Desk): TypingActions {
  const { getState, setState } = desk.store;
  const draftRow = (): number => {
    const { line } = desk.resume();
    return positionOf(getState().rows, line.id);
  };

  function setEntry(entry: TypedEntry | Refusal, cleared: Entry | null = null): boolean {
    const draft = desk.resume();
    if (typeof entry !== 'string') {
      return desk.saveDraft({
        ...draft,
        entry,
        cleared,
        line: changed(draft.line, { expression: closeBrackets(entry.text) }),
      });
    }
    if (entry === 'tooLong') desk.stores.notices.tell('tooLong');
    return false;
  }

  function step(by: -1 | 1): boolean {
    const row = draftRow();
    const neighbour = getState().rows[row + by];
    if (neighbour) desk.edit(neighbour);
    return Boolean(neighbour);
  }

  function pressKey(key: EditKey): boolean {
    const { line, entry } = desk.resume();
    return key === 'backspace' && isBlank(line) ? step(-1) || step(1) : setEntry(press(entry, key));
  }

  function startLineBelow(): boolean {
    const { line, position } = desk.resume();
    if (!isBlank(line)) desk.startLine({ position: position + 1, row: draftRow() + 1 });
    return !isBlank(line);
  }

  function enter(): boolean {
    const row = draftRow();
    const isBelowWaiting = getState().rows[row + 1]?.expression === '';
    return isBelowWaiting && !isBlank(desk.resume().line) ? step(1) : startLineBelow();
  }

  return {
    step,
    enter,
    press: pressKey,
    setEntry,
    repeatBackspace: () => setEntry(press(desk.resume().entry, 'backspace')),
    type: (name) =>
      setEntry(typeKey(desk.resume().entry, name, desk.stores.locale.getState().format.pattern)),
    moveCaret(caret) {
      const { text } = desk.resume().entry;
      setEntry({ text, caret: Math.min(caret, text.length) });
    },
    clear() {
      const { entry, cleared } = desk.resume();
      return cleared ? setEntry(cleared) : entry.text !== '' && setEntry({ text: '', caret: 0 }, entry);
    },
    finishName() {
      if (!desk.resume().line.expression) startLineBelow();
      else if (enter()) setState({ input: 'keypad' });
    },
  };
}
