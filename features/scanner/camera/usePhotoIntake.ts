import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/overlay/overlayStore';
import { runWithProgress, type ProgressJob } from '@/components/overlay/ProgressSheet';
import { DEFAULT_APPEARANCE, type ScanMode } from '@/domain/scan/page';
import type { SessionPage } from '@/domain/scan/sessionPage';
import { useScanSession } from '@/features/scanner/useScanSession';
import { useErrorReporter } from '@/hooks/useAction';
import { useFilePicking, type FilePicking } from '@/hooks/useFilePicking';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/services/device/FilePicker';

interface IntakeOptions {
  mode: ScanMode;
  /** The page that the next photo replaces. */
  retakenPage: SessionPage | undefined;
  onRetaken: (newPageId: string) => void;
}

export interface PhotoIntake {
  /** Stores a photo as a page. Resolves before its analysis, unless it is a retake. */
  addCapture(photoUri: string): Promise<void>;
  photoPicking: FilePicking;
}

/** Turns photos from the camera and from the picker into pages. */
export function usePhotoIntake({ mode, retakenPage, onRetaken }: IntakeOptions): PhotoIntake {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const reportError = useErrorReporter();
  const { temporaryFiles } = useServices();
  const session = useScanSession();
  const appearance = retakenPage ?? { ...DEFAULT_APPEARANCE, mode };

  async function completePage(pageId: string): Promise<void> {
    await session.analyzePage(pageId);
    if (!retakenPage) return;
    await session.replacePage(retakenPage.id, pageId);
    onRetaken(pageId);
  }

  async function importFiles(files: PickedFile[], job: ProgressJob): Promise<void> {
    for (const [index, { uri, name }] of files.entries()) {
      const detail = t('common.numberOfTotal', { number: index + 1, total: files.length });
      if (files.length > 1) job.updateProgress({ detail, fraction: index / files.length });
      try {
        if (!job.signal.aborted) await completePage(await session.storePhoto(uri, appearance));
      } catch (error) {
        showSnackbar({ message: t('common.fileError', { name, reason: formatError(error) }), isError: true });
      } finally {
        await temporaryFiles.discardEntry(uri);
      }
    }
  }

  const photoPicking = useFilePicking(
    (picker) => picker.pickPhotos({ allowsMultiple: !retakenPage }),
    async (files) => {
      if (files.length > 0) await runWithProgress(t('scan.importing'), (job) => importFiles(files, job));
    },
  );

  return {
    async addCapture(photoUri) {
      const completion = completePage(await session.storePhoto(photoUri, appearance)).catch(reportError);
      if (retakenPage) await completion;
    },
    photoPicking,
  };
}
