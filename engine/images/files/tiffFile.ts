import type { Size } from '@/domain/geometry';
import { thresholdBitmap } from '@/engine/codecs/bilevel';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { createBitmap } from '@/engine/codecs/channels';
import { encodeBilevelImage } from '@/engine/images/bilevelImage';
import type { EncodedImage } from '@/engine/images/encodedImage';
import { encodeFlateImage, encodeFlateSamples } from '@/engine/images/flateImage';
import { createUnsupportedImageError } from './errors';
import { transcodeLossyPixels, type StoredFrame } from './storedFrame';
import { readTiffDirectories, type TiffDirectory, type TiffTagName } from './TiffDirectory';
import { readTiffSamples } from './tiffSamples';

const PHOTOMETRICS = { whiteIsZero: 0, blackIsZero: 1, rgb: 2, palette: 3, cmyk: 5, yCbCr: 6 };
const COMPRESSIONS = { none: 1, huffman: 2, t4: 3, t6: 4, lzw: 5, jpeg: 7, zlib: 8, packBits: 32773, oldZlib: 32946 };
const EXTRA_SAMPLES = { premultipliedAlpha: 1, alpha: 2 };
/** Flags of a thumbnail and of a transparency mask. */
const AUXILIARY_SUBFILE_FLAGS = 0b101;
const MAX_SAMPLE_COUNT = 4;

function assertTagValue(directory: TiffDirectory, tagName: TiffTagName, supportedValues: number[]): void {
  const value = directory.getValues(tagName).find((candidate) => !supportedValues.includes(candidate));
  if (value !== undefined) throw createUnsupportedImageError(`a TIFF with ${tagName} ${value}`);
}

function assertSupportedCoding(directory: TiffDirectory): void {
  const photometric = directory.getValue('photometric');
  assertTagValue(directory, 'photometric', Object.values(PHOTOMETRICS));
  // The JPEG decoder converts YCbCr to RGB.
  const compressions = photometric === PHOTOMETRICS.yCbCr ? [COMPRESSIONS.jpeg] : Object.values(COMPRESSIONS);
  assertTagValue(directory, 'compression', compressions);
  assertTagValue(directory, 'bitsPerSample', photometric === PHOTOMETRICS.cmyk ? [8, 16] : [1, 2, 4, 8, 16]);
  const sampleCounts = photometric === PHOTOMETRICS.cmyk ? [MAX_SAMPLE_COUNT] : [1, 2, 3, MAX_SAMPLE_COUNT];
  assertTagValue(directory, 'samplesPerPixel', sampleCounts);
}

/** Returns, for red, green, blue and alpha, the 8-bit value of each possible sample. */
function createChannelTables(directory: TiffDirectory): Uint8Array[] {
  const levelCount = 1 << Math.min(8, directory.getValue('bitsPerSample', 1));
  const ramp = Uint8Array.from({ length: levelCount }, (_, sample) => (sample * 255) / (levelCount - 1));
  const photometric = directory.getValue('photometric');
  const colorMap = directory.getValues('colorMap');
  const colorTables = [0, 1, 2].map((channel) => {
    if (photometric === PHOTOMETRICS.palette)
      return ramp.map((_, index) => colorMap[channel * levelCount + index] >> 8);
    return photometric === PHOTOMETRICS.whiteIsZero ? ramp.map((value) => 255 - value) : ramp;
  });
  return [...colorTables, ramp];
}

function convertSamples(samples: Uint8Array, directory: TiffDirectory, size: Size): Bitmap {
  const sampleCount = directory.getValue('samplesPerPixel', 1);
  const extraSample = directory.getValue('extraSamples', EXTRA_SAMPLES.alpha);
  const hasAlpha = sampleCount % 2 === 0 && Object.values(EXTRA_SAMPLES).includes(extraSample);
  const channelStep = sampleCount < 3 ? 0 : 1;
  const [reds, greens, blues, alphas] = createChannelTables(directory);
  const bitmap = createBitmap(size, hasAlpha ? 4 : 3);
  const output = new Uint8ClampedArray(bitmap.data.buffer);
  for (let start = 0, offset = 0; start < samples.length; start += sampleCount) {
    const alpha = hasAlpha ? alphas[samples[start + sampleCount - 1]] : 255;
    const scale = extraSample === EXTRA_SAMPLES.premultipliedAlpha ? 255 / alpha : 1;
    output[offset++] = reds[samples[start]] * scale;
    output[offset++] = greens[samples[start + channelStep]] * scale;
    output[offset++] = blues[samples[start + 2 * channelStep]] * scale;
    if (hasAlpha) output[offset++] = alpha;
  }
  return bitmap;
}

function encodePixels(bitmap: Bitmap, directory: TiffDirectory): EncodedImage {
  if (directory.getValue('compression') === COMPRESSIONS.jpeg) return transcodeLossyPixels(bitmap);
  const isGrey = directory.getValue('photometric') <= PHOTOMETRICS.blackIsZero && bitmap.channelCount === 3;
  const isBilevel = isGrey && directory.getValue('bitsPerSample', 1) === 1;
  return isBilevel ? encodeBilevelImage(thresholdBitmap(bitmap)) : encodeFlateImage(bitmap);
}

function createFrame(file: ArrayBuffer, directory: TiffDirectory): StoredFrame {
  assertSupportedCoding(directory);
  const size = { width: directory.getValue('width'), height: directory.getValue('height') };
  const description = {
    ...size,
    ...directory.getMetadata(),
    iccProfile: Uint8Array.from(directory.getValues('iccProfile')),
  };
  const readSamples = (): Uint8Array => readTiffSamples(file, directory, size);
  if (directory.getValue('photometric') === PHOTOMETRICS.cmyk) {
    const image = { ...size, colorSpace: 'DeviceCMYK', bitsPerComponent: 8 } as const;
    return { ...description, encodeImage: async () => encodeFlateSamples({ ...image, data: readSamples() }, 4) };
  }
  const decodePixels = async (): Promise<Bitmap> => convertSamples(readSamples(), directory, size);
  return { ...description, decodePixels, encodeImage: async () => encodePixels(await decodePixels(), directory) };
}

export function readTiffFrames(bytes: Uint8Array): StoredFrame[] {
  const file = new Uint8Array(bytes).buffer;
  return readTiffDirectories(bytes)
    .filter((directory) => (directory.getValue('subfileType') & AUXILIARY_SUBFILE_FLAGS) === 0)
    .map((directory) => createFrame(file, directory));
}
