// A recursive XY-cut: a region is split at its gutters if it has columns, and otherwise into horizontal bands.
import { isOnSameLine } from '@/engine/pdfium/textLines';
import { MIN_GUTTER_WIDTH, getBottom, getBounds, getRight, joinSegments, type Segment } from './segments';

export type Region = { kind: 'column'; lines: Segment[] } | { kind: 'table'; rows: Segment[][][] };

interface Interval {
  start: number;
  end: number;
}

/** In font sizes. Anything narrower is a column of a table. */
const MIN_TEXT_COLUMN_WIDTH = 9;
/** In running text, lines cover at least this much of their column's width. */
const MIN_TEXT_FILL = 0.65;
const MIN_SPACED_TEXT_FILL = 0.85;
/** In font sizes. */
const MAX_TEXT_PITCH = 1.9;
/** In a table, at least this many of one column's cells are level with a cell of the next. */
const MIN_TABLE_ALIGNMENT = 0.7;
const MIN_COLUMN_LINE_COUNT = 3;
const MAX_DEPTH = 20;

/** Adds `segments` to the horizontal extents that text covers. What lies between two of them is a gutter. */
function coverIntervals(segments: Segment[], intervals: Interval[] = []): Interval[] {
  const added = segments.map(({ rect, fontSize }) => ({
    start: rect.x,
    end: getRight(rect) + fontSize * MIN_GUTTER_WIDTH,
  }));
  const merged: Interval[] = [];
  for (const interval of intervals.concat(added).sort((first, second) => first.start - second.start)) {
    const last = merged.at(-1);
    if (last && interval.start < last.end) last.end = Math.max(last.end, interval.end);
    else merged.push({ start: interval.start, end: interval.end });
  }
  return merged;
}

function splitByIntervals(segments: Segment[], intervals: Interval[]): Segment[][] {
  return intervals.map(({ start, end }) => segments.filter(({ rect }) => rect.x >= start && rect.x < end));
}

/** Returns rows from the top, each from the left. */
export function groupIntoRows(segments: Segment[]): Segment[][] {
  const rows: Segment[][] = [];
  const getMiddle = ({ rect }: Segment): number => rect.y + rect.height / 2;
  for (const segment of [...segments].sort((first, second) => getMiddle(first) - getMiddle(second))) {
    const row = rows.at(-1);
    if (row && isOnSameLine(row[0].rect, segment.rect)) row.push(segment);
    else rows.push([segment]);
  }
  return rows.map((row) => row.sort((first, second) => first.rect.x - second.rect.x));
}

function isRunningText(segments: Segment[]): boolean {
  const lines = groupIntoRows(segments).map(joinSegments);
  const { width } = getBounds(segments);
  const isWide = width >= MIN_TEXT_COLUMN_WIDTH * lines[Math.floor(lines.length / 2)].fontSize;
  const coveredWidth = lines.reduce((total, { rect }) => total + rect.width, 0);
  const closeLines = lines
    .slice(1)
    .filter(({ rect, fontSize }, index) => rect.y - lines[index].rect.y < MAX_TEXT_PITCH * fontSize);
  // Double-spaced text is told from the padded rows of a table by its fuller lines.
  const minFill = closeLines.length >= lines.length / 2 ? MIN_TEXT_FILL : MIN_SPACED_TEXT_FILL;
  return isWide && lines.length > 1 && coveredWidth >= minFill * width * lines.length;
}

/** Tells the gutter between two columns of text from the gap between two columns of a table. */
function isColumnBoundary(left: Segment[], right: Segment[]): boolean {
  if (isRunningText(left) && isRunningText(right)) return true;
  const [fewer, more] = left.length < right.length ? [left, right] : [right, left];
  const isLevel = ({ rect, fontSize }: Segment): boolean =>
    more.some((other) => Math.abs(getBottom(other.rect) - getBottom(rect)) < fontSize / 4);
  return (
    fewer.length >= MIN_COLUMN_LINE_COUNT &&
    (isRunningText(left) || isRunningText(right)) &&
    fewer.filter(isLevel).length < MIN_TABLE_ALIGNMENT * fewer.length
  );
}

/** A lone segment between two columns, such as a centred page number, is read after them. */
function splitIntoColumns(parts: Segment[][]): Segment[][] {
  const strays = parts.slice(1, -1).filter((part) => part.length === 1);
  const mainParts = parts.filter((part) => !strays.includes(part));
  const columns: Segment[][][] = [];
  mainParts.forEach((part, index) => {
    if (index === 0 || isColumnBoundary(mainParts[index - 1], part)) columns.push([part]);
    else columns[columns.length - 1].push(part);
  });
  return columns.length > 1 ? [...columns.map((column) => column.flat()), ...strays] : [parts.flat()];
}

/** Rows stay in one band for as long as they share a gutter, or as long as they have none. */
function splitIntoBands(rows: Segment[][]): Segment[][] {
  const bands: Segment[][] = [];
  let intervals: Interval[] = [];
  for (const row of rows) {
    const [rowIntervals, joinedIntervals] = [coverIntervals(row), coverIntervals(row, intervals)];
    const band = bands.at(-1);
    if (band && (joinedIntervals.length > 1 || (intervals.length === 1 && rowIntervals.length === 1))) {
      band.push(...row);
      intervals = joinedIntervals;
    } else {
      bands.push([...row]);
      intervals = rowIntervals;
    }
  }
  return bands;
}

/** Joins consecutive bands of plain lines, which a wide space in one line can have separated. */
function joinBands(bands: Region[][]): Region[] {
  const regions: Region[] = [];
  bands.forEach((band, index) => {
    const [last, first] = [regions.at(-1), band[0]];
    const areUndivided = band.length === 1 && bands[index - 1]?.length === 1;
    if (areUndivided && last?.kind === 'column' && first.kind === 'column') last.lines.push(...first.lines);
    else regions.push(...band);
  });
  return regions;
}

/** Returns the columns of text and the tables of one page in reading order. */
export function findRegions(segments: Segment[], depth = 0): Region[] {
  if (segments.length === 0) return [];
  const intervals = coverIntervals(segments);
  const rows = groupIntoRows(segments);
  if (depth < MAX_DEPTH) {
    const columns = splitIntoColumns(splitByIntervals(segments, intervals));
    if (columns.length > 1) return columns.flatMap((column) => findRegions(column, depth + 1));
    const bands = intervals.length > 1 ? [] : splitIntoBands(rows);
    if (bands.length > 1) return joinBands(bands.map((band) => findRegions(band, depth + 1)));
  }
  return splitOffTables(rows, intervals);
}

/** A run of rows with text past the first column is a table. The rows around it are lines of text. */
function splitOffTables(rows: Segment[][], intervals: Interval[]): Region[] {
  const runs: { rows: Segment[][]; hasCells: boolean }[] = [];
  const hasLaterCell = (row: Segment[] = []): boolean => row.some(({ rect }) => rect.x >= intervals[0].end);
  for (const [index, row] of rows.entries()) {
    const hasCells = hasLaterCell(row) || (hasLaterCell(rows[index - 1]) && hasLaterCell(rows[index + 1]));
    const run = runs.at(-1);
    if (run?.hasCells === hasCells) run.rows.push(row);
    else runs.push({ rows: [row], hasCells });
  }
  return joinBands(
    runs.map((run): Region[] => {
      const cellIntervals = coverIntervals(run.rows.flat());
      const isTable = run.hasCells && run.rows.filter((row) => row.length > 1).length > 1 && cellIntervals.length > 1;
      return [
        isTable
          ? { kind: 'table', rows: run.rows.map((row) => splitByIntervals(row, cellIntervals)) }
          : { kind: 'column', lines: run.rows.map(joinSegments) },
      ];
    }),
  );
}
