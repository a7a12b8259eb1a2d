import File from 'lucide-react-native/icons/file';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { IconThumbnail, PdfThumbnail } from '@/components/document/DocumentThumbnail';
import { FileName } from '@/components/FileName';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { BatchItem } from '@/domain/batch/batchJob';
import { removePdfExtension } from '@/domain/batch/outputName';
import { isImageFile } from '@/domain/convert/formats';
import { SlimleafError, hasErrorCode } from '@/domain/errors';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import { useFormatters } from '@/hooks/useFormatters';
import { usePdfInfo } from '@/hooks/usePagePreview';
import type { BatchSession } from '@/services/batch/BatchSession';

/** Rendering a thumbnail loads the whole file, beside the one that is being compressed. */
const MAX_THUMBNAIL_FILE_BYTES = 100 * BYTES_PER_MEGABYTE;
/** The common reasons have a short form that fits on one line. */
const SHORT_REASON_CODES = ['notPdf', 'passwordRequired', 'signaturePresent', 'damagedPdf'] as const;

/** Shows a lock before the queue has reached a file that needs a password. */
function FirstPageThumbnail({ uri }: { uri: string }): ReactElement {
  const { error } = usePdfInfo({ uri });
  return hasErrorCode(error, 'passwordRequired') ? <IconThumbnail icon={Lock} /> : <PdfThumbnail source={{ uri }} />;
}

function ItemThumbnail({ item: { fileUri, name, originalBytes, status, error } }: { item: BatchItem }): ReactElement {
  if (status === 'failed') return <IconThumbnail icon={FileX} />;
  if (error?.code === 'notPdf') return <IconThumbnail icon={isImageFile(name) ? FileImage : File} />;
  if (error && error.code !== 'signaturePresent') return <IconThumbnail icon={Lock} />;
  if (originalBytes > MAX_THUMBNAIL_FILE_BYTES) return <IconThumbnail icon={FileText} />;
  return <FirstPageThumbnail uri={fileUri} />;
}

function useItemDetail({ status, originalBytes, savedBytes, error }: BatchItem): string {
  const { t } = useTranslation();
  const { formatSize, formatError } = useFormatters();
  const shortReasonCode = SHORT_REASON_CODES.find((code) => code === error?.code);
  if (shortReasonCode) return t(`batch.reasons.${shortReasonCode}`);
  if (error) return formatError(new SlimleafError(error.code, error.message, error.details));
  if (status !== 'done') return formatSize(originalBytes);
  if (savedBytes === 0) return `${formatSize(originalBytes)} · ${t('preview.alreadyOptimized')}`;
  return `${formatSize(originalBytes)} → ${formatSize(originalBytes - savedBytes)}`;
}

function ItemStatus({ item, fraction }: { item: BatchItem; fraction: number }): ReactElement {
  const { status, originalBytes, savedBytes, targetMet } = item;
  const { t } = useTranslation();
  const { formatPercent, formatSizeChange } = useFormatters();
  switch (status) {
    case 'queued':
      return (
        <AppText variant="footnote" color="contentSecondary">
          {t('batch.statuses.queued')}
        </AppText>
      );
    case 'running':
      return (
        <AppText variant="control" color="brandSolid" style={styles.percent}>
          {formatPercent(fraction * 100)}
        </AppText>
      );
    case 'skipped':
      return <StatusTag label={t('batch.statuses.skipped')} tone="warning" />;
    case 'failed':
      return <StatusTag label={t('batch.statuses.failed')} tone="danger" />;
    case 'done':
      return targetMet ? (
        <StatusTag
          label={formatSizeChange(originalBytes, originalBytes - savedBytes)}
          tone={savedBytes > 0 ? 'success' : 'neutral'}
        />
      ) : (
        <StatusTag label={t('batch.statuses.overTarget')} tone="warning" />
      );
  }
}

interface BatchRowProps {
  item: BatchItem;
  session: BatchSession;
  isRemovable: boolean;
}

export function BatchRow({ item, session, isRemovable }: BatchRowProps): ReactElement {
  const { t } = useTranslation();
  const isRunning = item.status === 'running';
  const fraction = useStore(session.queue.store, (state) => (isRunning ? state.fraction : 0));
  const detail = useItemDetail(item);
  return (
    <Row gap="md" accessible={!isRemovable} style={styles.row}>
      <ItemThumbnail item={item} />
      <Column isFlexible>
        <FileName name={removePdfExtension(item.name)} />
        {isRunning ? (
          <ProgressBar fraction={fraction} style={styles.progress} />
        ) : (
          <AppText variant="footnote" color="contentSecondary">
            {detail}
          </AppText>
        )}
      </Column>
      {isRemovable ? (
        <IconButton
          icon={X}
          label={t('batch.removeFile', { name: item.name })}
          color="contentSecondary"
          onPress={() => void session.removeFile(item)}
          style={styles.removeButton}
        />
      ) : (
        <ItemStatus item={item} fraction={fraction} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 6 },
  progress: { marginVertical: 6 },
  percent: { minWidth: MIN_TOUCH_SIZE, textAlign: 'right', fontVariant: ['tabular-nums'] },
  removeButton: { marginRight: -SPACING.md },
});
