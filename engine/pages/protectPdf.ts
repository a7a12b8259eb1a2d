import { SlimleafError } from '@/domain/errors';
import type { ApplyEditsRequest, ProtectRequest } from '@/domain/pages/operations';
import { MIN_PASSWORD_LENGTH, isPasswordLongEnough } from '@/domain/pages/password';
import type { PdfSummary } from '@/domain/pdf';
import { Encryption } from '@/engine/pdf/encryption/Encryption';
import { createPasswordError } from '@/engine/pdf/errors';
import { removePdfaClaim } from '@/engine/pdf/conformance';
import { savePdf } from '@/engine/pdf/storage';
import type { OperationContext } from '@/engine/runtime/operation';
import { loadEditedPdf } from './applyEdits';
import { setEntry } from './content/dictionaries';

/** AES-256 with revision 6 is part of PDF 2.0, and of PDF 1.7 with Adobe's extension level 8. */
const AES_256_BASE_VERSION = '1.7';
const AES_256_EXTENSION_LEVEL = 8;

export async function protectPdf(request: ProtectRequest, context: OperationContext): Promise<PdfSummary> {
  if (!isPasswordLongEnough(request.newPassword)) {
    const message = `the new password has fewer than ${MIN_PASSWORD_LENGTH} characters`;
    throw new SlimleafError('passwordTooShort', message, { limit: MIN_PASSWORD_LENGTH });
  }
  const file = await loadEditedPdf(request, context);
  const { document } = file;
  // PDF/A forbids encryption.
  removePdfaClaim(document);
  if (file.version <= AES_256_BASE_VERSION) {
    file.version = AES_256_BASE_VERSION;
    const extension = { BaseVersion: AES_256_BASE_VERSION, ExtensionLevel: AES_256_EXTENSION_LEVEL };
    setEntry(document.catalog, 'Extensions', document.context.obj({ ADBE: extension }));
  }
  file.encryption = Encryption.createAes256(document.context, request.newPassword);
  return savePdf(context.host, request.outputUri, file);
}

export async function removePassword(request: ApplyEditsRequest, context: OperationContext): Promise<PdfSummary> {
  const { password } = request.source;
  const file = await loadEditedPdf(request, context);
  if (!file.encryption) throw new SlimleafError('notProtected', 'the PDF has no password');
  // A file with only an owner password opens whatever `password` is.
  if (!password || !file.encryption.acceptsPassword(password)) throw createPasswordError(password);
  return savePdf(context.host, request.outputUri, { ...file, encryption: null });
}
