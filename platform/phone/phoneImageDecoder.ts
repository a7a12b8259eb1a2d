import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { SlimleafError } from '@/domain/errors';
import type { ImageDecoder } from '@/services/device/ImageDecoder';
import { createPhoneFileStore } from './phoneFileStore';

const JPEG_QUALITY = 0.92;

export const phoneImageDecoder: ImageDecoder = {
  async convertHeicToJpeg(inputUri, outputUri) {
    const context = ImageManipulator.manipulate(inputUri);
    try {
      const image = await context.renderAsync().catch((error: Error) => {
        throw new SlimleafError('damagedImage', `the system cannot decode ${inputUri}: ${error.message}`);
      });
      const jpeg = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        .finally(() => image.release());
      await createPhoneFileStore().moveFile(jpeg.uri, outputUri);
    } finally {
      context.release();
    }
  },
};
