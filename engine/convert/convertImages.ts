import { attributeToFile } from '@/domain/convert/errors';
import type { ConversionInput } from '@/domain/convert/operations';
import { throwIfCancelled } from '@/domain/errors';
import { POINTS_PER_INCH, fitSize, rotateSize, type Size } from '@/domain/geometry';
import { assertPageCount } from '@/domain/limits';
import { A4_SIZE } from '@/domain/paperSizes';
import { embedImageFile, type ImageFrame } from '@/engine/images/files/embedImageFile';
import { addImagePage } from '@/engine/pdf/imagePage';
import { createPdf, type PdfFile } from '@/engine/pdf/PdfFile';
import type { ConversionContext } from './converter';

/** Cameras and screenshots state a lower, nominal resolution that says nothing about a physical size. */
const MIN_SCAN_DPI = 149;
/** The long edge of US Legal paper, with some slack. */
const MAX_SCAN_EDGE = 1030;

/** A scan keeps its paper size. Any other picture is as large as fits on A4, on a page of its own shape. */
function getPageSize({ width, height, dpi }: ImageFrame): Size {
  const { x, y } = dpi ?? { x: POINTS_PER_INCH, y: POINTS_PER_INCH };
  const size = { width: (width / x) * POINTS_PER_INCH, height: (height / y) * POINTS_PER_INCH };
  const isScan = Math.max(x, y) >= MIN_SCAN_DPI && Math.max(size.width, size.height) <= MAX_SCAN_EDGE;
  return isScan ? size : fitSize(size, rotateSize(A4_SIZE, size.width > size.height ? 90 : 0));
}

async function addImagePages({ document }: PdfFile, uri: string, { host }: ConversionContext): Promise<void> {
  for (const frame of await embedImageFile(document.context, await host.readFile(uri), host)) {
    addImagePage(document, getPageSize(frame), frame.ref);
  }
}

/** Makes a page of each picture, in the order of `inputs`. */
export async function convertImages(inputs: ConversionInput[], context: ConversionContext): Promise<PdfFile> {
  assertPageCount(inputs.length);
  const file = await createPdf();
  for (const [index, { uri, name }] of inputs.entries()) {
    throwIfCancelled(context.signal);
    await addImagePages(file, uri, context).catch((error: unknown) => {
      throw attributeToFile(error, name);
    });
    context.reportProgress({ completedCount: index + 1, totalCount: inputs.length });
  }
  return file;
}
