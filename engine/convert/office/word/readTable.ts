import type { Element } from 'domhandler';
import { sumNumbers } from '@/engine/convert/layout/columnWidths';
import {
  NO_EDGES,
  SIDES,
  createEdges,
  type Alignment,
  type Block,
  type Borders,
  type CellStyle,
  type Length,
  type Side,
  type Table,
  type TableCell,
  type VerticalAlignment,
} from '@/engine/convert/layout/model';
import { getChild, getChildren, getPrefixedAttribute } from '@/engine/convert/xml';
import { listContentElements } from './contentElements';
import { getBorder, getShading, isEnabled, parseTwips, readProperties, type Properties } from './properties';
import type { Story } from './Story';
import type { PropertiesName } from './Styles';
import { listStyleRegions, readTableGrid, type GridCell, type TableGrid } from './tableGrid';

const ALIGNMENTS: Partial<Record<string, Alignment>> = { center: 'center', right: 'right', end: 'right' };
const VERTICAL_ALIGNMENTS: Partial<Record<string, VerticalAlignment>> = { center: 'middle', bottom: 'bottom' };
const DEFAULT_CELL_MARGINS = createEdges(0, 5.4);
/** A width of type "pct" is in fiftieths of a percent, unless it has a percent sign. */
const PERCENTAGE_UNITS = 5000;
/** Libraries that generate Word files write a nominal grid, and leave the widths to Word. */
const MIN_MEAN_COLUMN_WIDTH = 8;
/** The share of a page margin into which a table may extend before it is scaled down. */
const MAX_OVERHANG_FRACTION = 0.8;
const WORD_2013_COMPATIBILITY_MODE = 15;

function getPreferredWidth(properties: Properties, key: string): Length | undefined {
  const value = properties[`${key}.w`];
  if (!value || !parseFloat(value) || properties[`${key}.type`] === 'auto') return undefined;
  if (properties[`${key}.type`] !== 'pct') return parseTwips(value);
  return { fraction: parseFloat(value) / (value.endsWith('%') ? 100 : PERCENTAGE_UNITS) };
}

function getCellMargin(side: Side, table: Properties, cell: Properties = {}): number {
  return parseTwips(cell[`tcMar.${side}.w`] ?? table[`tblCellMar.${side}.w`]) ?? DEFAULT_CELL_MARGINS[side];
}

/** Returns the name of the table border that runs along one side of `cell`. */
function getTableBorderName(side: Side, cell: GridCell, { rows, columnCount }: TableGrid): string {
  const isOuterEdge = {
    top: cell.rowIndex === 0,
    bottom: cell.rowIndex + cell.rowSpan === rows.length,
    left: cell.columnIndex === 0,
    right: cell.columnIndex + cell.columnSpan === columnCount,
  }[side];
  if (isOuterEdge) return side;
  return side === 'top' || side === 'bottom' ? 'insideH' : 'insideV';
}

function createCellStyle(properties: Properties, cell: GridCell, grid: TableGrid, table: Properties): CellStyle {
  const borders: Borders = {};
  const padding = createEdges(0);
  for (const side of SIDES) {
    borders[side] = properties[`tcBorders.${side}`]
      ? getBorder(properties, `tcBorders.${side}`)
      : getBorder(table, `tblBorders.${getTableBorderName(side, cell, grid)}`);
    padding[side] = getCellMargin(side, table, properties);
  }
  padding.top += borders.top?.width ?? 0;
  return {
    borders,
    padding,
    backgroundColor: getShading(properties) ?? getShading(table),
    verticalAlignment: VERTICAL_ALIGNMENTS[properties.vAlign ?? ''] ?? 'top',
    width: getPreferredWidth(properties, 'tcW'),
  };
}

function readCell(cell: GridCell, grid: TableGrid, table: Properties, story: Story): TableCell {
  const regions = listStyleRegions(cell, grid, table);
  const getStyled = (name: PropertiesName): Properties =>
    Object.assign(
      {},
      ...regions.map((region) => story.wordDocument.styles.getProperties(table.tblStyle, name, region)),
    );
  const style = createCellStyle({ ...getStyled('tcPr'), ...cell.properties }, cell, grid, table);
  const blocks = story.readBlocks(listContentElements(cell.element), {
    ...story,
    pageSetup: undefined,
    tableFormatting: { paragraph: getStyled('pPr'), run: getStyled('rPr') },
    backgroundColor: style.backgroundColor ?? story.backgroundColor,
  });
  const { columnIndex, columnSpan, rowSpan } = cell;
  return { blocks: blocks.filter(({ kind }) => kind !== 'pageBreak'), style, columnIndex, columnSpan, rowSpan };
}

function readColumnWidths(element: Element, { columnCount }: TableGrid): number[] | undefined {
  const widths = getChildren(getChild(element, 'tblGrid'), 'gridCol').map(
    (column) => parseTwips(getPrefixedAttribute(column, 'w')) ?? 0,
  );
  return widths.length >= columnCount && sumNumbers(widths) >= columnCount * MIN_MEAN_COLUMN_WIDTH ? widths : undefined;
}

/** Before Word 2013, the indent positions the text of the first cell, not its edge. */
function getIndent(properties: Properties, { wordDocument, tableFormatting }: Story): number {
  const isEdgeIndented = tableFormatting || wordDocument.compatibilityMode >= WORD_2013_COMPATIBILITY_MODE;
  return (parseTwips(properties['tblInd.w']) ?? 0) - (isEdgeIndented ? 0 : getCellMargin('left', properties));
}

export function readTable(element: Element, story: Story): Block[] {
  const direct = readProperties(getChild(element, 'tblPr'));
  const properties = { ...story.wordDocument.styles.getProperties(direct.tblStyle, 'tblPr'), ...direct };
  const grid = readTableGrid(element);
  if (grid.columnCount === 0) return [];
  const alignment = ALIGNMENTS[properties.jc ?? ''] ?? 'left';
  const table: Table = {
    kind: 'table',
    columnWidths: readColumnWidths(element, grid),
    width: getPreferredWidth(properties, 'tblW'),
    alignment,
    keepsBlankPages: true,
    rows: grid.rows.map((row, rowIndex) => ({
      cells: row.cells.map((cell) => readCell(cell, grid, { ...properties, ...row.tableProperties }, story)),
      minHeight: parseTwips(row.properties.trHeight),
      isHeader: [row, grid.rows[rowIndex - 1] ?? row].every((candidate) => isEnabled(candidate.properties.tblHeader)),
    })),
  };
  const pageMargin = (table.columnWidths && story.pageSetup?.margin) ?? NO_EDGES;
  const left = alignment === 'left' ? getIndent(properties, story) : -pageMargin.left * MAX_OVERHANG_FRACTION;
  const right = { left: -pageMargin.right * MAX_OVERHANG_FRACTION, center: left, right: 0 }[alignment];
  return [{ kind: 'box', blocks: [table], margin: { ...NO_EDGES, left, right } }];
}
