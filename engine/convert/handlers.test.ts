import { randomBytes } from 'node:crypto';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { encodePng } from '@/engine/codecs/png/encodePng';
import { convertFiles, repeatLines } from '@/testing/conversion';
import {
  createSolidJpeg,
  createSolidPng,
  createTextDocuments,
  createWorkbook,
  createZip,
} from '@/testing/conversionFixtures';
import { drawBitmap } from '@/testing/drawBitmap';
import { createTiffFile, insertExif } from '@/testing/imageFileFixtures';
import { dumpObjects, readPageSizes } from '@/testing/navigationInspection';
import { getPixel, renderPdfPage } from '@/testing/pdfInspection';

const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const SAMPLE_LINE = 'Grüße Привет 日本語です';

describe('documents', () => {
  it.each(Object.entries(createTextDocuments([SAMPLE_LINE])))(
    'keeps the text of %s selectable',
    async (name, bytes) => {
      expect(await convertFiles({ [name]: bytes })).toMatchObject({
        text: expect.stringContaining(SAMPLE_LINE),
        omissions: [],
      });
    },
  );

  it('accepts an extension in upper case', async () => {
    expect((await convertFiles({ 'NOTES.TXT': 'Hello' })).text).toBe('Hello');
  });

  it.each([
    ['letter.doc', '{\\rtf1 Hello}'],
    ['report.xls', '<html><table><tr><td>Hello</table>'],
  ])('converts %s by its content when the extension is wrong', async (name, contents) => {
    expect((await convertFiles({ [name]: contents })).text).toBe('Hello');
  });

  it('embeds no fallback font for Latin text', async () => {
    expect(await dumpObjects((await convertFiles({ 'a.txt': 'Café' })).bytes)).not.toContain('Noto');
  });

  it('reports characters that no font has', async () => {
    expect((await convertFiles({ 'a.txt': 'Thai: ภาษาไทย' })).omissions).toEqual(['missingGlyphs']);
  });

  it('stops when it is cancelled between pages', async () => {
    const controller = new AbortController();
    const text = repeatLines(500, (index) => `Line ${index}`).join('\n');
    const conversion = convertFiles(
      { 'a.txt': text },
      { signal: controller.signal, onProgress: () => controller.abort() },
    );
    await expect(conversion).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('refusals', () => {
  it.each([
    ['an unknown extension', { 'a.exe': 'text' }, 'unsupportedFile'],
    ['an empty file', { 'a.txt': '' }, 'emptyDocument'],
    ['an empty CSV file', { 'a.csv': '\r\n' }, 'emptyDocument'],
    ['binary data named as text', { 'a.txt': createSolidPng([0, 0, 0]) }, 'damagedDocument'],
    ['a truncated workbook', { 'a.xlsx': createWorkbook([{ rows: [[1]] }]).slice(0, 300) }, 'damagedDocument'],
    ['two documents at once', { 'a.txt': 'one', 'b.txt': 'two' }, 'mixedConversionInputs'],
  ])('refuses %s', async (_, files, code) => {
    await expect(convertFiles(files)).rejects.toMatchObject({ code });
  });

  it.each(['doc', 'ppt', 'xls'])('names the format in which to save a .%s file', async (extension) => {
    await expect(convertFiles({ [`a.${extension}`]: COMPOUND_FILE_HEADER })).rejects.toMatchObject({
      code: 'legacyOfficeFormat',
      details: { extension: `${extension}x` },
    });
  });

  it('recognizes a password-protected Office file', async () => {
    const bytes = Buffer.concat([COMPOUND_FILE_HEADER, Buffer.from('EncryptedPackage', 'utf16le')]);
    await expect(convertFiles({ 'a.docx': bytes })).rejects.toMatchObject({ code: 'protectedOfficeFile' });
  });

  it('refuses an archive that expands past the limit', async () => {
    const bytes = Buffer.from(createZip({ 'xl/workbook.xml': randomBytes(600_000) }));
    const uncompressedSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(600_000_000, uncompressedSizeOffset);
    await expect(convertFiles({ 'a.xlsx': bytes })).rejects.toMatchObject({
      code: 'fileTooLarge',
      details: { limit: 500 },
    });
  });

  it('refuses text that would exceed the page limit', async () => {
    await expect(convertFiles({ 'a.txt': 'a\n'.repeat(1_000_000) })).rejects.toMatchObject({ code: 'tooManyPages' });
  });
});

describe('images', () => {
  it('makes one page of each image, in order', async () => {
    const { bytes } = await convertFiles({
      'b.png': createSolidPng([255, 0, 0]),
      'a.png': createSolidPng([0, 0, 255]),
    });
    const pages = await Promise.all([0, 1].map((pageIndex) => renderPdfPage(bytes, { pageIndex })));
    expect(pages.map((page) => getPixel(page, 10, 10))).toEqual([
      [255, 0, 0],
      [0, 0, 255],
    ]);
  });

  it('makes one page of each page of a TIFF file', async () => {
    const page = drawBitmap({ width: 8, height: 8 }, () => [9, 9, 9]);
    expect((await convertFiles({ 'a.tiff': createTiffFile([page, page, page]) })).pageCount).toBe(3);
  });

  it.each([
    [1, 0, 0],
    [2, 1, 0],
    [3, 1, 1],
    [4, 0, 1],
    [5, 0, 0],
    [6, 1, 0],
    [7, 1, 1],
    [8, 0, 1],
  ])('turns a photo with EXIF orientation %i upright', async (orientation, column, row) => {
    const bitmap = drawBitmap({ width: 64, height: 32 }, (x, y) => [x < 32 && y < 16 ? 0 : 255]);
    const { bytes } = await convertFiles({ 'a.jpg': insertExif(encodeJpeg(bitmap, { quality: 90 }), { orientation }) });
    const page = await renderPdfPage(bytes);
    expect(page.width > page.height).toBe(orientation <= 4);
    expect(getPixel(page, (page.width * (1 + 2 * column)) / 4, (page.height * (1 + 2 * row)) / 4)[0]).toBeLessThan(20);
  });

  it("leaves out a photo's metadata", async () => {
    const { bytes } = await convertFiles({ 'a.jpg': insertExif(createSolidJpeg([0, 0, 0]), {}, 'GPS 48.8584') });
    expect(Buffer.from(bytes).includes('GPS 48.8584')).toBe(false);
  });

  it('keeps the paper size of a scan', async () => {
    const scan = encodePng(
      drawBitmap({ width: 800, height: 1200 }, () => [255]),
      { dpi: 200 },
    );
    const [size] = await readPageSizes((await convertFiles({ 'a.png': scan })).bytes);
    expect(size.width).toBeCloseTo(4 * 72, 0);
  });

  it('names the image that is damaged', async () => {
    const png = createSolidPng([0, 0, 0]);
    await expect(convertFiles({ 'good.png': png, 'bad.png': png.slice(0, 40) })).rejects.toMatchObject({
      code: 'damagedImage',
      details: { fileName: 'bad.png' },
    });
  });
});
