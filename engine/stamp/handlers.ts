import { DEFAULT_FONT_FAMILY } from '@/domain/fonts';
import { layOutText } from '@/engine/fonts/layOutText';
import { loadPdf } from '@/engine/pdf/storage';
import type { OperationHandlers } from '@/engine/runtime/operation';
import { readAnnotations } from './annotations/readAnnotations';
import { prepareImage } from './prepareImage';
import { renderStamp } from './renderStamp';

export const handlers: OperationHandlers<'stamp'> = {
  'stamp.renderStamp': (request, { host }) => renderStamp(host, request),

  'stamp.checkText': async ({ text }, { host }) => {
    const { hasMissingGlyphs } = await layOutText(host, text, { family: DEFAULT_FONT_FAMILY, size: 1 });
    return { hasMissingGlyphs };
  },

  'stamp.prepareImage': ({ imageUri, outputUri }, { host }) => prepareImage(host, imageUri, outputUri),

  'stamp.listAnnotations': async ({ source }, { host }) => {
    const { document } = await loadPdf(host, source);
    return { annotationsByPage: document.getPages().map((page) => readAnnotations(page.node)) };
  },
};
