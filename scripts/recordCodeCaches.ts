// A code cache holds only the functions that have run, so the caches of the compression threads are taken after a job.
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PDFDocument } from 'pdf-lib';
import { getPresetSettings } from '@/domain/compress/settings';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { createNodeEngine } from '@/engine/hosts/node/nodeThread';
import { getThreadScriptPaths, type ThreadRole } from '@/engine/hosts/node/threadScripts';
import { CLI_DIRECTORY, PROJECT_DIRECTORY } from './paths';

const PHOTO_SIZE = { width: 200, height: 200 };
const DRAWN_SIZE = { width: 72, height: 72 };

async function createSamplePdf(): Promise<Uint8Array> {
  const data = Uint8Array.from({ length: PHOTO_SIZE.width * PHOTO_SIZE.height * 3 }, (_, index) => index % 251);
  const jpeg = encodeJpeg({ ...PHOTO_SIZE, channelCount: 3, data }, { quality: 95 });
  const document = await PDFDocument.create();
  const page = document.addPage();
  page.drawText('Sample');
  page.drawImage(await document.embedJpg(jpeg), DRAWN_SIZE);
  page.drawImage(await document.embedPng(readFileSync(path.join(PROJECT_DIRECTORY, 'assets/icon.png'))), DRAWN_SIZE);
  return document.save();
}

/** Keeps the largest of the caches that the threads of `role` report. */
function listenForCaches(role: ThreadRole): BroadcastChannel {
  const { codeCache } = getThreadScriptPaths({ moduleName: 'compress', role, buildDirectory: CLI_DIRECTORY });
  const channel = new BroadcastChannel(codeCache);
  channel.onmessage = ({ data }: MessageEvent<Uint8Array>) => {
    if (data.length > statSync(codeCache).size) writeFileSync(codeCache, data);
  };
  return channel;
}

/** The build directory must have codeCacheWorker.ts as its script worker. */
export async function recordCodeCaches(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'slimleaf-build-'));
  const [uri, outputUri] = ['input.pdf', 'output.pdf'].map((name) => path.join(directory, name));
  const channels = [listenForCaches('operations'), listenForCaches('tasks')];
  const engine = createNodeEngine(CLI_DIRECTORY);
  try {
    writeFileSync(uri, await createSamplePdf());
    const request = { source: { uri }, outputUri, settings: getPresetSettings('standard'), removeSignatures: false };
    await engine.run('compress.compressPdf', request);
    // The messages of a second job make the threads report what the first one compiled.
    await engine.run('compress.compressPdf', request);
  } finally {
    engine.stopThreads();
    channels.forEach((channel) => channel.close());
    rmSync(directory, { recursive: true });
  }
}
