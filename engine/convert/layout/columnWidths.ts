// Automatic table layout, after CSS 2.1 section 17.5.2.2.
import { breakLines } from './lineBreaking';
import { NO_EDGES, resolveLength, type Block, type Box, type Paragraph, type Table, type TableCell } from './model';
import type { TextShaper } from './TextShaper';
import { splitIntoWords } from './words';

/** The width of content with every possible line break, and with none. */
export interface WidthRange {
  min: number;
  max: number;
}

interface ColumnConstraint extends WidthRange {
  /** The share of the table's width that a cell asks for, or 0. */
  fraction: number;
  /** A column with a declared width takes free space only if every column has one. */
  hasDeclaredWidth: boolean;
}

/** A longer word, such as a URL, is broken, and a wider image is shrunk, before a table is scaled down. */
const MAX_UNBROKEN_WIDTH = 120;
/** Margins and padding never leave a box less than this share of the available width. */
export const MIN_WIDTH_FRACTION = 0.25;

export function sumNumbers(numbers: number[]): number {
  return numbers.reduce((total, value) => total + value, 0);
}

function findMaxWidth(parts: { width: number }[]): number {
  return parts.reduce((widest, { width }) => Math.max(widest, width), 0);
}

export function measureParagraph({ inlines, style }: Paragraph, shaper: TextShaper): WidthRange {
  return {
    min: Math.min(MAX_UNBROKEN_WIDTH, findMaxWidth(splitIntoWords(inlines, shaper))),
    max: findMaxWidth(breakLines(inlines, style, Infinity, shaper)),
  };
}

function measureBox({ blocks, margin = NO_EDGES, padding = NO_EDGES, borders }: Box, shaper: TextShaper): WidthRange {
  const { min, max } = measureBlocks(blocks, shaper);
  const borderWidth = (borders?.left?.width ?? 0) + (borders?.right?.width ?? 0);
  const inset = margin.left + margin.right + padding.left + padding.right + borderWidth;
  const addInset = (width: number): number => Math.max(width + inset, inset / (1 - MIN_WIDTH_FRACTION));
  return { min: addInset(min), max: addInset(max) };
}

function measureBlock(block: Block, shaper: TextShaper): WidthRange {
  if (block.kind === 'paragraph') return measureParagraph(block, shaper);
  if (block.kind === 'box') return measureBox(block, shaper);
  if (block.kind !== 'table') return { min: 0, max: 0 };
  const columns = measureColumns(block, shaper);
  return { min: sumNumbers(columns.map(({ min }) => min)), max: sumNumbers(columns.map(({ max }) => max)) };
}

function measureBlocks(blocks: Block[], shaper: TextShaper): WidthRange {
  const range = { min: 0, max: 0 };
  for (const { min, max } of blocks.map((block) => measureBlock(block, shaper))) {
    range.min = Math.max(range.min, min);
    range.max = Math.max(range.max, max);
  }
  return range;
}

function widenColumns(columns: ColumnConstraint[], { blocks, style }: TableCell, shaper: TextShaper): void {
  const content = measureBlocks(blocks, shaper);
  if (typeof style.width === 'number') content.max = Math.max(content.min, style.width);
  for (const bound of ['min', 'max'] as const) {
    const spannedWidth = sumNumbers(columns.map((column) => column[bound]));
    const deficit = content[bound] + style.padding.left + style.padding.right - spannedWidth;
    if (deficit <= 0) continue;
    for (const column of columns)
      column[bound] += deficit * (spannedWidth ? column[bound] / spannedWidth : 1 / columns.length);
  }
  if (columns.length > 1 || style.width === undefined) return;
  columns[0].hasDeclaredWidth = true;
  if (typeof style.width === 'object') columns[0].fraction = Math.max(columns[0].fraction, style.width.fraction);
}

function measureColumns(table: Table, shaper: TextShaper): ColumnConstraint[] {
  const cells = Array.from(table.rows).flatMap((row) => row.cells);
  const columns: ColumnConstraint[] = [];
  for (const cell of cells.sort((first, second) => first.columnSpan - second.columnSpan)) {
    const endIndex = cell.columnIndex + cell.columnSpan;
    while (columns.length < endIndex) columns.push({ min: 0, max: 0, fraction: 0, hasDeclaredWidth: false });
    widenColumns(columns.slice(cell.columnIndex, endIndex), cell, shaper);
  }
  return columns.map((column) => ({ ...column, max: Math.max(column.min, column.max) }));
}

/** Moves each column from its minimum towards its maximum by the same fraction, until they total `width`. */
export function interpolateWidths(columns: WidthRange[], width: number): number[] {
  const totalMin = sumNumbers(columns.map(({ min }) => min));
  const totalMax = sumNumbers(columns.map(({ max }) => max));
  const fraction = width >= totalMax ? 1 : Math.max(0, (width - totalMin) / (totalMax - totalMin));
  return columns.map(({ min, max }) => min + (max - min) * fraction);
}

/** The result totals more than `availableWidth` if the columns' minimum widths do. */
export function computeColumnWidths(table: Table, availableWidth: number, shaper: TextShaper): number[] {
  const columns = measureColumns(table, shaper);
  const maxWidth = Math.min(availableWidth, resolveLength(table.width ?? availableWidth, availableWidth));
  const withFractions = interpolateWidths(
    columns.map(({ min, fraction }) => ({ min, max: Math.max(min, fraction * maxWidth) })),
    maxWidth,
  );
  const widths = interpolateWidths(
    columns.map(({ max, fraction }, index) => ({
      min: withFractions[index],
      max: fraction ? withFractions[index] : max,
    })),
    maxWidth,
  );
  if (table.width === undefined) return widths;

  const flexibleWidths = widths.map((width, index) => (columns[index].hasDeclaredWidth ? 0 : width));
  const weights = sumNumbers(flexibleWidths) > 0 ? flexibleWidths : widths;
  const growth = Math.max(0, maxWidth - sumNumbers(widths)) / (sumNumbers(weights) || 1);
  return widths.map((width, index) => width + weights[index] * growth);
}
