import { NO_EDGES, type CellStyle, type TableCell } from '@/engine/convert/layout/model';

export const RULED_ROW: CellStyle = {
  padding: NO_EDGES,
  verticalAlignment: 'top',
  borders: { bottom: { width: 0.5, color: '#d0d7de' } },
};

/** Returns an empty cell across a whole row, which draws the row's rule or background once. */
export function createRowDecoration(style: CellStyle, columnCount: number): TableCell {
  return { blocks: [], style, columnIndex: 0, columnSpan: columnCount, rowSpan: 1 };
}
