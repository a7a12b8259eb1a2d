import {
  testFileStoreContract,
  testKeyValueStoreContract,
  testSecretStoreContract,
} from '@/testing/contracts/storageContracts';
import { MemoryFileStore } from './MemoryFileStore';
import { createKeyValueStandIn, createSecretStandIn } from './recordStores';

describe('MemoryFileStore', () => testFileStoreContract(() => new MemoryFileStore()));
describe('the key-value stand-in', () => testKeyValueStoreContract(createKeyValueStandIn));
describe('the secret stand-in', () => testSecretStoreContract(createSecretStandIn()));
