import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction, showAlert } from '@/components/overlay/AlertDialog';
import { showSnackbar } from '@/components/overlay/overlayStore';
import { useAppNavigation } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { usePurchaseGate } from '@/hooks/usePurchaseGate';
import { useServices } from '@/hooks/useServices';
import type { Batch } from './useBatch';

interface BatchSaving {
  /** Resolves to false if nothing was saved. */
  saveOutputs(): Promise<boolean>;
  /** Asks before unsaved outputs or a run in progress are lost. Resolves to whether to go on. */
  confirmDiscarding(): Promise<boolean>;
}

export function useBatchSaving({ session, phase }: Batch): BatchSaving {
  const { t } = useTranslation();
  const requirePurchase = usePurchaseGate();

  async function saveOutputs(): Promise<boolean> {
    await session.stopRun();
    const count = (await requirePurchase()) ? await session.saveOutputs() : 0;
    if (count > 0) showSnackbar({ message: t('batch.savedCount', { count }) });
    return count > 0;
  }

  async function confirmDiscarding(): Promise<boolean> {
    const count = session.countUnsavedOutputs();
    if (count === 0) {
      const question = { title: t('batch.stopTitle'), message: t('batch.stopMessage'), confirmLabel: t('batch.stop') };
      return phase !== 'running' || confirmAction(question);
    }
    const choice = await showAlert({
      title: t('batch.unsavedTitle'),
      message: t('batch.unsavedMessage', { count }),
      choices: [
        { value: 'save', label: t('batch.saveAll') },
        { value: 'discard', label: t('actions.discard'), variant: 'neutralDanger' },
      ],
    });
    return choice === 'save' ? saveOutputs() : choice === 'discard';
  }

  return { saveOutputs, confirmDiscarding };
}

/** Covers the back button and gesture, the sidebar, and closing the desktop window. */
export function useBatchLeaveGuard(batch: Batch): void {
  const { session, phase, totals } = batch;
  const navigation = useAppNavigation();
  const { desktopShell } = useServices();
  const { confirmDiscarding } = useBatchSaving(batch);
  const [confirmLeaving] = useAction(async (action: NavigationAction) => {
    if (await confirmDiscarding()) navigation.dispatch(action);
  });
  usePreventRemove(phase === 'running' || totals.counts.done > 0, ({ data }) => confirmLeaving(data.action));
  useEffect(
    () => desktopShell?.addCloseGuard(() => phase === 'running' || session.countUnsavedOutputs() > 0),
    [desktopShell, phase, session],
  );
}
