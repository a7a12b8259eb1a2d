import QuickLru from 'quick-lru';
import type { EngineLimits } from '@/domain/engineLimits';
import { sliceChunk } from '@/domain/engineProtocol';
import { ENGINE_PAGE_HTML } from '@/generated/engine/page';
import type { EngineTransport } from '@/services/device/EngineTransport';

/** The page reads each asset once, so only the few that are in transfer need keeping. */
const assetCache = new QuickLru<string, Uint8Array>({ maxSize: 3 });

async function fetchAsset(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`loading ${url} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Hosts the engine page in a hidden iframe, over the same text messages as the phone. */
export function createIframeTransport(limits: EngineLimits, getAssetUrl: (name: string) => string): EngineTransport {
  return {
    limits,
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
      const bytes = assetCache.get(name) ?? (await fetchAsset(getAssetUrl(name)));
      assetCache.set(name, bytes);
      return sliceChunk(bytes, position);
    },
  };
}
