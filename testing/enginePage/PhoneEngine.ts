import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createNodeFileStore } from '@/cli/desktop/nodeFileStore';
import { createId } from '@/domain/ids';
import type { Engine } from '@/domain/operations';
import { PHONE_ENGINE_LIMITS } from '@/platform/phone/enginePageSettings';
import { getPackedAssetPath } from '@/scripts/paths';
import type { EngineTransport } from '@/services/device/EngineTransport';
import { joinUri } from '@/services/device/FileStore';
import { EngineClient } from '@/services/engine/EngineClient';
import { openHostedPage, type BrowserName } from './pageHosts';

/** The app's EngineClient on the shipped engine page, with real files. `npm run generate` comes first. */
export class PhoneEngine implements Engine {
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'slimleaf-phone-'));
  readonly fileStore = createNodeFileStore(this.directory, path.join(this.directory, 'cache'));
  /** The most recently opened page. Closing it is, to the client, the death of the WebView's process. */
  page: ReturnType<typeof openHostedPage> | undefined;
  private readonly client: EngineClient;

  constructor(browserName: BrowserName, setupScript?: string) {
    const transport: EngineTransport = {
      limits: PHONE_ENGINE_LIMITS,
      openPage: (listener) => (this.page = openHostedPage(browserName, listener, setupScript)),
      readAssetChunk: (name, position) =>
        this.fileStore.readChunk(pathToFileURL(getPackedAssetPath(name)).href, position),
    };
    this.client = new EngineClient(transport, this.fileStore);
  }

  readonly run: Engine['run'] = (name, request, options) => this.client.run(name, request, options);

  /** Stores `bytes` under a new URI, which it returns. */
  addFile(bytes: Uint8Array) {
    const filePath = path.join(this.directory, createId());
    writeFileSync(filePath, bytes);
    return pathToFileURL(filePath).href;
  }

  createOutputUri() {
    return joinUri(this.fileStore.cacheDirectoryUri, createId());
  }

  readFile(uri: string) {
    return new Uint8Array(readFileSync(fileURLToPath(uri)));
  }

  close() {
    this.client.closePage();
    rmSync(this.directory, { recursive: true, force: true });
  }
}
