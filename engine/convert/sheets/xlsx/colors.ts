import { colord } from 'colord';
import type { Element } from 'domhandler';
import { formatColor } from 'numfmt';
import type { Color } from '@/engine/convert/layout/model';
import { getChild, getChildren, getNumberAttribute } from '@/engine/convert/xml';

export type ColorReader = (element: Element | undefined) => Color | undefined;

/** In the order of the `theme` attribute, which is not that of the theme part. */
const THEME_COLOR_NAMES = 'lt1 dk1 lt2 dk2 accent1 accent2 accent3 accent4 accent5 accent6 hlink folHlink'.split(' ');
/** The palette proper starts after eight entries that repeat its first ones, and system colours follow it. */
const PALETTE_START = 8;
const PALETTE_END = 64;

/** Ignores the alpha of an ARGB value, as Excel does. */
function parseHexColor(value: string | undefined): Color | undefined {
  return /[\da-f]{6}$/i.exec(value ?? '')?.[0].replace(/^/, '#');
}

function getDefaultPaletteColor(index: number): Color | undefined {
  if (!(index >= 0 && index < PALETTE_END)) return undefined;
  const colorNumber = (index < PALETTE_START ? index : index - PALETTE_START) + 1;
  return colord(`${formatColor(`[Color ${colorNumber}]0`, 0)}`).toHex();
}

function applyTint(color: Color, tint: number): Color {
  const { h, s, l } = colord(color).toHsl();
  return colord({ h, s, l: tint < 0 ? l * (1 + tint) : l + (100 - l) * tint }).toHex();
}

export function createColorReader(styleSheet: Element | undefined, theme: Element | undefined): ColorReader {
  const scheme = getChild(theme, 'themeElements', 'clrScheme');
  const themeColors = THEME_COLOR_NAMES.map((name) => getChildren(getChild(scheme, name))[0]?.attribs).map(
    (attributes) => parseHexColor(attributes?.lastClr ?? attributes?.val),
  );
  const palette = getChildren(getChild(styleSheet, 'colors', 'indexedColors')).map(({ attribs }) =>
    parseHexColor(attribs.rgb),
  );
  return (element) => {
    const [themeIndex = -1, paletteIndex = -1, tint] = ['theme', 'indexed', 'tint'].map((name) =>
      getNumberAttribute(element, name),
    );
    const color =
      themeColors[themeIndex] ??
      parseHexColor(element?.attribs.rgb) ??
      palette[paletteIndex] ??
      getDefaultPaletteColor(paletteIndex);
    return color && tint ? applyTint(color, tint) : color;
  };
}
