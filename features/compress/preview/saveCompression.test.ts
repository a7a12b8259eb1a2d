import { addTestDocument, createPickedFile, createTestServices } from '@/testing/appServices';
import { createTextPdf } from '@/testing/pdfFixtures';
import { saveCompression } from './saveCompression';

async function saveAndListNames(preferences: object, targetMet = true) {
  const services = createTestServices();
  const bytes = await createTextPdf();
  const document = await addTestDocument(services, bytes, 'Report.pdf');
  await services.preferences.updateValue((current) => ({ ...current, ...preferences }));
  const output = { uri: (await createPickedFile(services, bytes)).uri, summary: document };
  await saveCompression(services, document.id, { output, result: { targetMet } });
  return services.library.store.getState().documents.map(({ name }) => name);
}

describe('saveCompression', () => {
  it("adds a document with the user's suffix", async () => {
    expect(await saveAndListNames({ suffix: ' small' })).toEqual(['Report small', 'Report']);
  });

  it('replaces the document when Keep originals is off', async () => {
    expect(await saveAndListNames({ keepOriginals: false })).toEqual(['Report']);
  });

  it('never replaces the document with a result that missed its target', async () => {
    expect(await saveAndListNames({ keepOriginals: false }, false)).toEqual(['Report-compressed', 'Report']);
  });
});
