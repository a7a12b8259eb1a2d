// One image XObject of each kind that compression must keep looking the same.
import { PDFHexString, type PDFContext, type PDFRef } from 'pdf-lib';
import { thresholdBitmap } from '@/engine/codecs/bilevel';
import { encodeJbig2 } from '@/engine/codecs/jbig2/encodeJbig2';
import { encodeJpegPlanes } from '@/engine/codecs/jpeg/encodeJpeg';
import { splitPlanes } from '@/engine/codecs/planes';
import { convertToYcc } from '@/engine/codecs/ycc';
import { addImage, addJpegImage } from './compressFixtures';
import type { Entries } from './contentFixtures';
import { drawBitmap } from './drawBitmap';
import { createSwappedRgbProfile } from './iccFixtures';
import { drawPhoto } from './photoFixtures';

const SIZE = { width: 450, height: 450 };
const INVERTED_CMYK = [1, 0, 1, 0, 1, 0, 1, 0];
/** Paints green behind the image, where a mask lets it show, and a stencil in blue. */
export const BACKDROP_CONTENT = '0 1 0 rg 0 0 1 1 re f 0 0 1 rg /X Do';

const [grey, rgb, cmyk] = [1, 3, 4].map((channelCount) => drawPhoto(SIZE, { channelCount }));
const disc = drawBitmap(SIZE, (x, y) => [Math.hypot(x - 200, y - 160) < 120 ? 255 : 0]);
const discBits = thresholdBitmap(disc);

function addCmykJpeg(context: PDFContext, isYcc: boolean, entries: Entries = {}) {
  const planes = splitPlanes(cmyk.data, cmyk, 4);
  const data = encodeJpegPlanes(isYcc ? convertToYcc(planes) : planes, isYcc, { quality: 99 });
  return addImage(context, cmyk, { Filter: 'DCTDecode', ...entries }, data);
}

function addBilevelImage(context: PDFContext, entries: Entries = {}, data = discBits.data) {
  return addImage(context, disc, { BitsPerComponent: 1, ...entries }, data);
}

/** Group 4 data in which every row is 2 white pixels and 6 black ones: one horizontal code, then vertical ones. */
function addFaxImage(context: PDFContext, BlackIs1: boolean) {
  const data = new Uint8Array(1002).fill(0xff);
  data.set([0b00101110, 0b01011111]);
  const entries = { Width: 8, Height: 4000, Filter: 'CCITTFaxDecode', DecodeParms: { K: -1, Columns: 8, BlackIs1 } };
  return addBilevelImage(context, entries, data);
}

export const BILEVEL_IMAGE_KINDS: Record<string, (context: PDFContext) => PDFRef> = {
  'a 1-bit image': (context) => addBilevelImage(context),
  'a 1-bit image with a palette': (context) =>
    addBilevelImage(context, { ColorSpace: ['Indexed', 'DeviceRGB', 1, PDFHexString.of('ff00000000ff')] }),
  'a stencil': (context) => addBilevelImage(context, { ImageMask: true }),
  'an inverted stencil': (context) => addBilevelImage(context, { ImageMask: true, Decode: [1, 0] }),
  'a JBIG2 image': (context) => addBilevelImage(context, { Filter: 'JBIG2Decode' }, encodeJbig2(discBits)),
  'a fax image': (context) => addFaxImage(context, false),
  'a fax image with BlackIs1': (context) => addFaxImage(context, true),
};

export const IMAGE_KINDS: Record<string, (context: PDFContext) => PDFRef> = {
  ...BILEVEL_IMAGE_KINDS,
  'an RGB JPEG': (context) => addJpegImage(context, rgb),
  'an RGB JPEG with a Decode array': (context) => addJpegImage(context, rgb, { Decode: [1, 0, 0, 1, 0, 0.5] }),
  'a JPEG with an ICC profile': (context) => {
    const profile = context.register(context.stream(createSwappedRgbProfile(), { N: 3 }));
    return addJpegImage(context, rgb, { ColorSpace: ['ICCBased', profile] });
  },
  'a CMYK JPEG with an Adobe marker': (context) => addCmykJpeg(context, false),
  'an inverted CMYK JPEG': (context) => addCmykJpeg(context, false, { Decode: INVERTED_CMYK }),
  'an inverted YCCK JPEG': (context) => addCmykJpeg(context, true, { Decode: INVERTED_CMYK }),
  'raw CMYK samples': (context) => addImage(context, cmyk),
  'a Lab image': (context) =>
    addImage(context, rgb, { ColorSpace: ['Lab', { WhitePoint: [0.96, 1, 0.82], Range: [-128, 127, -128, 127] }] }),
  'a Separation image': (context) => {
    const tint = { FunctionType: 2, Domain: [0, 1], N: 1, C0: [1, 1, 1], C1: [0.8, 0, 0.3] };
    return addJpegImage(context, grey, { ColorSpace: ['Separation', 'Spot', 'DeviceRGB', tint] });
  },
  'an indexed image': (context) => {
    const palette = drawBitmap({ width: 256, height: 1 }, (x) => [x, 255 - x, 80]);
    return addImage(context, grey, {
      ColorSpace: ['Indexed', 'DeviceRGB', 255, context.register(context.stream(palette.data))],
    });
  },
  'a 4-bit image': (context) =>
    addImage(
      context,
      grey,
      { BitsPerComponent: 4, Width: 2 * SIZE.width },
      grey.data.map((value) => (value >> 4) * 17),
    ),
  'a 16-bit image': (context) => addImage(context, grey, { BitsPerComponent: 16, Width: SIZE.width / 2 }),
  'an image with a soft mask': (context) => addImage(context, rgb, { SMask: addImage(context, disc) }),
  'an image with an inverted soft mask': (context) =>
    addImage(context, rgb, { SMask: addImage(context, disc, { Decode: [1, 0] }) }),
  'an image with a matte': (context) => {
    const premultiplied = { ...rgb, data: rgb.data.map((value) => value / 2) };
    return addImage(context, premultiplied, {
      SMask: addImage(
        context,
        drawBitmap(SIZE, () => [128]),
        { Matte: [0, 0, 0] },
      ),
    });
  },
  'an image with a stencil mask': (context) =>
    addJpegImage(context, rgb, { Mask: addBilevelImage(context, { ImageMask: true }) }),
  'an image with a colour-key mask': (context) => addImage(context, rgb, { Mask: [0, 128, 0, 255, 0, 255] }),
};
