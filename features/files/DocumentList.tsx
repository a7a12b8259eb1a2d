import type { ListRenderItemInfo } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { CardSegment } from '@/components/Card';
import { DOCUMENT_DIVIDER_INSET, DocumentListItem } from '@/components/document/DocumentListItem';
import { IconButton } from '@/components/IconButton';
import { ScreenList } from '@/components/ScreenList';
import type { LibraryDocument } from '@/domain/document';
import { useAction } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { useDocumentActions } from './useDocumentActions';

interface DocumentListProps {
  documents: LibraryDocument[];
  missingIds: string[];
  header: ReactElement;
}

export function DocumentList({ documents, missingIds, header }: DocumentListProps): ReactElement {
  const { t } = useTranslation();
  const { gutter, tabBarClearance } = useLayout();
  const actions = useDocumentActions();
  const [startAction] = useAction((name: keyof typeof actions, document: LibraryDocument) => actions[name](document));

  function renderRow({ item: document, index }: ListRenderItemInfo<LibraryDocument>): ReactElement {
    const isMissing = missingIds.includes(document.id);
    const showActions = (): void => startAction(isMissing ? 'removeMissingDocument' : 'showDocumentMenu', document);
    return (
      <CardSegment index={index} rowCount={documents.length} dividerInset={DOCUMENT_DIVIDER_INSET}>
        <DocumentListItem
          document={document}
          isMissing={isMissing}
          onPress={isMissing ? showActions : () => startAction('openDocument', document)}
          onMenuRequest={showActions}
          onSignedTagPress={() => startAction('showSignatureDetails', document)}
          trailing={
            isMissing ? (
              <AppButton label={t('actions.remove')} variant="plainDanger" onPress={showActions} />
            ) : (
              <IconButton
                icon={Ellipsis}
                label={t('document.moreActions', { name: document.name })}
                color="contentSecondary"
                onPress={showActions}
              />
            )
          }
        />
      </CardSegment>
    );
  }

  return (
    <ScreenList
      data={documents}
      keyExtractor={(document) => document.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: tabBarClearance }}
    />
  );
}
