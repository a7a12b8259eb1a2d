import { Asset } from 'expo-asset';
import { createRef, type RefObject } from 'react';
import type { WebView } from 'react-native-webview';
import { createStore } from 'zustand/vanilla';
import type { FileChunk } from '@/domain/engineProtocol';
import { createId } from '@/domain/ids';
import { ENGINE_ASSET_MODULES } from '@/generated/engine/assets';
import type { EnginePage, EnginePageListener, EngineTransport } from '@/services/device/EngineTransport';
import type { FileStore } from '@/services/device/FileStore';
import { PHONE_ENGINE_LIMITS } from './enginePageSettings';

interface OpenPage {
  /** A WebView whose process has died cannot be reused on Android, so each page gets its own. */
  key: string;
  webViewRef: RefObject<WebView | null>;
  listener: EnginePageListener;
}

/** Hosts the engine page in the hidden WebView that EngineWebView renders from `store`. */
export class WebViewTransport implements EngineTransport {
  readonly limits = PHONE_ENGINE_LIMITS;
  readonly store = createStore<{ page: OpenPage | null }>(() => ({ page: null }));
  /** On Android, each new Asset hashes its whole file, which must not happen for every chunk. */
  private readonly assets = new Map<string, Asset>();

  constructor(private readonly fileStore: FileStore) {}

  openPage(listener: EnginePageListener): EnginePage {
    const page: OpenPage = { key: createId(), webViewRef: createRef(), listener };
    this.store.setState({ page });
    return {
      postMessage: (text) => page.webViewRef.current?.postMessage(text),
      close: () => this.store.setState((state) => (state.page === page ? { page: null } : state)),
    };
  }

  async readAssetChunk(name: string, position: number): Promise<FileChunk> {
    // The system may have emptied the cache since the last read, so the first chunk locates the file again.
    const asset = (position > 0 && this.assets.get(name)) || Asset.fromModule(ENGINE_ASSET_MODULES[name]);
    this.assets.set(name, asset);
    // In a release build nothing is downloaded: this resolves to a file in the app bundle, or to a cached copy of it.
    await asset.downloadAsync();
    return this.fileStore.readChunk(asset.localUri ?? asset.uri, position);
  }
}
