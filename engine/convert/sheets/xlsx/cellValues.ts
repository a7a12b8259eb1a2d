import type { Element } from 'domhandler';
import { format as formatNumber, formatColor, parseDate } from 'numfmt';
import { parseColor } from '@/engine/convert/html/declarations';
import { WHITE, createTextSpan, type SpanStyle, type TextSpan } from '@/engine/convert/layout/model';
import { getChild, getChildren, getTextContent } from '@/engine/convert/xml';
import { isTrue, type CellFormat, type StyleSheet } from './StyleSheet';

/** A run without a font takes that of its cell. */
export type RichText = { text: string; font?: SpanStyle }[];

export interface Workbook {
  styles: StyleSheet;
  sharedStrings: RichText[];
  /** Serial dates count from 1904, as in workbooks from older versions of Excel for Mac. */
  epoch1904: boolean;
}

export interface Cell {
  /** The value as displayed. Empty for a cell that has only formatting. */
  spans: TextSpan[];
  format: CellFormat;
  isNumber: boolean;
}

const ESCAPED_CODE_UNIT = /_x([\da-f]{4})_/gi;

function unescapeText(text: string): string {
  return text.replace(ESCAPED_CODE_UNIT, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

/** Reads an `si` or `is` element, without its phonetic guides. */
export function readRichText(element: Element | undefined, styles: StyleSheet): RichText {
  const runs = getChildren(element, 'r').map((run) => {
    const properties = getChild(run, 'rPr');
    return { text: unescapeText(getTextContent(getChild(run, 't'))), font: properties && styles.readFont(properties) };
  });
  return [{ text: unescapeText(getTextContent(getChild(element, 't'))) }, ...runs].filter(({ text }) => text);
}

function formatValue(value: number | string, { numberFormat, font }: CellFormat, epoch1904: boolean): RichText {
  const text = formatNumber(numberFormat, value, {
    epoch1904,
    throws: false,
    invalid: `${value}`,
    overflow: `${value}`,
    nbsp: true,
  });
  const color =
    numberFormat.includes('[') && parseColor(formatColor(numberFormat, value, { throws: false })?.toString(), WHITE);
  return [{ text, font: color ? { ...font, color } : font }];
}

function readValue(cell: Element, { styles, sharedStrings }: Workbook): RichText | number {
  const text = getTextContent(getChild(cell, 'v'));
  switch (cell.attribs.t) {
    case 'inlineStr':
      return readRichText(getChild(cell, 'is'), styles);
    case 's':
      return sharedStrings[parseInt(text, 10)] ?? [];
    case 'b':
      return [{ text: isTrue(text) ? 'TRUE' : 'FALSE' }];
    case 'd':
      return parseDate(text.replace('T', ' ').replace(/Z$/, ''))?.value ?? [{ text }];
    case 'str':
    case 'e':
      return [{ text: unescapeText(text) }];
    default:
      return text && Number.isFinite(Number(text)) ? Number(text) : [{ text }];
  }
}

/** A formula shows the result that was saved with it; nothing is calculated. */
export function readCell(cell: Element, workbook: Workbook): Cell {
  const format = workbook.styles.getFormat(Number(cell.attribs.s ?? 0));
  const value = readValue(cell, workbook);
  const isNumber = typeof value === 'number';
  // The fourth section of a number format applies to text, and hides it if empty.
  const hasTextSection = !isNumber && value.length === 1 && /(;.*){3}/.test(format.numberFormat);
  const runs =
    isNumber || hasTextSection ? formatValue(isNumber ? value : value[0].text, format, workbook.epoch1904) : value;
  const spans = runs.some(({ text }) => text.trim())
    ? runs.map(({ text, font }) => createTextSpan(text, font ?? format.font))
    : [];
  return { spans, format, isNumber };
}

/** Libraries that write workbooks often save formulas without calculating them. */
export function isUncalculated(cell: Element): boolean {
  return cell.attribs.t !== 'str' && getChild(cell, 'f') !== undefined && !getTextContent(getChild(cell, 'v'));
}
