import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { InlineBanner } from '@/components/InlineBanner';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import type { ConvertedDocument } from './convertToDocument';

export interface ConversionReport {
  results: ConvertedDocument[];
  failures: { name: string; reason: string }[];
}

/** Lists the files that failed, and what each PDF lacks of its source. */
export function ConversionReportSheet({
  report,
  onClose,
}: {
  report: ConversionReport;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { results, failures } = report;
  const isSummarized = results.length > 0 && results.length + failures.length > 1;
  return (
    <ModalSheet
      title={t(failures.length > 0 ? 'convert.failuresTitle' : 'convert.omissionsTitle')}
      message={isSummarized ? t('convert.created', { count: results.length }) : undefined}
      footer={<AppButton label={t('actions.ok')} onPress={onClose} />}
    >
      {failures.map(({ name, reason }, index) => (
        <InlineBanner key={index} tone="danger" title={name} message={reason} />
      ))}
      {results
        .filter(({ omissions }) => omissions.length > 0)
        .map(({ document, omissions }) => (
          <InlineBanner
            key={document.id}
            tone="warning"
            title={document.name}
            message={omissions.map((omission) => t(`omissions.${omission}`)).join('\n\n')}
          />
        ))}
    </ModalSheet>
  );
}
