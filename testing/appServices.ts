import { fromByteArray } from 'base64-js';
import { createFakeServices } from '@/dev/fakeServices';
import { MemoryFileStore } from '@/dev/standIns/MemoryFileStore';
import { createKeyValueStandIn, createSecretStandIn } from '@/dev/standIns/recordStores';
import { concatBytes } from '@/engine/runtime/bytes';
import { createAppServices, type AppServices } from '@/services/AppServices';
import type { DeviceServices } from '@/services/device/DeviceServices';
import { importPdf } from '@/services/library/importPdf';
import { installedAssets } from './memoryHost';
import { createTestEngine } from './testEngine';

export type TestServices = AppServices & { fileStore: MemoryFileStore };

/** The app's services on in-memory storage, with the real engine on the test's thread. */
export function createTestServices(overrides: Partial<DeviceServices & { fileStore: MemoryFileStore }> = {}) {
  const { fileStore = new MemoryFileStore() } = overrides;
  const engine = createTestEngine({
    loadAsset: installedAssets.loadAsset,
    readFile: async (uri) => fileStore.getBytes(uri).slice(),
    writeFile: (uri, chunks) => fileStore.writeChunk(uri, 0, fromByteArray(concatBytes(chunks))),
  });
  const stores = { fileStore, keyValueStore: createKeyValueStandIn(), secretStore: createSecretStandIn() };
  const incomingFiles = { subscribe: () => () => undefined };
  const device = { ...stores, incomingFiles, ...createFakeServices(), ...overrides } as DeviceServices;
  return createAppServices(device, engine) as TestServices;
}

/** Stores `bytes` as a picker would. */
export async function createPickedFile(services: AppServices, bytes: Uint8Array, name = 'Report.pdf') {
  const uri = services.temporaryFiles.createFileUri();
  await services.fileStore.writeChunk(uri, 0, fromByteArray(bytes));
  return { uri, name };
}

export async function addTestDocument(services: AppServices, bytes: Uint8Array, name?: string, password?: string) {
  return importPdf(services, await createPickedFile(services, bytes, name), { password });
}

export function listDocumentNames({ library }: AppServices) {
  return library.store.getState().documents.map(({ name }) => name);
}
