import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { LibraryDocument } from '@/domain/document';
import type { PdfSource } from '@/domain/pdf';
import type { LibraryContents } from '@/services/library/reconcileLibrary';
import { useServices } from './useServices';

export function useLibraryContents(): LibraryContents {
  return useStore(useServices().library.store);
}

/** The document must stay in the library while the calling component is mounted. */
export function useDocument(documentId: string): LibraryDocument {
  const { library } = useServices();
  return useStore(library.store, () => library.getDocument(documentId));
}

/** The saved file with its password. The object changes only when they do. */
export function useDocumentSource(document: LibraryDocument): PdfSource {
  const { uri, password } = useServices().library.getSource(document);
  return useMemo(() => ({ uri, password }), [uri, password]);
}
