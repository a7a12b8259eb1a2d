import { BLOCK_LENGTH, BLOCK_SIZE, ZIGZAG_POSITIONS } from './frame';

/** The values of this many blocks stay in the processor's cache from one stage to the next. */
export const MAX_RUN_BLOCK_COUNT = 32;
/** The blocks that `transformBlocks` turns from samples into coefficients. */
export const runValues = new Float64Array(MAX_RUN_BLOCK_COUNT * BLOCK_LENGTH);

/** Each of the consecutive blocks has `linesPerBlock` lines: rows if `stride` is 1, and columns if it is BLOCK_SIZE. */
export function getLineOffset(line: number, linesPerBlock: number, stride: number): number {
  return (
    (line >> (31 - Math.clz32(linesPerBlock))) * BLOCK_LENGTH + (line & (linesPerBlock - 1)) * (BLOCK_SIZE + 1 - stride)
  );
}

/** The factor by which the butterflies below scale one axis of a coefficient. */
function getButterflyGain(frequency: number): number {
  return frequency === 0 ? 1 : Math.SQRT2 * Math.cos((frequency * Math.PI) / 16);
}

/** Returns, in zigzag order, the gains of a transform of `size` samples a side. Quantization accounts for them. */
export function createTransformGains(size: number): Float64Array {
  const getGain = (frequency: number): number => getButterflyGain((frequency * BLOCK_SIZE) / size);
  return Float64Array.from(ZIGZAG_POSITIONS, (position) => getGain(position >> 3) * getGain(position & 7));
}

/** The Arai-Agui-Nakajima DCT of each row or each column, in place. */
function transformLines(blockCount: number, stride: number): void {
  for (let line = 0; line < BLOCK_SIZE * blockCount; line++) {
    const offset = getLineOffset(line, BLOCK_SIZE, stride);
    const sum0 = runValues[offset] + runValues[offset + 7 * stride];
    const sum1 = runValues[offset + stride] + runValues[offset + 6 * stride];
    const sum2 = runValues[offset + 2 * stride] + runValues[offset + 5 * stride];
    const sum3 = runValues[offset + 3 * stride] + runValues[offset + 4 * stride];
    const difference0 = runValues[offset] - runValues[offset + 7 * stride];
    const difference1 = runValues[offset + stride] - runValues[offset + 6 * stride];
    const difference2 = runValues[offset + 2 * stride] - runValues[offset + 5 * stride];
    const difference3 = runValues[offset + 3 * stride] - runValues[offset + 4 * stride];
    const evenRotation = (sum1 - sum2 + sum0 - sum3) * Math.SQRT1_2;
    runValues[offset] = sum0 + sum3 + (sum1 + sum2);
    runValues[offset + 4 * stride] = sum0 + sum3 - (sum1 + sum2);
    runValues[offset + 2 * stride] = sum0 - sum3 + evenRotation;
    runValues[offset + 6 * stride] = sum0 - sum3 - evenRotation;
    const inner = difference3 + difference2;
    const outer = difference1 + difference0;
    const shared = (inner - outer) * 0.382683433;
    const innerRotation = 0.5411961 * inner + shared;
    const outerRotation = 1.306562965 * outer + shared;
    const middle = (difference2 + difference1) * Math.SQRT1_2;
    runValues[offset + 5 * stride] = difference0 - middle + innerRotation;
    runValues[offset + 3 * stride] = difference0 - middle - innerRotation;
    runValues[offset + stride] = difference0 + middle + outerRotation;
    runValues[offset + 7 * stride] = difference0 + middle - outerRotation;
  }
}

export function transformBlocks(blockCount: number): void {
  transformLines(blockCount, 1);
  transformLines(blockCount, BLOCK_SIZE);
}
