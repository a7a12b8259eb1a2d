import { savePdf } from '@/engine/pdf/storage';
import type { OperationHandlers } from '@/engine/runtime/operation';
import { loadEditedPdf } from './applyEdits';
import { mergePdfs } from './merge/mergePdfs';
import { protectPdf, removePassword } from './protectPdf';
import { extractPages, splitPdf } from './splitPdf';

export const handlers: OperationHandlers<'pages'> = {
  'pages.applyEdits': async (request, context) =>
    savePdf(context.host, request.outputUri, await loadEditedPdf(request, context)),
  'pages.extractPages': extractPages,
  'pages.splitPdf': async (request, context) => ({ parts: await splitPdf(request, context) }),
  'pages.mergePdfs': mergePdfs,
  'pages.protectPdf': protectPdf,
  'pages.removePassword': removePassword,
};
