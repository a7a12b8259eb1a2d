import type { Element } from 'domhandler';
import type { Size } from '@/domain/geometry';
import { createDocumentError } from '@/engine/convert/converter';
import { getChild, getChildren, getNumberAttribute, readXmlEntry } from '@/engine/convert/xml';
import { WHOLE_SHEET, parseRange, parseReference, type CellRange } from './cellRange';
import { isUncalculated, readCell, type Cell, type Workbook } from './cellValues';
import { readPrintSettings, type PrintSettings } from './printSettings';
import { readDrawings, type CellPosition, type Drawing, type DrawingEnvironment } from './readDrawings';
import { Relationships } from '@/engine/convert/Relationships';
import { isTrue } from './StyleSheet';

export interface Row {
  /** Sparse, by column index. */
  cells: (Cell | undefined)[];
  /** Zero if the row is hidden. */
  height: number | undefined;
}

export interface Worksheet {
  rows: Map<number, Row>;
  defaultRowHeight: number;
  /** In widths of a digit, by column index. Zero if the column is hidden. */
  columnWidths: Float32Array;
  merges: CellRange[];
  drawings: Drawing[];
  frozenRowCount: number;
  showsGridLines: boolean;
  print: PrintSettings;
}

const DEFAULT_ROW_HEIGHT = 15;
const DEFAULT_COLUMN_WIDTH = 9.14;
const DEFAULT_DIGIT_WIDTH = 5.6;

function readRow(row: Element, workbook: Workbook, { context }: DrawingEnvironment): Row {
  const cells: Row['cells'] = [];
  for (const cell of getChildren(row, 'c')) {
    cells[parseReference(cell.attribs.r ?? '').columnIndex ?? cells.length] = readCell(cell, workbook);
    if (isUncalculated(cell)) context.omissions.add('formulaResults');
  }
  return { cells, height: isTrue(row.attribs.hidden) ? 0 : getNumberAttribute(row, 'ht') };
}

function readColumnWidths(worksheet: Element): Float32Array {
  const defaultWidth =
    getNumberAttribute(getChild(worksheet, 'sheetFormatPr'), 'defaultColWidth') || DEFAULT_COLUMN_WIDTH;
  const widths = new Float32Array(WHOLE_SHEET.columns.last + 1).fill(defaultWidth);
  for (const column of getChildren(getChild(worksheet, 'cols'))) {
    const [min = 1, max = min, width = defaultWidth] = ['min', 'max', 'width'].map((name) =>
      getNumberAttribute(column, name),
    );
    widths.fill(isTrue(column.attribs.hidden) ? 0 : width, min - 1, max);
  }
  return widths;
}

/** Returns the distance between two positions, with columns as wide as in Excel's default font. */
function measureRange(
  { rows, defaultRowHeight, columnWidths }: Pick<Worksheet, 'rows' | 'defaultRowHeight' | 'columnWidths'>,
  start: CellPosition,
  end: CellPosition,
): Size {
  const digitCount = columnWidths
    .subarray(start.columnIndex, end.columnIndex)
    .reduce((total, width) => total + width, 0);
  let height = (end.rowIndex - start.rowIndex) * defaultRowHeight + end.y - start.y;
  for (const [rowIndex, row] of rows) {
    if (rowIndex >= start.rowIndex && rowIndex < end.rowIndex)
      height += (row.height ?? defaultRowHeight) - defaultRowHeight;
  }
  return { width: digitCount * DEFAULT_DIGIT_WIDTH + end.x - start.x, height };
}

function addHyperlinks(worksheet: Element, rows: Map<number, Row>, relationships: Relationships): void {
  for (const hyperlink of getChildren(getChild(worksheet, 'hyperlinks'))) {
    const { ref = '', location = '' } = hyperlink.attribs;
    const range = parseRange(ref);
    const cell = rows.get(range.rows.first)?.cells[range.columns.first];
    // A link within the workbook opens the first page of its sheet.
    const link =
      relationships.getTarget(hyperlink) || `#${location.replace(/^'|'?![^!]*$/g, '').replaceAll("''", "'")}`;
    if (cell) cell.spans = cell.spans.map((span) => ({ ...span, style: { ...span.style, link } }));
  }
}

export async function readWorksheet(
  path: string,
  workbook: Workbook,
  environment: DrawingEnvironment,
): Promise<Worksheet> {
  const rows = new Map<number, Row>();
  let rowNumber = 0;
  const addRow = (row: Element): void => {
    rowNumber = getNumberAttribute(row, 'r') ?? rowNumber + 1;
    rows.set(rowNumber - 1, readRow(row, workbook, environment));
  };
  const root = readXmlEntry(environment.archive, path, new Map([['row', addRow]]));
  if (!root) throw createDocumentError(`worksheet "${path}" is missing`);
  const relationships = new Relationships(environment.archive, path);
  addHyperlinks(root, rows, relationships);
  // Table styles and conditional formats are not applied.
  if (getChild(root, 'tableParts', 'tablePart') ?? getChild(root, 'conditionalFormatting'))
    environment.context.omissions.add('layout');
  // Excel draws a comment as a shape, and also writes a comments part for threaded comments.
  if (getChild(root, 'oleObjects') ?? relationships.findTargetByType('comments')) {
    environment.context.omissions.add('embeddedObjects');
  }

  const view = getChild(root, 'sheetViews', 'sheetView');
  const pane = getChild(view, 'pane');
  const geometry = {
    rows,
    defaultRowHeight: getNumberAttribute(getChild(root, 'sheetFormatPr'), 'defaultRowHeight') || DEFAULT_ROW_HEIGHT,
    columnWidths: readColumnWidths(root),
  };
  return {
    ...geometry,
    merges: getChildren(getChild(root, 'mergeCells')).map(({ attribs }) => parseRange(attribs.ref)),
    drawings: await readDrawings(relationships.getTarget(getChild(root, 'drawing')), environment, (start, end) =>
      measureRange(geometry, start, end),
    ),
    frozenRowCount: pane?.attribs.state?.startsWith('frozen') ? (getNumberAttribute(pane, 'ySplit') ?? 0) : 0,
    showsGridLines: isTrue(view?.attribs.showGridLines ?? '1'),
    print: readPrintSettings(root),
  };
}
