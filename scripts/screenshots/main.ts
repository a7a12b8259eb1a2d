// Usage: npm run screenshots -- [SCENE...] [--language CODE...] [--size NAME...]
// Writes dist/screenshots/LANGUAGE/SIZE-THEME/STATE.png for every state that the scenes walk through.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { Argument, Option, program } from 'commander';
import { LANGUAGES, type Language } from '@/domain/languages';
import { i18n } from '@/locales/i18n';
import { getChromiumOptions } from '@/scripts/chromiumOptions';
import { PROJECT_DIRECTORY } from '@/scripts/paths';
import { AppDriver, PHONE_CONTEXT_OPTIONS } from '@/testing/AppDriver';
import { startPreviewServer } from '@/testing/previewServer';
import type { Scenario } from './scenario';

const VIEWPORTS = {
  phone: PHONE_CONTEXT_OPTIONS.viewport,
  small: { width: 320, height: 568 },
  wide: { width: 1300, height: 800 },
};
const SCENE_NAMES = readdirSync(path.join(__dirname, 'scenes')).map((fileName) => path.parse(fileName).name);
const SCREENSHOT_STYLE = '[aria-label="Dev menu"] { visibility: hidden; }';
const SETTLING_TIME_MS = 500;
const MAX_SETTLING_ROUND_COUNT = 10;

interface Options {
  language: Language[];
  size: (keyof typeof VIEWPORTS)[];
}

/** Lets animations end, and waits for as long as skeletons show or page images keep arriving. */
async function waitUntilRendered(page: Page): Promise<void> {
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round++) {
    const imageCount = await page.locator('img').count();
    await page.waitForTimeout(SETTLING_TIME_MS);
    const skeletonCount = await page.getByTestId('skeleton').filter({ visible: true }).count();
    if (skeletonCount === 0 && imageCount === (await page.locator('img').count())) return;
  }
}

async function captureVariants(page: Page, name: string, language: Language, sizes: Options['size']): Promise<void> {
  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    await waitUntilRendered(page);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate('new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))');
      const filePath = path.join(
        PROJECT_DIRECTORY,
        'dist/screenshots',
        language,
        `${size}-${colorScheme}`,
        `${name}.png`,
      );
      await page.screenshot({ path: filePath, style: SCREENSHOT_STYLE, scale: size === 'phone' ? 'device' : 'css' });
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
}

async function captureScenes(chosenNames: string[], options: Options): Promise<void> {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getChromiumOptions());
  for (const sceneName of chosenNames.length > 0 ? chosenNames : SCENE_NAMES) {
    const { SCENARIOS }: { SCENARIOS: Record<string, Scenario> } = await import(`./scenes/${sceneName}`);
    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      for (const language of options.language) {
        const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, locale: language });
        const app = new AppDriver(page, server.url);
        const captureScreen = (name: string): Promise<void> => captureVariants(page, name, language, options.size);
        await app.launchApp();
        await runScenario({ app, t: i18n.getFixedT(language), captureScreen }).catch((error: Error) => {
          console.error(`${sceneName}.${scenarioName} failed in ${language}: ${error.message}`);
          process.exitCode = 1;
        });
        await page.close();
      }
    }
  }
  await browser.close();
  server.close();
}

const SIZE_NAMES = Object.keys(VIEWPORTS);

void program
  .name('npm run screenshots --')
  .addArgument(new Argument('[scenes...]', 'default: all').choices(SCENE_NAMES))
  .addOption(new Option('--language <codes...>').choices(LANGUAGES).default(['en', 'de', 'ja']))
  .addOption(new Option('--size <names...>').choices(SIZE_NAMES).default(SIZE_NAMES))
  .action(captureScenes)
  .parseAsync();
