import { DEFAULT_FONT_FAMILY } from '@/domain/fonts';
import { assertPageCount } from '@/domain/limits';
import { clampNumber } from '@/domain/numbers';
import { A4_SIZE } from '@/domain/paperSizes';
import type { Converter } from '@/engine/convert/converter';
import { decodeText } from '@/engine/convert/decodeText';
import { interpolateWidths, measureParagraph, sumNumbers, type WidthRange } from '@/engine/convert/layout/columnWidths';
import {
  BLACK,
  createEdges,
  createTextSpan,
  getContentSize,
  type Alignment,
  type CellStyle,
  type Paragraph,
  type SpanStyle,
  type Table,
  type TableRow,
} from '@/engine/convert/layout/model';
import { renderDocument } from '@/engine/convert/layout/renderDocument';
import { TextShaper } from '@/engine/convert/layout/TextShaper';
import { createPdf } from '@/engine/pdf/PdfFile';
import { HEADER_SEARCH_ROW_COUNT, findHeaderRowIndex, isNumberText } from './headerRow';
import { chooseOrientation, splitIntoBands } from './pageFitting';
import { parseCsv } from './parseCsv';
import { RULED_ROW, createRowDecoration } from './rowDecoration';

interface CsvColumn extends WidthRange {
  index: number;
  alignment: Alignment | undefined;
}

const PAGE_SETUP = { size: A4_SIZE, margin: createEdges(42) };
const BODY_FONT: SpanStyle = { family: DEFAULT_FONT_FAMILY, size: 9, color: BLACK };
const HEADER_FONT: SpanStyle = { ...BODY_FONT, isBold: true };
const BODY_CELL: CellStyle = {
  padding: createEdges(3, 5),
  verticalAlignment: 'top',
};
const HEADER_ROW: CellStyle = { ...RULED_ROW, backgroundColor: '#e9edf2' };
const MEASURED_ROW_COUNT = 300;
/** Times the square root of a column's mean text width, this gives the width that keeps wrapped rows evenly high. */
const WRAP_WIDTH_FACTOR = 7;
/** No page holds more rows, even at the smallest scale. */
const MAX_ROWS_PER_PAGE = 61;

function createParagraph(text: string, font: SpanStyle, alignment?: Alignment): Paragraph {
  return { kind: 'paragraph', inlines: [createTextSpan(text.trim(), font)], style: { lineHeight: 1.2, alignment } };
}

/** Measures the first rows and the longest value. Returns nothing for an empty column. */
function measureColumn(rows: string[][], index: number, shaper: TextShaper): CsvColumn[] {
  const texts = rows.map((row) => row[index]?.trim()).filter(Boolean);
  if (texts.length === 0) return [];
  const longestText = texts.reduce((longest, text) => (text.length > longest.length ? text : longest));
  const sample = [...texts.slice(0, MEASURED_ROW_COUNT), longestText];
  const ranges = sample.map((text, rowIndex) =>
    measureParagraph(createParagraph(text, rowIndex === 0 ? HEADER_FONT : BODY_FONT), shaper),
  );
  const [min, max] = (['min', 'max'] as const).map(
    (bound) => Math.max(...ranges.map((range) => range[bound])) + 2 * BODY_CELL.padding.left,
  );
  const values = sample.slice(1, -1);
  const alignment = values.filter(isNumberText).length > values.length / 2 ? 'right' : undefined;
  const wrapWidth = WRAP_WIDTH_FACTOR * Math.sqrt(sumNumbers(ranges.map((range) => range.max)) / ranges.length);
  return [{ index, alignment, min: clampNumber(wrapWidth, min, max), max }];
}

function createTable(rows: string[][], hasHeader: boolean, columns: (CsvColumn & { width: number })[]): Table {
  function* createRows(): Generator<TableRow> {
    for (const row of rows) {
      const isHeader = hasHeader && row === rows[0];
      const [font, rowStyle] = isHeader ? [HEADER_FONT, HEADER_ROW] : [BODY_FONT, RULED_ROW];
      const cells = columns.map(({ index, alignment }, columnIndex) => {
        return {
          blocks: [createParagraph(row[index] ?? '', font, alignment)],
          style: BODY_CELL,
          columnIndex,
          columnSpan: 1,
          rowSpan: 1,
        };
      });
      yield { cells: [...cells, createRowDecoration(rowStyle, columns.length)], isHeader };
    }
  }
  return { kind: 'table', rows: { [Symbol.iterator]: createRows }, columnWidths: columns.map(({ width }) => width) };
}

export const convertCsv: Converter = async (bytes, context) => {
  const text = decodeText(bytes);
  const rows = parseCsv(text);
  assertPageCount(Math.ceil(rows.length / MAX_ROWS_PER_PAGE));
  const headerIndex = findHeaderRowIndex(rows.slice(0, HEADER_SEARCH_ROW_COUNT));
  const titles = rows.splice(0, headerIndex).map((row) => createParagraph(row.filter(Boolean).join('  '), HEADER_FONT));
  const titleBox = { kind: 'box', blocks: titles, margin: createEdges(titles.length > 0 ? 8 : 0, 0) } as const;

  const shaper = await TextShaper.loadFonts(
    context.host,
    [BODY_FONT, HEADER_FONT].map((font) => createTextSpan(text, font)),
  );
  const columnCount = rows.reduce((count, { length }) => Math.max(count, length), 0);
  const columns = Array.from({ length: columnCount }, (_, index) => measureColumn(rows, index, shaper)).flat();
  const setup = chooseOrientation(PAGE_SETUP, sumNumbers(columns.map(({ max }) => max)));
  const widths = interpolateWidths(columns, getContentSize(setup).width);
  const bands = splitIntoBands(
    columns.map((column, index) => ({ ...column, width: widths[index] })),
    setup,
  );
  const sections = bands.map((band) => ({ ...setup, blocks: [titleBox, createTable(rows, headerIndex >= 0, band)] }));
  return renderDocument(await createPdf(), { sections }, context, shaper);
};
