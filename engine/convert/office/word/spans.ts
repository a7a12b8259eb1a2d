import { colord } from 'colord';
import { DEFAULT_FONT_FAMILY } from '@/domain/fonts';
import { BLACK, WHITE, createTextSpan, type SpanStyle, type TextSpan } from '@/engine/convert/layout/model';
import { replaceSymbols } from '@/engine/convert/office/symbolFonts';
import { parseLength } from '@/engine/convert/office/units';
import { findSubstituteFamily } from '@/engine/fonts/substituteFamily';
import { getShading, isEnabled, parseColor, type Properties } from './properties';
import type { Story } from './Story';

const DEFAULT_FONT_NAME = 'Times New Roman';
const DEFAULT_FONT_SIZE = 10;
const MIN_FONT_SIZE = 1;
const HALF_POINTS_PER_POINT = 2;
const SMALL_CAPITAL_SCALE = 0.8;
const SCRIPT_SCALE = 0.65;
/** In ems of the full font size. */
const SCRIPT_RISES: Partial<Record<string, number>> = { superscript: 0.35, subscript: -0.14 };
const MAX_DARK_BRIGHTNESS = 0.3;
const LOWER_CASE_LETTERS = /(\p{Ll}+)/u;

const HIGHLIGHT_COLORS: Properties = {
  black: '#000000',
  blue: '#0000ff',
  cyan: '#00ffff',
  darkBlue: '#000080',
  darkCyan: '#008080',
  darkGray: '#808080',
  darkGreen: '#008000',
  darkMagenta: '#800080',
  darkRed: '#800000',
  darkYellow: '#808000',
  green: '#00ff00',
  lightGray: '#c0c0c0',
  magenta: '#ff00ff',
  red: '#ff0000',
  white: '#ffffff',
  yellow: '#ffff00',
};

function getFontName(properties: Properties, { wordDocument }: Story): string {
  const name = properties['rFonts.ascii'] ?? properties['rFonts.hAnsi'] ?? DEFAULT_FONT_NAME;
  if (name.startsWith('major')) return wordDocument.themeFontNames.major ?? DEFAULT_FONT_NAME;
  return name.startsWith('minor') ? (wordDocument.themeFontNames.minor ?? DEFAULT_FONT_NAME) : name;
}

function createSpanStyle(properties: Properties, fontName: string, story: Story, link?: string): SpanStyle {
  // A right-to-left run takes the complex script variants: w:szCs, w:bCs and w:iCs.
  const suffix = isEnabled(properties.rtl) ? 'Cs' : '';
  const size = Math.max(
    MIN_FONT_SIZE,
    parseLength(properties[`sz${suffix}`], HALF_POINTS_PER_POINT) ?? DEFAULT_FONT_SIZE,
  );
  const scriptRise = SCRIPT_RISES[properties.vertAlign ?? ''];
  const backgroundColor = HIGHLIGHT_COLORS[properties.highlight ?? ''] ?? getShading(properties);
  const visibleBackground = backgroundColor ?? story.backgroundColor;
  const isOnDark = visibleBackground && colord(visibleBackground).brightness() < MAX_DARK_BRIGHTNESS;
  return {
    family: findSubstituteFamily(fontName) ?? DEFAULT_FONT_FAMILY,
    size: scriptRise ? size * SCRIPT_SCALE : size,
    isBold: isEnabled(properties[`b${suffix}`]),
    isItalic: isEnabled(properties[`i${suffix}`]),
    isUnderlined: isEnabled(properties.u) && properties.u !== 'true',
    isStruck: isEnabled(properties.strike) || isEnabled(properties.dstrike),
    color: parseColor(properties.color) ?? (isOnDark ? WHITE : BLACK),
    backgroundColor,
    rise: size * (scriptRise ?? 0) + (parseLength(properties.position, HALF_POINTS_PER_POINT) ?? 0),
    link,
  };
}

/** Returns one span, or several for small capitals. */
export function createSpans(text: string, properties: Properties, story: Story, link?: string): TextSpan[] {
  const fontName = getFontName(properties, story);
  const style = createSpanStyle(properties, fontName, story, link);
  const unicodeText = replaceSymbols(text, fontName);
  if (isEnabled(properties.caps)) return [createTextSpan(unicodeText.toUpperCase(), style)];
  if (!isEnabled(properties.smallCaps) || text === '') return [createTextSpan(unicodeText, style)];
  const smallStyle = { ...style, size: style.size * SMALL_CAPITAL_SCALE };
  return unicodeText
    .split(LOWER_CASE_LETTERS)
    .filter(Boolean)
    .map((part) => createTextSpan(part.toUpperCase(), LOWER_CASE_LETTERS.test(part) ? smallStyle : style));
}
