import { Option } from 'commander';
import type { RegisterCommands } from '@/cli/context';
import { EXIT_TARGET_NOT_MET } from '@/cli/exitCodes';
import { withPdfSource } from '@/cli/input';
import { addRewriteOptions, createIntegerParser, createNumberParser, type RewriteOptions } from '@/cli/options';
import { writeOutput } from '@/cli/output';
import { printNotice, printProgress, printResult } from '@/cli/terminal';
import { formatByteSize } from '@/domain/byteSize';
import type { CompressProgress } from '@/domain/compress/operations';
import { getSavingPercent, isAlreadyOptimized, type CompressionResult } from '@/domain/compress/result';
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

function getBaseSettings({ preset, dpi, quality, targetMb }: CompressOptions): CompressionSettings {
  if (targetMb !== undefined) return getTargetSettings(targetMb);
  const presetSettings = getPresetSettings(preset);
  if (dpi === undefined && quality === undefined) return presetSettings;
  return getCustomSettings(dpi ?? presetSettings.dpi, quality ?? presetSettings.jpegQuality);
}

function showProgress({ fraction, passNumber }: CompressProgress): void {
  printProgress(`Compressing: ${Math.round(fraction * 100)}%${passNumber === null ? '' : ` (pass ${passNumber})`}`);
}

function formatResult(result: CompressionResult, outputPath: string): string {
  const { originalBytes, outputBytes } = result;
  if (isAlreadyOptimized(result)) return `Already optimised (${formatByteSize(originalBytes)}): ${outputPath}`;
  const saving = getSavingPercent(originalBytes, outputBytes);
  return `${formatByteSize(originalBytes)} -> ${formatByteSize(outputBytes)} (-${saving}%): ${outputPath}`;
}

function formatMissedTarget({ outputBytes, outputBreakdown }: CompressionResult): string {
  const shares = Object.entries(outputBreakdown)
    .filter(([, bytes]) => bytes > 0)
    .sort(([, first], [, second]) => second - first)
    .map(([category, bytes]) => `${category} ${formatByteSize(bytes)}`);
  return `Target not met. Smallest possible: ${formatByteSize(outputBytes)} (${shares.join(', ')})`;
}

export const registerCompressCommand: RegisterCommands = (program, { engine, signal }) => {
  const command = program
    .command('compress')
    .description('make a PDF smaller')
    .argument('<input>', 'PDF file')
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
  addRewriteOptions(command).action(async (inputPath: string, options: CompressOptions) => {
    const { grayscale, removeSignatures } = options;
    const settings = { ...getBaseSettings(options), grayscale };
    const { outputPath, result } = await writeOutput({ inputPath, suffix: '-compressed' }, options, (outputUri) =>
      withPdfSource(inputPath, (source) =>
        engine.run(
          'compress.compressPdf',
          { source, outputUri, settings, removeSignatures },
          { signal, onProgress: showProgress },
        ),
      ),
    );
    printResult(options, { ...result, outputPath }, formatResult(result, outputPath));
    if (result.targetMet) return;
    printNotice(formatMissedTarget(result));
    process.exitCode = EXIT_TARGET_NOT_MET;
  });
};
