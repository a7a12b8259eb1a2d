/** English Metric Units, the lengths of DrawingML. */
export const EMUS_PER_POINT = 12_700;
/** Twentieths of a point, the lengths of WordprocessingML. */
export const TWIPS_PER_POINT = 20;

const POINTS_PER_UNIT = new Map(Object.entries({ pt: 1, px: 0.75, pc: 12, in: 72, cm: 72 / 2.54, mm: 72 / 25.4 }));

/** Returns points. `unitsPerPoint` applies to a number without a unit suffix. */
export function parseLength(value: string | undefined, unitsPerPoint: number): number | undefined {
  if (value === undefined) return undefined;
  const length = parseFloat(value) * (POINTS_PER_UNIT.get(value.slice(-2)) ?? 1 / unitsPerPoint);
  return Number.isFinite(length) ? length : undefined;
}
