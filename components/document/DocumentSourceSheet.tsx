import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { showSheet } from '@/components/overlay/overlayStore';
import { SearchField } from '@/components/SearchField';
import { GroupLabel } from '@/components/SectionHeader';
import type { LibraryDocument } from '@/domain/document';
import { sortDocuments } from '@/domain/documentOrder';
import { matchesQuery } from '@/domain/textSearch';
import { useLibraryContents } from '@/hooks/useDocument';
import { DOCUMENT_DIVIDER_INSET, DocumentListItem } from './DocumentListItem';

type SourceChoice = LibraryDocument | 'browse';

/** Searching finds the older ones. */
const MAX_LISTED_COUNT = 8;

function DocumentSourceSheet({ onChoose }: { onChoose: (choice?: SourceChoice) => void }): ReactElement {
  const { t } = useTranslation();
  const { documents, missingIds } = useLibraryContents();
  const [query, setQuery] = useState('');
  const matches = documents.filter(({ id, name }) => !missingIds.includes(id) && matchesQuery(name, query));
  return (
    <ModalSheet
      title={t('source.title')}
      onClose={onChoose}
      footer={
        <AppButton label={t('source.browse')} icon={FolderOpen} variant="tonal" onPress={() => onChoose('browse')} />
      }
    >
      {documents.length > MAX_LISTED_COUNT && (
        <SearchField label={t('files.search')} value={query} onChangeText={setQuery} />
      )}
      <GroupLabel title={t('source.recent')} />
      {matches.length === 0 ? (
        <AppText color="contentSecondary" isCentered>
          {t('files.noMatchTitle')}
        </AppText>
      ) : (
        <RowCard dividerInset={DOCUMENT_DIVIDER_INSET}>
          {sortDocuments(matches, 'newest')
            .slice(0, MAX_LISTED_COUNT)
            .map((document) => (
              <DocumentListItem key={document.id} document={document} onPress={() => onChoose(document)} />
            ))}
        </RowCard>
      )}
    </ModalSheet>
  );
}

/** Resolves to a recent document, to "browse", or to undefined if the user dismisses the sheet. */
export function chooseDocumentSource(): Promise<SourceChoice | undefined> {
  return showSheet<SourceChoice>((closeSheet) => <DocumentSourceSheet onChoose={closeSheet} />);
}
