import { useTranslation } from 'react-i18next';
import { showSheet, showSnackbar } from '@/components/overlay/overlayStore';
import { runWithProgress, type ProgressJob } from '@/components/overlay/ProgressSheet';
import type { LibraryDocument } from '@/domain/document';
import { toSlimleafError } from '@/domain/errors';
import type { CountProgress } from '@/domain/operations';
import { useFormatters } from '@/hooks/useFormatters';
import { usePurchaseGate } from '@/hooks/usePurchaseGate';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/services/device/FilePicker';
import { ConversionReportSheet, type ConversionReport } from './ConversionReportSheet';
import { convertToDocument } from './convertToDocument';

/** The inputs and the name of one PDF. */
export interface Conversion {
  files: PickedFile[];
  name: string;
}

/** Returns a function that runs conversions behind a progress sheet, and reports failures and omissions. */
export function useConversion(): (conversions: Conversion[]) => Promise<LibraryDocument[]> {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const services = useServices();
  const requirePurchase = usePurchaseGate();

  async function convertEach(
    conversions: Conversion[],
    { signal, updateProgress }: ProgressJob,
  ): Promise<ConversionReport> {
    const report: ConversionReport = { results: [], failures: [] };
    const total = conversions.length;
    for (const [index, { files, name }] of conversions.entries()) {
      const onProgress = ({ completedCount, totalCount }: CountProgress): void =>
        updateProgress({ fraction: (index + completedCount / totalCount) / total });
      if (total > 1) updateProgress({ title: t('convert.convertingCount', { number: index + 1, total }) });
      updateProgress({ detail: files.length > 1 ? name : files[0].name, fraction: index / total });
      try {
        report.results.push(await convertToDocument(services, files, name, { signal, onProgress }));
      } catch (error) {
        if (signal.aborted) break;
        const fileName = String(toSlimleafError(error).details.fileName ?? files[0].name);
        report.failures.push({ name: fileName, reason: formatError(error) });
      }
    }
    return report;
  }

  function showReport(report: ConversionReport): void {
    const { results, failures } = report;
    if (failures.length > 1 || results.some(({ omissions }) => omissions.length > 0)) {
      void showSheet((closeSheet) => <ConversionReportSheet report={report} onClose={() => closeSheet()} />);
    } else if (failures.length === 1) {
      showSnackbar({ message: t('common.fileError', failures[0]), isError: true });
    } else if (results.length > 1) {
      showSnackbar({ message: t('convert.created', { count: results.length }) });
    }
  }

  return async (conversions) => {
    if (conversions.length === 0 || !(await requirePurchase())) return [];
    const report = await runWithProgress(t('convert.converting'), (job) => convertEach(conversions, job));
    showReport(report);
    return report.results.map(({ document }) => document);
  };
}
