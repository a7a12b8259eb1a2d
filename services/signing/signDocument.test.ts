import { FakeTimestampClient } from '@/dev/fakeTimestamp';
import { addTestDocument, createPickedFile, createTestServices } from '@/testing/appServices';
import { createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { DRAWN_GRAPHIC, SIGNATURE_RECT } from '@/testing/signingFixtures';
import { listSignatureEntries } from './signatureEntries';
import { getSignatureLibrary } from './SignatureLibrary';
import { signDocument, type SignDocumentRequest } from './signDocument';

async function setUpDocument(services = createTestServices(), password?: string) {
  const plainBytes = await createTextPdf();
  const { id } = await addTestDocument(
    services,
    password ? await encryptPdf(plainBytes, password) : plainBytes,
    undefined,
    password,
  );
  const signature = await getSignatureLibrary(services).addSignature(DRAWN_GRAPHIC, 'Signature');
  const getDocument = () => services.library.getDocument(id);
  const applySignature = (overrides?: Partial<SignDocumentRequest>, context = {}) => {
    const request = {
      documentId: id,
      source: services.library.getSource(getDocument()),
      signature,
      pageIndex: 0,
      rect: SIGNATURE_RECT,
    };
    const options = { unlockedCertificate: null, removeSignatures: false, ...overrides };
    return signDocument(services, { ...request, ...options }, { signal: new AbortController().signal, ...context });
  };
  return { services, getDocument, applySignature };
}

describe('signDocument', () => {
  it('asks the time server of the preferences, once', async () => {
    const { services, applySignature } = await setUpDocument();
    const requestToken = jest.spyOn(services.timestampClient, 'requestToken');
    await services.preferences.updateValue((preferences) => ({ ...preferences, timeServerUrl: 'http://localhost/' }));

    await applySignature();

    expect(requestToken.mock.calls).toMatchObject([[{ serverUrl: 'http://localhost/' }]]);
  });

  it('keeps the record of an earlier signer', async () => {
    const { services, getDocument, applySignature } = await setUpDocument();

    await applySignature();
    await applySignature();

    expect(await listSignatureEntries(services, getDocument())).toMatchObject([
      { integrity: 'appended' },
      { integrity: 'unchanged' },
    ]);
  });

  it('drops earlier records when it signs an edited copy', async () => {
    const { services, getDocument, applySignature } = await setUpDocument();
    await applySignature();

    const application = await applySignature({ source: await createPickedFile(services, await createTextPdf(2)) });

    expect(getDocument()).toMatchObject({ pageCount: 2, signatureApplications: [application] });
  });

  it('keeps a protected document protected', async () => {
    const { getDocument, applySignature } = await setUpDocument(undefined, 'abcd');

    await applySignature();

    expect(getDocument()).toMatchObject({ isEncrypted: true, requiresPassword: true });
  });

  it('leaves storage as it was when cancelled while waiting for the time', async () => {
    const services = createTestServices({ timestampClient: new FakeTimestampClient('hang') });
    const { applySignature } = await setUpDocument(services);
    const expectedUris = [...services.fileStore.files.keys()];
    const controller = new AbortController();

    const signing = applySignature(
      {},
      { signal: controller.signal, onTimestampStart: () => setImmediate(() => controller.abort()) },
    );

    await expect(signing).rejects.toMatchObject({ code: 'cancelled' });
    expect([...services.fileStore.files.keys()]).toEqual(expectedUris);
  });
});
