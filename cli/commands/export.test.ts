import { readFileSync, readdirSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { runCli, setUpTemporaryDirectory } from '@/testing/commands';
import { createTextPdf } from '@/testing/pdfFixtures';

describe('export', () => {
  const directory = setUpTemporaryDirectory();

  async function runExport(...args: string[]) {
    return runCli(['export', directory.writeFile('a.pdf', await createTextPdf(2)), '--dpi', '36', ...args]);
  }

  it('writes one image for each page beside the input', async () => {
    await runExport('--format', 'png');
    expect(readdirSync(directory.path).sort()).toEqual(['a-page-1.png', 'a-page-2.png', 'a.pdf']);
  });

  it('keeps an existing file of the same name', async () => {
    const existingPath = directory.writeFile('a.txt', 'mine');
    await runExport('--format', 'txt', '--pages', '2');
    expect([existingPath, directory.getPath('a (2).txt')].map((filePath) => readFileSync(filePath, 'utf8'))).toEqual([
      'mine',
      'Page 2\n',
    ]);
  });

  it('writes an archive to an output that ends in .zip', async () => {
    await runExport('--format', 'jpg', '--output', directory.getPath('pages.zip'));
    expect(Object.keys(unzipSync(readFileSync(directory.getPath('pages.zip'))))).toHaveLength(2);
  });

  it('refuses to write several images to one image file', async () => {
    const { exitCode } = await runExport('--format', 'jpg', '--output', directory.getPath('page.jpg'));
    expect([exitCode, readdirSync(directory.path)]).toEqual([2, ['a.pdf']]);
  });
});
