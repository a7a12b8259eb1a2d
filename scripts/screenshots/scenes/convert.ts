import { drawLandscape } from '@/dev/samples/drawLandscape';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { readSample } from '@/testing/samples';

function createPhotos(count: number): Record<string, Uint8Array> {
  const entries = Array.from({ length: count }, (_, index) => {
    const size = index % 3 === 1 ? { width: 450, height: 600 } : { width: 600, height: 450 };
    return [`IMG_${2041 + index}.jpg`, encodeJpeg(drawLandscape(size, index), { quality: 80 })];
  });
  return Object.fromEntries(entries);
}

export const SCENARIOS: Record<string, Scenario> = {
  async convertImages({ app, t, captureScreen }) {
    await app.selectTab(t('tabs.Tools'));
    await app.tapButton(t('tools.names.toPdf'));
    await captureScreen('convert-start');
    await app.pickFiles(t('convert.chooseFiles'), createPhotos(5));
    await app.getButton(t('convert.createPdf')).waitFor();
    await captureScreen('convert-images');
    await app.tapButton(t('convert.createPdf'));
    await app.getByRole('heading', /IMG/).waitFor();
    await app.tapButton(t('actions.back'));
    await app.tapButton(t('tools.names.toText'));
    await app.tapElement(app.getDocumentRow('IMG_2041'));
    await app.getText(t('errors.noTextFound')).waitFor();
    await captureScreen('export-no-text');
  },

  async convertDocuments({ app, t, captureScreen }) {
    await app.pickFiles(t('actions.open'), {
      'Newsletter.html': '<h1>News</h1><img src="logo.png"><script></script>',
      'Minutes.doc': Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      'Server log.txt': 'A line of text that is repeated.\n'.repeat(400_000),
    });
    await app.getText('Server log.txt').waitFor();
    await captureScreen('convert-progress');
    await app.tapButton(t('actions.cancel'));
    await app.getText(t('convert.failuresTitle')).waitFor();
    await captureScreen('convert-report');
  },

  async exportGuide({ app, t, captureScreen }) {
    await app.selectTab(t('tabs.Tools'));
    await app.pickFiles(t('tools.names.toText'), { 'Highlands Guide.pdf': readSample('guide') });
    await app.getButton(t('actions.share')).waitFor();
    for (const group of ['text', 'images', 'pages'] as const) {
      await app.tapElement(app.getByRole('radio', t(`export.groups.${group}`)));
      await captureScreen(`export-${group}`);
    }
    await app.getByRole('textbox', t('export.pagesLabel')).fill('2-99');
    await captureScreen('export-range-error');
  },
};
