import { readFileSync } from 'node:fs';
import { createBookPdf } from '@/testing/bookFixture';
import { runCommand, setUpTemporaryDirectory } from '@/testing/commands';
import { applyEdits, createDeleteEdit, extractPages, mergePdfs, protectPdf } from '@/testing/pageOperations';

const directory = setUpTemporaryDirectory();

describe('the output of page operations', () => {
  it.each<[string, (input: Uint8Array) => Promise<Uint8Array>]>([
    ['a deletion', (input) => applyEdits(input, [createDeleteEdit(1)])],
    ['an extraction', (input) => extractPages(input, [2, 0])],
    ['a merge', (input) => mergePdfs([input, input])],
  ])('passes the checks of qpdf after %s', async (_, transformPdf) => {
    const outputPath = directory.writeFile('out.pdf', await transformPdf(await createBookPdf(3)));
    expect(await runCommand('qpdf', ['--check', outputPath])).toMatchObject({ exitCode: 0, stderr: '' });
  });

  it.each(['pässwörd', '密码パスワード', 'long'.repeat(30)])(
    'opens in qpdf with the password "%s"',
    async (password) => {
      const outputPath = directory.writeFile('out.pdf', await protectPdf(await createBookPdf(1), password));
      const { stdout } = await runCommand('qpdf', ['--check', `--password=${password}`, outputPath]);
      expect(stdout).toContain('stream encryption method: AESv3');
    },
  );

  it('keeps an unknown owner password and the permissions', async () => {
    const paths = [directory.writeFile('plain.pdf', await createBookPdf(2)), directory.getPath('locked.pdf')];
    await runCommand('qpdf', ['--encrypt', 'user', 'owner', '128', '--use-aes=y', '--print=none', '--', ...paths]);
    const output = await extractPages(new Uint8Array(readFileSync(paths[1])), [1], { password: 'user' });
    const outputPath = directory.writeFile('out.pdf', output);
    const { stdout } = await runCommand('qpdf', ['--show-encryption', '--password=owner', outputPath]);
    expect(stdout).toContain('Supplied password is owner password');
    expect(stdout).toContain('print high resolution: not allowed');
  });
});
