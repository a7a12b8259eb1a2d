import { z } from 'zod';
import { DEFAULT_PRESET, NAMED_PRESETS } from './compress/settings';
import { LANGUAGES } from './languages';

export const DEFAULT_OUTPUT_SUFFIX = '-compressed';
export const APPEARANCES = ['auto', 'light', 'dark'] as const;
export const SORT_ORDERS = ['newest', 'oldest', 'name', 'largest'] as const;

/** A missing or invalid field takes its default and leaves the others as they are. */
export const preferencesSchema = z.object({
  defaultPreset: z.enum(NAMED_PRESETS).catch(DEFAULT_PRESET),
  suffix: z.string().catch(DEFAULT_OUTPUT_SUFFIX),
  keepOriginals: z.boolean().catch(true),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  appearance: z.enum(APPEARANCES).catch('auto'),
  /** Null uses the default server. */
  timeServerUrl: z.string().nullable().catch(null),
  sortOrder: z.enum(SORT_ORDERS).catch('newest'),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type SortOrder = Preferences['sortOrder'];

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
