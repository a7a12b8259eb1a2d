import type { PDFRef } from 'pdf-lib';
import { multiplyMatrices, type Matrix } from '@/domain/geometry';
import { formatNumbers } from '@/engine/pdf/writer/formatNumbers';
import type { FontEmbedder } from './FontEmbedder';
import { GLYPH_UNITS_PER_EM, type FontSubset } from './FontSubset';
import type { TextLayout } from './layOutText';
import type { ShapedLine, ShapedRun } from './shapeLine';

export interface TextContent {
  /** Content stream operators, in ASCII. */
  operators: string;
  /** The entries that `operators` needs in the /Font resource dictionary. */
  fonts: Record<string, PDFRef>;
}

const SYNTHETIC_ITALIC_SKEW = 0.2;
const SYNTHETIC_BOLD_STROKE_EMS = 0.03;
/** A smaller positioning error, in glyph units, is carried to the next glyph rather than written. */
const MIN_ADJUSTMENT = 4;
/** Extractors reverse right-to-left text by character, which would swap the two letters of a lam-alef ligature. */
const LAM_ALEF_LIGATURES = new Map(
  [...'\ufef5\ufef7\ufef9\ufefb'].map((ligature) => [ligature.normalize('NFKC'), ligature]),
);

/** Divides each cluster's characters among its glyphs. The last glyph takes the remainder, as a ligature does. */
function getGlyphTexts({ text, glyphs, isRightToLeft }: ShapedRun): string[] {
  const isOneToOne = glyphs.length === text.length && glyphs.every(({ cluster }, index) => cluster === index);
  if (isOneToOne) return text.split('');
  const clusters = glyphs.map(({ cluster }) => cluster);
  if (isRightToLeft) clusters.reverse();
  const glyphTexts: string[] = [];
  for (let start = 0, end = 0; start < clusters.length; start = end) {
    while (clusters[end] === clusters[start]) end++;
    const characters = [...text.slice(clusters[start], clusters[end])];
    for (let index = start; index < end - 1; index++) glyphTexts.push(characters.shift() ?? '');
    glyphTexts.push(characters.join(''));
  }
  if (!isRightToLeft) return glyphTexts;
  return glyphTexts.reverse().map((glyphText) => LAM_ALEF_LIGATURES.get(glyphText) ?? glyphText);
}

function formatGlyphs(run: ShapedRun, subset: FontSubset, fontSize: number): string {
  const glyphTexts = getGlyphTexts(run);
  let operators = '[<';
  let rise = 0;
  /** How far the viewer's text position is to the right of the shaped pen position, in glyph units. */
  let drift = 0;
  run.glyphs.forEach(({ glyphId, advance, offsetX, offsetY }, index) => {
    if (offsetY !== rise) operators += `>]TJ ${formatNumbers([offsetY * fontSize])} Ts[<`;
    rise = offsetY;
    const adjustment = Math.round(drift - offsetX * GLYPH_UNITS_PER_EM);
    if (Math.abs(adjustment) >= MIN_ADJUSTMENT) {
      operators += `>${adjustment}<`;
      drift -= adjustment;
    }
    operators += subset.encodeGlyph(glyphId, glyphTexts[index]);
    drift += subset.getGlyphWidth(glyphId) - advance * GLYPH_UNITS_PER_EM;
  });
  return `${operators}>]TJ${rise === 0 ? '' : ' 0 Ts'}`;
}

/** Draws `line` from the origin of `matrix`, which has y up. Synthetic bold also uses the stroke colour. */
export function createLineOperators(
  line: ShapedLine,
  fontSize: number,
  matrix: Matrix,
  embedder: FontEmbedder,
): TextContent {
  const content: TextContent = { operators: '', fonts: {} };
  let penX = 0;
  for (const run of line.runs) {
    const { font, hasSyntheticBold, hasSyntheticItalic } = run.styledFont;
    const subset = embedder.getSubset(font);
    const textMatrix = multiplyMatrices([1, 0, hasSyntheticItalic ? SYNTHETIC_ITALIC_SKEW : 0, 1, penX, 0], matrix);
    const textState = `/${subset.resourceName} ${formatNumbers([fontSize])} Tf ${formatNumbers(textMatrix)} Tm`;
    const textObject = `BT${textState}${formatGlyphs(run, subset, fontSize)} ET\n`;
    content.operators += hasSyntheticBold
      ? `q 2 Tr 1 j[]0 d ${formatNumbers([fontSize * SYNTHETIC_BOLD_STROKE_EMS])} w ${textObject}Q\n`
      : textObject;
    content.fonts[subset.resourceName] = subset.ref;
    for (const { advance } of run.glyphs) penX += advance * fontSize;
  }
  return content;
}

/**
 * Draws `layout` in the box from (0, 0) to (width, height). Set both the fill and the stroke colour first. The font
 * names are unique only within `embedder`, so put the operators in a form XObject with its own resources.
 */
export function createTextOperators(layout: TextLayout, embedder: FontEmbedder): TextContent {
  const contents = layout.lines.map((line) =>
    createLineOperators(line, layout.fontSize, [1, 0, 0, 1, line.x, layout.height - line.baseline], embedder),
  );
  return {
    operators: contents.map(({ operators }) => operators).join(''),
    fonts: Object.fromEntries(contents.flatMap(({ fonts }) => Object.entries(fonts))),
  };
}
