import { SlimleafError, createCancellationError, hasErrorCode, throwIfCancelled } from '@/domain/errors';
import type {
  Engine,
  OperationCall,
  OperationName,
  OperationProgress,
  OperationRequest,
  OperationResult,
} from '@/domain/operations';
import type { CallOptions } from '@/domain/rpc';
import type { EngineTransport } from '@/services/device/EngineTransport';
import { isInsideDirectory, type FileStore } from '@/services/device/FileStore';
import { EngineConnection, type EngineRequestHandlers } from './EngineConnection';

interface OutputLocations {
  outputUri?: string;
  outputDirectoryUri?: string;
}

/** Runs operations in the engine page, which it opens on first use and again after its process dies. */
export class EngineClient implements Engine {
  private connection: EngineConnection | null = null;
  private retryCount = 0;
  private readonly pendingWrites = new Set<Promise<void>>();

  constructor(
    private readonly transport: EngineTransport,
    private readonly fileStore: FileStore,
  ) {}

  /** After a failure or a cancellation, nothing is left at the request's output location. */
  async run<Name extends OperationName>(
    name: Name,
    request: OperationRequest<Name>,
    options: CallOptions<OperationProgress<Name>> = {},
  ): Promise<OperationResult<Name>> {
    try {
      const result = await this.runWithRetry({ name, request }, options);
      throwIfCancelled(options.signal);
      return result as OperationResult<Name>;
    } catch (error) {
      await this.deleteOutput(request as OutputLocations);
      throw error;
    }
  }

  /** Closes the page and cancels its operations. */
  closePage(): void {
    this.connection?.close(createCancellationError());
  }

  /** A phone ends the process when it is short of memory, so the one retry runs with a single worker. */
  private async runWithRetry(call: OperationCall, options: CallOptions<never>): Promise<unknown> {
    try {
      return await this.getConnection().runOperation(call, options);
    } catch (error) {
      // The start timeout also expires while the app is suspended in the background.
      if (!hasErrorCode(error, 'engineTerminated', 'engineUnavailable')) throw error;
    }
    this.retryCount++;
    try {
      return await this.getConnection().runOperation(call, options);
    } catch (error) {
      if (!hasErrorCode(error, 'engineTerminated')) throw error;
      throw new SlimleafError('outOfMemory', `${call.name} failed twice: ${error.message}`);
    } finally {
      this.retryCount--;
    }
  }

  private getConnection(): EngineConnection {
    if (!this.connection || this.connection.isClosed) {
      this.connection = new EngineConnection(this.transport, this.requestHandlers);
    }
    return this.connection;
  }

  private readonly requestHandlers: EngineRequestHandlers = {
    getLimits: () => (this.retryCount > 0 ? { ...this.transport.limits, workerCount: 1 } : this.transport.limits),
    readAssetChunk: ({ name, position }) => this.transport.readAssetChunk(name, position),
    readFileChunk: ({ uri, position }) => this.fileStore.readChunk(uri, position),
    writeFileChunk: ({ uri, position, base64 }) => {
      if (!this.isWritable(uri)) throw new SlimleafError('fileAccessDenied', `${uri} is outside the cache directory`);
      const write = this.fileStore.writeChunk(uri, position, base64);
      this.pendingWrites.add(write);
      return write.finally(() => this.pendingWrites.delete(write));
    },
  };

  /** The engine cannot change a stored document: results reach the library only by a move. */
  private isWritable(uri: string): boolean {
    return isInsideDirectory(uri, this.fileStore.cacheDirectoryUri);
  }

  private async deleteOutput({ outputUri, outputDirectoryUri }: OutputLocations): Promise<void> {
    const uri = outputUri ?? outputDirectoryUri;
    if (!uri || !this.isWritable(uri)) return;
    await Promise.allSettled(this.pendingWrites);
    await this.fileStore.deleteEntry(uri);
  }
}
