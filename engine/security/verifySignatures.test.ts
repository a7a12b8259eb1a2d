import { concatBytes, decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';
import { FakeTimestampClient } from '@/dev/fakeTimestamp';
import { createChainedCertificateFile } from '@/testing/certificateFixtures';
import { addSignatureField, createTextPdf } from '@/testing/pdfFixtures';
import { signBytes, verifyBytes } from '@/testing/signingFixtures';
import { verifyRevisions } from './verifySignatures';

async function createSignedPdf() {
  return signBytes(await createTextPdf(), { certificateFile: await createChainedCertificateFile(1) });
}

function replaceText(bytes: Uint8Array, pattern: string | RegExp, replacement: string) {
  return encodeLatin1(decodeLatin1(bytes).replace(pattern, replacement));
}

describe('verifySignatures', () => {
  it('reports the signer, the issuer and the claimed time', async () => {
    const { bytes, application } = await createSignedPdf();

    const claimedTime = application.signedAt.replace(/\.\d+Z/, '.000Z');
    expect(await verifyBytes(bytes)).toMatchObject([{ signerName: 'Ada Moor', issuerName: 'Issuer 1', claimedTime }]);
  });

  it('reports a changed signed byte as modified', async () => {
    const { bytes } = await createSignedPdf();

    expect(await verifyBytes(replaceText(bytes, '595', '596'))).toMatchObject([{ integrity: 'modified' }]);
  });

  it('reports bytes after the signed range as appended', async () => {
    const { bytes } = await createSignedPdf();

    expect(await verifyBytes(concatBytes([bytes, encodeLatin1('%more\n')]))).toMatchObject([{ integrity: 'appended' }]);
  });

  it('reports an entry inserted into the unsigned gap as modified', async () => {
    const { bytes } = await createSignedPdf();

    expect(await verifyBytes(replaceText(bytes, /0{10}>/, '>/Reason <>'))).toMatchObject([{ integrity: 'modified' }]);
  });

  it('reports a signature that it cannot decode as unchecked', async () => {
    expect(await verifyBytes(await addSignatureField(await createTextPdf()))).toMatchObject([
      { integrity: 'unchecked' },
    ]);
  });

  it('ignores an embedded token that covers another signature', async () => {
    const options = { certificateFile: await createChainedCertificateFile(1), serverUrl: 'http://localhost/' };

    const { bytes } = await signBytes(await createTextPdf(), options, { timestampClient: new FakeTimestampClient() });

    expect(await verifyBytes(bytes)).toMatchObject([{ integrity: 'unchanged', timestamp: null }]);
  });
});

describe('verifyRevisions', () => {
  it.each([
    ['unchanged', async (bytes: Uint8Array) => bytes],
    ['appended', async (bytes: Uint8Array) => (await signBytes(bytes)).bytes],
    ['modified', async (bytes: Uint8Array) => replaceText(bytes, '595', '596')],
  ])('recognises a file that is %s since its drawn signature', async (expectedIntegrity, changeBytes) => {
    const { bytes, application } = await signBytes(await createTextPdf());
    const revision = { sizeBytes: application.sizeBytes, sha256Base64: application.sha256Base64! };

    expect(await verifyRevisions(await changeBytes(bytes), [revision])).toEqual([expectedIntegrity]);
  });
});
