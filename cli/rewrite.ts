import type { PdfSummary, RewriteRequest } from '@/domain/pdf';
import { withPdfSource } from './input';
import type { RewriteOptions } from './options';
import { writeOutput, type OutputTarget } from './output';
import { printResult } from './terminal';

/** Runs a command that turns one PDF into another, and prints the output's path. */
export async function runRewrite(
  target: OutputTarget,
  options: RewriteOptions,
  rewritePdf: (request: RewriteRequest) => Promise<PdfSummary>,
): Promise<void> {
  const { removeSignatures } = options;
  const { outputPath, result } = await writeOutput(target, options, (outputUri) =>
    withPdfSource(target.inputPath, (source) => rewritePdf({ source, outputUri, removeSignatures })),
  );
  printResult(options, { outputPath, ...result }, outputPath);
}
