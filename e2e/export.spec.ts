import { strFromU8, unzipSync } from 'fflate';
import { PDFDocument } from 'pdf-lib';
import type { AppDriver } from '@/testing/AppDriver';
import { createTextPdf } from '@/testing/pdfFixtures';
import { expect, test } from './support/test';

async function openTool(app: AppDriver, toolName: string, pdf: Uint8Array) {
  await app.selectTab('Tools');
  await app.pickFiles(toolName, { 'Report.pdf': pdf });
}

test('the text of a page range is saved to Files', async ({ app }) => {
  await openTool(app, 'To text', await createTextPdf(3));
  await app.tapElement(app.getByRole('radio', /^Plain text/));
  await app.getByRole('textbox', 'Page range').fill('2-3');
  const { name, bytes } = await app.receiveFile('Save to Files');
  expect([name, strFromU8(bytes)]).toEqual(['Report.txt', 'Page 2\n\nPage 3\n']);
  await expect.poll(() => app.listStoredUris('/temporary/')).toEqual([]);
});

test("an export includes the Editor's unsaved edits", async ({ app }) => {
  await app.pickFiles('Open', { 'Report.pdf': await createTextPdf(2) });
  await app.tapElement(app.getByRole('checkbox', 'Page 1'));
  await app.tapButton('Delete');
  await app.tapButton('Export');
  await app.tapElement(app.getByRole('radio', /^Plain text/));
  expect(strFromU8((await app.receiveFile('Share')).bytes)).toBe('Page 2\n');
});

test('several page images are shared as one ZIP', async ({ app }) => {
  await openTool(app, 'To images', await createTextPdf(2));
  const { bytes } = await app.receiveFile('Share');
  expect(Object.keys(unzipSync(bytes))).toEqual(['Report-page-1.jpg', 'Report-page-2.jpg']);
});

test('a page outside the document blocks the export', async ({ app }) => {
  await openTool(app, 'To images', await createTextPdf(2));
  await app.getByRole('textbox', 'Page range').fill('9');
  await expect(app.getButton('Share')).toBeDisabled();
});

for (const [toolName, banner] of [
  ['To text', 'No text found; scan-only pages'],
  ['Extract images', 'No images in this PDF'],
]) {
  test(`"${toolName}" explains that a blank PDF has nothing to export`, async ({ app }) => {
    await openTool(app, toolName, await (await PDFDocument.create()).save());
    await expect(app.getText(banner)).toBeVisible();
    await expect(app.getButton('Share')).toBeDisabled();
  });
}
