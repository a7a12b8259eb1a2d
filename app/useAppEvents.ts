import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { runWithProgress } from '@/components/overlay/ProgressSheet';
import { useAppNavigation } from '@/hooks/navigation';
import { useAction, useErrorReporter } from '@/hooks/useAction';
import { useImport } from '@/hooks/useImport';
import { useServices } from '@/hooks/useServices';
import { useGlobalShortcut } from '@/hooks/useShortcut';
import type { PickedFile } from '@/services/device/FilePicker';

/** Handles the events that belong to no one screen. Call it from the stack's first route. */
export function useAppEvents(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { incomingFiles, library, pagePreviews } = useServices();
  const { openFiles, pickAndOpenFiles } = useImport();
  const reportError = useErrorReporter();

  const receiveFiles = useEffectEvent((files: Promise<PickedFile[]>) => {
    runWithProgress(t('import.opening'), () => files)
      .then(openFiles)
      .catch(reportError);
  });
  useEffect(() => incomingFiles.subscribe((files) => receiveFiles(files)), [incomingFiles]);

  const [startOpening] = useAction(pickAndOpenFiles);
  useGlobalShortcut('open', startOpening);

  // Returning to the tabs closes every document, so each is locked again.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        library.clearPasswords();
        pagePreviews.clearProtectedEntries();
      }),
    [navigation, library, pagePreviews],
  );
}
