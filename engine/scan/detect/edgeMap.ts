import type { Point, Size } from '@/domain/geometry';
import { computeLuma } from '@/engine/codecs/channels';
import { blurPlane, closeBitmap } from '@/engine/scan/filters';
import { getPixelLuma, type RgbBitmap } from '@/engine/scan/rgbBitmap';
import { saturateValue } from '@/engine/scan/statistics';

/** Removes print and cables, whose edges would outnumber those of the page. */
const CLOSING_RADIUS = 3;
/** Limits how much the ratios below amplify noise in dark areas. */
const LUMA_OFFSET = 60;
/** Makes one unit of lightness about one grey level on paper. */
const LIGHTNESS_GAIN = 240;
/** White paper on a pale desk often differs from it only in tint. */
const CHROMA_GAIN = 2.4 * LIGHTNESS_GAIN;
const MIN_GRADIENT = 1.6;
const HALF_STRENGTH_GRADIENT = 4;
/** Gradients below the mean of their surroundings are noise or texture. Strong edges add at most the maximum to it. */
const TEXTURE_RADIUS = 10;
const MAX_TEXTURE_GRADIENT = 6;
const TEXTURE_FACTOR = 1.25;
/** An edge supports a line when their normals are within 20 degrees. */
const MIN_NORMAL_COSINE = 0.94;

const LIGHTNESS_BY_LUMA = Float32Array.from(
  { length: 256 },
  (_, luma) => LIGHTNESS_GAIN * Math.log(1 + luma / LUMA_OFFSET),
);

export interface EdgeMap extends Size {
  /** The image without its thin dark marks. */
  closed: RgbBitmap;
  /** Log lightness, redness and yellowness of `closed`. A shadow changes mostly the first. */
  channels: Float32Array[];
  /** The luma that closing added, relative to the surroundings: high on print. */
  ink: Float32Array;
  /** From 0 to 1 on the crest of an edge, and 0 elsewhere. */
  strength: Float32Array;
  normalX: Float32Array;
  normalY: Float32Array;
}

function splitChannels(image: RgbBitmap, closed: RgbBitmap): Pick<EdgeMap, 'channels' | 'ink'> {
  const { width, height, data } = closed;
  const [lightness, redness, yellowness, ink] = Array.from({ length: 4 }, () => new Float32Array(width * height));
  for (let index = 0; index < ink.length; index++) {
    const red = data[index * 3];
    const green = data[index * 3 + 1];
    const blue = data[index * 3 + 2];
    const luma = computeLuma(red, green, blue);
    const scale = 1 / (luma + LUMA_OFFSET);
    lightness[index] = LIGHTNESS_BY_LUMA[luma];
    redness[index] = CHROMA_GAIN * (red - green) * scale;
    yellowness[index] = CHROMA_GAIN * ((red + green) / 2 - blue) * scale;
    ink[index] = (luma - getPixelLuma(image, index)) * scale;
  }
  // Chroma is noisier than lightness, so it is blurred twice.
  const channels = [lightness, blurPlane(redness, closed, 1), blurPlane(yellowness, closed, 1)];
  return { channels: channels.map((channel) => blurPlane(channel, closed, 1)), ink };
}

/** Di Zenzo's colour gradient: the principal axis of the channels' summed structure tensors. */
function computeGradient([lightness, redness, yellowness]: Float32Array[], { width, height }: Size): Float32Array[] {
  const [magnitude, normalX, normalY] = Array.from({ length: 3 }, () => new Float32Array(width * height));
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const lightnessX = lightness[index + 1] - lightness[index - 1];
      const lightnessY = lightness[index + width] - lightness[index - width];
      const rednessX = redness[index + 1] - redness[index - 1];
      const rednessY = redness[index + width] - redness[index - width];
      const yellownessX = yellowness[index + 1] - yellowness[index - 1];
      const yellownessY = yellowness[index + width] - yellowness[index - width];
      const xx = lightnessX * lightnessX + rednessX * rednessX + yellownessX * yellownessX;
      const xy = lightnessX * lightnessY + rednessX * rednessY + yellownessX * yellownessY;
      const yy = lightnessY * lightnessY + rednessY * rednessY + yellownessY * yellownessY;
      if (xx + yy < MIN_GRADIENT * MIN_GRADIENT) continue;
      const eigenvalue = (xx + yy + Math.sqrt((xx - yy) * (xx - yy) + 4 * xy * xy)) / 2;
      const axisX = xx > yy ? eigenvalue - yy : xy;
      const axisY = xx > yy ? xy : eigenvalue - xx;
      const axisLength = Math.sqrt(axisX * axisX + axisY * axisY) || 1;
      magnitude[index] = Math.sqrt(eigenvalue);
      normalX[index] = axisX / axisLength;
      normalY[index] = axisY / axisLength;
    }
  }
  return [magnitude, normalX, normalY];
}

function measureTexture(magnitude: Float32Array, size: Size): Float32Array {
  const limited = new Float32Array(magnitude.length);
  for (let index = 0; index < limited.length; index++)
    limited[index] = magnitude[index] < MAX_TEXTURE_GRADIENT ? magnitude[index] : MAX_TEXTURE_GRADIENT;
  return blurPlane(limited, size, TEXTURE_RADIUS);
}

/** Rounds a component of a unit vector, at a fraction of the cost of Math.round. */
function getPixelStep(component: number): number {
  return ((component + 1.5) | 0) - 1;
}

export function computeEdgeMap(image: RgbBitmap): EdgeMap {
  const { width, height } = image;
  const closed = closeBitmap(image, CLOSING_RADIUS);
  const { channels, ink } = splitChannels(image, closed);
  const [magnitude, normalX, normalY] = computeGradient(channels, image);
  const texture = measureTexture(magnitude, image);
  const strength = new Float32Array(magnitude.length);
  for (let index = 0; index < magnitude.length; index++) {
    const excess = magnitude[index] - Math.max(MIN_GRADIENT, TEXTURE_FACTOR * texture[index]);
    if (excess <= 0) continue;
    const step = getPixelStep(normalY[index]) * width + getPixelStep(normalX[index]);
    const isCrest = magnitude[index] >= magnitude[index - step] && magnitude[index] > magnitude[index + step];
    if (isCrest) strength[index] = saturateValue(excess, HALF_STRENGTH_GRADIENT);
  }
  return { width, height, closed, channels, ink, strength, normalX, normalY };
}

/** Returns the index of the pixel at `distance` along `direction` from `origin`, or -1 outside the image. */
export function getPixelIndex({ width, height }: Size, origin: Point, direction: Point, distance: number): number {
  const x = origin.x + direction.x * distance;
  const y = origin.y + direction.y * distance;
  return x < 0 || y < 0 || x >= width || y >= height ? -1 : (y | 0) * width + (x | 0);
}

/** Returns the strength of the best edge with the given `normal` within `radius` pixels of `point`. */
export function getEdgeSupport(edges: EdgeMap, point: Point, normal: Point, radius: number): number {
  let support = 0;
  for (let distance = -radius; distance <= radius; distance++) {
    const index = getPixelIndex(edges, point, normal, distance);
    if (index < 0 || edges.strength[index] <= support) continue;
    const cosine = edges.normalX[index] * normal.x + edges.normalY[index] * normal.y;
    if (Math.abs(cosine) >= MIN_NORMAL_COSINE) support = edges.strength[index];
  }
  return support;
}
