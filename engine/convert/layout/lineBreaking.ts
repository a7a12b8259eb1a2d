import { ALIGNMENT_FRACTIONS, type Inline, type ParagraphStyle, type TabStop } from './model';
import type { TextShaper } from './TextShaper';
import { splitIntoCharacters, splitIntoWords, sumWidths, type Fragment, type Word } from './words';

export interface PlacedFragment extends Fragment {
  /** From the side on which the line starts. */
  offset: number;
}

export interface BrokenLine {
  fragments: PlacedFragment[];
  width: number;
  /** True if the line ends because it is full. */
  isWrapped: boolean;
}

const DEFAULT_TAB_INTERVAL = 36;
const MONOSPACE_TAB = ' '.repeat(8);
/** Absorbs rounding, so that text fits in a column of exactly its measured width. */
const WIDTH_TOLERANCE = 0.01;

function getTabInterval(inlines: Inline[], shaper: TextShaper): number {
  const span = inlines.find((inline) => inline.kind === 'text');
  return span?.style.family === 'Cousine' ? shaper.measureText(MONOSPACE_TAB, span.style) : DEFAULT_TAB_INTERVAL;
}

/** Measures from `startIndex` to the next tab or line end. */
function measureTabbedText(words: Word[], startIndex: number): number {
  let width = 0;
  for (let index = startIndex; index < words.length; index++) {
    width += words[index].width;
    if (words[index].terminator) break;
    width += sumWidths(words[index].spaces);
  }
  return width;
}

/** Returns the offset after the last fragment. Adjoining fragments of one inline become one. */
function appendFragments(line: BrokenLine, fragments: Fragment[], startOffset: number): number {
  let offset = startOffset;
  for (const { inline, text, width } of fragments) {
    const last = line.fragments.at(-1);
    if (last?.inline === inline && Math.abs(last.offset + last.width - offset) < WIDTH_TOLERANCE) {
      last.text += text;
      last.width += width;
    } else {
      line.fragments.push({ inline, text, width, offset });
    }
    offset += width;
  }
  return offset;
}

/** Fills the line from `tabStart` to its end with the leader, or with a space that carries the tab's underline. */
function fillTab(
  line: BrokenLine,
  tabStart: number,
  tab: Inline | undefined,
  leader: string | undefined,
  shaper: TextShaper,
): void {
  if (tab?.kind !== 'text') return;
  // A copy is not joined with the text after the tab.
  const inline = { ...tab };
  if (leader) {
    const leaderWidth = shaper.measureText(leader, tab.style);
    const count = Math.max(0, Math.floor((line.width - tabStart) / leaderWidth));
    const width = count * leaderWidth;
    line.fragments.push({ inline, text: leader.repeat(count), width, offset: line.width - width });
  } else if (tab.style.isUnderlined) {
    line.fragments.push({ inline, text: ' ', width: line.width - tabStart, offset: tabStart });
  }
}

export function breakLines(inlines: Inline[], style: ParagraphStyle, width: number, shaper: TextShaper): BrokenLine[] {
  const maxWidth = width + WIDTH_TOLERANCE;
  const words = splitIntoWords(inlines, shaper).flatMap((word) =>
    word.width > maxWidth ? splitIntoCharacters(word, shaper) : word,
  );
  const lines: BrokenLine[] = [];
  let line: BrokenLine = { fragments: [], width: style.firstLineIndent ?? 0, isWrapped: false };
  let spaces: Fragment[] = [];

  const endLine = (isWrapped: boolean): void => {
    line.isWrapped = isWrapped;
    lines.push(line);
    line = { fragments: [], width: 0, isWrapped: false };
    spaces = [];
  };
  const findTabStop = (offset: number): TabStop | undefined =>
    style.tabStops?.find(({ position }) => position > offset + WIDTH_TOLERANCE);
  const findTabEnd = (offset: number, nextWordIndex: number): number => {
    const stop = findTabStop(offset);
    if (stop) {
      const alignedWidth = ALIGNMENT_FRACTIONS[stop.alignment] * measureTabbedText(words, nextWordIndex);
      return Math.max(offset, Math.min(stop.position, width) - alignedWidth);
    }
    const interval = getTabInterval(inlines, shaper);
    return offset < 0 ? 0 : (Math.floor((offset + WIDTH_TOLERANCE) / interval) + 1) * interval;
  };

  words.forEach((word, index) => {
    if (line.width > 0 && word.width > 0 && line.width + sumWidths(spaces) + word.width > maxWidth) endLine(true);
    if (word.fragments.length > 0 || word.terminator === '\t') {
      line.width = appendFragments(line, word.fragments, appendFragments(line, spaces, line.width));
    }
    spaces = word.spaces;
    if (word.terminator === '\n') endLine(false);
    if (word.terminator === '\t') {
      const tabStart = line.width + sumWidths(spaces);
      line.width = findTabEnd(tabStart, index + 1);
      fillTab(line, tabStart, word.terminatorInline, findTabStop(tabStart)?.leader, shaper);
      spaces = [];
    }
  });
  if (words.at(-1)?.terminator !== '\n') endLine(false);
  return lines;
}
