import { decodeLatin1 } from '@/engine/runtime/bytes';
import { getCenter, type AppDriver } from '@/testing/AppDriver';
import { getPixel, renderPdfPage } from '@/testing/pdfInspection';
import { createScenePhoto } from '@/testing/scanFixtures';
import { expect, test } from './support/test';

const A4_PHOTO = createScenePhoto();
const RECEIPT_PHOTO = createScenePhoto({ aspectRatio: 1 / 3 });

async function openScanner(app: AppDriver, modes: Record<string, string> = {}) {
  for (const [name, mode] of Object.entries(modes)) await app.setDevMode(name, mode);
  await app.tapButton('Scan');
}

async function importTwoPhotos(app: AppDriver) {
  await openScanner(app, { camera: 'denied' });
  await app.pickFiles('Import from Photos', { 'page.jpg': A4_PHOTO, 'receipt.jpg': RECEIPT_PHOTO });
  await app.getButton('Page 2').locator('img').waitFor();
}

/** Taps Done in Scan Adjust, and returns the PDF that the Editor then opens. */
async function saveScan(app: AppDriver) {
  await app.tapButton('Done');
  await app.getButton('Undo').waitFor();
  await app.tapButton('Back');
  await app.tapButton(/^More actions for Scan/);
  return (await app.receiveFile('Share')).bytes;
}

async function getElongation(bytes: Uint8Array) {
  const { width, height } = await renderPdfPage(bytes);
  return height / width;
}

test('a page on a table becomes a straight black and white PDF without a tap on the shutter', async ({ app }) => {
  await openScanner(app, { cameraScene: 'emptyDesk' });
  await app.getByRole('radio', 'B&W').tap();
  await app.setDevMode('cameraScene', 'invoice');
  await app.tapButton('Done, 1 page');
  const bytes = await saveScan(app);

  expect(decodeLatin1(bytes)).toContain('/JBIG2Decode');
  // The heading of the invoice's table is a level bar from 50,262 to 545,302.
  const page = await renderPdfPage(bytes);
  const getRow = (y: number) => [55, 540].map((x) => getPixel(page, x, y)[0]);
  expect([256, 267, 297, 308].flatMap(getRow)).toEqual([255, 255, 0, 0, 0, 0, 255, 255]);
});

test('a denied camera shows an explanation and a way to Settings', async ({ app }) => {
  await openScanner(app, { camera: 'denied' });
  await expect(app.getByRole('heading', 'Camera access is off')).toBeVisible();
  await app.tapButton('Open Settings');
  await expect(app.getButton('Take photo')).toBeEnabled();
});

test('the shutter works while auto-capture waits for focus', async ({ app }) => {
  await openScanner(app, { cameraScene: 'outOfFocus' });
  await expect(app.getText('Waiting for focus…')).toBeVisible();
  await app.tapButton('Take photo');
  await expect(app.getButton('Done, 1 page')).toBeVisible();
});

test('captured pages are there after the app is killed', async ({ app }) => {
  await openScanner(app);
  await app.getButton('Done, 1 page').waitFor();
  await app.launchApp();
  await openScanner(app, { cameraScene: 'emptyDesk' });
  await expect(app.getButton('Page 1').locator('img')).toBeVisible();
});

test('dragging a page in the strip reorders the PDF', async ({ app }) => {
  await importTwoPhotos(app);
  await app.getButton('Page 2').tap({ trial: true });
  await app.dragFinger(await getCenter(app.getButton('Page 2')), await getCenter(app.getButton('Page 1')), {
    holdMs: 600,
  });
  await app.tapButton('Done, 2 pages');
  expect(await getElongation(await saveScan(app))).toBeCloseTo(3, 1);
});

test('a retake replaces the page in its position', async ({ app }) => {
  await importTwoPhotos(app);
  await app.tapButton('Done, 2 pages');
  await app.tapButton('Retake');
  await app.tapButton('Open Settings');
  await expect(app.getText('Page 1 of 2')).toBeVisible();
});

test('crossed corners disable Done', async ({ app }) => {
  await importTwoPhotos(app);
  await app.tapButton('Done, 2 pages');
  const bottomRight = await getCenter(app.getButton('Bottom right corner'));
  await app.dragFinger(await getCenter(app.getButton('Top left corner')), { ...bottomRight, y: bottomRight.y - 40 });
  await expect(app.getButton('Done')).toBeDisabled();
});

test('Apply to all gives the other pages the mode', async ({ app }) => {
  await importTwoPhotos(app);
  await app.tapButton('Done, 2 pages');
  await app.getByRole('radio', 'Greyscale').tap();
  await app.tapButton('Apply to all');
  await app.tapButton('Next page');
  await expect(app.getByRole('radio', 'Greyscale')).toBeChecked();
});

test('a scan can be saved after a save fails on full storage', async ({ app }) => {
  await importTwoPhotos(app);
  await app.tapButton('Done, 2 pages');
  await app.setDevMode('storage', 'full');
  await app.tapButton('Done');
  await expect(app.getText(/Storage is full/)).toBeVisible();
  await app.setDevMode('storage', 'available');
  expect(await getElongation(await saveScan(app))).toBeCloseTo(297 / 210);
});
