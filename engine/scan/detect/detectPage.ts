import { clampNumber } from '@/domain/numbers';
import { isConvexQuad, mapQuad, normalizeQuad, scaleQuad, type Quad } from '@/domain/scan/quad';
import type { Photo } from '@/engine/scan/Photo';
import { createRgbSampler } from '@/engine/scan/rgbBitmap';
import { createYccSampler } from '@/engine/scan/yccPlanes';
import { computeEdgeMap, type EdgeMap } from './edgeMap';
import { refineCorners, type RefinementSearch } from './refineCorners';
import { selectPage } from './selectPage';

/** The pixel distances in this directory are chosen for an edge map of this size. */
const EDGE_MAP_LONG_EDGE = 400;
/** Finds the real corners of a curled or folded page, which lie off its straight sides. */
const CURL_SEARCH: RefinementSearch = { stepCount: 14, stepPixels: 1, sideFraction: 0.3, minGain: 2.5 };
/** Covers this many pixels of the edge map on each side of an edge. */
const FINE_SEARCH_RADIUS = 2.5;
const MAX_FINE_STEP_COUNT = 16;

export function computePhotoEdges(photo: Photo): EdgeMap {
  return computeEdgeMap(photo.shrinkTo(EDGE_MAP_LONG_EDGE));
}

function createFineSearch(photo: Photo, edges: EdgeMap): RefinementSearch {
  const radius = (FINE_SEARCH_RADIUS * photo.size.width) / edges.width;
  const stepCount = Math.min(MAX_FINE_STEP_COUNT, Math.floor(radius));
  return { stepCount, stepPixels: radius / stepCount, sideFraction: 0.25, minGain: 1.05 };
}

/** Returns the corners of the page in fractions of the photo's size, or null if no outline looks like a page. */
export function detectPage(photo: Photo, edges = computePhotoEdges(photo)): Quad | null {
  const outline = selectPage(edges);
  if (!outline) return null;
  const coarse = normalizeQuad(refineCorners(createRgbSampler(edges.closed), outline, CURL_SEARCH), edges);
  const fine = refineCorners(
    createYccSampler(photo.planes),
    scaleQuad(coarse, photo.size),
    createFineSearch(photo, edges),
  );
  const corners = mapQuad(normalizeQuad(fine, photo.size), ({ x, y }) => ({
    x: clampNumber(x, 0, 1),
    y: clampNumber(y, 0, 1),
  }));
  return isConvexQuad(corners) ? corners : null;
}
