import { safeParse, type GenericSchema } from 'valibot';

export type StoredObject = Readonly<Record<string, unknown>>;

/** How one kind of record is stored. docs/storage.md describes the formats and how to change one. */
export interface Format<T> {
  /** Entry `n` takes a record from version `n + 1` to the next, so the current version is one more than their count. */
  readonly migrations: readonly ((record: StoredObject) => StoredObject)[];
  readonly schema: GenericSchema<unknown, T>;
  readonly compact?: (value: T) => StoredObject;
}

export type Decoded<T> = Readonly<{ value: T; fault?: undefined } | { fault: 'corrupt' | 'newer' }>;

export const encode = <T>(format: Format<T>, value: T): string =>
  JSON.stringify({ version: format.migrations.length + 1, ...(format.compact?.(value) ?? value) });

export function decode<T>({ migrations, schema }: Format<T>, text: string): Decoded<T> {
  try {
    const { version, ...record } = JSON.parse(text);
    if (!Number.isInteger(version) || version < 1) return { fault: 'corrupt' };
    if (version > migrations.length + 1) return { fault: 'newer' };
    const parsed = safeParse(
      schema,
      migrations.slice(version - 1).reduce((older, migrate) => migrate(older), record),
    );
    return parsed.success ? { value: parsed.output } : { fault: 'corrupt' };
  } catch {
    return { fault: 'corrupt' };
  }
}
