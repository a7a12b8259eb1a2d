import path from 'node:path';
import { Option } from 'commander';
import type { RegisterCommands } from '@/cli/context';
import { addOutputOptions, createIntegerParser, type OutputOptions } from '@/cli/options';
import { writeOutput } from '@/cli/output';
import { printNotice, printProgress, printResult } from '@/cli/terminal';
import { formatByteSize } from '@/domain/byteSize';
import type { CountProgress } from '@/domain/operations';
import type { ScanInput } from '@/domain/scan/operations';
import { DEFAULT_APPEARANCE, SCAN_MODES, TONE_RANGE, type ScanAppearance } from '@/domain/scan/page';
import { FULL_FRAME, scaleQuad } from '@/domain/scan/quad';

interface ScanOptions extends OutputOptions, ScanAppearance {
  crop: boolean;
}

function createScanInput(imagePath: string, { mode, contrast, brightness, crop }: ScanOptions): ScanInput {
  return {
    imageUri: path.resolve(imagePath),
    corners: crop ? null : FULL_FRAME,
    rotation: 0,
    mode,
    contrast,
    brightness,
  };
}

function printScanProgress({ completedCount, totalCount }: CountProgress): void {
  printProgress(`Scanned ${completedCount} of ${totalCount}`);
}

export const registerScanCommand: RegisterCommands = (program, { engine, signal }) => {
  const parseTone = createIntegerParser(TONE_RANGE);
  const toneHelp = `from ${TONE_RANGE.min} to ${TONE_RANGE.max}`;
  addOutputOptions(program.command('scan'))
    .description('turn photos of paper into a clean PDF, one page per photo')
    .argument('<image...>', 'JPEG, PNG, WebP or TIFF photos')
    .addOption(new Option('--mode <mode>', 'clean-up mode').choices(SCAN_MODES).default(DEFAULT_APPEARANCE.mode))
    .option('--contrast <number>', toneHelp, parseTone, DEFAULT_APPEARANCE.contrast)
    .option('--brightness <number>', toneHelp, parseTone, DEFAULT_APPEARANCE.brightness)
    .option('--no-crop', 'keep the whole photo instead of detecting the page')
    .action(async (imagePaths: string[], options: ScanOptions) => {
      const inputs = imagePaths.map((imagePath) => createScanInput(imagePath, options));
      const target = { inputPath: imagePaths[0], suffix: '-scan' };
      const { outputPath, result } = await writeOutput(target, options, (outputUri) =>
        engine.run('scan.createPdf', { pages: inputs, outputUri }, { signal, onProgress: printScanProgress }),
      );
      const pages = result.pages.map(({ corners, imageSize }) => ({
        corners: corners && scaleQuad(corners, imageSize),
      }));
      pages.forEach(({ corners }, index) => {
        if (!corners) printNotice(`no page edges found in ${imagePaths[index]}; the whole photo was used`);
      });
      const { sizeBytes } = result.summary;
      printResult(options, { outputPath, sizeBytes, pages }, `${outputPath} (${formatByteSize(sizeBytes)})`);
    });
};
