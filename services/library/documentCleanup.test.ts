import { addTestDocument, createTestServices } from '@/testing/appServices';
import { createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { deleteDocumentAndCopies, lockDocuments } from './documentCleanup';

async function createSharedExport(password?: string) {
  const services = createTestServices();
  const bytes = await createTextPdf();
  const document = await addTestDocument(
    services,
    password ? await encryptPdf(bytes, password) : bytes,
    'Report.pdf',
    password,
  );
  const copyUri = services.temporaryFiles.createSharedCopyUri('Report.txt');
  await services.fileStore.writeChunk(copyUri, 0, btoa('Page 1'));
  return { services, document, hasCopy: () => services.fileStore.files.has(copyUri) };
}

describe('lockDocuments', () => {
  it('forgets the password', async () => {
    const { services, document } = await createSharedExport('abcd');
    await lockDocuments(services);
    expect(services.library.getSource(document).password).toBeUndefined();
  });

  it('deletes the shared export of a protected document', async () => {
    const { services, hasCopy } = await createSharedExport('abcd');
    await lockDocuments(services);
    expect(hasCopy()).toBe(false);
  });

  it('keeps a shared copy for the receiving app when no document was unlocked', async () => {
    const { services, hasCopy } = await createSharedExport();
    await lockDocuments(services);
    expect(hasCopy()).toBe(true);
  });
});

describe('deleteDocumentAndCopies', () => {
  it('leaves no file in storage', async () => {
    const { services, document } = await createSharedExport();
    await deleteDocumentAndCopies(services, document.id);
    expect([...services.fileStore.files.keys()]).toEqual([]);
  });
});
