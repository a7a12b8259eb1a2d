import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { SKELETON_PAGE_SIZE } from '@/components/page/PagePlaceholder';
import { usePageGrid } from '@/components/page/usePageGrid';
import { DragController } from '@/components/reorder/DragController';
import { ReorderableList } from '@/components/reorder/ReorderableList';
import type { Move } from '@/components/reorder/slots';
import type { LibraryDocument } from '@/domain/document';
import { createEditedPages, type EditedPage } from '@/domain/pages/editedPage';
import { createDragEdit } from '@/domain/pages/pageMoves';
import { useDocumentSource } from '@/hooks/useDocument';
import { useEditAdder } from '@/hooks/useEditSession';
import { useServices } from '@/hooks/useServices';
import { EditorPageTile, LiftedPage, PageDropSlot } from './EditorPageTile';
import { useDoubleTap } from './useDoubleTap';
import type { Selection } from './usePageSelection';

interface EditorPageGridProps {
  document: LibraryDocument;
  /** Undefined while the page sizes load. */
  pages: EditedPage[] | undefined;
  selection: Selection;
  isSelecting: boolean;
  bottomClearance: number;
  onPageOpen: (pageIndex: number) => void;
  onMenuRequest: (pageIndex: number) => void;
}

function getPageKey(page: EditedPage): string {
  return `${page.sourceIndex}`;
}

export function EditorPageGrid(props: EditorPageGridProps): ReactElement {
  const { document, pages, selection, isSelecting, bottomClearance, onPageOpen, onMenuRequest } = props;
  const { hardwareKeyboard } = useServices();
  const addEdit = useEditAdder(document.id);
  const source = useDocumentSource(document);
  const isFocused = useIsFocused();
  const grid = usePageGrid();
  const [controller] = useState(() => new DragController());
  const recordTap = useDoubleTap(onPageOpen);
  // Skeletons fill the same list, so it keeps its scroll position while a newly saved file loads.
  const items = useMemo(
    () => pages ?? createEditedPages(Array(document.pageCount).fill(SKELETON_PAGE_SIZE)),
    [pages, document.pageCount],
  );
  const selectedIndexes = new Set(selection.pageIndexes);
  const sharedProps = { source, pageCount: items.length };

  const movePage = useLatestCallback(({ fromIndex, targetIndex }: Move) => {
    if (pages) addEdit(createDragEdit(fromIndex, targetIndex, selection.pageIndexes));
  });
  const handlePress = useLatestCallback((pageIndex: number) => {
    if (!pages || controller.isDragging()) return;
    if (hardwareKeyboard?.getModifierKeys().extendsRange) return selection.extendToPage(pageIndex);
    // Selecting does not wait for a possible second tap: that one toggles the page back.
    selection.togglePage(pageIndex);
    recordTap(pageIndex);
  });
  const handleMenuRequest = useLatestCallback((pageIndex: number) => {
    if (!controller.isDragging()) onMenuRequest(pageIndex);
  });

  return (
    <ReorderableList
      isCovered={!isFocused}
      items={items}
      getKey={getPageKey}
      grid={grid}
      controller={controller}
      bottomClearance={bottomClearance}
      onMove={movePage}
      renderItem={(page, pageIndex, slotIndex) => (
        <EditorPageTile
          {...sharedProps}
          page={page}
          pageIndex={pageIndex}
          pageNumber={slotIndex + 1}
          isLoading={!pages}
          isSelecting={isSelecting}
          isSelected={selectedIndexes.has(pageIndex)}
          onPress={handlePress}
          onMenuRequest={handleMenuRequest}
          onMove={movePage}
        />
      )}
      renderLiftedItem={(page, { fromIndex }) => (
        <LiftedPage
          {...sharedProps}
          page={page}
          pageIndex={fromIndex}
          movedCount={selectedIndexes.has(fromIndex) ? selectedIndexes.size : 1}
        />
      )}
      renderDropSlot={(page, slotIndex) => <PageDropSlot page={page} pageNumber={slotIndex + 1} />}
    />
  );
}
