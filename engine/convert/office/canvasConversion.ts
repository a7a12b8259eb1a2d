// What the Word and PowerPoint conversions through @silurus/ooxml share.
import { toBase64 } from '@exodus/bytes/base64.js';
import type { LoadOptions } from '@silurus/ooxml/docx';
import { SlimleafError } from '@/domain/errors';
import { POINTS_PER_INCH, transformRect, type Matrix, type Rect } from '@/domain/geometry';
import { MAX_EXPANDED_BYTES } from '@/domain/limits';
import type { ConversionContext } from '@/engine/convert/converter';
import { reportAndYield } from '@/engine/convert/progress';
import { deduplicateObjects } from '@/engine/pdf/deduplicate';
import { createPdf, type PdfFile } from '@/engine/pdf/PdfFile';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import { withPdfium } from '@/engine/pdfium/pdfium';
import type { OFFICE_ASSETS } from './assets';
import { withCanvasGlobals } from './canvas/canvasGlobals';
import { CanvasText } from './canvas/CanvasText';
import { PdfCanvas, type CanvasEnvironment } from './canvas/PdfCanvas';
import { loadDocumentFonts } from './canvas/documentFonts';
import type { OfficePackage } from './OfficePackage';
import { PdfOutput } from './canvas/PdfOutput';

type SharedLoadOptions = Pick<LoadOptions, 'cjkFallback' | 'resourceLimits' | 'tiff' | 'wasmUrl' | 'workerTimeoutMs'>;

/** `width` is in CSS pixels. */
type RenderPage = (canvas: OffscreenCanvas, pageIndex: number, size: { width: number; dpr: number }) => Promise<void>;

const POINTS_PER_CSS_PIXEL = POINTS_PER_INCH / 96;
/** Gives 144 DPI to the effects that are computed on pixels, such as shadows. */
const DEVICE_PIXEL_RATIO = 1.5;
/** A WebView can fail to start the parser's nested Worker without reporting an error. */
const PARSER_TIMEOUT_MS = 60_000;

export function toPoints(cssPixelRect: Rect): Rect {
  return transformRect(cssPixelRect, [POINTS_PER_CSS_PIXEL, 0, 0, POINTS_PER_CSS_PIXEL, 0, 0]);
}

export async function createLoadOptions(
  { host, signal }: ConversionContext,
  parserAsset: keyof typeof OFFICE_ASSETS,
): Promise<SharedLoadOptions & { signal: AbortSignal }> {
  return {
    // The parser decodes a data URL itself, so this needs no network permission.
    wasmUrl: `data:application/wasm;base64,${toBase64(await host.loadAsset(parserAsset))}`,
    tiff: { render: (bytes) => createImageBitmap(new Blob([bytes.slice()])) },
    resourceLimits: { maxArchiveEntryBytes: MAX_EXPANDED_BYTES, maxTotalInflatedBytes: MAX_EXPANDED_BYTES },
    cjkFallback: 'sc',
    workerTimeoutMs: PARSER_TIMEOUT_MS,
    signal,
  };
}

/** Fills each page of the output with what `renderPage` draws. */
export async function renderPages(
  environment: CanvasEnvironment,
  context: ConversionContext,
  renderPage: RenderPage,
): Promise<void> {
  const pages = environment.output.file.document.getPages();
  const scale = POINTS_PER_CSS_PIXEL / DEVICE_PIXEL_RATIO;
  for (const [pageIndex, page] of pages.entries()) {
    const matrix: Matrix = [scale, 0, 0, -scale, 0, page.getHeight()];
    const canvas = new PdfCanvas(environment, { width: 1, height: 1 }, matrix);
    const size = { width: page.getWidth() / POINTS_PER_CSS_PIXEL, dpr: DEVICE_PIXEL_RATIO };
    await renderPage(canvas as unknown as OffscreenCanvas, pageIndex, size);
    environment.output.setPageContent(page, `q ${formatNumbers(matrix)} cm\n${canvas.surface.getOperators()}Q`);
    await reportAndYield(context, { completedCount: pageIndex + 1, totalCount: pages.length });
  }
}

/** Runs `drawDocument` with canvases that draw into a new PDF. */
export async function convertThroughCanvas(
  officePackage: OfficePackage,
  context: ConversionContext,
  drawDocument: (environment: CanvasEnvironment) => Promise<void>,
): Promise<PdfFile> {
  if (typeof Worker === 'undefined') {
    throw new SlimleafError('engineUnavailable', '@silurus/ooxml parses in a Worker, which this WebView cannot start');
  }
  const output = new PdfOutput(await createPdf(), context);
  const canvasText = new CanvasText(await loadDocumentFonts(context.host, officePackage));
  await withPdfium(context.host, (pdfium) => {
    const environment = { output, pdfium, canvasText };
    return withCanvasGlobals(environment, () => drawDocument(environment));
  });
  const file = output.finishFile();
  deduplicateObjects(file.document);
  return file;
}
