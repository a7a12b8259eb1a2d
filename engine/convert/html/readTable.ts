import type { Element } from 'domhandler';
import { clampNumber } from '@/domain/numbers';
import {
  NO_EDGES,
  type Block,
  type Box,
  type Table,
  type TableCell,
  type TableRow,
} from '@/engine/convert/layout/model';
import { getNumberAttribute } from '@/engine/convert/xml';
import { getBorders, getBoxAlignment, getCellStyle, getWidth } from './boxStyle';
import type { ComputedStyle } from './computedStyle';

export interface StyledElement {
  element: Element;
  style: ComputedStyle;
  parentStyle: ComputedStyle;
}

export interface ContentReader {
  /** Leaves out the elements that are not displayed. */
  listChildren(parent: StyledElement): StyledElement[];
  readContent(parent: StyledElement): Block[];
}

/** The limit in the HTML standard. */
const MAX_SPAN = 1000;
const FLEX_GAP = 8;

function getSpan(element: Element, attribute: string): number {
  return clampNumber(Math.trunc(getNumberAttribute(element, attribute) ?? 1), 1, MAX_SPAN);
}

function readRowGroup(rows: StyledElement[], reader: ContentReader, backdrop: string): TableRow[] {
  /** For each column, the index of the first row that no cell above covers. */
  const firstFreeRowIndexes: number[] = [];
  return rows.map((row, rowIndex) => {
    const rowBorders = getBorders(row.style);
    const isCovered = (columnIndex: number): boolean => firstFreeRowIndexes[columnIndex] > rowIndex;
    let nextColumnIndex = 0;
    const cells = reader.listChildren(row).map((cell): TableCell => {
      while (isCovered(nextColumnIndex)) nextColumnIndex++;
      const columnIndex = nextColumnIndex;
      const endIndex = columnIndex + getSpan(cell.element, 'colspan');
      const rowSpan = Math.min(getSpan(cell.element, 'rowspan'), rows.length - rowIndex);
      // A span stops at a column that a cell above covers, where a browser would draw one over the other.
      while (nextColumnIndex < endIndex && !isCovered(nextColumnIndex)) {
        firstFreeRowIndexes[nextColumnIndex++] = rowIndex + rowSpan;
      }
      const columnSpan = nextColumnIndex - columnIndex;

      const style = getCellStyle(cell.style);
      style.borders = { top: rowBorders?.top, bottom: rowBorders?.bottom, ...style.borders };
      // A cell also paints the background of its row, row group and table.
      if (cell.style.backdrop !== backdrop) style.backgroundColor = cell.style.backdrop;
      return { blocks: reader.readContent(cell), style, columnIndex, columnSpan, rowSpan };
    });
    return { cells };
  });
}

function addOuterBorders(rows: TableRow[], style: ComputedStyle): void {
  const { top, right, bottom, left } = getBorders(style) ?? {};
  rows.forEach(({ cells }, rowIndex) => {
    for (const cell of cells) {
      const borders = (cell.style.borders ??= {});
      if (rowIndex === 0) borders.top ??= top;
      if (rowIndex + cell.rowSpan === rows.length) borders.bottom ??= bottom;
      if (cell.columnIndex === 0) borders.left ??= left;
      if (cell === cells.at(-1)) borders.right ??= right;
    }
  });
}

/** Returns the captions and the table. */
export function readTable(table: StyledElement, reader: ContentReader): Block[] {
  const { backdrop } = table.parentStyle;
  const children = reader.listChildren(table);
  const readGroups = (name: string): TableRow[] =>
    children
      .filter(({ element }) => element.name === name)
      .flatMap((group) => readRowGroup(reader.listChildren(group), reader, backdrop));
  const ungroupedRows = children.filter(({ element }) => element.name === 'tr');
  const rows = [
    ...readGroups('thead').map((row) => ({ ...row, isHeader: true })),
    ...readRowGroup(ungroupedRows, reader, backdrop),
    ...readGroups('tbody'),
    ...readGroups('tfoot'),
  ];
  addOuterBorders(rows, table.style);
  return [
    ...children.filter(({ element }) => element.name === 'caption').flatMap((caption) => reader.readContent(caption)),
    { kind: 'table', rows, width: getWidth(table.style), alignment: getBoxAlignment(table.style) },
  ];
}

/** Approximates a flex row or a grid: `boxes` fill rows of `columnCount` cells. */
export function arrangeInColumns(boxes: Box[], columnCount: number): Table {
  const rows: TableRow[] = [];
  boxes.forEach(({ width, ...box }, index) => {
    const columnIndex = index % columnCount;
    if (columnIndex === 0) rows.push({ cells: [] });
    const padding = { ...NO_EDGES, left: columnIndex === 0 ? 0 : FLEX_GAP, top: rows.length === 1 ? 0 : FLEX_GAP };
    const style = { padding, width, verticalAlignment: 'top' } as const;
    rows[rows.length - 1].cells.push({ blocks: [box], style, columnIndex, columnSpan: 1, rowSpan: 1 });
  });
  return { kind: 'table', rows, width: { fraction: 1 } };
}
