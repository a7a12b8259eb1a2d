import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/overlay/overlayStore';
import { runWithProgress } from '@/components/overlay/ProgressSheet';
import type { ExportRequest, ExportResult } from '@/domain/export/operations';
import { useAction } from '@/hooks/useAction';
import { usePurchaseGate } from '@/hooks/usePurchaseGate';
import { useServices } from '@/hooks/useServices';

type Destination = 'shareSheet' | 'files';

/** Returns the handler of Share and of Save to Files. */
export function useExport(
  settings: Omit<ExportRequest, 'packaging' | 'outputDirectoryUri'>,
): (destination: Destination) => void {
  const { t } = useTranslation();
  const { engine, shareTarget, temporaryFiles } = useServices();
  const requirePurchase = usePurchaseGate();

  function writeFiles(request: ExportRequest): Promise<ExportResult> {
    return runWithProgress(t('export.exporting'), ({ signal, updateProgress }) =>
      engine.run('export.exportPdf', request, {
        signal,
        onProgress: ({ completedCount: number, totalCount: total }) =>
          updateProgress({ fraction: number / total, detail: t('common.numberOfTotal', { number, total }) }),
      }),
    );
  }

  async function deliverFiles({ files, skippedCount: count }: ExportResult, destination: Destination): Promise<void> {
    if (destination === 'shareSheet') await shareTarget.shareFile(files[0]);
    else if (!(await shareTarget.saveFiles(files))) return;
    if (count > 0)
      showSnackbar({
        message: t(settings.format === 'images' ? 'export.skippedImages' : 'export.skippedPages', { count }),
      });
    else if (destination === 'files') showSnackbar({ message: t('common.savedToFiles') });
  }

  const [startExport] = useAction(async (destination: Destination) => {
    if (!(await requirePurchase())) return;
    const outputDirectoryUri = temporaryFiles.createDirectoryUri();
    const packaging = destination === 'shareSheet' ? 'oneFile' : 'files';
    try {
      await deliverFiles(await writeFiles({ ...settings, packaging, outputDirectoryUri }), destination);
    } finally {
      await temporaryFiles.discardEntry(outputDirectoryUri);
    }
  });
  return startExport;
}
