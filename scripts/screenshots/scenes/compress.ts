import { createGuidePdf } from '@/dev/samples/sampleDocuments';
import type { Scenario, ScenarioContext } from '@/scripts/screenshots/scenario';
import { MINIMAL_PDF, addSignatureField } from '@/testing/pdfFixtures';
import { readSample } from '@/testing/samples';

/** The start button's label names the outcome, and the button is the last of the screen's own. */
function startCompression({ app }: ScenarioContext): Promise<void> {
  return app.tapElement(app.page.getByRole('button').filter({ hasText: /./ }).last());
}

export const SCENARIOS: Record<string, Scenario> = {
  async preset(context) {
    const { app, t, captureScreen } = context;
    await app.selectTab(t('tabs.Tools'));
    await app.pickFiles(t('tools.names.presets'), { 'Highlands Guide.pdf': readSample('guide') });
    await app.getText('≈').first().waitFor();
    await captureScreen('compress');
    await app.setDevMode('engine', 'hangs');
    await startCompression(context);
    await captureScreen('compress-running');
    await app.tapButton(t('actions.cancel'));
    await app.tapElement(app.page.getByRole('radio').last());
    await app.setDevMode('engine', 'working');
    await app.getByRole('switch', t('compressionForm.targetTitle')).scrollIntoViewIfNeeded();
    await captureScreen('compress-custom');
    await app.tapElement(app.page.getByRole('radio', { name: t('compressionForm.descriptions.standard') }));
    await startCompression(context);
    await app.getButton(t('actions.save')).waitFor();
    await captureScreen('compress-preview');
    await app.tapElement(app.getButton(/%/).nth(1));
    await captureScreen('compress-compare');
    await app.tapButton(t('actions.close'));
    await app.tapButton(t('actions.save'));
    await captureScreen('compress-saved');
  },

  async missedTarget(context) {
    const { app, t, captureScreen } = context;
    await app.selectTab(t('tabs.Tools'));
    const scan = await addSignatureField(await createGuidePdf({ pageCount: 40, dpi: 50 }));
    await app.pickFiles(t('tools.names.targetSize'), { 'Catalogue.pdf': scan });
    await app.getButton(t('actions.continue')).waitFor();
    await captureScreen('compress-signed-warning');
    await app.tapButton(t('actions.continue'));
    await app.getByRole('textbox', t('compressionForm.targetField')).fill('0');
    await captureScreen('compress-target-invalid');
    await app.getByRole('textbox', t('compressionForm.targetField')).fill('0,05');
    await startCompression(context);
    await app.getButton(t('preview.saveAnyway')).waitFor();
    await captureScreen('compress-target-missed');
  },

  async alreadyOptimized({ app, t, captureScreen }) {
    await app.selectTab(t('tabs.Tools'));
    await app.pickFiles(t('tools.names.oneTap'), { 'Note.pdf': MINIMAL_PDF });
    await app.getText(t('preview.alreadyOptimized')).waitFor();
    await captureScreen('compress-already-optimized');
  },
};
