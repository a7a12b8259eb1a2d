export type ByteUnit = 'B' | 'KB' | 'MB' | 'GB';

export interface ByteSize {
  value: number;
  unit: ByteUnit;
  fractionDigitCount: number;
}

/** Chooses the decimal unit in which to show `bytes`. Each threshold is where rounding would reach 1,000. */
export function toByteSize(bytes: number): ByteSize {
  if (bytes < 999.5) return { value: bytes, unit: 'B', fractionDigitCount: 0 };
  if (bytes < 999.5e3) return { value: bytes / 1e3, unit: 'KB', fractionDigitCount: 0 };
  if (bytes < 999.95e6) return { value: bytes / 1e6, unit: 'MB', fractionDigitCount: 1 };
  return { value: bytes / 1e9, unit: 'GB', fractionDigitCount: 1 };
}

/** For the command line and error messages. The app formats sizes in the user's locale. */
export function formatByteSize(bytes: number): string {
  const { value, unit, fractionDigitCount } = toByteSize(bytes);
  return `${value.toFixed(fractionDigitCount)} ${unit}`;
}
