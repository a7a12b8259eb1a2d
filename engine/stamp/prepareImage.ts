import type { Size } from '@/domain/geometry';
import { splitAlpha } from '@/engine/codecs/channels';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { encodePng } from '@/engine/codecs/png/encodePng';
import { drawFormOverPage } from '@/engine/pdf/pageOverlay';
import { createPdf } from '@/engine/pdf/PdfFile';
import { renderFirstPage } from '@/engine/pdfium/renderFirstPage';
import type { EngineHost } from '@/engine/runtime/host';
import { createStampTarget } from './stampForm';

/** About 230 DPI for a centred watermark of the default size on A4. */
const MAX_LENGTH_PIXELS = 1600;
const JPEG_QUALITY = 88;

/** Writes the image as a page would show it, upright and in sRGB, at no more than a watermark needs. */
export async function prepareImage(host: EngineHost, imageUri: string, outputUri: string): Promise<Size> {
  const file = await createPdf();
  const frame = await createStampTarget(file.document.context, host).embedImage(imageUri);
  const scale = Math.min(1, MAX_LENGTH_PIXELS / Math.max(frame.width, frame.height));
  const [width, height] = [frame.width, frame.height].map((length) => Math.max(1, Math.round(length * scale)));
  drawFormOverPage(file.document.addPage([width, height]).node, frame.ref, [width, 0, 0, height, 0, 0]);
  const bitmap = await renderFirstPage(host, file, { widthPixels: width, isTransparent: true });
  const png = encodePng(bitmap);
  const jpeg = splitAlpha(bitmap).alpha ? null : encodeJpeg(bitmap, { quality: JPEG_QUALITY });
  await host.writeFile(outputUri, [jpeg && jpeg.length < png.length ? jpeg : png]);
  return { width, height };
}
