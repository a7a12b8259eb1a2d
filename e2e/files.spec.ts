import { createTextPdf } from '@/testing/pdfFixtures';
import { expect, test } from './support/test';

test('an empty library offers Open and Scan', async ({ app }) => {
  await expect(app.getByRole('heading', 'No documents yet')).toBeVisible();
  await expect(app.getButton('Open')).toBeVisible();
  await expect(app.getButton('Scan').first()).toBeVisible();
});

test.describe('with two documents', () => {
  test.beforeEach(async ({ app }) => {
    await app.pickFiles('Open', { 'Budget.pdf': await createTextPdf(3), 'Résumé.PDF': await createTextPdf(1) });
    await app.getDocumentRow('Résumé').waitFor();
  });

  test('the list survives a restart, with thumbnails', async ({ app }) => {
    await app.launchApp();
    await expect(app.getDocumentRow('Budget')).toContainText('3 pages');
    await expect(app.getDocumentRow('Budget').locator('img')).toHaveJSProperty('naturalWidth', 128);
  });

  test('search ignores accents', async ({ app }) => {
    await app.getByRole('searchbox', 'Search your files').fill('resume');
    await expect(app.getButton(/ pages? ·/)).toHaveText([/Résumé/]);
  });

  test('the list sorts by name', async ({ app }) => {
    await app.tapButton('Newest first');
    await app.getByRole('radio', 'Name').tap();
    await expect(app.getButton(/ pages? ·/)).toHaveText([/Budget/, /Résumé/]);
  });

  test('a renamed document is shared under its new name', async ({ app }) => {
    await app.tapButton('More actions for Budget');
    await app.tapButton('Rename');
    await app.getByRole('textbox', 'Name').fill('Costs 1/2');
    await app.tapButton('Save');
    await app.tapButton('More actions for Costs 1/2');
    expect((await app.receiveFile('Share')).name).toBe('Costs 1_2.pdf');
  });

  test('deleting asks first, then removes the file', async ({ app }) => {
    await app.tapButton('More actions for Budget');
    await app.tapButton('Delete');
    await app.getByRole('heading', 'Delete this document?').waitFor();
    await app.tapButton('Delete');
    await expect.poll(() => app.listStoredUris('/library/')).toHaveLength(1);
  });
});

for (const [name, contents, expectedReason] of [
  ['Broken.pdf', '%PDF-1.7 and then nothing', 'The file is damaged'],
  ['Song.mp3', 'ID3', 'This type of file is not supported'],
]) {
  test(`opening ${name} names it in an error and saves nothing`, async ({ app }) => {
    await app.pickFiles('Open', { [name]: contents });
    await expect(app.page.getByRole('alert')).toContainText(`${name}: ${expectedReason}`);
    expect(await app.listStoredUris('/')).toEqual([]);
  });
}

test('opening a file when storage is full says so and saves nothing', async ({ app }) => {
  await app.setDevMode('storage', 'full');
  await app.pickFiles('Open', { 'Report.pdf': await createTextPdf() });
  await expect(app.page.getByRole('alert')).toContainText('Storage is full');
  expect(await app.listStoredUris('/')).toEqual([]);
});

test('a long list keeps its scroll position while a document is open', async ({ app, page }) => {
  const pdf = await createTextPdf();
  await app.pickFiles('Open', Object.fromEntries(Array.from({ length: 30 }, (_, index) => [`Note ${index}.pdf`, pdf])));
  await app.getDocumentRow('Note 29').hover();
  await page.mouse.wheel(0, 1400);
  await expect(app.getDocumentRow('Note 10')).toBeInViewport();
  await app.tapElement(app.getDocumentRow('Note 10'));
  await app.tapButton('Back');
  await expect(app.getDocumentRow('Note 10')).toBeInViewport();
});
