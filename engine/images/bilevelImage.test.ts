import fc from 'fast-check';
import { expandBilevel, getBilevelRowLength, thresholdBitmap } from '@/engine/codecs/bilevel';
import { convertToGrey } from '@/engine/codecs/channels';
import { selectAdaptivePixels } from '@/engine/codecs/jbig2/adaptivePixels';
import { renderEncodedImage } from '@/testing/imageRendering';
import { createHalftone } from '@/testing/scannedPageFixtures';
import { encodeBilevelImage, encodeStencilImage } from './bilevelImage';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 40 };

const sparseByte = fc.oneof({ arbitrary: fc.constant(0), weight: 6 }, fc.constant(255), fc.nat(255));
const bilevelBitmap = fc
  .tuple(fc.integer({ min: 1, max: 90 }), fc.integer({ min: 1, max: 60 }))
  .chain(([width, height]) => {
    const length = getBilevelRowLength(width) * height;
    return fc
      .array(sparseByte, { minLength: length, maxLength: length })
      .map((bytes) => ({ width, height, data: Uint8Array.from(bytes) }));
  });

describe.each([
  ['encodeBilevelImage', encodeBilevelImage],
  ['encodeStencilImage', encodeStencilImage],
])('%s', (_, encodeImage) => {
  it('decodes to the same pixels for any bitmap', () =>
    fc.assert(
      fc.asyncProperty(bilevelBitmap, async (bitmap) => {
        const rendered = await renderEncodedImage(encodeImage(bitmap));
        expect(convertToGrey(rendered)).toEqual(expandBilevel(bitmap));
      }),
      PROPERTY_OPTIONS,
    ));
});

describe('a halftone', () => {
  const bitmap = thresholdBitmap(createHalftone());

  it('is predicted from the pixels one screen period away', () => {
    expect(selectAdaptivePixels(bitmap)).toContainEqual({ x: 0, y: -7 });
  });

  it('decodes to the same pixels', async () => {
    const rendered = await renderEncodedImage(encodeBilevelImage(bitmap));
    expect(thresholdBitmap(rendered)).toEqual(bitmap);
  });
});
