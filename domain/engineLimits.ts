/** The resources that a host grants to the engine. */
export interface EngineLimits {
  maxFileBytes: number;
  /** With zero, tasks run on the calling thread. */
  workerCount: number;
  /** Bounds the working memory of the tasks that run at one time. */
  memoryBudgetBytes: number;
}
