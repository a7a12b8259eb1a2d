import type { AppDriver } from '@/testing/AppDriver';
import { startOneTapCompression } from './support/compression';
import { expect, test } from './support/test';

async function saveWhileLocked(app: AppDriver, purchaseMode: string) {
  await app.setDevMode('purchase', purchaseMode);
  await startOneTapCompression(app);
  await app.tapButton('Save');
}

for (const buttonName of ['Unlock', 'Restore purchase']) {
  test(`a save resumes after ${buttonName}`, async ({ app }) => {
    await saveWhileLocked(app, 'locked');
    await app.tapButton(buttonName);
    await expect(app.getByRole('heading', 'Saved')).toBeVisible();
  });
}

test('a refused purchase shows a banner and saves nothing', async ({ app }) => {
  await saveWhileLocked(app, 'refused');
  await app.tapButton('Unlock');
  await expect(app.getText('The store did not complete the purchase')).toBeVisible();
  await app.tapButton('Close');
  await app.getButton('Save').waitFor();
  expect(await app.listStoredUris('/library/')).toHaveLength(1);
});

test('a slow store shows a spinner, then a retry message', async ({ app }) => {
  await app.setDevMode('purchase', 'slow');
  await app.selectTab('Settings');
  await app.tapButton('Unlock');
  await app.getByRole('heading', 'Unlock Slimleaf').waitFor();
  await app.tapButton('Unlock');
  await expect(app.getButton('Unlock')).toHaveAttribute('aria-busy', 'true');
  await expect(app.getText('taking too long to answer')).toBeVisible();
});
