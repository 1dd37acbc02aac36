import { createMemoryStorage } from '@/dev/memory-storage';

/**
 * Returns a storage whose writes fail once `fault.remainingWriteCount` keys were written or removed. `multiSet`
 * is not atomic, as on iOS.
 */
export function createFaultyStorage(entries, fault) {
  const storage = createMemoryStorage(entries);
  function countWrite() {
    if (fault.remainingWriteCount-- <= 0) throw new Error('simulated write failure');
  }
  async function setItem(key, value) {
    countWrite();
    await storage.setItem(key, value);
  }
  return {
    ...storage,
    setItem,
    async multiSet(pairs) {
      for (const [key, value] of pairs) await setItem(key, value);
    },
    async multiRemove(keys) {
      countWrite();
      await storage.multiRemove(keys);
    },
  };
}
