import { clampNumber } from '@/domain/numbers';
import { Archive } from '@/engine/convert/archive';
import type { Converter } from '@/engine/convert/converter';
import { layOutBlocks } from '@/engine/convert/layout/blockLayout';
import { Canvas } from '@/engine/convert/layout/Canvas';
import {
  createTextSpan,
  getContentSize,
  type PageSetup,
  type Section,
  type Table,
  type TextSpan,
} from '@/engine/convert/layout/model';
import { renderDocument } from '@/engine/convert/layout/renderDocument';
import { TextShaper } from '@/engine/convert/layout/TextShaper';
import { sumWidths } from '@/engine/convert/layout/words';
import { MIN_SCALE, chooseOrientation, splitIntoBands } from '@/engine/convert/sheets/pageFitting';
import { createPdf } from '@/engine/pdf/PdfFile';
import { CellGrid } from './CellGrid';
import type { CellRange } from './cellRange';
import { createSheetTable } from './createSheetTable';
import { findRepeatedRows, getPrintedGrid } from './printedGrid';
import { MARGIN_FONT, createMarginBlocks } from './printSettings';
import { readWorkbook, type Sheet } from './readWorkbook';
import { measureDrawingOverflow, widenColumns } from './textOverflow';

/** The room past the last column that overflowing text gets even on a full page. */
const MIN_TRAILING_WIDTH = 60;
/** "Fit to one page" is followed down to this scale. */
const MIN_FITTED_SCALE = 0.3;
/** Any sheet shrinks this far rather than put its last few rows on a second page. */
const MIN_UNREQUESTED_SCALE = 0.9;
const MAX_FITTED_ROW_COUNT = 300;

function* listSheetSpans(sheets: Sheet[]): Generator<TextSpan> {
  for (const { name, rows, drawings, print } of sheets) {
    const shapeTexts = drawings.map(({ content }) => (typeof content === 'string' ? content : ''));
    const marginText = [print.header, print.footer, ...shapeTexts].join('');
    if (marginText) yield createTextSpan(marginText + name, MARGIN_FONT);
    for (const { cells } of rows.values()) yield* cells.flatMap((cell) => cell?.spans ?? []);
  }
}

function fitOnOnePage(table: Table, setup: PageSetup, minScale: number, shaper: TextShaper): Table {
  const pageHeight = getContentSize(setup).height;
  const height = layOutBlocks(
    [table],
    new Canvas(shaper, pageHeight, false),
    { x: 0, width: Number.MAX_SAFE_INTEGER },
    0,
  );
  const scale = Math.min(1, pageHeight / (height + 1));
  return scale >= minScale ? { ...table, maxScale: scale * (table.maxScale ?? 1) } : table;
}

function createSections(sheet: Sheet, area: CellRange, digitWidth: number, shaper: TextShaper): Section[] {
  const { name, print } = sheet;
  const printedGrid = getPrintedGrid(sheet, area);
  const { rowIndexes, columnIndexes } = printedGrid;
  if (columnIndexes.length === 0) return [];
  const columns = columnIndexes.map((index) => ({ index, width: sheet.columnWidths[index] * digitWidth }));
  const grid = new CellGrid(sheet, rowIndexes, columns);
  const overflowWidth = widenColumns(grid, shaper);
  const setup = print.fitsOnOnePage
    ? print.pageSetup
    : chooseOrientation(print.pageSetup, sumWidths(columns) * print.scale);
  const bands = splitIntoBands(columns, setup, print.fitsOnOnePage ? MIN_FITTED_SCALE : MIN_SCALE * print.scale);
  const lastBand = bands[bands.length - 1];
  const freeWidth = getContentSize(setup).width / print.scale - sumWidths(lastBand);
  const trailingWidth = Math.max(
    clampNumber(freeWidth, MIN_TRAILING_WIDTH, overflowWidth),
    measureDrawingOverflow(grid),
  );
  // A column that the sheet lacks holds what runs past its last one.
  lastBand.push({ index: Infinity, width: trailingWidth });

  const repeatedRows = findRepeatedRows(sheet, printedGrid);
  const mayFitOnePage = rowIndexes.length <= MAX_FITTED_ROW_COUNT;
  const minScale = print.fitsOnOnePage ? MIN_FITTED_SCALE : MIN_UNREQUESTED_SCALE;
  return bands.map((band) => {
    const table = createSheetTable(new CellGrid(sheet, rowIndexes, band), repeatedRows);
    return {
      ...setup,
      blocks: [{ kind: 'anchor', name }, mayFitOnePage ? fitOnOnePage(table, setup, minScale, shaper) : table],
      createHeader: (pageNumber, pageCount) => createMarginBlocks(print.header, name, pageNumber, pageCount),
      createFooter: (pageNumber, pageCount) => createMarginBlocks(print.footer, name, pageNumber, pageCount),
    };
  });
}

export const convertXlsx: Converter = async (bytes, context) => {
  const file = await createPdf();
  const { sheets, styles } = await readWorkbook({
    archive: new Archive(bytes),
    pdfContext: file.document.context,
    context,
    frames: new Map(),
    charts: [],
  });
  const digit = createTextSpan('0', styles.getFormat(0).font);
  const shaper = await TextShaper.loadFonts(context.host, [digit, ...listSheetSpans(sheets)]);
  const digitWidth = shaper.measureText(digit.text, digit.style);
  const sections = sheets.flatMap((sheet) =>
    sheet.printAreas.flatMap((area) => createSections(sheet, area, digitWidth, shaper)),
  );
  const bookmarks = sheets.length > 1 ? sheets.map(({ name }) => ({ title: name, level: 1, anchorName: name })) : [];
  return renderDocument(file, { sections, bookmarks }, context, shaper);
};
