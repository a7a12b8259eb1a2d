import { processRanges } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';
import { isUniformPlane } from './classifyImage';

/** In pixels: where most of the weight of the resampling filter ends when it reduces an image to a quarter. */
const SPREAD_DISTANCE = 4;

function addEdgeIndexes(start: number, end: number, opacities: Uint8Array, width: number, indexes: number[]): void {
  for (let index = Math.max(start, width); index < end && index + width < opacities.length; index++) {
    const minNeighbour = Math.min(
      opacities[index - 1],
      opacities[index + 1],
      opacities[index - width],
      opacities[index + width],
    );
    if (minNeighbour === 0 && opacities[index] !== 0) indexes.push(index);
  }
}

/** Returns pairs of pixel indexes, outward from the visible edge: a known pixel, then its transparent neighbour. */
function listSpreadPairs(mask: Plane): number[] {
  const isKnown = mask.data.slice();
  const pairs: number[] = [];
  let frontier: number[] = [];
  processRanges(mask.data.length, addEdgeIndexes, mask.data, mask.width | 0, frontier);
  for (let distance = 0; distance < SPREAD_DISTANCE; distance++) {
    const nextFrontier: number[] = [];
    for (const offset of [-1, 1, -mask.width, mask.width]) {
      for (const index of frontier) {
        if (isKnown[index + offset] !== 0) continue;
        isKnown[index + offset] = 1;
        pairs.push(index, index + offset);
        nextFrontier.push(index + offset);
      }
    }
    frontier = nextFrontier;
  }
  return pairs;
}

function fillTransparent(start: number, end: number, opacities: Uint8Array, value: number, data: Uint8Array): void {
  for (let index = start; index < end; index++) {
    if (opacities[index] === 0) data[index] = value;
  }
}

function fillPlane(plane: Plane, opacities: Uint8Array, pairs: number[]): Plane {
  const data = plane.data.slice();
  processRanges(data.length, fillTransparent, opacities, data[pairs[0]], data);
  for (let index = 0; index < pairs.length; index += 2) data[pairs[index + 1]] = data[pairs[index]];
  return { ...plane, data };
}

/**
 * Transparent pixels are often black, which resampling would blend into a dark outline. This gives them the colour of
 * a visible pixel nearby or, farther away, one constant colour that costs nothing to encode.
 */
export function replaceHiddenColors(planes: Plane[], mask: Plane): Plane[] {
  if (planes.every(isUniformPlane)) return planes;
  const pairs = listSpreadPairs(mask);
  return pairs.length === 0 ? planes : planes.map((plane) => fillPlane(plane, mask.data, pairs));
}
