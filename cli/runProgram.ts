import { setMaxListeners } from 'node:events';
import { CommanderError } from 'commander';
import { toSlimleafError, type ErrorCode } from '@/domain/errors';
import type { CliContext } from './context';
import { EXIT_FAILURE, EXIT_TARGET_NOT_MET, EXIT_USAGE_ERROR } from './exitCodes';
import { createProgram } from './program';
import { clearProgress, formatError, printNotice } from './terminal';

const EXIT_CODES: Partial<Record<ErrorCode, number>> = {
  invalidRequest: EXIT_USAGE_ERROR,
  targetNotMet: EXIT_TARGET_NOT_MET,
};

/** Runs the command that the process's arguments name, and sets the exit code. */
export async function runProgram(context: Omit<CliContext, 'signal'>): Promise<void> {
  const interruption = new AbortController();
  setMaxListeners(0, interruption.signal);
  process.once('SIGINT', () => interruption.abort());
  process.once('SIGTERM', () => interruption.abort());
  try {
    await createProgram({ ...context, signal: interruption.signal }).parseAsync();
  } catch (error) {
    if (error instanceof CommanderError) {
      process.exitCode = error.exitCode === 0 ? 0 : EXIT_USAGE_ERROR;
    } else {
      printNotice(`error: ${formatError(error)}`);
      process.exitCode = EXIT_CODES[toSlimleafError(error).code] ?? EXIT_FAILURE;
    }
  } finally {
    clearProgress();
  }
}
