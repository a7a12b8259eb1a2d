export interface NumberRange {
  min: number;
  max: number;
}

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Parses a typed number, with a decimal point or comma and ASCII or full-width digits. Returns null if invalid. */
export function parseDecimal(text: string): number | null {
  const normalized = text.normalize('NFKC').trim().replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}
