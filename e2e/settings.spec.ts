import { startOneTapCompression } from './support/compression';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.selectTab('Settings'));

test('the default preset survives a restart and drives one-tap compression', async ({ app }) => {
  await app.tapButton(/^Default preset/);
  await app.getByRole('radio', /^Micro/).tap();
  await app.launchApp();
  await startOneTapCompression(app);
  await expect(app.getText('Micro · 72 DPI · quality 45')).toBeVisible();
});

test('the name ending rejects a path separator', async ({ app }) => {
  await app.tapButton(/^Name ending/);
  await app.getByRole('textbox', 'Name ending').fill('/small');
  await expect(app.getButton('Save')).toBeDisabled();
});

test('a chosen language applies at once and survives a restart', async ({ app }) => {
  await app.tapButton(/^Language/);
  await app.getByRole('radio', 'Deutsch').tap();
  await expect(app.getByRole('heading', 'Sprache')).toBeVisible();
  await app.launchApp();
  await expect(app.getByRole('tab', 'Einstellungen')).toBeVisible();
});

test('the dark appearance overrides the device', async ({ app }) => {
  await app.getByRole('radio', 'Dark').tap();
  await expect(app.getText('Keep originals')).toHaveCSS('color', 'rgb(241, 245, 249)');
});

test('the time server must use HTTPS', async ({ app }) => {
  await app.tapButton(/^Time server/);
  await app.getByRole('textbox', 'Server address').fill('http://time.example/tsr');
  await expect(app.page.getByRole('alert')).toContainText('https://');
  await app.getByRole('textbox', 'Server address').fill('https://time.example/tsr');
  await app.tapButton('Save');
  await expect(app.getButton('Time server time.example')).toBeVisible();
});
