import { getPresetSettings } from '@/domain/compress/settings';
import { compressBytes, createImagePdf, listImages, measurePageDifference } from '@/testing/compressFixtures';
import { BACKDROP_CONTENT, BILEVEL_IMAGE_KINDS, IMAGE_KINDS } from '@/testing/imageKinds';

describe.each(Object.entries(IMAGE_KINDS))('%s', (_, addXObject) => {
  let input: Uint8Array;
  beforeAll(async () => {
    input = await createImagePdf(addXObject, { content: BACKDROP_CONTENT });
  });

  it.each(['print', 'standard'] as const)('shrinks and looks the same with the %s preset', async (preset) => {
    const { output } = await compressBytes(input, getPresetSettings(preset));
    expect(output.length).toBeLessThan(input.length);
    expect(await measurePageDifference(input, output)).toBeLessThan(2);
  });

  it('renders identically with the lossless preset', async () => {
    const { output } = await compressBytes(input, getPresetSettings('lossless'));
    expect(await measurePageDifference(input, output, 450)).toBe(0);
  });
});

it.each(Object.entries(BILEVEL_IMAGE_KINDS))('%s stays 1-bit with the micro preset', async (_, addXObject) => {
  const { output } = await compressBytes(await createImagePdf(addXObject), getPresetSettings('micro'));
  expect(await listImages(output)).toMatchObject([{ bitsPerComponent: 1, filter: 'JBIG2Decode' }]);
});
