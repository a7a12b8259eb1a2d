import type { ModuleName } from '@/domain/operations';
import type { AnyOperationHandlers } from './runtime/operation';
import type { AnyTask } from './runtime/task';

interface EngineModule {
  importHandlers(): Promise<{ handlers: AnyOperationHandlers }>;
  /** Absent if the module does not use the worker pool. */
  importTasks?(): Promise<{ tasks: AnyTask[] }>;
}

/** Each import becomes a chunk of its own, so a thread loads only the code that it runs. */
export const ENGINE_MODULES: Record<ModuleName, EngineModule> = {
  compress: { importHandlers: () => import('./compress/handlers'), importTasks: () => import('./compress/tasks') },
  convert: { importHandlers: () => import('./convert/handlers') },
  export: { importHandlers: () => import('./export/handlers'), importTasks: () => import('./export/tasks') },
  pages: { importHandlers: () => import('./pages/handlers') },
  scan: { importHandlers: () => import('./scan/handlers'), importTasks: () => import('./scan/tasks') },
  security: { importHandlers: () => import('./security/handlers') },
  stamp: { importHandlers: () => import('./stamp/handlers') },
  view: { importHandlers: () => import('./view/handlers') },
};

export async function importHandlers(moduleName: ModuleName): Promise<AnyOperationHandlers> {
  return (await ENGINE_MODULES[moduleName].importHandlers()).handlers;
}

export async function importTasks(moduleName: ModuleName): Promise<AnyTask[]> {
  return (await ENGINE_MODULES[moduleName].importTasks?.())?.tasks ?? [];
}
