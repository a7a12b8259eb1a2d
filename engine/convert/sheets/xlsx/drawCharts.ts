// Excel and PowerPoint store charts in one format, so the PowerPoint converter draws a workbook's charts.
import { PDFName, PDFObjectCopier, type PDFContext, type PDFPage, type PDFRef } from 'pdf-lib';
import { throwIfCancelled } from '@/domain/errors';
import type { ConversionContext } from '@/engine/convert/converter';
import { decodeContent, listPageStreams } from '@/engine/pdf/content/contentStreams';
import { createFlateStream } from '@/engine/pdf/streams';
import { createChartPresentation, type ChartPart } from './chartPresentation';

export interface Chart extends ChartPart {
  /** Reserved for a form that fills the unit square with the chart. */
  ref: PDFRef;
}

/** Returns one page for each chart. If they cannot be drawn, the sheets are still worth having, so it returns none. */
async function renderCharts(charts: Chart[], theme: Uint8Array | null, context: ConversionContext): Promise<PDFPage[]> {
  const { convertPptx } = await import('@/engine/convert/office/convertPptx');
  try {
    const file = await convertPptx(createChartPresentation(charts, theme), {
      ...context,
      reportProgress: () => undefined,
    });
    return file.document.getPages();
  } catch {
    throwIfCancelled(context.signal);
    context.omissions.add('charts');
    return [];
  }
}

/** Writes the form of each chart. */
export async function drawCharts(
  charts: Chart[],
  theme: Uint8Array | null,
  pdfContext: PDFContext,
  context: ConversionContext,
): Promise<void> {
  if (charts.length === 0) return;
  const pages = await renderCharts(charts, theme, context);
  const copier = pages.length > 0 && PDFObjectCopier.for(pages[0].doc.context, pdfContext);
  charts.forEach(({ ref, width, height }, index) => {
    if (!copier) return pdfContext.assign(ref, pdfContext.formXObject([]));
    const { node } = pages[index];
    const top = pages[index].getHeight();
    const resources = node.get(PDFName.Resources);
    const dictionary = pdfContext.obj({
      Subtype: 'Form',
      BBox: [0, top - height, width, top],
      Matrix: [1 / width, 0, 0, 1 / height, 0, 1 - top / height],
      Resources: resources && copier.copy(resources),
    });
    pdfContext.assign(ref, createFlateStream(dictionary, decodeContent(listPageStreams(node))));
  });
}
