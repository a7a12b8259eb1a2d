import type { StandInAutomation } from '@/dev/automation/StandInAutomation';
import type { AppDriver } from '@/testing/AppDriver';
import { createTextPdf } from '@/testing/pdfFixtures';
import { expect, test } from './support/test';

declare const slimleafAutomation: StandInAutomation;

async function requestPageDeletion(app: AppDriver, pages: string) {
  return app.page.evaluate(
    ({ bytes, options }) =>
      slimleafAutomation.requestAction('deletePages', [new File([new Uint8Array(bytes)], 'Lease.pdf')], options),
    { bytes: [...(await createTextPdf(3))], options: { pages } },
  );
}

test('answers an action without a tap, and adds nothing to the library', async ({ app }) => {
  expect(await requestPageDeletion(app, '2')).toEqual({ outputUri: expect.stringMatching(/\/Lease-edited\.pdf$/) });
  await expect(app.getText('No documents yet')).toBeVisible();
});

test('shows the progress of an action, and tells the caller of a cancellation', async ({ app }) => {
  await app.setDevMode('engine', 'hangs');
  const response = requestPageDeletion(app, '2');
  await expect(app.getText('Deleting pages…')).toBeVisible();
  await app.tapButton('Cancel');
  expect(await response).toEqual({ errorCode: 'cancelled', errorMessage: 'Cancelled.' });
});

test('opens the tool that a shortcut names', async ({ app, page }) => {
  await page.evaluate(() => slimleafAutomation.openShortcut('merge'));
  await expect(app.getByRole('heading', 'Merge')).toBeVisible();
});
