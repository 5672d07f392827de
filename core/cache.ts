type Computation<K, V, Rest extends unknown[]> = (key: K, ...rest: Rest) => V;

/** `compute`, run once for each first argument. */
export function cached<K, V, Rest extends unknown[]>(
  compute: Computation<K, V, Rest>,
  results: { get(key: K): V | undefined; set(key: K, value: V): unknown } = new Map<K, V>(),
): Computation<K, V, Rest> {
  return (key, ...rest) => {
    let value = results.get(key);
    if (value === undefined) {
      value = compute(key, ...rest);
      results.set(key, value);
    }
    return value;
  };
}

/** The same for an object that never changes. A result lives as long as its object. */
export const cachedByIdentity = <K extends object, V, Rest extends unknown[]>(
  compute: Computation<K, V, Rest>,
): Computation<K, V, Rest> => cached(compute, new WeakMap<K, V>());
