import type { Point, Rect, Size } from '@/domain/geometry';

/** Scales the content about its top left corner, then puts that corner at `x` and `y` in the viewport. */
export interface ContentTransform extends Point {
  scale: number;
}

/** A rectangle under the floating bars at the bottom of the viewport is not in view. */
const BOTTOM_CLEARANCE = 80;

/** Returns the limits of the content's offset on one axis. Content that fits is centred. */
export function getOffsetRange(contentLength: number, viewportLength: number): [min: number, max: number] {
  'worklet';
  const freeLength = viewportLength - contentLength;
  return freeLength > 0 ? [freeLength / 2, freeLength / 2] : [freeLength, 0];
}

export function confineTransform(
  { scale, x, y }: ContentTransform,
  contentSize: Size,
  viewport: Size,
): ContentTransform {
  'worklet';
  const [minX, maxX] = getOffsetRange(contentSize.width * scale, viewport.width);
  const [minY, maxY] = getOffsetRange(contentSize.height * scale, viewport.height);
  return { scale, x: Math.min(maxX, Math.max(minX, x)), y: Math.min(maxY, Math.max(minY, y)) };
}

export function getVisibleContentRect({ scale, x, y }: ContentTransform, { width, height }: Size): Rect {
  return { x: -x / scale, y: -y / scale, width: width / scale, height: height / scale };
}

/** Returns `current` if it shows all of `rect` at `scale`, and otherwise the transform that centres `rect`. */
export function getRevealingTransform(
  current: ContentTransform,
  rect: Rect,
  scale: number,
  viewport: Size,
): ContentTransform {
  const visible = getVisibleContentRect(current, { ...viewport, height: viewport.height - BOTTOM_CLEARANCE });
  const fitsAcross = rect.x >= visible.x && rect.x + rect.width <= visible.x + visible.width;
  const fitsDown = rect.y >= visible.y && rect.y + rect.height <= visible.y + visible.height;
  if (scale === current.scale && fitsAcross && fitsDown) return current;
  const x = viewport.width / 2 - (rect.x + rect.width / 2) * scale;
  const centeredY = viewport.height / 2 - (rect.y + rect.height / 2) * scale;
  // Of a rectangle taller than the viewport the end is shown, which is where typed text appears.
  return { scale, x, y: Math.min(centeredY, viewport.height - (rect.y + rect.height) * scale) };
}
