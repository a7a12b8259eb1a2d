import type { Point } from '@/domain/geometry';
import type { Scenario, ScenarioContext } from '@/scripts/screenshots/scenario';
import { getCenter } from '@/testing/AppDriver';
import { holdFinger } from '@/testing/holdFinger';
import { addSignatureField, createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { readSample } from '@/testing/samples';

function getTileCenter({ app, t }: ScenarioContext, number: number): Promise<Point> {
  return getCenter(app.getByRole('checkbox', t('common.pageNumber', { number })));
}

async function selectPages({ app, t }: ScenarioContext, numbers: number[]): Promise<void> {
  for (const number of numbers) await app.tapElement(app.getByRole('checkbox', t('common.pageNumber', { number })));
}

async function openGuide({ app, t }: ScenarioContext): Promise<void> {
  await app.pickFiles(t('actions.open'), { 'Highlands Guide.pdf': readSample('guide') });
  await app.page.getByRole('checkbox').locator('img').nth(5).waitFor();
}

export const SCENARIOS: Record<string, Scenario> = {
  async editPages(context) {
    const { app, t, captureScreen } = context;
    await openGuide(context);
    await captureScreen('editor');
    const { x, y } = await getTileCenter(context, 5);
    const releaseFinger = await holdFinger(app.page, await getTileCenter(context, 1), { x: x + 20, y: y - 40 });
    await captureScreen('editor-dragging');
    await releaseFinger();
    await selectPages(context, [3]);
    await app.tapButton(t('tools.names.rotate'));
    await selectPages(context, [2]);
    await captureScreen('editor-selection');

    await app.tapButton(t('tools.names.crop'));
    const box = await app.getByRole('img', t('crop.area')).boundingBox();
    if (box) await app.dragFinger({ x: box.x, y: box.y }, { x: box.x + 50, y: box.y + 70 });
    await captureScreen('crop');
    await app.tapButton(t('actions.apply'));

    await app.tapButton(t('tools.names.split'));
    await captureScreen('split');
    await app.getByRole('textbox', t('split.ranges.label')).fill('1-3, 4-99');
    await captureScreen('split-error');
    await app.tapButton(t('actions.close'));
    await app.tapButton(t('actions.more'));
    await captureScreen('editor-menu');
    await app.tapButton(t('actions.close'));
    await app.tapButton(t('actions.back'));
    await captureScreen('editor-unsaved');
  },

  async extractPages(context) {
    const { app, t, captureScreen } = context;
    await app.selectTab(t('tabs.Tools'));
    await app.pickFiles(t('tools.names.extract'), {
      'Workshop invoices and receipts, March 2027.pdf': readSample('guide'),
    });
    await app.page.getByRole('checkbox').locator('img').nth(5).waitFor();
    await captureScreen('editor-hint');
    await selectPages(context, [2]);
    await app.tapButton(t('tools.names.extract'));
    await app.getButton(t('actions.dismiss')).waitFor();
    await captureScreen('editor-extracted');
    await app.tapButton(t('actions.more'));
    await app.tapButton(t('editor.move'));
    await captureScreen('editor-move');
  },

  async protectDocument(context) {
    const { app, t, captureScreen } = context;
    await openGuide(context);
    await app.tapButton(t('editor.tools.Protect'));
    await app.getByRole('textbox', t('password.label')).fill('abcd');
    await app.getByRole('textbox', t('protect.set.confirmation')).fill('abx');
    await captureScreen('protect-mismatch');
    await app.getByRole('textbox', t('protect.set.confirmation')).fill('abcd');
    await app.tapButton(t('protect.set.submit'));
    await app.tapButton(t('actions.dismiss'));
    await app.tapButton(t('editor.tools.Protect'));
    await captureScreen('protect-remove');
  },

  async protectSignedDocument({ app, t, captureScreen }) {
    await app.pickFiles(t('actions.open'), {
      'Service Agreement.pdf': await addSignatureField(readSample('agreement')),
    });
    await app.tapButton(t('editor.tools.Protect'));
    await captureScreen('protect-signed');
  },

  async mergeDocuments({ app, t, captureScreen }) {
    await app.pickFiles(t('actions.open'), {
      'Tax return.pdf': await encryptPdf(await createTextPdf(2), 'abcd'),
      'Service Agreement.pdf': readSample('agreement'),
      'Highlands Guide.pdf': readSample('guide'),
    });
    await app.getByRole('textbox', t('password.label')).fill('abcd');
    await app.tapButton(t('password.submit'));
    await app.tapElement(app.getDocumentRow('Highlands Guide').last());
    await app.tapButton(t('actions.back'));
    await app.tapButton(t('tools.names.merge'));
    await captureScreen('merge-empty');
    await app.tapButton(t('merge.add'));
    for (const index of [0, 1, 2]) await app.tapElement(app.page.getByRole('checkbox').nth(index));
    await captureScreen('merge-sources');
    await app.tapButton(t('merge.addCount', { count: 3 }));
    await app.getByRole('textbox', t('password.label')).waitFor();
    await app.tapButton(t('actions.close'));
    await captureScreen('merge-locked');
    await app.tapButton(t('merge.remove', { name: 'Tax return' }));
    await captureScreen('merge');
  },
};
