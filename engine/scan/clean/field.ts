import type { Size } from '@/domain/geometry';

/** A smooth quantity over the page, stored at a low resolution. */
export interface Field extends Size {
  values: Float32Array;
}

export function createField({ width, height }: Size, value = 0): Field {
  return { width, height, values: new Float32Array(width * height).fill(value) };
}

function interpolateRow(values: Float32Array, positions: Float32Array, output: Float32Array): void {
  for (let x = 0; x < output.length; x++) {
    const left = positions[x] | 0;
    output[x] = values[left] + (values[left + 1] - values[left]) * (positions[x] - left);
  }
}

/** Returns a function that gives one row of `field`, interpolated to `size`. Each call reuses the same array. */
export function createRowSampler({ width, height, values }: Field, size: Size): (y: number) => Float32Array {
  const getPosition = (index: number, scale: number): number => Math.max(0, (index + 0.5) * scale - 0.5);
  const positions = Float32Array.from({ length: size.width }, (_, x) => getPosition(x, width / size.width));
  const fieldRow = new Float32Array(width + 1);
  const row = new Float32Array(size.width);
  return (y) => {
    const position = getPosition(y, height / size.height);
    const fraction = position % 1;
    const top = Math.floor(position) * width;
    const bottom = Math.min(top + width, values.length - width);
    for (let x = 0; x < width; x++) fieldRow[x] = values[top + x] + (values[bottom + x] - values[top + x]) * fraction;
    fieldRow[width] = fieldRow[width - 1];
    interpolateRow(fieldRow, positions, row);
    return row;
  };
}

function halveField({ width, height, values }: Field, weights: Float32Array): [Field, Float32Array] {
  const half = createField({ width: Math.ceil(width / 2), height: Math.ceil(height / 2) });
  const halfWeights = new Float32Array(half.values.length);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      const halfIndex = (y >> 1) * half.width + (x >> 1);
      half.values[halfIndex] += values[index] * weights[index];
      halfWeights[halfIndex] += weights[index];
    }
  }
  for (let index = 0; index < halfWeights.length; index++) {
    half.values[index] /= halfWeights[index] || 1;
    halfWeights[index] = Math.min(1, halfWeights[index]);
  }
  return [half, halfWeights];
}

/** Replaces, in place, the values of weight 0 by a smooth continuation of the others (pull-push interpolation). */
export function fillFieldGaps(field: Field, weights: Float32Array): void {
  const { width, height, values } = field;
  if (values.length === 1) return;
  const [half, halfWeights] = halveField(field, weights);
  fillFieldGaps(half, halfWeights);
  const sampleRow = createRowSampler(half, field);
  for (let y = 0, index = 0; y < height; y++) {
    const estimates = sampleRow(y);
    for (let x = 0; x < width; x++, index++) values[index] += (estimates[x] - values[index]) * (1 - weights[index]);
  }
}
