import type { Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import {
  SIDES,
  type Alignment,
  type Block,
  type Borders,
  type Box,
  type CellStyle,
  type Edges,
  type Length,
  type VerticalAlignment,
} from '@/engine/convert/layout/model';
import type { ComputedStyle } from './computedStyle';
import { POINTS_PER_PIXEL, parseColor, parseLength } from './declarations';

/** Larger spacing is meant for a screen, and would leave most of a page empty. */
const MAX_SPACING = 200;
const BORDER_WIDTHS = new Map(Object.entries({ thin: 0.75, medium: 2.25, thick: 3.75 }));
const VERTICAL_ALIGNMENTS: VerticalAlignment[] = ['top', 'middle', 'bottom'];

function getLength({ declarations, lengthBasis }: ComputedStyle, property: string): number | undefined {
  return parseLength(declarations.get(property), lengthBasis);
}

function getEdges(style: ComputedStyle, property: 'margin' | 'padding'): Edges {
  const [top, right, bottom, left] = SIDES.map((side) =>
    clampNumber(getLength(style, `${property}-${side}`) ?? 0, 0, MAX_SPACING),
  );
  return { top, right, bottom, left };
}

export function getBorders(style: ComputedStyle): Borders | undefined {
  const { declarations } = style;
  const entries = SIDES.flatMap((side) => {
    if (/none|hidden/.test(declarations.get(`border-${side}-style`) ?? 'none')) return [];
    const widthProperty = `border-${side}-width`;
    const width =
      BORDER_WIDTHS.get(declarations.get(widthProperty) ?? 'medium') ?? getLength(style, widthProperty) ?? 0;
    const colorValue = declarations.get(`border-${side}-color`);
    const color = parseColor(colorValue, style.backdrop) ?? style.color;
    return width > 0 && colorValue !== 'transparent' ? [[side, { width: Math.min(width, MAX_SPACING), color }]] : [];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

export function getWidth(style: ComputedStyle): Length | undefined {
  const width = getLength(style, 'width');
  if (!width || width < 0) return undefined;
  return style.declarations.get('width')?.endsWith('%') ? { fraction: width / style.lengthBasis.fullLength } : width;
}

export function getBoxAlignment({ declarations }: ComputedStyle): Alignment {
  if (declarations.get('margin-left') !== 'auto') return declarations.get('float') === 'right' ? 'right' : 'left';
  return declarations.get('margin-right') === 'auto' ? 'center' : 'right';
}

export function createBox(style: ComputedStyle, blocks: Block[]): Box {
  return {
    kind: 'box',
    blocks,
    margin: getEdges(style, 'margin'),
    padding: getEdges(style, 'padding'),
    borders: getBorders(style),
    backgroundColor: style.backgroundColor,
    width: getWidth(style),
    alignment: getBoxAlignment(style),
    isKeptWithNext: style.declarations.get('break-after') === 'avoid',
  };
}

export function getCellStyle(style: ComputedStyle): CellStyle {
  const verticalAlignment = style.declarations.get('vertical-align') ?? 'middle';
  return {
    padding: getEdges(style, 'padding'),
    borders: getBorders(style),
    backgroundColor: style.backgroundColor,
    verticalAlignment: VERTICAL_ALIGNMENTS.find((name) => name === verticalAlignment) ?? 'top',
    width: getWidth(style),
  };
}

export function hasPageBreak({ declarations }: ComputedStyle, position: 'before' | 'after'): boolean {
  return /^(always|page|left|right)$/.test(declarations.get(`break-${position}`) ?? '');
}

/** Keeps the aspect ratio of `pixelSize`, within the declared width and height. */
export function getImageSize(style: ComputedStyle, pixelSize: Size): Size {
  const height = style.declarations.get('height')?.endsWith('%') ? undefined : getLength(style, 'height');
  const scales = [(getLength(style, 'width') ?? 0) / pixelSize.width, (height ?? 0) / pixelSize.height].filter(
    (scale) => scale > 0,
  );
  const scale = scales.length > 0 ? Math.min(...scales) : POINTS_PER_PIXEL;
  return { width: pixelSize.width * scale, height: pixelSize.height * scale };
}
