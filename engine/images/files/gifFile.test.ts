import { GifWriter } from 'omggif';
import { installedAssets } from '@/testing/memoryHost';
import { decodeImageFile } from './decodeImageFile';

describe('GIF files', () => {
  it('decodes the first frame with its transparent colour', async () => {
    const bytes = new Uint8Array(200);
    const writer = new GifWriter(bytes, 2, 1, { palette: [0xff0000, 0x0000ff] });
    writer.addFrame(0, 0, 2, 1, [0, 1], { transparent: 1 });
    writer.addFrame(0, 0, 2, 1, [1, 1]);
    const { data } = await decodeImageFile(bytes.subarray(0, writer.end()), installedAssets);
    expect([...data]).toEqual([255, 0, 0, 255, 0, 0, 0, 0]);
  });
});
