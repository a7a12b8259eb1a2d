import { getModuleName, type Engine } from '@/domain/operations';
import type { CallOptions } from '@/domain/rpc';
import { NODE_LIMITS } from '@/engine/hosts/node/nodeHost';
import { importHandlers } from '@/engine/modules';
import type { EngineHost } from '@/engine/runtime/host';
import type { OperationContext } from '@/engine/runtime/operation';
import { WorkerPool } from '@/engine/runtime/WorkerPool';
import { MemoryHost } from './memoryHost';

export function createTestContext<Progress>(
  host: EngineHost = new MemoryHost(),
  { signal = new AbortController().signal, onProgress = () => undefined }: CallOptions<Progress> = {},
): OperationContext<Progress> {
  const limits = { ...NODE_LIMITS, workerCount: 0 };
  return { host, limits, pool: new WorkerPool(limits, host, async () => null), signal, reportProgress: onProgress };
}

/** The real engine on the test's own thread. Requests and results pass through JSON, as on the phone. */
export function createTestEngine(host: EngineHost): Engine {
  const copyAsJson = (value: unknown) => JSON.parse(JSON.stringify(value ?? null));
  return {
    async run(name, request, options) {
      const handlers = await importHandlers(getModuleName(name));
      const context = createTestContext(host, options as CallOptions<unknown>);
      return copyAsJson(await handlers[name](copyAsJson(request) as never, context));
    },
  };
}
