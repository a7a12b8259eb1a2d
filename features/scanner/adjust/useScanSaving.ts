import { CommonActions } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { runWithProgress } from '@/components/overlay/ProgressSheet';
import { useScanSession } from '@/features/scanner/useScanSession';
import { useAppNavigation } from '@/hooks/navigation';
import { usePurchaseGate } from '@/hooks/usePurchaseGate';

/** Sorts by date, and has no character that a file system refuses. */
const NAME_DATE_FORMAT = 'yyyy-MM-dd HH.mm';

/** Returns a function that makes the document and opens it in the Editor, in place of the scanner's screens. */
export function useScanSaving(): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useScanSession();
  const requirePurchase = usePurchaseGate();

  return async () => {
    if (!(await requirePurchase())) return;
    const name = t('scan.documentName', { date: format(new Date(), NAME_DATE_FORMAT) });
    const document = await runWithProgress(t('scan.saving'), ({ signal, updateProgress }) =>
      session.saveDocument(name, {
        signal,
        onProgress: ({ completedCount, totalCount }) => updateProgress({ fraction: completedCount / totalCount }),
      }),
    );
    navigation.dispatch((state) => {
      const routes = [state.routes[0], { name: 'Editor', params: { documentId: document.id } }];
      return CommonActions.reset({ ...state, index: 1, routes });
    });
    await session.deleteAllPages();
  };
}
