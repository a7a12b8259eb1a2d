import { useEffect, useEffectEvent, useState } from 'react';
import type { EditedPage } from '@/domain/pages/editedPage';
import {
  createAnnotateEdit,
  listDisplayedAnnotations,
  type Annotation,
  type TextBox,
} from '@/domain/stamp/annotations';
import { useAppNavigation } from '@/hooks/navigation';
import { useEditAdder } from '@/hooks/useEditSession';

export interface AnnotatedPage {
  documentId: string;
  page: EditedPage;
  pageIndex: number;
  savedAnnotations: Annotation[];
}

/** Every annotation here is in display space. Each change is one edit of the session, and so one step of Undo. */
export interface AnnotationSelection {
  annotations: Annotation[];
  selected: Annotation | undefined;
  /** While true, `selected` is a text box whose changes are kept in a draft. */
  isTyping: boolean;
  selectAnnotation(annotation: Annotation | undefined): void;
  /** Adds the annotation, or replaces the one with its `id`. */
  putAnnotation(annotation: Annotation): void;
  deleteSelected(): void;
  startTyping(box: TextBox): void;
  updateDraft(updateBox: (box: TextBox) => TextBox): void;
  /** Copies the draft into the session, and keeps typing. */
  saveDraft(): void;
  finishTyping(): void;
}

function hasSameContent(draft: TextBox, stored: Annotation | undefined): boolean {
  return (
    stored?.kind === 'textBox' && (['text', 'fontSize', 'color'] as const).every((key) => draft[key] === stored[key])
  );
}

export function useAnnotationSelection({
  documentId,
  page,
  pageIndex,
  savedAnnotations,
}: AnnotatedPage): AnnotationSelection {
  const navigation = useAppNavigation();
  const addEdit = useEditAdder(documentId);
  const [selectedId, setSelectedId] = useState<string>();
  const [draft, setDraft] = useState<TextBox | null>(null);
  const annotations = listDisplayedAnnotations(page, savedAnnotations);
  const stored = annotations.find(({ id }) => id === selectedId);

  const recordChange = (annotation: Annotation, isDeleted = false): void =>
    addEdit(createAnnotateEdit(page, pageIndex, { annotation, isDeleted }));
  const saveDraft = (): void => {
    if (!draft || hasSameContent(draft, stored)) return;
    if (draft.text.trim() !== '') recordChange(draft);
    else if (stored) recordChange(stored, true);
  };
  // Typed text joins the session, about which the Editor asks before anything is discarded.
  const handleLeave = useEffectEvent(saveDraft);
  useEffect(() => navigation.addListener('beforeRemove', () => handleLeave()), [navigation]);

  return {
    annotations,
    selected: draft ?? stored,
    isTyping: draft !== null,
    selectAnnotation: (annotation) => setSelectedId(annotation?.id),
    putAnnotation: (annotation) =>
      draft && annotation.kind === 'textBox' ? setDraft(annotation) : recordChange(annotation),
    deleteSelected: () => {
      if (stored) recordChange(stored, true);
      setDraft(null);
    },
    startTyping: (box) => {
      setSelectedId(box.id);
      setDraft(box);
    },
    updateDraft: (updateBox) => setDraft((box) => box && updateBox(box)),
    saveDraft,
    finishTyping: () => {
      saveDraft();
      setDraft(null);
    },
  };
}
