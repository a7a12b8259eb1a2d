import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { CLI_PATH, runCli, setUpTemporaryDirectory } from '@/testing/commands';
import { createIncompressiblePdf } from '@/testing/incompressiblePdf';
import { MINIMAL_PDF, addSignatureField, createTextPdf } from '@/testing/pdfFixtures';

const directory = setUpTemporaryDirectory();
const listNames = () => readdirSync(directory.path).sort();
const readText = (name: string) => readFileSync(directory.getPath(name), 'latin1');
const runCompress = (input: Uint8Array | string, ...args: string[]) =>
  runCli(['compress', directory.writeFile('in.pdf', input), ...args]);

describe('compress', () => {
  it('writes beside the input under a name that is not taken', async () => {
    directory.writeFile('in-compressed.pdf', 'earlier');
    await runCompress(MINIMAL_PDF);
    expect(listNames()).toEqual(['in-compressed (2).pdf', 'in-compressed.pdf', 'in.pdf']);
  });

  it('keeps an existing output file and exits 1', async () => {
    const { exitCode } = await runCompress(MINIMAL_PDF, '--output', directory.writeFile('out.pdf', 'earlier'));
    expect([exitCode, readText('out.pdf')]).toEqual([1, 'earlier']);
  });

  it('replaces an existing output file with --overwrite', async () => {
    await runCompress(MINIMAL_PDF, '--output', directory.writeFile('out.pdf', 'earlier'), '--overwrite');
    expect(readText('out.pdf')).toMatch(/^%PDF-/);
  });

  it('writes the smallest result and exits 3 when the target is unreachable', async () => {
    const { exitCode, stdout } = await runCompress(await createIncompressiblePdf(), '--target-mb', '0.05', '--json');
    const outputBytes = statSync(directory.getPath('in-compressed.pdf')).size;
    expect({ exitCode, ...JSON.parse(stdout) }).toMatchObject({ exitCode: 3, targetMet: false, outputBytes });
  });

  it('never replaces a file by a result that misses its target', async () => {
    const outputPath = directory.writeFile('out.pdf', 'earlier');
    await runCompress(await createIncompressiblePdf(), '--target-mb', '0.05', '--output', outputPath, '--overwrite');
    expect([readText('out.pdf'), listNames()]).toEqual(['earlier', ['in.pdf', 'out (2).pdf', 'out.pdf']]);
  });

  it('reports a damaged input in one line and leaves no partial file', async () => {
    const outcome = await runCompress('%PDF-1.7 truncated');
    expect(outcome).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringMatching(/^error: .*\n$/) });
    expect(listNames()).toEqual(['in.pdf']);
  });

  it('refuses a signed input', async () => {
    const outcome = await runCompress(await addSignatureField(await createTextPdf()));
    expect(outcome).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--remove-signatures') });
  });

  it.each(['--dpi 5', '--preset huge', '--preset print --target-mb 5'])('exits 2 for %s', async (options) => {
    expect((await runCompress(MINIMAL_PDF, ...options.split(' '))).exitCode).toBe(2);
  });

  it('accepts a name with a leading dash after --', () => {
    directory.writeFile("-it's mine.pdf", MINIMAL_PDF);
    execFileSync(process.execPath, [CLI_PATH, 'compress', '--', "-it's mine.pdf"], { cwd: directory.path });
    expect(listNames()).toEqual(["-it's mine-compressed.pdf", "-it's mine.pdf"]);
  });
});
