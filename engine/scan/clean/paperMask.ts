import { blurPlane } from '@/engine/scan/filters';
import { getPixelLuma, type RgbBitmap } from '@/engine/scan/rgbBitmap';

/** Changes of colour over two pixels, relative to the colour. Print has abrupt edges, and a shadow has gradual ones. */
const MIN_ABRUPT_STEP = 0.04;
const MAX_GRADUAL_STEP = 0.2;
/** A step is abrupt when it holds this much of the change over 2 x WIDE_RADIUS pixels. */
const MIN_ABRUPT_SHARE = 0.55;
const WIDE_RADIUS = 4;
/** Limits how much the ratios here amplify noise in dark areas. */
const DARK_OFFSET = 12;
/** How far a shadow or a second lamp can move the paper's colour, in log chromaticity and in luma. */
const MAX_TINT_DISTANCE = 0.3;
const MIN_SHADOW_RATIO = 0.22;
/** How similar to the main region another one must be to count as paper. */
const ENCLOSED_LIMITS = { minLumaRatio: 0.93, maxTintDistance: 0.07 };
/** Print seldom reaches two borders of the page, whereas a fold or a hard shadow does. */
const BORDERING_LIMITS = { minLumaRatio: 0.65, maxTintDistance: 0.14 };
const MIN_REGION_AREA = 0.002;

interface Color {
  luma: number;
  redTint: number;
  blueTint: number;
}

interface Region {
  pixelIndexes: number[];
  color: Color;
}

function isAbruptStep({ data }: RgbBitmap, index: number, stride: number): boolean {
  for (let offset = index * 3; offset < index * 3 + 3; offset++) {
    const level = data[offset] + DARK_OFFSET;
    const step = Math.abs(data[offset + stride] - data[offset - stride]);
    if (step < MIN_ABRUPT_STEP * level) continue;
    const wideStep = Math.abs(data[offset + WIDE_RADIUS * stride] - data[offset - WIDE_RADIUS * stride]);
    if (step > MAX_GRADUAL_STEP * level || step > MIN_ABRUPT_SHARE * wideStep) return true;
  }
  return false;
}

/** Marks with 1 the pixels that are neither on nor beside an abrupt edge or the border. */
function findSmoothPixels(page: RgbBitmap): Uint8Array {
  const { width, height } = page;
  const edges = new Float32Array(width * height).fill(1);
  for (let y = WIDE_RADIUS; y < height - WIDE_RADIUS; y++) {
    for (let index = y * width + WIDE_RADIUS; index < (y + 1) * width - WIDE_RADIUS; index++) {
      edges[index] = Number(isAbruptStep(page, index, 3) || isAbruptStep(page, index, 3 * width));
    }
  }
  const edgeDensity = blurPlane(edges, page, 1);
  const smooth = new Uint8Array(edges.length);
  // One edge pixel among nine is noise.
  for (let index = 0; index < smooth.length; index++) smooth[index] = Number(edgeDensity[index] < 1.5 / 9);
  return smooth;
}

function createColor(luma: number, red: number, blue: number): Color {
  const level = luma + DARK_OFFSET;
  return { luma, redTint: Math.log((red + DARK_OFFSET) / level), blueTint: Math.log((blue + DARK_OFFSET) / level) };
}

function getTintDistance(first: Color, second: Color): number {
  return Math.abs(first.redTint - second.redTint) + Math.abs(first.blueTint - second.blueTint);
}

/** Collects the smooth pixels connected to the seed, and clears them in `smooth`. */
function growRegion(page: RgbBitmap, smooth: Uint8Array, seedIndex: number): Region {
  const neighbourSteps = [-page.width, -1, 1, page.width];
  const pixelIndexes = [seedIndex];
  let [luma, red, blue] = [0, 0, 0];
  smooth[seedIndex] = 0;
  for (const index of pixelIndexes) {
    luma += getPixelLuma(page, index);
    red += page.data[index * 3];
    blue += page.data[index * 3 + 2];
    for (const step of neighbourSteps) {
      if (smooth[index + step] === 0) continue;
      smooth[index + step] = 0;
      pixelIndexes.push(index + step);
    }
  }
  const count = pixelIndexes.length;
  return { pixelIndexes, color: createColor(luma / count, red / count, blue / count) };
}

function findRegions(page: RgbBitmap): Region[] {
  const smooth = findSmoothPixels(page);
  const regions: Region[] = [];
  for (let index = smooth.indexOf(1); index >= 0; index = smooth.indexOf(1, index)) {
    regions.push(growRegion(page, smooth, index));
  }
  return regions.filter(({ pixelIndexes }) => pixelIndexes.length >= MIN_REGION_AREA * smooth.length);
}

function countTouchedBorders({ pixelIndexes }: Region, { width, height }: RgbBitmap): number {
  const inset = 2 * WIDE_RADIUS;
  const borderTests = [
    (index: number) => index < inset * width,
    (index: number) => index >= (height - inset) * width,
    (index: number) => index % width < inset,
    (index: number) => index % width >= width - inset,
  ];
  return borderTests.filter((isNearBorder) => pixelIndexes.some(isNearBorder)).length;
}

function isPaperRegion(region: Region, paper: Color, page: RgbBitmap): boolean {
  const { minLumaRatio, maxTintDistance } = countTouchedBorders(region, page) >= 2 ? BORDERING_LIMITS : ENCLOSED_LIMITS;
  return region.color.luma >= minLumaRatio * paper.luma && getTintDistance(region.color, paper) <= maxTintDistance;
}

/** Lightness counts for much more than area, so that a white margin outranks the large picture inside it. */
function getPaperLikelihood({ pixelIndexes, color }: Region): number {
  return pixelIndexes.length * color.luma ** 4;
}

/**
 * Marks with 1 the pixels that show bare paper, in light or in shadow. Pictures and filled areas get 0.
 * `page` has had its text removed by closing.
 */
export function findPaperMask(page: RgbBitmap): Float32Array {
  const mask = new Float32Array(page.width * page.height);
  const regions = findRegions(page).sort((first, second) => getPaperLikelihood(second) - getPaperLikelihood(first));
  for (const region of regions) {
    const paper = regions[0].color;
    if (!isPaperRegion(region, paper, page)) continue;
    for (const index of region.pixelIndexes) {
      const pixel = createColor(getPixelLuma(page, index), page.data[index * 3], page.data[index * 3 + 2]);
      mask[index] = Number(
        pixel.luma > MIN_SHADOW_RATIO * paper.luma && getTintDistance(pixel, paper) < MAX_TINT_DISTANCE,
      );
    }
  }
  return mask;
}
