import { fitSize, type Point, type Rect, type Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';

export interface PageRegion {
  pageIndex: number;
  rect: Rect;
}

/** Where a closing signature usually goes, as fractions of the page. */
const DEFAULT_REGION: Rect = { x: 0.1, y: 0.76, width: 0.36, height: 0.11 };

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function centerRect({ width, height }: Size, center: Point): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Returns the largest rectangle with the aspect ratio of `size` that is centred in `bounds`. */
export function fitRect(size: Size, bounds: Rect): Rect {
  return centerRect(fitSize(size, bounds), getRectCenter(bounds));
}

/** Shrinks and moves `rect` as little as is needed to put it inside `bounds`. */
export function constrainRect(rect: Rect, bounds: Rect): Rect {
  const { width, height } = rect.width > bounds.width || rect.height > bounds.height ? fitSize(rect, bounds) : rect;
  return {
    x: clampNumber(rect.x + (rect.width - width) / 2, bounds.x, bounds.x + bounds.width - width),
    y: clampNumber(rect.y + (rect.height - height) / 2, bounds.y, bounds.y + bounds.height - height),
    width,
    height,
  };
}

/** Returns the first of `fields` that contains the centre of `region`. */
export function findFieldAt<Field extends PageRegion>(fields: Field[], region: PageRegion): Field | undefined {
  const { x, y } = getRectCenter(region.rect);
  return fields
    .filter(({ pageIndex }) => pageIndex === region.pageIndex)
    .find(({ rect }) => x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height);
}

/** Returns the page of the first empty signature field, or else the last page. */
export function getDefaultPageIndex(pageCount: number, emptyFields: PageRegion[]): number {
  return emptyFields[0]?.pageIndex ?? pageCount - 1;
}

/** Returns the first empty signature field of the page, or else an area at its lower left. */
export function getDefaultBounds(pageIndex: number, pageSize: Size, emptyFields: PageRegion[]): Rect {
  return (
    emptyFields.find((field) => field.pageIndex === pageIndex)?.rect ?? {
      x: DEFAULT_REGION.x * pageSize.width,
      y: DEFAULT_REGION.y * pageSize.height,
      width: DEFAULT_REGION.width * pageSize.width,
      height: DEFAULT_REGION.height * pageSize.height,
    }
  );
}

/** Returns the rectangle with the centre and area of `rect` and the aspect ratio of `size`. */
export function reshapeRect(rect: Rect, size: Size): Rect {
  const factor = Math.sqrt((rect.width * rect.height) / (size.width * size.height));
  return centerRect({ width: size.width * factor, height: size.height * factor }, getRectCenter(rect));
}
