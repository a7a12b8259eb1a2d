import type { Scenario } from '@/scripts/screenshots/scenario';
import { encryptPdf } from '@/testing/pdfFixtures';
import { readSample } from '@/testing/samples';

export const SCENARIOS: Record<string, Scenario> = {
  async queue({ app, t, captureScreen }) {
    await app.tapButton(t('tools.names.batch'));
    await captureScreen('batch-empty');
    await app.pickFiles(t('batch.chooseFiles'), {
      'Highlands Guide.pdf': readSample('guide'),
      'Cover photo.jpg': 'JFIF',
      'Service Agreement.pdf': readSample('agreement'),
      'Old brochure.pdf': '%PDF-1.7 truncated',
      'Tax return.pdf': await encryptPdf(readSample('agreement'), 'abcd'),
    });
    await app.getButton(t('batch.start')).waitFor();
    await captureScreen('batch-ready');
    await app.tapElement(app.getText(t('presets.standard')));
    await captureScreen('batch-settings');
    await app.tapButton(t('actions.done'));
    await app.tapButton(t('batch.start'));
    await app.getButton(t('batch.startOver')).waitFor();
    await captureScreen('batch-finished');

    await app.tapButton(t('batch.addFiles'));
    await app.pickFiles(t('batch.chooseFiles'), {
      'Red country prints.pdf': readSample('portfolio'),
      'Workshop invoices, January to March 2027.pdf': readSample('agreement'),
    });
    await app.setDevMode('engine', 'hangs');
    await app.tapButton(t('batch.resume'));
    await captureScreen('batch-running');
    await app.tapButton(t('batch.stop'));
    await app.getButton(t('batch.resume')).waitFor();
    await captureScreen('batch-stopped');
    await app.tapButton(t('actions.back'));
    await captureScreen('batch-unsaved');
  },
};
