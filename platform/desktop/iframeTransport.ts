import { Asset } from 'expo-asset';
import QuickLru from 'quick-lru';
import { DESKTOP_ENGINE_LIMITS } from '@/domain/engineLimits';
import { sliceChunk } from '@/domain/engineProtocol';
import { ENGINE_ASSET_MODULES } from '@/generated/engine/assets';
import { ENGINE_PAGE_HTML } from '@/generated/engine/page';
import type { EngineTransport } from '@/services/device/EngineTransport';

/** The page reads each asset once, so only the few that are in transfer need keeping. */
const assetCache = new QuickLru<string, Uint8Array>({ maxSize: 3 });

async function fetchAsset(name: string): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(ENGINE_ASSET_MODULES[name]).uri);
  if (!response.ok) throw new Error(`loading asset ${name} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Hosts the engine page in a hidden iframe, over the same text messages as the phone. */
export const iframeTransport: EngineTransport = {
  limits: DESKTOP_ENGINE_LIMITS,
  openPage(listener) {
    const iframe = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: ENGINE_PAGE_HTML });
    const handleMessage = (event: MessageEvent<string>): void => {
      if (event.source === iframe.contentWindow) listener.onMessage(event.data);
    };
    window.addEventListener('message', handleMessage);
    document.body.append(iframe);
    return {
      postMessage: (text) => iframe.contentWindow?.postMessage(text),
      close() {
        window.removeEventListener('message', handleMessage);
        iframe.remove();
      },
    };
  },
  async readAssetChunk(name, position) {
    const bytes = assetCache.get(name) ?? (await fetchAsset(name));
    assetCache.set(name, bytes);
    return sliceChunk(bytes, position);
  },
};
