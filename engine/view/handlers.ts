import type { OperationHandlers } from '@/engine/runtime/operation';
import { inspectPdf } from './inspectPdf';

export const handlers: Partial<OperationHandlers<'view'>> = {
  'view.inspectPdf': async ({ source }, { host }) => inspectPdf(await host.readFile(source.uri), source.password),
};
