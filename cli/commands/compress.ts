import { Option } from 'commander';
import { COMPRESSED_SUFFIX, compressBatch } from '@/cli/batch/compressBatch';
import { isDirectory } from '@/cli/batch/inputFiles';
import { formatMissedTarget, formatResult } from '@/cli/batch/report';
import type { CliContext, RegisterCommands } from '@/cli/context';
import { EXIT_TARGET_NOT_MET } from '@/cli/exitCodes';
import { withPdfSource } from '@/cli/input';
import { addRewriteOptions, createIntegerParser, createNumberParser, type RewriteOptions } from '@/cli/options';
import { writeOutput } from '@/cli/output';
import { printNotice, printProgress, printResult } from '@/cli/terminal';
import type { CompressProgress } from '@/domain/compress/operations';
import {
  DEFAULT_PRESET,
  DPI_RANGE,
  JPEG_QUALITY_RANGE,
  NAMED_PRESETS,
  TARGET_MEGABYTES_RANGE,
  getCustomSettings,
  getPresetSettings,
  getTargetSettings,
  type CompressionSettings,
  type NamedPreset,
} from '@/domain/compress/settings';

interface CompressOptions extends RewriteOptions {
  preset: NamedPreset;
  dpi?: number;
  quality?: number;
  targetMb?: number;
  grayscale: boolean;
}

const HELP_FOOTER = `
A batch takes the files directly inside a directory. It skips files that are not
PDFs, need a password or are digitally signed, and continues after a failure.

Examples:
  slimleaf compress report.pdf --target-mb 5
  slimleaf compress scans/ --preset screen --output-directory small/`;

function getBaseSettings({ preset, dpi, quality, targetMb }: CompressOptions): CompressionSettings {
  if (targetMb !== undefined) return getTargetSettings(targetMb);
  const presetSettings = getPresetSettings(preset);
  if (dpi === undefined && quality === undefined) return presetSettings;
  return getCustomSettings(dpi ?? presetSettings.dpi, quality ?? presetSettings.jpegQuality);
}

function showProgress({ fraction, passNumber }: CompressProgress): void {
  printProgress(`Compressing: ${Math.round(fraction * 100)}%${passNumber === null ? '' : ` (pass ${passNumber})`}`);
}

async function compressOneFile(
  inputPath: string,
  settings: CompressionSettings,
  options: RewriteOptions,
  { engine, signal }: CliContext,
): Promise<void> {
  const { removeSignatures } = options;
  const { outputPath, result } = await writeOutput(
    { inputPath, suffix: COMPRESSED_SUFFIX },
    options,
    (outputUri) =>
      withPdfSource(inputPath, (source) =>
        engine.run(
          'compress.compressPdf',
          { source, outputUri, settings, removeSignatures },
          { signal, onProgress: showProgress },
        ),
      ),
    ({ targetMet }) => targetMet,
  );
  printResult(options, { ...result, outputPath }, formatResult(result, outputPath));
  if (result.targetMet) return;
  printNotice(formatMissedTarget(result));
  process.exitCode = EXIT_TARGET_NOT_MET;
}

export const registerCompressCommand: RegisterCommands = (program, context) => {
  const command = program
    .command('compress')
    .description('make PDFs smaller')
    .argument('<input...>', 'a PDF file; several files or a directory make a batch')
    .addOption(
      new Option('--preset <name>', 'named settings')
        .choices(NAMED_PRESETS)
        .default(DEFAULT_PRESET)
        .conflicts(['dpi', 'quality', 'targetMb']),
    )
    .option('--dpi <number>', 'highest image resolution', createIntegerParser(DPI_RANGE))
    .option('--quality <number>', 'JPEG quality', createIntegerParser(JPEG_QUALITY_RANGE))
    .addOption(
      new Option('--target-mb <number>', 'largest output size; 1 MB is 1,000,000 bytes')
        .argParser(createNumberParser(TARGET_MEGABYTES_RANGE))
        .conflicts(['dpi', 'quality']),
    )
    .option('--grayscale', 'convert images to greyscale', false);
  addRewriteOptions(command)
    .addHelpText('after', HELP_FOOTER)
    .action((inputPaths: string[], options: CompressOptions) => {
      const settings = { ...getBaseSettings(options), grayscale: options.grayscale };
      return inputPaths.length > 1 || isDirectory(inputPaths[0])
        ? compressBatch(inputPaths, settings, options, context)
        : compressOneFile(inputPaths[0], settings, options, context);
    });
};
