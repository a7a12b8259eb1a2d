import type { Plane } from '@/engine/codecs/planes';

/** In pixels: where most of the weight of the resampling filter ends when it reduces an image to a quarter. */
const SPREAD_DISTANCE = 4;

function listVisibleEdge({ width, data: opacities }: Plane): number[] {
  const indexes: number[] = [];
  for (let index = width; index < opacities.length - width; index++) {
    if (opacities[index] === 0) continue;
    const isInside =
      opacities[index - 1] && opacities[index + 1] && opacities[index - width] && opacities[index + width];
    if (!isInside) indexes.push(index);
  }
  return indexes;
}

/** Returns pairs of pixel indexes, outward from the visible edge: a known pixel, then its transparent neighbour. */
function listSpreadPairs(mask: Plane): number[] {
  const isKnown = mask.data.slice();
  const pairs: number[] = [];
  let frontier = listVisibleEdge(mask);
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

function fillPlane(plane: Plane, opacities: Uint8Array, pairs: number[]): Plane {
  const data = plane.data.slice();
  const distantValue = data[pairs[0]];
  for (let index = 0; index < data.length; index++) {
    if (opacities[index] === 0) data[index] = distantValue;
  }
  for (let index = 0; index < pairs.length; index += 2) data[pairs[index + 1]] = data[pairs[index]];
  return { ...plane, data };
}

/**
 * Transparent pixels are often black, which resampling would blend into a dark outline. This gives them the colour of
 * a visible pixel nearby or, farther away, one constant colour that costs nothing to encode.
 */
export function replaceHiddenColors(planes: Plane[], mask: Plane): Plane[] {
  const pairs = listSpreadPairs(mask);
  return pairs.length === 0 ? planes : planes.map((plane) => fillPlane(plane, mask.data, pairs));
}
