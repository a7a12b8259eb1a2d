import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { runWithProgress } from '@/components/overlay/ProgressSheet';
import { throwIfCancelled } from '@/domain/errors';
import { useSystemAutomation } from '@/features/automation/useSystemAutomation';
import { useAppNavigation } from '@/hooks/navigation';
import { useAction, useErrorReporter } from '@/hooks/useAction';
import { useImport } from '@/hooks/useImport';
import { useServices } from '@/hooks/useServices';
import { useGlobalShortcut } from '@/hooks/useShortcut';
import type { AppServices } from '@/services/AppServices';
import type { IncomingFilesListener } from '@/services/device/IncomingFiles';
import { getEditSessions } from '@/services/editSession/EditSessions';
import { lockDocuments } from '@/services/library/documentCleanup';

function hasPendingEdits(services: AppServices): boolean {
  return Object.values(getEditSessions(services).store.getState()).some(({ edits }) => edits.length > 0);
}

/** Handles the events that belong to no one screen. Call it from the stack's first route. */
export function useAppEvents(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const services = useServices();
  const { incomingFiles, temporaryFiles } = services;
  const { openFiles, pickAndOpenFiles } = useImport();
  const reportError = useErrorReporter();

  const receiveFiles = useEffectEvent<IncomingFilesListener>((pendingFiles, origin) => {
    const isForBatch = origin?.isDirectory || navigation.getState().routes.at(-1)?.name === 'Batch';
    runWithProgress(t('import.opening'), async ({ signal }) => {
      const files = await pendingFiles;
      if (signal.aborted) await temporaryFiles.discardFiles(files);
      throwIfCancelled(signal);
      return files;
    })
      .then((files) => (isForBatch ? navigation.navigate('Batch', { files }) : openFiles(files)))
      .catch(reportError);
  });
  useEffect(() => incomingFiles.subscribe((files, origin) => receiveFiles(files, origin)), [incomingFiles]);

  useSystemAutomation();

  const [startOpening] = useAction(pickAndOpenFiles);
  useGlobalShortcut('open', startOpening);

  useEffect(() => services.desktopShell?.addCloseGuard(() => hasPendingEdits(services)), [services]);

  // Returning to the tabs closes every document, so each is locked again.
  useEffect(() => navigation.addListener('focus', () => void lockDocuments(services)), [navigation, services]);
}
