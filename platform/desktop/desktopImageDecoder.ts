import { SlimleafError } from '@/domain/errors';
import type { ImageDecoder } from '@/services/device/ImageDecoder';

/** Chromium has no HEIC decoder, and the available libraries are under the LGPL. */
export const desktopImageDecoder: ImageDecoder = {
  async convertHeicToJpeg(inputUri) {
    throw new SlimleafError('heicNotSupported', `cannot decode HEIC file ${inputUri} on this platform`);
  },
};
