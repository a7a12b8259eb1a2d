import path from 'node:path';
import { z } from 'zod';
import { ACTION_OPTION_SCHEMAS, type ActionName } from '@/domain/automation/actions';

export type ToolInput = ({ inputPath: string } | { inputPaths: string[] }) & { outputPath?: string };

export interface ToolDefinition {
  name: string;
  actionName: ActionName;
  title: string;
  description: string;
  inputSchema: z.ZodType<ToolInput>;
}

/** A client does not know the server's working directory, so a relative path would be a guess. */
const absolutePathSchema = z.string().refine(path.isAbsolute, 'Expected an absolute path');

const inputPath = absolutePathSchema.describe('Absolute path of the PDF. The file is not changed.');
const inputPaths = z.array(absolutePathSchema).min(2).describe('Absolute paths of the PDFs, in output order.');
const outputPath = absolutePathSchema
  .refine((filePath) => path.extname(filePath).toLowerCase() === '.pdf', 'Expected the extension .pdf')
  .optional()
  .describe('Absolute path of a .pdf file that does not exist yet. The default is an unused name beside the input.');

export const toolOutputSchema = z.object({
  outputPath: z.string().describe('Absolute path of the new PDF.'),
  sizeBytes: z.number().describe('Size of the new PDF.'),
});

export const TOOL_DEFINITIONS: ToolDefinition[] = [
  {
    name: 'compress_pdf',
    actionName: 'compress',
    title: 'Compress PDF',
    description:
      'Writes a smaller copy of a PDF, with a preset or under a target size. An unreachable target writes nothing and reports the smallest possible size.',
    inputSchema: z.strictObject({ inputPath, outputPath, ...ACTION_OPTION_SCHEMAS.compress.shape }),
  },
  {
    name: 'merge_pdfs',
    actionName: 'merge',
    title: 'Merge PDFs',
    description: 'Joins two or more PDFs into a new one, in the order given.',
    inputSchema: z.strictObject({ inputPaths, outputPath, ...ACTION_OPTION_SCHEMAS.merge.shape }),
  },
  {
    name: 'delete_pages',
    actionName: 'deletePages',
    title: 'Delete Pages',
    description: 'Writes a copy of a PDF without the listed pages.',
    inputSchema: z.strictObject({ inputPath, outputPath, ...ACTION_OPTION_SCHEMAS.deletePages.shape }),
  },
  {
    name: 'reorder_pages',
    actionName: 'reorderPages',
    title: 'Reorder Pages',
    description: 'Writes a copy of a PDF with its pages in a new order.',
    inputSchema: z.strictObject({ inputPath, outputPath, ...ACTION_OPTION_SCHEMAS.reorderPages.shape }),
  },
];
