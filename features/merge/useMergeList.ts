import { useState } from 'react';
import { moveItem, type Move } from '@/components/reorder/slots';
import type { LibraryDocument } from '@/domain/document';
import { SlimleafError, toSlimleafError } from '@/domain/errors';
import { createId } from '@/domain/ids';
import { useDocumentAccess } from '@/hooks/useDocumentAccess';
import { useServices } from '@/hooks/useServices';

export interface MergeEntry {
  /** Not the document's, which can be in the list twice. */
  id: string;
  document: LibraryDocument;
  /** Why the document cannot be merged. */
  error?: SlimleafError;
}

export interface MergeList {
  entries: MergeEntry[];
  /** Asks for the password of each document that needs one. */
  addDocuments(documents: LibraryDocument[]): Promise<void>;
  unlockEntry(entry: MergeEntry): Promise<void>;
  markFailed(entry: MergeEntry, error: SlimleafError): void;
  moveEntry(move: Move): void;
  removeEntry(entry: MergeEntry): void;
}

export function isLocked(entry: MergeEntry): boolean {
  return entry.error?.code === 'passwordRequired';
}

export function useMergeList(): MergeList {
  const { library } = useServices();
  const { unlockDocument } = useDocumentAccess();
  const [entries, setEntries] = useState<MergeEntry[]>([]);

  function readStatus(documentId: string): Omit<MergeEntry, 'id'> {
    const document = library.getDocument(documentId);
    const needsPassword = document.requiresPassword && !library.getSource(document).password;
    const error = needsPassword
      ? new SlimleafError('passwordRequired', `documentId ${documentId} is locked`)
      : undefined;
    return { document, error };
  }

  function updateEntries(documentId: string, changes: Partial<MergeEntry>): void {
    setEntries((current) =>
      current.map((entry) => (entry.document.id === documentId ? { ...entry, ...changes } : entry)),
    );
  }

  async function unlockEntry({ document }: MergeEntry): Promise<void> {
    try {
      await unlockDocument(document);
      updateEntries(document.id, readStatus(document.id));
    } catch (error) {
      updateEntries(document.id, { error: toSlimleafError(error) });
    }
  }

  return {
    entries,
    unlockEntry,
    async addDocuments(documents) {
      const newEntries = documents.map((document) => ({ id: createId(), ...readStatus(document.id) }));
      setEntries((current) => [...current, ...newEntries]);
      for (const entry of newEntries) await unlockEntry(entry);
    },
    markFailed: (entry, error) => updateEntries(entry.document.id, { error }),
    moveEntry: (move) => setEntries((current) => moveItem(current, move)),
    removeEntry: (entry) => setEntries((current) => current.filter(({ id }) => id !== entry.id)),
  };
}
