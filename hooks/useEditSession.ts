import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createEditedPages, type EditedPage } from '@/domain/pages/editedPage';
import type { EditHistory } from '@/domain/pages/editHistory';
import { reduceEdits } from '@/domain/pages/reduceEdits';
import { getEditSessions, type EditSessions } from '@/services/editSession/EditSessions';
import type { AsyncValue } from './useAsyncValue';
import { useDocument, useDocumentSource } from './useDocument';
import { usePdfInfo } from './usePagePreview';
import { useServices } from './useServices';

export function useEditSessions(): EditSessions {
  return getEditSessions(useServices());
}

export function useEditHistory(documentId: string): EditHistory {
  const sessions = useEditSessions();
  return useStore(sessions.store, () => sessions.getHistory(documentId));
}

/** The pages of the saved file after the pending edits. No file is written. */
export function useEditedPages(documentId: string): Omit<AsyncValue<EditedPage[]>, 'lastValue'> {
  const { value: info, error, hasFailed, retryLoad } = usePdfInfo(useDocumentSource(useDocument(documentId)));
  const { edits } = useEditHistory(documentId);
  const sourcePages = useMemo(() => info && createEditedPages(info.pageSizes), [info]);
  const value = useMemo(() => sourcePages && reduceEdits(sourcePages, edits), [sourcePages, edits]);
  return { value, error, hasFailed, retryLoad };
}
