import type { Size } from '@/domain/geometry';
import { thresholdBitmap } from '@/engine/codecs/bilevel';
import type { BilevelBitmap, Bitmap } from '@/engine/codecs/bitmap';
import { decodeFlatePrefix } from '@/engine/codecs/flate';
import { openJpegFrame } from '@/engine/codecs/jpeg/decodeJpeg';
import { hasYccTransform, type JpegFrame } from '@/engine/codecs/jpeg/frame';
import { readJpeg } from '@/engine/codecs/jpeg/readJpeg';
import { mapSamples, type PlanarImage, type Plane } from '@/engine/codecs/planes';
import { reversePredictor } from '@/engine/codecs/predictorDecoder';
import { createInterleavedImage, createPlanarImage } from '@/engine/codecs/resample';
import type { AssetLoader } from '@/engine/runtime/host';
import type { ImageSource } from './imageSource';
import { decodeWithPdfium } from './pdfiumDecoder';

/** In every kind, the /Decode array is not applied unless `isConverted` is true. */
export type DecodedImage =
  /** A set bit stands for the sample value 0. */
  | { kind: 'bilevel'; bitmap: BilevelBitmap }
  | { kind: 'jpeg'; frame: JpegFrame }
  /** As the PDF stores them: interleaved, in rows padded to a whole byte. */
  | { kind: 'samples'; samples: Uint8Array }
  /** If `isConverted`, the pixels are device colours instead of components of the image's colour space. */
  | { kind: 'pixels'; bitmap: Bitmap; isConverted: boolean };

export type ContinuousImage = Exclude<DecodedImage, { kind: 'bilevel' }>;

function getSamplesPerPixel({ colorSpace }: ImageSource): number {
  return colorSpace.palette ? 1 : colorSpace.componentCount;
}

function assertLayout(source: ImageSource, { width, height }: Size, hasExpectedComponents: boolean): void {
  if (width === source.width && height === source.height && hasExpectedComponents) return;
  throw new Error(`the ${source.filter} data does not match the size or colour space of its dictionary`);
}

function inflateSamples({ data, predictor }: ImageSource, length: number): Uint8Array {
  const predictorRowLength = Math.ceil((predictor.columns * predictor.colors * predictor.bitsPerComponent) / 8);
  const maxFilterByteCount = predictor.predictor > 1 ? Math.ceil(length / predictorRowLength) : 0;
  return reversePredictor(decodeFlatePrefix(data, length + maxFilterByteCount), predictor);
}

function decodeSamples(source: ImageSource): DecodedImage {
  const { width, height, filter, data } = source;
  const bitsPerPixel = getSamplesPerPixel(source) * source.bitsPerComponent;
  const length = Math.ceil((width * bitsPerPixel) / 8) * height;
  const bytes = filter ? inflateSamples(source, length) : data;
  if (bytes.length < length) throw new Error(`the image has ${bytes.length} bytes, expected ${length}`);
  const samples = bytes.subarray(0, length);
  if (bitsPerPixel > 1) return { kind: 'samples', samples };
  return { kind: 'bilevel', bitmap: { width, height, data: mapSamples(samples, (byte) => ~byte) } };
}

function decodeJpegImage(source: ImageSource): DecodedImage {
  const frame = readJpeg(source.data);
  const { componentCount, palette } = source.colorSpace;
  assertLayout(source, frame, frame.components.length === componentCount && !palette && source.bitsPerComponent === 8);
  const { colorTransform } = source;
  const usesParameter = colorTransform !== undefined && frame.adobeTransform === null && componentCount >= 3;
  if (usesParameter && hasYccTransform(frame) !== Boolean(colorTransform)) {
    throw new Error(`ColorTransform ${colorTransform} contradicts the JPEG header`);
  }
  return { kind: 'jpeg', frame };
}

function decodeFilter(source: ImageSource, extraEntries: string, assets: AssetLoader): Promise<Bitmap> {
  const { width, height, bitsPerComponent, filter, data, pdfiumEntry } = source;
  const entries = `/BitsPerComponent ${bitsPerComponent}/Filter/${filter}${extraEntries}`;
  return decodeWithPdfium({ width, height, entries, data, dependencies: pdfiumEntry.dependencies }, assets);
}

async function decodeFaxImage(source: ImageSource, assets: AssetLoader): Promise<DecodedImage> {
  const bitmap = await decodeFilter(source, `/ColorSpace/DeviceGray/DecodeParms ${source.pdfiumEntry.text}`, assets);
  assertLayout(source, bitmap, getSamplesPerPixel(source) * source.bitsPerComponent === 1);
  return { kind: 'bilevel', bitmap: thresholdBitmap(bitmap) };
}

/** PDFium returns only displayed colours. Declaring a device colour space makes those the components themselves. */
async function decodeJpeg2000Image(source: ImageSource, assets: AssetLoader): Promise<DecodedImage> {
  const { model, componentCount, palette } = source.colorSpace;
  if (palette || source.decodeRanges || source.isStencil)
    throw new Error('viewers disagree on remapped JPEG 2000 samples');
  const isConverted = model !== 'grey' && model !== 'rgb';
  const deviceColorSpace = model === 'grey' ? '/DeviceGray' : '/DeviceRGB';
  const colorSpace = isConverted ? source.pdfiumEntry.text : deviceColorSpace;
  const bitmap = await decodeFilter(source, `/ColorSpace ${colorSpace}`, assets);
  assertLayout(source, bitmap, isConverted || bitmap.channelCount === componentCount);
  return { kind: 'pixels', bitmap, isConverted };
}

/** Throws on corrupt data. */
export async function decodeImage(source: ImageSource, assets: AssetLoader): Promise<DecodedImage> {
  switch (source.filter) {
    case 'DCTDecode':
      return decodeJpegImage(source);
    case 'JPXDecode':
      return decodeJpeg2000Image(source, assets);
    case 'CCITTFaxDecode':
    case 'JBIG2Decode':
      return decodeFaxImage(source, assets);
    default:
      return decodeSamples(source);
  }
}

/** Returns one byte for each sample: its value or, of 16 bits, the high byte. */
export function unpackSamples(samples: Uint8Array, source: ImageSource): Uint8Array {
  const { height, bitsPerComponent } = source;
  if (bitsPerComponent === 8) return samples;
  const rowBitCount = source.width * getSamplesPerPixel(source) * bitsPerComponent;
  const shift = Math.max(0, 8 - bitsPerComponent);
  const unpacked = new Uint8Array((rowBitCount / bitsPerComponent) * height);
  for (let rowOffset = 0, index = 0; rowOffset < samples.length; rowOffset += Math.ceil(rowBitCount / 8)) {
    for (let bit = 0; bit < rowBitCount; bit += bitsPerComponent) {
      unpacked[index++] = ((samples[rowOffset + (bit >> 3)] << (bit & 7)) & 0xff) >> shift;
    }
  }
  return unpacked;
}

function openSamples(samples: Uint8Array, source: ImageSource): PlanarImage {
  const { width, height, bitsPerComponent } = source;
  const { componentCount, palette } = source.colorSpace;
  const values = unpackSamples(samples, source);
  const maxValue = 2 ** Math.min(8, bitsPerComponent) - 1;
  if (!palette) {
    const scaled = maxValue === 255 ? values : mapSamples(values, (value) => (value * 255) / maxValue);
    return createInterleavedImage({
      width,
      height,
      channelCount: componentCount as Bitmap['channelCount'],
      data: scaled,
    });
  }
  const [start, end] = source.decodeRanges ?? [0, maxValue];
  const getIndex = (value: number): number =>
    Math.min(Math.round(start + ((end - start) * value) / maxValue), palette.length / componentCount - 1);
  const planes = Array.from({ length: componentCount }, (_, component): Plane => {
    const data = mapSamples(values, (value) => palette[getIndex(value) * componentCount + component]);
    return { width, height, channelCount: 1, data };
  });
  return createPlanarImage(planes);
}

/** Returns 8-bit components, with any palette applied. */
export function openPlanes(image: ContinuousImage, source: ImageSource): PlanarImage {
  if (image.kind === 'jpeg') return openJpegFrame(image.frame);
  if (image.kind === 'samples') return openSamples(image.samples, source);
  return createInterleavedImage(image.bitmap);
}
