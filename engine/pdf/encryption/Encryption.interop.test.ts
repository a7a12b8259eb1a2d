import { readFileSync } from 'node:fs';
import { parsePdf } from '@/engine/pdf/parsePdf';
import { runCommand, setUpTemporaryDirectory } from '@/testing/commands';
import { createTextPdf, serializeToBytes } from '@/testing/pdfFixtures';

const directory = setUpTemporaryDirectory();

describe.each([
  ['RC4-40', ['40', '--print=n']],
  ['RC4-128', ['128', '--use-aes=n', '--print=none']],
  ['AES-128', ['128', '--use-aes=y', '--cleartext-metadata', '--print=none']],
  ['AES-256 revision 5', ['256', '--force-R5', '--print=none']],
  ['AES-256', ['256', '--print=none']],
])('rewriting a file that qpdf encrypted with %s', (_, keyOptions) => {
  async function rewriteEncryptedPdf(password: string) {
    const plainPath = directory.writeFile('plain.pdf', await createTextPdf());
    const inputPath = directory.getPath('input.pdf');
    const encryptionOptions = ['--allow-weak-crypto', '--encrypt', 'usér', 'owner', ...keyOptions, '--'];
    await runCommand('qpdf', [...encryptionOptions, plainPath, inputPath]);
    const output = await serializeToBytes(await parsePdf(new Uint8Array(readFileSync(inputPath)), password));
    return { inputPath, outputPath: directory.writeFile('output.pdf', output) };
  }

  it.each(['usér', 'owner'])('gives poppler the text when opened with the %s password', async (password) => {
    const { outputPath } = await rewriteEncryptedPdf(password);
    expect((await runCommand('pdftotext', ['-opw', 'owner', outputPath, '-'])).stdout).toContain('Page 1');
  });

  it('keeps the owner password and the permissions', async () => {
    const { inputPath, outputPath } = await rewriteEncryptedPdf('usér');
    const showEncryption = (filePath: string) =>
      runCommand('qpdf', ['--show-encryption', '--password=owner', filePath]);
    expect(await showEncryption(outputPath)).toEqual({ ...(await showEncryption(inputPath)), exitCode: 0 });
  });
});
