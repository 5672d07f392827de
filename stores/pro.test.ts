import { usableTheme } from '@/core/locks';
import { NO_ENTITLEMENT } from '@/core/model';
import { createPhone, libraryOf, openEditor, toldOf, undo } from '@/test/support/phone';

const DAY = 86_400_000;
let phone, stores;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = createPhone();
  stores = await phone.launch();
});
afterEach(() => jest.clearAllTimers());

const isPro = () => stores.pro.getState().entitlement.isPro;
const paywallReason = () => stores.pro.getState().paywall?.reason;
const repeating = () =>
  libraryOf(stores).flatMap(({ lines }) => lines.filter((line) => line.repeatEnabled)).length;

function withRepeats(count) {
  const editor = openEditor(stores);
  for (let line = 0; line < count; line++) {
    editor.keys('\n10');
    editor.enableRepeat();
  }
  return editor;
}

test.each([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
  ['offline', 'failed'],
])('a purchase under "%s" changes nothing', async (fault, message) => {
  const before = stores.pro.getState();
  phone.storeFault = fault;
  await stores.pro.buy('yearly');
  expect([stores.pro.getState(), toldOf(stores)]).toEqual([before, [message]]);
});

test('without an adapter there are no prices, and purchases fail', async () => {
  stores = await phone.launch({ billing: undefined });
  await stores.pro.restore();
  expect([await stores.pro.products(), toldOf(stores)]).toEqual([[], ['failed']]);
});

test('a double tap buys once', async () => {
  const purchase = jest.spyOn(phone.billing, 'purchase');
  await Promise.all([stores.pro.buy('monthly'), stores.pro.buy('monthly')]);
  expect([purchase.mock.calls, isPro()]).toEqual([[['monthly']], true]);
});

test('restore finds a purchase made elsewhere, or says that there is none', async () => {
  await stores.pro.restore();
  expect([isPro(), toldOf(stores)]).toEqual([false, ['nothingToRestore']]);
  await phone.billing.purchase('yearly');
  await stores.pro.restore();
  expect([isPro(), toldOf(stores)]).toEqual([true, ['restored']]);
});

test('a slow check does not undo a purchase', async () => {
  let answer;
  jest
    .spyOn(phone.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const checking = stores.pro.check();
  await stores.pro.buy('monthly');
  answer(NO_ENTITLEMENT);
  await checking;
  expect(isPro()).toBe(true);
});

test('weeks offline keep Pro, and the store’s answer ends it', async () => {
  await stores.pro.buy('monthly');
  await stores.saveNow();
  phone.time += 70 * DAY;
  phone.storeFault = 'offline';
  stores = await phone.launch();
  expect(usableTheme('dark3', isPro())).toBe('dark3');
  phone.storeFault = null;
  await stores.catchUp();
  expect([usableTheme('dark3', isPro()), usableTheme('light2', isPro())]).toEqual(['dark1', 'light1']);
});

test('after a lapse five repeat lines keep working and can be undeleted, but a sixth is locked', async () => {
  await stores.pro.buy('monthly');
  const editor = withRepeats(5);
  phone.time += 40 * DAY;
  await stores.catchUp();

  editor.enableRepeat(() => editor.change({ repeatCount: 3 }));
  editor.deleteLine();
  undo(stores);
  stores.library.remove(editor.saved().id);
  undo(stores);
  expect([isPro(), repeating(), editor.saved().lines[4].repeatCount, paywallReason()]).toEqual([
    false,
    5,
    3,
    undefined,
  ]);
  withRepeats(1);
  expect([repeating(), paywallReason()]).toEqual([5, 'repeat']);
});

test('a duplicate past the limit waits for a purchase', async () => {
  const original = withRepeats(2).saved();
  stores.library.duplicate(original);
  expect(paywallReason()).toBe('duplicate');
  stores.pro.paywallClosed();
  expect(repeating()).toBe(2);

  stores.library.duplicate(original);
  await stores.pro.buy('yearly');
  stores.pro.paywallClosed();
  expect(repeating()).toBe(4);
});

test('a duplicate with no repeat lines is free at the limit, and its name is made to fit', () => {
  withRepeats(3);
  const original = { ...stores.library.create(), name: `${'n'.repeat(52)}🍋🍋🍋🍋` };
  stores.library.duplicate(original);
  expect(libraryOf(stores)[0].name).toBe(`${'n'.repeat(52)} (copy)`);
  expect(libraryOf(stores)[0].createdAt).toBeGreaterThan(original.createdAt);
});
