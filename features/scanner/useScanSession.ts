import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { confirmAction } from '@/components/overlay/AlertDialog';
import type { SessionPage } from '@/domain/scan/sessionPage';
import { useServices } from '@/hooks/useServices';
import { getScanSession, type ScanSession } from '@/services/scanning/ScanSession';

export function useScanSession(): ScanSession {
  return getScanSession(useServices());
}

export function useScanPages(): SessionPage[] {
  return useStore(useScanSession().pages.store, (state) => state.value);
}

export function useHasAnalysisFailed(pageId: string): boolean {
  return useStore(useScanSession().failedPageIds, (ids) => ids.includes(pageId));
}

/** Returns a function that asks, and then deletes a page. */
export function usePageDeletion(): (pageId: string) => Promise<void> {
  const { t } = useTranslation();
  const session = useScanSession();
  return async (pageId) => {
    const number = session.pages.getValue().findIndex(({ id }) => id === pageId) + 1;
    const isConfirmed = await confirmAction({
      title: t('scan.page.deleteTitle', { number }),
      message: t('scan.page.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await session.deletePage(pageId);
  };
}
