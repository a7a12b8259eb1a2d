import { getCenter } from '@/testing/AppDriver';
import { createSolidPng, createWorkbook } from '@/testing/conversionFixtures';
import { expect, test } from './support/test';

const PICTURES = {
  'a.png': createSolidPng([255, 0, 0]),
  'b.png': createSolidPng([0, 255, 0]),
  'c.png': createSolidPng([0, 0, 255]),
};

test('an opened workbook becomes a PDF in the library', async ({ app }) => {
  await app.pickFiles('Open', { 'Budget.XLSX': createWorkbook([{ rows: [['Rent', 900]] }, { rows: [['Tea', 2]] }]) });
  await expect(app.getByRole('heading', 'Budget')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getDocumentRow('Budget')).toContainText('2 pages');
  await expect.poll(() => app.listStoredUris('/temporary/')).toEqual([]);
});

test('a legacy Word file is refused with advice, and nothing is saved', async ({ app }) => {
  await app.pickFiles('Open', { 'Old.doc': Buffer.from('d0cf11e0a1b11ae1', 'hex') });
  await expect(app.getText('Old.doc: This is an older Office format. Save it as .docx and try again.')).toBeVisible();
  await expect(app.getByRole('heading', 'No documents yet')).toBeVisible();
});

test('several documents convert with a report of failures and omissions', async ({ app }) => {
  await app.pickFiles('Open', { 'Page.html': '<p>Hello<script></script>', 'Empty.txt': ' ', 'Notes.md': '# Notes' });
  await expect(app.getText('2 PDFs created')).toBeVisible();
  await expect(app.getText('Scripts were not run')).toBeVisible();
  await expect(app.getText('There is no text or picture')).toBeVisible();
});

test('images are reordered and removed before they become one PDF', async ({ app }) => {
  await app.pickFiles('Open', PICTURES);
  await app.tapButton('Remove b.png');
  await app.tapButton('Move c.png earlier');
  await app.tapButton('Create PDF');
  await expect(app.getByRole('heading', 'c')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getDocumentRow('c')).toContainText('2 pages');
});

test('an image is dragged to the front', async ({ app }) => {
  await app.pickFiles('Open', PICTURES);
  const [start, end] = [await getCenter(app.getText('b.png')), await getCenter(app.getText('a.png'))];
  await app.dragFinger(start, end, { holdMs: 700 });
  await expect(app.getButton('Move b.png earlier')).toBeDisabled();
});

test('discarding the images deletes their copies', async ({ app }) => {
  await app.pickFiles('Open', PICTURES);
  await expect(app.getText('3 images')).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await expect.poll(() => app.listStoredUris('/temporary/')).toEqual([]);
});

test('cancelling a conversion saves nothing', async ({ app }) => {
  await app.pickFiles('Open', { 'Long.txt': 'A line of text that is repeated.\n'.repeat(200_000) });
  await app.tapButton('Cancel');
  await expect(app.getByRole('heading', 'No documents yet')).toBeVisible();
  await expect.poll(() => app.listStoredUris('/temporary/')).toEqual([]);
});
