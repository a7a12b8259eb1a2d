import { parsePdf } from '@/engine/pdf/parsePdf';
import { readAnnotations } from '@/engine/stamp/annotations/readAnnotations';
import { getCenter, type AppDriver } from '@/testing/AppDriver';
import { getPointOn, pinchFingers } from '@/testing/pageGestures';
import { createTextPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';
import { createBlankPdf } from '@/testing/stampFixtures';
import { expect, test } from './support/test';

async function openTool(app: AppDriver, buttonName: string, bytes: Uint8Array) {
  await app.pickFiles('Open', { 'Report.pdf': bytes });
  await app.getByRole('checkbox', 'Page 1').locator('img').waitFor();
  await app.tapButton(buttonName);
}

async function saveDocument(app: AppDriver) {
  await app.tapButton('Save');
  await app.tapButton('Dismiss');
}

async function saveAndRead(app: AppDriver) {
  await saveDocument(app);
  await app.tapButton('More');
  return (await app.receiveFile('Share')).bytes;
}

async function saveAndReadAnnotations(app: AppDriver) {
  return readAnnotations((await parsePdf(await saveAndRead(app))).document.getPage(0).node);
}

async function tapPage(app: AppDriver, fractionX: number, fractionY: number) {
  const { x, y } = await getPointOn(app.getByRole('img', 'Page 1'), fractionX, fractionY);
  await app.page.touchscreen.tap(x, y);
}

async function typeTextBox(app: AppDriver, text: string) {
  await app.tapElement(app.getByRole('radio', 'Text box'));
  await tapPage(app, 0.2, 0.5);
  await expect(app.getByRole('textbox', 'Text box')).toBeFocused();
  await app.page.keyboard.type(text);
}

test.describe('Watermark', () => {
  test.beforeEach(async ({ app }) => {
    await openTool(app, 'Watermark', await createTextPdf(2));
    await app.getByRole('textbox', 'Watermark text').fill('Копия');
  });

  test('shows on the thumbnails at once, and is saved on every page', async ({ app }) => {
    await app.tapElement(app.getByRole('radio', 'Centred'));
    await app.tapButton('Apply');
    await expect(app.page.getByRole('checkbox').getByTestId('stampImage')).toHaveCount(2);
    expect(await readPageTexts(await saveAndRead(app))).toEqual(Array(2).fill(expect.stringContaining('Копия')));
  });

  test('asks before typed text is discarded', async ({ app }) => {
    await app.tapButton('Back');
    await app.tapButton('Cancel');
    await expect(app.getByRole('textbox', 'Watermark text')).toHaveValue('Копия');
  });
});

test('Page Numbers saves the chosen format and start number', async ({ app }) => {
  await openTool(app, 'Page Numbers', await createTextPdf(2));
  await app.getByRole('textbox', 'Start at').fill('5');
  await app.tapElement(app.getByRole('radio', '5 of 6'));
  await app.tapButton('Apply');
  expect(await readPageTexts(await saveAndRead(app))).toEqual(['Page 1\r\n5 of 6', 'Page 2\r\n6 of 6']);
});

test.describe('Annotate', () => {
  test('highlights the whole words under a drag, with undo and redo', async ({ app }) => {
    await openTool(app, 'Annotate', await createTextPdf(1, 'Chapter'));
    const line = app.page.getByLabel('Chapter 1');
    await app.dragFinger(await getPointOn(line, 0.4, 0.5), await getPointOn(line, 0.95, 0.5));
    await app.tapButton('Undo');
    await expect(app.page.getByTestId('textMark')).toHaveCount(0);
    await app.tapButton('Redo');
    await app.tapButton('Done');
    const expectedRect = { x: expect.closeTo(72, -0.5), width: expect.closeTo(211, -1) };
    expect(await saveAndReadAnnotations(app)).toMatchObject([{ kind: 'highlight', rects: [expectedRect] }]);
  });

  test('keeps text that is still being typed when the screen closes', async ({ app }) => {
    await openTool(app, 'Annotate', await createTextPdf());
    await typeTextBox(app, 'Check this');
    await app.tapButton('Back');
    expect(await saveAndReadAnnotations(app)).toMatchObject([{ text: 'Check this' }]);
  });

  test('moves and edits a text box after it has been saved', async ({ app }) => {
    await openTool(app, 'Annotate', await createTextPdf());
    await typeTextBox(app, 'First');
    await app.tapButton('Back');
    await saveDocument(app);
    await app.tapButton('Annotate');
    await app.tapElement(app.page.getByLabel('First'));
    const center = await getCenter(app.getByRole('img', 'Text box: First'));
    await app.dragFinger(center, { x: center.x - 150, y: center.y });
    await app.tapButton('Edit text');
    await app.page.keyboard.type(' and last');
    await app.tapElement(app.getByRole('radio', 'Red'));
    await app.tapButton('Back');
    expect(await saveAndReadAnnotations(app)).toMatchObject([
      { text: 'First and last', color: '#DC2626', rect: { x: 0 } },
    ]);
  });

  test('disables Highlight on a page without text', async ({ app }) => {
    await openTool(app, 'Annotate', await createBlankPdf());
    await expect(app.getText(/no text to highlight/)).toBeVisible();
    await expect(app.getByRole('radio', 'Highlight')).toBeDisabled();
  });
});

test.describe('Reader', () => {
  test.beforeEach(async ({ app }) => openTool(app, 'Read', await createTextPdf(30)));

  test('goes from one search match to the next', async ({ app }) => {
    await app.tapButton('Search');
    await app.getByRole('searchbox', 'Search in document').fill('page 2');
    await expect(app.getText('Match 1 of 11')).toBeVisible();
    await app.tapButton('Next match');
    await expect(app.getByRole('img', 'Page 20').getByTestId('textMark')).toBeInViewport();
  });

  test('renders the visible region at screen resolution after a pinch', async ({ app }) => {
    await pinchFingers(app, await getCenter(app.getByRole('img', 'Page 1')), 30, 170);
    const region = app.page.getByTestId('pageRegion').locator('img').first();
    const getDensity = (image: HTMLImageElement) => image.naturalWidth / image.getBoundingClientRect().width;
    await expect.poll(() => region.evaluate(getDensity)).toBeGreaterThanOrEqual(2);
  });

  test('reaches the last page by one drag of the scroll thumb', async ({ app }) => {
    const start = await getCenter(app.page.getByTestId('scrollThumb'));
    await app.dragFinger(start, { x: start.x, y: 840 });
    await expect(app.getText('Page 30 of 30')).toBeVisible();
  });
});

test.describe('the Editor under Reader', () => {
  test('does not queue a thumbnail for every page', async ({ app }) => {
    await openTool(app, 'Read', await createTextPdf(150));
    await app.getByRole('img', 'Page 1').locator('img').waitFor();
    expect(await app.page.getByRole('checkbox', { includeHidden: true }).count()).toBeLessThan(50);
  });

  test('keeps its scroll position', async ({ app }) => {
    await app.pickFiles('Open', { 'Report.pdf': await createTextPdf(150) });
    await app.getByRole('checkbox', 'Page 19').scrollIntoViewIfNeeded();
    await app.tapButton('Read');
    await app.tapButton('Back');
    await expect(app.getByRole('checkbox', 'Page 19')).toBeInViewport();
  });

  test('keeps a scroll position that was reached just before Reader opened', async ({ app }) => {
    await app.pickFiles('Open', { 'Report.pdf': await createTextPdf(150) });
    const tile = app.getByRole('checkbox', 'Page 19');
    await app.getByRole('checkbox', 'Page 1').locator('img').waitFor();
    await app.getButton('Read').evaluate((button: HTMLElement) => {
      document.addEventListener('scroll', () => setTimeout(() => button.click()), { capture: true, once: true });
    });
    await tile.evaluate((element) => element.scrollIntoView());
    await app.getByRole('img', 'Page 1').locator('img').waitFor();
    await app.tapButton('Back');
    await expect(tile).toBeInViewport();
  });
});
