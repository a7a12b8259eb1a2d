import type { EngineLimits } from '@/domain/engineLimits';
import type {
  ModuleName,
  OperationName,
  OperationProgress,
  OperationRequest,
  OperationResult,
  OperationServerMethods,
} from '@/domain/operations';
import type { CallContext, RpcHandlers } from '@/domain/rpc';
import type { EngineHost } from './host';
import type { WorkerPool } from './WorkerPool';

export interface ModuleEnvironment {
  host: EngineHost;
  pool: WorkerPool;
  limits: EngineLimits;
}

export interface OperationContext<Progress = never> extends ModuleEnvironment, CallContext<Progress> {}

/** `engine/MODULE/handlers.ts` exports one of these as `handlers`. */
export type OperationHandlers<Module extends ModuleName> = {
  [Name in Extract<OperationName, `${Module}.${string}`>]: (
    request: OperationRequest<Name>,
    context: OperationContext<OperationProgress<Name>>,
  ) => Promise<OperationResult<Name>>;
};

export type AnyOperationHandlers = Record<
  string,
  (request: never, context: OperationContext<unknown>) => Promise<unknown>
>;

export function createOperationServer(
  handlers: AnyOperationHandlers,
  environment: ModuleEnvironment,
): RpcHandlers<OperationServerMethods> {
  return {
    runOperation: async ({ name, request }, context) => {
      const cancelTasks = (): void => environment.pool.cancelQueuedTasks();
      context.signal.addEventListener('abort', cancelTasks);
      try {
        return await handlers[name](request as never, { ...environment, ...context });
      } finally {
        cancelTasks();
      }
    },
  };
}
