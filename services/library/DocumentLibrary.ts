import { createStore } from 'zustand/vanilla';
import { getCurrentVersion, type DocumentSource, type DocumentVersion, type LibraryDocument } from '@/domain/document';
import { SlimleafError } from '@/domain/errors';
import { findUnusedStem } from '@/domain/fileNames';
import { createId } from '@/domain/ids';
import type { PdfSource, PdfSummary } from '@/domain/pdf';
import { SerialQueue } from '@/domain/SerialQueue';
import type { FileStore } from '@/services/device/FileStore';
import type { KeyValueStore } from '@/services/device/KeyValueStore';
import { LibraryFiles } from './LibraryFiles';
import { LibraryIndex } from './LibraryIndex';
import { reconcileLibrary, type LibraryContents } from './reconcileLibrary';

/** A temporary file that the engine has written or inspected. `password` is the one that opens it, if it needs one. */
export interface FinishedPdf extends PdfSource {
  summary: PdfSummary;
  signatureApplications?: DocumentVersion['signatureApplications'];
}

/**
 * The user's documents. A stored file never changes: a save moves a new file in, updates the index, and only then
 * deletes anything. When a save fails, the temporary file is still at its URI, so the caller can try again.
 */
export class DocumentLibrary {
  readonly store = createStore<LibraryContents>(() => ({ documents: [], missingIds: [] }));
  private readonly files: LibraryFiles;
  private readonly index: LibraryIndex;
  private readonly queue = new SerialQueue();
  /** By document ID. Never stored. */
  private readonly passwords = new Map<string, string>();

  constructor(
    private readonly fileStore: FileStore,
    keyValueStore: KeyValueStore,
  ) {
    this.files = new LibraryFiles(fileStore);
    this.index = new LibraryIndex(keyValueStore);
  }

  loadDocuments(): Promise<void> {
    return this.queue.runTask(async () => {
      const records = await this.index.readDocuments().catch(() => []);
      this.store.setState(await reconcileLibrary(records, this.files));
    });
  }

  getDocument(documentId: string): LibraryDocument {
    const document = this.store.getState().documents.find(({ id }) => id === documentId);
    if (!document) throw new SlimleafError('fileNotFound', `documentId ${documentId} is not in the library`);
    return document;
  }

  getSource(document: LibraryDocument): PdfSource {
    const password = document.requiresPassword ? this.passwords.get(document.id) : undefined;
    return { uri: this.files.getFileUri(document.fileName), password };
  }

  /** Null unless `uri` is an unprotected document's file: no other thumbnail may reach storage. */
  getThumbnailDirectoryUri(uri: string): string | null {
    const document = this.store.getState().documents.find(({ id }) => uri.includes(id));
    const isStorable = document && !document.isEncrypted && this.files.getFileUri(document.fileName) === uri;
    return isStorable ? this.files.getThumbnailDirectoryUri(document.fileName) : null;
  }

  setPassword(documentId: string, password: string): void {
    this.passwords.set(documentId, password);
  }

  hasPasswords(): boolean {
    return this.passwords.size > 0;
  }

  clearPasswords(): void {
    this.passwords.clear();
  }

  /** Adds a document, under a numbered name if `name` is taken. */
  addDocument(pdf: FinishedPdf, name: string, source: DocumentSource): Promise<LibraryDocument> {
    return this.queue.runTask(() => {
      const usedNames = this.store.getState().documents.map((document) => document.name);
      const createdAt = new Date().toISOString();
      const uniqueName = findUnusedStem(name, usedNames);
      return this.commitVersion(pdf, { id: createId(), name: uniqueName, createdAt, source, previousVersion: null });
    });
  }

  /** Makes `pdf` the document's current version. Protect passes `keepsPrevious: false`, so that no plaintext stays. */
  replaceDocument(documentId: string, pdf: FinishedPdf, { keepsPrevious = true } = {}): Promise<LibraryDocument> {
    return this.queue.runTask(async () => {
      const replaced = this.getDocument(documentId);
      const previousVersion = keepsPrevious ? getCurrentVersion(replaced) : null;
      const document = await this.commitVersion(pdf, { ...replaced, previousVersion });
      // The save has succeeded. A file that cannot be deleted now is deleted at the next launch.
      const obsoleteVersions = keepsPrevious ? [replaced.previousVersion] : [replaced.previousVersion, replaced];
      await Promise.allSettled(obsoleteVersions.map((version) => version && this.files.deleteFile(version.fileName)));
      return document;
    });
  }

  /** Swaps the two versions, so that a restore can itself be undone. */
  restorePreviousVersion(documentId: string): Promise<LibraryDocument> {
    return this.updateDocument(documentId, (document) =>
      document.previousVersion ? { ...document.previousVersion, previousVersion: getCurrentVersion(document) } : {},
    );
  }

  renameDocument(documentId: string, name: string): Promise<LibraryDocument> {
    return this.updateDocument(documentId, () => ({ name }));
  }

  /** Records what inspecting the file of a rebuilt record showed. */
  updateSummary(
    documentId: string,
    summary: Partial<PdfSummary & Pick<DocumentVersion, 'requiresPassword'>>,
  ): Promise<LibraryDocument> {
    return this.updateDocument(documentId, () => summary);
  }

  /** The record goes last: an interrupted deletion leaves a row marked missing, not a document that comes back. */
  deleteDocument(documentId: string): Promise<void> {
    return this.queue.runTask(async () => {
      const { fileName, previousVersion } = this.getDocument(documentId);
      if (previousVersion) await this.files.deleteFile(previousVersion.fileName);
      await this.files.deleteFile(fileName);
      await this.index.removeDocument(documentId);
      this.store.setState(({ documents }) => ({ documents: documents.filter(({ id }) => id !== documentId) }));
    });
  }

  private updateDocument(
    documentId: string,
    getChanges: (document: LibraryDocument) => Partial<LibraryDocument>,
  ): Promise<LibraryDocument> {
    return this.queue.runTask(async () => {
      const current = this.getDocument(documentId);
      const document = { ...current, ...getChanges(current) };
      await this.index.writeDocument(document);
      return this.publishDocument(document);
    });
  }

  private async commitVersion(
    { uri, password, summary, signatureApplications = [] }: FinishedPdf,
    identity: Omit<LibraryDocument, keyof DocumentVersion>,
  ): Promise<LibraryDocument> {
    const { sizeBytes, pageCount, isEncrypted, hasDigitalSignature } = summary;
    await this.assertFileSize(uri, sizeBytes);
    const document: LibraryDocument = {
      ...identity,
      fileName: await this.files.addFile(uri, identity.id, identity.name),
      sizeBytes,
      pageCount,
      isEncrypted,
      requiresPassword: isEncrypted && Boolean(password),
      hasDigitalSignature,
      modifiedAt: new Date().toISOString(),
      signatureApplications,
    };
    try {
      await this.index.writeDocument(document);
    } catch (error) {
      await this.fileStore.moveFile(this.files.getFileUri(document.fileName), uri);
      throw error;
    }
    if (password) this.setPassword(document.id, password);
    return this.publishDocument(document);
  }

  /** The engine reopened the bytes that it sent; this shows that all of them reached storage. */
  private async assertFileSize(uri: string, expectedBytes: number): Promise<void> {
    const sizeBytes = (await this.fileStore.getInfo(uri))?.sizeBytes;
    if (sizeBytes === expectedBytes) return;
    throw new SlimleafError('outputVerificationFailed', `${uri} has ${sizeBytes} bytes, expected ${expectedBytes}`);
  }

  private publishDocument(document: LibraryDocument): LibraryDocument {
    this.store.setState(({ documents }) => ({
      documents: [document, ...documents.filter(({ id }) => id !== document.id)],
    }));
    return document;
  }
}
