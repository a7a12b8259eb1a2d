import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { createDataUri } from '@/engine/runtime/dataUri';
import type { OperationHandlers } from '@/engine/runtime/operation';
import { cacheFile, withCachedDocument } from './documentCache';
import { inspectPdf } from './inspectPdf';
import { textHandlers } from './textHandlers';

/** High enough that Compare shows the compression's artefacts and not the preview's. */
const PREVIEW_JPEG_QUALITY = 95;

export const handlers: OperationHandlers<'view'> = {
  ...textHandlers,

  'view.inspectPdf': async ({ source }, { host }) => {
    const bytes = await host.readFile(source.uri);
    const info = await inspectPdf(bytes, source.password);
    cacheFile(source, bytes);
    return info;
  },

  'view.renderPage': async ({ source, pageIndex, outputUri, ...options }, { host }) => {
    const bitmap = await withCachedDocument(host, source, (document) => document.renderPage(pageIndex, options));
    const jpeg = encodeJpeg(bitmap, { quality: PREVIEW_JPEG_QUALITY, content: 'text' });
    if (outputUri) await host.writeFile(outputUri, [jpeg]);
    return { imageUri: outputUri ?? createDataUri('image/jpeg', jpeg) };
  },
};
