import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Edit } from '@/domain/pages/edits';
import { createEditedPages, type EditedPage } from '@/domain/pages/editedPage';
import type { EditHistory } from '@/domain/pages/editHistory';
import { createPageReducer } from '@/services/editSession/createPageReducer';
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

/**
 * Returns a function that adds an edit unless another was added since this render. Two taps can arrive before the
 * screen has rendered, and the page indexes of the second would then name other pages.
 */
export function useEditAdder(documentId: string): (edit: Edit) => void {
  const sessions = useEditSessions();
  const renderedHistory = useEditHistory(documentId);
  return (edit) => {
    if (sessions.getHistory(documentId) === renderedHistory) sessions.addEdit(documentId, edit);
  };
}

/** The pages of the saved file after the pending edits. No file is written. */
export function useEditedPages(documentId: string): Omit<AsyncValue<EditedPage[]>, 'lastValue'> {
  const { value: info, error, hasFailed, retryLoad } = usePdfInfo(useDocumentSource(useDocument(documentId)));
  const { edits } = useEditHistory(documentId);
  const getPages = useMemo(() => info && createPageReducer(createEditedPages(info.pageSizes)), [info]);
  const value = useMemo(() => getPages?.(edits), [getPages, edits]);
  return { value, error, hasFailed, retryLoad };
}
