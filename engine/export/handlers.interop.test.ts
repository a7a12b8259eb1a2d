import { strFromU8, unzipSync } from 'fflate';
import type { ExportFormat } from '@/domain/export/formats';
import { decodeImageFile } from '@/engine/images/files/decodeImageFile';
import { convertFiles } from '@/testing/conversion';
import { createSolidPng } from '@/testing/conversionFixtures';
import { PhoneEngine } from '@/testing/enginePage/PhoneEngine';
import { EXPORT_DEFAULTS } from '@/testing/exporting';
import { installedAssets } from '@/testing/memoryHost';

describe('export through the phone transport in WebKit', () => {
  const engine = new PhoneEngine('webkit');
  afterAll(() => engine.close());

  async function exportSample(format: ExportFormat) {
    const image = Buffer.from(createSolidPng([255, 0, 0])).toString('base64');
    const { bytes } = await convertFiles({ 'a.html': `<p>Some text.<p><img src="data:image/png;base64,${image}">` });
    const request = {
      ...EXPORT_DEFAULTS,
      format,
      source: { uri: engine.addFile(bytes) },
      outputDirectoryUri: engine.createOutputUri(),
    };
    return engine.readFile((await engine.run('export.exportPdf', request)).files[0].uri);
  }

  it.each(['txt', 'md'] as const)('writes %s', async (format) => {
    expect(strFromU8(await exportSample(format))).toBe('Some text.\n');
  });

  it('writes a Word document', async () => {
    expect(strFromU8(unzipSync(await exportSample('docx'))['word/document.xml'])).toContain('Some text.');
  });

  it.each([
    ['jpg', 1240],
    ['png', 1240],
    ['images', 40],
  ] as const)('writes %s at a width of %i pixels', async (format, width) => {
    expect(await decodeImageFile(await exportSample(format), installedAssets)).toHaveProperty('width', width);
  });
});
