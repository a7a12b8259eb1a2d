import type { AppDriver } from '@/testing/AppDriver';
import { createTextPdf } from '@/testing/pdfFixtures';
import { SignDriver } from '@/testing/SignDriver';
import { expect, test } from './support/test';

interface Job {
  name: string;
  /** Goes from the Editor to the screen that starts the job. */
  prepareJob(app: AppDriver): Promise<void>;
  /** Opens the sheet that holds `buttonName`. */
  sheetButtonName?: string;
  buttonName: string;
  successText: string;
  /** Of the files in the library after one success, previous versions included. */
  expectedFileCount: number;
}

const selectFirstPage = (app: AppDriver) => app.tapElement(app.getByRole('checkbox', 'Page 1'));

const JOBS: Job[] = [
  {
    name: 'Save',
    async prepareJob(app) {
      await selectFirstPage(app);
      await app.tapButton('Rotate');
    },
    buttonName: 'Save',
    successText: 'Changes saved',
    expectedFileCount: 2,
  },
  {
    name: 'Extract',
    prepareJob: selectFirstPage,
    buttonName: 'Extract',
    successText: '1 PDF added to Files',
    expectedFileCount: 2,
  },
  {
    name: 'Split',
    prepareJob: selectFirstPage,
    sheetButtonName: 'Split',
    buttonName: 'Split into 2 PDFs',
    successText: '2 PDFs added to Files',
    expectedFileCount: 3,
  },
  {
    name: 'Protect',
    async prepareJob(app) {
      await app.tapButton('Protect');
      for (const label of ['Password', 'Confirm password']) await app.getByRole('textbox', label).fill('abcd');
    },
    buttonName: 'Set password',
    successText: 'Password set',
    expectedFileCount: 1,
  },
  {
    name: 'Sign',
    async prepareJob(app) {
      await app.tapButton('Sign');
      await new SignDriver(app).typeSignature('Ada Moor');
    },
    buttonName: 'Apply',
    successText: 'Document signed',
    expectedFileCount: 2,
  },
  {
    name: 'Merge',
    async prepareJob(app) {
      for (const buttonName of ['Back', 'Merge', 'Add PDFs']) await app.tapButton(buttonName);
      await app.pickFiles(/^Browse/, { 'A.pdf': await createTextPdf(1, 'A'), 'B.pdf': await createTextPdf(1, 'B') });
    },
    buttonName: 'Merge 2 pages',
    successText: 'A-merged',
    expectedFileCount: 4,
  },
];

const FAULTS = [
  {
    description: 'the engine dies',
    setting: 'engine',
    mode: 'diesAlways',
    expectedText: 'too large for this device',
    exitButtonName: 'Dismiss',
  },
  {
    description: 'storage is full',
    setting: 'storage',
    mode: 'full',
    expectedText: 'Storage is full',
    exitButtonName: 'Dismiss',
  },
  {
    description: 'it is cancelled',
    setting: 'engine',
    mode: 'hangs',
    expectedText: 'Cancel',
    exitButtonName: 'Cancel',
  },
  {
    description: 'the purchase is declined',
    setting: 'purchase',
    mode: 'locked',
    expectedText: 'Restore purchase',
    exitButtonName: 'Close',
  },
] as const;
const DEFAULT_MODES = { engine: 'working', storage: 'available', purchase: 'unlocked' };

for (const { name, prepareJob, sheetButtonName, buttonName, successText, expectedFileCount } of JOBS) {
  test.describe(name, () => {
    async function revealButton(app: AppDriver) {
      if (sheetButtonName) await app.tapButton(sheetButtonName);
      await app.getButton(buttonName).tap({ trial: true });
    }

    test.beforeEach(async ({ app }) => {
      await app.pickFiles('Open', { 'Report.pdf': await createTextPdf(4) });
      await prepareJob(app);
    });

    test('leaves the library unchanged and no temporary file after each fault', async ({ app }) => {
      for (const { description, setting, mode, expectedText, exitButtonName } of FAULTS) {
        await test.step(description, async () => {
          await revealButton(app);
          const expectedUris = await app.listStoredUris('/library/');
          await app.setDevMode(setting, mode);
          await app.tapButton(buttonName);
          await expect(app.getText(expectedText)).toBeVisible();
          await app.tapButton(exitButtonName);
          await expect(app.page.getByRole('dialog')).toBeHidden();
          await expect.poll(() => app.listStoredUris('/temporary/')).toEqual([]);
          expect(await app.listStoredUris('/library/')).toEqual(expectedUris);
          await app.setDevMode(setting, DEFAULT_MODES[setting]);
        });
      }
    });

    test('runs once for a double tap', async ({ app }) => {
      await revealButton(app);
      await app.doubleTapButton(buttonName);
      await expect(app.getText(successText)).toBeVisible();
      expect(await app.listStoredUris('/library/')).toHaveLength(expectedFileCount);
    });
  });
}
