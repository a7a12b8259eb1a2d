import { SlimleafError } from '@/domain/errors';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import { isInRange, type NumberRange } from '@/domain/numbers';

export const NAMED_PRESETS = ['lossless', 'print', 'standard', 'screen', 'micro'] as const;
export type NamedPreset = (typeof NAMED_PRESETS)[number];
export type Preset = NamedPreset | 'custom';

export interface CompressionSettings {
  preset: Preset;
  /** A ceiling, measured where an image is drawn largest. */
  dpi: number;
  /** At least the visual quality of libjpeg at this value. */
  jpegQuality: number;
  /** When set, the engine chooses `dpi` and `jpegQuality`. */
  targetBytes: number | null;
  grayscale: boolean;
}

export const DPI_RANGE: NumberRange = { min: 36, max: 600 };
export const JPEG_QUALITY_RANGE: NumberRange = { min: 10, max: 100 };
export const TARGET_MEGABYTES_RANGE: NumberRange = { min: 0.05, max: 2000 };
export const MAX_TARGET_PASS_COUNT = 8;
export const DEFAULT_PRESET: NamedPreset = 'standard';

/** Lossless resamples and requantizes nothing; its values are the upper bounds of the ranges. */
const PRESET_VALUES: Record<NamedPreset, Pick<CompressionSettings, 'dpi' | 'jpegQuality'>> = {
  lossless: { dpi: DPI_RANGE.max, jpegQuality: JPEG_QUALITY_RANGE.max },
  print: { dpi: 300, jpegQuality: 90 },
  standard: { dpi: 150, jpegQuality: 80 },
  screen: { dpi: 96, jpegQuality: 65 },
  micro: { dpi: 72, jpegQuality: 45 },
};

export function getPresetSettings(preset: NamedPreset): CompressionSettings {
  return { preset, ...PRESET_VALUES[preset], targetBytes: null, grayscale: false };
}

export function getCustomSettings(dpi: number, jpegQuality: number): CompressionSettings {
  return { preset: 'custom', dpi, jpegQuality, targetBytes: null, grayscale: false };
}

export function getTargetSettings(targetMegabytes: number): CompressionSettings {
  const targetBytes = Math.round(targetMegabytes * BYTES_PER_MEGABYTE);
  return { ...getPresetSettings('print'), preset: 'custom', targetBytes };
}

export function assertCompressionSettings({ dpi, jpegQuality, targetBytes }: CompressionSettings): void {
  const assertInRange = (name: string, value: number, range: NumberRange): void => {
    if (isInRange(value, range)) return;
    throw new SlimleafError('invalidRequest', `${name} ${value} is not between ${range.min} and ${range.max}`);
  };
  assertInRange('dpi', dpi, DPI_RANGE);
  assertInRange('jpegQuality', jpegQuality, JPEG_QUALITY_RANGE);
  if (targetBytes !== null)
    assertInRange('target size in MB', targetBytes / BYTES_PER_MEGABYTE, TARGET_MEGABYTES_RANGE);
}
