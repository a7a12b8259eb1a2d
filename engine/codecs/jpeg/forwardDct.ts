import type { Bitmap } from '@/engine/codecs/bitmap';
import { BLOCK_LENGTH, BLOCK_SIZE, ZIGZAG_POSITIONS } from './frame';

/** Unquantized coefficients are stored times this, which keeps three fraction bits in an Int16Array. */
export const COEFFICIENT_SCALE = 8;

const getAxisGain = (frequency: number): number => (frequency ? Math.SQRT2 * Math.cos((frequency * Math.PI) / 16) : 1);
const OUTPUT_FACTORS = Float64Array.from(
  ZIGZAG_POSITIONS,
  (position) => COEFFICIENT_SCALE / (8 * getAxisGain(position >> 3) * getAxisGain(position & 7)),
);
const block = new Float64Array(BLOCK_LENGTH);

/** The Arai-Agui-Nakajima DCT of eight values of `block`, in place. */
function transformLine(offset: number, stride: number): void {
  const sum0 = block[offset] + block[offset + 7 * stride];
  const sum1 = block[offset + stride] + block[offset + 6 * stride];
  const sum2 = block[offset + 2 * stride] + block[offset + 5 * stride];
  const sum3 = block[offset + 3 * stride] + block[offset + 4 * stride];
  const difference0 = block[offset] - block[offset + 7 * stride];
  const difference1 = block[offset + stride] - block[offset + 6 * stride];
  const difference2 = block[offset + 2 * stride] - block[offset + 5 * stride];
  const difference3 = block[offset + 3 * stride] - block[offset + 4 * stride];
  const evenRotation = (sum1 - sum2 + sum0 - sum3) * Math.SQRT1_2;
  block[offset] = sum0 + sum3 + (sum1 + sum2);
  block[offset + 4 * stride] = sum0 + sum3 - (sum1 + sum2);
  block[offset + 2 * stride] = sum0 - sum3 + evenRotation;
  block[offset + 6 * stride] = sum0 - sum3 - evenRotation;
  const inner = difference3 + difference2;
  const outer = difference1 + difference0;
  const shared = (inner - outer) * 0.382683433;
  const innerRotation = 0.5411961 * inner + shared;
  const outerRotation = 1.306562965 * outer + shared;
  const middle = (difference2 + difference1) * Math.SQRT1_2;
  block[offset + 5 * stride] = difference0 - middle + innerRotation;
  block[offset + 3 * stride] = difference0 - middle - innerRotation;
  block[offset + stride] = difference0 + middle + outerRotation;
  block[offset + 7 * stride] = difference0 + middle - outerRotation;
}

/** Returns the DCT blocks of a one-channel bitmap, whose last row and column are repeated to fill them. */
export function transformPlane({ width, height, data }: Bitmap): Int16Array {
  const coefficients = new Int16Array(Math.ceil(width / BLOCK_SIZE) * Math.ceil(height / BLOCK_SIZE) * BLOCK_LENGTH);
  let offset = 0;
  for (let top = 0; top < height; top += BLOCK_SIZE) {
    for (let left = 0; left < width; left += BLOCK_SIZE) {
      for (let y = 0; y < BLOCK_SIZE; y++) {
        const rowOffset = Math.min(top + y, height - 1) * width;
        for (let x = 0; x < BLOCK_SIZE; x++) block[8 * y + x] = data[rowOffset + Math.min(left + x, width - 1)] - 128;
        transformLine(8 * y, 1);
      }
      for (let x = 0; x < BLOCK_SIZE; x++) transformLine(x, 8);
      for (let index = 0; index < BLOCK_LENGTH; index++) {
        coefficients[offset++] = block[ZIGZAG_POSITIONS[index]] * OUTPUT_FACTORS[index];
      }
    }
  }
  return coefficients;
}
