import type { KeyValueStorage } from '@/services/key-value-storage';

/** Returns a key-value storage backed by `entries`, which the caller may inspect and modify. */
export function createMemoryStorage(entries = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    setItem: async (key, value) => void entries.set(key, value),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}
