import type { AppServices } from '@/services/AppServices';

/** Forgets every password, and deletes the previews and shared exports that were decrypted with one. */
export async function lockDocuments({ library, pagePreviews, temporaryFiles }: AppServices): Promise<void> {
  const hadPasswords = library.hasPasswords();
  library.clearPasswords();
  pagePreviews.clearProtectedEntries();
  if (hadPasswords) await temporaryFiles.discardSharedCopies();
}

/** A shared copy does not record which document it came from, so all of them are deleted. */
export async function deleteDocumentAndCopies(
  { library, temporaryFiles }: AppServices,
  documentId: string,
): Promise<void> {
  await temporaryFiles.discardSharedCopies();
  await library.deleteDocument(documentId);
}
