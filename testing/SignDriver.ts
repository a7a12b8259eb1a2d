import type { TFunction } from 'i18next';
import type { Point } from '@/domain/geometry';
import { i18n } from '@/locales/i18n';
import type { AppDriver } from './AppDriver';
import { TEST_PASSPHRASE } from './certificateFixtures';

/** Chromium treats a release in motion as a fling, and the next tap only stops it. */
const RELEASE_DELAY_MS = 150;

/** Operates the signing screens, in any language. */
export class SignDriver {
  constructor(
    private readonly app: AppDriver,
    private readonly t: TFunction = i18n.getFixedT('en'),
  ) {}

  /** Opens Sign on a PDF, in an app whose library is empty. */
  async openDocument(bytes: Uint8Array, fileName = 'Contract.pdf') {
    await this.app.selectTab(this.t('tabs.Tools'));
    await this.app.pickFiles(this.t('tools.names.sign'), { [fileName]: bytes });
  }

  /** Completes New signature. */
  async typeSignature(name: string) {
    const { app, t } = this;
    await app.tapElement(app.getByRole('radio', t('newSignature.type')));
    await app.getByRole('textbox', t('newSignature.name')).fill(name);
    await app.tapButton(t('actions.save'));
  }

  /** Each frame holds the position of every finger. */
  async performTouches(frames: Point[][]) {
    const session = await this.app.page.context().newCDPSession(this.app.page);
    for (const [index, touchPoints] of frames.entries()) {
      await session.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
    }
    await this.app.page.waitForTimeout(RELEASE_DELAY_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  /** Each stroke is "x,y x,y …" from the top left of the pad. */
  async drawStrokes(strokes: string[]) {
    const pad = (await this.app.getByRole('group', this.t('newSignature.pad')).boundingBox())!;
    for (const stroke of strokes) {
      const points = stroke.split(' ').map((pair) => pair.split(',').map(Number));
      await this.performTouches(points.map(([x, y]) => [{ x: pad.x + x, y: pad.y + y }]));
    }
  }

  getPlacedSignature(name: string) {
    return this.app.getByRole('img', this.t('sign.placedSignature', { name }));
  }

  toggleCertify() {
    return this.app.tapElement(this.app.getByRole('switch', this.t('sign.certify')));
  }

  async enterPassphrase(passphrase = TEST_PASSPHRASE) {
    await this.app.getByRole('textbox', this.t('passphrase.label')).fill(passphrase);
    await this.app.tapButton(this.t('actions.continue'));
  }

  /** Leaves the "Document signed" sheet for the document's signature details. */
  async openDetails() {
    const { app, t } = this;
    await app.tapButton(t('actions.done'));
    await app.getText(t('sign.signedTitle')).waitFor({ state: 'hidden' });
    await app.selectTab(t('tabs.Files'));
    await app.tapElement(app.page.getByText(t('document.signed'), { exact: true }).filter({ visible: true }));
  }
}
