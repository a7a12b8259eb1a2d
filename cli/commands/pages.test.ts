import { readFileSync, readdirSync } from 'node:fs';
import { runCli, setUpTemporaryDirectory } from '@/testing/commands';
import { readPageSizes } from '@/testing/navigationInspection';
import { createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';

const directory = setUpTemporaryDirectory();
let inputPath: string;

beforeEach(async () => {
  inputPath = directory.writeFile('in.pdf', await createTextPdf(3));
});

function readOutput(name: string) {
  return new Uint8Array(readFileSync(directory.getPath(name)));
}

describe('page commands', () => {
  it.each([
    ['delete-pages', '--pages', '2-', 'in-edited.pdf', ['Page 1']],
    ['extract-pages', '--pages', '3,1', 'in-extracted.pdf', ['Page 3', 'Page 1']],
    ['reorder-pages', '--order', '3,1,2', 'in-reordered.pdf', ['Page 3', 'Page 1', 'Page 2']],
    ['split', '--every', '2', 'in-part-2.pdf', ['Page 3']],
    ['split', '--ranges', '1,2-3', 'in-part-2.pdf', ['Page 2', 'Page 3']],
  ])('%s %s %s writes %s', async (command, option, value, outputName, expectedTexts) => {
    await runCli([command, inputPath, option, value]);
    expect(await readPageTexts(readOutput(outputName))).toEqual(expectedTexts);
  });

  it('rotates every page by default', async () => {
    await runCli(['rotate-pages', inputPath]);
    expect(await readPageSizes(readOutput('in-rotated.pdf'))).toEqual(Array(3).fill({ width: 842, height: 595 }));
  });

  it('crops only the listed pages', async () => {
    await runCli(['crop-pages', inputPath, '--pages', '2', '--rect', '10,20,300,400']);
    expect((await readPageSizes(readOutput('in-cropped.pdf'))).map(({ width }) => width)).toEqual([595, 300, 595]);
  });

  it('names a page that is out of range and writes nothing', async () => {
    const result = await runCli(['delete-pages', inputPath, '--pages', '4']);
    expect(result).toMatchObject({ exitCode: 1, stderr: 'error: page 4 is out of range 1-3\n' });
    expect(readdirSync(directory.path)).toEqual(['in.pdf']);
  });

  it('treats split without a rule as a usage error', async () => {
    expect((await runCli(['split', inputPath])).exitCode).toBe(2);
  });
});

describe('merge', () => {
  it('joins the inputs in the order given', async () => {
    await runCli(['merge', directory.writeFile('cover.pdf', await createTextPdf(1, 'Cover')), inputPath]);
    expect(await readPageTexts(readOutput('cover-merged.pdf'))).toEqual(['Cover 1', 'Page 1', 'Page 2', 'Page 3']);
  });

  it('names the input that needs a password', async () => {
    const lockedPath = directory.writeFile('locked.pdf', await encryptPdf(await createTextPdf(), 'abcd'));
    expect((await runCli(['merge', inputPath, lockedPath])).stderr).toMatch(/locked\.pdf: .*SLIMLEAF_PASSWORD/);
  });
});

describe('password commands', () => {
  it('protects with SLIMLEAF_NEW_PASSWORD', async () => {
    const { stdout } = await runCli(['protect', inputPath, '--json'], { SLIMLEAF_NEW_PASSWORD: 'abcd' });
    expect(JSON.parse(stdout)).toMatchObject({ isEncrypted: true });
    expect(await readPageTexts(readOutput('in-protected.pdf'), 'abcd')).toHaveLength(3);
  });

  it('removes SLIMLEAF_PASSWORD', async () => {
    const lockedPath = directory.writeFile('tax.pdf', await encryptPdf(await createTextPdf(), 'abcd'));
    await runCli(['remove-password', lockedPath], { SLIMLEAF_PASSWORD: 'abcd' });
    expect(await readPageTexts(readOutput('tax-unlocked.pdf'))).toEqual(['Page 1']);
  });
});
