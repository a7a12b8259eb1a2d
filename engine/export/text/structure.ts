import { isBullet } from './listMarkers';
import { groupIntoParagraphs, haveSameFontSize, isBoldLine, isListItemStart, isSentenceEnd } from './paragraphs';
import { findRegions, type Region } from './readingOrder';
import { removeRunningHeaders } from './runningHeaders';
import { joinLines, listCompounds, type Run } from './runs';
import { findDominantFontSize, type Segment } from './segments';

export type TextBlock =
  | { kind: 'paragraph'; runs: Run[] }
  /** `level` starts at 1. */
  | { kind: 'heading'; runs: Run[]; level: number }
  /** `depth` starts at 0. `number` is undefined for a bullet. */
  | { kind: 'listItem'; runs: Run[]; depth: number; number: number | undefined }
  | { kind: 'table'; rows: Run[][][] };

const MIN_HEADING_SIZE_RATIO = 1.15;
const MAX_HEADING_LENGTH = 160;
const MAX_BOLD_HEADING_LENGTH = 80;
const MAX_HEADING_LEVEL = 6;
const MAX_LIST_DEPTH = 3;
/** In font sizes. */
const MAX_LIST_INDENT = 6;
const MAX_FOOTNOTE_COUNT = 10;
const DECIMAL_MARKER = /^\d+[.)]$/;

function isHeading(lines: Segment[], bodyFontSize: number): boolean {
  const text = lines.map((line) => line.text).join(' ');
  const [{ fontSize, words }] = lines;
  if (!/\p{L}{2}/u.test(text) || isBullet(words[0].text) || /[.,;]$/.test(text)) return false;
  if (fontSize >= bodyFontSize * MIN_HEADING_SIZE_RATIO) return text.length <= MAX_HEADING_LENGTH;
  return fontSize >= bodyFontSize && lines.every(isBoldLine) && text.length <= MAX_BOLD_HEADING_LENGTH;
}

/** Returns the paragraph whose last sentence `line` continues, looking back over footnotes and other smaller text. */
function findUnfinishedParagraph(regions: Region[], line: Segment): Segment[] | undefined {
  if (!/^\p{Ll}/u.test(line.text) || isListItemStart(line)) return undefined;
  for (const region of regions.slice(-MAX_FOOTNOTE_COUNT).reverse()) {
    if (region.kind === 'table') return undefined;
    const lastLine = region.lines[region.lines.length - 1];
    if (haveSameFontSize(lastLine, line)) return isSentenceEnd(lastLine) ? undefined : region.lines;
    if (lastLine.fontSize > line.fontSize) return undefined;
  }
  return undefined;
}

/** Returns regions that are each one paragraph or table. A sentence that runs on in the next column or page is rejoined. */
function splitIntoParagraphs(regions: Region[]): Region[] {
  const result: Region[] = [];
  for (const region of regions) {
    if (region.kind === 'table') {
      result.push(region);
      continue;
    }
    const paragraphs = groupIntoParagraphs(region.lines);
    findUnfinishedParagraph(result, region.lines[0])?.push(...paragraphs.splice(0, 1).flat());
    for (const lines of paragraphs) result.push({ kind: 'column', lines });
  }
  return result;
}

/** Updates `indents`, the left edges of the open list levels, for an item that starts with `line`. */
function findListDepth(indents: number[], { rect, fontSize }: Segment): number {
  while (indents.length > 0 && indents[indents.length - 1] > rect.x - fontSize / 2) indents.pop();
  // An item far to the right is in the next column of the page.
  if (rect.x - indents[indents.length - 1] > MAX_LIST_INDENT * fontSize) indents.length = 0;
  return Math.min(indents.push(rect.x) - 1, MAX_LIST_DEPTH);
}

function classifyRegions(regions: Region[], bodyFontSize: number, compounds: Set<string>): TextBlock[] {
  const headingSizes = regions.flatMap((region) =>
    region.kind === 'column' && isHeading(region.lines, bodyFontSize) ? Math.round(region.lines[0].fontSize) : [],
  );
  const rankedSizes = [...new Set(headingSizes)].sort((first, second) => second - first);
  const listIndents: number[] = [];
  return regions.map((region): TextBlock => {
    if (region.kind === 'table')
      return { kind: 'table', rows: region.rows.map((row) => row.map((cell) => joinLines(cell, compounds))) };
    const [firstLine, ...otherLines] = region.lines;
    const [{ text: marker }, ...words] = firstLine.words;
    const isHeadingRegion = isHeading(region.lines, bodyFontSize);
    if (
      !isHeadingRegion &&
      words.length > 0 &&
      (isBullet(marker) || (isListItemStart(firstLine) && DECIMAL_MARKER.test(marker)))
    ) {
      const runs = joinLines([{ ...firstLine, words }, ...otherLines], compounds);
      return {
        kind: 'listItem',
        runs,
        depth: findListDepth(listIndents, firstLine),
        number: isBullet(marker) ? undefined : parseInt(marker, 10),
      };
    }
    listIndents.length = 0;
    const runs = joinLines(region.lines, compounds);
    if (!isHeadingRegion) return { kind: 'paragraph', runs };
    return {
      kind: 'heading',
      runs,
      level: Math.min(rankedSizes.indexOf(Math.round(firstLine.fontSize)) + 1, MAX_HEADING_LEVEL),
    };
  });
}

/** Takes the result of `splitIntoSegments` for each page, and returns the document's blocks in reading order. */
export function findStructure(pages: Segment[][][]): TextBlock[] {
  const segments = pages.flat(2);
  const bodyFontSize = findDominantFontSize(segments.flatMap(({ words }) => words));
  const bodies = removeRunningHeaders(
    pages.map(([mainSegments]) => mainSegments),
    bodyFontSize,
  );
  const regions = pages.flatMap(([, ...turnedTexts], pageIndex) =>
    [bodies[pageIndex], ...turnedTexts].flatMap((group) => findRegions(group)),
  );
  return classifyRegions(splitIntoParagraphs(regions), bodyFontSize, listCompounds(segments));
}
