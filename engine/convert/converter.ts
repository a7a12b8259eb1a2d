import type { Omission } from '@/domain/convert/operations';
import { SlimleafError } from '@/domain/errors';
import type { CountProgress } from '@/domain/operations';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import type { OperationContext } from '@/engine/runtime/operation';

export interface ConversionContext extends OperationContext<CountProgress> {
  /** A converter adds each kind of content that it leaves out. */
  omissions: Set<Omission>;
}

/** Converts one document. The caller saves the result, and reports any other error type as `damagedDocument`. */
export type Converter = (bytes: Uint8Array<ArrayBuffer>, context: ConversionContext) => Promise<PdfFile>;

export function createDocumentError(cause: string): SlimleafError {
  return new SlimleafError('damagedDocument', `the document is damaged: ${cause}`);
}
