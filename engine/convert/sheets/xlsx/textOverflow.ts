// Excel lets text run over empty cells, cuts it off at a full one, and shows a number that does not fit as "###".
// Here text runs over in the same way, but instead of anything being cut off, columns widen and then text wraps.
import type { TextShaper } from '@/engine/convert/layout/TextShaper';
import type { CellGrid, GridCell } from './CellGrid';

/** How far a cell's text may extend past each of its sides. */
export interface Overflow {
  left: number;
  right: number;
}

const NO_OVERFLOW: Overflow = { left: 0, right: 0 };
const MAX_WIDENED_WIDTH = 220;
/** Lines are broken by the widths of their words, which omit the kerning beside spaces. */
const KERNING_ALLOWANCE = 1;

function isMerged({ columnSpan, rowSpan }: GridCell): boolean {
  return columnSpan > 1 || rowSpan > 1;
}

/** Returns the cells that stop the text of their neighbours. */
export function listOccupiedCells(cells: GridCell[]): GridCell[] {
  return cells.filter((cell) => cell.spans.length > 0 || isMerged(cell));
}

export function getOverflow(grid: CellGrid, occupiedCells: GridCell[], index: number): Overflow {
  const [previous, cell, next] = [occupiedCells[index - 1], occupiedCells[index], occupiedCells[index + 1]];
  const { alignment, isWrapped, rotation } = cell.format;
  if (cell.isNumber || isWrapped || rotation !== 0 || isMerged(cell)) return NO_OVERFLOW;
  const left = grid.measureColumns(previous ? previous.columnPosition + previous.columnSpan : 0, cell.columnPosition);
  const right = grid.measureColumns(cell.columnPosition + 1, next?.columnPosition ?? grid.columns.length);
  if (alignment === 'center') return { left: Math.min(left, right), right: Math.min(left, right) };
  return alignment === 'right' ? { left, right: 0 } : { left: 0, right };
}

/** Widens the columns of `grid` in place. Returns how far the last text of a row would extend past the last column. */
export function widenColumns(grid: CellGrid, shaper: TextShaper): number {
  let trailingWidth = 0;
  grid.rowIndexes.forEach((_, rowPosition) => {
    const cells = listOccupiedCells(grid.listCells(rowPosition));
    cells.forEach(({ spans, format, isNumber, columnPosition, columnSpan }, index) => {
      if ((format.isWrapped && !isNumber) || format.rotation !== 0 || columnSpan > 1) return;
      const { left, right } = getOverflow(grid, cells, index);
      const { padding, borders, backgroundColor } = format.style;
      const textWidth = spans.reduce((total, { text, style }) => total + shaper.measureText(text, style), 0);
      const requiredWidth = textWidth + padding.left + padding.right + KERNING_ALLOWANCE - left - right;
      const column = grid.columns[columnPosition];
      const isStartAligned = !isNumber && (format.alignment ?? 'left') === 'left';
      if (index === cells.length - 1 && isStartAligned && (right > 0 || !(borders?.right ?? backgroundColor))) {
        trailingWidth = Math.max(trailingWidth, requiredWidth - column.width);
      } else {
        column.width = Math.max(column.width, Math.min(requiredWidth, MAX_WIDENED_WIDTH));
      }
    });
  });
  return trailingWidth;
}

/** Returns how far pictures and text boxes extend past the last column. */
export function measureDrawingOverflow(grid: CellGrid): number {
  return grid.sheet.drawings.reduce((overflow, { end }) => {
    const position = grid.columnIndexes.indexOf(end.columnIndex);
    return position < 0 ? overflow : Math.max(overflow, end.x - grid.measureColumns(position, grid.columns.length));
  }, 0);
}
