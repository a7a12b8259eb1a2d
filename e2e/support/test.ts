import { test as base, expect } from '@playwright/test';
import { AppDriver } from '@/testing/AppDriver';
import { startPreviewServer } from '@/testing/previewServer';

export { expect };

/** `app` is the browser preview, launched with empty storage. An uncaught error in the page fails the test. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, hasTouch }, provide) => {
    const server = await startPreviewServer();
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const app = new AppDriver(page, server.url, hasTouch);
    await app.launchApp();
    await provide(app);
    server.close();
    expect(pageErrors).toEqual([]);
  },
});
