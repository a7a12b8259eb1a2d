import type { PDFContext, PDFRef } from 'pdf-lib';
import type { Matrix, Point, Size } from '@/domain/geometry';
import { embedImage } from '@/engine/images/embedImage';
import type { DeviceColorSpace, EncodedImage } from '@/engine/images/encodedImage';
import { hasAsciiAt } from '@/engine/runtime/bytes';
import type { AssetLoader } from '@/engine/runtime/host';
import { translateDecoderErrors } from './errors';
import { areAxesSwapped, getUprightMatrix } from './orientation';
import { readFrames } from './readFrames';
import type { StoredFrame } from './storedFrame';

/** The size, in pixels, and the resolution are those of the upright picture. */
export interface ImageFrame extends Size {
  /** An XObject that fills the unit square with the upright picture. */
  ref: PDFRef;
  /** Null if the file states none. */
  dpi: Point | null;
}

const ICC_COLOR_SPACE_OFFSET = 16;
const ICC_COLOR_SPACES: Record<DeviceColorSpace, string> = {
  DeviceGray: 'GRAY',
  DeviceRGB: 'RGB ',
  DeviceCMYK: 'CMYK',
};

/** A viewer rejects an image whose profile is for another number of components. */
function attachIccProfile(image: EncodedImage, iccProfile: Uint8Array | undefined): EncodedImage {
  if (!iccProfile || !image.colorSpace) return image;
  const isMatch = hasAsciiAt(iccProfile, ICC_COLOR_SPACES[image.colorSpace], ICC_COLOR_SPACE_OFFSET);
  return isMatch ? { ...image, iccProfile } : image;
}

function embedTransformedImage(context: PDFContext, imageRef: PDFRef, matrix: Matrix): PDFRef {
  const form = context.stream('/Image Do', {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, 1, 1],
    Matrix: [...matrix],
    Resources: { XObject: { Image: imageRef } },
  });
  return context.register(form);
}

function getValidDpi({ dpi }: StoredFrame): Point | null {
  return dpi && [dpi.x, dpi.y].every((value) => value > 0 && Number.isFinite(value)) ? dpi : null;
}

async function embedFrame(context: PDFContext, frame: StoredFrame): Promise<ImageFrame> {
  const { width, height, orientation } = frame;
  const imageRef = embedImage(context, attachIccProfile(await frame.encodeImage(), frame.iccProfile));
  const matrix = getUprightMatrix(orientation);
  const ref = matrix ? embedTransformedImage(context, imageRef, matrix) : imageRef;
  const dpi = getValidDpi(frame);
  if (!areAxesSwapped(orientation)) return { ref, width, height, dpi };
  return { ref, width: height, height: width, dpi: dpi && { x: dpi.y, y: dpi.x } };
}

/**
 * Embeds every page of a TIFF file, or the one picture of a JPEG, PNG or WebP file. JPEG data is not re-encoded.
 * No metadata other than the colour profile is copied. Rejects as decodeImageFile does.
 */
export function embedImageFile(context: PDFContext, bytes: Uint8Array, assets: AssetLoader): Promise<ImageFrame[]> {
  return translateDecoderErrors(async () => {
    const frames: ImageFrame[] = [];
    for (const frame of await readFrames(bytes, assets)) frames.push(await embedFrame(context, frame));
    return frames;
  });
}
