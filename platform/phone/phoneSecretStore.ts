import { WHEN_UNLOCKED_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStore } from '@/services/device/SecretStore';

export const phoneSecretStore: SecretStore = {
  getSecret: (key) => getItemAsync(key),
  // A backup holds the certificate files, so it must not also carry their passphrases to another device.
  setSecret: (key, value) => setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  deleteSecret: (key) => deleteItemAsync(key),
};
