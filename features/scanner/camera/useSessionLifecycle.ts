import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showAlert } from '@/components/overlay/AlertDialog';
import { showSnackbar } from '@/components/overlay/overlayStore';
import { useScanPages, useScanSession } from '@/features/scanner/useScanSession';
import { useAppNavigation } from '@/hooks/navigation';
import { useAction, useErrorReporter } from '@/hooks/useAction';

/** Restores an unfinished scan when the Scanner opens, and asks what to do with one when the user leaves. */
export function useSessionLifecycle(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reportError = useErrorReporter();
  const session = useScanSession();
  const pageCount = useScanPages().length;

  useEffect(() => {
    session.restorePages().then(() => {
      const count = session.pages.getValue().length;
      if (count > 0) showSnackbar({ message: t('scan.restored', { count }) });
    }, reportError);
  }, [session, reportError, t]);

  const [confirmLeaving] = useAction(async (leaveScreen: () => void) => {
    const choice = await showAlert({
      title: t('scan.leave.title'),
      message: t('scan.leave.message', { count: pageCount }),
      choices: [
        { value: 'keep', label: t('scan.leave.keep') },
        { value: 'discard', label: t('actions.discard'), variant: 'neutralDanger' },
      ],
    });
    if (choice === 'discard') await session.deleteAllPages();
    if (choice) leaveScreen();
  });

  // While Scan Adjust covers the Scanner, it is removed only by saving or by a jump that leaves the pages stored.
  usePreventRemove(useIsFocused() && pageCount > 0, ({ data }) =>
    confirmLeaving(() => navigation.dispatch(data.action)),
  );
}
