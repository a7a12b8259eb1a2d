import { BLOCK_SIZE } from './frame';

/** The factor by which the butterflies below scale one axis of a coefficient. Quantization divides it out. */
export function getButterflyGain(frequency: number): number {
  return frequency === 0 ? 1 : Math.SQRT2 * Math.cos((frequency * Math.PI) / 16);
}

/** The Arai-Agui-Nakajima DCT of eight values of `block`, in place. */
function transformLine(block: Float64Array, offset: number, stride: number): void {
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

export function transformBlock(block: Float64Array): void {
  for (let y = 0; y < BLOCK_SIZE; y++) transformLine(block, BLOCK_SIZE * y, 1);
  for (let x = 0; x < BLOCK_SIZE; x++) transformLine(block, x, BLOCK_SIZE);
}
