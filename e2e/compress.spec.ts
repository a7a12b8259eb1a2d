import { createGuidePdf } from '@/dev/samples/sampleDocuments';
import { getCenter, type AppDriver } from '@/testing/AppDriver';
import { MINIMAL_PDF, addSignatureField, encryptPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';
import { createScannedPdf, readSample } from '@/testing/samples';
import { startOneTapCompression } from './support/compression';
import { expect, test } from './support/test';

async function compressToTarget(app: AppDriver, bytes: Uint8Array, targetText: string) {
  await app.pickFiles('Open', { 'Input.pdf': bytes });
  await app.tapButton('Compress');
  await app.getByRole('textbox', 'Target size in MB').fill(targetText);
  await app.tapButton(/^Compress to under/);
}

test('a 20 MB image PDF fits a 5 MB target, shows a badge on each page and is saved', async ({ app }) => {
  const input = await createGuidePdf({ pageCount: 12, dpi: 265, noiseAmplitude: 24 });
  expect(input.length).toBeGreaterThan(20_000_000);
  await compressToTarget(app, input, '5');
  await expect(app.getButton(/^Page [1-6], -\d\d%$/)).toHaveCount(6, { timeout: 120_000 });
  await app.tapButton('Save');
  const { name, bytes } = await app.receiveFile('Share');
  expect(name).toBe('Input-compressed.pdf');
  expect(bytes.length).toBeLessThanOrEqual(5_000_000);
  expect(bytes.length).toBeGreaterThan(4_750_000);
  await app.tapButton('Close');
  await expect(app.getButton(/12 pages ·/)).toHaveCount(2);
});

test('an unreachable target on a 40-page scan gives the smallest size and Save anyway', async ({ app }) => {
  await compressToTarget(app, await createScannedPdf(40), '0,05');
  await expect(app.getText(/^Smallest possible: \d+\sKB$/)).toBeVisible({ timeout: 120_000 });
  await app.tapButton('Save anyway');
  await expect(app.getByRole('heading', 'Saved')).toBeVisible();
});

test('a signed PDF gets a warning, and Cancel leaves it untouched', async ({ app }) => {
  const signed = await addSignatureField(readSample('portfolio'));
  await app.pickFiles('Open', { 'Contract.pdf': signed });
  await app.tapButton('Compress');
  await expect(app.getByRole('heading', 'This removes the digital signature')).toBeVisible();
  await app.tapButton('Cancel');
  await app.getByRole('heading', 'Contract').waitFor();
  await app.tapButton('Back');
  await app.tapButton('More actions for Contract');
  expect(Buffer.compare((await app.receiveFile('Share')).bytes, signed)).toBe(0);
});

test('a protected PDF is still protected after compression', async ({ app }) => {
  await startOneTapCompression(app, await encryptPdf(readSample('portfolio'), 'abcd'));
  await app.getByRole('textbox', 'Password').fill('abcd');
  await app.tapButton('Unlock');
  await app.tapButton('Save');
  const { bytes } = await app.receiveFile('Share');
  await expect(readPageTexts(bytes)).rejects.toMatchObject({ code: 'passwordRequired' });
  expect(await readPageTexts(bytes, 'abcd')).toHaveLength(3);
});

test('a file that cannot shrink is called already optimised', async ({ app }) => {
  await startOneTapCompression(app, Buffer.from(MINIMAL_PDF));
  await expect(app.getByRole('heading', 'Already optimised')).toBeVisible();
});

test('the divider in Compare follows a drag', async ({ app }) => {
  await startOneTapCompression(app);
  await app.tapButton(/^Page 2,/);
  const divider = app.getByRole('slider', /Divider/);
  const start = await getCenter(divider);
  await app.dragFinger(start, { ...start, x: start.x - 120 });
  await expect.poll(async () => (await getCenter(divider)).x).toBeLessThan(start.x - 90);
});

test('Discard leaves no temporary file', async ({ app }) => {
  await startOneTapCompression(app);
  await app.tapButton('Discard');
  await expect.poll(() => app.listStoredUris('/temporary/')).toEqual([]);
});

test('a double tap on Save adds one document', async ({ app }) => {
  await startOneTapCompression(app);
  await app.doubleTapButton('Save');
  await app.tapButton('Close');
  await expect(app.getButton(/3 pages ·/)).toHaveCount(2);
});
