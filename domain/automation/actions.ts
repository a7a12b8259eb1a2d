import { z } from 'zod';
import { NAMED_PRESETS, TARGET_MEGABYTES_RANGE } from '@/domain/compress/settings';
import { SlimleafError } from '@/domain/errors';
import { DEFAULT_OUTPUT_SUFFIX } from '@/domain/preferences';

export const ACTION_NAMES = ['compress', 'merge', 'deletePages', 'reorderPages'] as const;
export type ActionName = (typeof ACTION_NAMES)[number];

const commonOptionsSchema = z.object({
  removeSignatures: z
    .boolean()
    .default(false)
    .describe('Allows removing digital signatures from the output. Without it, a signed PDF is refused.'),
});

/** The options of each action, apart from its files. The descriptions are what an MCP client shows. */
export const ACTION_OPTION_SCHEMAS = {
  compress: commonOptionsSchema.extend({
    preset: z
      .enum(NAMED_PRESETS)
      .optional()
      .describe('Listed from the largest output to the smallest. The default is standard.'),
    targetMb: z
      .number()
      .min(TARGET_MEGABYTES_RANGE.min)
      .max(TARGET_MEGABYTES_RANGE.max)
      .optional()
      .describe('Largest output size, in place of a preset. 1 MB is 1,000,000 bytes.'),
  }),
  merge: commonOptionsSchema,
  deletePages: commonOptionsSchema.extend({
    pages: z.string().describe('Page numbers to delete, starting at 1, such as "2,5-7" or "8-".'),
  }),
  reorderPages: commonOptionsSchema.extend({
    order: z.string().describe('Every page number once, starting at 1, such as "3,1,2" or "10-1".'),
  }),
};

const actionSchema = z.discriminatedUnion('name', [
  ACTION_OPTION_SCHEMAS.compress.extend({ name: z.literal('compress') }),
  ACTION_OPTION_SCHEMAS.merge.extend({ name: z.literal('merge') }),
  ACTION_OPTION_SCHEMAS.deletePages.extend({ name: z.literal('deletePages') }),
  ACTION_OPTION_SCHEMAS.reorderPages.extend({ name: z.literal('reorderPages') }),
]);

export type Action = z.infer<typeof actionSchema>;

/** Appended to the stem of the first input to name the output. */
export const ACTION_SUFFIXES: Record<ActionName, string> = {
  compress: DEFAULT_OUTPUT_SUFFIX,
  merge: '-merged',
  deletePages: '-edited',
  reorderPages: '-reordered',
};

/** Validates what another program sent. */
export function parseAction(name: string, options: object): Action {
  const { data, error } = actionSchema.safeParse({ ...options, name });
  if (error) throw new SlimleafError('invalidRequest', z.prettifyError(error));
  return data;
}
