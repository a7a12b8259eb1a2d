import { PDFDocument, PDFName, PDFStream, type PDFContext, type PDFRef } from 'pdf-lib';
import type { CompressProgress } from '@/domain/compress/operations';
import { getPresetSettings, type CompressionSettings } from '@/domain/compress/settings';
import type { CallOptions } from '@/domain/rpc';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { getDeviceColorSpace } from '@/engine/images/encodedImage';
import { getEntry, getName, getNumber } from '@/engine/pdf/objects';
import { parsePdf } from '@/engine/pdf/parsePdf';
import type { Entries } from './contentFixtures';
import { MemoryHost } from './memoryHost';
import { computeMeanDifference, renderPdfPage } from './pdfInspection';
import { drawPhoto } from './photoFixtures';
import { createTestEngine } from './testEngine';

/** Two inches, so an image that covers the page has half as many DPI as it has pixels across. */
const PAGE_LENGTH = 144;
export const SIZE_AT_300_DPI = { width: 600, height: 600 };

type AddXObject = (context: PDFContext, pageIndex: number) => PDFRef;

/** Registers `data` as it is, as an image with the size and channels of `bitmap` unless `entries` says otherwise. */
export function addImage(context: PDFContext, bitmap: Bitmap, entries: Entries = {}, data = bitmap.data) {
  const ColorSpace = entries.ImageMask ? undefined : getDeviceColorSpace(bitmap.channelCount);
  const dictionary = { Subtype: 'Image', Width: bitmap.width, Height: bitmap.height, BitsPerComponent: 8, ColorSpace };
  return context.register(context.stream(data, { ...dictionary, ...entries }));
}

export function addJpegImage(context: PDFContext, bitmap: Bitmap, entries: Entries = {}) {
  return addImage(context, bitmap, { Filter: 'DCTDecode', ...entries }, encodeJpeg(bitmap, { quality: 97 }));
}

/** Square pages, each of which runs `content` in a unit square that covers it, with its XObject named /X. */
export async function createImagePdf(
  addXObject: AddXObject,
  { pageCount = 1, pageLength = PAGE_LENGTH, content = '/X Do' } = {},
) {
  const document = await PDFDocument.create();
  const { context } = document;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const { node } = document.addPage([pageLength, pageLength]);
    node.setXObject(PDFName.of('X'), addXObject(context, pageIndex));
    node.set(PDFName.Contents, context.register(context.stream(`${pageLength} 0 0 ${pageLength} 0 0 cm ${content}`)));
  }
  return document.save();
}

/** Each page is a different photo at 300 DPI. */
export function createPhotoPdf(pageCount = 1) {
  return createImagePdf((context, seed) => addJpegImage(context, drawPhoto(SIZE_AT_300_DPI, { seed })), { pageCount });
}

/** Each page is a small photo of another size and graininess. */
export function createVariedPhotoPdf(pageCount: number) {
  const drawPage = (seed: number) =>
    drawPhoto({ width: 120 + 3 * seed, height: 160 }, { seed, grain: 4 + 5 * (seed % 7) });
  return createImagePdf((context, seed) => addJpegImage(context, drawPage(seed)), { pageCount, pageLength: 54 });
}

export async function compressBytes(
  bytes: Uint8Array,
  settings: CompressionSettings = getPresetSettings('standard'),
  { password, ...options }: CallOptions<CompressProgress> & { password?: string } = {},
) {
  const host = new MemoryHost();
  const request = {
    source: { uri: host.addFile(bytes), password },
    outputUri: 'output.pdf',
    settings,
    removeSignatures: false,
  };
  const result = await createTestEngine(host).run('compress.compressPdf', request, options);
  return { result, output: await host.readFile(request.outputUri) };
}

/** Describes the image XObjects, masks included. */
export async function listImages(bytes: Uint8Array) {
  const { document } = await parsePdf(bytes);
  const streams = document.context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFStream);
  return streams
    .filter(({ dict }) => getName(dict, 'Subtype') === 'Image')
    .map((stream) => ({
      width: getNumber(stream.dict, 'Width'),
      height: getNumber(stream.dict, 'Height'),
      bitsPerComponent: getNumber(stream.dict, 'BitsPerComponent'),
      filter: getName(stream.dict, 'Filter'),
      colorSpace: /\w+/.exec(String(getEntry(stream.dict, 'ColorSpace') ?? ''))?.[0],
      data: stream.getContents(),
    }));
}

/** The mean difference between the first pages, from 0 to 255. The default width averages out grain. */
export async function measurePageDifference(first: Uint8Array, second: Uint8Array, widthPixels = 75) {
  return computeMeanDifference(
    await renderPdfPage(first, { widthPixels }),
    await renderPdfPage(second, { widthPixels }),
  );
}
