// In points, portrait.
import type { Size } from './geometry';

export const A4_SIZE: Size = { width: 595.28, height: 841.89 };
export const LETTER_SIZE: Size = { width: 612, height: 792 };
