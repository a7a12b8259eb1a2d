// A box or picture on a page that fills the photo has the page's paper and print around it. A page has a desk.
import type { Point } from '@/domain/geometry';
import { containsPoint, type Quad } from '@/domain/scan/quad';
import { getQuantile } from '@/engine/scan/statistics';
import type { EdgeMap } from './edgeMap';

const CELL_SIZE = 10;
const MIN_STROKE_INK = 0.1;
/** One line, such as a cable, crosses each row and column of a cell at most once. Letters exceed that on one axis. */
const MIN_STROKE_COUNTS = { major: CELL_SIZE + 1, minor: 6 };
/** In units of lightness, of which 10 are about 5% on paper. */
const MAX_CELL_RANGE = 25;
const MAX_PAPER_DEFICIT = 30;
const MIN_FILL_DEFICIT = 25;
const MIN_PAPER_SHARE = 0.45;
/** A surface this even, and this close to the lightest paper inside the outline, is that same paper. */
const MIN_SAME_PAPER_SHARE = 0.8;
const MAX_SAME_PAPER_DEFICIT = 5;
const PAPER_QUANTILE = 0.9;
/** A word is enough on likely paper. The pens and cables around a white sheet can resemble a few words. */
const MIN_PRINT_CELL_COUNTS = { likelyPaper: 3, possibleDesk: 18 };
/** Luma 245. A camera exposes no desk this brightly, so it is the paper of a flatbed scan or a screenshot. */
const MIN_PURE_WHITE_LIGHTNESS = 390;
const MIN_MARKED_CELL_COUNT = 2;

interface Cell {
  center: Point;
  isInside: boolean;
  lightness: number;
  isEven: boolean;
  hasInk: boolean;
  hasPrint: boolean;
}

function measureCell({ width, channels: [lightness], ink }: EdgeMap, quad: Quad, { x, y }: Point): Cell {
  let [minimum, maximum, rowStrokeCount, columnStrokeCount] = [Infinity, 0, 0, 0];
  for (let start = y * width + x; start < (y + CELL_SIZE) * width; start += width) {
    for (let index = start; index < start + CELL_SIZE; index++) {
      if (lightness[index] < minimum) minimum = lightness[index];
      if (lightness[index] > maximum) maximum = lightness[index];
      if (ink[index] < MIN_STROKE_INK) continue;
      if (ink[index - 1] < MIN_STROKE_INK) rowStrokeCount++;
      if (ink[index - width] < MIN_STROKE_INK) columnStrokeCount++;
    }
  }
  const center = { x: x + CELL_SIZE / 2, y: y + CELL_SIZE / 2 };
  return {
    center,
    isInside: containsPoint(quad, center),
    lightness: minimum,
    isEven: maximum - minimum < MAX_CELL_RANGE,
    hasInk: rowStrokeCount + columnStrokeCount >= MIN_STROKE_COUNTS.minor,
    hasPrint:
      Math.max(rowStrokeCount, columnStrokeCount) >= MIN_STROKE_COUNTS.major &&
      Math.min(rowStrokeCount, columnStrokeCount) >= MIN_STROKE_COUNTS.minor,
  };
}

function measureCells(edges: EdgeMap, quad: Quad): Cell[] {
  const cells: Cell[] = [];
  for (let y = 1; y + CELL_SIZE <= edges.height; y += CELL_SIZE) {
    for (let x = 1; x + CELL_SIZE <= edges.width; x += CELL_SIZE) cells.push(measureCell(edges, quad, { x, y }));
  }
  return cells;
}

function getLightness(cells: Cell[], quantile = 0.5): number {
  const lightnesses = cells.map(({ lightness }) => lightness);
  return getQuantile(lightnesses, quantile);
}

/** Ignores the cells that the outline itself, or its shadow, passes through. */
function hasMarksAround(quad: Quad, outsideCells: Cell[]): boolean {
  const offsets = [-CELL_SIZE, CELL_SIZE];
  const isNearOutline = ({ x, y }: Point): boolean =>
    offsets.some((offsetX) => offsets.some((offsetY) => containsPoint(quad, { x: x + offsetX, y: y + offsetY })));
  const markedCells = outsideCells.filter((cell) => (cell.hasInk || !cell.isEven) && !isNearOutline(cell.center));
  return markedCells.length >= MIN_MARKED_CELL_COUNT;
}

/** True if `quad` is surrounded by paper with print: an even surface, not much darker than the inside. */
export function isPrintedOnPage(edges: EdgeMap, quad: Quad): boolean {
  const cells = measureCells(edges, quad);
  const insideCells = cells.filter(({ isInside }) => isInside);
  const insideLightness = getLightness(insideCells);
  const outsideCells = cells.filter(({ isInside }) => !isInside);
  const paperCells = outsideCells.filter((cell) => cell.isEven && cell.lightness > insideLightness - MAX_PAPER_DEFICIT);
  if (paperCells.length < MIN_PAPER_SHARE * outsideCells.length) return false;
  const paperLightness = getLightness(paperCells);
  if (paperLightness >= MIN_PURE_WHITE_LIGHTNESS) return hasMarksAround(quad, outsideCells);
  const isDarkerInside = paperLightness - insideLightness > MIN_FILL_DEFICIT;
  const isSamePaper =
    paperCells.length >= MIN_SAME_PAPER_SHARE * outsideCells.length &&
    paperLightness >= getLightness(insideCells, PAPER_QUANTILE) - MAX_SAME_PAPER_DEFICIT;
  const printCellCount = paperCells.filter(({ hasPrint }) => hasPrint).length;
  return printCellCount >= MIN_PRINT_CELL_COUNTS[isDarkerInside || isSamePaper ? 'likelyPaper' : 'possibleDesk'];
}
