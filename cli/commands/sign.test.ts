import { readFileSync, readdirSync } from 'node:fs';
import { encodePng } from '@/engine/codecs/png/encodePng';
import { TEST_PASSPHRASE, createCertificateFile } from '@/testing/certificateFixtures';
import { runCli, setUpTemporaryDirectory } from '@/testing/commands';
import { createTextPdf } from '@/testing/pdfFixtures';
import { readPageTexts, renderPdfPage } from '@/testing/pdfInspection';
import { findInkBounds, verifyBytes } from '@/testing/signingFixtures';
import { AUTHORITY_NAME } from '@/testing/timestampServer';
import { setUpTimestampServers } from '@/testing/timestampServerSetup';

const directory = setUpTemporaryDirectory();
const startServer = setUpTimestampServers();

async function runSign(args: string[], env?: Record<string, string>) {
  return runCli(['sign', directory.writeFile('contract.pdf', await createTextPdf(2)), ...args], env);
}

function readOutput() {
  return new Uint8Array(readFileSync(directory.getPath('contract-signed.pdf')));
}

describe('sign', () => {
  it('prints the signature application with --json', async () => {
    const { stdout } = await runSign(['--text', 'Ada Moor', '--page', '1', '--no-timestamp', '--json']);

    expect(JSON.parse(stdout)).toMatchObject({ page: 1, timeVerified: false, tsaTokenBase64: null });
  });

  it('draws an image in the rectangle', async () => {
    const png = encodePng({ width: 1, height: 1, channelCount: 3, data: Uint8Array.of(0, 0, 255) });

    await runSign(['--image', directory.writeFile('signature.png', png), '--rect', '10,20,50,50', '--no-timestamp']);

    expect(findInkBounds(await renderPdfPage(readOutput(), { pageIndex: 1 }))).toEqual({
      x: 10,
      y: 20,
      width: 50,
      height: 50,
    });
  });

  it('signs with a certificate alone', async () => {
    const certificatePath = directory.writeFile('ada.p12', await createCertificateFile());

    await runSign(['--certificate', certificatePath, '--no-timestamp'], { SLIMLEAF_PASSPHRASE: TEST_PASSPHRASE });

    expect(await verifyBytes(readOutput())).toMatchObject([{ signerName: 'Ada Moor', integrity: 'unchanged' }]);
  });

  it('names SLIMLEAF_PASSPHRASE when the certificate needs it', async () => {
    const certificatePath = directory.writeFile('ada.p12', await createCertificateFile());

    const result = await runSign(['--certificate', certificatePath, '--no-timestamp']);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('SLIMLEAF_PASSPHRASE') });
  });

  it('writes a proof file for a verified time without a certificate', async () => {
    const { stdout } = await runSign(['--text', 'Ada Moor', '--timestamp-url', (await startServer()).url]);

    expect(stdout).toContain(`time verified by ${AUTHORITY_NAME}`);
    expect(readdirSync(directory.path)).toEqual(['contract-signed.pdf', 'contract-signed.tsr', 'contract.pdf']);
  });

  it('keeps an existing proof file with --overwrite', async () => {
    const proofPath = directory.writeFile('contract-signed.tsr', 'earlier proof');

    await runSign(['--text', 'Ada Moor', '--overwrite', '--timestamp-url', (await startServer()).url]);

    expect(readFileSync(proofPath, 'utf8')).toBe('earlier proof');
    expect(readdirSync(directory.path)).toContain('contract-signed (2).tsr');
  });

  it('warns and still signs when the time server fails', async () => {
    const { url } = await startServer(async () => Uint8Array.of(0));

    const result = await runSign(['--text', 'Ada Moor', '--timestamp-url', url]);

    expect(result).toMatchObject({ exitCode: 0, stderr: expect.stringContaining('time not verified') });
    expect((await readPageTexts(readOutput()))[1]).toContain('Ada Moor');
  });

  it('is a usage error without a signature', async () => {
    expect((await runSign(['--no-timestamp'])).exitCode).toBe(2);
  });
});
