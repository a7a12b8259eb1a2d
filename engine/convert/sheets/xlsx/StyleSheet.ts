import type { Element } from 'domhandler';
import { getFormatFromId } from 'numfmt';
import { DEFAULT_FONT_FAMILY } from '@/domain/fonts';
import { clampNumber } from '@/domain/numbers';
import {
  BLACK,
  SIDES,
  createEdges,
  getScriptStyle,
  type Borders,
  type CellStyle,
  type Color,
  type ParagraphStyle,
  type SpanStyle,
} from '@/engine/convert/layout/model';
import { getChild, getChildren, getNumberAttribute } from '@/engine/convert/xml';
import { findSubstituteFamily } from '@/engine/fonts/substituteFamily';
import { createColorReader, type ColorReader } from './colors';

export interface CellFormat {
  font: SpanStyle;
  style: CellStyle;
  numberFormat: string;
  /** Undefined aligns by the type of the value. */
  alignment: ParagraphStyle['alignment'];
  /** The text is centred across the empty cells after it that have this format too. */
  isCenteredAcross: boolean;
  isWrapped: boolean;
  rotation: 0 | 90 | 270;
}

const DEFAULT_FONT: SpanStyle = { family: 'Carlito', size: 11, color: BLACK };
const CELL_PADDING = createEdges(0.5, 2.25);
const INDENT_WIDTH = 7;
const HORIZONTAL_ALIGNMENTS = new Map(
  Object.entries({
    left: 'left',
    center: 'center',
    centerContinuous: 'center',
    distributed: 'center',
    right: 'right',
    justify: 'justify',
  } as const),
);
const VERTICAL_ALIGNMENTS = new Map(
  Object.entries({ top: 'top', justify: 'top', center: 'middle', distributed: 'middle' } as const),
);

export function isTrue(value: string | undefined): boolean {
  return value === '1' || value === 'true';
}

function getBorderWidth(styleName: string): number {
  if (styleName === 'thick' || styleName === 'double') return 2;
  if (styleName.startsWith('medium')) return 1.25;
  return styleName === 'thin' ? 0.6 : 0.3;
}

/** Rounds to a quarter turn. Values up to 90 are anticlockwise, and those up to 180 clockwise from 90. */
function getRotation(textRotation: number): CellFormat['rotation'] {
  if (textRotation >= 45 && textRotation <= 90) return 270;
  return textRotation >= 135 && textRotation <= 180 ? 90 : 0;
}

/** A workbook's cell formats. Each is built on first use, because some workbooks define tens of thousands. */
export class StyleSheet {
  private readonly readColor: ColorReader;
  private readonly lists: Map<string, Element[]>;
  private readonly formats: CellFormat[] = [];

  constructor(root: Element | undefined, theme: Element | undefined) {
    this.readColor = createColorReader(root, theme);
    this.lists = new Map(getChildren(root).map((list) => [list.name, getChildren(list)]));
  }

  getFormat(index: number): CellFormat {
    return (this.formats[index] ??= this.readFormat(this.lists.get('cellXfs')?.[index]));
  }

  /** Reads a `font` element, or the `rPr` element of a run. */
  readFont(font: Element | undefined): SpanStyle {
    const getValue = (name: string): string | undefined => getChild(font, name)?.attribs.val;
    const isSet = (name: string): boolean =>
      getChild(font, name) !== undefined && !/^(0|false|none)$/.test(getValue(name) ?? '');
    const name = getValue('name') ?? getValue('rFont');
    const size = clampNumber(Number(getValue('sz')) || DEFAULT_FONT.size, 1, 400);
    return {
      family: name ? (findSubstituteFamily(name) ?? DEFAULT_FONT_FAMILY) : DEFAULT_FONT.family,
      ...getScriptStyle(size, getValue('vertAlign')),
      color: this.readColor(getChild(font, 'color')) ?? BLACK,
      isBold: isSet('b'),
      isItalic: isSet('i'),
      isUnderlined: isSet('u'),
      isStruck: isSet('strike'),
    };
  }

  private readFormat(format: Element | undefined): CellFormat {
    const getItem = (listName: string, attribute: string): Element | undefined =>
      this.lists.get(listName)?.[getNumberAttribute(format, attribute) ?? 0];
    const {
      horizontal = '',
      vertical = '',
      wrapText,
      indent,
      textRotation,
    } = getChild(format, 'alignment')?.attribs ?? {};
    const alignment = HORIZONTAL_ALIGNMENTS.get(horizontal);
    const indentedSide = alignment === 'right' ? 'right' : 'left';
    return {
      font: this.readFont(getItem('fonts', 'fontId')),
      style: {
        padding: { ...CELL_PADDING, [indentedSide]: CELL_PADDING.left + (Number(indent) || 0) * INDENT_WIDTH },
        borders: this.readBorders(getItem('borders', 'borderId')),
        backgroundColor: this.readFill(getItem('fills', 'fillId')),
        verticalAlignment: VERTICAL_ALIGNMENTS.get(vertical) ?? 'bottom',
      },
      numberFormat: this.getNumberFormat(format?.attribs.numFmtId ?? '0'),
      alignment,
      isCenteredAcross: horizontal === 'centerContinuous',
      isWrapped: isTrue(wrapText) || alignment === 'justify',
      rotation: getRotation(Number(textRotation)),
    };
  }

  private getNumberFormat(id: string): string {
    const customFormat = this.lists.get('numFmts')?.find(({ attribs }) => attribs.numFmtId === id);
    return customFormat?.attribs.formatCode || getFormatFromId(Number(id)) || 'General';
  }

  /** A gradient is represented by its first colour. */
  private readFill(fill: Element | undefined): Color | undefined {
    const pattern = getChild(fill, 'patternFill');
    const isSolid = pattern?.attribs.patternType === 'solid';
    return this.readColor(isSolid ? getChild(pattern, 'fgColor') : getChild(fill, 'gradientFill', 'stop', 'color'));
  }

  private readBorders(border: Element | undefined): Borders | undefined {
    const entries = SIDES.flatMap((side) => {
      const styleName = getChild(border, side)?.attribs.style ?? 'none';
      const color = this.readColor(getChild(border, side, 'color')) ?? BLACK;
      return styleName === 'none' ? [] : [[side, { width: getBorderWidth(styleName), color }]];
    });
    return entries.length > 0 ? Object.fromEntries(entries) : undefined;
  }
}
