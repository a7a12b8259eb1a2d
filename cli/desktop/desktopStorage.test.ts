import { setUpTemporaryDirectory } from '@/testing/commands';
import {
  testFileStoreContract,
  testKeyValueStoreContract,
  testSecretStoreContract,
} from '@/testing/contracts/storageContracts';
import { createFileKeyValueStore } from './fileKeyValueStore';
import { keychainStore } from './keychainStore';
import { createNodeFileStore } from './nodeFileStore';

// A test must not write to the developer's own keychain.
jest.mock('@napi-rs/keyring', () => {
  const passwords = new Map<string, string>();
  class AsyncEntry {
    constructor(
      _service: string,
      private readonly account: string,
    ) {}
    getPassword = async () => passwords.get(this.account) ?? null;
    setPassword = async (password: string) => void passwords.set(this.account, password);
    deleteCredential = async () => passwords.delete(this.account);
  }
  return { AsyncEntry };
});

const directory = setUpTemporaryDirectory();

describe('the Node file store', () =>
  testFileStoreContract(() => createNodeFileStore(directory.getPath('data'), directory.getPath('cache'))));
describe('the file key-value store', () => testKeyValueStoreContract(() => createFileKeyValueStore(directory.path)));
describe('keychainStore', () => testSecretStoreContract(keychainStore));
