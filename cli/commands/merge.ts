import path from 'node:path';
import type { CliContext, RegisterCommands } from '@/cli/context';
import { addRewriteOptions, type RewriteOptions } from '@/cli/options';
import { writeOutput } from '@/cli/output';
import { readSecret } from '@/cli/secrets';
import { clearProgress, printProgress, printResult } from '@/cli/terminal';
import { SlimleafError, toSlimleafError } from '@/domain/errors';
import type { MergeRequest } from '@/domain/pages/operations';
import type { PdfSummary } from '@/domain/pdf';

/** Names the input that an error concerns. If that input needs a password, asks for it and merges again. */
async function mergeSources(request: MergeRequest, context: CliContext): Promise<PdfSummary> {
  try {
    return await context.engine.run('pages.mergePdfs', request, {
      signal: context.signal,
      onProgress: ({ completedCount, totalCount }) => printProgress(`Merging ${completedCount} of ${totalCount}`),
    });
  } catch (error) {
    const { code, message, details } = toSlimleafError(error);
    const source = request.sources[Number(details.sourceIndex)];
    if (!source) throw error;
    clearProgress();
    const fileName = path.basename(source.uri);
    const password = code === 'passwordRequired' && (await readSecret(undefined, `Password for ${fileName}`));
    if (!password) throw new SlimleafError(code, `${fileName}: ${message}`, details);
    const sources = request.sources.map((other) => (other === source ? { ...source, password } : other));
    return mergeSources({ ...request, sources }, context);
  }
}

export const registerMergeCommand: RegisterCommands = (program, context) => {
  addRewriteOptions(program.command('merge'))
    .description('join PDFs, in the order given')
    .argument('<input...>', 'two or more PDF files')
    .action(async (inputPaths: string[], options: RewriteOptions) => {
      const password = process.env.SLIMLEAF_PASSWORD;
      const sources = inputPaths.map((inputPath) => ({ uri: path.resolve(inputPath), password }));
      const target = { inputPath: inputPaths[0], suffix: '-merged' };
      const { outputPath, result } = await writeOutput(target, options, (outputUri) =>
        mergeSources({ sources, outputUri, removeSignatures: options.removeSignatures }, context),
      );
      printResult(options, { outputPath, ...result }, outputPath);
    });
};
