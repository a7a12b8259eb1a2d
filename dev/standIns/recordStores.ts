import type { KeyValueStore } from '@/services/device/KeyValueStore';
import type { SecretStore } from '@/services/device/SecretStore';

/** `records` is a plain object in tests, and `localStorage` in the browser preview. */
export function createKeyValueStandIn(records: Record<string, string> = {}): KeyValueStore {
  return {
    getItem: async (key) => records[key] ?? null,
    getEntries: async (keyPrefix) => Object.entries(records).filter(([key]) => key.startsWith(keyPrefix)),
    async setItem(key, value) {
      records[key] = value;
    },
    async removeItem(key) {
      delete records[key];
    },
  };
}

export function createSecretStandIn(records: Record<string, string> = {}): SecretStore {
  const { getItem, setItem, removeItem } = createKeyValueStandIn(records);
  return { getSecret: getItem, setSecret: setItem, deleteSecret: removeItem };
}
