import { toSlimleafError, type ErrorCode } from '@/domain/errors';

const CLEAR_LINE = '\r\x1b[K';

const ERROR_HINTS: Partial<Record<ErrorCode, string>> = {
  passwordRequired: 'set SLIMLEAF_PASSWORD',
  signaturePresent: 'pass --remove-signatures to continue',
  fileExists: 'pass --overwrite to replace it',
};

/** File names and document text can contain terminal escape sequences. */
function replaceControlCharacters(text: string): string {
  return text.replace(/(?![\n\t])\p{Cc}/gu, '?');
}

export function formatError(error: unknown): string {
  const { code, message } = toSlimleafError(error);
  return ERROR_HINTS[code] ? `${message}; ${ERROR_HINTS[code]}` : message;
}

/** Shown only on a terminal, on one line that the next output replaces. */
export function printProgress(text: string): void {
  if (process.stderr.isTTY) process.stderr.write(CLEAR_LINE + replaceControlCharacters(text));
}

export function clearProgress(): void {
  printProgress('');
}

/** Prints a warning or an error to standard error. */
export function printNotice(text: string): void {
  clearProgress();
  process.stderr.write(`${replaceControlCharacters(text)}\n`);
}

/** Prints `value` with --json, and otherwise `text`. */
export function printResult(options: { json?: boolean }, value: unknown, text: string): void {
  clearProgress();
  process.stdout.write(`${options.json ? JSON.stringify(value) : replaceControlCharacters(text)}\n`);
}
