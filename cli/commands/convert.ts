import path from 'node:path';
import type { CliContext, RegisterCommands } from '@/cli/context';
import { EXIT_FAILURE } from '@/cli/exitCodes';
import { addOutputOptions, type OutputOptions } from '@/cli/options';
import { writeOutput } from '@/cli/output';
import { formatError, printNotice, printProgress, printResult } from '@/cli/terminal';
import { isImageFile } from '@/domain/convert/formats';
import type { ConversionResult, Omission } from '@/domain/convert/operations';
import { SlimleafError, throwIfCancelled } from '@/domain/errors';
import type { CountProgress } from '@/domain/operations';

type ConvertedFile = ConversionResult & { outputPath: string };

const OMISSION_WARNINGS: Record<Omission, string> = {
  charts: 'charts were left out',
  embeddedObjects: 'shapes or embedded objects were left out',
  equations: 'equations appear as plain text',
  externalResources: 'images, style sheets or frames outside the file were not loaded',
  formulaResults: 'formulas without a saved result are blank; recalculate and save the workbook',
  layout: 'the layout was simplified',
  media: 'audio and video were left out',
  missingGlyphs: 'some characters are in no bundled font and appear as boxes',
  scripts: 'scripts were not run',
  unsupportedImages: 'pictures that are damaged or in an unsupported format were left out',
};

async function convertToOnePdf(
  inputPaths: string[],
  options: OutputOptions,
  { engine, signal }: CliContext,
): Promise<ConvertedFile> {
  const inputs = inputPaths.map((inputPath) => ({ uri: path.resolve(inputPath), name: path.basename(inputPath) }));
  const onProgress = ({ completedCount, totalCount }: CountProgress): void =>
    printProgress(`Converting ${inputs[0].name}: ${completedCount} of ${totalCount}`);
  const { outputPath, result } = await writeOutput({ inputPath: inputPaths[0], suffix: '' }, options, (outputUri) =>
    engine.run('convert.convertToPdf', { inputs, outputUri }, { signal, onProgress }),
  );
  for (const omission of result.omissions) printNotice(`warning: ${inputs[0].name}: ${OMISSION_WARNINGS[omission]}`);
  return { outputPath, ...result };
}

/** A file that fails is reported, and does not stop the others. */
async function convertEachFile(
  inputPaths: string[],
  options: OutputOptions,
  context: CliContext,
): Promise<ConvertedFile[]> {
  if (options.output) {
    throw new SlimleafError('invalidRequest', '--output takes one document or several images; use --output-directory');
  }
  const files: ConvertedFile[] = [];
  for (const inputPath of inputPaths) {
    // Inputs such as a.md and a.txt have one output name, and the second must not replace the first.
    const isNameTaken = files.some(
      ({ outputPath }) => path.parse(outputPath).name.toLowerCase() === path.parse(inputPath).name.toLowerCase(),
    );
    try {
      files.push(
        await convertToOnePdf([inputPath], { ...options, overwrite: options.overwrite && !isNameTaken }, context),
      );
    } catch (error) {
      throwIfCancelled(context.signal);
      printNotice(`error: ${inputPath}: ${formatError(error)}`);
      process.exitCode = EXIT_FAILURE;
    }
  }
  return files;
}

export const registerConvertCommand: RegisterCommands = (program, context) => {
  addOutputOptions(program.command('convert'))
    .description('convert documents to PDF, or images to one PDF')
    .argument('<input...>', 'Word, Excel, PowerPoint, EPUB, Markdown, HTML, RTF, CSV, text or image files')
    .action(async (inputPaths: string[], options: OutputOptions) => {
      const isOnePdf = inputPaths.length === 1 || inputPaths.every(isImageFile);
      const result = await (isOnePdf ? convertToOnePdf : convertEachFile)(inputPaths, options, context);
      printResult(
        options,
        result,
        [result]
          .flat()
          .map(({ outputPath }) => outputPath)
          .join('\n'),
      );
    });
};
