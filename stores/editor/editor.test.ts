import * as fc from 'fast-check';
import { isBlank } from '@/core/model';
import { tallyOf, total } from '@/core/tally';
import { createPhone, expressionsOf, openEditor, toldOf, undo } from '@/test/support/phone';

let stores, editor;

beforeEach(async () => {
  jest.useFakeTimers();
  stores = await createPhone().launch();
  editor = openEditor(stores);
});
afterEach(() => jest.clearAllTimers());

const expressions = () => expressionsOf(editor.saved());
const rowNames = () => editor.getState().rows.map((line) => line.name);
const selectRow = (row) => editor.select(editor.getState().rows[row]);

test('↵ goes to a line below that awaits its amount, starts one otherwise, and does nothing on a blank line', () => {
  editor.paste('Tea\nRice\nOats 9');
  selectRow(0);
  editor.keys('1\n2\n\n\n3');
  expect(expressions()).toEqual(['1', '2', '3', '9']);
});

test('Return in a name starts the next name, or acts as ↵ after an amount', () => {
  editor.show('name');
  editor.change({ name: 'Tea' });
  editor.finishName();
  expect([editor.getState().input, rowNames()]).toEqual(['name', ['Tea', '']]);
  editor.keys('5');
  editor.finishName();
  expect([editor.getState().input, rowNames()]).toEqual(['keypad', ['Tea', '', '']]);
});

test('looking around, and a blank line, leave a calculation as it was', () => {
  editor.keys('5');
  const before = editor.saved();
  editor = openEditor(stores, before);
  selectRow(0);
  editor.press('left');
  editor.enter();
  editor.hide();
  editor.untickAll();
  editor.update({ name: before.name, lineSort: 'manual' });
  expect(editor.saved()).toBe(before);
});

test('a row stays put while it is edited, and sorting keeps the manual order', () => {
  editor.paste('Tea 1\nRice 5');
  editor.hide();
  editor.update({ lineSort: 'value' });
  selectRow(1);
  editor.keys('00');
  editor.tick(editor.getState().rows[0].id);
  expect(rowNames()).toEqual(['Rice', 'Tea']);
  editor.hide();
  expect([rowNames(), expressions()]).toEqual([
    ['Tea', 'Rice'],
    ['100', '5'],
  ]);
});

test('a pasted amount goes in at the caret, but never joins a number', () => {
  editor.keys('3*');
  editor.paste('$2.49');
  editor.paste('34');
  expect(expressions()).toEqual(['3*2.49', '34']);
});

test('a paste past 2,000 lines is refused whole', () => {
  editor.keys('1');
  editor.paste('2\n'.repeat(2000));
  expect([expressions(), toldOf(stores)]).toEqual([['1'], ['tooManyLines']]);
});

test('Untick all can be undone, even after the Editor has been reopened', () => {
  editor.paste('[x] Tea 1\nRice 5');
  editor.untickAll();
  editor.close();
  editor = openEditor(stores, editor.saved());
  editor.keys('7');
  expect(editor.saved().lines.map((line) => line.checked)).toEqual([false, false, false]);
  undo(stores);
  expect(editor.saved().lines.map((line) => line.checked)).toEqual([true, false, false]);
});

test('through any actions, the rows are the saved lines and at most one blank, and the total is theirs', () => {
  const pick = (n) => editor.getState().rows[n % editor.getState().rows.length];
  const actions = [
    (n) => editor.keys('1/(3+.%'[n % 7]),
    (n) => editor.keys(`${n}\n`),
    () => editor.press('backspace'),
    () => editor.clear(),
    () => editor.hide(),
    () => editor.addLine(),
    () => editor.deleteLine(),
    (n) => editor.step(n % 2 ? 1 : -1),
    (n) => editor.paste(`Tea ${n}\nRice`),
    (n) => pick(n) && editor.select(pick(n)),
    (n) => editor.tick(pick(n)?.id),
    (n) => editor.move(pick(n)?.id, 1),
    (n) => editor.change({ name: n % 2 ? '' : 'Oats' }),
    (n) => editor.update({ lineSort: ['manual', 'name', 'value', 'checkedLast'][n % 4] }),
    () => stores.notices.getState().latest?.undo?.(),
  ];
  const idsOf = (lines) => [...new Set(lines.filter(Boolean).map((line) => line.id))].sort();
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(actions.length - 1), fc.nat(99)), { maxLength: 60, size: 'max' }),
      (steps) => {
        editor.close();
        editor = openEditor(stores);
        for (const [action, n] of steps) {
          actions[action](n);
          const { rows, draft, calculation } = editor.getState();
          expect(rows.map((line) => line.id).sort()).toEqual(idsOf([...calculation.lines, draft?.line]));
          expect(calculation.lines.some(isBlank)).toBe(false);
        }
        editor.hide();
        expect(total(editor.getState().tally, 6)).toBe(total(tallyOf([...editor.saved().lines]), 6));
      },
    ),
  );
});
