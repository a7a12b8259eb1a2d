import { SlimleafError } from '@/domain/errors';
import { formatPageRange } from '@/domain/pages/pageRanges';
import { addTestDocument, createTestServices, type TestServices } from '@/testing/appServices';
import { createDeleteEdit } from '@/testing/pageOperations';
import { createTextPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';
import { extractPages, protectDocument, saveEdits, splitDocument } from './editedOutputs';
import { getEditSessions } from './EditSessions';
import { getWorkingCopies } from './WorkingCopies';

let services: TestServices;
let documentId: string;

const getSource = (id = documentId) => services.library.getSource(services.library.getDocument(id));
const getEdits = () => getEditSessions(services).getHistory(documentId).edits;
const readTexts = ({ uri, password } = getSource()) => readPageTexts(services.fileStore.getBytes(uri), password);
const listUris = () => [...services.fileStore.files.keys()];
const splitOptions = { rule: { type: 'every', pagesPerPart: 1 }, getPartName: formatPageRange } as const;

beforeEach(async () => {
  services = createTestServices();
  documentId = (await addTestDocument(services, await createTextPdf(3))).id;
  getEditSessions(services).addEdit(documentId, createDeleteEdit(0));
});

describe('saving pending edits', () => {
  it('replaces the document and clears the history', async () => {
    await saveEdits(services, documentId);
    expect(await readTexts()).toEqual(['Page 2', 'Page 3']);
    expect(getEdits()).toEqual([]);
  });

  it('does not bring them back when the previous version is restored', async () => {
    await saveEdits(services, documentId);
    await services.library.restorePreviousVersion(documentId);
    expect(getEdits()).toEqual([]);
  });

  it('leaves the original unchanged when saving a copy', async () => {
    const copy = await saveEdits(services, documentId, { copyName: 'Copy' });
    expect(await readTexts(getSource(copy.id))).toHaveLength(2);
    expect(await readTexts()).toHaveLength(3);
  });

  it('keeps them when storage is full', async () => {
    jest.spyOn(services.fileStore, 'writeChunk').mockRejectedValue(new SlimleafError('storageFull', 'ENOSPC'));
    await expect(saveEdits(services, documentId)).rejects.toMatchObject({ code: 'storageFull' });
    expect(getEdits()).toHaveLength(1);
  });
});

describe('splitting a document', () => {
  it('adds its displayed pages as parts, the first on top', async () => {
    const parts = await splitDocument(services, documentId, splitOptions);
    expect(await readTexts(getSource(parts[0].id))).toEqual(['Page 2']);
    expect(services.library.store.getState().documents.map(({ name }) => name)).toEqual(['1', '2', 'Report']);
  });

  it('adds no part if one cannot be stored', async () => {
    const addDocument = services.library.addDocument.bind(services.library);
    jest.spyOn(services.library, 'addDocument').mockImplementationOnce(addDocument).mockRejectedValue(new Error('EIO'));
    await expect(splitDocument(services, documentId, splitOptions)).rejects.toThrow('EIO');
    expect(listUris()).toEqual([getSource().uri]);
  });
});

describe('protecting a document', () => {
  it('leaves no earlier version or thumbnail in storage', async () => {
    await saveEdits(services, documentId);
    await services.pagePreviews.loadImageUri({ source: getSource(), pageIndex: 0, widthPixels: 128 });
    await protectDocument(services, documentId, { password: 'abcd' });
    await services.pagePreviews.loadImageUri({ source: getSource(), pageIndex: 0, widthPixels: 128 });
    expect(listUris()).toEqual([getSource().uri]);
  });

  it('passes the password on to extracted pages', async () => {
    await protectDocument(services, documentId, { password: 'abcd' });
    const extract = await extractPages(services, documentId, { pageIndexes: [0], name: 'Extract' });
    expect(extract.requiresPassword).toBe(true);
  });
});

describe('a working copy', () => {
  it('exists until the last screen that uses it releases it', async () => {
    const controllers = [new AbortController(), new AbortController()];
    const [copy] = await Promise.all(
      controllers.map(({ signal }) => getWorkingCopies(services).acquireCopy(getSource(), getEdits(), signal)),
    );
    controllers[0].abort();
    expect(await readTexts(copy.source)).toEqual(['Page 2', 'Page 3']);
    controllers[1].abort();
    await new Promise(setImmediate);
    expect(listUris()).toEqual([getSource().uri]);
  });
});
