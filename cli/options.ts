import { InvalidArgumentError, Option, type Command } from 'commander';
import type { Rect } from '@/domain/geometry';
import { isInRange, parseDecimal, type NumberRange } from '@/domain/numbers';

export interface OutputOptions {
  output?: string;
  outputDirectory?: string;
  overwrite?: boolean;
  json?: boolean;
}

export interface RewriteOptions extends OutputOptions {
  removeSignatures: boolean;
}

export function addJsonOption(command: Command): Command {
  return command.option('--json', 'print the result as JSON on standard output');
}

export function addOutputOptions(command: Command): Command {
  return addJsonOption(
    command
      .addOption(
        new Option('-o, --output <file>', 'output file (default: beside the input)').conflicts('outputDirectory'),
      )
      .option('--output-directory <directory>', 'directory for the output')
      .option('--overwrite', 'replace an existing output file'),
  );
}

export function addRewriteOptions(command: Command): Command {
  return addOutputOptions(command).option('--remove-signatures', 'allow removing digital signatures', false);
}

export function createNumberParser(range: NumberRange): (text: string) => number {
  return (text) => {
    const value = parseDecimal(text);
    if (value !== null && isInRange(value, range)) return value;
    throw new InvalidArgumentError(`Expected a number from ${range.min} to ${range.max}.`);
  };
}

export function createIntegerParser(range: NumberRange): (text: string) => number {
  return (text) => {
    const value = createNumberParser(range)(text);
    if (Number.isInteger(value)) return value;
    throw new InvalidArgumentError('Expected an integer.');
  };
}

export function parseRect(text: string): Rect {
  const numbers = text.split(',').map((part) => parseDecimal(part) ?? NaN);
  const [x, y, width, height] = numbers;
  if (numbers.length === 4 && x >= 0 && y >= 0 && width > 0 && height > 0) return { x, y, width, height };
  throw new InvalidArgumentError('Expected X,Y,W,H in points, with X and Y at least 0 and W and H above 0.');
}
