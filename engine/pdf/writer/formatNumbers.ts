/** Formats the operands of a content stream operator. `decimalCount` is at most 6, below which exponents appear. */
export function formatNumbers(values: readonly number[], decimalCount = 3): string {
  const scale = 10 ** decimalCount;
  return values.map((value) => Math.round(value * scale) / scale).join(' ');
}
