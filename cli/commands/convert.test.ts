import { readdirSync } from 'node:fs';
import { runCli, setUpTemporaryDirectory } from '@/testing/commands';
import { createSolidPng } from '@/testing/conversionFixtures';

describe('convert', () => {
  const directory = setUpTemporaryDirectory();
  const listPdfNames = () =>
    readdirSync(directory.path)
      .filter((name) => name.endsWith('.pdf'))
      .sort();

  it('makes one PDF of several images', async () => {
    const inputPaths = ['a.png', 'b.png'].map((name) => directory.writeFile(name, createSolidPng([0, 0, 0])));
    const { stdout } = await runCli(['convert', ...inputPaths, '--json']);
    expect(JSON.parse(stdout)).toMatchObject({ outputPath: directory.getPath('a.pdf'), pageCount: 2 });
  });

  it('converts the other documents when one fails', async () => {
    const { exitCode } = await runCli([
      'convert',
      directory.writeFile('bad.xlsx', 'text'),
      directory.writeFile('good.md', 'text'),
    ]);
    expect([exitCode, listPdfNames()]).toEqual([1, ['good.pdf']]);
  });

  it('keeps the outputs of two inputs with one stem, even with --overwrite', async () => {
    await runCli(['convert', directory.writeFile('a.md', 'one'), directory.writeFile('a.txt', 'two'), '--overwrite']);
    expect(listPdfNames()).toEqual(['a (2).pdf', 'a.pdf']);
  });

  it('warns that an image beside the document was not loaded', async () => {
    directory.writeFile('logo.png', createSolidPng([0, 0, 0]));
    const { stderr } = await runCli(['convert', directory.writeFile('a.md', '![Logo](logo.png)')]);
    expect(stderr).toContain('outside the file were not loaded');
  });
});
