import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, expect } from '@playwright/test';
import { findChromium } from '@/cli/desktop/findChromium';
import { CLI_DIRECTORY } from '@/scripts/paths';
import { AppDriver } from '@/testing/AppDriver';

const TEST_BROWSER_FLAGS = [
  '--headless',
  '--disable-gpu',
  '--screen-info={1600x1000}',
  '--lang=en-GB',
  '--remote-debugging-port=0',
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream=device-count=2',
];

/** The real desktop build, copied out of the project, in a directory of its own. Its browser is made headless. */
export class DesktopApp {
  readonly directory = mkdtempSync(path.join(tmpdir(), 'slimleaf-desktop-'));
  app!: AppDriver;
  host!: ChildProcess;

  constructor() {
    cpSync(CLI_DIRECTORY, this.getPath('build'), { recursive: true });
    this.writeFile('bin/browser', `#!/bin/sh\nexec "${findChromium()}" ${TEST_BROWSER_FLAGS.join(' ')} "$@"`);
    // These stand in for the user's choice in the system's directory dialog.
    for (const name of ['zenity', 'osascript'])
      this.writeFile(`bin/${name}`, `#!/bin/sh\necho "${this.getPath('chosen')}"`);
  }

  getPath(name: string) {
    return path.join(this.directory, name);
  }

  writeFile(name: string, contents: Uint8Array | string) {
    mkdirSync(path.dirname(this.getPath(name)), { recursive: true });
    writeFileSync(this.getPath(name), contents, { mode: 0o755 });
    return this.getPath(name);
  }

  spawnHost(...filePaths: string[]) {
    const args = [this.getPath('build/slimleaf.mjs'), 'desktop', '--data-directory', this.getPath('app'), ...filePaths];
    const PATH = this.getPath('bin') + path.delimiter + process.env.PATH;
    const env = {
      ...process.env,
      PATH,
      CHROMIUM_PATH: this.getPath('bin/browser'),
      HOME: this.directory,
      XDG_DATA_HOME: '',
    };
    return spawn(process.execPath, args, { env, stdio: 'inherit' });
  }

  async launchApp(...filePaths: string[]) {
    const portPath = this.getPath('app/browser/DevToolsActivePort');
    const readPort = () => (existsSync(portPath) ? parseInt(readFileSync(portPath, 'utf8')) : 0);
    rmSync(portPath, { force: true });
    this.host = this.spawnHost(...filePaths);
    await expect.poll(readPort).toBeGreaterThan(0);
    const [context] = (await chromium.connectOverCDP(`http://127.0.0.1:${readPort()}`)).contexts();
    const page = context.pages()[0] ?? (await context.waitForEvent('page'));
    await page.getByRole('navigation').waitFor();
    this.app = new AppDriver(page, page.url(), false);
  }

  /** Resolves to the host's exit code. */
  async closeWindow() {
    const [[exitCode]] = await Promise.all([once(this.host, 'exit'), this.app.page.close()]);
    return exitCode;
  }

  async dropPaths(...files: string[]) {
    const session = await this.app.page.context().newCDPSession(this.app.page);
    const event = { x: 700, y: 400, data: { items: [], files, dragOperationsMask: 1 } };
    await session.send('Input.dispatchDragEvent', { type: 'dragEnter', ...event });
    await session.send('Input.dispatchDragEvent', { type: 'dragOver', ...event });
    await this.app.getText('Drop to open').waitFor();
    await session.send('Input.dispatchDragEvent', { type: 'drop', ...event });
  }

  async dispose() {
    if (this.host.kill()) await once(this.host, 'exit');
    rmSync(this.directory, { recursive: true, force: true, maxRetries: 5 });
  }
}
