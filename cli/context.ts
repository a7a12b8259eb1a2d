import type { Command } from 'commander';
import type { Engine } from '@/domain/operations';

export interface CliContext {
  engine: Engine;
  /** Aborted by SIGINT and SIGTERM. */
  signal: AbortSignal;
  /** The directory of `slimleaf.mjs`. */
  buildDirectory: string;
}

export type RegisterCommands = (program: Command, context: CliContext) => void;
