import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { FileName } from '@/components/FileName';
import { Column, Row } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { TouchArea } from '@/components/TouchArea';
import { SPACING } from '@/constants/theme';
import type { LibraryDocument } from '@/domain/document';
import { useFormatters } from '@/hooks/useFormatters';
import { DocumentThumbnail, IconThumbnail } from './DocumentThumbnail';

/** Lines a divider up with the name. */
export const DOCUMENT_DIVIDER_INSET = 64;

interface DocumentSummaryProps {
  document: LibraryDocument;
  isMissing?: boolean;
  onSignedTagPress?: () => void;
}

function isSigned(document: LibraryDocument): boolean {
  return document.hasDigitalSignature || document.signatureApplications.length > 0;
}

/** The thumbnail, name, tags and details of a document. */
export function DocumentSummary({ document, isMissing, onSignedTagPress }: DocumentSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize, formatRecentDate } = useFormatters();
  const details = [
    document.pageCount > 0 && t('common.pageCount', { count: document.pageCount }),
    formatSize(document.sizeBytes),
    formatRecentDate(document.modifiedAt),
  ];
  const signedTag = <StatusTag label={t('document.signed')} tone="brand" icon={BadgeCheck} />;
  return (
    <Row gap="md" isFlexible style={styles.summary}>
      {isMissing ? <IconThumbnail icon={FileX} /> : <DocumentThumbnail document={document} />}
      <Column isFlexible>
        <Row gap="sm">
          <FileName name={document.name} />
          {isMissing && <StatusTag label={t('document.missing')} tone="danger" />}
          {!isMissing && document.requiresPassword && <StatusTag label={t('document.locked')} tone="warning" />}
          {!isMissing &&
            isSigned(document) &&
            (onSignedTagPress ? (
              <Pressable accessible={false} hitSlop={SPACING.md} onPress={onSignedTagPress}>
                {signedTag}
              </Pressable>
            ) : (
              signedTag
            ))}
        </Row>
        <AppText variant="footnote" color="contentSecondary" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
    </Row>
  );
}

interface DocumentListItemProps extends DocumentSummaryProps {
  onPress: () => void;
  /** A long press or a right click. */
  onMenuRequest?: () => void;
  /** A control at the far end. */
  trailing?: ReactNode;
}

export function DocumentListItem({
  onPress,
  onMenuRequest,
  trailing,
  ...summaryProps
}: DocumentListItemProps): ReactElement {
  const { t } = useTranslation();
  const { document, onSignedTagPress } = summaryProps;
  const hasSignatureAction = onSignedTagPress && isSigned(document);
  return (
    <Row>
      <TouchArea
        onPress={onPress}
        onMenuRequest={onMenuRequest}
        accessibilityActions={hasSignatureAction ? [{ name: 'signatures', label: t('document.signatureDetails') }] : []}
        onAccessibilityAction={onSignedTagPress}
        style={[styles.target, !trailing && styles.fullWidthTarget]}
      >
        <DocumentSummary {...summaryProps} />
      </TouchArea>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 68, paddingVertical: SPACING.sm },
  target: { flex: 1, flexDirection: 'row', paddingLeft: 14, paddingRight: SPACING.xs },
  fullWidthTarget: { paddingRight: 14 },
});
