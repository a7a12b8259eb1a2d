import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { AppDriver, NamedFiles } from '@/testing/AppDriver';
import { createPhotoPdf } from '@/testing/compressFixtures';
import { createIncompressiblePdf } from '@/testing/incompressiblePdf';
import { addSignatureField, createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { expect, test } from './support/test';

async function startBatch(app: AppDriver, files: NamedFiles) {
  await app.pickFiles('Choose PDFs', files);
  await app.tapButton('Start');
}

test.beforeEach(({ app }) => app.tapButton('Batch'));

test('compresses 12 PDFs, skips a JPG with the reason, shows the totals and saves all', async ({ app, page }) => {
  const input = await createPhotoPdf();
  const stems = Array.from({ length: 12 }, (_, index) => `Photo ${index + 1}`);
  await startBatch(app, { 'Cover.jpg': 'JFIF', ...Object.fromEntries(stems.map((stem) => [`${stem}.pdf`, input])) });
  await app.getButton('Start over').waitFor();
  await expect(app.getText('12 done · 1 skipped')).toBeVisible();
  await expect(app.getText('Not a PDF')).toBeVisible();
  await expect(app.getText(/^[\d.]+ [KM]B saved$/)).toBeVisible();

  const savedNames: string[] = [];
  page.on('download', (download) => savedNames.push(download.suggestedFilename()));
  await app.tapButton('Save all');
  await expect(app.getText('Saved 12 files')).toBeVisible();
  await expect.poll(() => savedNames).toEqual(stems.map((stem) => `${stem}-compressed.pdf`));
});

test('lists why each file of a directory was skipped or failed', async ({ app, page }, testInfo) => {
  const input = await createTextPdf();
  const files = {
    'a.pdf': '%PDF-1.7 truncated',
    'b.pdf': await encryptPdf(input, 'abcd'),
    'c.pdf': await addSignatureField(input),
    'd.pdf': input,
  };
  const directory = testInfo.outputPath('inputs');
  mkdirSync(directory);
  Object.entries(files).forEach(([name, contents]) => writeFileSync(path.join(directory, name), contents));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tapButton('Choose folder')]);
  await chooser.setFiles(directory);
  await app.tapButton('Start');
  for (const text of ['1 done · 2 skipped · 1 failed', 'The file is damaged', 'Needs a password', 'Digitally signed']) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test('marks a file that misses the target size', async ({ app }) => {
  await app.pickFiles('Choose PDFs', { 'Large.pdf': await createIncompressiblePdf() });
  await app.tapButton(/^Compression/);
  await app.getByRole('textbox', 'Target size in MB').fill('0.05');
  await app.tapButton('Done');
  await app.tapButton('Start');
  await expect(app.getText('Over target')).toBeVisible();
});

test('reaches the end of the queue and stores no output when the engine dies at every write', async ({ app }) => {
  await app.setDevMode('engine', 'diesAlways');
  await startBatch(app, { 'a.pdf': await createTextPdf(), 'b.pdf': await createTextPdf() });
  await app.getButton('Start over').waitFor();
  await expect(app.getText('2 failed')).toBeVisible();
  expect(await app.listStoredUris('/temporary/')).toHaveLength(2);
});

test('keeps finished files through Stop and Resume', async ({ app }) => {
  await startBatch(app, { 'a.pdf': await createTextPdf() });
  await app.getButton('Start over').waitFor();
  await app.tapButton('Add files');
  await app.pickFiles('Choose PDFs', { 'b.pdf': await createTextPdf() });
  await app.setDevMode('engine', 'hangs');
  await app.tapButton('Resume');
  await app.tapButton('Stop');
  await app.getButton('Resume').waitFor();
  await expect(app.getText('1 done')).toBeVisible();
  await app.setDevMode('engine', 'working');
  await app.tapButton('Resume');
  await expect(app.getText('2 done')).toBeVisible();
});

test('asks before leaving unsaved results, and deletes them on Discard', async ({ app }) => {
  await startBatch(app, { 'a.pdf': await createTextPdf() });
  await app.getButton('Start over').waitFor();
  await app.tapButton('Back');
  await expect(app.getText('1 compressed file has not been saved yet.')).toBeVisible();
  await app.tapButton('Discard');
  await expect(app.getText('No documents yet')).toBeVisible();
  await expect.poll(() => app.listStoredUris('/temporary/')).toEqual([]);
});

test('adds files that arrive from outside while Batch is open', async ({ app }) => {
  await app.pickFiles('Choose PDFs', { 'a.pdf': await createTextPdf() });
  await app.tapButton('Dev menu');
  await app.tapButton('Load sample documents');
  await expect(app.getText(/^4 files/)).toBeVisible();
});
