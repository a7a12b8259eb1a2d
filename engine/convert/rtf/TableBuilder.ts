import {
  BLACK,
  createEdges,
  type Block,
  type CellStyle,
  type Side,
  type Table,
  type TableCell,
} from '@/engine/convert/layout/model';
import { TWIPS_PER_POINT } from '@/engine/convert/office/units';
import type { HeaderTables } from './HeaderTables';
import { type RtfControl } from './parseRtf';

interface CellDefinition {
  style: CellStyle & Required<Pick<CellStyle, 'borders'>>;
  /** In twips. */
  rightEdge: number;
  mergesWith?: 'left' | 'above';
}

interface RowDefinition {
  cells: CellDefinition[];
  /** In twips. */
  leftEdge: number;
  isHeader: boolean;
}

const DEFAULT_CELL_TWIPS = 1440;
const MIN_BORDER_WIDTH = 0.5;
const CELL_PADDING = createEdges(1.5, 5);
const BORDER_SIDES = new Map(
  Object.entries({ clbrdrt: 'top', clbrdrr: 'right', clbrdrb: 'bottom', clbrdrl: 'left' } as const),
);
const BORDER_STYLE_CONTROL = /^brdr(s|th|db|dot|dash|hair)$/;

function createCellDefinition(): CellDefinition {
  return { style: { padding: CELL_PADDING, verticalAlignment: 'top', borders: {} }, rightEdge: 0 };
}

/** RTF has only rows, each with its own cell edges. Consecutive rows become one table on the union of their edges. */
export class TableBuilder {
  private rows: (RowDefinition & { contents: Block[][] })[] = [];
  private contents: Block[][] = [];
  private row: RowDefinition = { cells: [], leftEdge: 0, isHeader: false };
  private cell = createCellDefinition();
  private borderSide: Side | undefined;

  constructor(private readonly tables: HeaderTables) {}

  applyControl({ name, value = 0 }: RtfControl): void {
    const { row, cell } = this;
    if (name === 'trowd') this.row = { cells: [], leftEdge: 0, isHeader: false };
    else if (name === 'trleft') row.leftEdge = value;
    else if (name === 'trhdr') row.isHeader = true;
    else if (name === 'clmrg') cell.mergesWith = 'left';
    else if (name === 'clvmrg') cell.mergesWith = 'above';
    else if (name === 'clvertalc') cell.style.verticalAlignment = 'middle';
    else if (name === 'clvertalb') cell.style.verticalAlignment = 'bottom';
    else if (name === 'clcbpat') cell.style.backgroundColor = this.tables.getColor(value);
    else if (name === 'cellx') this.defineCell(value);
    else if (BORDER_SIDES.has(name)) this.borderSide = BORDER_SIDES.get(name);
    else if (this.borderSide) this.applyBorderControl(this.borderSide, name, value);
  }

  addCell(blocks: Block[]): void {
    this.contents.push(blocks);
  }

  endRow(): void {
    if (this.contents.length === 0) return;
    while (this.row.cells.length < this.contents.length) this.defineCell(-Infinity);
    this.rows.push({ ...this.row, cells: [...this.row.cells], contents: this.contents.splice(0) });
  }

  /** Returns the rows since the last call as a table, or null if there are none. */
  takeTable(): Table | null {
    this.endRow();
    const definitions = this.rows.splice(0);
    if (definitions.length === 0) return null;
    const edges = [
      ...new Set(definitions.flatMap(({ leftEdge, cells }) => [leftEdge, ...cells.map((cell) => cell.rightEdge)])),
    ];
    edges.sort((first, second) => first - second);
    const latestCells = new Map<number, TableCell>();
    const rows = definitions.map((row) => {
      const cells: TableCell[] = [];
      row.cells.forEach(({ style, rightEdge, mergesWith }, index) => {
        const columnIndex = edges.indexOf(row.cells[index - 1]?.rightEdge ?? row.leftEdge);
        const columnSpan = edges.indexOf(rightEdge) - columnIndex;
        const [leftCell, upperCell] = [cells.at(-1), latestCells.get(columnIndex)];
        if (mergesWith === 'left' && leftCell) leftCell.columnSpan += columnSpan;
        else if (mergesWith === 'above' && upperCell) upperCell.rowSpan++;
        else {
          cells.push({ blocks: row.contents[index] ?? [], style, columnIndex, columnSpan, rowSpan: 1 });
          latestCells.set(columnIndex, cells[cells.length - 1]);
        }
      });
      return { cells, isHeader: row.isHeader };
    });
    return {
      kind: 'table',
      rows,
      columnWidths: edges.slice(1).map((edge, index) => (edge - edges[index]) / TWIPS_PER_POINT),
    };
  }

  private defineCell(rightEdge: number): void {
    const leftEdge = this.row.cells.at(-1)?.rightEdge ?? this.row.leftEdge;
    this.row.cells.push({ ...this.cell, rightEdge: rightEdge > leftEdge ? rightEdge : leftEdge + DEFAULT_CELL_TWIPS });
    this.cell = createCellDefinition();
    this.borderSide = undefined;
  }

  private applyBorderControl(side: Side, name: string, value: number): void {
    const { borders } = this.cell.style;
    const border = borders[side];
    if (BORDER_STYLE_CONTROL.test(name)) borders[side] ??= { width: MIN_BORDER_WIDTH, color: BLACK };
    else if (border && name === 'brdrw') border.width = Math.max(MIN_BORDER_WIDTH, value / TWIPS_PER_POINT);
    else if (border && name === 'brdrcf') border.color = this.tables.getColor(value) ?? BLACK;
  }
}
