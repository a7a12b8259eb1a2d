import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InlineBanner } from '@/components/InlineBanner';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ErrorView } from '@/components/StatusView';
import { SPACING } from '@/constants/theme';
import { useAppNavigation, type PageTool, type RouteName, type ScreenProps } from '@/hooks/navigation';
import { useDocument } from '@/hooks/useDocument';
import { useEditedPages } from '@/hooks/useEditSession';
import { useLayout } from '@/hooks/useLayout';
import { useShortcut } from '@/hooks/useShortcut';
import { DockedToolbar } from './DockedToolbar';
import { showActionMenu, type EditorAction } from './editorAction';
import { EditorHeader } from './EditorHeader';
import { EditorPageGrid } from './EditorPageGrid';
import { FLOATING_TOOLBARS_HEIGHT, FloatingToolbars } from './FloatingToolbars';
import { LeaveGuard } from './LeaveGuard';
import { SelectionControls } from './SelectionControls';
import { ShortcutBar } from './ShortcutBar';
import { useBackButton } from './useBackButton';
import { usePageActions } from './usePageActions';
import { usePageCommands } from './usePageCommands';
import { usePageSelection } from './usePageSelection';
import { useToolActions } from './useToolActions';

interface EditorPaneProps {
  documentId: string;
  /** The tool whose panel is open beside the pane. */
  activeRoute?: RouteName;
  /** The page tool that the user chose in Tools. */
  initialTool?: PageTool;
}

export function EditorPane({ documentId, activeRoute, initialTool }: EditorPaneProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasSidebar, gutter, bottomInset } = useLayout();
  const document = useDocument(documentId);
  const { value: pages, hasFailed, error, retryLoad } = useEditedPages(documentId);
  const pageCount = pages?.length ?? document.pageCount;
  const selection = usePageSelection(pages ?? [], document.fileName);
  const [hintedTool, setHintedTool] = useState(initialTool === 'split' && pageCount > 1 ? undefined : initialTool);
  const isSelecting = selection.pageIndexes.length > 0 || ![undefined, 'reorder', 'split'].includes(hintedTool);

  const commands = usePageCommands(document, pageCount);
  const getPageActions = usePageActions(commands, pageCount, () => selection.selectPages([]));
  const pageActions = getPageActions(selection.pageIndexes);
  const [compressAction, ...otherToolActions] = useToolActions(documentId, activeRoute);
  const createMoveAction = (pageIndexes: number[]): EditorAction => ({
    label: t('editor.move'),
    icon: ArrowDownUp,
    disabled: pageIndexes.length === 0 || pageIndexes.length === pageCount,
    onPress: () => commands.movePages(pageIndexes),
  });

  const openReader = (pageIndex?: number): void => navigation.navigate('Reader', { documentId, pageIndex });
  const selectAll = (): void => selection.selectPages([...(pages ?? []).keys()]);
  function endSelection(): void {
    selection.selectPages([]);
    setHintedTool(undefined);
  }
  function showPageMenu(pageIndex: number): void {
    const pageIndexes = selection.pageIndexes.includes(pageIndex) ? selection.pageIndexes : [pageIndex];
    selection.selectPages(pageIndexes);
    const actions = [createMoveAction(pageIndexes), ...Object.values(getPageActions(pageIndexes))];
    void showActionMenu(t('editor.selectedCount', { count: pageIndexes.length }), actions);
  }

  const openInitialTool = useEffectEvent(() => {
    if (initialTool === 'split' && pageCount > 1) commands.splitAtPages([]);
  });
  useEffect(() => openInitialTool(), []);
  useShortcut('compress', compressAction.onPress);
  useShortcut('selectAll', selectAll);
  useShortcut('escape', endSelection);
  useBackButton(selection.pageIndexes.length > 0, endSelection);
  useShortcut('delete', () => !pageActions.delete.disabled && pageActions.delete.onPress());

  const selectionControls = isSelecting && (
    <SelectionControls
      selectedCount={selection.pageIndexes.length}
      pageCount={pageCount}
      onSelectAll={selectAll}
      onClose={endSelection}
    />
  );
  const header = (
    <EditorHeader
      document={document}
      pageCount={pageCount}
      pageActions={[pageActions.split, createMoveAction(selection.pageIndexes)]}
      onRead={() => openReader(selection.pageIndexes.at(0))}
      onBack={() => (activeRoute ? navigation.popToTop() : navigation.goBack())}
    />
  );

  if (hasFailed) {
    return (
      <Screen>
        {header}
        <ScreenScrollView>
          <ErrorView error={error} onRetry={retryLoad} />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen>
      {header}
      {hasSidebar && (
        <DockedToolbar
          actions={isSelecting ? Object.values(pageActions) : [compressAction, ...otherToolActions]}
          trailing={selectionControls}
        />
      )}
      {hintedTool && (
        <View style={{ marginHorizontal: gutter, marginTop: SPACING.sm }}>
          <InlineBanner tone="brand" message={t(`editor.hints.${hintedTool}`)} />
        </View>
      )}
      <EditorPageGrid
        document={document}
        pages={pages}
        selection={selection}
        isSelecting={isSelecting}
        bottomClearance={bottomInset + (hasSidebar ? 0 : FLOATING_TOOLBARS_HEIGHT + SPACING.sm)}
        onPageOpen={openReader}
        onMenuRequest={showPageMenu}
      />
      {hasSidebar ? (
        <ShortcutBar />
      ) : (
        <FloatingToolbars
          documentId={documentId}
          primaryAction={compressAction}
          selectionControls={selectionControls}
          actions={isSelecting ? Object.values(pageActions) : otherToolActions}
        />
      )}
    </Screen>
  );
}

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const { documentId, tool } = route.params;
  return (
    <>
      <LeaveGuard documentId={documentId} />
      <EditorPane key={documentId} documentId={documentId} initialTool={tool} />
    </>
  );
}
