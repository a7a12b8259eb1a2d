import { blurPlane } from '@/engine/scan/filters';
import type { Field } from './field';
import { PAPER_LEVEL } from './illumination';

/** A mark this many times as deep as the faintest ink is never sensor noise, however small. */
const MIN_CERTAIN_DEPTH_RATIO = 1.8;
/** About the area of a small letter. */
const MIN_STROKE_BLOCK_COUNT = 10;
/** In blocks. Keeps the dots, accents and punctuation of faint writing. */
const STROKE_RADIUS = 4;
/** Fewer small, faint marks than this are more likely blurred print than grain. */
const MIN_GRAIN_MARK_COUNT = 200;

/** Collects the blocks connected to the seed, diagonals included, and clears them in `unvisited`. */
function collectMark({ width, height }: Field, unvisited: Uint8Array, seedIndex: number): number[] {
  const blockIndexes = [seedIndex];
  unvisited[seedIndex] = 0;
  for (const index of blockIndexes) {
    const [x, y] = [index % width, Math.floor(index / width)];
    for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
      for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
        if (unvisited[row * width + column]) blockIndexes.push(row * width + column);
        unvisited[row * width + column] = 0;
      }
    }
  }
  return blockIndexes;
}

function findMarks(minimums: Field, maxInk: number): number[][] {
  const unvisited = new Uint8Array(minimums.values.length);
  for (let index = 0; index < unvisited.length; index++) unvisited[index] = Number(minimums.values[index] < maxInk);
  const marks: number[][] = [];
  for (let seedIndex = unvisited.indexOf(1); seedIndex >= 0; seedIndex = unvisited.indexOf(1, seedIndex)) {
    marks.push(collectMark(minimums, unvisited, seedIndex));
  }
  return marks;
}

/**
 * In a grainy photo, raises to `maxInk`, in place, the marks that are small, faint and far from any stroke.
 * `minimums` holds the darkest value of each block, and a value below `maxInk` is ink.
 */
export function removeSpeckles(minimums: Field, maxInk: number): void {
  const { values } = minimums;
  const maxCertainInk = PAPER_LEVEL - MIN_CERTAIN_DEPTH_RATIO * (PAPER_LEVEL - maxInk);
  const marks = findMarks(minimums, maxInk);
  const strokes = marks.filter(
    (mark) => mark.length >= MIN_STROKE_BLOCK_COUNT || mark.some((index) => values[index] < maxCertainInk),
  );
  if (marks.length - strokes.length < MIN_GRAIN_MARK_COUNT) return;

  const strokeMask = new Float32Array(values.length);
  for (const index of strokes.flat()) strokeMask[index] = 1;
  const strokeDensities = blurPlane(strokeMask, minimums, STROKE_RADIUS);
  for (const index of marks.flat()) {
    if (strokeDensities[index] === 0) values[index] = Math.ceil(maxInk);
  }
}
