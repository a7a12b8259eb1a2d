import type { LibraryDocument } from '@/domain/document';
import { hasErrorCode } from '@/domain/errors';
import type { AppServices } from '@/services/AppServices';

type Services = Pick<AppServices, 'engine' | 'library'>;

/** Opens a document with `password`, which it keeps in memory if it is right, and records what the file contains. */
export async function inspectDocument(
  { engine, library }: Services,
  document: LibraryDocument,
  password?: string,
): Promise<void> {
  const source = { ...library.getSource(document), password };
  const { sizeBytes, pageCount, isEncrypted, hasDigitalSignature } = await engine.run('view.inspectPdf', { source });
  if (password) library.setPassword(document.id, password);
  if (document.pageCount === 0) {
    await library.updateSummary(document.id, { sizeBytes, pageCount, isEncrypted, hasDigitalSignature });
  }
}

/** Completes a record that was rebuilt from its file name. Returns any other document as it is. */
export async function completeRecord(services: Services, document: LibraryDocument): Promise<LibraryDocument> {
  if (document.pageCount > 0 || document.requiresPassword) return document;
  try {
    await inspectDocument(services, document);
  } catch (error) {
    if (!hasErrorCode(error, 'passwordRequired')) throw error;
    await services.library.updateSummary(document.id, { requiresPassword: true });
  }
  return services.library.getDocument(document.id);
}
