// Mocks of the native modules that jest-expo does not cover.
import '@/locales/i18n';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
    deleteItemAsync: async (key: string) => void secrets.delete(key),
  };
});

// The legacy module reads the same files as the current one, which jest-expo keeps in memory.
jest.mock('expo-file-system/legacy', () => ({
  async readAsStringAsync(uri: string, { position, length }: { position: number; length: number }) {
    const { File } = jest.requireActual('expo-file-system');
    return Buffer.from(new File(uri).bytesSync()).toString('base64', position, position + length);
  },
}));
