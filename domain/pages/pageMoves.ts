import type { ReorderEdit } from './edits';

/**
 * Returns the edit for dragging the page at `fromIndex` to `dropIndex`. If that page is among `selectedIndexes`,
 * the other selected pages gather around it.
 */
export function createDragEdit(fromIndex: number, dropIndex: number, selectedIndexes: number[]): ReorderEdit {
  const pageIndexes = selectedIndexes.includes(fromIndex) ? selectedIndexes : [fromIndex];
  const gapIndex = dropIndex > fromIndex ? dropIndex + 1 : dropIndex;
  const targetIndex = gapIndex - pageIndexes.filter((pageIndex) => pageIndex < gapIndex).length;
  return { type: 'reorder', pageIndexes, payload: { targetIndex } };
}
