import type { Rotation } from '@/domain/geometry';
import type { NumberRange } from '@/domain/numbers';
import type { Quad } from './quad';

export const SCAN_MODES = ['color', 'grayscale', 'bw', 'photo'] as const;
export type ScanMode = (typeof SCAN_MODES)[number];

/** Of contrast and brightness. */
export const TONE_RANGE: NumberRange = { min: -100, max: 100 };

export interface ScanAppearance {
  mode: ScanMode;
  contrast: number;
  brightness: number;
}

export const DEFAULT_APPEARANCE: ScanAppearance = { mode: 'color', contrast: 0, brightness: 0 };

export interface ScanPage extends ScanAppearance {
  imageUri: string;
  /** In fractions of the upright image's width and height. */
  corners: Quad;
  rotation: Rotation;
}
