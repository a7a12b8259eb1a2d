import { chartEx } from '@silurus/ooxml/chart-ex';
import { DocxDocument, type HyperlinkTarget } from '@silurus/ooxml/docx';
import type { PDFArray } from 'pdf-lib';
import { createDocumentError, type ConversionContext } from '@/engine/convert/converter';
import { addLink, createDestination } from '@/engine/convert/links';
import { writeBookmarks } from '@/engine/convert/outline';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import type { CanvasEnvironment } from './canvas/PdfCanvas';
import { convertThroughCanvas, createLoadOptions, renderPages, toPoints } from './canvasConversion';
import type { OfficePackage } from './OfficePackage';

async function drawPages(
  docx: DocxDocument,
  environment: CanvasEnvironment,
  context: ConversionContext,
): Promise<void> {
  const pages = Array.from({ length: docx.pageCount }, (_, pageIndex) => {
    const { widthPt, heightPt } = docx.pageSize(pageIndex);
    return environment.output.addPage({ width: widthPt, height: heightPt });
  });
  const resolveLink = (link: HyperlinkTarget): string | PDFArray | undefined => {
    if (link.kind === 'external') return link.url;
    const targetPage = pages[docx.getBookmarkPage(link.ref) ?? -1];
    return targetPage && createDestination(targetPage, 0);
  };

  await renderPages(environment, context, (canvas, pageIndex, canvasSize) =>
    docx.renderPage(canvas, pageIndex, {
      ...canvasSize,
      onTextRun: ({ hyperlink, x, y, w, h }) => {
        const target = hyperlink && resolveLink(hyperlink);
        if (target) addLink(pages[pageIndex], toPoints({ x, y, width: w, height: h }), target);
      },
    }),
  );
  const bookmarks = (await docx.getOutline()).flatMap(({ text, level, pageIndex }) =>
    pageIndex === undefined ? [] : { title: text, level, destination: createDestination(pages[pageIndex], 0) },
  );
  writeBookmarks(environment.output.file.document, bookmarks);
}

/** Converts with the layout of @silurus/ooxml, which draws shapes, text boxes and charts. */
export function drawDocx(
  officePackage: OfficePackage,
  estimatedPageCount: number,
  context: ConversionContext,
): Promise<PdfFile> {
  let completedCount = 0;
  // Layout takes nearly all the time, and may make several passes over the pages.
  const reportLayoutProgress = (pageCount: number): void => {
    if (pageCount <= completedCount) return;
    completedCount = pageCount;
    context.reportProgress({ completedCount, totalCount: Math.max(estimatedPageCount, completedCount) + 1 });
  };
  return convertThroughCanvas(officePackage, context, async (environment) => {
    const options = await createLoadOptions(context, 'docx-parser.wasm');
    const docx = await DocxDocument.load(new Uint8Array(officePackage.bytes).buffer, {
      ...options,
      chartEx,
      onLayoutProgress: ({ committedUnits }) => reportLayoutProgress(committedUnits),
    });
    try {
      const [failure] = docx.partFailures;
      if (failure) throw createDocumentError(failure.message);
      await drawPages(docx, environment, { ...context, reportProgress: () => undefined });
    } finally {
      docx.destroy();
    }
  });
}
