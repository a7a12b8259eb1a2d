import type { Size } from '@/domain/geometry';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import { PdfCanvas, type CanvasEnvironment, type ImageSource } from './PdfCanvas';
import { formatImage } from './Surface';

interface PdfImageBitmap extends ImageSource {
  close(): void;
}

async function embedBlob({ output }: CanvasEnvironment, blob: Blob): Promise<ImageSource> {
  // An SVG is no omission: the library then draws the bitmap that Office stores beside it.
  const frame = blob.type !== 'image/svg+xml' && (await output.embedPicture(new Uint8Array(await blob.arrayBuffer())));
  if (!frame) throw new Error(`cannot decode a picture of type "${blob.type}"`);
  return { ...frame, formatContent: () => formatImage(output.addResource('XObject', frame.ref), frame) };
}

function getResizedSize({ width, height }: Size, { resizeWidth, resizeHeight }: ImageBitmapOptions): Size {
  const scale = resizeWidth ? resizeWidth / width : (resizeHeight ?? height) / height;
  return { width: resizeWidth ?? Math.ceil(width * scale), height: resizeHeight ?? Math.ceil(height * scale) };
}

/** Resizing changes only the nominal size: a JPEG keeps its data, and a metafile stays vector graphics. */
async function createPdfImageBitmap(
  environment: CanvasEnvironment,
  input: Blob | ImageSource,
  options: ImageBitmapOptions = {},
): Promise<PdfImageBitmap> {
  const source = 'formatContent' in input ? input : await embedBlob(environment, input);
  const size = getResizedSize(source, options);
  const matrix = formatNumbers([size.width / source.width, 0, 0, size.height / source.height, 0, 0], 6);
  const operators = `q ${matrix} cm ${source.formatContent(0)}Q\n`;
  return { ...size, formatContent: () => operators, close: () => undefined };
}

/** @silurus/ooxml measures text and decodes pictures through these two globals, so `action` runs with ours. */
export async function withCanvasGlobals(environment: CanvasEnvironment, action: () => Promise<void>): Promise<void> {
  const { OffscreenCanvas, createImageBitmap } = globalThis;
  Object.assign(globalThis, {
    createImageBitmap: createPdfImageBitmap.bind(null, environment),
    OffscreenCanvas: class extends PdfCanvas {
      constructor(width: number, height: number) {
        super(environment, { width, height });
      }
    },
  });
  try {
    await action();
  } finally {
    Object.assign(globalThis, { OffscreenCanvas, createImageBitmap });
  }
}
