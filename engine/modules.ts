// esbuild expands each import pattern to the files that match it, and emits one chunk per file.
import type { ModuleName } from '@/domain/operations';
import type { AnyOperationHandlers } from './runtime/operation';
import type { AnyTask } from './runtime/task';

export async function importHandlers(moduleName: ModuleName): Promise<AnyOperationHandlers> {
  return (await import(`./${moduleName}/handlers.ts`)).handlers;
}

export async function importTasks(moduleName: ModuleName): Promise<AnyTask[]> {
  return (await import(`./${moduleName}/tasks.ts`)).tasks;
}
