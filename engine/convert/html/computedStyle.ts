import { colord } from 'colord';
import type { Element } from 'domhandler';
import type { FontFamily } from '@/domain/fonts';
import { clampNumber } from '@/domain/numbers';
import {
  BLACK,
  DEFAULT_PAGE_SETUP,
  WHITE,
  getContentSize,
  type Color,
  type ParagraphStyle,
  type SpanStyle,
} from '@/engine/convert/layout/model';
import { findSubstituteFamily } from '@/engine/fonts/substituteFamily';
import type { Cascade } from './Cascade';
import { ROOT_FONT_SIZE, parseColor, parseLength, type Declarations, type LengthBasis } from './declarations';

/** An element's own declarations, and the values of the properties that its children inherit. */
export interface ComputedStyle {
  declarations: Declarations;
  variables: Declarations;
  display: string;
  span: SpanStyle;
  paragraph: ParagraphStyle;
  lengthBasis: LengthBasis;
  /** The declared text colour. `span.color` differs where that would be illegible. */
  color: Color;
  backgroundColor: Color | undefined;
  /** The colour behind the element's text. */
  backdrop: Color;
  whiteSpace: string;
  textTransform: string;
  listStyleType: string;
}

const MIN_FONT_SIZE = 4;
const MAX_FONT_SIZE = 144;
const NORMAL_LINE_HEIGHT = 1.2;
const MIN_BRIGHTNESS_DIFFERENCE = 0.12;
const CONTENT_WIDTH = getContentSize(DEFAULT_PAGE_SETUP).width;

const ABSOLUTE_FONT_SCALES = new Map(
  Object.entries({
    'xx-small': 0.6,
    'x-small': 0.75,
    small: 0.89,
    medium: 1,
    large: 1.2,
    'x-large': 1.5,
    'xx-large': 2,
    'xxx-large': 3,
  }),
);
const RELATIVE_FONT_SIZES = new Map(Object.entries({ smaller: '0.8em', larger: '1.2em' }));
const RISES_IN_EMS = new Map(Object.entries({ super: 0.35, sub: -0.2 }));
const ALIGNMENTS = ['left', 'center', 'right', 'justify'] as const;

export function createRootStyle(family: FontFamily): ComputedStyle {
  return {
    declarations: new Map(),
    variables: new Map(),
    display: 'block',
    span: { family, size: ROOT_FONT_SIZE, color: BLACK },
    paragraph: { lineHeight: 1.35 },
    lengthBasis: { fontSize: ROOT_FONT_SIZE, rootFontSize: ROOT_FONT_SIZE, fullLength: CONTENT_WIDTH },
    color: BLACK,
    backgroundColor: undefined,
    backdrop: WHITE,
    whiteSpace: 'normal',
    textTransform: 'none',
    listStyleType: 'disc',
  };
}

function computeFontSize(value: string | undefined, parentBasis: LengthBasis): number {
  if (!value) return parentBasis.fontSize;
  const scale = ABSOLUTE_FONT_SCALES.get(value);
  const basis = { ...parentBasis, fullLength: parentBasis.fontSize };
  const size = scale ? scale * ROOT_FONT_SIZE : parseLength(RELATIVE_FONT_SIZES.get(value) ?? value, basis);
  return clampNumber(size ?? parentBasis.fontSize, MIN_FONT_SIZE, MAX_FONT_SIZE);
}

/** Light text often relies on a background image, which is not drawn. */
function ensureLegible(color: Color, backdrop: Color): Color {
  const backdropBrightness = colord(backdrop).brightness();
  if (Math.abs(colord(color).brightness() - backdropBrightness) >= MIN_BRIGHTNESS_DIFFERENCE) return color;
  return backdropBrightness > 0.5 ? BLACK : WHITE;
}

function computeFont(declarations: Declarations, parent: SpanStyle): Partial<SpanStyle> {
  const [weight, style, decoration = ''] = ['font-weight', 'font-style', 'text-decoration'].map((name) =>
    declarations.get(name),
  );
  const families = declarations.get('font-family')?.split(',').map(findSubstituteFamily);
  return {
    family: families?.find(Boolean) ?? parent.family,
    isBold: weight ? weight.startsWith('bold') || Number(weight) >= 600 : parent.isBold,
    isItalic: style ? style !== 'normal' : parent.isItalic,
    isUnderlined: parent.isUnderlined || decoration.includes('underline'),
    isStruck: parent.isStruck || decoration.includes('line-through'),
  };
}

function computeLineHeight(value: string, basis: LengthBasis): number {
  const height = parseLength(/^[\d.]+$/.test(value) ? `${value}em` : value, { ...basis, fullLength: basis.fontSize });
  return clampNumber(height === undefined ? NORMAL_LINE_HEIGHT : height / basis.fontSize, 1, 3);
}

function computeParagraphStyle(declarations: Declarations, parent: ParagraphStyle, basis: LengthBasis): ParagraphStyle {
  const [alignment, direction, lineHeight] = ['text-align', 'direction', 'line-height'].map((name) =>
    declarations.get(name),
  );
  const indent = parseLength(declarations.get('text-indent'), basis) ?? parent.firstLineIndent ?? 0;
  return {
    alignment: alignment ? ALIGNMENTS.find((name) => alignment.endsWith(name)) : parent.alignment,
    direction: direction === 'rtl' || direction === 'ltr' ? direction : parent.direction,
    lineHeight: lineHeight ? computeLineHeight(lineHeight, basis) : parent.lineHeight,
    firstLineIndent: clampNumber(indent, -DEFAULT_PAGE_SETUP.margin.left, CONTENT_WIDTH / 2),
  };
}

export function computeStyle(element: Element, parent: ComputedStyle, cascade: Cascade): ComputedStyle {
  const { declarations, variables } = cascade.resolveDeclarations(element, parent.variables);
  for (const [property, value] of declarations) if (value === 'inherit') declarations.delete(property);
  const display = declarations.get('display') ?? 'inline';
  const fontSize = computeFontSize(declarations.get('font-size'), parent.lengthBasis);
  const lengthBasis = { ...parent.lengthBasis, fontSize, ...(element.name === 'html' && { rootFontSize: fontSize }) };
  // As when a browser prints, the paper stays white.
  const isRoot = element.name === 'html' || element.name === 'body';
  const backgroundColor = isRoot ? undefined : parseColor(declarations.get('background-color'), parent.backdrop);
  const backdrop = backgroundColor ?? parent.backdrop;
  const color = parseColor(declarations.get('color'), backdrop) ?? parent.color;
  const rise = (RISES_IN_EMS.get(declarations.get('vertical-align') ?? '') ?? 0) * parent.span.size;
  return {
    declarations,
    variables,
    display,
    span: {
      ...parent.span,
      ...computeFont(declarations, parent.span),
      size: fontSize,
      color: color === parent.color && !backgroundColor ? parent.span.color : ensureLegible(color, backdrop),
      backgroundColor: display.startsWith('inline') ? (backgroundColor ?? parent.span.backgroundColor) : undefined,
      rise: (parent.span.rise ?? 0) + rise,
    },
    paragraph: computeParagraphStyle(declarations, parent.paragraph, lengthBasis),
    lengthBasis,
    color,
    backgroundColor,
    backdrop,
    whiteSpace: declarations.get('white-space') ?? parent.whiteSpace,
    textTransform: declarations.get('text-transform') ?? parent.textTransform,
    listStyleType: declarations.get('list-style-type') ?? parent.listStyleType,
  };
}
