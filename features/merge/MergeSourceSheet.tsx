import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { DOCUMENT_DIVIDER_INSET, DocumentSummary } from '@/components/document/DocumentListItem';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { showSheet } from '@/components/overlay/overlayStore';
import { SearchField } from '@/components/SearchField';
import { SelectionMark } from '@/components/SelectionMark';
import { TouchArea } from '@/components/TouchArea';
import { SPACING } from '@/constants/theme';
import type { LibraryDocument } from '@/domain/document';
import { sortDocuments } from '@/domain/documentOrder';
import { matchesQuery } from '@/domain/textSearch';
import { useLibraryContents } from '@/hooks/useDocument';

type SourceChoice = LibraryDocument[] | 'browse';

const MIN_SEARCHABLE_COUNT = 8;
/** Searching finds the older ones. */
const MAX_LISTED_COUNT = 30;

function MergeSourceSheet({ onChoose }: { onChoose: (choice?: SourceChoice) => void }): ReactElement {
  const { t } = useTranslation();
  const { documents, missingIds } = useLibraryContents();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<LibraryDocument[]>([]);
  const listedDocuments = sortDocuments(documents, 'newest')
    .filter(({ id, name }) => !missingIds.includes(id) && matchesQuery(name, query))
    .slice(0, MAX_LISTED_COUNT);
  const toggleDocument = (document: LibraryDocument): void =>
    setChosen(chosen.includes(document) ? chosen.filter((other) => other !== document) : [...chosen, document]);

  return (
    <ModalSheet
      title={t('merge.add')}
      onClose={onChoose}
      footer={
        chosen.length > 0 ? (
          <AppButton label={t('merge.addCount', { count: chosen.length })} onPress={() => onChoose(chosen)} />
        ) : (
          <AppButton label={t('source.browse')} icon={FolderOpen} variant="tonal" onPress={() => onChoose('browse')} />
        )
      }
    >
      {documents.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t('files.search')} value={query} onChangeText={setQuery} />
      )}
      {listedDocuments.length > 0 ? (
        <RowCard dividerInset={DOCUMENT_DIVIDER_INSET}>
          {listedDocuments.map((document) => (
            <TouchArea
              key={document.id}
              role="checkbox"
              aria-checked={chosen.includes(document)}
              onPress={() => toggleDocument(document)}
              style={styles.row}
            >
              <DocumentSummary document={document} />
              <SelectionMark isSelected={chosen.includes(document)} />
            </TouchArea>
          ))}
        </RowCard>
      ) : (
        <AppText color="contentSecondary" isCentered>
          {t('files.noMatchTitle')}
        </AppText>
      )}
    </ModalSheet>
  );
}

/** Resolves to documents in the order chosen, to "browse", or to undefined if the user dismisses the sheet. */
export function chooseMergeSources(): Promise<SourceChoice | undefined> {
  return showSheet<SourceChoice>((closeSheet) => <MergeSourceSheet onChoose={closeSheet} />);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 14 },
});
