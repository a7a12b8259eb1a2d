import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/services/device/KeyValueStore';
import { attemptWrite } from './attemptWrite';

export const phoneKeyValueStore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  async getEntries(keyPrefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const entries = await AsyncStorage.multiGet(keys);
    return entries.flatMap<[string, string]>(([key, value]) => (value === null ? [] : [[key, value]]));
  },
  setItem: (key, value) => attemptWrite(value.length, () => AsyncStorage.setItem(key, value)),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
