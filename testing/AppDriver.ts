import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import type { DevSetting } from '@/dev/devSettings';
import type { MemoryFileStore } from '@/dev/standIns/MemoryFileStore';
import type { Point } from '@/domain/geometry';

declare const slimleafDev: { devSettings: Map<string, DevSetting>; fileStore: MemoryFileStore };

/** File contents by file name. */
export type NamedFiles = Record<string, Uint8Array | string>;

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
};

const DRAG_STEP_COUNT = 12;
/** A finger that lifts while moving flings, after which Chromium drops the next tap. */
const DRAG_REST_MS = 150;

export async function getCenter(locator: Locator): Promise<Point> {
  await locator.waitFor();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Operates the app in a browser page as a user would. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly url: string,
    private readonly hasTouch = true,
  ) {}

  /** Starts, or restarts, the app. `modes` are dev menu settings, such as `{ purchase: 'locked' }`. */
  async launchApp(modes: Record<string, string> = {}) {
    await this.page.goto(`${this.url}/?${new URLSearchParams(modes)}`);
    await this.page.getByRole('tab').first().waitFor();
  }

  setDevMode(name: string, mode: string) {
    return this.page.evaluate((setting) => slimleafDev.devSettings.get(setting.name)?.setMode(setting.mode), {
      name,
      mode,
    });
  }

  /** Only the top screen or sheet has roles, so these never match a covered screen. */
  getByRole(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp) {
    return this.getByRole('button', name);
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A long name is laid out in two parts, between which its accessible name has a space. */
  getDocumentRow(name: string) {
    const characters = [...name.replace(/\s/g, '')].map((character) => character.replace(/[^\p{L}\d]/u, '\\$&'));
    return this.getButton(new RegExp(`^${characters.join('\\s?')}\\s[^(]`));
  }

  tapElement(locator: Locator) {
    return this.hasTouch ? locator.tap() : locator.click();
  }

  tapButton(name: string | RegExp) {
    return this.tapElement(this.getButton(name).first());
  }

  /** Both taps arrive before the screen can react to the first. */
  doubleTapButton(name: string | RegExp) {
    return this.getButton(name).evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
  }

  selectTab(name: string) {
    return this.tapElement(this.getByRole('tab', name));
  }

  /** Taps the button that opens the system picker, and picks `files` in it. */
  async pickFiles(buttonName: string | RegExp, files: NamedFiles) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tapButton(buttonName)]);
    await chooser.setFiles(
      Object.entries(files).map(([name, contents]) => ({ name, mimeType: '', buffer: Buffer.from(contents) })),
    );
  }

  /** Taps a button that shares or saves one file, and returns that file. */
  async receiveFile(buttonName: string | RegExp) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tapButton(buttonName)]);
    return { name: download.suggestedFilename(), bytes: new Uint8Array(readFileSync(await download.path())) };
  }

  /** Drags one finger with real touch events. */
  async dragFinger(start: Point, end: Point, { holdMs = 0 } = {}) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    await this.page.waitForTimeout(holdMs);
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const fraction = step / DRAG_STEP_COUNT;
      const point = { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    await this.page.waitForTimeout(DRAG_REST_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  /** The URIs in app storage that contain `text`, such as "/library/", "/temporary/" or "/thumbnails/". */
  listStoredUris(text: string) {
    return this.page.evaluate(
      (part) => [...slimleafDev.fileStore.files.keys()].filter((uri) => uri.includes(part)),
      text,
    );
  }
}
