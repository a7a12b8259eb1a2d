import { transformRect, uniteRects, type Matrix, type Rect, type Rotation } from '@/domain/geometry';

export interface TextStyle {
  /** In points, as drawn. */
  fontSize: number;
  isBold: boolean;
  isItalic: boolean;
  isMonospace: boolean;
  /** Marked as a pagination artifact, and slanted or large. */
  isWatermark: boolean;
  /** The direction of the baseline on the displayed page, to the nearest quarter turn. */
  rotation: Rotation;
}

/** Characters between spaces, or one Chinese or Japanese character. */
export interface TextWord {
  text: string;
  /** From the font's ascent to its descent, in points from the top left of the page as displayed. */
  rect: Rect;
  /** One for each UTF-16 code unit of `text`. */
  characterRects: Rect[];
  hasSpaceBefore: boolean;
  style: TextStyle;
}

/** Consecutively drawn words on one baseline. It can span columns or table cells. */
export interface TextLine {
  words: TextWord[];
  rect: Rect;
}

/** As a fraction of the height of the shorter rectangle. */
const MIN_LINE_OVERLAP = 0.5;

const UPRIGHT_MATRICES: Record<Rotation, Matrix> = {
  0: [1, 0, 0, 1, 0, 0],
  90: [0, -1, 1, 0, 0, 0],
  180: [-1, 0, 0, -1, 0, 0],
  270: [0, 1, -1, 0, 0, 0],
};

/** Rotates `rect` about the origin, so that text with this `rotation` runs from left to right. */
export function getUprightRect(rect: Rect, rotation: Rotation): Rect {
  return rotation === 0 ? rect : transformRect(rect, UPRIGHT_MATRICES[rotation]);
}

/** Takes upright rectangles. */
export function isOnSameLine(first: Rect, second: Rect): boolean {
  const overlap = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return overlap >= MIN_LINE_OVERLAP * Math.min(first.height, second.height);
}

function isLineContinuation(previous: TextWord, word: TextWord): boolean {
  const { rotation } = word.style;
  if (rotation !== previous.style.rotation) return false;
  return isOnSameLine(getUprightRect(previous.rect, rotation), getUprightRect(word.rect, rotation));
}

export function groupLines(words: TextWord[]): TextLine[] {
  const lines: TextLine[] = [];
  words.forEach((word, index) => {
    const line = lines.at(-1);
    if (line && isLineContinuation(words[index - 1], word)) {
      line.words.push(word);
      line.rect = uniteRects(line.rect, word.rect);
    } else {
      lines.push({ words: [word], rect: word.rect });
    }
  });
  return lines;
}

export function joinWords(words: Pick<TextWord, 'text' | 'hasSpaceBefore'>[]): string {
  return words.map(({ text, hasSpaceBefore }, index) => (index > 0 && hasSpaceBefore ? ` ${text}` : text)).join('');
}
