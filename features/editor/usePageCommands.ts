import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/overlay/overlayStore';
import { runWithProgress } from '@/components/overlay/ProgressSheet';
import { usePagePrompt } from '@/components/page/usePagePrompt';
import type { LibraryDocument } from '@/domain/document';
import { formatPageRange, type PageRange } from '@/domain/pages/pageRanges';
import { useAppNavigation } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useDocumentAccess } from '@/hooks/useDocumentAccess';
import { useEditAdder } from '@/hooks/useEditSession';
import { useRewriteConsent } from '@/hooks/useRewriteConsent';
import { useServices } from '@/hooks/useServices';
import { extractPages, splitDocument } from '@/services/editSession/editedOutputs';
import { chooseSplitRule } from './SplitSheet';

type CommandName = 'rotatePages' | 'cropPages' | 'movePages' | 'deletePages' | 'extractPages' | 'splitAtPages';

/** Each takes ascending indexes into the displayed pages. */
export type PageCommands = Record<CommandName, (pageIndexes: number[]) => void>;

export function usePageCommands(document: LibraryDocument, pageCount: number): PageCommands {
  const { t } = useTranslation();
  const services = useServices();
  const addEdit = useEditAdder(document.id);
  const navigation = useAppNavigation();
  const requestConsent = useRewriteConsent();
  const promptPageIndex = usePagePrompt();
  const { unlockDocument } = useDocumentAccess();
  const { id: documentId, name } = document;

  const [openDocument] = useAction(async (other: LibraryDocument) => {
    if (await unlockDocument(other)) navigation.push('Editor', { documentId: other.id });
  });

  const [startExtraction] = useAction(async (pageIndexes: number[]) => {
    if (!(await requestConsent(document))) return;
    const extract = await runWithProgress(t('editor.extracting'), ({ signal }) =>
      extractPages(services, documentId, { pageIndexes, name: t('editor.extractName', { name }), signal }),
    );
    const action = { label: t('actions.open'), onPress: () => openDocument(extract) };
    showSnackbar({ message: t('split.done', { count: 1 }), action });
  });

  const [startSplit] = useAction(async (pageIndexes: number[]) => {
    const rule = await chooseSplitRule(pageCount, pageIndexes);
    if (!rule || !(await requestConsent(document))) return;
    const getPartName = (range: PageRange): string => t('split.partName', { name, range: formatPageRange(range) });
    const parts = await runWithProgress(t('split.running'), ({ signal, updateProgress }) =>
      splitDocument(services, documentId, {
        rule,
        getPartName,
        signal,
        onProgress: ({ completedCount, totalCount }) => updateProgress({ fraction: completedCount / totalCount }),
      }),
    );
    const action = { label: t('split.showFiles'), onPress: () => navigation.popTo('Tabs', { screen: 'Files' }) };
    showSnackbar({ message: t('split.done', { count: parts.length }), action });
  });

  const [startMove] = useAction(async (pageIndexes: number[]) => {
    const targetIndex = await promptPageIndex({
      title: t('editor.moveTitle', { count: pageIndexes.length }),
      label: t('editor.movePosition'),
      submitLabel: t('editor.moveSubmit'),
      maxPageNumber: pageCount - pageIndexes.length + 1,
    });
    if (targetIndex !== undefined) addEdit({ type: 'reorder', pageIndexes, payload: { targetIndex } });
  });

  return {
    rotatePages: (pageIndexes) => addEdit({ type: 'rotate', pageIndexes, payload: { degrees: 90 } }),
    deletePages: (pageIndexes) => addEdit({ type: 'delete', pageIndexes, payload: null }),
    cropPages: (pageIndexes) => navigation.navigate('Crop', { documentId, pageIndexes }),
    movePages: startMove,
    extractPages: startExtraction,
    splitAtPages: startSplit,
  };
}
