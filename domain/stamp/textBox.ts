import type { Point, Rect, Size } from '@/domain/geometry';
import { createId } from '@/domain/ids';
import { clampNumber } from '@/domain/numbers';
import type { TextBox, TextBoxContent } from './annotations';

export const TEXT_BOX_FONT_SIZES = [6, 8, 9, 10, 11, 12, 14, 16, 18, 20, 24, 28, 32, 40, 48, 60, 72];
export const DEFAULT_TEXT_BOX_FONT_SIZE = 14;
export const MAX_TEXT_BOX_LENGTH = 5000;
/** In font sizes. */
export const TEXT_BOX_LINE_HEIGHT = 1.2;
/** In font sizes. It leaves room for accents and descenders that pass their line. */
export const TEXT_BOX_PADDING = 0.3;

/** In font sizes. */
const NEW_BOX_WIDTH_RANGE = { min: 6, max: 15 };

/** Shrinks and moves `rect` as little as puts it on the page. */
function confineToPage(rect: Rect, pageSize: Size): Rect {
  const width = Math.min(rect.width, pageSize.width);
  const height = Math.min(rect.height, pageSize.height);
  const x = clampNumber(rect.x, 0, pageSize.width - width);
  return { x, y: clampNumber(rect.y, 0, pageSize.height - height), width, height };
}

/** Returns an empty box whose first line starts at `point`. */
export function createTextBox(point: Point, style: Omit<TextBoxContent, 'text'>, pageSize: Size): TextBox {
  const { fontSize, color } = style;
  const x = point.x - TEXT_BOX_PADDING * fontSize;
  const width = clampNumber(pageSize.width - x, NEW_BOX_WIDTH_RANGE.min * fontSize, NEW_BOX_WIDTH_RANGE.max * fontSize);
  const height = (TEXT_BOX_LINE_HEIGHT + 2 * TEXT_BOX_PADDING) * fontSize;
  const rect = confineToPage({ x, y: point.y - height / 2, width, height }, pageSize);
  return { kind: 'textBox', id: createId(), savedIndex: null, rotation: 0, rect, text: '', fontSize, color };
}

/** Extends `box` past its last line, if that is needed to hold text of `contentHeight`. */
export function growTextBox(box: TextBox, contentHeight: number, pageSize: Size): TextBox {
  const { rect, rotation } = box;
  const width = rotation % 180 === 0 ? rect.width : Math.max(rect.width, contentHeight);
  const height = rotation % 180 === 0 ? Math.max(rect.height, contentHeight) : rect.height;
  const x = rotation === 90 ? rect.x + rect.width - width : rect.x;
  const y = rotation === 180 ? rect.y + rect.height - height : rect.y;
  return { ...box, rect: confineToPage({ x, y, width, height }, pageSize) };
}

/** Scales the box with its text, so that the lines break where they did. */
export function setFontSize(box: TextBox, fontSize: number, pageSize: Size): TextBox {
  const factor = fontSize / box.fontSize;
  const rect = { ...box.rect, width: box.rect.width * factor, height: box.rect.height * factor };
  return { ...box, fontSize, rect: confineToPage(rect, pageSize) };
}
