import { chartEx } from '@silurus/ooxml/chart-ex';
import { PptxPresentation, type HyperlinkTarget, type PptxTextRunInfo } from '@silurus/ooxml/pptx';
import type { PDFArray } from 'pdf-lib';
import { SlimleafError } from '@/domain/errors';
import type { Rect } from '@/domain/geometry';
import { createDocumentError, type ConversionContext, type Converter } from '@/engine/convert/converter';
import { addLink, createDestination } from '@/engine/convert/links';
import type { CanvasEnvironment } from './canvas/PdfCanvas';
import { convertThroughCanvas, createLoadOptions, renderPages, toPoints } from './canvasConversion';
import { hasLayoutLoss } from './layoutLosses';
import { OfficePackage } from './OfficePackage';
import { EMUS_PER_POINT } from './units';

function getRunRect({ shapeX, shapeY, inShapeX, inShapeY, w, h }: PptxTextRunInfo): Rect {
  return toPoints({ x: shapeX + inShapeX, y: shapeY + inShapeY, width: w, height: h });
}

async function drawSlides(
  presentation: PptxPresentation,
  environment: CanvasEnvironment,
  context: ConversionContext,
): Promise<void> {
  const size = { width: presentation.slideWidth / EMUS_PER_POINT, height: presentation.slideHeight / EMUS_PER_POINT };
  const slideIndexes = [...Array(presentation.slideCount).keys()].filter((index) => !presentation.isHidden(index));
  if (slideIndexes.length === 0) throw new SlimleafError('emptyDocument', 'the presentation has no visible slide');
  const pages = slideIndexes.map(() => environment.output.addPage(size));

  const resolveLink = (link: HyperlinkTarget, slideIndex: number): string | PDFArray | undefined => {
    if (link.kind === 'external') return link.url;
    const targetIndex = link.slideIndex ?? presentation.resolveInternalTarget(link.ref, slideIndex);
    const targetPage = pages[slideIndexes.indexOf(targetIndex ?? -1)];
    return targetPage && createDestination(targetPage, 0);
  };

  await renderPages(environment, context, (canvas, pageIndex, canvasSize) =>
    presentation.renderSlide(canvas, slideIndexes[pageIndex], {
      ...canvasSize,
      skipMediaControls: true,
      onTextRun: (run) => {
        const target = run.hyperlink && resolveLink(run.hyperlink, slideIndexes[pageIndex]);
        if (target) addLink(pages[pageIndex], getRunRect(run), target);
      },
    }),
  );
}

export const convertPptx: Converter = (bytes, context) => {
  const officePackage = new OfficePackage(bytes);
  officePackage.reportOmissions(context.omissions);
  if (hasLayoutLoss(officePackage)) context.omissions.add('layout');
  return convertThroughCanvas(officePackage, context, async (environment) => {
    const options = await createLoadOptions(context, 'pptx-parser.wasm');
    const presentation = await PptxPresentation.load(new Uint8Array(bytes).buffer, { ...options, chartEx });
    try {
      const [failure] = presentation.partFailures;
      if (failure) throw createDocumentError(failure.message);
      await drawSlides(presentation, environment, context);
    } finally {
      presentation.destroy();
    }
  });
};
