import { unzipSync } from 'fflate';
import { PDFDocument, PDFName } from 'pdf-lib';
import { encodePng } from '@/engine/codecs/png/encodePng';
import { decodeImageFile } from '@/engine/images/files/decodeImageFile';
import { convertFiles } from '@/testing/conversion';
import { createSolidJpeg } from '@/testing/conversionFixtures';
import { drawBitmap } from '@/testing/drawBitmap';
import { exportPdf } from '@/testing/exporting';
import { MemoryHost, installedAssets } from '@/testing/memoryHost';
import { createTextPdf } from '@/testing/pdfFixtures';
import { getPixel } from '@/testing/pdfInspection';
import { createTestEngine } from '@/testing/testEngine';

const RED_JPEG = createSolidJpeg([255, 0, 0]);
const JPEG_ENTRIES = {
  Subtype: 'Image',
  Width: 40,
  Height: 30,
  BitsPerComponent: 8,
  ColorSpace: 'DeviceRGB',
  Filter: 'DCTDecode',
};

/** `content` can draw the images as /I0, /I1 and so on. */
async function createImagePdf(content: string, ...images: [data: Uint8Array, entries?: object][]) {
  const document = await PDFDocument.create();
  const { context } = document;
  const { node } = document.addPage([100, 100]);
  images.forEach(([data, entries], index) =>
    node.setXObject(PDFName.of(`I${index}`), context.register(context.stream(data, { ...JPEG_ENTRIES, ...entries }))),
  );
  node.set(PDFName.Contents, context.register(context.stream(`100 0 0 100 0 0 cm ${content}\n`)));
  return document.save();
}

async function decodeFirstFile(...request: Parameters<typeof exportPdf>) {
  return decodeImageFile((await exportPdf(...request)).files[0].bytes, installedAssets);
}

describe('pages as images', () => {
  it.each(['jpg', 'png'] as const)('gives a %s page a white background', async (format) => {
    expect(Math.min(...getPixel(await decodeFirstFile(await createTextPdf(), { format }), 5, 5))).toBe(255);
  });

  it('renders at the requested resolution', async () => {
    expect(await decodeFirstFile(await createTextPdf(), { format: 'png', dpi: 144 })).toMatchObject({
      width: 1190,
      height: 1684,
    });
  });

  it('names the selected pages so that they sort in order', async () => {
    const { files } = await exportPdf(await createTextPdf(10), { format: 'jpg', dpi: 36, pageList: '10, 2' });
    expect(files.map(({ name }) => name)).toEqual(['Report-page-02.jpg', 'Report-page-10.jpg']);
  });

  it('refuses a page that does not exist', async () => {
    await expect(exportPdf(await createTextPdf(), { format: 'jpg', pageList: '2' })).rejects.toMatchObject({
      code: 'pageOutOfRange',
    });
  });
});

describe('packaging as one file', () => {
  it('archives several files under names without a path', async () => {
    const { files } = await exportPdf(await createTextPdf(2), {
      format: 'png',
      dpi: 36,
      packaging: 'oneFile',
      stem: 'a/b',
    });
    expect(files.map(({ bytes }) => Object.keys(unzipSync(bytes)))).toEqual([['a_b-page-1.png', 'a_b-page-2.png']]);
  });

  it('does not archive a single file', async () => {
    const { files } = await exportPdf(await createTextPdf(), { format: 'png', dpi: 36, packaging: 'oneFile' });
    expect(files).toMatchObject([{ name: 'Report-page-1.png', mimeType: 'image/png' }]);
  });
});

describe('embedded images', () => {
  it('extracts a repeated JPEG once, byte for byte', async () => {
    const { files } = await exportPdf(await createImagePdf('/I0 Do /I0 Do /I1 Do', [RED_JPEG], [RED_JPEG]), {
      format: 'images',
    });
    expect(files.map(({ bytes }) => [...bytes])).toEqual([[...RED_JPEG]]);
  });

  it('keeps the pixels and the alpha of a masked image', async () => {
    const bitmap = drawBitmap({ width: 16, height: 8 }, (x, y) => [x * 16, y * 30, 200, 15 + x * 16]);
    const { bytes } = await convertFiles({ 'a.png': encodePng(bitmap) });
    expect([...(await decodeFirstFile(bytes, { format: 'images' })).data]).toEqual([...bitmap.data]);
  });

  it('applies an inverted decode array to a JPEG', async () => {
    const pdf = await createImagePdf('/I0 Do', [RED_JPEG, { Decode: [1, 0, 1, 0, 1, 0] }]);
    expect(getPixel(await decodeFirstFile(pdf, { format: 'images' }), 5, 5).map((value) => value > 128)).toEqual([
      false,
      true,
      true,
    ]);
  });

  it('extracts an inline image', async () => {
    const pdf = await createImagePdf('BI /W 2 /H 2 /BPC 8 /CS /RGB /F /AHx ID 0000ff 0000ff 0000ff 0000ff> EI');
    expect(getPixel(await decodeFirstFile(pdf, { format: 'images' }), 1, 1)).toEqual([0, 0, 255]);
  });

  it('skips and counts an image that cannot be decoded', async () => {
    const pdf = await createImagePdf('/I0 Do /I1 Do', [RED_JPEG], [Uint8Array.of(1, 2, 3), { Filter: 'JPXDecode' }]);
    expect(await exportPdf(pdf, { format: 'images' })).toMatchObject({
      files: [{ name: 'Report-image-1.jpg' }],
      skippedCount: 1,
    });
  });

  it('refuses a PDF without images', async () => {
    await expect(exportPdf(await createTextPdf(), { format: 'images' })).rejects.toMatchObject({
      code: 'noImagesFound',
    });
  });

  it('counts the images of a scan and finds no text', async () => {
    const host = new MemoryHost();
    const source = { uri: host.addFile(await createImagePdf('/I0 Do', [RED_JPEG])) };
    expect(await createTestEngine(host).run('export.inspectContent', { source })).toEqual({
      hasText: false,
      imageCount: 1,
    });
  });
});
