import { createFakeStore } from '@/dev/fakeStore';
import { openStores } from '@/stores';
import { createEditor } from '@/stores/editor';

/** AsyncStorage with Android's limits. `fails(operation, key)` makes a call reject. */
function androidStorage(values, fails = () => false, onWrite = () => {}) {
  async function attempt(operation, key) {
    if (await fails(operation, key)) throw new Error(`${operation} failed`);
  }
  const storage = {
    async getAllKeys() {
      await attempt('list');
      return [...values.keys()];
    },
    async getItem(key) {
      await attempt('read', key);
      if (Buffer.byteLength(values.get(key) ?? '') > 2_000_000) throw new Error('Row too big');
      return values.get(key) ?? null;
    },
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    async setItem(key, value) {
      await attempt('write', key);
      values.set(key, value);
      onWrite(key);
    },
    async removeItem(key) {
      await attempt('write', key);
      values.delete(key);
      onWrite(key);
    },
  };
  return storage;
}

/** A phone whose storage, clock and app store outlive the app. Each `launch` ends the one before, unsaved work and all. */
export function createPhone() {
  let [ids, launches] = [0, 0];
  const phone = {
    values: new Map(),
    writes: [],
    fails: () => false,
    storeFault: null,
    time: Date.UTC(2027, 0, 7, 12),
    async launch(overrides) {
      const turn = ++launches;
      const stores = await openStores({
        keyValues: androidStorage(
          phone.values,
          async (...call) => (await phone.fails(...call)) || turn !== launches,
          (key) => phone.writes.push(key),
        ),
        billing: phone.billing,
        prefersDark: false,
        deviceLocales: () => [{ languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' }],
        now: () => ++phone.time,
        newId: () => `id${++ids}`,
        ...overrides,
      });
      await stores.catchUp();
      return stores;
    },
  };
  phone.billing = createFakeStore(androidStorage(new Map()), {
    fault: () => phone.storeFault,
    now: () => phone.time,
  });
  return phone;
}

/** The Editor of a calculation, or of a new one. `keys` types as a hardware keyboard, with a line break for ↵. */
export function openEditor(stores, calculation) {
  const editor = createEditor(stores, calculation ?? stores.library.create(), !calculation);
  return {
    ...editor,
    close: editor.connect(),
    keys: (text) => [...text].forEach((key) => (key === '\n' ? editor.enter() : editor.type(key))),
    saved: () => editor.getState().calculation,
  };
}

export const expressionsOf = ({ lines }) => lines.map((line) => line.expression);
export const libraryOf = (stores) => stores.library.getState().calculations;
export const toldOf = (stores) =>
  stores.notices.getState().latest?.messages.map((message) => message.key ?? message) ?? [];
export const undo = (stores) => stores.notices.getState().latest.undo();
