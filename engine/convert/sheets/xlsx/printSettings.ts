import type { Element } from 'domhandler';
import { POINTS_PER_INCH, rotateSize, type Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import { A4_SIZE, LETTER_SIZE } from '@/domain/paperSizes';
import {
  BLACK,
  NO_EDGES,
  createPageSetup,
  createTextSpan,
  type Block,
  type PageSetup,
  type SpanStyle,
  type TableCell,
} from '@/engine/convert/layout/model';
import { getChild, getChildren, getNumberAttribute, getTextContent } from '@/engine/convert/xml';
import { isTrue } from './StyleSheet';

export interface PrintSettings {
  pageSetup: PageSetup;
  scale: number;
  fitsOnOnePage: boolean;
  /** The rows that start a page. */
  pageBreakRowIndexes: Set<number>;
  /** In Excel's header and footer codes. */
  header: string;
  footer: string;
}

export const MARGIN_FONT: SpanStyle = { family: 'Carlito', size: 9, color: BLACK };

/** Letter, Tabloid, Legal, A3 and A5, by the `paperSize` attribute. */
const PAPER_SIZES: Record<number, Size | undefined> = {
  1: LETTER_SIZE,
  3: { width: 792, height: 1224 },
  5: { width: 612, height: 1008 },
  8: { width: 841.89, height: 1190.55 },
  11: { width: 419.53, height: 595.28 },
};
const DEFAULT_MARGIN_INCHES = 0.7;
const MIN_MARGIN_INCHES = 0.3;
const MARGIN_TOKEN = /&(?:"[^"]*"|K.{6}|\d+|.)|[^&]+/gs;
const MARGIN_ALIGNMENTS = ['left', 'center', 'right'] as const;

export function readPrintSettings(worksheet: Element): PrintSettings {
  const setup = getChild(worksheet, 'pageSetup');
  const paperSize = PAPER_SIZES[getNumberAttribute(setup, 'paperSize') ?? 0] ?? A4_SIZE;
  const getMargin = (side: string): number =>
    Math.max(MIN_MARGIN_INCHES, getNumberAttribute(getChild(worksheet, 'pageMargins'), side) ?? DEFAULT_MARGIN_INCHES) *
    POINTS_PER_INCH;
  const margin = {
    top: getMargin('top'),
    right: getMargin('right'),
    bottom: getMargin('bottom'),
    left: getMargin('left'),
  };
  const isFitted = isTrue(getChild(worksheet, 'sheetPr', 'pageSetUpPr')?.attribs.fitToPage);
  const breaks = isFitted ? [] : getChildren(getChild(worksheet, 'rowBreaks'));
  return {
    pageSetup: createPageSetup(rotateSize(paperSize, setup?.attribs.orientation === 'landscape' ? 90 : 0), margin),
    scale: isFitted ? 1 : clampNumber((getNumberAttribute(setup, 'scale') || 100) / 100, 0.1, 1),
    fitsOnOnePage: isFitted && (getNumberAttribute(setup, 'fitToHeight') ?? 1) === 1,
    pageBreakRowIndexes: new Set(breaks.map(({ attribs }) => Number(attribs.id))),
    header: getTextContent(getChild(worksheet, 'headerFooter', 'oddHeader')),
    footer: getTextContent(getChild(worksheet, 'headerFooter', 'oddFooter')),
  };
}

/** Lays out the left, centre and right parts of a header or footer. Formatting, date and file name codes are dropped. */
export function createMarginBlocks(codes: string, sheetName: string, pageNumber: number, pageCount: number): Block[] {
  if (!codes) return [];
  const fields = new Map(Object.entries({ '&&': '&', '&A': sheetName, '&P': `${pageNumber}`, '&N': `${pageCount}` }));
  const texts = ['', '', ''];
  let partIndex = 1;
  for (const token of codes.match(MARGIN_TOKEN) ?? []) {
    if (/^&[LCR]$/.test(token)) partIndex = 'LCR'.indexOf(token[1]);
    else texts[partIndex] += token.startsWith('&') ? (fields.get(token) ?? '') : token;
  }
  const cells = MARGIN_ALIGNMENTS.map((alignment, columnIndex): TableCell => ({
    blocks: [
      {
        kind: 'paragraph',
        inlines: [createTextSpan(texts[columnIndex].trim(), MARGIN_FONT)],
        style: { alignment, lineHeight: 1.1 },
      },
    ],
    style: { padding: NO_EDGES, verticalAlignment: 'middle' },
    columnIndex,
    columnSpan: 1,
    rowSpan: 1,
  }));
  return [{ kind: 'table', rows: [{ cells }], width: { fraction: 1 } }];
}
