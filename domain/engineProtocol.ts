// What the engine page and the app say to each other. Every message is JSON text.
import { fromByteArray } from 'base64-js';
import type { EngineLimits } from './engineLimits';

/** A multiple of 3, so that a chunk's base64 has no padding: 1 MiB of text. */
export const CHUNK_BYTES = 768 * 1024;

export interface FileChunk {
  base64: string;
  /** The size of the whole file. */
  sizeBytes: number;
}

export type FileTransferMethods = {
  /** Reads CHUNK_BYTES, or fewer at the end of the file. */
  readFileChunk(request: { uri: string; position: number }): FileChunk;
  /** Chunks are written in order. Position 0 creates or truncates the file. */
  writeFileChunk(request: { uri: string; position: number; base64: string }): void;
};

/** The methods that the app serves to the engine page. The page serves `OperationServerMethods`. */
export type EngineAppMethods = FileTransferMethods & {
  reportStart(capabilities: { hasWebAssembly: boolean }): void;
  getLimits(argument: null): EngineLimits;
  /** Reads from a gzip-compressed module bundle, WebAssembly module or font that ships with the app. */
  readAssetChunk(request: { name: string; position: number }): FileChunk;
};

/** Returns the chunk at `position` of a file that is in memory. */
export function sliceChunk(bytes: Uint8Array, position: number): FileChunk {
  return { base64: fromByteArray(bytes.subarray(position, position + CHUNK_BYTES)), sizeBytes: bytes.length };
}

/** The name of an asset's compressed file. Android turns it into a resource name, which allows only these characters. */
export function getPackedFileName(assetName: string): string {
  return `${assetName.toLowerCase().replace(/[^a-z0-9]/g, '_')}.bin`;
}
