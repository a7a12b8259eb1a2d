import { uniteRects, type Rect, type Rotation } from '@/domain/geometry';
import { getUprightRect, joinWords, type TextLine, type TextWord } from '@/engine/pdfium/textLines';
import { isListMarker } from './listMarkers';

export type Word = Pick<TextWord, 'text' | 'hasSpaceBefore' | 'style'>;

/** Words of one line with no wide gap between them. `rect` is turned and mirrored so that they run left to right. */
export interface Segment {
  words: Word[];
  text: string;
  rect: Rect;
  /** That of most of its characters. */
  fontSize: number;
}

/** In font sizes: wider than a justified space, and narrower than the gutter between columns. */
export const MIN_GUTTER_WIDTH = 0.8;
/** In font sizes. A list marker stays with its item across a gap up to this wide. */
const MAX_MARKER_GAP = 3.5;
const RIGHT_TO_LEFT_LETTER = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;

/** Returns the value of `getValue` that the most characters have. */
function findDominantValue<Value>(words: Word[], getValue: (word: Word) => Value): Value | undefined {
  const counts = new Map<Value, number>();
  for (const word of words) counts.set(getValue(word), (counts.get(getValue(word)) ?? 0) + word.text.length);
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0];
}

/** Rounds to half a point. */
export function findDominantFontSize(words: Word[]): number {
  return findDominantValue(words, ({ style }) => Math.round(style.fontSize * 2) / 2) || 1;
}

function createSegment(words: Word[], rect: Rect): Segment {
  return { words, rect, text: joinWords(words), fontSize: findDominantFontSize(words) };
}

export function getBounds(segments: Segment[]): Rect {
  return segments.map(({ rect }) => rect).reduce(uniteRects);
}

export function getRight({ x, width }: Rect): number {
  return x + width;
}

export function getBottom({ y, height }: Rect): number {
  return y + height;
}

export function joinSegments(segments: Segment[]): Segment {
  return segments.length === 1
    ? segments[0]
    : createSegment(
        segments.flatMap(({ words }) => words),
        getBounds(segments),
      );
}

function splitLine(line: TextLine, isMirrored: boolean): Segment[] {
  const parts: { words: Word[]; rect: Rect; widestWordRect: Rect }[] = [];
  for (const { text, hasSpaceBefore, style, rect: displayRect } of line.words) {
    const uprightRect = getUprightRect(displayRect, style.rotation);
    const rect = isMirrored ? { ...uprightRect, x: -getRight(uprightRect) } : uprightRect;
    const part = parts.at(-1);
    const gap = part ? Math.max(rect.x - getRight(part.rect), part.rect.x - getRight(rect)) : Infinity;
    const isAfterMarker = part?.words.length === 1 && isListMarker(part.words[0].text) && /\p{L}/u.test(text);
    if (part && gap < style.fontSize * (isAfterMarker ? MAX_MARKER_GAP : MIN_GUTTER_WIDTH)) {
      part.words.push({ text, hasSpaceBefore, style });
      part.rect = uniteRects(part.rect, rect);
      if (rect.width > part.widestWordRect.width) part.widestWordRect = rect;
    } else {
      parts.push({ words: [{ text, hasSpaceBefore: true, style }], rect, widestWordRect: rect });
    }
  }
  // Superscripts and the tall boxes of mathematical fonts would make a segment overlap the lines around it.
  return parts.map(({ words, rect: { x, width }, widestWordRect: { y, height } }) =>
    createSegment(words, { x, y, width, height }),
  );
}

/** In vertical writing each character is a line of its own, and the order of drawing is the order of reading. */
function joinVerticalText(lines: TextLine[]): Segment | null {
  const stackedLines = lines.filter(({ words }) => words.length === 1 && /^[\u3000-\u9fff]$/.test(words[0].text));
  if (stackedLines.length <= lines.length / 2) return null;
  const words = lines.flatMap((line) => line.words).map(({ text, style }) => ({ text, style, hasSpaceBefore: false }));
  return createSegment(words, lines.map(({ rect }) => rect).reduce(uniteRects));
}

/** Returns a page's segments for each direction of writing that it has, starting with the main one. */
export function splitIntoSegments(lines: TextLine[]): Segment[][] {
  const verticalText = joinVerticalText(lines);
  if (verticalText) return [[verticalText]];
  const words = lines.flatMap((line) => line.words);
  const isMirrored = findDominantValue(words, ({ text }) => RIGHT_TO_LEFT_LETTER.test(text)) ?? false;
  const getRotation = ({ style }: Word): Rotation => style.rotation;
  const rotations = new Set([findDominantValue(words, getRotation), ...words.map(getRotation)]);
  return [...rotations].map((rotation) =>
    lines.filter((line) => getRotation(line.words[0]) === rotation).flatMap((line) => splitLine(line, isMirrored)),
  );
}
