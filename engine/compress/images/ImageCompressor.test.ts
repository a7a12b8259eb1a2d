import type { PDFContext, PDFRef } from 'pdf-lib';
import { getCustomSettings, getPresetSettings, type CompressionSettings } from '@/domain/compress/settings';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import {
  SIZE_AT_300_DPI,
  addImage,
  addJpegImage,
  compressBytes,
  createImagePdf,
  listImages,
  measurePageDifference,
} from '@/testing/compressFixtures';
import type { Entries } from '@/testing/contentFixtures';
import { drawBitmap } from '@/testing/drawBitmap';
import { getPixel, renderPdfPage } from '@/testing/pdfInspection';
import { drawPhoto } from '@/testing/photoFixtures';

const [STANDARD, PRINT, MICRO, LOSSLESS] = (['standard', 'print', 'micro', 'lossless'] as const).map(getPresetSettings);
const [grey, photo, cmyk] = [1, 3, 4].map((channelCount) => drawPhoto(SIZE_AT_300_DPI, { channelCount }));
const addPhoto = (context: PDFContext) => addJpegImage(context, photo);

async function compressImages(input: Promise<Uint8Array>, settings: CompressionSettings = STANDARD) {
  return listImages((await compressBytes(await input, settings)).output);
}

function addForm(context: PDFContext, content: string, xObject: PDFRef, entries: Entries = {}) {
  return context.register(
    context.stream(content, {
      Subtype: 'Form',
      BBox: [0, 0, 1, 1],
      Resources: { XObject: { X: xObject } },
      ...entries,
    }),
  );
}

describe('resolution', () => {
  it('downsamples to the ceiling', async () => {
    expect(await compressImages(createImagePdf(addPhoto))).toMatchObject([{ width: 300, height: 300 }]);
  });

  it('never upsamples', async () => {
    expect(await compressImages(createImagePdf(addPhoto), getCustomSettings(600, 50))).toMatchObject([SIZE_AT_300_DPI]);
  });

  it('measures an image where it is drawn largest', async () => {
    const input = createImagePdf(addPhoto, { content: '.5 0 0 .5 0 0 cm /X Do .2 0 0 .2 0 0 cm /X Do' });
    expect(await compressImages(input)).toMatchObject([{ width: 150 }]);
  });

  it('finds an image nested in a form XObject', async () => {
    const input = createImagePdf((context) => addForm(context, '.5 0 0 .25 0 0 cm /X Do', addPhoto(context)));
    expect(await compressImages(input)).toMatchObject([{ width: 150, height: 75 }]);
  });

  it('finds an image in the soft mask of a graphics state', async () => {
    const input = createImagePdf((context) => {
      const group = addForm(context, '/X Do', addPhoto(context), { Group: { S: 'Transparency', CS: 'DeviceRGB' } });
      const Resources = { ExtGState: { G: { SMask: { S: 'Luminosity', G: group } } } };
      return addForm(context, '/G gs 0 0 1 1 re f', group, { Resources });
    });
    expect(await compressImages(input)).toMatchObject([{ width: 300 }]);
  });

  it('treats a metre-wide page that holds only a photo as A3', async () => {
    const poster = drawPhoto({ width: 1400, height: 100 });
    const input = createImagePdf((context) => addJpegImage(context, poster), { pageLength: 2835 });
    expect(await compressImages(input, MICRO)).toMatchObject([{ width: 1001 }]);
  });

  it.each([
    ['standard', 300],
    ['micro', 200],
  ] as const)('leaves a 1-bit image with the %s preset %i DPI', async (preset, expectedDpi) => {
    const stripes = drawBitmap({ width: 150, height: 1200 }, (x, y) => [
      grey.data[(y >> 3) * 600 + x] % 2 ? 0xff : 0xc0 >> (y % 2),
    ]);
    const input = createImagePdf((context) => addImage(context, stripes, { Width: 1200, BitsPerComponent: 1 }));
    const [{ width = 0 }] = await compressImages(input, getPresetSettings(preset));
    expect(width / 2).toBeGreaterThanOrEqual(expectedDpi);
  });
});

describe('codec choice', () => {
  const greyAsColor = drawBitmap(grey, (x, y) => Array(3).fill(getPixel(grey, x, y)[0]));

  it('stores grey pixels of a colour image in one channel', async () => {
    const input = createImagePdf((context) => addJpegImage(context, greyAsColor));
    expect(await compressImages(input)).toMatchObject([{ colorSpace: 'DeviceGray' }]);
  });

  it('keeps the colour of a small stamp on a grey page', async () => {
    const stamped = drawBitmap(grey, (x, y) =>
      Math.hypot(x - 90, y - 90) < 6 ? [220, 0, 0] : getPixel(greyAsColor, x, y),
    );
    const { output } = await compressBytes(await createImagePdf((context) => addJpegImage(context, stamped)));
    const [red, green] = getPixel(await renderPdfPage(output, { widthPixels: 600 }), 90, 90);
    expect(red - green).toBeGreaterThan(150);
  });

  it('stores a screenshot with a palette', async () => {
    const screenshot = drawBitmap(SIZE_AT_300_DPI, (x, y) =>
      y % 24 < 12 && (x * x + y) % 19 < 3 && x % 200 < 90 ? [x % 256, y % 4, 90] : [250, 250, 240],
    );
    const input = createImagePdf((context) => addImage(context, screenshot));
    expect(await compressImages(input)).toMatchObject([{ filter: 'FlateDecode', colorSpace: 'Indexed' }]);
  });

  it.each([
    ['standard', 'DeviceRGB'],
    ['print', 'DeviceCMYK'],
  ] as const)('writes CMYK with the %s preset as %s', async (preset, colorSpace) => {
    const input = createImagePdf((context) => addImage(context, cmyk));
    expect(await compressImages(input, getPresetSettings(preset))).toMatchObject([{ colorSpace, filter: 'DCTDecode' }]);
  });

  it.each([photo, cmyk])('converts $channelCount components to grey on request', async (bitmap) => {
    const input = createImagePdf((context) => addImage(context, bitmap));
    expect(await compressImages(input, { ...PRINT, grayscale: true })).toMatchObject([{ colorSpace: 'DeviceGray' }]);
  });
});

describe('cropping', () => {
  const CLIPPED = { content: '.1 .6 .3 .2 re W n /X Do' };

  it('removes what a clip always hides', async () => {
    expect(await compressImages(createImagePdf(addPhoto, CLIPPED))).toMatchObject([{ width: 97, height: 67 }]);
  });

  it('keeps the visible part of an image and its soft mask in position', async () => {
    const mask = drawPhoto({ width: 250, height: 170 }, { channelCount: 1, seed: 5 });
    const input = await createImagePdf(
      (context) => addJpegImage(context, photo, { SMask: addImage(context, mask) }),
      CLIPPED,
    );
    expect(await measurePageDifference(input, (await compressBytes(input)).output, 300)).toBeLessThan(0.2);
  });

  it('counts a cropped image in the size of its page', async () => {
    const { output, result } = await compressBytes(await createImagePdf(addPhoto, CLIPPED));
    const [image] = await listImages(output);
    expect(result.pageSavings[0].after).toBeGreaterThan(image.data.length);
  });

  it('leaves a soft mask whole when the page also draws it', async () => {
    const input = await createImagePdf((context) => {
      const mask = addImage(context, grey);
      const Resources = { XObject: { M: mask, I: addJpegImage(context, photo, { SMask: mask }) } };
      return addForm(context, '/M Do 0 0 .2 .2 re W n /I Do', mask, { Resources });
    });
    expect(await measurePageDifference(input, (await compressBytes(input)).output)).toBeLessThan(2);
  });

  it('crops nothing with the lossless preset', async () => {
    expect(await compressImages(createImagePdf(addPhoto, CLIPPED), LOSSLESS)).toMatchObject([SIZE_AT_300_DPI]);
  });
});

describe('soft masks', () => {
  it('drops an opaque one', async () => {
    const opaque = drawBitmap(SIZE_AT_300_DPI, () => [255]);
    expect(
      await compressImages(
        createImagePdf((context) => addJpegImage(context, photo, { SMask: addImage(context, opaque) })),
      ),
    ).toHaveLength(1);
  });

  it('draws no dark outline where black is hidden', async () => {
    const disc = drawBitmap(SIZE_AT_300_DPI, (x, y) => [Math.hypot(x - 300, y - 300) < 200 ? 255 : 0]);
    const paleDisc = { ...disc, data: disc.data.map((opacity, index) => opacity && 235 + (grey.data[index] % 16)) };
    const input = await createImagePdf((context) => addImage(context, paleDisc, { SMask: addImage(context, disc) }));
    const { data } = await renderPdfPage((await compressBytes(input, MICRO)).output, { widthPixels: 144 });
    expect(data.reduce((min, value) => Math.min(min, value))).toBeGreaterThan(225);
  });
});

describe('an image that cannot be decoded', () => {
  it.each<[string, Entries, Uint8Array]>([
    ['a truncated JPEG', { Filter: 'DCTDecode' }, encodeJpeg(photo, { quality: 95 }).slice(0, 20_000)],
    ['corrupt Flate data', { Filter: 'FlateDecode' }, grey.data.slice(0, 5000)],
    ['corrupt JPEG 2000 data', { Filter: 'JPXDecode' }, grey.data.slice(0, 5000)],
    [
      'corrupt JBIG2 data',
      { Filter: 'JBIG2Decode', BitsPerComponent: 1, ColorSpace: 'DeviceGray' },
      grey.data.slice(0, 5000),
    ],
    ['an unknown filter', { Filter: 'VendorDecode' }, grey.data.slice(0, 5000)],
    ['more than 200 megapixels', { Width: 20_000, Height: 20_000 }, grey.data.slice(0, 5000)],
  ])('is copied unchanged: %s', async (_, entries, data) => {
    const [image] = await compressImages(createImagePdf((context) => addImage(context, photo, entries, data)));
    expect(image.data).toEqual(data);
  });
});
