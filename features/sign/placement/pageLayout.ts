import { SPACING } from '@/constants/theme';
import { fitSize, type Point, type Rect, type Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';

const MARGIN = SPACING.md;
/** Lets the edge of a zoomed page come clear of the floating controls. */
const ZOOMED_MARGIN = 64;
const ZOOM_FACTOR = 2.2;

function getAxisOffset(pageLength: number, viewportLength: number, focusPosition: number): number {
  const freeLength = viewportLength - pageLength;
  if (freeLength >= 0) return freeLength / 2;
  return clampNumber(viewportLength / 2 - focusPosition, freeLength - ZOOMED_MARGIN, MARGIN);
}

/** Returns where the page lies in its viewport: whole, or zoomed on `focus`, a point of the page. */
export function getPageLayout(pageSize: Size, viewportSize: Size, focus: Point | null): Rect {
  const bounds = { width: viewportSize.width - 2 * MARGIN, height: Math.max(1, viewportSize.height - 2 * MARGIN) };
  const scale = (fitSize(pageSize, bounds).width / pageSize.width) * (focus ? ZOOM_FACTOR : 1);
  const [width, height] = [pageSize.width * scale, pageSize.height * scale];
  return {
    x: getAxisOffset(width, viewportSize.width, (focus?.x ?? 0) * scale),
    y: getAxisOffset(height, viewportSize.height, (focus?.y ?? 0) * scale),
    width,
    height,
  };
}
