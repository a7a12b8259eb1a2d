import { degrees } from 'pdf-lib';
import { FIXED_TOKEN_BASE64 } from '@/dev/signing/fixedToken';
import { getCenter, type AppDriver } from '@/testing/AppDriver';
import { createCertificateFile } from '@/testing/certificateFixtures';
import { createTextDocument, createTextPdf } from '@/testing/pdfFixtures';
import { readPageTexts, renderPdfPage } from '@/testing/pdfInspection';
import { SignDriver } from '@/testing/SignDriver';
import { findInkBounds } from '@/testing/signingFixtures';
import { expect, test } from './support/test';

const NAME = 'Ada Moor';

async function placeTypedSignature(app: AppDriver, bytes?: Uint8Array) {
  const driver = new SignDriver(app);
  await driver.openDocument(bytes ?? (await createTextPdf()));
  await driver.typeSignature(NAME);
  await driver.getPlacedSignature(NAME).waitFor();
  return driver;
}

async function openSignatureLibrary(app: AppDriver) {
  await app.selectTab('Tools');
  await app.tapButton('Signatures');
  return new SignDriver(app);
}

test('a sixth signature is blocked until one is deleted', async ({ app }) => {
  const driver = await openSignatureLibrary(app);
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    await app.tapButton('Add signature');
    await driver.typeSignature(name);
  }

  await app.tapButton('Add signature');
  await expect(app.getByRole('heading', 'Delete one to add another')).toBeVisible();

  for (const buttonName of ['OK', 'Delete A', 'Delete', 'Add signature']) await app.tapButton(buttonName);
  await expect(app.getByRole('heading', 'New signature')).toBeVisible();
});

for (const [mode, expectedTag] of [
  ['token', 'time verified'],
  ['fail', 'time not verified'],
]) {
  test(`the time server in mode ${mode} gives "${expectedTag}", also in the details`, async ({ app }) => {
    await app.setDevMode('timestamp', mode);
    const driver = await placeTypedSignature(app);

    await app.tapButton('Apply');

    await expect(app.getText(expectedTag)).toBeVisible();
    await driver.openDetails();
    await expect(app.getText('The file has not changed since this signature.')).toBeVisible();
    await expect(app.getText(expectedTag)).toBeVisible();
  });
}

test('a signature dragged into a corner of a rotated page is saved in that corner', async ({ app }) => {
  const document = await createTextDocument();
  document.getPage(0).setRotation(degrees(90));
  const driver = await placeTypedSignature(app, await document.save());

  const start = await getCenter(driver.getPlacedSignature(NAME));
  await driver.performTouches([[start], [{ x: start.x + 20, y: start.y }], [{ x: 200, y: 250 }], [{ x: 389, y: 90 }]]);
  await app.tapButton('Apply');

  const { bytes } = await app.receiveFile('Share');
  const bounds = findInkBounds(await renderPdfPage(bytes, { widthPixels: 842 }))!;
  expect(bounds.x + bounds.width).toBeGreaterThan(830);
  expect(bounds.y).toBeLessThan(12);
});

test("Apply also saves the Editor's pending edits", async ({ app }) => {
  await app.pickFiles('Open', { 'Contract.pdf': await createTextPdf(2) });
  await app.tapElement(app.getByRole('checkbox', 'Page 1'));
  await app.tapButton('Delete');
  await app.tapButton('Sign');
  await new SignDriver(app).typeSignature(NAME);

  await app.tapButton('Apply');

  expect(await readPageTexts((await app.receiveFile('Share')).bytes)).toEqual([`Page 2\r\n${NAME}`]);
});

test('the details share the proof of a verified time', async ({ app }) => {
  const driver = await placeTypedSignature(app);
  await app.tapButton('Apply');
  await driver.openDetails();

  const { name, bytes } = await app.receiveFile('Share proof of time');

  expect(name).toBe('Contract.tsr');
  expect(Buffer.from(bytes).includes(Buffer.from(FIXED_TOKEN_BASE64, 'base64'))).toBe(true);
});

test('a pinch beside the signature enlarges it in proportion', async ({ app }) => {
  const driver = await placeTypedSignature(app);
  const before = (await driver.getPlacedSignature(NAME).boundingBox())!;

  await driver.performTouches(
    [30, 40, 50, 60, 70, 80, 90].map((offset) => [
      { x: 195 - offset, y: 250 },
      { x: 195 + offset, y: 250 },
    ]),
  );

  await expect
    .poll(async () => (await driver.getPlacedSignature(NAME).boundingBox())?.width)
    .toBeGreaterThan(before.width * 1.4);
  const after = (await driver.getPlacedSignature(NAME).boundingBox())!;
  expect(after.width / after.height).toBeCloseTo(before.width / before.height, 1);
});

test('the corner handle resizes the signature', async ({ app }) => {
  const driver = await placeTypedSignature(app);
  const { x, y, width, height } = (await driver.getPlacedSignature(NAME).boundingBox())!;

  await app.dragFinger({ x: x + width, y: y + height }, { x: x + 2 * width, y: y + 2 * height });

  await expect
    .poll(async () => (await driver.getPlacedSignature(NAME).boundingBox())?.width)
    .toBeGreaterThan(width * 1.8);
});

test('quick vertical strokes are all kept, to their ends', async ({ app }) => {
  const driver = await openSignatureLibrary(app);
  await app.tapButton('Add signature');

  await driver.drawStrokes([40, 80, 120, 160, 200, 240].map((x) => `${x},240 ${x},130 ${x},20`));

  const path = await app.getByRole('group', 'Drawing pad').locator('path').getAttribute('d');
  expect(path?.match(/,19(?=M|$)/g)).toHaveLength(6);
});

test('a certificate signature is listed with its signer', async ({ app }) => {
  const driver = await placeTypedSignature(app);
  await driver.toggleCertify();
  await app.pickFiles('Import certificate', { 'Work ID.p12': await createCertificateFile({ name: 'A. Moor Ltd' }) });
  await driver.enterPassphrase();

  await app.tapButton('Apply');

  await driver.openDetails();
  await expect(app.getText('Certificate issued by A. Moor Ltd')).toBeVisible();
  await expect(app.getText('The file has not changed since this signature.')).toBeVisible();
});

test('the third wrong passphrase returns to the certificate list', async ({ app }) => {
  const driver = await placeTypedSignature(app);
  await driver.toggleCertify();
  await app.pickFiles('Import certificate', { 'Work ID.p12': await createCertificateFile() });
  await driver.enterPassphrase();
  await driver.toggleCertify();
  await driver.toggleCertify();
  await app.tapButton(/Work ID/);

  for (const expectedText of ['2 tries left', '1 try left', 'wrong three times']) {
    await driver.enterPassphrase('wrong');
    await expect(app.getText(expectedText)).toBeVisible();
  }

  await expect(app.getByRole('heading', 'Choose a certificate')).toBeVisible();
});

test('an expired certificate is blocked', async ({ app }) => {
  const driver = await placeTypedSignature(app);
  await driver.toggleCertify();

  await app.pickFiles('Import certificate', { 'Old.pfx': await createCertificateFile({ validityDays: [-9, -1] }) });
  await driver.enterPassphrase();

  await expect(app.getText('This certificate has expired')).toBeVisible();
  await app.tapButton('Close');
  await expect(app.getByRole('switch', 'Certify with certificate')).not.toBeChecked();
});

test('with the timestamp client faked, nothing from launch to sharing a signed file leaves the device', async ({
  app,
}) => {
  const origins = new Set<string>();
  app.page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await app.launchApp();

  await placeTypedSignature(app);
  await app.tapButton('Apply');
  await app.receiveFile('Share');

  // Blob URLs of the sandboxed engine page have the opaque origin.
  expect([...origins].filter((origin) => origin !== 'null')).toEqual([new URL(app.page.url()).origin]);
});
