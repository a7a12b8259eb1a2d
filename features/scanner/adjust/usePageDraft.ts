import { useState } from 'react';
import { isConvexQuad, type Quad } from '@/domain/scan/quad';
import type { SessionPage } from '@/domain/scan/sessionPage';
import { useScanSession } from '@/features/scanner/useScanSession';
import { useErrorReporter } from '@/hooks/useAction';
import type { PageChanges } from '@/services/scanning/ScanSession';

export interface PageDraft {
  /** With the changes that are not stored yet. Its corners are always convex. */
  page: SessionPage;
  /** Where the handles were released, which may be crossed. */
  handleCorners: Quad;
  hasValidCorners: boolean;
  /** Shows changes without storing them. */
  previewChanges: (changes: PageChanges) => void;
  saveChanges: (changes: PageChanges) => void;
  checkCorners: (corners: Quad) => void;
  saveCorners: (corners: Quad) => void;
  /** Resolves when everything that is shown has been stored. */
  flushChanges: () => Promise<void>;
}

/** The page being adjusted. `onAppearanceChange` is called for each change that only the preview can show. */
export function usePageDraft(storedPage: SessionPage, onAppearanceChange: () => void): PageDraft {
  const session = useScanSession();
  const reportError = useErrorReporter();
  const [changes, setChanges] = useState<PageChanges>({});
  const [handleCorners, setHandleCorners] = useState(storedPage.corners);
  const [hasValidCorners, setHasValidCorners] = useState(true);

  const mergeChanges = (newChanges: PageChanges): void => setChanges((current) => ({ ...current, ...newChanges }));
  const checkCorners = (corners: Quad): void => setHasValidCorners(isConvexQuad(corners));

  function storeChanges(newChanges: PageChanges): void {
    mergeChanges(newChanges);
    session.updatePage(storedPage.id, newChanges).catch(reportError);
  }

  return {
    page: { ...storedPage, ...changes },
    handleCorners,
    hasValidCorners,
    checkCorners,
    previewChanges(newChanges) {
      onAppearanceChange();
      mergeChanges(newChanges);
    },
    saveChanges(newChanges) {
      onAppearanceChange();
      storeChanges(newChanges);
    },
    saveCorners(corners) {
      setHandleCorners(corners);
      checkCorners(corners);
      if (isConvexQuad(corners)) storeChanges({ corners });
    },
    flushChanges: () => session.updatePage(storedPage.id, changes),
  };
}
