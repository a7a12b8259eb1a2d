import { parseAction } from '@/domain/automation/actions';
import { createPickedFile, createTestServices } from '@/testing/appServices';
import { createPhotoPdf } from '@/testing/compressFixtures';
import { createIncompressiblePdf } from '@/testing/incompressiblePdf';
import { addSignatureField, createTextPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';
import { runActionRequest } from './runActionRequest';

let services = createTestServices();
beforeEach(() => {
  services = createTestServices();
});

async function requestAction(name: string, options: object, inputs: Uint8Array[]) {
  const copyFiles = () => Promise.all(inputs.map((bytes) => createPickedFile(services, bytes)));
  return services.fileStore.getBytes(await runActionRequest(services, parseAction(name, options), { copyFiles }));
}

describe('runActionRequest', () => {
  it.each([
    ['deletePages', { pages: '1,3' }, ['Page 2']],
    ['reorderPages', { order: '3,1,2' }, ['Page 3', 'Page 1', 'Page 2']],
  ])('runs %s', async (name, options, expectedTexts) => {
    expect(await readPageTexts(await requestAction(name, options, [await createTextPdf(3)]))).toEqual(expectedTexts);
  });

  it('merges in the order given', async () => {
    const output = await requestAction('merge', {}, [await createTextPdf(1, 'B'), await createTextPdf(1, 'A')]);
    expect(await readPageTexts(output)).toEqual(['B 1', 'A 1']);
  });

  it("compresses with the user's default preset", async () => {
    await services.preferences.updateValue((preferences) => ({ ...preferences, defaultPreset: 'micro' }));
    const runOperation = jest.spyOn(services.engine, 'run');
    await requestAction('compress', {}, [await createPhotoPdf()]);
    expect(runOperation.mock.calls[0][1]).toMatchObject({ settings: { preset: 'micro', dpi: 72 } });
  });

  it('leaves only the output, named after the input', async () => {
    await requestAction('compress', {}, [await createTextPdf()]);
    expect([...services.fileStore.files.keys()]).toEqual([
      expect.stringMatching(/\/temporary\/.*\/Report-compressed\.pdf$/),
    ]);
  });

  it('reports the smallest size when the target is unreachable', async () => {
    await expect(
      requestAction('compress', { targetMb: 0.05 }, [await createIncompressiblePdf()]),
    ).rejects.toMatchObject({
      code: 'targetNotMet',
      details: { smallestMegabytes: 0.11 },
    });
  });

  it('leaves no file after a failure', async () => {
    await expect(requestAction('compress', { targetMb: 0.05 }, [await createIncompressiblePdf()])).rejects.toThrow();
    expect([...services.fileStore.files.keys()]).toEqual([]);
  });

  it('refuses a signed file', async () => {
    const input = await addSignatureField(await createTextPdf());
    await expect(requestAction('compress', {}, [input])).rejects.toMatchObject({ code: 'signaturePresent' });
  });

  it('changes a signed file when told to remove signatures', async () => {
    const input = await addSignatureField(await createTextPdf(2));
    const output = await requestAction('deletePages', { pages: '2', removeSignatures: true }, [input]);
    expect(await readPageTexts(output)).toEqual(['Page 1']);
  });

  it('refuses to run while the app is locked', async () => {
    jest.spyOn(services.entitlements, 'isUnlocked').mockResolvedValue(false);
    await expect(requestAction('compress', {}, [await createTextPdf()])).rejects.toMatchObject({
      code: 'purchaseRequired',
    });
  });

  it.each([
    ['an unknown action', 'exportLibrary', {}, 1, 'invalidRequest'],
    ['a target out of range', 'compress', { targetMb: 0 }, 1, 'invalidRequest'],
    ['a preset with a target', 'compress', { preset: 'lossless', targetMb: 5 }, 1, 'conflictingSettings'],
    ['two files for one compression', 'compress', {}, 2, 'invalidRequest'],
    ['a request without a file', 'compress', {}, 0, 'fileNotSupplied'],
  ])('refuses %s', async (_title, name, options, fileCount, code) => {
    const inputs = Array(fileCount).fill(await createTextPdf());
    await expect(requestAction(name, options, inputs)).rejects.toMatchObject({ code });
  });
});
