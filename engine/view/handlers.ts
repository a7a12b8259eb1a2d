import { encodePageJpeg } from '@/engine/pdfium/encodePageJpeg';
import { preloadPdfium } from '@/engine/pdfium/pdfium';
import { createDataUri } from '@/engine/runtime/dataUri';
import type { OperationHandlers } from '@/engine/runtime/operation';
import { cacheFile, copyOpenFile, withCachedDocument } from './documentCache';
import { inspectPdf } from './inspectPdf';
import { textHandlers } from './textHandlers';

/** High enough that Compare shows the compression's artefacts and not the preview's. */
const PREVIEW_JPEG_QUALITY = 95;

export const handlers: OperationHandlers<'view'> = {
  ...textHandlers,

  'view.inspectPdf': async ({ source, usesCache }, { host }) => {
    const cachedBytes = usesCache ? copyOpenFile(source) : undefined;
    const bytes = cachedBytes ?? (await host.readFile(source.uri));
    // Rendering nearly always follows, so the host fetches PDFium while this thread parses.
    preloadPdfium(host);
    const info = await inspectPdf(bytes, source.password);
    if (!cachedBytes) cacheFile(source, bytes);
    return info;
  },

  'view.renderPage': async ({ source, pageIndex, outputUri, ...options }, { host }) => {
    const bitmap = await withCachedDocument(host, source, (document) => document.renderPage(pageIndex, options));
    const jpeg = encodePageJpeg(bitmap, PREVIEW_JPEG_QUALITY);
    if (outputUri) await host.writeFile(outputUri, [jpeg]);
    return { imageUri: outputUri ?? createDataUri('image/jpeg', jpeg) };
  },
};
