import { setMaxListeners } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { CommanderError } from 'commander';
import { toSlimleafError, type ErrorCode } from '@/domain/errors';
import { createNodeEngine } from '@/engine/hosts/node/nodeThread';
import { EXIT_FAILURE, EXIT_TARGET_NOT_MET, EXIT_USAGE_ERROR } from './exitCodes';
import { createProgram } from './program';
import { clearProgress, formatError, printNotice } from './terminal';

const EXIT_CODES: Partial<Record<ErrorCode, number>> = {
  invalidRequest: EXIT_USAGE_ERROR,
  targetNotMet: EXIT_TARGET_NOT_MET,
};

const buildDirectory = path.dirname(fileURLToPath(import.meta.url));
const engine = createNodeEngine(buildDirectory);
const interruption = new AbortController();
setMaxListeners(0, interruption.signal);
process.once('SIGINT', () => interruption.abort());
process.once('SIGTERM', () => interruption.abort());

try {
  await createProgram({ engine, signal: interruption.signal, buildDirectory }).parseAsync();
} catch (error) {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode === 0 ? 0 : EXIT_USAGE_ERROR;
  } else {
    printNotice(`error: ${formatError(error)}`);
    process.exitCode = EXIT_CODES[toSlimleafError(error).code] ?? EXIT_FAILURE;
  }
} finally {
  clearProgress();
  engine.stopThreads();
}
