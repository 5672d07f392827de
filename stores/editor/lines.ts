import { spliced } from '@/core/lists';
import { changed, type Line } from '@/core/model';
import type { Desk } from './desk';
import { positionOf } from './view';

export interface LineActions {
  /** Changes the line being edited. Repeat is switched on by `enableRepeat`, which keeps the free limit. */
  change(fields: Partial<Omit<Line, 'id' | 'expression' | 'repeatEnabled'> & { repeatEnabled: false }>): void;
  enableRepeat(enabled?: () => void): void;
  labelPerson(index: number, label: string): void;
  deleteLine(): void;
  tick(id: string): void;
  untickAll(): void;
  /** Down the manual order by `steps`, or up when that is negative. */
  move(id: string, steps: number): void;
}

export function lineActions(desk: Desk): LineActions {
  const { library, notices, pro } = desk.stores;
  const savedLines = (): readonly Line[] => desk.store.getState().calculation.lines;

  function change(fields: Partial<Line>): void {
    const { draft } = desk.store.getState();
    if (draft) desk.saveDraft({ ...draft, line: changed(draft.line, fields), cleared: null });
  }

  const setTicks = (ids: ReadonlySet<string>, checked: boolean): boolean =>
    desk.saveLines((lines) => lines.map((line) => (ids.has(line.id) ? changed(line, { checked }) : line)));

  return {
    change,
    enableRepeat(enabled) {
      if (desk.resume().line.repeatEnabled) return enabled?.();
      pro.allow({ kind: 'repeat', library: library.getState().calculations }, () => {
        change({ repeatEnabled: true });
        enabled?.();
      });
    },
    labelPerson(index, label) {
      const old = desk.store.getState().draft?.line.splitLabels ?? [];
      const length = Math.max(old.length, index + 1);
      change({
        splitLabels: Array.from({ length }, (_, person) => (person === index ? label : (old[person] ?? ''))),
      });
    },
    deleteLine() {
      const { draft } = desk.store.getState();
      if (!draft || !savedLines().includes(draft.line)) return desk.leave();
      const { line, position } = draft;
      desk.saveLines((lines) => spliced(lines, position, 1));
      notices.tell('lineDeleted', () =>
        desk.saveLines((lines) =>
          positionOf(lines, line.id) < 0 ? spliced(lines, position, 0, [line]) : lines,
        ),
      );
    },
    tick(id) {
      const line = savedLines().find((saved) => saved.id === id);
      if (line) setTicks(new Set([id]), !line.checked);
    },
    untickAll() {
      const ticked = new Set(savedLines().flatMap((line) => (line.checked ? line.id : [])));
      if (ticked.size && setTicks(ticked, false)) notices.tell('unticked', () => setTicks(ticked, true));
    },
    move(id, steps) {
      const from = positionOf(savedLines(), id);
      const to = from + steps;
      if (from < 0 || from === to || !savedLines()[to]) return;
      desk.saveLines((lines) => spliced(spliced(lines, from, 1), to, 0, [lines[from]]));
    },
  };
}
