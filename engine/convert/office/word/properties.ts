import type { Element } from 'domhandler';
import { BLACK, type Border, type Color } from '@/engine/convert/layout/model';
import { TWIPS_PER_POINT, parseLength } from '@/engine/convert/office/units';
import { getChildren, getPrefixedAttribute } from '@/engine/convert/xml';

/**
 * The descendants of a properties element such as w:pPr, flattened so that styles merge key by key.
 * `<w:spacing w:after="80"/>` has the key "spacing.after", and w:val has the key of its element.
 */
export type Properties = Partial<Record<string, string>>;

const FALSE_VALUES = ['0', 'false', 'off', 'none', 'nil'];
const HEX_COLOR = /^[\da-f]{6}$/i;
const THEME_FONT_ATTRIBUTE = /^(ascii|hAnsi|eastAsia|cs)theme$/i;
/** Each of these replaces the inherited value of another attribute. */
const OVERRIDING_ATTRIBUTE = /:(hanging|\w+theme)$/i;
const SIDE_ALIASES: Properties = { start: 'left', end: 'right' };
const BORDER_UNITS_PER_POINT = 8;
const MIN_BORDER_WIDTH = 0.25;

function addAttribute(properties: Properties, key: string, qualifiedName: string, value: string): void {
  const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
  if (name === 'val') properties[key] = value;
  else if (name === 'hanging') properties[`${key}.firstLine`] = `-${value}`;
  else if (key === 'ind') properties[`ind.${SIDE_ALIASES[name] ?? name}`] = value;
  else if (key === 'rFonts') properties[`rFonts.${name.replace(THEME_FONT_ATTRIBUTE, '$1')}`] = value;
  else properties[`${key}.${name}`] = value;
}

function getElementKey(element: Element, prefix: string): string {
  if (element.name === 'tab') return prefix + parseInt(getPrefixedAttribute(element, 'pos') ?? '');
  return prefix + ((prefix && SIDE_ALIASES[element.name]) || element.name);
}

/** Later layers win. An object without a prototype is a hash table, which suits keys that vary this much. */
export function mergeProperties(...layers: (Properties | undefined)[]): Properties {
  const merged: Properties = Object.create(null);
  for (const layer of layers) {
    for (const key in layer) merged[key] = layer[key];
  }
  return merged;
}

export function readProperties(parent: Element | undefined, prefix = '', properties = mergeProperties()): Properties {
  for (const element of getChildren(parent)) {
    // The paragraph mark's run properties, a section and a tracked change are not properties of the parent.
    if (/^(rPr|sectPr|.*Change)$/.test(element.name)) continue;
    const key = getElementKey(element, prefix);
    const names = Object.keys(element.attribs);
    properties[key] = 'true';
    for (const name of [...names, ...names.filter((candidate) => OVERRIDING_ATTRIBUTE.test(candidate))]) {
      addAttribute(properties, key, name, element.attribs[name]);
    }
    if (element.children.length > 0) readProperties(element, `${key}.`, properties);
  }
  return properties;
}

export function isEnabled(value: string | undefined): boolean {
  return value !== undefined && !FALSE_VALUES.includes(value);
}

/** Returns points. */
export function parseTwips(value: string | undefined): number | undefined {
  return parseLength(value, TWIPS_PER_POINT);
}

/** Returns undefined for "auto". */
export function parseColor(value: string | undefined): Color | undefined {
  return value && HEX_COLOR.test(value) ? `#${value.toLowerCase()}` : undefined;
}

/** A percentage pattern with no fill colour is the grey that it appears as. */
export function getShading(properties: Properties): Color | undefined {
  if (properties.shd === 'nil') return undefined;
  if (properties.shd === 'solid') return parseColor(properties['shd.color']) ?? BLACK;
  const fill = parseColor(properties['shd.fill']);
  const percentage = Number(/^pct(\d\d?)$/.exec(properties.shd ?? '')?.[1]);
  if (!percentage || (fill && fill !== '#ffffff')) return fill;
  return `#${Math.round(255 * (1 - percentage / 100))
    .toString(16)
    .padStart(2, '0')
    .repeat(3)}`;
}

export function getBorder(properties: Properties, key: string): Border | undefined {
  if (!isEnabled(properties[key])) return undefined;
  const width = Math.max(MIN_BORDER_WIDTH, parseLength(properties[`${key}.sz`], BORDER_UNITS_PER_POINT) ?? 0);
  return { width, color: parseColor(properties[`${key}.color`]) ?? BLACK };
}
