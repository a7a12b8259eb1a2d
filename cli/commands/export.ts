import { rename } from 'node:fs/promises';
import path from 'node:path';
import { Option } from 'commander';
import type { CliContext, RegisterCommands } from '@/cli/context';
import { withPdfSource } from '@/cli/input';
import { addOutputOptions, createIntegerParser, type OutputOptions } from '@/cli/options';
import { getOutputDirectory, publishFile, withStagingDirectory, writeOutput } from '@/cli/output';
import { printNotice, printProgress, printResult } from '@/cli/terminal';
import { SlimleafError } from '@/domain/errors';
import {
  DEFAULT_EXPORT_DPI,
  EXPORT_DPI_RANGE,
  EXPORT_FORMATS,
  isTextFormat,
  type ExportFormat,
} from '@/domain/export/formats';
import type { ExportedFile } from '@/domain/export/operations';
import type { CountProgress } from '@/domain/operations';
import { ALL_PAGES } from '@/domain/pages/pageSelection';

interface ExportOptions extends OutputOptions {
  format: ExportFormat;
  pages: string;
  dpi: number;
}

function printExportProgress({ completedCount, totalCount }: CountProgress): void {
  printProgress(`Exporting ${completedCount} of ${totalCount}`);
}

async function stageFiles(
  inputPath: string,
  outputDirectoryUri: string,
  options: ExportOptions,
  { engine, signal }: CliContext,
): Promise<ExportedFile[]> {
  const { format, pages: pageList, dpi, output = '' } = options;
  const packaging = path.extname(output).toLowerCase() === '.zip' ? 'archive' : 'files';
  const request = { format, pageList, dpi, stem: path.parse(inputPath).name, packaging, outputDirectoryUri } as const;
  const { files, skippedCount } = await withPdfSource(inputPath, (source) =>
    engine.run('export.exportPdf', { ...request, source }, { signal, onProgress: printExportProgress }),
  );
  const skippedItems = isTextFormat(format) ? 'pages without a text layer' : 'blank or damaged images';
  if (skippedCount > 0) printNotice(`warning: ${skippedItems} were skipped: ${skippedCount}`);
  return files;
}

async function exportToFile(inputPath: string, options: ExportOptions, context: CliContext): Promise<string[]> {
  const { outputPath } = await writeOutput({ inputPath, suffix: '' }, options, async (stagedPath) => {
    const files = await stageFiles(inputPath, path.dirname(stagedPath), options, context);
    if (files.length > 1) {
      throw new SlimleafError(
        'invalidRequest',
        `the export has ${files.length} files; use --output-directory, or an --output that ends in .zip`,
      );
    }
    await rename(files[0].uri, stagedPath);
  });
  return [outputPath];
}

function exportToDirectory(inputPath: string, options: ExportOptions, context: CliContext): Promise<string[]> {
  const outputDirectory = getOutputDirectory(inputPath, options);
  return withStagingDirectory(outputDirectory, async (stagingDirectory) => {
    const outputPaths: string[] = [];
    for (const { uri, name } of await stageFiles(inputPath, stagingDirectory, options, context)) {
      outputPaths.push(await publishFile(uri, path.join(outputDirectory, name), options.overwrite));
    }
    return outputPaths;
  });
}

export const registerExportCommand: RegisterCommands = (program, context) => {
  addOutputOptions(program.command('export'))
    .description("export a PDF's text, its pages as images, or its embedded images")
    .argument('<input>', 'PDF file')
    .addOption(new Option('--format <format>', 'what to export').choices(EXPORT_FORMATS).makeOptionMandatory())
    .addOption(new Option('--pages <list>', 'page numbers, such as 2,5-7 or 8-').default(ALL_PAGES, 'all'))
    .option(
      '--dpi <number>',
      'resolution of jpg and png pages',
      createIntegerParser(EXPORT_DPI_RANGE),
      DEFAULT_EXPORT_DPI,
    )
    .action(async (inputPath: string, options: ExportOptions) => {
      const outputPaths = await (options.output ? exportToFile : exportToDirectory)(inputPath, options, context);
      printResult(options, { outputPaths }, outputPaths.join('\n'));
    });
};
