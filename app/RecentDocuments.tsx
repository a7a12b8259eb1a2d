import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '@/components/AppText';
import { DocumentThumbnail } from '@/components/document/DocumentThumbnail';
import { FileName } from '@/components/FileName';
import { GroupLabel } from '@/components/SectionHeader';
import { Column } from '@/components/Stack';
import { TouchArea } from '@/components/TouchArea';
import { RADII, SPACING } from '@/constants/theme';
import type { LibraryDocument } from '@/domain/document';
import { sortDocuments } from '@/domain/documentOrder';
import { useLibraryContents } from '@/hooks/useDocument';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';

interface RecentDocumentsProps {
  openDocumentId: string | undefined;
  onOpen: (document: LibraryDocument) => void;
}

const MAX_RECENT_COUNT = 8;

/** The sidebar's list of the newest documents. */
export function RecentDocuments({ openDocumentId, onOpen }: RecentDocumentsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSize } = useFormatters();
  const { documents, missingIds } = useLibraryContents();
  const recentDocuments = useMemo(
    () =>
      sortDocuments(documents, 'newest')
        .filter(({ id }) => !missingIds.includes(id))
        .slice(0, MAX_RECENT_COUNT),
    [documents, missingIds],
  );
  return (
    <Column isFlexible gap="md">
      {recentDocuments.length > 0 && <GroupLabel title={t('files.recent')} />}
      <ScrollView>
        {recentDocuments.map((document) => {
          const isOpen = document.id === openDocumentId;
          return (
            <TouchArea
              key={document.id}
              role="link"
              onPress={isOpen ? undefined : () => onOpen(document)}
              style={[styles.row, isOpen && styles.openRow]}
            >
              <DocumentThumbnail document={document} />
              <Column isFlexible>
                <FileName name={document.name} variant="control" color={isOpen ? 'brandSolid' : undefined} />
                <AppText variant="footnote" color="contentSecondary" numberOfLines={1}>
                  {t('common.pageCount', { count: document.pageCount })} · {formatSize(document.sizeBytes)}
                </AppText>
              </Column>
            </TouchArea>
          );
        })}
      </ScrollView>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.field,
  },
  openRow: { backgroundColor: colors.brandSubtle },
}));
