import { useEffect, useState } from 'react';
import { useScanSession } from '@/features/scanner/useScanSession';
import { useServices } from '@/hooks/useServices';
import { PageTracker } from '@/services/scanning/PageTracker';

/** Returns the Scanner's tracker. The page in view may be captured again for a retake, or once it is deleted. */
export function usePageTracker(retakePageId: string | undefined): PageTracker {
  const { engine } = useServices();
  const session = useScanSession();
  const [tracker] = useState(() => new PageTracker(engine));

  useEffect(() => {
    // A retake ends by deleting the old page, which must not allow a third capture.
    if (retakePageId) return tracker.clearLastCapture();
    return session.pages.store.subscribe((state, previous) => {
      const lastPageId = previous.value.at(-1)?.id;
      if (lastPageId && !state.value.some(({ id }) => id === lastPageId)) tracker.clearLastCapture();
    });
  }, [session, tracker, retakePageId]);

  return tracker;
}
