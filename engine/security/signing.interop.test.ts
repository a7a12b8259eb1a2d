import { readFileSync } from 'node:fs';
import { parsePdf } from '@/engine/pdf/parsePdf';
import { getBytes, getDictionary } from '@/engine/pdf/objects';
import { listSignedFields } from '@/engine/pdf/signatures';
import { TEST_PASSPHRASE, createCertificateFile } from '@/testing/certificateFixtures';
import { runCommand, setUpTemporaryDirectory } from '@/testing/commands';
import { MemoryHost } from '@/testing/memoryHost';
import { createOpensslAuthority, exportOpensslPkcs12, runOpenssl } from '@/testing/openssl';
import { createTextPdf } from '@/testing/pdfFixtures';
import { signBytes } from '@/testing/signingFixtures';
import { createTestEngine } from '@/testing/testEngine';
import { setUpTimestampServers } from '@/testing/timestampServerSetup';
import { openCredential } from './pki/credential';
import { decodeSignedData } from './pki/signedData';

const directory = setUpTemporaryDirectory();
const startServer = setUpTimestampServers();

const P256 = 'ec -pkeyopt ec_paramgen_curve:P-256';
const P384 = 'ec -pkeyopt ec_paramgen_curve:P-384';
const AES = '-keypbe AES-256-CBC';
const COVERS_FILE = ['Total document signed', 'Signature is Valid'];
const COVERS_REVISION = ['Not total document signed', 'Signature is Valid'];

/** `-nocert` keeps pdfsig from fetching issuers and revocation data. */
async function runPdfsig(bytes: Uint8Array, ...args: string[]) {
  const { stdout } = await runCommand('pdfsig', ['-nocert', ...args, directory.writeFile('signed.pdf', bytes)]);
  return stdout.match(/(Not total|Total) document signed|(?<=Signature Validation: )[^.]+/g);
}

describe('certificate files from OpenSSL', () => {
  it.each([
    ['rsa:2048', AES],
    ['rsa:2048', '-legacy'],
    [P256, '-legacy -certpbe PBE-SHA1-3DES'],
    [P256, '-legacy -certpbe PBE-SHA1-RC2-128 -keypbe PBE-SHA1-2DES'],
    [P384, '-keypbe AES-128-CBC -macalg sha512'],
    ['ec -pkeyopt ec_paramgen_curve:P-521', '-nomac'],
  ])('with key %s and options %s make a signature that pdfsig accepts', async (keyOptions, exportOptions) => {
    const certificateFile = await exportOpensslPkcs12(directory, keyOptions, exportOptions);

    const { bytes } = await signBytes(await createTextPdf(), { certificateFile });

    expect(await runPdfsig(bytes)).toEqual(COVERS_FILE);
  });

  it.each([AES, '-legacy'])('open with a non-ASCII passphrase and options %s', async (exportOptions) => {
    const file = await exportOpensslPkcs12(directory, P256, exportOptions, 'pässwörd 密码');

    await expect(openCredential(file, 'pässwörd 密码')).resolves.toMatchObject({ isKeyEncrypted: true });
  });

  it.each(['-legacy', '-nomac', '-legacy -nomac'])(
    'reject a wrong passphrase with options %s',
    async (exportOptions) => {
      const file = await exportOpensslPkcs12(directory, P256, exportOptions);

      await expect(openCredential(file, 'wrong')).rejects.toMatchObject({ code: 'wrongPassphrase' });
    },
  );

  it.each([
    ['ed25519', AES],
    ['ec -pkeyopt ec_paramgen_curve:secp256k1', AES],
    [P256, '-keypbe CAMELLIA-256-CBC -nomac'],
    [P256, '-legacy -keypbe PBE-SHA1-RC4-128'],
    [P256, '-macalg sha3-256'],
  ])('with key %s and options %s are unsupported, not a wrong passphrase', async (keyOptions, exportOptions) => {
    const file = await exportOpensslPkcs12(directory, keyOptions, exportOptions);

    await expect(openCredential(file, TEST_PASSPHRASE)).rejects.toMatchObject({ code: 'unsupportedCertificate' });
  });

  it('are reported when their key is not encrypted', async () => {
    const file = await exportOpensslPkcs12(directory, P256, '-keypbe NONE');

    await expect(openCredential(file, TEST_PASSPHRASE)).resolves.toMatchObject({ isKeyEncrypted: false });
  });
});

describe('pdfsig', () => {
  it.each([
    '--object-streams=generate --linearize',
    '--allow-weak-crypto --encrypt user owner 40 --',
    '--object-streams=generate --encrypt user owner 128 --use-aes=y --',
    '--object-streams=generate --encrypt user owner 256 --',
  ])('accepts two signers of a file written by qpdf %s', async (options) => {
    const inputPath = directory.getPath('input.pdf');
    await runCommand('qpdf', [
      ...options.split(' '),
      directory.writeFile('plain.pdf', await createTextPdf()),
      inputPath,
    ]);
    const request = { certificateFile: await createCertificateFile(), password: 'user' };

    const first = await signBytes(readFileSync(inputPath), request);
    const second = await signBytes(first.bytes, request);

    expect(await runPdfsig(second.bytes, '-upw', 'user')).toEqual([...COVERS_REVISION, ...COVERS_FILE]);
  });

  it('accepts a certificate signature after a drawn one is added', async () => {
    const first = await signBytes(await createTextPdf(), { certificateFile: await createCertificateFile() });

    expect(await runPdfsig((await signBytes(first.bytes)).bytes)).toEqual(COVERS_REVISION);
  });
});

describe('a time server run by openssl ts', () => {
  async function signWithAuthority(certificateFile?: Uint8Array, keyOptions?: string) {
    const { certificatePath, createResponse } = await createOpensslAuthority(directory, keyOptions);
    const { url } = await startServer(createResponse);
    return { certificatePath, ...(await signBytes(await createTextPdf(), { certificateFile, serverUrl: url })) };
  }

  it.each(['rsa:2048', P384])('with key %s gives a proof file that openssl ts verifies', async (keyOptions) => {
    const { certificatePath, bytes, application } = await signWithAuthority(undefined, keyOptions);
    const host = new MemoryHost();

    await createTestEngine(host).run('security.writeTimestampProof', {
      tokenBase64: application.tsaTokenBase64!,
      outputUri: 'proof',
    });

    const fileArgs = [
      '-data',
      directory.writeFile('signed.pdf', bytes),
      '-in',
      directory.writeFile('proof.tsr', await host.readFile('proof')),
    ];
    expect(await runOpenssl('ts', '-verify', '-CAfile', certificatePath, ...fileArgs)).toContain('Verification: OK');
  });

  it('gives an embedded token that covers the signature value', async () => {
    const { certificatePath, bytes } = await signWithAuthority(await createCertificateFile());

    const [field] = listSignedFields((await parsePdf(bytes)).document);
    const [{ signature, unsignedAttrs }] = decodeSignedData(
      getBytes(getDictionary(field, 'V'), 'Contents')!,
    ).signerInfos;
    const tokenPath = directory.writeFile('token.der', new Uint8Array(unsignedAttrs!.attributes[0].values[0].toBER()));
    const fileArgs = [
      '-data',
      directory.writeFile('value.bin', signature.valueBlock.valueHexView),
      '-token_in',
      '-in',
      tokenPath,
    ];
    expect(await runOpenssl('ts', '-verify', '-CAfile', certificatePath, ...fileArgs)).toContain('Verification: OK');
  });

  it('gives an embedded token that leaves the signature valid in pdfsig', async () => {
    const { bytes } = await signWithAuthority(await createCertificateFile());

    expect(await runPdfsig(bytes)).toEqual(COVERS_FILE);
  });
});
