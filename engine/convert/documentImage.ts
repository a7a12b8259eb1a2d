import type { PDFContext } from 'pdf-lib';
import { hasErrorCode } from '@/domain/errors';
import { embedImageFile, type ImageFrame } from '@/engine/images/files/embedImageFile';
import type { ConversionContext } from './converter';

/** Embeds a picture of a document. One that cannot be read is an omission, and gives null. */
export async function embedDocumentImage(
  pdfContext: PDFContext,
  bytes: Uint8Array,
  { host, omissions }: ConversionContext,
): Promise<ImageFrame | null> {
  try {
    return (await embedImageFile(pdfContext, bytes, host))[0];
  } catch (error) {
    if (!hasErrorCode(error, 'unsupportedFile', 'damagedImage', 'imageTooLarge', 'heicNotSupported')) throw error;
    omissions.add('unsupportedImages');
    return null;
  }
}
