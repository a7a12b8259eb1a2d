import { rotateSize, uniteRects, type Point, type Rect } from '@/domain/geometry';
import { createId } from '@/domain/ids';
import type { PageWord } from '@/domain/view/text';
import { getDistanceToRect, type Highlight } from './annotations';

/** In line heights. A wider gap, as between table cells, is left unmarked. */
const MAX_WORD_GAP = 1.5;

function findNearestWord(words: PageWord[], point: Point): { index: number; distance: number } {
  let nearest = { index: -1, distance: Infinity };
  words.forEach((word, index) => {
    const distance = getDistanceToRect(point, word.rect);
    if (distance < nearest.distance) nearest = { index, distance };
  });
  return nearest;
}

/** Returns the whole words from `start` to `end`, or none if neither is within `tolerance` points of a word. */
export function selectWords(words: PageWord[], start: Point, end: Point, tolerance: number): PageWord[] {
  const [first, last] = [start, end].map((point) => findNearestWord(words, point));
  if (Math.min(first.distance, last.distance) > tolerance) return [];
  return words.slice(Math.min(first.index, last.index), Math.max(first.index, last.index) + 1);
}

function isRunContinuation(previous: PageWord, word: PageWord): boolean {
  const rects = [previous.rect, word.rect, uniteRects(previous.rect, word.rect)];
  const [previousSize, size, unitedSize] = rects.map((rect) => rotateSize(rect, word.rotation));
  const gap = unitedSize.width - previousSize.width - size.width;
  return previous.lineIndex === word.lineIndex && gap <= MAX_WORD_GAP * unitedSize.height;
}

/** Returns one rectangle for each run of adjacent words on a line. */
function mergeWordRects(words: PageWord[]): Rect[] {
  const rects: Rect[] = [];
  words.forEach((word, index) => {
    const runRect = index > 0 && isRunContinuation(words[index - 1], word) ? rects.pop() : undefined;
    rects.push(runRect ? uniteRects(runRect, word.rect) : word.rect);
  });
  return rects;
}

export function groupWordsByLine(words: PageWord[]): PageWord[][] {
  const lines: PageWord[][] = [];
  for (const word of words) (lines[word.lineIndex] ??= []).push(word);
  return lines;
}

export function createHighlight(words: PageWord[], color: string): Highlight {
  const [{ rotation }] = words;
  return { kind: 'highlight', id: createId(), savedIndex: null, color, rotation, rects: mergeWordRects(words) };
}
