import { z } from 'zod';
import { SCAN_MODES } from './page';

const pointSchema = z.object({ x: z.number(), y: z.number() });
const quadSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]).readonly();

export const sessionPageSchema = z.object({
  id: z.string(),
  /** Null until the photo has been analysed. */
  imageSize: z.object({ width: z.number(), height: z.number() }).nullable(),
  detectedCorners: quadSchema.nullable(),
  corners: quadSchema,
  rotation: z.literal([0, 90, 180, 270]),
  mode: z.enum(SCAN_MODES),
  contrast: z.number(),
  brightness: z.number(),
});

/** A page of the scan in progress. Its files are named after `id`. */
export type SessionPage = z.infer<typeof sessionPageSchema>;
