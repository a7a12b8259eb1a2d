import { PDFHexString, PDFName, type PDFContext, type PDFObject, type PDFRawStream, type PDFRef } from 'pdf-lib';
import { bytesToHex } from '@noble/hashes/utils.js';
import { createFlateStream } from '@/engine/pdf/streams';
import type { DeviceColorSpace, EncodedImage } from './encodedImage';

const COMPONENT_COUNTS: Record<DeviceColorSpace, number> = { DeviceGray: 1, DeviceRGB: 3, DeviceCMYK: 4 };

function createBaseColorSpace(context: PDFContext, name: DeviceColorSpace, iccProfile?: Uint8Array): PDFObject {
  if (!iccProfile) return PDFName.of(name);
  const dictionary = context.obj({ N: COMPONENT_COUNTS[name], Alternate: name });
  return context.obj(['ICCBased', context.register(createFlateStream(dictionary, iccProfile))]);
}

function createColorSpace(context: PDFContext, image: EncodedImage, baseColorSpace?: PDFObject): PDFObject | undefined {
  const { colorSpace, iccProfile, palette } = image;
  if (colorSpace === null) return undefined;
  const base = baseColorSpace ?? createBaseColorSpace(context, colorSpace, iccProfile);
  if (!palette) return base;
  const maxIndex = palette.length / COMPONENT_COUNTS[colorSpace] - 1;
  return context.obj(['Indexed', base, maxIndex, PDFHexString.of(bytesToHex(palette))]);
}

/**
 * Returns the XObject unregistered, so that it can replace an existing object. Its masks and profile are registered.
 * `baseColorSpace`, such as the replaced image's ICCBased array, overrides `image.colorSpace`.
 */
export function createImageStream(context: PDFContext, image: EncodedImage, baseColorSpace?: PDFObject): PDFRawStream {
  return context.stream(image.data, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: image.width,
    Height: image.height,
    ImageMask: image.colorSpace === null ? true : undefined,
    ColorSpace: createColorSpace(context, image, baseColorSpace),
    BitsPerComponent: image.bitsPerComponent,
    Filter: image.filter,
    DecodeParms: image.filterParameters,
    Decode: image.decodeRanges,
    SMask: image.softMask && embedImage(context, image.softMask),
    Mask: image.stencilMask && embedImage(context, image.stencilMask),
  });
}

export function embedImage(context: PDFContext, image: EncodedImage, baseColorSpace?: PDFObject): PDFRef {
  return context.register(createImageStream(context, image, baseColorSpace));
}
