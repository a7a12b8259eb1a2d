import { PDFContext, PDFObjectCopier } from 'pdf-lib';
import type { RenderStampRequest, StampImage } from '@/domain/stamp/operations';
import { encodePng } from '@/engine/codecs/png/encodePng';
import type { ImageFrame } from '@/engine/images/files/embedImageFile';
import { drawFormOverPage } from '@/engine/pdf/pageOverlay';
import { createPdf } from '@/engine/pdf/PdfFile';
import { renderFirstPage } from '@/engine/pdfium/renderFirstPage';
import { createDataUri } from '@/engine/runtime/dataUri';
import type { EngineHost } from '@/engine/runtime/host';
import { PageStamper } from './PageStamper';
import { createStampTarget, type StampTarget } from './stampForm';
import { createTextBoxForm } from './textBoxForm';

const MAX_LENGTH_PIXELS = 2048;
const FASTEST_PNG_LEVEL = 1;

/** Each step of a slider renders the same image. The app never changes a file in place, so its URI identifies it. */
let lastImage: { imageUri: string; context: PDFContext; frame: ImageFrame } | undefined;

function createPreviewTarget(context: PDFContext, host: EngineHost): StampTarget {
  return {
    ...createStampTarget(context, host),
    async embedImage(imageUri) {
      if (lastImage?.imageUri !== imageUri) {
        const target = createStampTarget(PDFContext.create(), host);
        lastImage = { imageUri, context: target.context, frame: await target.embedImage(imageUri) };
      }
      return { ...lastImage.frame, ref: PDFObjectCopier.for(lastImage.context, context).copy(lastImage.frame.ref) };
    },
  };
}

/** Renders the form XObject that saving would write, alone on a transparent page. */
export async function renderStamp(host: EngineHost, request: RenderStampRequest): Promise<StampImage> {
  const { stamp, size, pixelsPerPoint } = request;
  const file = await createPdf();
  const target = createPreviewTarget(file.document.context, host);
  const { formRef, rect } =
    stamp.type === 'textBox'
      ? await createTextBoxForm(target, stamp.content, { x: 0, y: 0, ...size })
      : await new PageStamper(target).createStampForm(stamp, size);
  target.embedder.writeFonts();

  const scale = Math.min(pixelsPerPoint, MAX_LENGTH_PIXELS / Math.max(rect.width, rect.height));
  const [width, height] = [rect.width, rect.height].map((length) => Math.ceil(length * scale));
  const page = file.document.addPage([width, height]);
  drawFormOverPage(page.node, formRef, [width / rect.width, 0, 0, height / rect.height, 0, 0]);
  const bitmap = await renderFirstPage(host, file, { widthPixels: width, isTransparent: true });
  return { rect, imageUri: createDataUri('image/png', encodePng(bitmap, { level: FASTEST_PNG_LEVEL })) };
}
