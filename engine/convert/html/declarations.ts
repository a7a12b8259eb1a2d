// CSS declarations as longhand properties, and the parsers of their values.
import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';
import { SIDES, type Color } from '@/engine/convert/layout/model';

export type Declarations = Map<string, string>;

export const POINTS_PER_PIXEL = 0.75;
export const ROOT_FONT_SIZE = 11;

const POINTS_PER_UNIT = new Map([
  ['', POINTS_PER_PIXEL],
  ['px', POINTS_PER_PIXEL],
  ['pt', 1],
  ['pc', 12],
  ['in', 72],
  ['cm', 72 / 2.54],
  ['mm', 72 / 25.4],
]);
const EMS_PER_UNIT = new Map([
  ['em', 1],
  ['ex', 0.5],
  ['ch', 0.5],
]);
const LENGTH = /^([+-]?(?:\d+\.?\d*|\.\d+))([a-z%]*)$/;
const COMPONENT = /[a-z-]+\([^()]*\)|[^\s(),]+/g;
/** The closing parenthesis is optional, because the cascade truncates a long data URL. */
const URL_FUNCTION = /url\([^)]*\)?/;
const BORDER_STYLE = /^(none|hidden|solid|dashed|dotted|double|groove|ridge|inset|outset)$/;
const BORDER_PROPERTY = /^border(?:-(top|right|bottom|left))?$/;
const FOUR_SIDED_PROPERTY = /^(margin|padding)()$|^(border)(-width|-style|-color)$/;
const FONT_SHORTHAND = /^(.*?)([\d.]+[a-z%]+|(?:x*-)?(?:small|medium|large))(?:\s*\/\s*(\S+))?\s*(\D.*)$/;

extend([namesPlugin]);

export interface LengthBasis {
  fontSize: number;
  rootFontSize: number;
  /** What 100% stands for. */
  fullLength: number;
}

/** Returns points, or undefined for a keyword or an expression. */
export function parseLength(value: string | undefined, basis: LengthBasis): number | undefined {
  const match = LENGTH.exec(value ?? '');
  if (!match) return undefined;
  const [amount, unit] = [Number(match[1]), match[2]];
  if (unit === '%') return (amount / 100) * basis.fullLength;
  if (unit === 'rem') return amount * basis.rootFontSize;
  const points = amount * (POINTS_PER_UNIT.get(unit) ?? (EMS_PER_UNIT.get(unit) ?? NaN) * basis.fontSize);
  return Number.isFinite(points) ? points : undefined;
}

/** Blends a translucent colour with `backdrop`. Returns undefined for a transparent or invalid one. */
export function parseColor(value: string | undefined, backdrop: Color): Color | undefined {
  const color = value ? colord(value) : undefined;
  if (!color?.isValid() || color.alpha() === 0) return undefined;
  const [front, back] = [color.toRgb(), colord(backdrop).toRgb()];
  const [r, g, b] = (['r', 'g', 'b'] as const).map((name) => front[name] * front.a + back[name] * (1 - front.a));
  return colord({ r, g, b }).toHex();
}

export function hasBackgroundImage(declarations: Declarations): boolean {
  return URL_FUNCTION.test(declarations.get('background-image') ?? '');
}

function isColor(component: string): boolean {
  return colord(component).isValid();
}

function expandBorder(sides: string[], components: string[]): [string, string][] {
  return sides.flatMap((side): [string, string][] => [
    [`border-${side}-style`, components.find((component) => BORDER_STYLE.test(component)) ?? 'none'],
    [`border-${side}-width`, components.find((component) => /^([\d.]|thin|thick)/.test(component)) ?? 'medium'],
    [`border-${side}-color`, components.find(isColor) ?? 'currentcolor'],
  ]);
}

function expandBackground(value: string, components: string[]): [string, string][] {
  return [
    ['background-color', components.find(isColor) ?? 'transparent'],
    ['background-image', URL_FUNCTION.exec(value)?.[0] ?? 'none'],
  ];
}

function expandFont(value: string): [string, string][] {
  const [, prefix, size, lineHeight = 'normal', family] = FONT_SHORTHAND.exec(value) ?? [];
  if (!size) return [];
  return [
    ['font-style', /italic|oblique/.test(prefix) ? 'italic' : 'normal'],
    ['font-weight', /bold|[6-9]00/.test(prefix) ? 'bold' : 'normal'],
    ['font-size', size],
    ['line-height', lineHeight],
    ['font-family', family],
  ];
}

/** Returns the longhand declarations for one declaration, whose value is in lower case. */
export function expandShorthand(property: string, value: string): [string, string][] {
  // A gradient is represented by its first colour.
  const components = value.replace(/[a-z-]*gradient\(/g, '').match(COMPONENT) ?? [''];
  const fourSided = FOUR_SIDED_PROPERTY.exec(property);
  if (fourSided) {
    const [top, right = top, bottom = top, left = right] = components;
    const [prefix, suffix] = [fourSided[1] ?? fourSided[3], fourSided[2] ?? fourSided[4]];
    return [top, right, bottom, left].map((sideValue, index) => [`${prefix}-${SIDES[index]}${suffix}`, sideValue]);
  }
  const border = BORDER_PROPERTY.exec(property);
  if (border) return expandBorder(border[1] ? [border[1]] : SIDES, components);
  if (property === 'font') return expandFont(value);
  if (property === 'background') return expandBackground(value, components);
  if (property === 'list-style') return [['list-style-type', components[0]]];
  if (property === 'text-decoration-line') return [['text-decoration', value]];
  return [[property.replace(/^(page-|-epub-|-webkit-)/, ''), value]];
}
