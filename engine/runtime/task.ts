import type { RpcHandlers } from '@/domain/rpc';
import type { AssetLoader } from './host';

/**
 * CPU-bound work for the worker pool. `engine/MODULE/tasks.ts` exports, as `tasks`, those that the module runs.
 * Input and output are structured-cloned, which copies the whole buffer behind a typed array: `slice()` a view of a
 * large buffer, and pass large inputs through `markTransferable`.
 * Do not transfer an output: V8 then checks every typed array access in that worker.
 */
export interface Task<Input, Output> {
  name: string;
  run(input: Input, assets: AssetLoader): Output | Promise<Output>;
}

export type AnyTask = Task<never, unknown>;

export type TaskServerMethods = Record<string, (input: unknown) => unknown>;

export function createTaskServer(tasks: readonly AnyTask[], assets: AssetLoader): RpcHandlers<TaskServerMethods> {
  return Object.fromEntries(tasks.map((task) => [task.name, (input: unknown) => task.run(input as never, assets)]));
}
