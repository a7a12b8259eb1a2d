import { getPresetSettings } from '@/domain/compress/settings';
import { encodeFlate } from '@/engine/codecs/flate';
import { parsePdf } from '@/engine/pdf/parsePdf';
import { addImage, compressBytes, createImagePdf, createPhotoPdf, listImages } from '@/testing/compressFixtures';
import { installedAssets } from '@/testing/memoryHost';
import { drawPhoto } from '@/testing/photoFixtures';
import { createTestContext } from '@/testing/testEngine';
import { listImageJobs } from './imageJobs';
import { getImageSettings } from './imageSettings';
import { compressImageTask } from './imageTasks';
import type { ImageInput } from './imageTaskTypes';
import { compressImage } from './runImageTasks';

/** A 1-bit page of 8 x 8 inches at 1,200 DPI: 92 megapixels. */
function createFinePage() {
  const [length, rowLength] = [9600, 1200];
  const marks = drawPhoto({ width: rowLength, height: 40 }, { channelCount: 1 });
  const bits = new Uint8Array(length * rowLength).fill(0xff);
  bits.set(marks.data.map((value) => (value > 128 ? 0xff : 0)));
  const entries = { Width: length, Height: length, BitsPerComponent: 1, Filter: 'FlateDecode' };
  return createImagePdf((context) => addImage(context, marks, entries, encodeFlate(bits, 1)), { pageLength: 576 });
}

async function captureFirstTask(bytes: Uint8Array) {
  const { pool } = createTestContext();
  const runTask = jest.spyOn(pool, 'runTask').mockResolvedValue(undefined);
  const [job] = listImageJobs((await parsePdf(bytes)).document, new Map());
  await compressImage(pool, job, null);
  const [, createInput, { memoryBytes }] = runTask.mock.calls[0];
  return { job, input: createInput() as ImageInput, memoryBytes };
}

describe('memory', () => {
  it('sends a worker only the bytes of its own image', async () => {
    const { job, input } = await captureFirstTask(await createPhotoPdf(2));
    expect(input.image.source.data.buffer.byteLength).toBe(job.sourceBytes);
  });

  it('reserves at least the decoded size of an image from the budget', async () => {
    const { memoryBytes } = await captureFirstTask(await createFinePage());
    expect(memoryBytes).toBeGreaterThan(9600 * 1200);
  });

  it('reduces a 1,200 DPI page to 300 DPI', async () => {
    const { output } = await compressBytes(await createFinePage());
    expect(await listImages(output)).toMatchObject([{ width: 2400, height: 2400, bitsPerComponent: 1 }]);
  });
});

describe('a retained image', () => {
  /** The second task has no image data, so only the decoded image of the first can give it an encoding. */
  async function compressTwice(firstKey: string, secondKey: string) {
    const placement = { drawnSize: { width: 144, height: 144 }, solePageSize: null, visibleRegion: null };
    const input = { ...(await captureFirstTask(await createPhotoPdf())).input, placement };
    const settings = getImageSettings(getPresetSettings('standard'));
    await compressImageTask.run({ ...input, settings, retentionKey: firstKey }, installedAssets);
    const image = { ...input.image, source: { ...input.image.source, data: new Uint8Array() } };
    return compressImageTask.run({ ...input, image, settings, retentionKey: secondKey }, installedAssets);
  }

  it('is not decoded again for a task with the same key', async () => {
    expect((await compressTwice('1/0', '1/0')).image).not.toBeNull();
  });

  it('is not used for a task with another key', async () => {
    expect((await compressTwice('2/0', '3/0')).image).toBeNull();
  });
});
