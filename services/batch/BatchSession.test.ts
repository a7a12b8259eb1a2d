import { getPresetSettings } from '@/domain/compress/settings';
import { createPickedFile, createTestServices } from '@/testing/appServices';
import { addSignatureField, createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';
import { BatchSession } from './BatchSession';

const OPTIONS = { settings: getPresetSettings('standard'), removeSignatures: false };

/** Every input is named Report.pdf. */
async function createSession(inputs: Uint8Array[]) {
  const saveFiles = jest.fn().mockResolvedValue(true);
  const services = createTestServices({ shareTarget: { saveFiles, shareFile: jest.fn() } });
  const session = new BatchSession(services);
  await session.addFiles(await Promise.all(inputs.map((bytes) => createPickedFile(services, bytes))));
  return { session, saveFiles, fileStore: services.fileStore };
}

async function runSession(inputs: Uint8Array[], options = OPTIONS) {
  const context = await createSession(inputs);
  await context.session.startRun(options);
  return { ...context, items: context.session.queue.getItems() };
}

describe('BatchSession', () => {
  it.each([
    ['passwordRequired', async () => encryptPdf(await createTextPdf(), 'abcd')],
    ['signaturePresent', async () => addSignatureField(await createTextPdf())],
    ['notPdf', async () => new TextEncoder().encode('<html>Not found</html>')],
  ])('skips a file with the reason %s', async (code, createInput) => {
    const { items } = await runSession([await createInput()]);
    expect(items).toMatchObject([{ status: 'skipped', outputUri: null, error: { code } }]);
  });

  it('compresses a signed file when told to remove signatures', async () => {
    const { items } = await runSession([await addSignatureField(await createTextPdf())], {
      ...OPTIONS,
      removeSignatures: true,
    });
    expect(items[0].status).toBe('done');
  });

  it('saves the output of each of twelve inputs with the same name', async () => {
    const labels = [...'ABCDEFGHIJKL'];
    const { session, saveFiles, fileStore } = await runSession(
      await Promise.all(labels.map((label) => createTextPdf(1, label))),
    );
    await session.saveOutputs();
    const texts = [];
    for (const { uri } of saveFiles.mock.calls[0][0]) texts.push(...(await readPageTexts(fileStore.getBytes(uri))));
    expect(texts).toEqual(labels.map((label) => `${label} 1`));
  });

  it.each([
    ['confirms', true, 0],
    ['cancels', false, 1],
  ])('counts the unsaved outputs after the user %s the directory picker', async (_choice, isSaved, expectedCount) => {
    const { session, saveFiles } = await runSession([await createTextPdf()]);
    saveFiles.mockResolvedValue(isSaved);
    await session.saveOutputs();
    expect(session.countUnsavedOutputs()).toBe(expectedCount);
  });

  it('keeps only the inputs after discarding the outputs', async () => {
    const { session, fileStore, items } = await runSession([await createTextPdf()]);
    await session.discardOutputs();
    expect([...fileStore.files.keys()]).toEqual([items[0].fileUri]);
  });

  it('leaves no file when it is discarded during a run', async () => {
    const { session, fileStore } = await createSession([await createTextPdf(), await createTextPdf()]);
    void session.startRun(OPTIONS);
    await session.discardFiles();
    expect([...fileStore.files.keys()]).toEqual([]);
  });
});
