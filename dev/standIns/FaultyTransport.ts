import type { EngineLimits } from '@/domain/engineLimits';
import type { FileChunk } from '@/domain/engineProtocol';
import type { EnginePage, EnginePageListener, EngineTransport } from '@/services/device/EngineTransport';

/** A fault strikes when a job starts to write its result: the process dies, or the job hangs until it is cancelled. */
export const ENGINE_MODES = ['working', 'diesOnce', 'diesAlways', 'hangs'] as const;

/** Thumbnails are JPEG files, and are spared so that the screens stay usable. */
const RESULT_WRITE_PATTERN = /^.{0,40}"method":"writeFileChunk","argument":\{"uri":"(?![^"]*\.jpg")/;

/** Wraps a transport to reproduce what a phone's system does to a WebView. */
export class FaultyTransport implements EngineTransport {
  readonly limits: EngineLimits;
  mode: (typeof ENGINE_MODES)[number] = 'working';

  constructor(private readonly transport: EngineTransport) {
    this.limits = transport.limits;
  }

  openPage(listener: EnginePageListener): EnginePage {
    return this.transport.openPage({
      ...listener,
      onMessage: (text) => {
        const fault = RESULT_WRITE_PATTERN.test(text) ? this.mode : 'working';
        if (fault === 'diesOnce') this.mode = 'working';
        if (fault === 'working') listener.onMessage(text);
        else if (fault !== 'hangs') listener.onTerminate();
      },
    });
  }

  readAssetChunk(name: string, position: number): Promise<FileChunk> {
    return this.transport.readAssetChunk(name, position);
  }
}
