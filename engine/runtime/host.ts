import type { AssetName } from '@/engine/assets';

export interface AssetLoader {
  /** Reads a WebAssembly module or font. Nothing is cached: keep what you build from the bytes. */
  loadAsset(name: AssetName): Promise<Uint8Array<ArrayBuffer>>;
}

/** The engine's only access to the world outside its thread. */
export interface EngineHost extends AssetLoader {
  /** Rejects with `fileNotFound`, or with `fileTooLarge` before reading anything. */
  readFile(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates or truncates the file, and creates its directory. Rejects with `storageFull`. */
  writeFile(uri: string, chunks: readonly Uint8Array[]): Promise<void>;
}
