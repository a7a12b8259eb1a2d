import { PDFName, PDFRawStream, type PDFContext, type PDFDict, type PDFStream } from 'pdf-lib';
import type { Rect } from '@/domain/geometry';
import { UNIT_SQUARE } from '@/engine/compress/content/imageUsage';
import { createImageStream } from '@/engine/images/embedImage';
import { getBaseColorSpace } from '@/engine/images/pdf/readImageSource';
import type { ImageJob } from './imageJobs';
import type { CompressedImage, Encoding } from './imageTaskTypes';

/** Entries that say how an image is painted, whatever its encoding. */
const PAINTING_KEYS = ['SMask', 'Mask', 'Matte', 'Intent', 'Interpolate'];
/** Entries about the XObject that content streams name, whether that is an image or a form. */
const IDENTITY_KEYS = ['OC', 'StructParent', 'Metadata', 'Measure', 'PtData', 'AF'];
const MATRIX_FRACTION_DIGITS = 6;

function copyEntries(source: PDFDict, target: PDFDict, keys: string[]): void {
  for (const key of keys.map(PDFName.of)) {
    const value = source.get(key);
    if (value) target.set(key, value);
  }
}

/** A form that paints `layers` over `region` of the unit square stands in for an image in any content stream. */
function createWrapperForm(context: PDFContext, layers: PDFStream[], { x, y, width, height }: Rect): PDFStream {
  const matrix = [width, 0, 0, height, x, 1 - y - height].map((value) => Number(value.toFixed(MATRIX_FRACTION_DIGITS)));
  const resources = Object.fromEntries(layers.map((layer, index) => [`I${index}`, context.register(layer)]));
  const content = `${matrix.join(' ')} cm${Object.keys(resources)
    .map((name) => `/${name} Do`)
    .join('')}`;
  return context.stream(content, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [-1, -1, 2, 2],
    Resources: { XObject: resources },
  });
}

function createReplacement(original: PDFStream, encoding: Encoding, cropRegion: Rect | null): PDFStream {
  const { context } = original.dict;
  const baseColorSpace = encoding.keepsColorSpace ? getBaseColorSpace(original) : undefined;
  const layers = encoding.layers.map((layer) => createImageStream(context, layer, baseColorSpace));
  layers.forEach((layer) => copyEntries(original.dict, layer.dict, PAINTING_KEYS));
  const isWrapped = cropRegion !== null || layers.length > 1;
  const replacement = isWrapped ? createWrapperForm(context, layers, cropRegion ?? UNIT_SQUARE) : layers[0];
  copyEntries(original.dict, replacement.dict, IDENTITY_KEYS);
  return replacement;
}

/** Returns a copy of `image`. The old mask is not overwritten, in case something else draws it. */
function replaceSoftMask(image: PDFStream, softMask: PDFStream | null): PDFStream {
  const dictionary = image.dict.clone();
  // A soft mask overrides any other mask, which must not take effect in its place.
  ['SMask', 'Mask'].forEach((key) => dictionary.delete(PDFName.of(key)));
  if (softMask) dictionary.set(PDFName.of('SMask'), dictionary.context.register(softMask));
  return PDFRawStream.of(dictionary, image.getContents());
}

/** Leaves the original streams unchanged, so that a later pass can start from them again. */
export function createXObject({ image, softMask }: ImageJob, result: CompressedImage): PDFStream {
  let { stream } = image;
  if (softMask && result.softMask) {
    stream = replaceSoftMask(
      stream,
      result.softMask === 'opaque' ? null : createReplacement(softMask.stream, result.softMask, null),
    );
  }
  return result.image ? createReplacement(stream, result.image, result.cropRegion) : stream;
}
