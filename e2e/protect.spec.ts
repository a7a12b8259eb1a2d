import type { AppDriver } from '@/testing/AppDriver';
import { createTextPdf } from '@/testing/pdfFixtures';
import { expect, test } from './support/test';

async function submitNewPassword(app: AppDriver, password: string, confirmation = password) {
  await app.getByRole('textbox', 'Password').fill(password);
  await app.getByRole('textbox', 'Confirm password').fill(confirmation);
  await app.tapButton('Set password');
}

async function reopenDocument(app: AppDriver) {
  await expect(app.getButton('More')).toBeVisible();
  await app.tapButton('Back');
  await app.getDocumentRow('Report').tap();
}

test.beforeEach(async ({ app }) => {
  await app.pickFiles('Open', { 'Report.pdf': await createTextPdf(2) });
  await app.tapButton('Protect');
});

test('a protected document asks for its password until that is removed', async ({ app }) => {
  await submitNewPassword(app, 'abcd');
  await reopenDocument(app);
  await app.getByRole('textbox', 'Password').fill('abce');
  await app.tapButton('Unlock');
  await expect(app.getText('Wrong password')).toBeVisible();
  await app.getByRole('textbox', 'Password').fill('abcd');
  await app.tapButton('Unlock');
  await expect(app.getByRole('checkbox', 'Page 1').locator('img')).toBeVisible();
  expect(await app.listStoredUris('/thumbnails/')).toEqual([]);

  await app.tapButton('Protect');
  await app.getByRole('textbox', 'Current password').fill('abce');
  await app.tapButton('Remove password');
  await expect(app.getText('Wrong password')).toBeVisible();
  await app.getByRole('textbox', 'Current password').fill('abcd');
  await app.tapButton('Remove password');
  await reopenDocument(app);
  await expect(app.getByRole('checkbox', 'Page 1').locator('img')).toBeVisible();
});

test('a short or mistyped password is reported beside its field', async ({ app }) => {
  await submitNewPassword(app, 'abc', 'abd');
  await expect(app.page.getByRole('alert')).toHaveText(['Use at least 4 characters.', 'The passwords do not match.']);
});
