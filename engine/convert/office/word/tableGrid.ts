import type { Element } from 'domhandler';
import { clampNumber } from '@/domain/numbers';
import { getChild } from '@/engine/convert/xml';
import { listContentElements } from './contentElements';
import { isEnabled, readProperties, type Properties } from './properties';

export interface GridCell {
  element: Element;
  properties: Properties;
  rowIndex: number;
  rowSpan: number;
  columnIndex: number;
  columnSpan: number;
}

interface GridRow {
  properties: Properties;
  /** This row's exceptions to the table's properties. */
  tableProperties: Properties;
  cells: GridCell[];
}

export interface TableGrid {
  rows: GridRow[];
  columnCount: number;
}

const MAX_COLUMN_SPAN = 1000;
/** The bits of w:tblLook, which switch on the regions of a table style. */
const LOOK_FLAGS = {
  firstRow: 0x20,
  lastRow: 0x40,
  firstColumn: 0x80,
  lastColumn: 0x100,
  noHBand: 0x200,
  noVBand: 0x400,
};
const DEFAULT_LOOK = '04A0';

function listNamedContent(parent: Element, name: string): Element[] {
  return listContentElements(parent).filter((child) => child.name === name);
}

function parseColumnCount(value: string | undefined, min: number): number {
  return clampNumber(parseInt(value ?? '') || 0, min, MAX_COLUMN_SPAN);
}

/** Gives each cell its position, and merges the cells that continue the one above. */
export function readTableGrid(table: Element): TableGrid {
  const grid: TableGrid = { rows: [], columnCount: 0 };
  const lastCellByColumn: (GridCell | undefined)[] = [];
  for (const rowElement of listNamedContent(table, 'tr')) {
    const row: GridRow = {
      properties: readProperties(getChild(rowElement, 'trPr')),
      tableProperties: readProperties(getChild(rowElement, 'tblPrEx')),
      cells: [],
    };
    if (row.properties.del) continue;
    const rowIndex = grid.rows.push(row) - 1;
    let columnIndex = parseColumnCount(row.properties.gridBefore, 0);
    for (const element of listNamedContent(rowElement, 'tc')) {
      const properties = readProperties(getChild(element, 'tcPr'));
      const columnSpan = parseColumnCount(properties.gridSpan, 1);
      const above = lastCellByColumn[columnIndex];
      const isContinuation = properties.vMerge !== undefined && properties.vMerge !== 'restart';
      if (isContinuation && above && above.rowIndex + above.rowSpan === rowIndex) {
        above.rowSpan++;
      } else {
        const cell = { element, properties, rowIndex, rowSpan: 1, columnIndex, columnSpan };
        lastCellByColumn[columnIndex] = cell;
        row.cells.push(cell);
      }
      columnIndex += columnSpan;
    }
    grid.columnCount = Math.max(grid.columnCount, columnIndex);
  }
  return grid;
}

/** Returns the regions of the table's style that apply to `cell`, in rising priority. "" is the whole table. */
export function listStyleRegions(cell: GridCell, { rows, columnCount }: TableGrid, table: Properties): string[] {
  const hasLook = (name: keyof typeof LOOK_FLAGS): boolean =>
    isEnabled(table[`tblLook.${name}`] ?? `${parseInt(table.tblLook ?? DEFAULT_LOOK, 16) & LOOK_FLAGS[name]}`);
  const getBandName = (index: number, hasHeader: boolean, bandSize: string | undefined): string =>
    `band${(Math.floor((index - Number(hasHeader)) / (Number(bandSize) || 1)) % 2) + 1}`;
  const regions = [
    '',
    !hasLook('noVBand') && `${getBandName(cell.columnIndex, hasLook('firstColumn'), table.tblStyleColBandSize)}Vert`,
    !hasLook('noHBand') && `${getBandName(cell.rowIndex, hasLook('firstRow'), table.tblStyleRowBandSize)}Horz`,
    hasLook('firstColumn') && cell.columnIndex === 0 && 'firstCol',
    hasLook('lastColumn') && cell.columnIndex + cell.columnSpan === columnCount && 'lastCol',
    hasLook('firstRow') && cell.rowIndex === 0 && 'firstRow',
    hasLook('lastRow') && cell.rowIndex === rows.length - 1 && 'lastRow',
  ];
  return regions.filter((region) => region !== false);
}
