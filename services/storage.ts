import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { CachedEntitlement, Calculation, Settings } from '@/core/model';
import { CALCULATION_FORMAT, ENTITLEMENT_FORMAT, SETTINGS_FORMAT } from '@/core/stored/formats';
import { decode, encode, type Format } from '@/core/stored/record';

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiGet' | 'setItem' | 'removeItem'
>;
export type LoadFault = 'corrupt' | 'newer' | 'unreadable';

export interface Loaded {
  readonly calculations: readonly Calculation[];
  readonly settings?: Settings;
  readonly entitlement?: CachedEntitlement;
  readonly faults: readonly LoadFault[];
}

export interface AppStorage {
  /** Never rejects: what can be opened is, and the rest is named in `faults`. */
  load(): Promise<Loaded>;
  saveCalculation(calculation: Calculation): Promise<void>;
  removeCalculation(id: string): Promise<void>;
  saveSettings(settings: Settings): Promise<void>;
  saveEntitlement(entitlement: CachedEntitlement): Promise<void>;
}

export const CALCULATION_KEY = 'sumtick:v1:calculation:';
const SETTINGS_KEY = 'sumtick:v1:settings';
const ENTITLEMENT_KEY = 'sumtick:v1:entitlement';
const BACKUP_KEY = 'sumtick:backup:';
const NEWER_KEY = /^sumtick:v(?!1:)\d+:/;

export function createStorage(device: KeyValueStore, newId: () => string): AppStorage {
  /** Keys whose value could not be opened and is still in place. They are not written until the next launch. */
  const untouchable = new Set<string>();
  const faults = new Set<LoadFault>();

  function leave(key: string, fault: LoadFault): undefined {
    untouchable.add(key);
    faults.add(fault);
  }

  async function read(keys: readonly string[]): Promise<Map<string, string | null | undefined>> {
    try {
      return new Map(await device.multiGet(keys));
    } catch {
      // One bad row fails a whole multiGet.
      const texts = await Promise.all(
        keys.map((key) => device.getItem(key).catch(() => leave(key, 'unreadable'))),
      );
      return new Map(keys.map((key, index) => [key, texts[index]]));
    }
  }

  async function moveToBackup(key: string, text: string): Promise<void> {
    try {
      await device.setItem(`${BACKUP_KEY}${newId()}:${key}`, text);
      await device.removeItem(key);
      faults.add('corrupt');
    } catch {
      leave(key, 'unreadable');
    }
  }

  async function load(): Promise<Loaded> {
    const allKeys = await device.getAllKeys().catch(() => {
      faults.add('unreadable');
      return [];
    });
    if (allKeys.some((key) => NEWER_KEY.test(key))) faults.add('newer');
    const calculationKeys = allKeys.filter((key) => key.startsWith(CALCULATION_KEY));
    const texts = await read([SETTINGS_KEY, ENTITLEMENT_KEY, ...calculationKeys]);

    const backups: Promise<void>[] = [];
    function open<T>(key: string, format: Format<T>): T | undefined {
      const text = texts.get(key);
      if (typeof text !== 'string') return;
      const decoded = decode(format, text);
      if (!decoded.fault) return decoded.value;
      if (decoded.fault === 'newer') leave(key, 'newer');
      else backups.push(moveToBackup(key, text));
    }

    const settings = open(SETTINGS_KEY, SETTINGS_FORMAT);
    const entitlement = open(ENTITLEMENT_KEY, ENTITLEMENT_FORMAT);
    const calculations = calculationKeys.flatMap((key) => {
      const calculation = open(key, CALCULATION_FORMAT);
      // The key decides the id, so that a record is only ever saved over itself.
      return calculation ? { ...calculation, id: key.slice(CALCULATION_KEY.length) } : [];
    });
    await Promise.all(backups);
    return { calculations, settings, entitlement, faults: [...faults] };
  }

  async function write<T>(key: string, format: Format<T>, value: T): Promise<void> {
    if (!untouchable.has(key)) await device.setItem(key, encode(format, value));
  }

  return {
    load,
    saveCalculation: (calculation) =>
      write(CALCULATION_KEY + calculation.id, CALCULATION_FORMAT, calculation),
    removeCalculation: (id) => device.removeItem(CALCULATION_KEY + id),
    saveSettings: (settings) => write(SETTINGS_KEY, SETTINGS_FORMAT, settings),
    saveEntitlement: (entitlement) => write(ENTITLEMENT_KEY, ENTITLEMENT_FORMAT, entitlement),
  };
}
