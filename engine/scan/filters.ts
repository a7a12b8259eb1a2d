import type { Size } from '@/domain/geometry';
import { createRgbBitmap, type RgbBitmap } from './rgbBitmap';

/** Takes the maximum of each channel over a horizontal window, and swaps rows with columns. */
function dilateAndTranspose({ width, height, data }: RgbBitmap, radius: number): RgbBitmap {
  const output = createRgbBitmap({ width: height, height: width });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const end = (y * width + Math.min(width - 1, x + radius)) * 3;
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let offset = (y * width + Math.max(0, x - radius)) * 3; offset <= end; offset += 3) {
        red = getByteMaximum(red, data[offset]);
        green = getByteMaximum(green, data[offset + 1]);
        blue = getByteMaximum(blue, data[offset + 2]);
      }
      const outputOffset = (x * height + y) * 3;
      output.data[outputOffset] = red;
      output.data[outputOffset + 1] = green;
      output.data[outputOffset + 2] = blue;
    }
  }
  return output;
}

/** Has no branch: on noisy pixels, the one in Math.max is mispredicted half of the time. */
function getByteMaximum(first: number, second: number): number {
  const difference = first - second;
  return first - (difference & (difference >> 31));
}

function dilateAndInvert(bitmap: RgbBitmap, radius: number): RgbBitmap {
  const output = dilateAndTranspose(dilateAndTranspose(bitmap, radius), radius);
  for (let offset = 0; offset < output.data.length; offset++) output.data[offset] ^= 255;
  return output;
}

/** Morphological closing: removes dark marks up to 2 x `radius` wide and leaves larger edges where they are. */
export function closeBitmap(bitmap: RgbBitmap, radius: number): RgbBitmap {
  return dilateAndInvert(dilateAndInvert(bitmap, radius), radius);
}

function blurAndTranspose(values: Float32Array, width: number, height: number, radius: number): Float32Array {
  const output = new Float32Array(values.length);
  const weight = 1 / (2 * radius + 1);
  for (let y = 0; y < height; y++) {
    const row = y * width;
    let sum = values[row] * (radius + 1);
    for (let x = 0; x < radius; x++) sum += values[row + Math.min(x, width - 1)];
    for (let x = 0; x < width; x++) {
      sum += values[row + Math.min(x + radius, width - 1)] - values[row + Math.max(x - radius - 1, 0)];
      output[x * height + y] = sum * weight;
    }
  }
  return output;
}

/** Box blur of a plane with one value per pixel. */
export function blurPlane(values: Float32Array, { width, height }: Size, radius: number): Float32Array {
  return blurAndTranspose(blurAndTranspose(values, width, height, radius), height, width, radius);
}
