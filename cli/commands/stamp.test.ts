import { readFileSync, readdirSync } from 'node:fs';
import { runCli, setUpTemporaryDirectory } from '@/testing/commands';
import { createTextPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';

const directory = setUpTemporaryDirectory();
let inputPath: string;

beforeEach(async () => {
  inputPath = directory.writeFile('in.pdf', await createTextPdf(2));
});

const readOutputTexts = (name: string) => readPageTexts(readFileSync(directory.getPath(name)));

it('watermark stamps only the listed pages', async () => {
  await runCli(['watermark', inputPath, '--text', 'Копия', '--layout', 'centered', '--rotation', '0', '--pages', '2']);
  expect(await readOutputTexts('in-watermarked.pdf')).toEqual(['Page 1', 'Page 2\r\nКопия']);
});

it('number-pages applies the format and the start number', async () => {
  await runCli([
    'number-pages',
    inputPath,
    '--format',
    'nOfTotal',
    '--start',
    '7',
    '--font',
    'serif',
    '--background',
    '#ffee00',
  ]);
  expect(await readOutputTexts('in-numbered.pdf')).toEqual(['Page 1\r\n7 of 8', 'Page 2\r\n8 of 8']);
});

it('watermark writes nothing when the image is not an image', async () => {
  const { exitCode } = await runCli(['watermark', inputPath, '--image', inputPath]);
  expect([exitCode, readdirSync(directory.path)]).toEqual([1, ['in.pdf']]);
});

it.each([
  ['watermark', []],
  ['watermark', ['--text', ' ']],
  ['watermark', ['--text', 'A', '--image', 'logo.png']],
  ['watermark', ['--text', 'A', '--opacity', '4']],
  ['number-pages', ['--font', 'Wingdings']],
  ['number-pages', ['--background', 'reddish']],
])('%s %j is a usage error', async (command, options) => {
  expect((await runCli([command, inputPath, ...options])).exitCode).toBe(2);
});
