// The shipped engine page in the browser engines of the two phones, bridged as react-native-webview bridges it.
import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { ENGINE_PAGE_HTML } from '@/generated/engine/page';
import { ENGINE_PAGE_URL } from '@/platform/phone/enginePageSettings';
import type { EnginePage, EnginePageListener } from '@/services/device/EngineTransport';

export const BROWSER_NAMES = ['chromium', 'webkit'] as const;
export type BrowserName = (typeof BROWSER_NAMES)[number];

const HOST_COMMANDS: Record<BrowserName, string[]> = {
  chromium: [process.execPath, '--import', 'tsx', path.join(__dirname, 'chromiumHost.ts')],
  webkit: ['xvfb-run', '-a', '/usr/bin/python3', '-X', 'utf8', path.join(__dirname, 'webkit_host.py')],
};

/** `setupScript` runs before the page's own script. */
export function openHostedPage(
  browserName: BrowserName,
  listener: EnginePageListener,
  setupScript = '',
): EnginePage & { processId: number } {
  const [command, ...args] = HOST_COMMANDS[browserName];
  const env = { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1', NO_AT_BRIDGE: '1' };
  const host = spawn(command, args, { env, stdio: ['pipe', 'pipe', 'inherit'] });
  const postMessage = (text: string) => void host.stdin.write(`${text}\n`);
  createInterface({ input: host.stdout }).on('line', listener.onMessage);
  host.on('exit', listener.onTerminate);
  host.stdin.on('error', listener.onTerminate);
  postMessage(JSON.stringify({ html: ENGINE_PAGE_HTML, baseUrl: ENGINE_PAGE_URL, setupScript }));
  return { processId: host.pid ?? 0, postMessage, close: () => host.stdin.end() };
}
