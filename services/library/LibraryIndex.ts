import { libraryDocumentSchema, type LibraryDocument } from '@/domain/document';
import type { KeyValueStore } from '@/services/device/KeyValueStore';
import { decodeRecord, encodeRecord } from '@/services/storedRecord';

const KEY_PREFIX = 'document:';

/** One record per document: a damaged record affects no other, and none nears Android's limit on a row's size. */
export class LibraryIndex {
  constructor(private readonly keyValueStore: KeyValueStore) {}

  /** Leaves out the records that are unreadable. */
  async readDocuments(): Promise<LibraryDocument[]> {
    const entries = await this.keyValueStore.getEntries(KEY_PREFIX);
    return entries.flatMap(([, text]) => decodeRecord(text, libraryDocumentSchema) ?? []);
  }

  writeDocument(document: LibraryDocument): Promise<void> {
    return this.keyValueStore.setItem(KEY_PREFIX + document.id, encodeRecord(libraryDocumentSchema.parse(document)));
  }

  removeDocument(documentId: string): Promise<void> {
    return this.keyValueStore.removeItem(KEY_PREFIX + documentId);
  }
}
