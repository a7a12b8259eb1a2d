import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { CLI_PATH, runCli, setUpTemporaryDirectory } from '@/testing/commands';
import { createPhotoPdf } from '@/testing/compressFixtures';
import { createIncompressiblePdf } from '@/testing/incompressiblePdf';
import { addSignatureField, createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';

const DAMAGED_PDF = '%PDF-1.7 truncated';

const directory = setUpTemporaryDirectory();
const readOutputTexts = (filePath: string) => readPageTexts(new Uint8Array(readFileSync(filePath)));

function writeFiles(files: Record<string, Uint8Array | string>) {
  for (const [name, contents] of Object.entries(files)) {
    mkdirSync(path.dirname(directory.getPath(name)), { recursive: true });
    directory.writeFile(name, contents);
  }
}

async function runBatch(...args: string[]) {
  const { exitCode, stdout } = await runCli(['compress', ...args, '--json']);
  const { items } = JSON.parse(stdout);
  return { exitCode, items, statuses: items.map((item) => item.status) };
}

describe('compress with several inputs', () => {
  it('compresses 12 PDFs, skips a JPG with the reason and prints the totals', async () => {
    const input = await createPhotoPdf();
    for (let number = 1; number <= 12; number++) directory.writeFile(`${number}.pdf`, input);
    directory.writeFile('Cover.jpg', 'JFIF');
    expect(await runCli(['compress', directory.path])).toEqual({
      exitCode: 0,
      stdout: expect.stringMatching(/^(.*-compressed\.pdf\n){12}12 done, 1 skipped, 0 failed\. .* \(-[\d.]+%\)\n$/),
      stderr: expect.stringMatching(/^skipped: .*Cover\.jpg: not a PDF/),
    });
  });

  it('gives equal names from two directories their own outputs, even with --overwrite', async () => {
    const labels = ['a', 'b'].flatMap((name) => [1, 2, 3, 4, 5, 10].map((number) => `${name}/${number}`));
    for (const label of labels) writeFiles({ [`${label}.pdf`]: await createTextPdf(1, label) });
    const [first, second, outputDirectory] = ['a', 'b', 'out'].map(directory.getPath);
    const { items } = await runBatch(first, second, '--output-directory', outputDirectory, '--overwrite');
    const texts = [];
    for (const { outputUri } of items) texts.push(...(await readOutputTexts(outputUri)));
    expect(texts).toEqual(labels.map((label) => `${label} 1`));
  });

  it('never replaces one of its own inputs', async () => {
    writeFiles({ 'a.pdf': await createTextPdf(1, 'First'), 'a-compressed.pdf': await createTextPdf(1, 'Second') });
    await runBatch(directory.path, '--overwrite');
    expect(await readOutputTexts(directory.getPath('a-compressed.pdf'))).toEqual(['Second 1']);
  });

  it('continues after a damaged or missing file, writes nothing for it and exits 1', async () => {
    writeFiles({ 'a.pdf': DAMAGED_PDF, 'b.pdf': await createTextPdf() });
    const outcome = await runBatch(directory.getPath('missing.pdf'), directory.path);
    expect(outcome).toMatchObject({ exitCode: 1, statuses: ['failed', 'failed', 'done'] });
    expect(readdirSync(directory.path).sort()).toEqual(['a.pdf', 'b-compressed.pdf', 'b.pdf']);
  });

  it('skips protected and signed files and exits 0', async () => {
    const input = await createTextPdf();
    writeFiles({ 'a.pdf': await encryptPdf(input, 'abcd'), 'b.pdf': await addSignatureField(input) });
    expect(await runBatch(directory.path)).toMatchObject({ exitCode: 0, statuses: ['skipped', 'skipped'] });
  });

  it('marks a missed target and exits 3', async () => {
    writeFiles({ 'a.pdf': await createIncompressiblePdf(), 'b.pdf': await createTextPdf() });
    const outcome = await runBatch(directory.path, '--target-mb', '0.05');
    expect(outcome).toMatchObject({ exitCode: 3, items: [{ targetMet: false }, { targetMet: true }] });
  });

  it('ignores hidden files and subdirectories', async () => {
    writeFiles({ '._a.pdf': DAMAGED_PDF, 'nested/a.pdf': DAMAGED_PDF });
    expect((await runBatch(directory.path)).items).toEqual([]);
  });

  it('exits 2 for --output', async () => {
    const { exitCode } = await runCli(['compress', directory.path, '--output', directory.getPath('out.pdf')]);
    expect(exitCode).toBe(2);
  });

  it('keeps only complete outputs after an interrupt', async () => {
    const inputCount = 100;
    const input = await createPhotoPdf();
    for (let number = 1; number <= inputCount; number++) directory.writeFile(`${number}.pdf`, input);
    const outputDirectory = directory.getPath('out');
    const child = spawn(process.execPath, [
      CLI_PATH,
      'compress',
      directory.path,
      '--output-directory',
      outputDirectory,
    ]);
    await once(child.stdout, 'data');
    child.kill('SIGINT');
    await once(child, 'exit');
    const names = readdirSync(outputDirectory);
    expect(names).toContain('1-compressed.pdf');
    expect(names.length).toBeLessThan(inputCount);
    for (const name of names) expect(await readOutputTexts(path.join(outputDirectory, name))).toHaveLength(1);
  });
});
