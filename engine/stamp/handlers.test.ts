import { toByteArray } from 'base64-js';
import type { Edit } from '@/domain/pages/edits';
import type { RenderStampRequest } from '@/domain/stamp/operations';
import { DEFAULT_NUMBER_STYLE } from '@/domain/stamp/pageNumbers';
import { encodePng } from '@/engine/codecs/png/encodePng';
import { decodeImageFile } from '@/engine/images/files/decodeImageFile';
import { MemoryHost } from '@/testing/memoryHost';
import { applyEdits } from '@/testing/pageOperations';
import { renderPdfPage } from '@/testing/pdfInspection';
import {
  PAGE_SIZE,
  SOLID_WATERMARK,
  TEXT_BOX,
  createAnnotationEdit,
  createBlankPdf,
  createNumberEdit,
  createWatermarkEdit,
  findInkBounds,
} from '@/testing/stampFixtures';
import { createTestEngine } from '@/testing/testEngine';

const host = new MemoryHost();
const engine = createTestEngine(host);

describe('stamp.renderStamp', () => {
  it.each<[string, RenderStampRequest['stamp'], Edit]>([
    ['watermark', { type: 'watermark', watermark: SOLID_WATERMARK }, createWatermarkEdit()],
    ['page number', { type: 'number', style: DEFAULT_NUMBER_STYLE, text: '1' }, createNumberEdit()],
    [
      'text box',
      { type: 'textBox', content: TEXT_BOX },
      createAnnotationEdit({ ...TEXT_BOX, rect: { x: 0, y: 0, ...PAGE_SIZE } }),
    ],
  ])('previews a %s within two points of where it is saved', async (_, stamp, edit) => {
    const { imageUri, rect } = await engine.run('stamp.renderStamp', { stamp, size: PAGE_SIZE, pixelsPerPoint: 1 });
    const preview = findInkBounds(await decodeImageFile(toByteArray(imageUri.split(',')[1]), host));
    const saved = findInkBounds(
      await renderPdfPage(await applyEdits(await createBlankPdf(), [edit]), { widthPixels: PAGE_SIZE.width }),
    );
    const differences = [
      rect.x + preview.x - saved.x,
      rect.y + preview.y - saved.y,
      preview.width - saved.width,
      preview.height - saved.height,
    ];
    expect(Math.max(...differences.map(Math.abs))).toBeLessThanOrEqual(2);
  });
});

describe('stamp.prepareImage', () => {
  async function prepareUniformImage(width: number, value: number) {
    const imageUri = host.addFile(
      encodePng({ width, height: 4, channelCount: 4, data: new Uint8Array(width * 16).fill(value) }),
    );
    await engine.run('stamp.prepareImage', { imageUri, outputUri: 'prepared' });
    return decodeImageFile(await host.readFile('prepared'), host);
  }

  it('reduces a large image', async () => {
    expect(await prepareUniformImage(3200, 255)).toMatchObject({ width: 1600, height: 2 });
  });

  it('keeps transparency', async () => {
    expect((await prepareUniformImage(4, 128)).data[3]).toBe(128);
  });
});
