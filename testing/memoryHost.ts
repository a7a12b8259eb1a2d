import { readFile } from 'node:fs/promises';
import { SlimleafError } from '@/domain/errors';
import { createNodeHost } from '@/engine/hosts/node/nodeHost';
import { concatBytes } from '@/engine/runtime/bytes';
import type { AssetLoader, EngineHost } from '@/engine/runtime/host';
import { getInstalledAssetPath } from '@/scripts/paths';

export const installedAssets: AssetLoader = createNodeHost((name) => readFile(getInstalledAssetPath(name)));

/** An engine host whose files live in a map. */
export class MemoryHost implements EngineHost {
  readonly files = new Map<string, Uint8Array>();
  readonly loadAsset = installedAssets.loadAsset;

  /** Stores `bytes` under a new URI, which it returns. */
  addFile(bytes: Uint8Array, name = 'input.pdf') {
    const uri = `${crypto.randomUUID()}/${name}`;
    this.files.set(uri, bytes);
    return uri;
  }

  async readFile(uri: string) {
    const bytes = this.files.get(uri);
    if (!bytes) throw new SlimleafError('fileNotFound', `no such file: ${uri}`);
    return new Uint8Array(bytes);
  }

  async writeFile(uri: string, chunks: readonly Uint8Array[]) {
    this.files.set(uri, concatBytes(chunks));
  }
}
