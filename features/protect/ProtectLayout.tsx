import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { Card } from '@/components/Card';
import { DocumentSummary } from '@/components/document/DocumentListItem';
import { InlineBanner } from '@/components/InlineBanner';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { LibraryDocument } from '@/domain/document';
import { useAppNavigation } from '@/hooks/navigation';
import { useEditHistory } from '@/hooks/useEditSession';

export interface PasswordFormProps {
  document: LibraryDocument;
  onDone: () => void;
}

interface ProtectLayoutProps {
  document: LibraryDocument;
  subtitle: string;
  button: ReactNode;
  children: ReactNode;
}

export function ProtectLayout({ document, subtitle, button, children }: ProtectLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasEdits = useEditHistory(document.id).edits.length > 0;
  return (
    <Screen>
      <ScreenHeader title={t('editor.tools.Protect')} subtitle={subtitle} onBack={navigation.goBack} />
      <ScreenScrollView>
        <Card style={{ flexDirection: 'row', paddingVertical: 0 }}>
          <DocumentSummary document={document} />
        </Card>
        {children}
        {hasEdits && <InlineBanner message={t('protect.includesEdits')} />}
      </ScreenScrollView>
      <ActionFooter>{button}</ActionFooter>
    </Screen>
  );
}
