import { getCenter, type AppDriver } from '@/testing/AppDriver';
import { holdFinger } from '@/testing/holdFinger';
import { readPageSizes } from '@/testing/navigationInspection';
import { addSignatureField, createTextPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';
import { expect, test } from './support/test';

const getTile = (app: AppDriver, pageNumber: number) => app.getByRole('checkbox', `Page ${pageNumber}`);

async function openPdf(app: AppDriver, bytes: Uint8Array) {
  await app.pickFiles('Open', { 'Report.pdf': bytes });
  await expect(getTile(app, 1).locator('img')).toBeVisible();
}

async function runPageAction(app: AppDriver, pageNumber: number, buttonName: string) {
  await app.tapElement(getTile(app, pageNumber));
  await app.tapButton(buttonName);
}

async function readSavedPdf(app: AppDriver) {
  await app.tapButton('More');
  return (await app.receiveFile('Share')).bytes;
}

async function readSavedOrder(app: AppDriver) {
  return (await readPageTexts(await readSavedPdf(app))).map((text) => Number(text.replace('Page ', '')));
}

async function saveEdits(app: AppDriver) {
  await app.tapButton('Save');
  await expect(app.getText('Changes saved')).toBeVisible();
}

test.describe('after dragging page 10 to the front and deleting page 5', () => {
  test.beforeEach(async ({ app }) => {
    await openPdf(app, await createTextPdf(10));
    // The Undo button covers the centre of page 10.
    const { x, y } = await getCenter(getTile(app, 10));
    const releaseFinger = await holdFinger(app.page, { x, y: y - 60 }, await getCenter(getTile(app, 1)));
    await releaseFinger();
    await expect(app.getText('10 pages · Edited')).toBeVisible();
    await runPageAction(app, 5, 'Delete');
  });

  test('two undos restore the original order', async ({ app }) => {
    await app.tapButton('Undo');
    await app.tapButton('Undo');
    await expect(app.getButton('Undo')).toBeDisabled();
    await runPageAction(app, 1, 'Rotate');
    await saveEdits(app);
    expect(await readSavedOrder(app)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test('Save writes the new order and clears the history', async ({ app }) => {
    await saveEdits(app);
    await expect(app.getButton('Undo')).toBeDisabled();
    expect(await readSavedOrder(app)).toEqual([10, 1, 2, 3, 5, 6, 7, 8, 9]);
  });
});

test('a page held at the bottom edge scrolls the grid to its end', async ({ app }) => {
  await openPdf(app, await createTextPdf(45));
  const releaseFinger = await holdFinger(app.page, await getCenter(getTile(app, 1)), { x: 320, y: 780 });
  await expect(getTile(app, 45)).toBeInViewport({ ratio: 1 });
  await releaseFinger();
  await saveEdits(app);
  expect((await readSavedOrder(app)).slice(-2)).toEqual([45, 1]);
});

test('a swipe scrolls the grid and moves no page', async ({ app }) => {
  await openPdf(app, await createTextPdf(45));
  await app.dragFinger({ x: 200, y: 650 }, { x: 200, y: 150 });
  await expect(getTile(app, 1)).not.toBeInViewport();
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('Crop says that it hides content, and saves the chosen area', async ({ app }) => {
  await openPdf(app, await createTextPdf(2));
  await runPageAction(app, 2, 'Crop');
  await expect(app.getText('does not erase')).toBeVisible();
  const area = app.getByRole('img', 'Area to keep');
  const center = await getCenter(area);
  const pageBox = (await area.boundingBox())!;
  await app.dragFinger({ x: pageBox.x, y: pageBox.y }, center);
  await expect(app.getButton('Apply')).toBeEnabled();
  const cropBox = (await area.boundingBox())!;
  await app.getButton('Apply').click();
  await saveEdits(app);
  const [first, second] = await readPageSizes(await readSavedPdf(app));
  expect(second.height / first.height).toBeCloseTo(cropBox.height / pageBox.height, 2);
});

test('Split rejects a range past the end, then adds the parts to Files', async ({ app }) => {
  await openPdf(app, await createTextPdf(9));
  await runPageAction(app, 4, 'Split');
  await app.getByRole('textbox', 'Page ranges').fill('1-3, 4-12');
  await expect(app.getText('There is no page 12')).toBeVisible();
  await app.getByRole('textbox', 'Page ranges').fill('1–3, 4–9');
  await app.tapButton('Split into 2 PDFs');
  await app.tapButton('Show');
  await expect(app.getDocumentRow('Report p. 4-9')).toContainText('6 pages');
  expect(await app.listStoredUris('part-')).toEqual([]);
});

test('leaving asks about unsaved edits, and stays if they cannot be saved', async ({ app }) => {
  await openPdf(app, await createTextPdf(3));
  await runPageAction(app, 1, 'Delete');
  await app.setDevMode('storage', 'full');
  await app.tapButton('Back');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Save' }).tap();
  await expect(app.getText('Storage is full')).toBeVisible();
  await expect(app.getText('2 pages · Edited')).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await expect(app.getDocumentRow('Report')).toContainText('3 pages');
});

test('Save As warns about a signature, and leaves the original signed', async ({ app }) => {
  await openPdf(app, await addSignatureField(await createTextPdf(3)));
  await runPageAction(app, 2, 'Delete');
  await app.tapButton('More');
  await app.tapButton('Save As…');
  await app.getByRole('textbox', 'Name').fill('Short');
  await app.tapButton('Save');
  await app.tapButton('Continue');
  await expect(app.getByRole('heading', 'Short')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getDocumentRow('Short')).toContainText('2 pages');
  await expect(app.getDocumentRow('Report')).toContainText('Signed');
});

test.describe('with a mouse and a keyboard', () => {
  test.use({ viewport: { width: 1100, height: 800 }, hasTouch: false, isMobile: false });

  test('a Shift selection moves together when one of its pages is dragged', async ({ app }) => {
    const { mouse, keyboard } = app.page;
    await openPdf(app, await createTextPdf(5));
    await getTile(app, 1).click();
    await getTile(app, 3).click({ modifiers: ['Shift'] });
    await getTile(app, 2).hover();
    await mouse.down();
    const { x, y } = await getCenter(getTile(app, 4));
    await mouse.move(x, y, { steps: 5 });
    await mouse.up();
    await expect(app.getText('3 selected')).toBeVisible();
    await keyboard.press('Control+s');
    await expect(app.getText('Changes saved')).toBeVisible();
    expect(await readSavedOrder(app)).toEqual([4, 1, 2, 3, 5]);
  });
});
