import { File, Paths } from 'expo-file-system';
import { joinUri } from '@/services/device/FileStore';
import {
  testFileStoreContract,
  testKeyValueStoreContract,
  testSecretStoreContract,
} from '@/testing/contracts/storageContracts';
import { createPhoneFileStore } from './phoneFileStore';
import { phoneKeyValueStore } from './phoneKeyValueStore';
import { phoneSecretStore } from './phoneSecretStore';

describe('phoneKeyValueStore', () => testKeyValueStoreContract(() => phoneKeyValueStore));
describe('phoneSecretStore', () => testSecretStoreContract(phoneSecretStore));

describe('the phone file store', () => {
  afterEach(() => jest.restoreAllMocks());

  testFileStoreContract(createPhoneFileStore);

  it('reports a failed write as storageFull when no space is left', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
    jest.spyOn(File.prototype, 'open').mockImplementation(() => {
      throw new Error('write failed');
    });
    const store = createPhoneFileStore();
    const write = store.writeChunk(joinUri(store.cacheDirectoryUri, 'file'), 0, btoa('abc'));
    await expect(write).rejects.toMatchObject({ code: 'storageFull' });
  });
});
