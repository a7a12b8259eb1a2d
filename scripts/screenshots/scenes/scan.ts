import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { getCenter } from '@/testing/AppDriver';
import { drawPhoto } from '@/testing/photoFixtures';

const capturePages: Scenario = async ({ app, t, captureScreen }) => {
  const waitForPage = (number: number): Promise<void> =>
    app.getButton(t('common.pageNumber', { number })).locator('img').waitFor();
  await app.setDevMode('cameraScene', 'outOfFocus');
  await app.tapButton(t('actions.scan'));
  await app.getText(t('scan.hints.focusing')).waitFor();
  await captureScreen('scanner-focusing');
  await app.setDevMode('cameraScene', 'letter');
  await waitForPage(1);
  await app.setDevMode('cameraScene', 'invoice');
  await waitForPage(2);
  await captureScreen('scanner-captured');
  await app.tapButton(t('actions.close'));
  await captureScreen('scanner-leave');
  await app.tapButton(t('actions.cancel'));
  await app.tapButton(t('common.pageNumber', { number: 2 }));
  await captureScreen('scanner-page-menu');

  await app.tapButton(t('scan.page.adjust'));
  await app.getByRole('radio', t('scan.modes.photo')).locator('img').waitFor();
  await captureScreen('scan-adjust-corners');
  await app.tapElement(app.getByRole('radio', t('scan.adjust.preview')));
  await app.getByRole('img', t('scan.adjust.previewLabel')).waitFor();
  await captureScreen('scan-adjust-preview');
  await app.tapElement(app.getByRole('radio', t('scan.adjust.corners')));
  const topLeft = await getCenter(app.getButton(t('scan.adjust.cornerNames.topLeft')));
  await app.dragFinger(topLeft, { x: topLeft.x + 200, y: topLeft.y + 90 });
  await captureScreen('scan-adjust-crossed');
  await app.setDevMode('cameraScene', 'emptyDesk');
  await app.tapButton(t('scan.page.retake'));
  await captureScreen('scanner-retake');
};

const scanWithoutCamera: Scenario = async ({ app, t, captureScreen }) => {
  await app.setDevMode('camera', 'undetermined');
  await app.tapButton(t('actions.scan'));
  await captureScreen('scanner-permission');
  for (const camera of ['denied', 'busy', 'unavailable']) {
    await app.launchApp({ camera });
    await app.tapButton(t('actions.scan'));
    await captureScreen(`scanner-${camera}`);
  }
  const photoWithoutPage = encodeJpeg(drawPhoto({ width: 600, height: 800 }), { quality: 80 });
  await app.pickFiles(t('scan.importPhotos'), { 'texture.jpg': photoWithoutPage });
  await app.tapButton(t('scan.finish', { count: 1 }));
  await app.getText(t('scan.adjust.noEdges')).waitFor();
  await captureScreen('scan-adjust-no-edges');
};

export const SCENARIOS: Record<string, Scenario> = { capturePages, scanWithoutCamera };
