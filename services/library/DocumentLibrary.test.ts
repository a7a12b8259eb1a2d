import { MemoryFileStore } from '@/dev/standIns/MemoryFileStore';
import { createKeyValueStandIn } from '@/dev/standIns/recordStores';
import { startServices } from '@/services/startServices';
import { addTestDocument, createPickedFile, createTestServices, type TestServices } from '@/testing/appServices';
import { createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';
import { completeRecord } from './inspectDocument';

const WRITE_METHODS = [
  ['fileStore', 'moveFile'],
  ['fileStore', 'deleteEntry'],
  ['keyValueStore', 'setItem'],
] as const;

async function createFinishedPdf(services: TestServices, label: string) {
  const source = await createPickedFile(services, await createTextPdf(1, label));
  return { uri: source.uri, summary: await services.engine.run('view.inspectPdf', { source }) };
}

/** A library whose one document reads "Current 1", and whose previous version reads "Previous 1". */
async function createLibrary() {
  const records: Record<string, string> = {};
  const services = createTestServices({ keyValueStore: createKeyValueStandIn(records) });
  const { id } = await addTestDocument(services, await createTextPdf(1, 'Previous'), 'Report.PDF');
  await services.library.replaceDocument(id, await createFinishedPdf(services, 'Current'));
  return { services, records, id };
}

async function restartApp(
  files: MemoryFileStore,
  records: Record<string, string>,
  dataDirectoryUri = files.dataDirectoryUri,
) {
  const fileStore = new MemoryFileStore(dataDirectoryUri);
  files.files.forEach((file, uri) => fileStore.files.set(uri.replace(files.dataDirectoryUri, dataDirectoryUri), file));
  const services = createTestServices({ fileStore, keyValueStore: createKeyValueStandIn(records) });
  await startServices(services);
  return services;
}

async function readLibraryTexts({ library, fileStore }: TestServices) {
  const uris = library.store.getState().documents.map((document) => library.getSource(document).uri);
  return (await Promise.all(uris.map((uri) => readPageTexts(fileStore.getBytes(uri))))).flat();
}

function countFiles({ fileStore }: TestServices, directoryName: string) {
  return [...fileStore.files.keys()].filter((uri) => uri.includes(`/${directoryName}/`)).length;
}

/** Replaces the write with index `writeIndex` by `interruption`. Resolves when that write is reached. */
function interruptWrite(services: TestServices, writeIndex: number, interruption: () => Promise<never>) {
  let writeCount = 0;
  return new Promise<void>((resolve) => {
    for (const [storeName, method] of WRITE_METHODS) {
      const store = services[storeName];
      const write = store[method].bind(store);
      store[method] = (...args) => (writeCount++ === writeIndex ? (resolve(), interruption()) : write(...args));
    }
  });
}

describe('DocumentLibrary', () => {
  it('has the same documents after a restart', async () => {
    const { services, records } = await createLibrary();
    const restarted = await restartApp(services.fileStore, records);
    expect(restarted.library.store.getState()).toEqual(services.library.store.getState());
  });

  it('opens its documents after the data directory has moved', async () => {
    const { services, records } = await createLibrary();
    expect(await readLibraryTexts(await restartApp(services.fileStore, records, 'memory:///moved'))).toEqual([
      'Current 1',
    ]);
  });

  it('reads a record of schema version 1', async () => {
    const value = {
      id: 'a1',
      name: 'Renamed',
      fileName: 'a1.b2.Report.pdf',
      sizeBytes: 3,
      pageCount: 7,
      isEncrypted: false,
      requiresPassword: false,
      hasDigitalSignature: false,
      signatureApplications: [],
      createdAt: '2027-01-01T10:00:00.000Z',
      modifiedAt: '2027-01-02T10:00:00.000Z',
      source: 'scan',
      previousVersion: null,
    };
    const fileStore = new MemoryFileStore();
    await fileStore.writeChunk(`${fileStore.dataDirectoryUri}/library/${value.fileName}`, 0, btoa('PDF'));
    const { library } = await restartApp(fileStore, { 'document:a1': JSON.stringify({ schemaVersion: 1, value }) });
    expect(library.getDocument('a1')).toEqual(value);
  });

  it('rebuilds an unreadable record from its files', async () => {
    const { services, id } = await createLibrary();
    const restarted = await restartApp(services.fileStore, { [`document:${id}`]: '{"schemaVer' });
    expect(await completeRecord(restarted, restarted.library.getDocument(id))).toMatchObject({
      name: 'Report',
      pageCount: 1,
    });
    expect(await readLibraryTexts(restarted)).toEqual(['Current 1']);
  });

  it('marks a document whose file is gone as missing', async () => {
    const { records, id } = await createLibrary();
    expect((await restartApp(new MemoryFileStore(), records)).library.store.getState().missingIds).toEqual([id]);
  });

  it('restores the previous version', async () => {
    const { services, id } = await createLibrary();
    await services.library.restorePreviousVersion(id);
    expect(await readLibraryTexts(services)).toEqual(['Previous 1']);
  });

  it('keeps no earlier file or thumbnail when told not to keep the previous version', async () => {
    const { services, id } = await createLibrary();
    const { library, pagePreviews } = services;
    await pagePreviews.loadImageUri({
      source: library.getSource(library.getDocument(id)),
      pageIndex: 0,
      widthPixels: 128,
    });
    await library.replaceDocument(id, await createFinishedPdf(services, 'New'), { keepsPrevious: false });
    expect([countFiles(services, 'library'), countFiles(services, 'thumbnails')]).toEqual([1, 0]);
  });

  it('numbers a name that is taken', async () => {
    const { services } = await createLibrary();
    expect((await addTestDocument(services, await createTextPdf(), 'report.pdf')).name).toBe('report (2)');
  });

  it('refuses a file that did not reach storage whole', async () => {
    const { services, id } = await createLibrary();
    const pdf = await createFinishedPdf(services, 'New');
    await services.fileStore.writeChunk(pdf.uri, 0, btoa('%PDF-'));
    await expect(services.library.replaceDocument(id, pdf)).rejects.toMatchObject({ code: 'outputVerificationFailed' });
  });
});

describe('a save that is interrupted', () => {
  it.each([
    [0, 'Current 1'],
    [1, 'Current 1'],
    [2, 'New 1'],
    [3, 'New 1'],
  ])('by a kill at write %i leaves "%s" and no stray file', async (writeIndex, expectedText) => {
    const { services, records, id } = await createLibrary();
    const pdf = await createFinishedPdf(services, 'New');
    const kill = interruptWrite(services, writeIndex, () => new Promise(() => undefined));
    void services.library.replaceDocument(id, pdf);
    await kill;
    const restarted = await restartApp(services.fileStore, records);
    expect([await readLibraryTexts(restarted), countFiles(restarted, 'library')]).toEqual([[expectedText], 2]);
  });

  it.each([0, 1])('by a failure of write %i can be tried again', async (writeIndex) => {
    const { services, id } = await createLibrary();
    const pdf = await createFinishedPdf(services, 'New');
    void interruptWrite(services, writeIndex, () => Promise.reject(new Error('disk full')));
    await expect(services.library.replaceDocument(id, pdf)).rejects.toThrow('disk full');
    expect(await readLibraryTexts(services)).toEqual(['Current 1']);
    await services.library.replaceDocument(id, pdf);
    expect(await readLibraryTexts(services)).toEqual(['New 1']);
  });

  it.each([2, 3])('by a failure of clean-up write %i still succeeds', async (writeIndex) => {
    const { services, id } = await createLibrary();
    const pdf = await createFinishedPdf(services, 'New');
    void interruptWrite(services, writeIndex, () => Promise.reject(new Error('busy')));
    await services.library.replaceDocument(id, pdf);
    expect(await readLibraryTexts(services)).toEqual(['New 1']);
  });
});

describe('an import', () => {
  it.each([0, 1])('adds nothing when write %i fails', async (writeIndex) => {
    const services = createTestServices();
    void interruptWrite(services, writeIndex, () => Promise.reject(new Error('disk full')));
    await expect(addTestDocument(services, await createTextPdf())).rejects.toThrow('disk full');
    expect([await readLibraryTexts(services), countFiles(services, 'library')]).toEqual([[], 0]);
  });

  it('stores neither the password nor a thumbnail of a protected document', async () => {
    const records = {};
    const services = createTestServices({ keyValueStore: createKeyValueStandIn(records) });
    const document = await addTestDocument(
      services,
      await encryptPdf(await createTextPdf(), 'secret'),
      'Tax.pdf',
      'secret',
    );
    await services.pagePreviews.loadImageUri({
      source: services.library.getSource(document),
      pageIndex: 0,
      widthPixels: 128,
    });
    expect(JSON.stringify(records)).not.toContain('secret');
    expect(services.fileStore.files.size).toBe(1);
  });
});
