import {
  TEST_PASSPHRASE,
  createCertificateFile,
  createChainedCertificateFile,
  createIdentity,
  createKeyUsage,
  encodePkcs12,
} from '@/testing/certificateFixtures';
import { getCertificateInfo } from './certificates';
import { openCredential } from './credential';

const KEY_ENCIPHERMENT_USAGE = 0b0010_0000;

async function readSubject(file: Uint8Array<ArrayBuffer>, passphrase = TEST_PASSPHRASE) {
  return getCertificateInfo((await openCredential(file, passphrase)).certificate).subject;
}

describe('openCredential', () => {
  it("finds the key's certificate when the issuers are listed first", async () => {
    expect(await readSubject(await createChainedCertificateFile(2))).toBe('Ada Moor');
  });

  it('skips a key that is only for encryption', async () => {
    const encryption = await createIdentity({
      name: 'Encryption',
      extensions: [createKeyUsage(KEY_ENCIPHERMENT_USAGE)],
    });
    const signing = await createIdentity({ name: 'Signing' });
    const file = await encodePkcs12(
      [encryption.privateKey, signing.privateKey],
      [encryption.certificate, signing.certificate],
    );

    expect(await readSubject(file)).toBe('Signing');
  });

  it('rejects a wrong passphrase', async () => {
    await expect(readSubject(await createCertificateFile(), 'wrong')).rejects.toMatchObject({
      code: 'wrongPassphrase',
    });
  });

  it('rejects a file without a private key', async () => {
    const file = await encodePkcs12([], [(await createIdentity()).certificate]);

    await expect(readSubject(file)).rejects.toMatchObject({ code: 'certificateCannotSign' });
  });

  it('rejects a truncated file', async () => {
    const file = (await createCertificateFile()).slice(0, 200);

    await expect(readSubject(file)).rejects.toMatchObject({ code: 'notCertificateFile' });
  });
});
