import { isInRange, parseDecimal } from '@/domain/numbers';
import {
  DEFAULT_PRESET,
  TARGET_MEGABYTES_RANGE,
  getCustomSettings,
  getPresetSettings,
  getTargetSettings,
  type CompressionSettings,
  type NamedPreset,
} from './settings';

/** What the user has entered. `dpi`, `jpegQuality` and `grayscale` apply to the Custom preset. */
export interface CompressionForm extends Omit<CompressionSettings, 'targetBytes'> {
  hasTarget: boolean;
  /** Megabytes, as typed. */
  targetText: string;
}

const DEFAULT_TARGET_TEXT = '5';

export function createCompressionForm(preset: NamedPreset, hasTarget = false): CompressionForm {
  const { dpi, jpegQuality, grayscale } = getPresetSettings(DEFAULT_PRESET);
  return { preset, dpi, jpegQuality, grayscale, hasTarget, targetText: DEFAULT_TARGET_TEXT };
}

/** Returns null while the target size is not a number within its range. */
export function getFormSettings(form: CompressionForm): CompressionSettings | null {
  if (form.hasTarget) {
    const megabytes = parseDecimal(form.targetText);
    return megabytes !== null && isInRange(megabytes, TARGET_MEGABYTES_RANGE) ? getTargetSettings(megabytes) : null;
  }
  if (form.preset !== 'custom') return getPresetSettings(form.preset);
  return { ...getCustomSettings(form.dpi, form.jpegQuality), grayscale: form.grayscale };
}
