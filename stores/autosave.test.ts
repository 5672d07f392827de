import { newLine } from '@/core/model';
import { tallyOf, total } from '@/core/tally';
import fixture from '@/test/fixtures/storage-v1.json';
import { createPhone, expressionsOf, libraryOf, openEditor, toldOf } from '@/test/support/phone';

const TRIP = 'sumtick:v1:calculation:trip';
let phone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = createPhone();
  phone.storeFault = 'offline';
  for (const [key, record] of Object.entries(fixture)) phone.values.set(key, JSON.stringify(record));
});
afterEach(() => jest.clearAllTimers());

const namesOf = (stores) => libraryOf(stores).map(({ name }) => name);

test('version 1 opens whole, and opening it writes nothing', async () => {
  const stores = await phone.launch();
  const trip = stores.library.find('trip');
  expect({ version: 1, ...trip }).toMatchObject(fixture[TRIP]);
  expect(trip.lines[2]).toMatchObject({
    name: '',
    checked: false,
    repeatCount: 12,
    repeatPeriod: 'month',
    splitPeople: 2,
  });
  expect(total(tallyOf(trip.lines), 2)).toBe('364.80');
  expect(stores.library.find('pack')).toMatchObject({
    unit: 'kg',
    currencyCode: null,
    progressMode: 'count',
    lineSort: 'manual',
  });
  expect({ version: 1, ...stores.settings.getState() }).toEqual(fixture['sumtick:v1:settings']);
  expect({ version: 1, ...stores.pro.getState().entitlement }).toEqual(fixture['sumtick:v1:entitlement']);
  await stores.saveNow();
  expect([phone.writes, toldOf(stores)]).toEqual([[], []]);
});

test('edits are written 500 ms after the last, to their own record alone', async () => {
  const stores = await phone.launch();
  const editor = openEditor(stores, stores.library.find('trip'));
  for (const key of '47.2') {
    editor.keys(key);
    await jest.advanceTimersByTimeAsync(499);
  }
  expect(phone.writes).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(phone.writes).toEqual([TRIP]);
});

test('a corrupt value moves to a backup key', async () => {
  phone.values.set(TRIP, '{"version":1,"na');
  const stores = await phone.launch();
  expect([namesOf(stores), toldOf(stores)]).toEqual([['Hiking pack'], ['corrupt']]);
  expect([...phone.values].filter(([key]) => key.includes(TRIP))).toEqual([
    [expect.stringMatching(/^sumtick:backup:/), '{"version":1,"na'],
  ]);
  expect(toldOf(await phone.launch())).toEqual([]);
});

test('a corrupt value stays where it is when its backup cannot be written', async () => {
  phone.values.set(TRIP, '{');
  phone.fails = (operation, key) => operation === 'write' && key.includes('backup');
  expect(toldOf(await phone.launch())).toEqual(['unreadable']);
  expect(phone.values.get(TRIP)).toBe('{');
});

test.each([
  ['a calculation that cannot be read', () => (phone.fails = (_, key) => key === TRIP), 'unreadable', 1],
  ['keys that cannot be listed', () => (phone.fails = (operation) => operation === 'list'), 'unreadable', 0],
  ['a newer record', () => phone.values.set(TRIP, '{"version":2}'), 'newer', 1],
  ['a newer key', () => phone.values.set('sumtick:v2:calculation:x', '?'), 'newer', 2],
])('%s is left untouched and reported', async (_, spoil, fault, opened) => {
  spoil();
  const before = Object.fromEntries(phone.values);
  const stores = await phone.launch();
  expect([libraryOf(stores).length, toldOf(stores)]).toEqual([opened, [fault]]);
  phone.fails = () => false;
  openEditor(stores).keys('5');
  await stores.saveNow();
  expect(phone.writes).toHaveLength(1);
  expect(Object.fromEntries(phone.values)).toMatchObject(before);
});

test('settings that cannot be read are not written over with defaults', async () => {
  phone.fails = (operation) => operation === 'read';
  await (await phone.launch()).saveNow();
  phone.fails = () => false;
  expect((await phone.launch()).settings.getState().language).toBe('de');
});

test('a failed write is told once, holds up no other, and is retried', async () => {
  const stores = await phone.launch();
  const told = jest.fn();
  stores.notices.subscribe(told);
  phone.fails = (_, key) => key === TRIP;
  stores.library.update('trip', { name: 'Porto' });
  stores.library.update('pack', { name: 'Day pack' });
  await jest.advanceTimersByTimeAsync(10_000);
  expect([toldOf(stores), told.mock.calls.length, phone.writes.length]).toEqual([['saveFailed'], 1, 1]);
  phone.fails = () => false;
  await jest.advanceTimersByTimeAsync(3000);
  expect(namesOf(await phone.launch())).toEqual(['Porto', 'Day pack']);
});

test('a slow write is not overtaken by a later one', async () => {
  const stores = await phone.launch();
  const delays = [2000, 10];
  phone.fails = () => new Promise((resolve) => setTimeout(resolve, delays.shift()));
  for (const name of ['First', 'Second']) {
    stores.library.update('trip', { name });
    await jest.advanceTimersByTimeAsync(600);
  }
  await jest.advanceTimersByTimeAsync(5000);
  expect(JSON.parse(phone.values.get(TRIP)).name).toBe('Second');
});

test('an app that is ended between two writes keeps the first, and the second’s old state', async () => {
  const stores = await phone.launch();
  stores.library.update('trip', { name: 'Porto' });
  stores.library.update('pack', { name: 'Day pack' });
  phone.fails = () => phone.writes.length === 1 && new Promise(() => {});
  await jest.advanceTimersByTimeAsync(500);
  phone.fails = () => false;
  expect(namesOf(await phone.launch())).toEqual(['Porto', 'Hiking pack']);
});

test('300 calculations of 25 lines, over 2 MB together, all open', async () => {
  const stores = await phone.launch();
  const lines = Array.from({ length: 25 }, (_, id) =>
    newLine(String(id), { name: '家'.repeat(60), expression: '1'.repeat(99) }),
  );
  for (let count = 0; count < 300; count++) stores.library.update(stores.library.create().id, { lines });
  await stores.saveNow();
  expect(Buffer.byteLength([...phone.values.values()].join())).toBeGreaterThan(2_000_000);
  expect(libraryOf(await phone.launch()).filter((one) => one.lines.length === 25)).toHaveLength(300);
});

test('an edit past 1.5 MB is refused whole, and what came before it opens', async () => {
  const stores = await phone.launch();
  const editor = openEditor(stores);
  while (!toldOf(stores).length) {
    editor.keys('\n1');
    editor.change({ splitLabels: Array(100).fill('家'.repeat(60)) });
  }
  await stores.saveNow();
  expect(toldOf(stores)).toEqual(['tooLarge']);
  expect(editor.saved().lines.at(-1).splitLabels).toEqual([]);
  const bytes = Buffer.byteLength(phone.values.get(phone.writes[0]));
  expect([bytes > 1_480_000, bytes <= 1_500_000]).toEqual([true, true]);
  expect(expressionsOf((await phone.launch()).library.find(editor.saved().id))).toEqual(
    expressionsOf(editor.saved()),
  );
});
