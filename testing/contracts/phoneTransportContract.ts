// What the app expects of the engine page, in either phone's browser engine.
import { createGuidePdf } from '@/dev/samples/sampleDocuments';
import { getPresetSettings, getTargetSettings, type CompressionSettings } from '@/domain/compress/settings';
import type { BrowserName } from '@/testing/enginePage/pageHosts';
import { PhoneEngine } from '@/testing/enginePage/PhoneEngine';
import { readPageTexts } from '@/testing/pdfInspection';

const SILENT_WORKER_SCRIPT = 'window.Worker = class { postMessage() {} terminate() {} };';

export function testPhoneTransportContract(browserName: BrowserName) {
  let input: Uint8Array;
  let engine: PhoneEngine;

  function createRequest(settings: CompressionSettings = getPresetSettings('standard')) {
    return {
      source: { uri: engine.addFile(input) },
      outputUri: engine.createOutputUri(),
      settings,
      removeSignatures: false,
    };
  }

  beforeAll(async () => {
    input = await createGuidePdf({ pageCount: 3, dpi: 200, noiseAmplitude: 24 });
  });
  afterEach(() => engine.close());

  it('compresses a file of several chunks to a target of several chunks', async () => {
    engine = new PhoneEngine(browserName);
    const request = createRequest(getTargetSettings(2));
    await engine.run('compress.compressPdf', request);
    const output = engine.readFile(request.outputUri);
    expect(output.length).toBeGreaterThan(1_800_000);
    expect(output.length).toBeLessThanOrEqual(2_000_000);
    expect(await readPageTexts(output)).toEqual(await readPageTexts(input));
  });

  it('leaves no output when a job is cancelled on its first progress event', async () => {
    engine = new PhoneEngine(browserName);
    const [request, controller] = [createRequest(), new AbortController()];
    const job = engine.run('compress.compressPdf', request, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await expect(job).rejects.toMatchObject({ code: 'cancelled' });
    expect(await engine.fileStore.getInfo(request.outputUri)).toBeNull();
  });

  it('finishes a job on a new page after the process dies once', async () => {
    engine = new PhoneEngine(browserName);
    const job = engine.run('compress.compressPdf', createRequest(), { onProgress: () => firstPage?.close() });
    const firstPage = engine.page;
    expect((await job).outputBytes).toBeLessThan(input.length);
    expect(engine.page).not.toBe(firstPage);
  });

  it('reports a lack of memory when the process dies twice', async () => {
    engine = new PhoneEngine(browserName);
    const job = engine.run('compress.compressPdf', createRequest(), { onProgress: () => engine.page?.close() });
    await expect(job).rejects.toMatchObject({ code: 'outOfMemory' });
  });

  it("runs on the page's own thread when a Worker misses its handshake", async () => {
    engine = new PhoneEngine(browserName, SILENT_WORKER_SCRIPT);
    expect((await engine.run('compress.compressPdf', createRequest())).outputBytes).toBeLessThan(input.length);
  });

  it('explains that WebAssembly is unavailable', async () => {
    engine = new PhoneEngine(browserName, 'delete window.WebAssembly;');
    await expect(engine.run('view.inspectPdf', createRequest())).rejects.toMatchObject({
      code: 'webAssemblyUnavailable',
    });
  });

  it('refuses to write over a stored document', async () => {
    engine = new PhoneEngine(browserName);
    const { source } = createRequest();
    const render = engine.run('view.renderPage', { source, pageIndex: 0, widthPixels: 64, outputUri: source.uri });
    await expect(render).rejects.toMatchObject({ code: 'fileAccessDenied' });
    expect(engine.readFile(source.uri)).toHaveLength(input.length);
  });
}
