import type { AppDriver } from '@/testing/AppDriver';
import { readSample } from '@/testing/samples';
import { createScenePhoto } from '@/testing/scanFixtures';
import { expect, test } from './support/test';

interface Job {
  /** Goes from an empty library to the screen that shows `startButton`. */
  openScreen(app: AppDriver): Promise<void>;
  startButton: string | RegExp;
  cancelButton?: string;
  /** These lead from that screen to the tabs. */
  exitButtons: string[];
}

const PHOTO = createScenePhoto();

async function openTool(app: AppDriver, toolName: string) {
  await app.selectTab('Tools');
  await app.pickFiles(toolName, { 'Portfolio.pdf': readSample('portfolio') });
}

const JOBS: Record<string, Job> = {
  compression: {
    openScreen: (app) => openTool(app, 'Presets'),
    startButton: /^Compress to about/,
    exitButtons: ['Back'],
  },
  export: { openScreen: (app) => openTool(app, 'To text'), startButton: 'Share', exitButtons: ['Back'] },
  conversion: {
    async openScreen(app) {
      await app.tapButton('Convert');
      await app.pickFiles('Choose photos', { 'a.jpg': PHOTO, 'b.jpg': PHOTO });
    },
    startButton: 'Create PDF',
    exitButtons: ['Back', 'Discard'],
  },
  scan: {
    async openScreen(app) {
      await app.setDevMode('camera', 'denied');
      await app.tapButton('Scan');
      await app.pickFiles('Import from Photos', { 'a.jpg': PHOTO });
      await app.getButton('Page 1').locator('img').waitFor();
      await app.tapButton('Done, 1 page');
    },
    startButton: 'Done',
    exitButtons: ['Back', 'Close', 'Discard'],
  },
  batch: {
    async openScreen(app) {
      await app.tapButton('Batch');
      await app.pickFiles('Choose PDFs', { 'Portfolio.pdf': readSample('portfolio') });
    },
    startButton: 'Start',
    cancelButton: 'Stop',
    exitButtons: ['Back'],
  },
};

const FAILURES = [
  { setting: 'engine', mode: 'diesAlways', message: 'too large for this device' },
  { setting: 'storage', mode: 'full', message: 'Storage is full' },
];

/** Returns the URIs of the library before the job. */
async function startJob(app: AppDriver, job: Job, setting: string, mode: string) {
  await job.openScreen(app);
  await app.getButton(job.startButton).waitFor();
  const libraryUris = await app.listStoredUris('/library/');
  await app.setDevMode(setting, mode);
  await app.tapButton(job.startButton);
  return libraryUris;
}

async function expectOnlyLibraryAfterExit(app: AppDriver, job: Job, libraryUris: string[]) {
  for (const name of job.exitButtons) await app.tapButton(name);
  const listUris = async () => (await app.listStoredUris('')).filter((uri) => !uri.includes('/thumbnails/'));
  await expect.poll(listUris).toEqual(libraryUris);
}

for (const [jobName, job] of Object.entries(JOBS)) {
  for (const { setting, mode, message } of FAILURES) {
    test(`${jobName}: with ${setting} ${mode}, the cause is shown and storage is unchanged`, async ({ app }) => {
      const libraryUris = await startJob(app, job, setting, mode);
      await expect(app.getText(message)).toBeVisible();
      await expectOnlyLibraryAfterExit(app, job, libraryUris);
    });
  }

  test(`${jobName}: cancelling leaves storage unchanged`, async ({ app }) => {
    const libraryUris = await startJob(app, job, 'engine', 'hangs');
    await app.tapButton(job.cancelButton ?? 'Cancel');
    await app.getButton(job.startButton).waitFor();
    await expectOnlyLibraryAfterExit(app, job, libraryUris);
  });
}

for (const jobName of ['export', 'conversion', 'scan']) {
  test(`${jobName}: declining the purchase leaves storage unchanged`, async ({ app }) => {
    const libraryUris = await startJob(app, JOBS[jobName], 'purchase', 'locked');
    await app.getByRole('heading', 'Unlock Slimleaf').waitFor();
    await app.tapButton('Close');
    await expectOnlyLibraryAfterExit(app, JOBS[jobName], libraryUris);
  });
}

for (const jobName of ['conversion', 'scan']) {
  test(`${jobName}: a double tap adds one document`, async ({ app }) => {
    await JOBS[jobName].openScreen(app);
    await app.doubleTapButton(JOBS[jobName].startButton);
    await app.getButton('Undo').waitFor();
    expect(await app.listStoredUris('/library/')).toHaveLength(1);
  });
}

test('a double tap on Back closes one screen', async ({ app }) => {
  await app.pickFiles('Open', { 'Portfolio.pdf': readSample('portfolio') });
  await app.tapButton('Compress');
  await app.getByRole('heading', 'Quality').waitFor();
  await app.doubleTapButton('Back');
  await expect(app.getByRole('heading', 'Portfolio')).toBeVisible();
});
