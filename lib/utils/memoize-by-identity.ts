/** Caches `compute` per object. Stored records are immutable, so an edited record is a new cache key. */
export function memoizeByIdentity<Key extends object, Value>(compute: (key: Key) => Value) {
  const cache = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
