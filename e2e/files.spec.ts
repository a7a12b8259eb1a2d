import { expect, test } from './support/test';

test('an empty library offers Open and Scan', async ({ app }) => {
  await expect(app.getByRole('heading', 'No documents yet')).toBeVisible();
  await expect(app.getButton('Open')).toBeVisible();
  await expect(app.getButton('Scan').first()).toBeVisible();
});
