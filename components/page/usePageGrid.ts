import { useWindowDimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '@/constants/layout';
import type { Size } from '@/domain/geometry';
import { useLayout } from '@/hooks/useLayout';

export interface PageGrid {
  columnCount: number;
  /** Between the screen's edge and the outer cells. */
  sidePadding: number;
  cellSize: Size;
  /** The box within a cell that its page is fitted into. */
  pageBounds: Size;
}

/** Around a page within its cell: room for the selection ring, and half the gap to the next page. */
export const CELL_PADDING = 7;

const PHONE_COLUMN_COUNT = 3;
const WIDE_CELL_WIDTH = 150;
const MIN_ASPECT_RATIO = 0.5;
const MAX_ASPECT_RATIO = Math.SQRT2;
const NUMBER_HEIGHT = 22;

function getCellAspectRatio(pageSizes: Size[]): number {
  const tallestRatio = pageSizes.reduce(
    (ratio, { width, height }) => Math.max(ratio, height / width),
    MIN_ASPECT_RATIO,
  );
  return Math.min(tallestRatio, MAX_ASPECT_RATIO);
}

/** With `pageSizes`, the cells are only as tall as those pages need. */
export function usePageGrid(pageSizes?: Size[]): PageGrid {
  const { contentWidth, gutter, hasLargeText } = useLayout();
  const { fontScale } = useWindowDimensions();
  const sidePadding = gutter - 3;
  const gridWidth = contentWidth - 2 * sidePadding;
  const columnCount = Math.max(PHONE_COLUMN_COUNT, Math.round(gridWidth / WIDE_CELL_WIDTH)) - (hasLargeText ? 1 : 0);
  const cellWidth = gridWidth / columnCount;
  const pageWidth = cellWidth - 2 * CELL_PADDING;
  const aspectRatio = pageSizes ? getCellAspectRatio(pageSizes) : MAX_ASPECT_RATIO;
  const pageBounds = { width: pageWidth, height: Math.round(pageWidth * aspectRatio) };
  const numberHeight = Math.ceil(NUMBER_HEIGHT * Math.min(fontScale, MAX_BAR_FONT_SCALE));
  const cellSize = { width: cellWidth, height: pageBounds.height + 2 * CELL_PADDING + numberHeight };
  return { columnCount, sidePadding, cellSize, pageBounds };
}
