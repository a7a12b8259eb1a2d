import { createKeyValueStandIn, createSecretStandIn } from '@/dev/standIns/recordStores';
import { createPickedFile, createTestServices } from '@/testing/appServices';
import { TEST_PASSPHRASE, createCertificateFile } from '@/testing/certificateFixtures';
import { DRAWN_GRAPHIC } from '@/testing/signingFixtures';
import { CertificateLibrary } from './CertificateLibrary';
import { SignatureLibrary } from './SignatureLibrary';

function createStores() {
  const records: Record<string, string> = {};
  const secrets: Record<string, string> = {};
  const services = createTestServices({
    keyValueStore: createKeyValueStandIn(records),
    secretStore: createSecretStandIn(secrets),
  });
  const listFiles = (name: string) => services.fileStore.listNames(`${services.fileStore.dataDirectoryUri}/${name}`);
  return { services, records, secrets, listFiles };
}

describe('SignatureLibrary', () => {
  it('refuses the sixth of six signatures added at once, and keeps no image of it', async () => {
    const { services, listFiles } = createStores();
    const library = new SignatureLibrary(services);

    const results = await Promise.allSettled([...'ABCDEF'].map((name) => library.addSignature(DRAWN_GRAPHIC, name)));

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'signatureLimitReached' } },
    ]);
    expect(await listFiles('signatures')).toHaveLength(5);
  });

  it('keeps a renamed signature after a restart', async () => {
    const { services } = createStores();
    const library = new SignatureLibrary(services);

    await library.renameSignature((await library.addSignature(DRAWN_GRAPHIC, 'Signature')).id, 'Initials');

    expect(await new SignatureLibrary(services).signatures.loadValue()).toMatchObject([
      { ...DRAWN_GRAPHIC, name: 'Initials' },
    ]);
  });

  it('deletes the image with the signature', async () => {
    const { services, listFiles } = createStores();
    const library = new SignatureLibrary(services);

    await library.deleteSignature(await library.addSignature(DRAWN_GRAPHIC, 'Signature'));

    expect(await listFiles('signatures')).toEqual([]);
  });
});

describe('CertificateLibrary', () => {
  async function importCertificate(isRemembered: boolean, passphrase = TEST_PASSPHRASE) {
    const stores = createStores();
    const library = new CertificateLibrary(stores.services);
    const bytes = await createCertificateFile({}, passphrase);
    const file = await createPickedFile(stores.services, bytes, 'Work ID.PFX');
    return { ...stores, library, bytes, unlocked: await library.importCertificate(file, { passphrase, isRemembered }) };
  }

  it('records the label and the subject', async () => {
    const { library } = await importCertificate(false);

    expect(library.certificates.getValue()).toMatchObject([{ label: 'Work ID', subject: 'Ada Moor' }]);
  });

  it('stores the file still encrypted', async () => {
    const { services, library, unlocked, bytes } = await importCertificate(false);

    expect(services.fileStore.getBytes(library.getSource(unlocked).uri)).toEqual(bytes);
  });

  it.each([
    [false, []],
    [true, [TEST_PASSPHRASE]],
  ])(
    'with isRemembered %s stores the passphrase at most in the secret store',
    async (isRemembered, expectedSecrets) => {
      const { records, secrets } = await importCertificate(isRemembered);

      expect(Object.values(secrets)).toEqual(expectedSecrets);
      expect(JSON.stringify(records)).not.toContain(TEST_PASSPHRASE);
    },
  );

  it('refuses a key without a passphrase', async () => {
    await expect(importCertificate(false, '')).rejects.toMatchObject({ code: 'certificateUnprotected' });
  });

  it('deletes the file and the passphrase with the certificate', async () => {
    const { library, unlocked, secrets, listFiles } = await importCertificate(true);

    await library.deleteCertificate(unlocked.certificate);

    expect([await listFiles('certificates'), secrets]).toEqual([[], {}]);
  });
});
