// A page that does not lie flat leaves slivers of the desk between its edges and the straight sides of the crop.
import type { Point } from '@/domain/geometry';
import { scaleQuad, type Quad } from '@/domain/scan/quad';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { createHomography, getNearestPixelIndex, projectPoint } from '@/engine/scan/homography';
import type { ColorSampler } from '@/engine/scan/rgbBitmap';
import { getQuantile } from '@/engine/scan/statistics';
import { createRowSampler, type Field } from './field';

const STATION_COUNT = 80;
/** Depths are fractions of the page, measured inwards from a side. */
const DEPTH_STEP = 0.001;
const DESK_DEPTH = -0.006;
/** Covers the blurred edge of the page and its thin shadow. */
const EDGE_DEPTH = 0.005;
/** A sliver narrows towards the corners, which a band printed up to the edge does not. */
const MAX_CORNER_DEPTH = 0.012;
const MAX_DEPTH_SLOPE = 0.4;
const MAX_DEPTH = 0.14;
const MAX_UNBOUNDED_FRACTION = 0.2;
const MEDIAN_RADIUS = 2;
/** A colour within this fraction of the paper's is paper. */
const MAX_PAPER_DIFFERENCE = 0.1;

/** Each maps a position along a side and a depth to a point in fractions of the page. */
const SIDES: ((position: number, depth: number) => Point)[] = [
  (position, depth) => ({ x: position, y: depth }),
  (position, depth) => ({ x: 1 - depth, y: position }),
  (position, depth) => ({ x: position, y: 1 - depth }),
  (position, depth) => ({ x: depth, y: position }),
];

/** Returns the sliver's depth, or null if the desk's colour continues past `maxDepth`. */
function measureDepth(getPaperDifference: (depth: number) => number, maxDepth: number): number | null {
  const deskDifference = getPaperDifference(DESK_DEPTH);
  if (deskDifference < MAX_PAPER_DIFFERENCE) return 0;
  for (let depth = 0; depth < maxDepth; depth += DEPTH_STEP) {
    if (getPaperDifference(depth) < deskDifference / 2) return depth + EDGE_DEPTH;
  }
  return null;
}

function measureSideDepths(getPaperDifference: (position: number, depth: number) => number): Field {
  const depths = Array.from({ length: STATION_COUNT }, (_, index) => {
    const position = (index + 0.5) / STATION_COUNT;
    const maxDepth = Math.min(MAX_DEPTH, MAX_CORNER_DEPTH + MAX_DEPTH_SLOPE * Math.min(position, 1 - position));
    return measureDepth((depth) => getPaperDifference(position, depth), maxDepth);
  });
  const unboundedFraction = depths.filter((depth) => depth === null).length / STATION_COUNT;
  const isPrinted = unboundedFraction > MAX_UNBOUNDED_FRACTION || (depths[0] === null && depths.at(-1) === null);
  const values = Float32Array.from(depths, (_, index) => {
    const neighbours = depths.slice(Math.max(0, index - MEDIAN_RADIUS), index + MEDIAN_RADIUS + 1).map(Number);
    return isPrinted ? 0 : getQuantile(neighbours, 0.5);
  });
  return { width: STATION_COUNT, height: 1, values };
}

/** Returns, for the top, right, bottom and left side, the depth to which the desk shows along it. */
export function measureMargins(photo: ColorSampler, corners: Quad, paperColor: Field[]): Field[] {
  const homography = createHomography(scaleQuad(corners, photo));
  const getPaperDifference = (pagePoint: Point): number => {
    const { x, y } = projectPoint(homography, pagePoint.x, pagePoint.y);
    // Past the border of the photo there is no desk to compare with.
    if (x < 0 || y < 0 || x > photo.width || y > photo.height) return 0;
    const pixelIndex = getNearestPixelIndex({ x, y }, photo);
    const differences = paperColor.map((field, channel) => {
      const fieldPoint = { x: pagePoint.x * field.width, y: pagePoint.y * field.height };
      const paper = field.values[getNearestPixelIndex(fieldPoint, field)];
      return Math.abs(photo.readSample(pixelIndex, channel) - paper) / (paper + 1);
    });
    return Math.max(...differences);
  };
  return SIDES.map((getPoint) => measureSideDepths((position, depth) => getPaperDifference(getPoint(position, depth))));
}

/** Paints the slivers white, in place. */
export function whitenMargins(page: Bitmap, margins: Field[]): void {
  const { width, height, channelCount, data } = page;
  SIDES.forEach((getPoint, sideIndex) => {
    const [length, breadth] = sideIndex % 2 === 0 ? [width, height] : [height, width];
    const depths = createRowSampler(margins[sideIndex], { width: length, height: 1 })(0);
    for (let position = 0; position < length; position++) {
      for (let depth = 0.5; depth < depths[position] * breadth; depth++) {
        const { x, y } = getPoint((position + 0.5) / length, depth / breadth);
        const offset = getNearestPixelIndex({ x: x * width, y: y * height }, page) * channelCount;
        for (let channel = 0; channel < channelCount; channel++) data[offset + channel] = 255;
      }
    }
  });
}
