import type { Keychain, KeyValueStorage } from '../../src/platform/device';

/** String values by key: a plain object, or the browser's `localStorage`. */
export type StorageItems = Record<string, string>;

export interface StorageStandIn extends KeyValueStorage {
  items: StorageItems;
  failsReads: boolean;
  failsWrites: boolean;
}

export function createStorage(items: StorageItems = {}): StorageStandIn {
  function assertReadable(): void {
    if (storage.failsReads) {
      throw new Error('Storage read failed: failsReads is true');
    }
  }

  function assertWritable(): void {
    if (storage.failsWrites) {
      throw new Error('Storage write failed: failsWrites is true');
    }
  }

  const storage: StorageStandIn = {
    items,
    failsReads: false,
    failsWrites: false,
    async getItem(key) {
      assertReadable();
      return items[key] ?? null;
    },
    async getAllKeys() {
      assertReadable();
      return Object.keys(items);
    },
    async setItem(key, value) {
      assertWritable();
      items[key] = value;
    },
    async removeItem(key) {
      assertWritable();
      delete items[key];
    },
  };
  return storage;
}

export function createKeychain(items: StorageItems = {}): Keychain {
  return {
    readToken: async () => items.token ?? null,
    async writeToken(token) {
      items.token = token;
    },
    async deleteToken() {
      delete items.token;
    },
  };
}
