/** Random user actions, restarts and storage faults, against a model of what the user did and of what was saved. */
import * as fc from 'fast-check';
import { createPhone, libraryOf, openEditor, undo } from '@/test/support/phone';

const contentOf = ({ name, lines }) => ({
  name,
  lines: lines.map((line) => [line.name, line.expression, line.checked]),
});

/** Each does something in the Editor, and the same to the model's `{ name, lines }`. */
const EDITS = {
  type(editor, { lines }, n) {
    editor.addLine();
    editor.keys(`${n}*(2`);
    lines.push(['', `${n}*(2)`, false]);
  },
  paste(editor, { lines }, n) {
    editor.paste(`- 家賃 ${n}\n[x] Tea`);
    lines.push(['家賃', `${n}`, false], ['Tea', '', true]);
  },
  rename(editor, model, n) {
    model.name = `List "${n}"`;
    editor.update({ name: model.name });
  },
  tick(editor, { lines }, n) {
    editor.tick(editor.saved().lines[n % lines.length].id);
    lines[n % lines.length][2] = !lines[n % lines.length][2];
  },
  moveToTop(editor, { lines }, n) {
    editor.move(editor.saved().lines[n % lines.length].id, -(n % lines.length));
    lines.unshift(...lines.splice(n % lines.length, 1));
  },
  deleteLine(editor, { lines }, n, stores) {
    editor.select(editor.saved().lines[n % lines.length]);
    editor.deleteLine();
    if (n % 3) lines.splice(n % lines.length, 1);
    else undo(stores);
  },
};

async function play(actions) {
  const phone = createPhone();
  let stores = await phone.launch();
  let open = {};
  const saved = {};

  async function save(write) {
    phone.writes.length = 0;
    await write();
    for (const [, id] of phone.writes.map((key) => key.split(':calculation:')))
      if (id) saved[id] = JSON.stringify(open[id]);
  }

  async function restart() {
    stores = await phone.launch();
    open = Object.fromEntries(
      libraryOf(stores).map((calculation) => [calculation.id, contentOf(calculation)]),
    );
    const readable = Object.keys(saved).filter(
      (id) => saved[id] && !phone.fails('list') && !phone.fails('read', id),
    );
    expect(open).toEqual(Object.fromEntries(readable.map((id) => [id, JSON.parse(saved[id])])));
  }

  for (const [action, n] of actions) {
    const calculation = libraryOf(stores)[n % libraryOf(stores).length];
    if (action === 'wait') await save(() => jest.advanceTimersByTimeAsync(n * 4));
    else if (action === 'background') await save(stores.saveNow);
    else if (action === 'restart') await restart();
    else if (action === 'heal') phone.fails = () => false;
    else if (action === 'break')
      phone.fails = (operation, key = '0') =>
        operation === ['write', 'read', 'write', 'list'][n % 4] && (key.at(-1) * n) % 3 === 0;
    else if (action === 'create' || !calculation)
      open[stores.library.create().id] = { name: libraryOf(stores)[0].name, lines: [] };
    else if (action === 'duplicate') {
      const { name, lines } = open[calculation.id];
      if (name.length < 50)
        stores.library.duplicate(
          calculation,
          ({ id }) => (open[id] = { name: `${name} (copy)`, lines: lines.map((line) => [...line]) }),
        );
    } else if (action === 'remove') {
      stores.library.remove(calculation.id);
      if (n % 2) delete open[calculation.id];
      else undo(stores);
    } else {
      const editor = openEditor(stores, calculation);
      EDITS[calculation.lines.length ? action : 'type'](editor, open[calculation.id], n, stores);
      editor.close();
    }
  }

  const meant = open;
  phone.fails = () => false;
  await save(() => jest.advanceTimersByTimeAsync(5000));
  await restart();
  expect(open).toMatchObject(meant);
}

test('through 12,000 random actions, whatever was saved always comes back', async () => {
  jest.useFakeTimers();
  const action = fc.constantFrom(
    ...Object.keys(EDITS),
    'create',
    'duplicate',
    'remove',
    'wait',
    'wait',
    'background',
    'restart',
    'break',
    'heal',
  );
  const session = fc.array(fc.tuple(action, fc.nat(999)), { minLength: 200, maxLength: 200 });
  await fc.assert(
    fc.asyncProperty(fc.noBias(session), play).afterEach(() => jest.clearAllTimers()),
    { numRuns: 60, endOnFailure: true },
  );
});
