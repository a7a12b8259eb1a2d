// expo-camera rotates a still by the device's tilt, which over a table changes at the slightest movement or is unknown.
// The preview follows the screen instead, so a frame is rotated to match it.
import type { CameraCapturedPicture, CameraView, PictureRef } from 'expo-camera';
import { ImageManipulator, SaveFormat, type ImageResult, type SaveOptions } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { normalizeRotation, type Rotation, type Size } from '@/domain/geometry';
import type { FileStore } from '@/services/device/FileStore';
import { FRAME_LONG_EDGE, FRAME_QUALITY, PHOTO_QUALITY, type CameraStream } from '@/services/scanning/CameraSource';
import { getPreviewRotation } from './previewRotation';

type Camera = Pick<CameraView, 'takePictureAsync'>;

interface Still extends Size {
  source: string | PictureRef;
  /** Clockwise, to match the preview. */
  rotation: Rotation;
}

/** The clockwise rotation from the sensor that each EXIF orientation applies. */
const EXIF_ROTATIONS: Partial<Record<number, Rotation>> = { 6: 90, 3: 180, 8: 270 };
/** The low quality keeps the temporary file on iOS small, and does not show once the still is reduced to a frame. */
const STILL_OPTIONS = { quality: 0.3, shutterSound: false, exif: true };

async function describeIosStill({ uri, width, height, exif }: CameraCapturedPicture): Promise<Still> {
  const appliedRotation = EXIF_ROTATIONS[exif?.Orientation] ?? 0;
  return { source: uri, width, height, rotation: normalizeRotation((await getPreviewRotation()) - appliedRotation) };
}

async function saveStill(still: Still, longEdgePixels: number, options: SaveOptions): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(still.source);
  // Each holds a native bitmap, and the garbage collector runs too seldom to free one for every frame.
  const references: { release(): void }[] = [context];
  try {
    if (Math.max(still.width, still.height) > longEdgePixels) {
      context.resize(still.width > still.height ? { width: longEdgePixels } : { height: longEdgePixels });
    }
    context.rotate(still.rotation);
    const image = await context.renderAsync();
    references.push(image);
    return await image.saveAsync({ format: SaveFormat.JPEG, ...options });
  } finally {
    references.forEach((reference) => reference.release());
  }
}

async function encodeFrame(still: Still, fileStore: FileStore): Promise<string> {
  const { uri, base64 } = await saveStill(still, FRAME_LONG_EDGE, { compress: FRAME_QUALITY, base64: true });
  await fileStore.deleteEntry(uri);
  if (!base64) throw new Error('saveAsync returned no base64 data');
  return base64;
}

/** With `exif`, Android leaves the pixels as the sensor read them. */
async function captureAndroidFrame(camera: Camera, fileStore: FileStore): Promise<string> {
  const source = await camera.takePictureAsync({ ...STILL_OPTIONS, pictureRef: true });
  try {
    const { width, height } = source;
    return await encodeFrame({ source, width, height, rotation: await getPreviewRotation() }, fileStore);
  } finally {
    source.release();
  }
}

/** iOS encodes a JPEG even for a `pictureRef`, and reports the rotation that it applied only with a file. */
async function captureIosFrame(camera: Camera, fileStore: FileStore): Promise<string> {
  const picture = await camera.takePictureAsync(STILL_OPTIONS);
  try {
    return await encodeFrame(await describeIosStill(picture), fileStore);
  } finally {
    await fileStore.deleteEntry(picture.uri);
  }
}

/** An iPad that has only been held flat takes portrait photos, even with its screen in landscape. */
async function alignIpadPhoto(picture: CameraCapturedPicture, fileStore: FileStore): Promise<string> {
  const still = await describeIosStill(picture);
  if (still.rotation === 0) return picture.uri;
  const { uri } = await saveStill(still, Infinity, { compress: PHOTO_QUALITY });
  await fileStore.deleteEntry(picture.uri);
  return uri;
}

async function capturePhoto(camera: Camera, fileStore: FileStore, outputUri: string): Promise<void> {
  const isIpad = Platform.OS === 'ios' && Platform.isPad;
  const picture = await camera.takePictureAsync({ quality: PHOTO_QUALITY, shutterSound: false, exif: isIpad });
  await fileStore.moveFile(isIpad ? await alignIpadPhoto(picture, fileStore) : picture.uri, outputUri);
}

/** expo-camera has no frame callback, so each frame is a silent still, reduced in native code. */
export function createCameraStream(camera: Camera, fileStore: FileStore): CameraStream {
  const captureFrame = Platform.OS === 'ios' ? captureIosFrame : captureAndroidFrame;
  return {
    captureFrame: () => captureFrame(camera, fileStore),
    capturePhoto: (outputUri) => capturePhoto(camera, fileStore, outputUri),
  };
}
