import createBidi from 'bidi-js';
import type { Rect } from '@/domain/geometry';
import type { ShapedGlyph } from './Font';
import { INVISIBLE_CHARACTER, hasCharacter, type FontStack, type StyledFont } from './fontStack';

export type TextDirection = 'ltr' | 'rtl';

interface ShapingOptions {
  /** The paragraph's direction. By default, that of the first letter. */
  direction?: TextDirection;
  /** OpenType feature tags, such as "kern". */
  disabledFeatures?: readonly string[];
}

/** Text in one font and one direction. */
interface TextRun {
  text: string;
  start: number;
  styledFont: StyledFont;
  bidiLevel: number;
}

export interface ShapedRun {
  text: string;
  styledFont: StyledFont;
  isRightToLeft: boolean;
  glyphs: ShapedGlyph[];
}

export interface ShapedLine {
  /** From left to right. */
  runs: ShapedRun[];
  /** In ems. */
  advance: number;
}

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\u200f\u202b\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc]/;
const COMBINING_MARK = /\p{M}/u;
const FIRST_COMBINING_MARK = '\u0300';
const MISSING_GLYPH_ID = 0;

const bidi = createBidi();

export function getTextDirection(text: string): TextDirection {
  return RIGHT_TO_LEFT_CHARACTER.test(text) && bidi.getEmbeddingLevels(text).paragraphs[0].level % 2 ? 'rtl' : 'ltr';
}

function selectFont(stack: FontStack, character: string, previousFont: StyledFont | undefined): StyledFont {
  if (previousFont && character >= FIRST_COMBINING_MARK) {
    // A mark or joiner is shaped together with the character before it.
    if (INVISIBLE_CHARACTER.test(character)) return previousFont;
    if (COMBINING_MARK.test(character) && hasCharacter(previousFont, character)) return previousFont;
  }
  return stack.find((styledFont) => hasCharacter(styledFont, character)) ?? stack[0];
}

function splitIntoRuns(text: string, stack: FontStack, bidiLevels?: Uint8Array): TextRun[] {
  const runs: TextRun[] = [];
  let run: TextRun | undefined;
  let start = 0;
  for (const character of text) {
    const styledFont = selectFont(stack, character, run?.styledFont);
    const bidiLevel = bidiLevels?.[start] ?? 0;
    if (run?.styledFont !== styledFont || run.bidiLevel !== bidiLevel) {
      run = { text: '', start, styledFont, bidiLevel };
      runs.push(run);
    }
    run.text += character;
    start += character.length;
  }
  return runs;
}

function splitIntoVisualRuns(text: string, stack: FontStack, direction: TextDirection | undefined): TextRun[] {
  if (direction !== 'rtl' && !RIGHT_TO_LEFT_CHARACTER.test(text)) return splitIntoRuns(text, stack);
  const embedding = bidi.getEmbeddingLevels(text, direction);
  const runsByStart = new Map(splitIntoRuns(text, stack, embedding.levels).map((run) => [run.start, run]));
  return bidi.getReorderedIndices(text, embedding).flatMap((index) => runsByStart.get(index) ?? []);
}

/** Shapes text that has no line break, taking each character from the first font of `stack` that has it. */
export function shapeLine(text: string, stack: FontStack, options: ShapingOptions = {}): ShapedLine {
  let advance = 0;
  const runs = splitIntoVisualRuns(text, stack, options.direction).map((run) => {
    const isRightToLeft = run.bidiLevel % 2 === 1;
    const glyphs = run.styledFont.font.shapeText(run.text, isRightToLeft, options.disabledFeatures ?? []);
    for (const glyph of glyphs) advance += glyph.advance;
    return { text: run.text, styledFont: run.styledFont, isRightToLeft, glyphs };
  });
  return { runs, advance };
}

export function hasMissingGlyphs({ runs }: ShapedLine): boolean {
  return runs.some(({ glyphs }) => glyphs.some(({ glyphId }) => glyphId === MISSING_GLYPH_ID));
}

/** Returns the bounds of the outlines in ems from the start of the baseline, with y down; null for a blank line. */
export function getLineInkBounds({ runs }: ShapedLine): Rect | null {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  let penX = 0;
  for (const { styledFont, glyphs } of runs) {
    for (const { glyphId, advance, offsetX, offsetY } of glyphs) {
      const { x, y, width, height } = styledFont.font.getGlyphBounds(glyphId);
      if (width > 0) {
        left = Math.min(left, penX + offsetX + x);
        right = Math.max(right, penX + offsetX + x + width);
        top = Math.min(top, y - offsetY);
        bottom = Math.max(bottom, y - offsetY + height);
      }
      penX += advance;
    }
  }
  return left < right ? { x: left, y: top, width: right - left, height: bottom - top } : null;
}
