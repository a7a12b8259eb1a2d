// The document model that HTML, RTF, text and spreadsheets are read into. Lengths are in points.
import type { PDFRef } from 'pdf-lib';
import type { Point, Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import { A4_SIZE } from '@/domain/paperSizes';
import type { TextStyle } from '@/engine/fonts/layOutText';
import type { TextDirection } from '@/engine/fonts/shapeLine';

/** "#rrggbb". */
export type Color = string;

/** Points, or a fraction of the available width. */
export type Length = number | { fraction: number };

export type Alignment = 'left' | 'center' | 'right';
export type VerticalAlignment = 'top' | 'middle' | 'bottom';
export type Side = 'top' | 'right' | 'bottom' | 'left';
export type Edges = Record<Side, number>;
export type Borders = Partial<Record<Side, Border>>;

export interface Border {
  width: number;
  color: Color;
}

export interface SpanStyle extends TextStyle {
  color: Color;
  backgroundColor?: Color;
  isUnderlined?: boolean;
  isStruck?: boolean;
  /** The shift of the baseline, upwards. */
  rise?: number;
  /** A URL, or "#" and the name of an anchor. */
  link?: string;
  /** The note that this span refers to, for the bottom of its page. */
  footnote?: Block[];
}

/** "\n" ends a line and "\t" advances to a tab stop. */
export interface TextSpan {
  kind: 'text';
  text: string;
  style: SpanStyle;
}

/** An image shrinks to fit the line and the page. */
export interface InlineImage extends Size {
  kind: 'image';
  ref: PDFRef;
  link?: string;
}

/** The target of links and bookmarks: the position of the content that follows it. */
export interface Anchor {
  kind: 'anchor';
  name: string;
}

export type Inline = TextSpan | InlineImage | Anchor;

export interface TabStop {
  position: number;
  alignment: Alignment;
  /** A character that fills the space before the stop. */
  leader?: string;
}

export interface ParagraphStyle {
  /** By default, the side on which the text starts. */
  alignment?: Alignment | 'justify';
  /** By default, that of the first letter. */
  direction?: TextDirection;
  /** A multiple of the font size. */
  lineHeight: number;
  firstLineIndent?: number;
  tabStops?: TabStop[];
}

export interface Paragraph {
  kind: 'paragraph';
  inlines: Inline[];
  style: ParagraphStyle;
}

export interface RotatedParagraph {
  kind: 'rotatedParagraph';
  paragraph: Paragraph;
  rotation: 90 | 270;
  maxLineWidth: number;
  alignment: Alignment;
}

export interface Decoration {
  padding?: Edges;
  borders?: Borders;
  backgroundColor?: Color;
}

export interface Box extends Decoration {
  kind: 'box';
  blocks: Block[];
  /** Adjoining vertical margins collapse to the larger one. */
  margin?: Edges;
  width?: Length;
  alignment?: Alignment;
  /** A list item's bullet or number, drawn outside the box beside its first line. */
  marker?: { span: TextSpan; direction: TextDirection };
  isKeptWithNext?: boolean;
}

export interface CellStyle extends Decoration {
  padding: Edges;
  verticalAlignment: VerticalAlignment;
  width?: Length;
}

export interface TableCell {
  blocks: Block[];
  style: CellStyle;
  columnIndex: number;
  columnSpan: number;
  rowSpan: number;
}

export interface TableRow {
  cells: TableCell[];
  minHeight?: number;
  /** Header rows are repeated at the top of each later page of the table. */
  isHeader?: boolean;
  hasPageBreakBefore?: boolean;
}

/** A table that is wider than the available width is scaled down, so no column is cut off. */
export interface Table {
  kind: 'table';
  /** May be iterated more than once. */
  rows: Iterable<TableRow>;
  /** By default, computed from the content. */
  columnWidths?: number[];
  width?: Length;
  alignment?: Alignment;
  maxScale?: number;
  /** Keeps the pages on which all of the table's cells are empty. */
  keepsBlankPages?: boolean;
}

/** Content at an offset from the current position, which takes up no space. */
export interface Overlay extends Point {
  kind: 'overlay';
  width: number;
  blocks: Block[];
}

export interface PageBreak {
  kind: 'pageBreak';
  /** Keeps the page that began at the previous break or the section's start, even if nothing is on it. */
  keepsBlankPage?: boolean;
}

export type Block = Paragraph | RotatedParagraph | Box | Table | Overlay | Anchor | PageBreak;

export interface PageSetup {
  size: Size;
  margin: Edges;
}

/** Starts on a new page. */
export interface Section extends PageSetup {
  blocks: Block[];
  createHeader?: (pageNumber: number, pageCount: number, isSectionStart?: boolean) => Block[];
  createFooter?: (pageNumber: number, pageCount: number, isSectionStart?: boolean) => Block[];
  /** From the edge of the page. By default the header or footer is centred in its margin. */
  headerDistance?: number;
  footerDistance?: number;
}

export interface AnchorBookmark {
  title: string;
  level: number;
  anchorName: string;
}

export interface FlowDocument {
  sections: Section[];
  bookmarks?: AnchorBookmark[];
  title?: string;
}

const MIN_PAGE_EDGE = 144;
/** The limit in ISO 32000-1. */
const MAX_PAGE_EDGE = 14_400;

export const BLACK: Color = '#000000';
export const WHITE: Color = '#ffffff';
export const SIDES: Side[] = ['top', 'right', 'bottom', 'left'];
export const NO_EDGES = createEdges(0);
/** A4 with margins of 2 cm. */
export const DEFAULT_PAGE_SETUP: PageSetup = { size: A4_SIZE, margin: createEdges(56.7) };

/** The share of the free space that goes before the content. */
export const ALIGNMENT_FRACTIONS = { left: 0, top: 0, justify: 0, center: 0.5, middle: 0.5, right: 1, bottom: 1 };

export function createEdges(vertical: number, horizontal = vertical): Edges {
  return { top: vertical, right: horizontal, bottom: vertical, left: horizontal };
}

/** Limits a document's own page size and margins to values that leave room for content. */
export function createPageSetup(size: Size, margin: Edges): PageSetup {
  const [width, height] = [size.width, size.height].map((length) => clampNumber(length, MIN_PAGE_EDGE, MAX_PAGE_EDGE));
  const [top, bottom] = [margin.top, margin.bottom].map((length) => clampNumber(length, 0, height / 3));
  const [left, right] = [margin.left, margin.right].map((length) => clampNumber(length, 0, width / 3));
  return { size: { width, height }, margin: { top, right, bottom, left } };
}

export function getContentSize({ size, margin }: PageSetup): Size {
  return { width: size.width - margin.left - margin.right, height: size.height - margin.top - margin.bottom };
}

export function resolveLength(length: Length, availableWidth: number): number {
  return typeof length === 'number' ? length : length.fraction * availableWidth;
}

/** Returns the size and rise of text whose `position` is "superscript", "subscript" or anything else. */
export function getScriptStyle(size: number, position: string | undefined): Pick<SpanStyle, 'size' | 'rise'> {
  if (position !== 'superscript' && position !== 'subscript') return { size, rise: 0 };
  return { size: size * 0.65, rise: size * (position === 'superscript' ? 0.35 : -0.15) };
}

/** Normalizes line ends, and removes soft hyphens, control characters and the colour codes of terminal logs. */
export function createTextSpan(text: string, style: SpanStyle): TextSpan {
  const printableText = text
    .replace(/\r\n?|[\v\u0085\u2028\u2029]/g, '\n')
    .replace(/\x1b\[[\d;]*m|[^\P{Cc}\n\t]|[\u00ad\ufeff]/gu, '');
  return { kind: 'text', text: printableText.normalize('NFC'), style };
}
