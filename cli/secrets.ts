import { createInterface } from 'node:readline';
import { createCancellationError } from '@/domain/errors';

function promptSecret(prompt: string): Promise<string> {
  // Without an output stream, the interface edits the line but echoes nothing.
  const reader = createInterface({ input: process.stdin, terminal: true });
  process.stderr.write(`${prompt}: `);
  return new Promise((resolve, reject) => {
    reader.once('line', (line) => {
      resolve(line);
      reader.close();
    });
    reader.once('close', () => {
      process.stderr.write('\n');
      reject(createCancellationError());
    });
  });
}

/** Returns `environmentValue` if it is set, and otherwise prompts on a terminal. Undefined when there is neither. */
export async function readSecret(environmentValue: string | undefined, prompt: string): Promise<string | undefined> {
  return environmentValue ?? (process.stdin.isTTY ? promptSecret(prompt) : undefined);
}
