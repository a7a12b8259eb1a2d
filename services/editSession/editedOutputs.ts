// Each function writes a document's pending edits into the library. The caller has warned about signatures.
import type { LibraryDocument } from '@/domain/document';
import { throwIfCancelled } from '@/domain/errors';
import type { CountProgress } from '@/domain/operations';
import type { ApplyEditsRequest } from '@/domain/pages/operations';
import type { PageRange } from '@/domain/pages/pageRanges';
import type { SplitRule } from '@/domain/pages/splitRule';
import type { CallOptions } from '@/domain/rpc';
import type { AppServices } from '@/services/AppServices';
import { getEditSessions } from './EditSessions';

function createEditRequest(services: AppServices, documentId: string): Omit<ApplyEditsRequest, 'outputUri'> {
  const source = services.library.getSource(services.library.getDocument(documentId));
  return { source, edits: getEditSessions(services).getHistory(documentId).edits, removeSignatures: true };
}

/** Replaces the document or, given `copyName`, adds a copy and leaves the document as it was last saved. */
export function saveEdits(
  services: AppServices,
  documentId: string,
  { copyName, signal }: { copyName?: string; signal?: AbortSignal } = {},
): Promise<LibraryDocument> {
  const { engine, library, temporaryFiles } = services;
  const request = createEditRequest(services, documentId);
  return temporaryFiles.withFileUri(async (uri) => {
    const summary = await engine.run('pages.applyEdits', { ...request, outputUri: uri }, { signal });
    const pdf = { uri, summary, password: request.source.password };
    if (copyName === undefined) return library.replaceDocument(documentId, pdf);
    const copy = await library.addDocument(pdf, copyName, library.getDocument(documentId).source);
    getEditSessions(services).discardEdits(documentId);
    return copy;
  });
}

/** Adds a byte-for-byte copy of the saved file, so its signatures stay valid. */
export function duplicateDocument(services: AppServices, documentId: string, name: string): Promise<LibraryDocument> {
  const { fileStore, library, temporaryFiles } = services;
  const document = library.getDocument(documentId);
  const source = library.getSource(document);
  return temporaryFiles.withFileUri(async (uri) => {
    await fileStore.copyFile(source.uri, uri);
    const { signatureApplications } = document;
    return library.addDocument({ ...source, uri, summary: document, signatureApplications }, name, document.source);
  });
}

export function extractPages(
  services: AppServices,
  documentId: string,
  { pageIndexes, name, signal }: { pageIndexes: number[]; name: string; signal?: AbortSignal },
): Promise<LibraryDocument> {
  const { engine, library, temporaryFiles } = services;
  const request = createEditRequest(services, documentId);
  return temporaryFiles.withFileUri(async (uri) => {
    const summary = await engine.run('pages.extractPages', { ...request, pageIndexes, outputUri: uri }, { signal });
    return library.addDocument({ uri, summary, password: request.source.password }, name, 'split');
  });
}

interface SplitOptions extends CallOptions<CountProgress> {
  rule: SplitRule;
  getPartName: (range: PageRange) => string;
}

/** Adds every part to the library, or none. */
export async function splitDocument(
  services: AppServices,
  documentId: string,
  { rule, getPartName, ...callOptions }: SplitOptions,
): Promise<LibraryDocument[]> {
  const { engine, library, temporaryFiles } = services;
  const request = { ...createEditRequest(services, documentId), rule };
  const outputDirectoryUri = temporaryFiles.createDirectoryUri();
  const documents: LibraryDocument[] = [];
  try {
    const { parts } = await engine.run('pages.splitPdf', { ...request, outputDirectoryUri }, callOptions);
    // The first part is added last, so that it is first in a list sorted by date.
    for (const part of [...parts].reverse()) {
      throwIfCancelled(callOptions.signal);
      const pdf = { uri: part.uri, summary: part, password: request.source.password };
      documents.unshift(await library.addDocument(pdf, getPartName(part.range), 'split'));
    }
    return documents;
  } catch (error) {
    await Promise.allSettled(documents.map((document) => library.deleteDocument(document.id)));
    throw error;
  } finally {
    await temporaryFiles.discardEntry(outputDirectoryUri);
  }
}

/** Leaves no unprotected version, thumbnail or shared copy of the document in storage. */
export async function protectDocument(
  services: AppServices,
  documentId: string,
  { password, signal }: { password: string; signal?: AbortSignal },
): Promise<LibraryDocument> {
  const { engine, library, temporaryFiles } = services;
  const request = { ...createEditRequest(services, documentId), newPassword: password };
  const document = await temporaryFiles.withFileUri(async (uri) => {
    const summary = await engine.run('pages.protectPdf', { ...request, outputUri: uri }, { signal });
    return library.replaceDocument(documentId, { uri, summary, password }, { keepsPrevious: false });
  });
  await temporaryFiles.discardSharedCopies();
  return document;
}

export function removeDocumentPassword(
  services: AppServices,
  documentId: string,
  { password, signal }: { password: string; signal?: AbortSignal },
): Promise<LibraryDocument> {
  const { engine, library, temporaryFiles } = services;
  const request = createEditRequest(services, documentId);
  const source = { ...request.source, password };
  return temporaryFiles.withFileUri(async (uri) => {
    const summary = await engine.run('pages.removePassword', { ...request, source, outputUri: uri }, { signal });
    return library.replaceDocument(documentId, { uri, summary }, { keepsPrevious: false });
  });
}
