import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '@/components/art/Logo';
import { NoMatchView } from '@/components/NoMatchView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { SectionHeader } from '@/components/SectionHeader';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { sortDocuments } from '@/domain/documentOrder';
import { matchesQuery } from '@/domain/textSearch';
import { useAction } from '@/hooks/useAction';
import { useLibraryContents } from '@/hooks/useDocument';
import { useImport } from '@/hooks/useImport';
import { usePreferences } from '@/hooks/usePreferences';
import { DocumentList } from './DocumentList';
import { EmptyLibrary } from './EmptyLibrary';
import { QuickActionGrid } from './QuickActionGrid';
import { SortButton } from './SortButton';

export function FilesScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { documents, missingIds } = useLibraryContents();
  const { sortOrder } = usePreferences();
  const [startOpening] = useAction(useImport().pickAndOpenFiles);
  const [query, setQuery] = useState('');

  const sortedDocuments = useMemo(
    () => sortDocuments(documents, sortOrder, i18n.language),
    [documents, sortOrder, i18n.language],
  );
  const matches = useMemo(
    () => sortedDocuments.filter(({ name }) => matchesQuery(name, query)),
    [sortedDocuments, query],
  );

  function renderBody(): ReactElement {
    if (documents.length === 0) return <EmptyLibrary onOpen={startOpening} />;
    if (matches.length === 0) {
      return (
        <NoMatchView
          title={t('files.noMatchTitle')}
          message={t('files.noMatchMessage', { query })}
          onClear={() => setQuery('')}
        />
      );
    }
    const header = (
      <Column gap="xs" style={{ paddingTop: SPACING.md }}>
        {query === '' && <QuickActionGrid onOpen={startOpening} />}
        <SectionHeader title={t(query === '' ? 'files.recent' : 'files.results')}>
          <SortButton />
        </SectionHeader>
      </Column>
    );
    return <DocumentList documents={matches} missingIds={missingIds} header={header} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('app.name')} subtitle={t('app.tagline')} leading={<Logo size={44} />}>
        {documents.length > 0 && <SearchField label={t('files.search')} value={query} onChangeText={setQuery} />}
      </ScreenHeader>
      {renderBody()}
    </Screen>
  );
}
