import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '@/scripts/paths';
import { runCommand } from '@/testing/commands';

const HERMES_MAGIC = 'c61fbc03c103191f';
const MAX_SHIPPED_BYTES = 60_000_000;
const EXPORT_TIMEOUT_MS = 30 * 60_000;

const outputDirectory = mkdtempSync(path.join(PROJECT_DIRECTORY, 'dist', 'native-'));
const readOutput = (relativePath: string) => readFileSync(path.join(outputDirectory, relativePath));

beforeAll(async () => {
  const args = ['expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', outputDirectory];
  const { exitCode, stderr } = await runCommand('npx', args, { NODE_ENV: 'production' });
  if (exitCode !== 0) throw new Error(`expo export failed: ${stderr}`);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  const readMetadata = () => JSON.parse(readOutput('metadata.json').toString()).fileMetadata[platform];

  it('is Hermes bytecode', () => {
    expect(readOutput(readMetadata().bundle).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  it('has the phone services and nothing from development, the desktop or the engine', () => {
    const { sources } = JSON.parse(readOutput(`${readMetadata().bundle}.map`).toString());
    const projectSources = sources.filter((source: string) => !source.includes('node_modules')).join('\n');
    expect(projectSources).toContain('platform/phone/phoneServices.ts');
    expect(projectSources).not.toMatch(/^\/?(dev|testing|cli|engine|platform\/desktop)\//m);
  });

  it('is under 60 MB with its assets', () => {
    const { bundle, assets } = readMetadata();
    const sizes = [bundle, ...assets.map((asset) => asset.path)].map(
      (file) => statSync(path.join(outputDirectory, file)).size,
    );
    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(MAX_SHIPPED_BYTES);
  });
});
