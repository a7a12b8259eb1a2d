import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '@/scripts/paths';
import type { Scenario } from '@/scripts/screenshots/scenario';
import { createCertificateFile, createIdentity } from '@/testing/certificateFixtures';
import { SignDriver } from '@/testing/SignDriver';
import { addEmptySignatureField, signBytes } from '@/testing/signingFixtures';

const AGREEMENT = new Uint8Array(readFileSync(path.join(PROJECT_DIRECTORY, 'generated/samples/agreement.pdf')));
const AGREEMENT_NAME = 'Service Agreement.pdf';
const SIGNER_NAME = 'Ada Moor';
const STROKES = [
  '36,180 58,128 78,84 84,92 88,140 96,178',
  '48,148 104,138',
  '132,146 116,150 112,170 126,170 138,130 142,92 136,140 140,172 156,160 170,146 156,156 160,172 174,150 178,172 192,164',
  '206,178 218,120 226,90 232,120 236,152 250,116 262,88 262,134 264,176 286,148 278,166 292,170 294,150 310,148 314,170 320,148 336,146',
  '52,206 150,192 250,188 330,190',
];

async function createWorkCertificate(): Promise<Uint8Array> {
  return createCertificateFile({ issuer: await createIdentity({ name: 'Northwind Trust CA' }) });
}

export const SCENARIOS: Record<string, Scenario> = {
  async signWithCertificate({ app, t, captureScreen }) {
    const driver = new SignDriver(app, t);
    await driver.openDocument(AGREEMENT, AGREEMENT_NAME);
    await app.getText(t('newSignature.padHint')).waitFor();
    await captureScreen('sign-draw-empty');
    await app.tapElement(app.getByRole('radio', t('newSignature.type')));
    await app.getByRole('textbox', t('newSignature.name')).fill(SIGNER_NAME);
    await captureScreen('sign-type');
    await app.tapButton(t('actions.save'));
    await app.tapButton(t('newSignature.title'));
    await driver.drawStrokes(STROKES);
    await captureScreen('sign-draw');
    await app.tapButton(t('actions.save'));
    await driver.toggleCertify();
    await captureScreen('sign-certify-empty');
    await app.pickFiles(t('certificates.importCertificate'), { 'Work ID.p12': await createWorkCertificate() });
    await driver.enterPassphrase('wrong');
    await app.getText(t('passphrase.wrong', { count: 2 })).waitFor();
    await captureScreen('sign-passphrase-wrong');
    await driver.enterPassphrase();
    await app.getButton(t('actions.apply')).waitFor();
    await captureScreen('sign-placement');
    await app.tapButton(t('common.zoomIn'));
    await captureScreen('sign-zoomed');
    await app.tapButton(t('actions.apply'));
    await app.getText(t('sign.signedTitle')).waitFor();
    await captureScreen('sign-time-verified');
  },

  async signOffline({ app, t, captureScreen }) {
    const driver = new SignDriver(app, t);
    await app.setDevMode('timestamp', 'hang');
    await driver.openDocument(AGREEMENT, AGREEMENT_NAME);
    await driver.typeSignature(SIGNER_NAME);
    await app.tapButton(t('actions.apply'));
    await app.getText(t('sign.confirmingTime')).waitFor();
    await captureScreen('sign-confirming');
    await app.getText(t('sign.signedTitle')).waitFor();
    await captureScreen('sign-time-not-verified');
  },

  async showDetails({ app, t, captureScreen }) {
    const driver = new SignDriver(app, t);
    const { bytes } = await signBytes(AGREEMENT, { certificateFile: await createWorkCertificate() });
    await driver.openDocument(bytes, AGREEMENT_NAME);
    await driver.typeSignature('Jonas Weber');
    await app.tapButton(t('actions.apply'));
    await driver.openDetails();
    await app.getText(t('signatureDetails.trustNote')).waitFor();
    await captureScreen('sign-details');
  },

  async refuseCertifiedFile({ app, t, captureScreen }) {
    await new SignDriver(app, t).openDocument(await addEmptySignatureField(AGREEMENT, 1), AGREEMENT_NAME);
    await app.getText(t('sign.forbiddenTitle')).waitFor();
    await captureScreen('sign-forbidden');
  },

  async manageSignatures({ app, t, captureScreen }) {
    await app.selectTab(t('tabs.Tools'));
    await app.tapButton(t('tools.names.signatures'));
    await captureScreen('signatures-empty');
    for (const name of [SIGNER_NAME, 'A. M.', 'Анна Мур', '山田 花子', 'Adelaide Wilhelmina Moor-Featherstonehaugh']) {
      await app.tapButton(t('signatureLibrary.add'));
      await new SignDriver(app, t).typeSignature(name);
    }
    await app.getButton(t('signatureLibrary.add')).waitFor();
    await captureScreen('signatures-list');
    await app.tapButton(t('signatureLibrary.add'));
    await captureScreen('signatures-full');
  },

  async manageCertificates({ app, t, captureScreen }) {
    await app.selectTab(t('tabs.Tools'));
    await app.tapButton(t('tools.names.certificates'));
    await captureScreen('certificates-empty');
    const files = {
      'Work ID.p12': await createWorkCertificate(),
      'Personal.pfx': await createCertificateFile({ validityDays: [-400, -35] }),
    };
    for (const [name, bytes] of Object.entries(files)) {
      await app.pickFiles(t('certificates.import'), { [name]: bytes });
      await new SignDriver(app, t).enterPassphrase();
    }
    await app.getButton(t('certificates.import')).waitFor();
    await captureScreen('certificates-list');
  },
};
