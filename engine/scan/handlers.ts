import { toByteArray } from 'base64-js';
import type { OperationHandlers } from '@/engine/runtime/operation';
import { analyzeFrame } from './analyzeFrame';
import { createScanPdf } from './createScanPdf';
import { decodePhoto } from './decodePhoto';
import { preparePhoto, renderPreview } from './previews';

export const handlers: OperationHandlers<'scan'> = {
  'scan.analyzeFrame': async ({ jpegBase64 }, { host }) =>
    analyzeFrame(await decodePhoto(toByteArray(jpegBase64), host)),
  'scan.preparePhoto': (request, { host }) => preparePhoto(request, host),
  'scan.renderPreview': (request, { host }) => renderPreview(request, host),
  'scan.createPdf': createScanPdf,
};
