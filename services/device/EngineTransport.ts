import type { EngineLimits } from '@/domain/engineLimits';
import type { FileChunk } from '@/domain/engineProtocol';

export interface EnginePageListener {
  onMessage(text: string): void;
  /** The page's process died. */
  onTerminate(): void;
}

export interface EnginePage {
  postMessage(text: string): void;
  close(): void;
}

/** Hosts the engine page: in a hidden WebView on a phone, in an iframe elsewhere. */
export interface EngineTransport {
  /** The page lowers `workerCount` to the number of cores. */
  readonly limits: EngineLimits;
  openPage(listener: EnginePageListener): EnginePage;
  readAssetChunk(name: string, position: number): Promise<FileChunk>;
}
