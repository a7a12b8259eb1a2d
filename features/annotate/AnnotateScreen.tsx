import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagePlaceholder } from '@/components/page/PagePlaceholder';
import { PageStepper } from '@/components/page/PageStepper';
import { Screen } from '@/components/Screen';
import { HeaderAction, ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { ToolWorkspace } from '@/components/ToolWorkspace';
import { getDisplaySize, type EditedPage } from '@/domain/pages/editedPage';
import type { PdfSource } from '@/domain/pdf';
import type { Annotation } from '@/domain/stamp/annotations';
import type { ScreenProps } from '@/hooks/navigation';
import { useDocument, useDocumentSource } from '@/hooks/useDocument';
import { useEditedPages } from '@/hooks/useEditSession';
import { useElementSize } from '@/hooks/useElementSize';
import { useShortcut } from '@/hooks/useShortcut';
import { useSwipeBackDisabled } from '@/hooks/useSwipeBackDisabled';
import { AnnotateControls } from './AnnotateControls';
import { AnnotationCanvas } from './AnnotationCanvas';
import { useAnnotator } from './useAnnotator';
import { useSavedAnnotations } from './usePageContents';

interface WorkspaceProps extends ScreenProps<'Annotate'> {
  documentName: string;
  source: PdfSource;
  pages: EditedPage[];
  /** Undefined while loading, which does not keep the user from adding annotations. */
  annotationsByPage: Annotation[][] | undefined;
}

function Workspace({
  navigation,
  route,
  documentName,
  source,
  pages,
  annotationsByPage,
}: WorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const { documentId, tool: initialTool = 'highlight' } = route.params;
  const [pageIndex, setPageIndex] = useState(route.params.pageIndex ?? 0);
  const [viewport, handleLayout] = useElementSize();
  const page = pages[pageIndex];
  const savedAnnotations = annotationsByPage?.[page.sourceIndex] ?? [];
  const annotator = useAnnotator(source, { documentId, page, pageIndex, savedAnnotations }, initialTool);
  const { tool, selected, isTyping, selectAnnotation, finishTyping } = annotator;
  const position = { pageIndex, pageCount: pages.length };

  const showPage = (nextIndex: number): void => {
    selectAnnotation(undefined);
    setPageIndex(nextIndex);
  };
  useShortcut('delete', annotator.deleteSelected);
  useShortcut('escape', () => (isTyping ? finishTyping() : selectAnnotation(undefined)));

  return (
    <>
      <ScreenHeader
        title={t('editor.tools.Annotate')}
        subtitle={tool === 'textBox' && !selected ? t('annotate.textBoxHint') : documentName}
        onBack={navigation.goBack}
        trailing={<HeaderAction label={t('actions.done')} onPress={isTyping ? finishTyping : navigation.goBack} />}
      />
      <ToolWorkspace
        controls={<AnnotateControls documentId={documentId} pageSize={getDisplaySize(page)} annotator={annotator} />}
      >
        <Column isFlexible onLayout={handleLayout}>
          {viewport && (
            <AnnotationCanvas
              key={page.sourceIndex}
              {...position}
              source={source}
              page={page}
              viewport={viewport}
              annotator={annotator}
              pageStepper={pages.length > 1 && <PageStepper {...position} onPageIndexChange={showPage} />}
            />
          )}
        </Column>
      </ToolWorkspace>
    </>
  );
}

export function AnnotateScreen(props: ScreenProps<'Annotate'>): ReactElement {
  const { t } = useTranslation();
  const { documentId } = props.route.params;
  const document = useDocument(documentId);
  const source = useDocumentSource(document);
  const pagesLoad = useEditedPages(documentId);
  const annotationsLoad = useSavedAnnotations(source);
  useSwipeBackDisabled();
  return (
    <Screen>
      {pagesLoad.value && !annotationsLoad.hasFailed ? (
        <Workspace
          {...props}
          documentName={document.name}
          source={source}
          pages={pagesLoad.value}
          annotationsByPage={annotationsLoad.value}
        />
      ) : (
        <>
          <ScreenHeader title={t('editor.tools.Annotate')} subtitle={document.name} onBack={props.navigation.goBack} />
          <PagePlaceholder load={annotationsLoad.hasFailed ? annotationsLoad : pagesLoad} />
        </>
      )}
    </Screen>
  );
}
