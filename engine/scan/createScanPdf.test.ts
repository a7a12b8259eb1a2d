import { A4_SIZE, LETTER_SIZE } from '@/domain/paperSizes';
import type { ScanInput } from '@/domain/scan/operations';
import { DEFAULT_APPEARANCE, SCAN_MODES } from '@/domain/scan/page';
import { FULL_FRAME } from '@/domain/scan/quad';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { drawBitmap } from '@/testing/drawBitmap';
import { insertExif } from '@/testing/imageFileFixtures';
import { MemoryHost } from '@/testing/memoryHost';
import { getPixel, renderPdfPage } from '@/testing/pdfInspection';
import { createScenePhoto } from '@/testing/scanFixtures';
import { createTextPrint, renderScene, type Texture } from '@/testing/scanScenes';
import { createTestEngine } from '@/testing/testEngine';

const markedTopLeft: Texture = (x, y) => (x > 0.15 && x < 0.25 && y > 0.15 && y < 0.25 ? [0, 0, 0] : [255, 255, 255]);

async function scanPhotos(photos: Uint8Array[], settings: Partial<ScanInput> = {}) {
  const host = new MemoryHost();
  const engine = createTestEngine(host);
  const defaults = { ...DEFAULT_APPEARANCE, corners: null, rotation: 0 } as const;
  const pages = photos.map((photo) => ({ ...defaults, imageUri: host.addFile(photo), ...settings }));
  await engine.run('scan.createPdf', { pages, outputUri: 'scan.pdf' });
  const { pageSizes } = await engine.run('view.inspectPdf', { source: { uri: 'scan.pdf' } });
  return { bytes: await host.readFile('scan.pdf'), pageSizes };
}

async function getGreyAt(bytes: Uint8Array, x: number, y: number) {
  const page = await renderPdfPage(bytes, { widthPixels: 100 });
  return getPixel(page, x * page.width, y * page.height)[0];
}

describe('page size', () => {
  test.each([
    ['A4', A4_SIZE],
    ['Letter', LETTER_SIZE],
  ])('is %s for such a sheet in strong perspective', async (_name, size) => {
    const photo = createScenePhoto({ aspectRatio: size.width / size.height, tilt: 0.6, height: 0.6 });
    expect((await scanPhotos([photo])).pageSizes).toEqual([size]);
  });

  test('is 80 mm wide and in proportion for a receipt', async () => {
    const [{ width, height }] = (await scanPhotos([createScenePhoto({ aspectRatio: 1 / 3 })])).pageSizes;
    expect([Math.round((width / 72) * 25.4), Number((height / width).toFixed(1))]).toEqual([80, 3]);
  });

  test('keeps the proportions of a photo without a page', async () => {
    const [{ width, height }] = (await scanPhotos([createScenePhoto({ print: null })])).pageSizes;
    expect(width / height).toBeCloseTo(3 / 4);
  });
});

test('keeps the order of the photos', async () => {
  const photos = [LETTER_SIZE, A4_SIZE].map(({ width, height }) => createScenePhoto({ aspectRatio: width / height }));
  expect((await scanPhotos(photos)).pageSizes).toEqual([LETTER_SIZE, A4_SIZE]);
});

test('a quarter turn moves the top left of the page to the top right', async () => {
  const { bytes } = await scanPhotos([createScenePhoto({ print: markedTopLeft })], { rotation: 90 });
  expect(await getGreyAt(bytes, 0.8, 0.2)).toBeLessThan(60);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])('a photo with EXIF orientation %i comes out upright', async (orientation) => {
  const size = { width: 300, height: 300 };
  const upright = renderScene({ size, print: markedTopLeft }).bitmap;
  const stored = drawBitmap(size, (column, row) => {
    const [x, y] = orientation > 4 ? [row, column] : [column, row];
    const isMirroredX = [2, 3, 6, 7].includes(orientation);
    const isMirroredY = [3, 4, 7, 8].includes(orientation);
    return getPixel(upright, isMirroredX ? 299 - x : x, isMirroredY ? 299 - y : y);
  });
  const { bytes } = await scanPhotos([insertExif(encodeJpeg(stored, { quality: 90 }), { orientation })]);
  expect(await getGreyAt(bytes, 0.2, 0.2)).toBeLessThan(60);
});

test.each(SCAN_MODES)('a photo of one pixel makes a page in %s mode', async (mode) => {
  const { pageSizes } = await scanPhotos([createScenePhoto({ size: { width: 1, height: 1 } })], { mode });
  expect(pageSizes).toHaveLength(1);
});

test('the error for a file that is not an image gives its number', async () => {
  await expect(scanPhotos([createScenePhoto(), new Uint8Array(100)])).rejects.toMatchObject({
    code: 'unsupportedFile',
    message: expect.stringContaining('image 2'),
  });
});

describe('a high-resolution colour page, which is stored in layers,', () => {
  const text = createTextPrint();
  const markedPrint: Texture = (x, y) => {
    if (y < 0.95 || y > 0.952) return text(x, y);
    return x < 0.5 ? [70, 90, 210] : [205, 205, 205];
  };
  let getStrokeColor: (x: number) => number[];

  beforeAll(async () => {
    const photo = createScenePhoto({
      size: { width: 1640, height: 2320 },
      print: markedPrint,
      height: 1,
      tilt: 0,
      rotation: 0,
    });
    const page = await renderPdfPage((await scanPhotos([photo], { corners: FULL_FRAME })).bytes, { widthPixels: 1640 });
    getStrokeColor = (x) => getPixel(page, x * page.width, 0.951 * page.height);
  }, 60_000);

  test('keeps a thin blue stroke blue', () => {
    const [red, , blue] = getStrokeColor(0.25);
    expect(blue - red).toBeGreaterThan(80);
  });

  test('keeps a faint stroke', () => {
    expect(getStrokeColor(0.75)[0]).toBeLessThan(225);
  });
});
