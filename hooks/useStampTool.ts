import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { getDisplaySize, type EditedPage } from '@/domain/pages/editedPage';
import type { PdfSource } from '@/domain/pdf';
import type { NumberEdit, StampEdit, WatermarkEdit } from '@/domain/stamp/edits';
import { listPageStamps } from '@/domain/stamp/pageStamps';
import { useAppNavigation } from './navigation';
import { useAction } from './useAction';
import type { AsyncValue } from './useAsyncValue';
import { useDocument, useDocumentSource } from './useDocument';
import { useEditedPages, useEditSessions } from './useEditSession';
import { useServices } from './useServices';

type StampDraft = Omit<WatermarkEdit, 'pageIndexes'> | Omit<NumberEdit, 'pageIndexes'>;

export interface StampTool {
  source: PdfSource;
  pagesLoad: Omit<AsyncValue<EditedPage[]>, 'lastValue'>;
  /** The edit to preview: null while the draft is incomplete, and once it is in the edit session. */
  draftEdit: StampEdit | null;
  /** Adds the draft to the edit session, and closes the screen. */
  applyDraft(): void;
}

const TRIAL_PIXELS_PER_POINT = 0.1;

/**
 * The state of a tool that stamps every page of a document with `draft`. Given `confirmDiscard`, the screen closes
 * without applying only if that resolves to true.
 */
export function useStampTool(
  documentId: string,
  draft: StampDraft | null,
  confirmDiscard?: () => Promise<boolean>,
): StampTool {
  const { engine } = useServices();
  const navigation = useAppNavigation();
  const sessions = useEditSessions();
  const source = useDocumentSource(useDocument(documentId));
  const pagesLoad = useEditedPages(documentId);
  const pages = pagesLoad.value;
  const pageIndexes = useMemo(() => pages?.map((_, pageIndex) => pageIndex), [pages]);
  const [isApplied, setIsApplied] = useState(false);
  const draftEdit = draft && pageIndexes && !isApplied ? { ...draft, pageIndexes } : null;

  const [applyDraft] = useAction(async () => {
    if (!draftEdit || !pages) return;
    // A stamp that cannot be drawn must fail here, where it can be corrected, and not when the document is saved.
    const lastIndex = pages.length - 1;
    const [stamp] = listPageStamps({ ...pages[lastIndex], stamps: [draftEdit] }, lastIndex, pages.length);
    const size = getDisplaySize(pages[lastIndex]);
    if (stamp) await engine.run('stamp.renderStamp', { stamp, size, pixelsPerPoint: TRIAL_PIXELS_PER_POINT });
    if (!navigation.isFocused()) return;
    sessions.addEdit(documentId, draftEdit);
    setIsApplied(true);
  });
  const [confirmLeaving] = useAction(async (action: NavigationAction) => {
    if (await confirmDiscard?.()) navigation.dispatch(action);
  });
  usePreventRemove(confirmDiscard !== undefined && !isApplied, ({ data }) => confirmLeaving(data.action));
  // Leaves only after a render, by which time the guard above is off.
  useEffect(() => {
    if (isApplied) navigation.goBack();
  }, [isApplied, navigation]);

  return { source, pagesLoad, draftEdit, applyDraft };
}
