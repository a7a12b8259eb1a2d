import { readFileSync, statSync } from 'node:fs';
import { Client } from '@modelcontextprotocol/client';
import { StdioClientTransport } from '@modelcontextprotocol/client/stdio';
import { CLI_PATH, runCli, setUpTemporaryDirectory } from '@/testing/commands';
import { createPhotoPdf } from '@/testing/compressFixtures';
import { createIncompressiblePdf } from '@/testing/incompressiblePdf';
import { createTextPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';

const directory = setUpTemporaryDirectory();
const client = new Client({ name: 'test', version: '1.0.0' });

beforeAll(() => client.connect(new StdioClientTransport({ command: process.execPath, args: [CLI_PATH, 'mcp'] })));
afterAll(() => client.close());

function callTool(name: string, input: Uint8Array, toolArguments = {}, options = {}) {
  const inputPath = directory.writeFile('in.pdf', input);
  return client.callTool({ name, arguments: { inputPath, ...toolArguments } }, options);
}

const readOutputTexts = (result) => readPageTexts(new Uint8Array(readFileSync(result.structuredContent.outputPath)));

describe('the MCP server', () => {
  it('lists the four actions with their required arguments', async () => {
    const { tools } = await client.listTools();
    expect(Object.fromEntries(tools.map((tool) => [tool.name, tool.inputSchema.required]))).toEqual({
      compress_pdf: ['inputPath'],
      merge_pdfs: ['inputPaths'],
      delete_pages: ['inputPath', 'pages'],
      reorder_pages: ['inputPath', 'order'],
    });
  });

  it('compresses under a target size, beside the input', async () => {
    const { structuredContent } = await callTool('compress_pdf', await createPhotoPdf(), { targetMb: 0.05 });
    const outputPath = directory.getPath('in-compressed.pdf');
    expect(structuredContent).toEqual({ outputPath, sizeBytes: statSync(outputPath).size });
    expect(structuredContent.sizeBytes).toBeLessThanOrEqual(50_000);
  });

  it('reports progress to a client that asks for it', async () => {
    const onprogress = jest.fn();
    await callTool('compress_pdf', await createPhotoPdf(), {}, { onprogress });
    expect(onprogress).toHaveBeenCalledWith({ progress: expect.any(Number), total: 1 });
  });

  it('merges in the order given', async () => {
    const inputPaths = [
      directory.writeFile('b.pdf', await createTextPdf(1, 'B')),
      directory.writeFile('a.pdf', await createTextPdf(1, 'A')),
    ];
    const result = await client.callTool({ name: 'merge_pdfs', arguments: { inputPaths } });
    expect(await readOutputTexts(result)).toEqual(['B 1', 'A 1']);
  });

  it.each([
    ['delete_pages', { pages: '2-' }, ['Page 1']],
    ['reorder_pages', { order: '3-1' }, ['Page 3', 'Page 2', 'Page 1']],
  ])('runs %s', async (name, toolArguments, expectedTexts) => {
    expect(await readOutputTexts(await callTool(name, await createTextPdf(3), toolArguments))).toEqual(expectedTexts);
  });

  it('returns an error with the smallest size for an unreachable target', async () => {
    const { isError, content } = await callTool('compress_pdf', await createIncompressiblePdf(), { targetMb: 0.05 });
    expect({ isError, ...JSON.parse(content[0].text) }).toMatchObject({
      isError: true,
      code: 'targetNotMet',
      details: { smallestMegabytes: 0.11 },
    });
  });

  it('refuses to replace a file', async () => {
    const outputPath = directory.writeFile('out.pdf', 'earlier');
    const { isError } = await callTool('compress_pdf', await createTextPdf(), { outputPath });
    expect([isError, readFileSync(outputPath, 'utf8')]).toEqual([true, 'earlier']);
  });

  it.each([
    ['a relative path', { inputPath: 'in.pdf' }, 'absolute path'],
    ['a misspelt option', { target_mb: 1 }, 'target_mb'],
  ])('refuses %s', async (_title, toolArguments, expectedText) => {
    const result = await callTool('compress_pdf', await createTextPdf(), toolArguments);
    expect(result).toMatchObject({ isError: true, content: [{ text: expect.stringContaining(expectedText) }] });
  });

  it('exits when the client closes standard input', async () => {
    expect(await runCli(['mcp'])).toEqual({ exitCode: 0, stdout: '', stderr: '' });
  });
});
