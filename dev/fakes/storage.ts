import type { KeyValueStorage } from '@/services/types';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    get: async (key) => entries.get(key) ?? null,
    set: async (key, value) => void entries.set(key, value),
    remove: async (key) => void entries.delete(key),
  };
}

/** Replaces the keychain, which a browser lacks. */
export const browserStorage: KeyValueStorage = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};

/** Reads throw until the key is removed, as they do for a damaged Android entry. */
export function addReadFault(storage: KeyValueStorage): KeyValueStorage {
  const removedKeys = new Set<string>();
  return {
    ...storage,
    async get(key) {
      if (!removedKeys.has(key)) throw new Error(`simulated read error for key "${key}"`);
      return storage.get(key);
    },
    remove(key) {
      removedKeys.add(key);
      return storage.remove(key);
    },
  };
}

export function addWriteFault(storage: KeyValueStorage): KeyValueStorage {
  const rejectWrite = (key: string): Promise<never> =>
    Promise.reject(new Error(`simulated write error for key "${key}"`));
  return { ...storage, set: rejectWrite, remove: rejectWrite };
}
