import { CHUNK_BYTES } from '@/domain/engineProtocol';
import type { Size } from '@/domain/geometry';
import type { FileStore } from '@/services/device/FileStore';
import { FRAME_LONG_EDGE, FRAME_QUALITY, PHOTO_QUALITY, type CameraStream } from '@/services/scanning/CameraSource';

/** Base64 has four characters for three bytes, and CHUNK_BYTES is a multiple of three. */
const CHUNK_CHARACTERS = (CHUNK_BYTES / 3) * 4;

interface CameraImage extends Size {
  source: CanvasImageSource;
}

function encodeJpegBase64({ source, width, height }: CameraImage, maxLongEdge: number, quality: number): string {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(width * scale);
  canvas.height = Math.round(height * scale);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('the canvas has no 2D context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', quality).split(',')[1];
}

/** Takes frames and photos from whatever `image.source` shows at that moment. */
export function createCanvasStream(image: CameraImage, fileStore: FileStore): CameraStream {
  return {
    imageSize: image,
    captureFrame: async () => encodeJpegBase64(image, FRAME_LONG_EDGE, FRAME_QUALITY),
    async capturePhoto(outputUri) {
      const base64 = encodeJpegBase64(image, Infinity, PHOTO_QUALITY);
      for (let index = 0; index * CHUNK_CHARACTERS < base64.length; index++) {
        const chunk = base64.slice(index * CHUNK_CHARACTERS, (index + 1) * CHUNK_CHARACTERS);
        await fileStore.writeChunk(outputUri, index * CHUNK_BYTES, chunk);
      }
    },
  };
}
