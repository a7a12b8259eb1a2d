import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { DocumentThumbnail } from '@/components/document/DocumentThumbnail';
import { FileName } from '@/components/FileName';
import { SizeText } from '@/components/SizeText';
import { Column, Row } from '@/components/Stack';
import { RADII, SPACING } from '@/constants/theme';
import type { LibraryDocument } from '@/domain/document';
import type { PdfSummary } from '@/domain/pdf';
import { useTheme } from '@/hooks/useTheme';

interface FileSummaryProps {
  document: LibraryDocument;
  /** Of the file with its pending edits. */
  summary: PdfSummary;
  imageCount: number | undefined;
}

/** The file to be compressed, inside the header. */
export function FileSummary({ document, summary, imageCount }: FileSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={[styles.panel, { backgroundColor: useTheme().colors.insetOnGradient }]}>
      <DocumentThumbnail document={document} />
      <Column isFlexible>
        <FileName name={document.name} color="contentOnGradient" />
        <AppText variant="footnote" color="contentOnGradient">
          {t('common.pageCount', { count: summary.pageCount })}
          {imageCount !== undefined && ` · ${t('compress.imageCount', { count: imageCount })}`}
        </AppText>
      </Column>
      <SizeText bytes={summary.sizeBytes} variant="title" color="contentOnGradient" />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.sm, paddingRight: SPACING.md, borderRadius: RADII.field },
});
