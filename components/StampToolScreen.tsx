import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/navigation';
import type { StampTool } from '@/hooks/useStampTool';
import { useSwipeBackDisabled } from '@/hooks/useSwipeBackDisabled';
import { PageCarousel } from './page/PageCarousel';
import { PagePlaceholder } from './page/PagePlaceholder';
import { Screen } from './Screen';
import { HeaderAction, ScreenHeader } from './ScreenHeader';
import { ToolWorkspace } from './ToolWorkspace';

interface StampToolScreenProps {
  title: string;
  tool: StampTool;
  /** The controls. */
  children: ReactNode;
}

/** The screen of a tool that stamps every page: a live preview, its controls and Apply. */
export function StampToolScreen({ title, tool, children }: StampToolScreenProps): ReactElement {
  const { source, pagesLoad, draftEdit, applyDraft } = tool;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pages = pagesLoad.value;
  useSwipeBackDisabled();
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={pages && t('markup.allPages', { count: pages.length })}
        onBack={navigation.goBack}
        trailing={<HeaderAction label={t('actions.apply')} disabled={!draftEdit} onPress={applyDraft} />}
      />
      {pages ? (
        <ToolWorkspace controls={children}>
          <PageCarousel source={source} pages={pages} draftEdit={draftEdit} />
        </ToolWorkspace>
      ) : (
        <PagePlaceholder load={pagesLoad} />
      )}
    </Screen>
  );
}
