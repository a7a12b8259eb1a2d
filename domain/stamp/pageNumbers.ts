import { DEFAULT_FONT_FAMILY, type TextFontFamily } from '@/domain/fonts';
import type { Rect, Size } from '@/domain/geometry';
import { clampNumber, isInRange, parseDecimal, type NumberRange } from '@/domain/numbers';
import { BOX_COLORS } from './colors';

/** Top or bottom, then left, centre or right. */
export const NUMBER_POSITIONS = ['tl', 'tc', 'tr', 'bl', 'bc', 'br'] as const;
export const NUMBER_FORMATS = ['n', 'nOfTotal'] as const;

export type NumberPosition = (typeof NUMBER_POSITIONS)[number];

export interface PageNumberStyle {
  position: NumberPosition;
  font: TextFontFamily;
  sizePt: number;
  format: (typeof NUMBER_FORMATS)[number];
  /** The wording of the format `nOfTotal`, containing the TEMPLATE_PLACEHOLDERS. */
  totalTemplate: string;
  background: 'none' | 'box';
  bgColor: string;
  start: number;
  /** A title page is counted, but shows no number. */
  skipsFirstPage?: boolean;
}

export const TEMPLATE_PLACEHOLDERS = { number: '{number}', total: '{total}' };

export const DEFAULT_NUMBER_STYLE: PageNumberStyle = {
  position: 'bc',
  font: DEFAULT_FONT_FAMILY,
  sizePt: 12,
  format: 'n',
  totalTemplate: '{number} of {total}',
  background: 'none',
  bgColor: BOX_COLORS.grey,
  start: 1,
};
export const NUMBER_SIZE_RANGE: NumberRange = { min: 6, max: 72 };
export const START_NUMBER_RANGE: NumberRange = { min: 0, max: 999_999 };

/** Clear of the edge that office printers leave blank. */
const MARGIN_POINTS = 24;

/** Returns null unless `text` is an integer in START_NUMBER_RANGE. */
export function parseStartNumber(text: string): number | null {
  const value = parseDecimal(text);
  return value !== null && Number.isInteger(value) && isInRange(value, START_NUMBER_RANGE) ? value : null;
}

/** The total is the last page's number, so that a later start never gives "12 of 10". */
export function formatPageNumber(style: PageNumberStyle, pageIndex: number, pageCount: number): string {
  const template = style.format === 'n' ? TEMPLATE_PLACEHOLDERS.number : style.totalTemplate;
  return template
    .replace(TEMPLATE_PLACEHOLDERS.number, String(style.start + pageIndex))
    .replace(TEMPLATE_PLACEHOLDERS.total, String(style.start + pageCount - 1));
}

function getAxisOffset(side: string, freeLength: number): number {
  if (side === 'c') return freeLength / 2;
  const margin = clampNumber(freeLength / 2, 0, MARGIN_POINTS);
  return side === 't' || side === 'l' ? margin : freeLength - margin;
}

export function placePageNumber({ width, height }: Size, position: NumberPosition, pageSize: Size): Rect {
  const x = getAxisOffset(position[1], pageSize.width - width);
  const y = getAxisOffset(position[0], pageSize.height - height);
  return { x, y, width, height };
}
