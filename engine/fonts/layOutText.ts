import { LineBreaker } from 'linebreak';
import { transformRect, uniteRects, type Rect, type Size } from '@/domain/geometry';
import type { AssetLoader } from '@/engine/runtime/host';
import { loadFontStack, type FontStack, type FontStyle } from './fontStack';
import { getLineInkBounds, getTextDirection, hasMissingGlyphs, shapeLine, type ShapedLine } from './shapeLine';

export interface TextStyle extends FontStyle {
  /** In points. */
  size: number;
}

export interface TextLayoutOptions {
  /** Lines wrap at this width, which is then the layout's width. */
  maxWidth?: number;
  /** By default left, and right for a right-to-left paragraph. */
  align?: keyof typeof ALIGNMENT_FRACTIONS;
  /** A multiple of the font size. By default the font's own. */
  lineHeight?: number;
}

export interface TextLine extends ShapedLine {
  text: string;
  /** In points from the layout's left edge. */
  x: number;
  /** In points from the layout's top edge. */
  baseline: number;
}

export interface TextLayout extends Size {
  fontSize: number;
  lines: TextLine[];
  /** True if no bundled font has one of the characters, which is then drawn as a box. */
  hasMissingGlyphs: boolean;
}

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };
const PARAGRAPH_SEPARATOR = /\r\n|[\n\r\u2028\u2029]/;
const CHARACTER_WITH_MARKS = /.\p{M}*/gu;

function wrapParagraph(paragraph: string, stack: FontStack, maxAdvance: number): string[] {
  const isTooWide = (text: string): boolean => shapeLine(text.trimEnd(), stack).advance > maxAdvance;
  const segments = [...new LineBreaker(paragraph)].flatMap(({ substring }) =>
    isTooWide(substring) ? (substring.match(CHARACTER_WITH_MARKS) ?? []) : substring,
  );
  const lines = [''];
  for (const segment of segments) {
    const line = lines[lines.length - 1];
    if (line && isTooWide(line + segment)) lines.push(segment);
    else lines[lines.length - 1] += segment;
  }
  return lines.map((line) => line.trimEnd());
}

/** Loads the fonts that `text` needs, and shapes, wraps and aligns it. */
export async function layOutText(
  assets: AssetLoader,
  text: string,
  style: TextStyle,
  { maxWidth, align, lineHeight }: TextLayoutOptions = {},
): Promise<TextLayout> {
  const paragraphs = text
    .normalize('NFC')
    .split(PARAGRAPH_SEPARATOR)
    .map((paragraph) => paragraph.replace(/\p{Cc}/gu, ' '));
  const stack = await loadFontStack(assets, style, paragraphs.join(''));
  const shapedLines = paragraphs.flatMap((paragraph) => {
    const direction = getTextDirection(paragraph);
    const alignment = ALIGNMENT_FRACTIONS[align ?? (direction === 'rtl' ? 'right' : 'left')];
    const lineTexts = maxWidth === undefined ? [paragraph] : wrapParagraph(paragraph, stack, maxWidth / style.size);
    return lineTexts.map((lineText) => ({ ...shapeLine(lineText, stack, { direction }), text: lineText, alignment }));
  });

  const { ascent, descent, lineGap } = stack[0].font.metrics;
  const linePitch = lineHeight ?? ascent + descent + lineGap;
  const firstBaseline = (linePitch + ascent - descent) / 2;
  const width = maxWidth ?? shapedLines.reduce((widest, { advance }) => Math.max(widest, advance), 0) * style.size;
  const lines = shapedLines.map(({ alignment, ...line }, lineIndex) => ({
    ...line,
    x: (width - line.advance * style.size) * alignment,
    baseline: (firstBaseline + lineIndex * linePitch) * style.size,
  }));
  const height = lines.length * linePitch * style.size;
  return { width, height, fontSize: style.size, lines, hasMissingGlyphs: lines.some(hasMissingGlyphs) };
}

/** Returns the bounds of the outlines from the layout's top left. Swashes and accents can extend past the layout. */
export function getInkBounds({ lines, fontSize }: TextLayout): Rect | null {
  const lineBounds = lines.flatMap((line) => {
    const bounds = getLineInkBounds(line);
    return bounds ? transformRect(bounds, [fontSize, 0, 0, fontSize, line.x, line.baseline]) : [];
  });
  return lineBounds.length > 0 ? lineBounds.reduce(uniteRects) : null;
}
