import {
  multiplyMatrices,
  rotateSize,
  transformRect,
  type Matrix,
  type Rect,
  type Rotation,
  type Size,
} from '@/domain/geometry';
import type { StampEdit } from '@/domain/stamp/edits';

/**
 * A page with its pending edits. "Source space" is the page as the saved file displays it, which is what
 * `view.renderPage` draws; "display space" is the page after `cropRect` and then `rotation`.
 */
export interface EditedPage {
  /** Index in the saved file. It is unique among the pages, so it also identifies the page across edits. */
  sourceIndex: number;
  sourceSize: Size;
  /** In source space. */
  cropRect: Rect | null;
  /** In addition to the saved page's own rotation. */
  rotation: Rotation;
  /** Oldest first. */
  stamps: StampEdit[];
}

export function createEditedPages(sourceSizes: readonly Size[]): EditedPage[] {
  return sourceSizes.map((sourceSize, sourceIndex) => ({
    sourceIndex,
    sourceSize,
    cropRect: null,
    rotation: 0,
    stamps: [],
  }));
}

/** Returns the displayed part of the page, in source space. */
export function getVisibleRect(page: EditedPage): Rect {
  return page.cropRect ?? { x: 0, y: 0, ...page.sourceSize };
}

export function getDisplaySize(page: EditedPage): Size {
  return rotateSize(getVisibleRect(page), page.rotation);
}

export function getSourceToDisplayMatrix(page: EditedPage): Matrix {
  const { x, y, width, height } = getVisibleRect(page);
  const rotationMatrices: Record<Rotation, Matrix> = {
    0: [1, 0, 0, 1, 0, 0],
    90: [0, 1, -1, 0, height, 0],
    180: [-1, 0, 0, -1, width, height],
    270: [0, -1, 1, 0, 0, width],
  };
  return multiplyMatrices([1, 0, 0, 1, -x, -y], rotationMatrices[page.rotation]);
}

/** Returns the visible part as fractions of the rotated, uncropped page: the form that a crop edit takes. */
export function getCropFractions(page: EditedPage): Rect {
  const uncroppedPage = { ...page, cropRect: null };
  const rect = transformRect(getVisibleRect(page), getSourceToDisplayMatrix(uncroppedPage));
  return toFractions(rect, getDisplaySize(uncroppedPage));
}

export function toFractions(rect: Rect, { width, height }: Size): Rect {
  return { x: rect.x / width, y: rect.y / height, width: rect.width / width, height: rect.height / height };
}

export function fromFractions(fractions: Rect, { width, height }: Size): Rect {
  return transformRect(fractions, [width, 0, 0, height, 0, 0]);
}
