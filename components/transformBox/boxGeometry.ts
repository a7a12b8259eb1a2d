// These run on the UI thread during a gesture, so each is a worklet and calls only worklets.
import type { Point, Rect, Size } from '@/domain/geometry';

export interface BoxConstraints {
  /** The box stays between the origin and this size. */
  bounds: Size;
  /** Of each side or, with `keepsAspectRatio`, of the longer one. */
  minLength: number;
  keepsAspectRatio: boolean;
}

/** The direction of a corner from the centre. */
export interface Corner {
  x: -1 | 1;
  y: -1 | 1;
}

/** `max` wins over `min`. */
function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

function scaleSize({ width, height }: Size, factor: number, minLength: number, maxSize: Size): Size {
  'worklet';
  const maxFactor = Math.min(maxSize.width / width, maxSize.height / height);
  const clampedFactor = clampValue(factor, minLength / Math.max(width, height), maxFactor);
  return { width: width * clampedFactor, height: height * clampedFactor };
}

export function moveBox(rect: Rect, offset: Point, { bounds }: BoxConstraints): Rect {
  'worklet';
  return {
    x: clampValue(rect.x + offset.x, 0, bounds.width - rect.width),
    y: clampValue(rect.y + offset.y, 0, bounds.height - rect.height),
    width: rect.width,
    height: rect.height,
  };
}

/** Scales about the centre, and moves the box if it would leave its bounds. */
export function scaleBox(rect: Rect, factor: number, constraints: BoxConstraints): Rect {
  'worklet';
  const { width, height } = scaleSize(rect, factor, constraints.minLength, constraints.bounds);
  const offset = { x: (rect.width - width) / 2, y: (rect.height - height) / 2 };
  return moveBox({ x: rect.x, y: rect.y, width, height }, offset, constraints);
}

/** Moves `corner` by `offset`, and keeps the opposite corner where it is. */
export function resizeBox(rect: Rect, corner: Corner, offset: Point, constraints: BoxConstraints): Rect {
  'worklet';
  const { bounds, minLength, keepsAspectRatio } = constraints;
  const right = rect.x + rect.width;
  const bottom = rect.y + rect.height;
  const maxSize = {
    width: corner.x > 0 ? bounds.width - rect.x : right,
    height: corner.y > 0 ? bounds.height - rect.y : bottom,
  };
  const freeWidth = rect.width + offset.x * corner.x;
  const freeHeight = rect.height + offset.y * corner.y;
  // The projection of the pointer onto the diagonal.
  const factor = (freeWidth * rect.width + freeHeight * rect.height) / (rect.width ** 2 + rect.height ** 2);
  const { width, height } = keepsAspectRatio
    ? scaleSize(rect, factor, minLength, maxSize)
    : {
        width: clampValue(freeWidth, minLength, maxSize.width),
        height: clampValue(freeHeight, minLength, maxSize.height),
      };
  return { x: corner.x > 0 ? rect.x : right - width, y: corner.y > 0 ? rect.y : bottom - height, width, height };
}
