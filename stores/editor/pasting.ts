import { entryOf, insertAmount } from '@/core/keypad/press';
import { spliced } from '@/core/lists';
import { changed, isBlank, newLine } from '@/core/model';
import { readExpression, readingContext, type ReadingContext } from '@/core/paste/expression';
import { readList, type PastedLine } from '@/core/paste/list';
import type { Message } from '../notices';
import type { Desk } from './desk';
import type { TypingActions } from './typing';

export interface PasteActions {
  /** A lone amount goes in at the caret, if it can stand there. Anything else becomes lines below the active one. */
  paste(text: string): void;
  /** Sets the active line's expression from free text. False when it is too long. */
  writeExpression(text: string): boolean;
}

export function pasteActions(desk: Desk, typing: TypingActions): PasteActions {
  const { locale, notices, newId } = desk.stores;
  const { getState } = desk.store;

  const context = (): ReadingContext => readingContext(locale.getState().format, getState().calculation);

  function addLines(pasted: readonly PastedLine[]): void {
    const { draft, calculation } = getState();
    const position = draft ? draft.position + Number(!isBlank(draft.line)) : calculation.lines.length;
    const added = pasted.map((fields) => newLine(newId(), fields));
    if (!desk.saveLines((lines) => spliced(lines, position, 0, added))) return;
    if (draft) desk.edit(added[added.length - 1]);

    const ids = new Set(added.map((line) => line.id));
    const waiting = added.filter((line) => !line.expression).length;
    const messages: Message[] = [{ key: 'pasted', values: { count: added.length } }];
    if (waiting) messages.push({ key: 'needAmount', values: { count: waiting } });
    notices.tell(messages, () => desk.saveLines((lines) => lines.filter((line) => !ids.has(line.id))));
  }

  return {
    paste(text) {
      const read = readList(text, context());
      if ('refusal' in read) return notices.tell({ key: read.refusal, values: read });
      const { draft } = getState();
      const isLoneAmount = read.length === 1 && !read[0].name && !read[0].checked;
      const entry = draft && isLoneAmount ? insertAmount(draft.entry, read[0].expression) : 'refused';
      if (entry === 'refused') addLines(read);
      else typing.setEntry(entry);
    },
    writeExpression(text) {
      const draft = desk.resume();
      const entry = entryOf(readExpression(text, context()), '');
      // The text is saved as it stands: a field shows no faint bracket, so an unclosed one is an error there.
      return (
        entry !== 'tooLong' &&
        desk.saveDraft({
          ...draft,
          entry,
          cleared: null,
          line: changed(draft.line, { expression: entry.text }),
        })
      );
    },
  };
}
