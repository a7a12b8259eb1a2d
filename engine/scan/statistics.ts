export function getMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** `fraction` is from 0 (the minimum) to 1 (the maximum). */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return values.length === 0 ? 0 : Float32Array.from(values).sort()[Math.round((values.length - 1) * fraction)];
}

/** Maps any number into (-1, 1), keeping its sign; `halfValue` maps to 0.5. */
export function saturateValue(value: number, halfValue: number): number {
  return value / (Math.abs(value) + halfValue);
}
