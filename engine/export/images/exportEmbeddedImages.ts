import { PDFName, PDFObjectCopier, type PDFContext } from 'pdf-lib';
import { SlimleafError, hasErrorCode } from '@/domain/errors';
import type { ExportRequest } from '@/domain/export/operations';
import type { CountProgress } from '@/domain/operations';
import { parsePageIndexes } from '@/domain/pages/pageRanges';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { formatFileNumber, type ExportOutput } from '@/engine/export/ExportOutput';
import { readImageSource } from '@/engine/images/pdf/readImageSource';
import { getEntry } from '@/engine/pdf/objects';
import { createPdf } from '@/engine/pdf/PdfFile';
import { loadPdf } from '@/engine/pdf/storage';
import { serializePdf } from '@/engine/pdf/writer/serializePdf';
import { withDocument } from '@/engine/pdfium/withDocument';
import type { PdfiumDocument } from '@/engine/pdfium/PdfiumDocument';
import { concatBytes, encodeLatin1 } from '@/engine/runtime/bytes';
import type { OperationContext } from '@/engine/runtime/operation';
import { listImages, type EmbeddedImage } from './listImages';
import { encodeInPool, runJobs } from './runJobs';

/** Returns the data of a JPEG that looks the same outside the PDF: grey or RGB, and neither masked nor remapped. */
function getOrdinaryJpeg(image: EmbeddedImage): Uint8Array | null {
  if (image.kind === 'inline' || ['SMask', 'Mask'].some((key) => getEntry(image.stream.dict, key))) return null;
  try {
    const { filter, colorSpace, decodeRanges, data } = readImageSource(image.stream);
    const hasPlainColors = ['grey', 'rgb'].includes(colorSpace.model) && !colorSpace.palette && !decodeRanges;
    return filter === 'DCTDecode' && hasPlainColors ? data : null;
  } catch {
    // PDFium tolerates more malformed dictionaries, so it gets to try.
    return null;
  }
}

/** Returns a PDF whose only page shows `image` at one point per pixel. */
async function createImagePdf(image: EmbeddedImage, sourceContext: PDFContext): Promise<Uint8Array> {
  const file = await createPdf();
  const { context } = file.document;
  const copier = PDFObjectCopier.for(sourceContext, context);
  const { node } = file.document.addPage([image.width, image.height]);
  const [operators, resources] =
    image.kind === 'object'
      ? ['/Image Do', { XObject: { Image: context.register(copier.copy(image.stream)) } }]
      : [image.operators, { ColorSpace: image.colorSpaces && copier.copy(image.colorSpaces) }];
  const content = context.stream(encodeLatin1(`${image.width} 0 0 ${image.height} 0 0 cm ${operators}\n`));
  node.set(PDFName.Contents, context.register(content));
  node.set(PDFName.Resources, context.obj(resources));
  return concatBytes((await serializePdf(file)).chunks);
}

/** PDFium draws nothing for an image that it cannot decode. */
function renderImage(document: PdfiumDocument, widthPixels: number): Bitmap {
  const bitmap = document.renderPage(0, { widthPixels, isTransparent: true });
  for (let offset = 3; offset < bitmap.data.length; offset += 4) if (bitmap.data[offset] > 0) return bitmap;
  throw new SlimleafError('damagedImage', 'the image has no visible pixels');
}

/** Rendering applies the colour space, the /Decode array and the masks as a viewer does. Returns null if it fails. */
async function renderPng(
  image: EmbeddedImage,
  sourceContext: PDFContext,
  { host, pool }: OperationContext<CountProgress>,
): Promise<Uint8Array | null> {
  try {
    return await withDocument(host, await createImagePdf(image, sourceContext), undefined, (document) =>
      encodeInPool(pool, image, () => ({ bitmap: renderImage(document, image.width), format: 'png' })),
    );
  } catch (error) {
    if (hasErrorCode(error, 'damagedImage', 'outOfMemory')) return null;
    throw error;
  }
}

/** Returns the number of images that are blank or cannot be decoded. */
export async function exportEmbeddedImages(
  request: ExportRequest,
  output: ExportOutput,
  context: OperationContext<CountProgress>,
): Promise<number> {
  const { document } = await loadPdf(context.host, request.source);
  const images = await listImages(
    document,
    parsePageIndexes(request.pageList, document.getPageCount()),
    context.signal,
  );
  let skippedCount = 0;
  const jobs = images.map((image, index) => async () => {
    const jpeg = getOrdinaryJpeg(image);
    const bytes = jpeg ?? (await renderPng(image, document.context, context));
    if (bytes)
      await output.addFile(`-image-${formatFileNumber(index + 1, images.length)}`, jpeg ? 'jpg' : 'png', bytes);
    else skippedCount++;
  });
  await runJobs(jobs, context);
  if (skippedCount === images.length) throw new SlimleafError('noImagesFound', 'No images in this PDF');
  return skippedCount;
}
