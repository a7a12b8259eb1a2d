import type { OperationHandlers } from '@/engine/runtime/operation';
import { compressPdf } from './compressPdf';
import { estimateSizes } from './estimate/estimateSizes';

export const handlers: OperationHandlers<'compress'> = {
  'compress.compressPdf': compressPdf,
  'compress.estimateSizes': ({ source }, context) => estimateSizes(source, context),
};
