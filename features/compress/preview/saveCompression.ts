import type { LibraryDocument } from '@/domain/document';
import type { CompressionOutcome } from '@/features/compress/outcomeStore';
import type { AppServices } from '@/services/AppServices';

/** Adds the result to the library or, with Keep originals off, replaces the document. A missed target never replaces. */
export function saveCompression(
  { library, preferences }: Pick<AppServices, 'library' | 'preferences'>,
  documentId: string,
  { output, result }: Pick<CompressionOutcome, 'output' | 'result'>,
): Promise<LibraryDocument> {
  const { keepOriginals, suffix } = preferences.getValue();
  if (!keepOriginals && result.targetMet) return library.replaceDocument(documentId, output);
  const { name, source } = library.getDocument(documentId);
  return library.addDocument(output, name.endsWith(suffix) ? name : name + suffix, source);
}
