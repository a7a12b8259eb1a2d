import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import type { CliContext } from '@/cli/context';
import { TemporaryFiles } from '@/services/TemporaryFiles';
import { createHostApi } from './createHostApi';
import { createFileKeyValueStore } from './fileKeyValueStore';
import { createFileManagerIntegration } from './fileManager/createIntegration';
import { findChromium } from './findChromium';
import { HostServer } from './HostServer';
import { createNodeFileStore } from './nodeFileStore';
import { claimAppDirectory } from './singleInstance';

const BROWSER_FLAGS = [
  '--window-size=1300,860',
  '--no-first-run',
  '--no-default-browser-check',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-extensions',
  '--disable-features=Translate',
  '--disable-quic',
  '--disable-sync',
];
/** A reload reconnects within this time; a closed window does not. */
const RECONNECTION_TIMEOUT_MS = 10_000;

function launchBrowser(url: string, profileDirectory: string): ChildProcess {
  // Chromium does not start as root with its sandbox.
  const rootFlags = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
  const args = [`--app=${url}`, `--user-data-dir=${profileDirectory}`, ...BROWSER_FLAGS, ...rootFlags];
  return spawn(findChromium(), args, { stdio: 'ignore' });
}

/** Tells the window about files from command lines, and notices when it has closed. */
class WindowConnection {
  private stream: ServerResponse | null = null;
  /** On macOS, the browser keeps running after its last window has closed. */
  onWindowClose = (): void => undefined;

  constructor(readonly launchPaths: string[]) {}

  addLaunchPaths(filePaths: string[]): void {
    this.launchPaths.push(...filePaths);
    if (this.launchPaths.length > 0) this.stream?.write('data: files\n\n');
  }

  attachStream(stream: ServerResponse): void {
    this.stream = stream;
    this.addLaunchPaths([]);
    stream.on('close', () => {
      setTimeout(() => this.stream === stream && this.onWindowClose(), RECONNECTION_TIMEOUT_MS).unref();
    });
  }
}

async function showWindow(appDirectory: string, connection: WindowConnection, context: CliContext): Promise<void> {
  const fileStore = createNodeFileStore(path.join(appDirectory, 'data'), path.join(appDirectory, 'cache'));
  const server = new HostServer({
    api: createHostApi({
      fileStore,
      keyValueStore: createFileKeyValueStore(path.join(appDirectory, 'records')),
      fileManager: createFileManagerIntegration([process.execPath, path.join(context.buildDirectory, 'slimleaf.mjs')]),
      launchPaths: connection.launchPaths,
    }),
    pageDirectory: path.join(context.buildDirectory, 'resources'),
    onEventStream: (stream) => connection.attachStream(stream),
  });
  try {
    const browser = launchBrowser(await server.startListening(), path.join(appDirectory, 'browser'));
    connection.onWindowClose = () => browser.kill();
    context.signal.addEventListener('abort', () => browser.kill());
    const [exitCode] = await once(browser, 'exit');
    if (exitCode && !browser.killed) throw new Error(`the browser exited with code ${exitCode}; it needs a display`);
  } finally {
    server.close();
    await new TemporaryFiles(fileStore).discardEarlierLaunches();
  }
}

/** Resolves when the window has closed, or at once if a running instance takes `filePaths`. */
export async function runDesktopApp(appDirectory: string, filePaths: string[], context: CliContext): Promise<void> {
  await mkdir(appDirectory, { recursive: true, mode: 0o700 });
  const connection = new WindowConnection(filePaths);
  const instanceLock = await claimAppDirectory(appDirectory, filePaths, (paths) => connection.addLaunchPaths(paths));
  if (instanceLock) await showWindow(appDirectory, connection, context).finally(() => instanceLock.close());
}
