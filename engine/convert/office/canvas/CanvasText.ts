import { DEFAULT_FONT_FAMILY } from '@/domain/fonts';
import type { Point } from '@/domain/geometry';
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
}

interface PositionedText {
  line: ShapedLine;
  size: number;
  metrics: FontMetrics;
  /** From the anchor that `fillText` is given to the left end of the alphabetic baseline. */
  offset: Point;
}

const CSS_FONT = /^(.*?)([\d.e+-]+)px (.*)$/;
const BOLD_WEIGHT = /bold|[6-9]00/;
/** Office forms no ligatures by default. */
const LIGATURE_FEATURES = ['liga', 'clig'];
const EMPTY_BOUNDS = { x: 0, y: 0, width: 0, height: 0 };

function addLetterSpacing(line: ShapedLine, spacingEms: number): void {
  if (!spacingEms) return;
  const baseGlyphs = line.runs.flatMap(({ glyphs }) => glyphs).filter(({ advance }) => advance !== 0);
  for (const glyph of baseGlyphs) glyph.advance += spacingEms;
  line.advance += baseGlyphs.length * spacingEms;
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

  constructor(private readonly getFontStack: GetFontStack) {}

  positionText(text: string, state: StateContext): PositionedText {
    const { name, size, stack } = this.fonts.get(state.font) ?? this.parseFont(state.font);
    const line = shapeLine(replaceSymbols(text.replace(/\p{Cc}/gu, ' '), name), stack, {
      direction: state.direction === 'rtl' ? 'rtl' : 'ltr',
      disabledFeatures: state.fontKerning === 'none' ? [...LIGATURE_FEATURES, 'kern'] : LIGATURE_FEATURES,
    });
    addLetterSpacing(line, parseFloat(state.letterSpacing) / size);
    const { metrics } = stack[0].font;
    const offset = {
      x: -line.advance * size * getAlignmentFraction(state),
      y: getBaselineOffset(state.textBaseline, metrics) * size,
    };
    return { line, size, metrics, offset };
  }

  measureText(text: string, state: StateContext): Partial<TextMetrics> {
    const { line, size, metrics, offset } = this.positionText(text, state);
    const ink = getLineInkBounds(line) ?? EMPTY_BOUNDS;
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
    const font = { name: names[0], size: Number(size), stack };
    this.fonts.set(cssFont, font);
    return font;
  }
}
