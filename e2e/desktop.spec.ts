import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { createTextPdf } from '@/testing/pdfFixtures';
import { DesktopApp } from './support/DesktopApp';

const test = base.extend<{ desktop: DesktopApp }>({
  desktop: async ({ playwright: _playwright }, provide) => {
    const desktop = new DesktopApp();
    await desktop
      .launchApp()
      .then(() => provide(desktop))
      .finally(() => desktop.dispose());
  },
});

async function dropReport(desktop: DesktopApp) {
  await desktop.dropPaths(desktop.writeFile('Report.pdf', await createTextPdf(3)));
  await desktop.app.getByRole('heading', 'Report').waitFor();
}

test('a dropped file is in the library after the window is closed and opened again', async ({ desktop }) => {
  await dropReport(desktop);
  expect(await desktop.closeWindow()).toBe(0);
  await desktop.launchApp();
  await expect(desktop.app.getDocumentRow('Report').locator('img')).toHaveJSProperty('naturalWidth', 128);
});

test('a dropped directory opens in Batch', async ({ desktop }) => {
  for (const name of ['A.pdf', 'B.pdf', '.hidden.pdf']) desktop.writeFile(`reports/${name}`, await createTextPdf());
  await desktop.dropPaths(desktop.getPath('reports'));
  await expect(desktop.app.getButton(/^Remove /)).toHaveCount(2);
});

test('the Open shortcut shows the file dialog', async ({ desktop }) => {
  const { page } = desktop.app;
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.locator('body').press('ControlOrMeta+o'),
  ]);
  await chooser.setFiles(desktop.writeFile('Chosen.pdf', await createTextPdf()));
  await expect(desktop.app.getByRole('heading', 'Chosen')).toBeVisible();
});

test('the Delete, Undo, Redo and Save shortcuts edit the open document', async ({ desktop }) => {
  const { app } = desktop;
  await dropReport(desktop);
  await app.getByRole('checkbox', 'Page 2').click();
  for (const [keys, expectedPageCount] of [
    ['Delete', 2],
    ['ControlOrMeta+z', 3],
    ['ControlOrMeta+Shift+z', 2],
  ] as const) {
    await app.page.keyboard.press(keys);
    await expect(app.page.getByRole('checkbox')).toHaveCount(expectedPageCount);
  }
  await app.page.keyboard.press('ControlOrMeta+s');
  await expect(app.page.getByRole('link')).toContainText('2 pages');
});

test('the Compress shortcut opens the tool beside the pages', async ({ desktop }) => {
  await dropReport(desktop);
  await desktop.app.page.keyboard.press('ControlOrMeta+k');
  await expect(desktop.app.getButton(/^Compress to about/)).toBeVisible();
  await expect(desktop.app.page.getByRole('checkbox')).toHaveCount(3);
});

test("the Scanner's camera menu switches to another camera", async ({ desktop: { app } }) => {
  const readCameraLabel = () =>
    app.page
      .locator('video')
      .evaluate((video: HTMLVideoElement) => (video.srcObject as MediaStream)?.getVideoTracks()[0].label);
  await app.tapButton('Scan');
  await app.tapButton('Choose camera');
  await app.getByRole('radio', 'fake_device_1').click();
  await expect.poll(readCameraLabel).toBe('fake_device_1');
});

test('a second launch hands its file to the open window and exits', async ({ desktop }) => {
  const [exitCode] = await once(desktop.spawnHost(desktop.writeFile('Second.pdf', await createTextPdf())), 'exit');
  expect(exitCode).toBe(0);
  await expect(desktop.app.getByRole('heading', 'Second')).toBeVisible();
});

test('Export all documents overwrites nothing in the chosen directory', async ({ desktop }) => {
  await dropReport(desktop);
  desktop.writeFile('chosen/Report.pdf', 'existing');
  await desktop.app.selectTab('Settings');
  await desktop.app.tapButton('Export all documents');
  await expect.poll(() => readdirSync(desktop.getPath('chosen'))).toEqual(['Report (2).pdf', 'Report.pdf']);
});

test('the right-click actions are switched on in Settings', async ({ desktop: { app } }) => {
  await app.selectTab('Settings');
  await app.getByRole('switch', 'Right-click actions').click();
  await expect(app.getByRole('switch', 'Right-click actions')).toBeChecked();
  await app.page.reload();
  await app.selectTab('Settings');
  await expect(app.getByRole('switch', 'Right-click actions')).toBeChecked();
});

test('the host serves only its own window, and only its own directories', async ({ desktop, request }) => {
  const { page } = desktop.app;
  const [{ name, value }] = await page.context().cookies();
  const cookie = `${name}=${value}`;
  const insideUri = pathToFileURL(desktop.getPath('app/data/file')).href;
  const outsideUri = pathToFileURL(desktop.writeFile('outside.txt', 'private')).href;
  const getStatus = async (uri: string, headers: Record<string, string>) =>
    (await request.post(`${page.url()}api/getInfo`, { headers, data: [uri] })).status();

  expect({
    valid: await getStatus(insideUri, { cookie }),
    noToken: await getStatus(insideUri, {}),
    foreignOrigin: await getStatus(insideUri, { cookie, origin: 'https://other.example' }),
    foreignHost: await getStatus(insideUri, { cookie, host: 'other.example' }),
    outsidePath: await getStatus(outsideUri, { cookie }),
    parentSegments: await getStatus(`${insideUri}/%2E%2E/../../outside.txt`, { cookie }),
    outsideImage: (
      await request.get(`${page.url()}image`, { headers: { cookie }, params: { uri: outsideUri } })
    ).status(),
  }).toEqual({
    valid: 200,
    noToken: 403,
    foreignOrigin: 403,
    foreignHost: 403,
    outsidePath: 403,
    parentSegments: 403,
    outsideImage: 403,
  });
});
