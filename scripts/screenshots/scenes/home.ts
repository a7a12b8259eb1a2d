import type { Scenario } from '@/scripts/screenshots/scenario';
import { addSignatureField, encryptPdf } from '@/testing/pdfFixtures';
import { readSample } from '@/testing/samples';

export const SCENARIOS: Record<string, Scenario> = {
  async files({ app, t, captureScreen }) {
    await captureScreen('files-empty');
    await app.pickFiles(t('actions.open'), {
      'Portfolio.pdf': readSample('portfolio'),
      'Tax return.pdf': await encryptPdf(readSample('agreement'), 'abcd'),
      'Workshop invoices and receipts, March 2027.pdf': readSample('agreement'),
      'Service Agreement.pdf': await addSignatureField(readSample('agreement')),
      'Highlands Guide.pdf': readSample('guide'),
      'Old brochure.pdf': '%PDF-1.4',
    });
    await app.getByRole('textbox', t('password.label')).fill('wrong');
    await app.tapButton(t('password.submit'));
    await app.getText(t('errors.wrongPassword')).waitFor();
    await captureScreen('import-wrong-password');
    await app.getByRole('textbox', t('password.label')).fill('abcd');
    await app.tapButton(t('password.submit'));
    await app.getButton(t('actions.dismiss')).waitFor();
    await captureScreen('import-damaged');
    await app.page.getByText('Old brochure.pdf').waitFor({ state: 'detached' });
    await captureScreen('files');
    await app.tapButton(t('document.moreActions', { name: 'Highlands Guide' }));
    await captureScreen('files-menu');
    await app.tapButton(t('actions.delete'));
    await captureScreen('files-delete');
    await app.tapButton(t('actions.cancel'));
    await app.getByRole('searchbox', t('files.search')).fill('budget');
    await captureScreen('files-no-match');
    await app.selectTab(t('tabs.Tools'));
    await captureScreen('tools');
    await app.tapButton(t('tools.names.presets'));
    await captureScreen('tools-source');
  },

  async settings({ app, t, captureScreen }) {
    const captureSubscreen = async (rowTitle: string, name: string): Promise<void> => {
      await app.tapElement(app.page.getByRole('button', { name: rowTitle }));
      await captureScreen(name);
    };
    await app.selectTab(t('tabs.Settings'));
    await captureScreen('settings');
    await captureSubscreen(t('settings.suffix'), 'settings-suffix');
    await app.tapButton(t('actions.close'));
    await captureSubscreen(t('settings.language'), 'settings-language');
    await app.tapButton(t('actions.back'));
    await captureSubscreen(t('settings.timeServer'), 'settings-time-server');
    await app.tapButton(t('actions.back'));
    await captureSubscreen(t('settings.about'), 'settings-about');
    await captureSubscreen(t('about.licenses'), 'settings-licenses');
  },

  async unlock({ app, t, captureScreen }) {
    await app.setDevMode('purchase', 'refused');
    await app.selectTab(t('tabs.Settings'));
    await app.tapButton(t('unlock.unlock'));
    await captureScreen('unlock');
    await app.tapButton(t('unlock.unlock'));
    await captureScreen('unlock-refused');
  },
};
