// Writes the engine page, and the compressed module bundles and assets that it loads, to generated/engine.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { buildSync, type BuildOptions } from 'esbuild';
import { getPackedFileName } from '@/domain/engineProtocol';
import type { ModuleName } from '@/domain/operations';
import { ENGINE_MODULES } from '@/engine/modules';
import { writeGeneratedFile } from './generatedFiles';
import {
  ASSET_NAMES,
  ENGINE_PAGE_DIRECTORY,
  PROJECT_DIRECTORY,
  getInstalledAssetPath,
  getPackedAssetPath,
} from './paths';

const ENGINE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'engine');

function bundleScript(input: Pick<BuildOptions, 'entryPoints' | 'stdin'>): string {
  return buildSync({
    ...input,
    absWorkingDir: PROJECT_DIRECTORY,
    bundle: true,
    write: false,
    minify: true,
    format: 'iife',
    platform: 'browser',
    target: ['safari16.4', 'chrome97'],
    // Emscripten's loaders name their own URL and Node's modules, and use neither when they are given their binary.
    define: { 'import.meta.url': '"https://localhost/"' },
    external: ['fs', 'module', 'path', 'url', 'node:*'],
    legalComments: 'none',
    logLevel: 'warning',
  }).outputFiles[0].text;
}

function bundleModule(moduleName: ModuleName): string {
  const hasTasks = ENGINE_MODULES[moduleName].importTasks !== undefined;
  const contents = `
    import { serveModule } from './hosts/web/serveModule';
    import { handlers } from './${moduleName}/handlers';
    ${hasTasks ? `import { tasks } from './${moduleName}/tasks';` : 'const tasks = [];'}
    serveModule(handlers, tasks);`;
  return bundleScript({ stdin: { contents, resolveDir: ENGINE_DIRECTORY } });
}

function createPageHtml(): string {
  const script = bundleScript({ entryPoints: ['engine/hosts/web/page.ts'] });
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval' blob:`,
    'worker-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><script>${script}</script>`;
}

/** Compressing the fonts takes seconds, so an unchanged asset is left as it is. */
function packAsset(name: string, contents: Buffer): void {
  const packedPath = getPackedAssetPath(name);
  const isCurrent = existsSync(packedPath) && gunzipSync(readFileSync(packedPath)).equals(contents);
  if (!isCurrent) writeGeneratedFile(packedPath, gzipSync(contents));
}

export function buildEnginePage(): void {
  const moduleNames = Object.keys(ENGINE_MODULES) as ModuleName[];
  const assets = new Map<string, Buffer>([
    ...moduleNames.map((name): [string, Buffer] => [`${name}.js`, Buffer.from(bundleModule(name))]),
    ...ASSET_NAMES.map((name): [string, Buffer] => [name, readFileSync(getInstalledAssetPath(name))]),
  ]);
  assets.forEach((contents, name) => packAsset(name, contents));

  const entries = [...assets.keys()].map((name) => `  '${name}': require('./${getPackedFileName(name)}'),\n`);
  const sources = {
    'assets.ts': `export const ENGINE_ASSET_MODULES: Record<string, number> = {\n${entries.join('')}};\n`,
    'page.ts': `export const ENGINE_PAGE_HTML: string = ${JSON.stringify(createPageHtml())};\n`,
  };
  Object.entries(sources).forEach(([name, source]) =>
    writeGeneratedFile(path.join(ENGINE_PAGE_DIRECTORY, name), source),
  );

  const currentNames = new Set([...[...assets.keys()].map(getPackedFileName), ...Object.keys(sources)]);
  const staleNames = readdirSync(ENGINE_PAGE_DIRECTORY).filter((name) => !currentNames.has(name));
  staleNames.forEach((name) => rmSync(path.join(ENGINE_PAGE_DIRECTORY, name)));
}
