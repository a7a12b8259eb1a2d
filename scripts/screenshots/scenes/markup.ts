import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Point } from '@/domain/geometry';
import { PROJECT_DIRECTORY } from '@/scripts/paths';
import type { Scenario, ScenarioContext } from '@/scripts/screenshots/scenario';
import { getPointOn } from '@/testing/pageGestures';
import { createScannedPdf, readSample } from '@/testing/samples';

async function openTool(
  { app, t }: ScenarioContext,
  buttonName: string,
  files: Record<string, Uint8Array>,
): Promise<void> {
  await app.pickFiles(t('actions.open'), files);
  await app.page.getByRole('checkbox').locator('img').first().waitFor();
  await app.tapButton(buttonName);
}

function selectOption({ app }: ScenarioContext, name: string): Promise<void> {
  return app.tapElement(app.getByRole('radio', name));
}

function getPagePoint({ app, t }: ScenarioContext, fractionX: number, fractionY: number): Promise<Point> {
  return getPointOn(app.getByRole('img', t('common.pageNumber', { number: 1 })), fractionX, fractionY);
}

export const SCENARIOS: Record<string, Scenario> = {
  async stampAndRead(context) {
    const { app, t, captureScreen } = context;
    await openTool(context, t('editor.tools.Watermark'), { 'Highlands Guide.pdf': readSample('guide') });
    await app.tapButton(t('common.nextPage'));
    await captureScreen('watermark');
    await selectOption(context, t('watermark.image'));
    await captureScreen('watermark-no-image');
    await app.pickFiles(t('source.browse'), {
      'Logo.png': readFileSync(path.join(PROJECT_DIRECTORY, 'assets/icon.png')),
    });
    await app.getButton(t('watermark.removeImage')).waitFor();
    await captureScreen('watermark-image');
    await selectOption(context, t('watermark.text'));
    await app.tapButton(t('actions.apply'));

    await app.tapButton(t('editor.pageNumbersLabel'));
    await selectOption(context, t('pageNumbers.box'));
    await selectOption(context, t('markup.colors.blue'));
    await captureScreen('page-numbers');
    await app.getByRole('textbox', t('pageNumbers.start')).fill('');
    await captureScreen('page-numbers-error');
    await app.getByRole('textbox', t('pageNumbers.start')).fill('1');
    await app.tapButton(t('actions.apply'));
    await captureScreen('editor-stamped');

    await app.tapButton(t('actions.more'));
    await app.tapButton(t('editor.read'));
    await captureScreen('reader');
    await app.tapButton(t('common.numberOfTotal', { number: 1, total: 12 }));
    await captureScreen('reader-go-to-page');
    await app.tapButton(t('actions.close'));
    await app.tapButton(t('actions.search'));
    await app.getByRole('searchbox', t('reader.search')).fill('path');
    await app.getButton(t('reader.nextMatch')).waitFor();
    await captureScreen('reader-search');
    await app.getByRole('searchbox', t('reader.search')).fill('volcano');
    await captureScreen('reader-no-match');
  },

  async annotatePage(context) {
    const { app, t, captureScreen } = context;
    await openTool(context, t('editor.tools.Annotate'), { 'Service Agreement.pdf': readSample('agreement') });
    await app.page.getByLabel('Service Agreement', { exact: true }).filter({ visible: true }).waitFor();
    await app.dragFinger(await getPagePoint(context, 0.3, 0.24), await getPagePoint(context, 0.6, 0.26));
    await app.tapElement(app.page.getByLabel(t('tools.names.highlight'), { exact: true }));
    await captureScreen('annotate-highlight');
    await selectOption(context, t('tools.names.textBox'));
    await selectOption(context, t('markup.colors.red'));
    const { x, y } = await getPagePoint(context, 0.55, 0.135);
    await app.page.touchscreen.tap(x, y);
    await app.getByRole('textbox', t('tools.names.textBox')).fill('Please confirm the start date before we sign.');
    await captureScreen('annotate-typing');
    await app.tapButton(t('actions.done'));
    await captureScreen('annotate-text-box');
  },

  async annotateScan(context) {
    const { app, t, captureScreen } = context;
    await openTool(context, t('editor.tools.Annotate'), { 'Scan.pdf': await createScannedPdf(1) });
    await app.getText(t('annotate.noText')).waitFor();
    await captureScreen('annotate-no-text');
  },
};
