import { BYTES_PER_MEGABYTE, MAX_DESKTOP_FILE_BYTES } from './limits';

/** The resources that a host grants to the engine. */
export interface EngineLimits {
  maxFileBytes: number;
  /** With zero, tasks run on the calling thread. */
  workerCount: number;
  /** Bounds the working memory of the tasks that run at one time. */
  memoryBudgetBytes: number;
}

export const DESKTOP_ENGINE_LIMITS: EngineLimits = {
  maxFileBytes: MAX_DESKTOP_FILE_BYTES,
  workerCount: 8,
  memoryBudgetBytes: 600 * BYTES_PER_MEGABYTE,
};
