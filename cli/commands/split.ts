import { existsSync } from 'node:fs';
import path from 'node:path';
import { Option } from 'commander';
import type { CliContext, RegisterCommands } from '@/cli/context';
import { withPdfSource } from '@/cli/input';
import { addRewriteOptions, createIntegerParser, type RewriteOptions } from '@/cli/options';
import { getOutputDirectory, publishFile, withStagingDirectory } from '@/cli/output';
import { printProgress, printResult } from '@/cli/terminal';
import { SlimleafError } from '@/domain/errors';
import { MAX_PAGE_COUNT } from '@/domain/limits';
import type { CountProgress } from '@/domain/operations';
import { formatPageRange } from '@/domain/pages/pageRanges';
import type { SplitRule } from '@/domain/pages/splitRule';

interface SplitOptions extends RewriteOptions {
  every?: number;
  ranges?: string;
}

function getSplitRule({ every, ranges }: SplitOptions): SplitRule {
  if (every !== undefined) return { type: 'every', pagesPerPart: every };
  if (ranges !== undefined) return { type: 'ranges', text: ranges };
  throw new SlimleafError('invalidRequest', 'split needs --every or --ranges');
}

function printSplitProgress({ completedCount, totalCount }: CountProgress): void {
  printProgress(`Writing part ${completedCount} of ${totalCount}`);
}

async function splitFile(inputPath: string, options: SplitOptions, { engine, signal }: CliContext): Promise<void> {
  const request = { rule: getSplitRule(options), edits: [], removeSignatures: options.removeSignatures };
  if (!existsSync(inputPath)) throw new SlimleafError('fileNotFound', `no such file or directory: ${inputPath}`);
  const outputDirectory = getOutputDirectory(inputPath, options);
  const stem = path.parse(options.output ?? inputPath).name;
  await withStagingDirectory(outputDirectory, async (outputDirectoryUri) => {
    const { parts } = await withPdfSource(inputPath, (source) =>
      engine.run(
        'pages.splitPdf',
        { ...request, source, outputDirectoryUri },
        { signal, onProgress: printSplitProgress },
      ),
    );
    const outputs = [];
    for (const [partIndex, { uri, range, ...summary }] of parts.entries()) {
      // Zero padding makes a shell pattern list the parts in order.
      const partNumber = String(partIndex + 1).padStart(String(parts.length).length, '0');
      const preferredPath = path.join(outputDirectory, `${stem}-part-${partNumber}.pdf`);
      const outputPath = await publishFile(uri, preferredPath, options.overwrite);
      outputs.push({ outputPath, pages: formatPageRange(range), ...summary });
    }
    printResult(options, { parts: outputs }, outputs.map(({ outputPath }) => outputPath).join('\n'));
  });
}

export const registerSplitCommand: RegisterCommands = (program, context) => {
  const parsePartLength = createIntegerParser({ min: 1, max: MAX_PAGE_COUNT });
  addRewriteOptions(program.command('split'))
    .description('divide a PDF into parts named NAME-part-N.pdf')
    .argument('<input>', 'PDF file')
    .addOption(new Option('--every <count>', 'pages in each part').argParser(parsePartLength).conflicts('ranges'))
    .option('--ranges <list>', 'one range for each part, such as 1-3,4-9')
    .action((inputPath: string, options: SplitOptions) => splitFile(inputPath, options, context));
};
