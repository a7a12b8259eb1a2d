import { DEFAULT_FONT_FAMILY } from '@/domain/fonts';
import type { Point, Rect } from '@/domain/geometry';
import type { GetFontStack } from './documentFonts';
import { replaceSymbols } from '@/engine/convert/office/symbolFonts';
import type { FontMetrics } from '@/engine/fonts/Font';
import type { FontStack } from '@/engine/fonts/fontStack';
import { getLineInkBounds, shapeLine, type ShapedLine } from '@/engine/fonts/shapeLine';
import { findSubstituteFamily } from '@/engine/fonts/substituteFamily';
import type { StateContext } from './StateContext';

interface CanvasFont {
  name: string;
  size: number;
  stack: FontStack;
  /** By direction, kerning, letter spacing and text. All sizes of `stack` share it. */
  shapedTexts: Map<string, ShapedText>;
}

/** In ems, with y down. */
interface ShapedText {
  line: ShapedLine;
  inkBounds: Rect;
}

interface PositionedText extends ShapedText {
  size: number;
  metrics: FontMetrics;
  /** From the anchor that `fillText` is given to the left end of the alphabetic baseline. */
  offset: Point;
}

const CSS_FONT = /^(.*?)([\d.e+-]+)px (.*)$/;
const BOLD_WEIGHT = /bold|[6-9]00/;
/** Office forms no ligatures by default. */
const LIGATURE_FEATURES = ['liga', 'clig'];
const MAX_CACHED_TEXT_COUNT = 2000;
const EMPTY_BOUNDS = { x: 0, y: 0, width: 0, height: 0 };

function addLetterSpacing(line: ShapedLine, spacingEms: number): void {
  const baseGlyphs = line.runs.flatMap(({ glyphs }) => glyphs).filter(({ advance }) => advance !== 0);
  for (const glyph of baseGlyphs) glyph.advance += spacingEms;
  line.advance += baseGlyphs.length * spacingEms;
}

function shapeText(text: string, stack: FontStack, spacingEms: number, state: StateContext): ShapedText {
  const line = shapeLine(text, stack, {
    direction: state.direction === 'rtl' ? 'rtl' : 'ltr',
    disabledFeatures: state.fontKerning === 'none' ? [...LIGATURE_FEATURES, 'kern'] : LIGATURE_FEATURES,
  });
  if (spacingEms) addLetterSpacing(line, spacingEms);
  return { line, inkBounds: getLineInkBounds(line) ?? EMPTY_BOUNDS };
}

/** Layout measures each text many times. */
function getShapedText(text: string, { size, stack, shapedTexts }: CanvasFont, state: StateContext): ShapedText {
  const spacingEms = parseFloat(state.letterSpacing) / size;
  const key = `${state.direction} ${state.fontKerning} ${spacingEms} ${text}`;
  let shapedText = shapedTexts.get(key);
  if (!shapedText) {
    shapedText = shapeText(text, stack, spacingEms, state);
    if (shapedTexts.size >= MAX_CACHED_TEXT_COUNT) shapedTexts.clear();
    shapedTexts.set(key, shapedText);
  }
  return shapedText;
}

function getAlignmentFraction({ textAlign, direction }: StateContext): number {
  const startFraction = direction === 'rtl' ? 1 : 0;
  return { left: 0, center: 0.5, right: 1, start: startFraction, end: 1 - startFraction }[textAlign];
}

function getBaselineOffset(textBaseline: CanvasTextBaseline, { ascent, descent }: FontMetrics): number {
  const top = ascent / (ascent + descent);
  return { alphabetic: 0, top, hanging: top, middle: top - 0.5, bottom: top - 1, ideographic: -descent }[textBaseline];
}

/** Shapes and measures canvas text with the bundled fonts, so that every host breaks lines and pages alike. */
export class CanvasText {
  private readonly fonts = new Map<string, CanvasFont>();
  private readonly shapedTextsByStack = new Map<FontStack, CanvasFont['shapedTexts']>();

  constructor(private readonly getFontStack: GetFontStack) {}

  positionText(text: string, state: StateContext): PositionedText {
    const font = this.fonts.get(state.font) ?? this.parseFont(state.font);
    const { name, size, stack } = font;
    const { line, inkBounds } = getShapedText(replaceSymbols(text.replace(/\p{Cc}/gu, ' '), name), font, state);
    const { metrics } = stack[0].font;
    const offset = {
      x: -line.advance * size * getAlignmentFraction(state),
      y: getBaselineOffset(state.textBaseline, metrics) * size,
    };
    return { line, inkBounds, size, metrics, offset };
  }

  measureText(text: string, state: StateContext): Partial<TextMetrics> {
    const { line, inkBounds: ink, size, metrics, offset } = this.positionText(text, state);
    return {
      width: line.advance * size,
      fontBoundingBoxAscent: metrics.ascent * size - offset.y,
      fontBoundingBoxDescent: metrics.descent * size + offset.y,
      actualBoundingBoxLeft: -ink.x * size - offset.x,
      actualBoundingBoxRight: (ink.x + ink.width) * size + offset.x,
      actualBoundingBoxAscent: -ink.y * size - offset.y,
      actualBoundingBoxDescent: (ink.y + ink.height) * size + offset.y,
    };
  }

  private parseFont(cssFont: string): CanvasFont {
    const [, keywords = '', size = '10', families = ''] = CSS_FONT.exec(cssFont) ?? [];
    const names = families.split(',').map((family) => family.trim().replace(/["']/g, ''));
    const family = names.map(findSubstituteFamily).find(Boolean) ?? DEFAULT_FONT_FAMILY;
    const stack = this.getFontStack({
      family,
      isBold: BOLD_WEIGHT.test(keywords),
      isItalic: keywords.includes('italic'),
    });
    const shapedTexts = this.shapedTextsByStack.get(stack) ?? new Map<string, ShapedText>();
    this.shapedTextsByStack.set(stack, shapedTexts);
    const font = { name: names[0], size: Number(size), stack, shapedTexts };
    this.fonts.set(cssFont, font);
    return font;
  }
}
