import type { CameraOrientation, CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Dimensions, Platform } from 'react-native';
import type { Rotation, Size } from '@/domain/geometry';
import type { FileStore } from '@/services/device/FileStore';
import { FRAME_LONG_EDGE, FRAME_QUALITY, PHOTO_QUALITY, type CameraStream } from '@/services/scanning/CameraSource';

type Camera = Pick<CameraView, 'takePictureAsync'>;

const PORTRAIT_ROTATIONS: Record<CameraOrientation, Rotation> = {
  portrait: 0,
  landscapeLeft: 90,
  portraitUpsideDown: 180,
  landscapeRight: 270,
};

/** A landscape window has followed the device's rotation, as a still does. A portrait one may be locked. */
function isWindowPortrait(): boolean {
  const { width, height } = Dimensions.get('screen');
  return height > width;
}

/**
 * expo-camera turns a still upright for how the device is held, which over a table flips at a slight tilt, while the
 * preview follows the window. iOS reports the orientation that it used. Android does not, but with `exif` it leaves
 * the pixels as its landscape sensor read them.
 */
function getPortraitRotation(still: Size, orientation: CameraOrientation): Rotation {
  if (Platform.OS === 'ios') return PORTRAIT_ROTATIONS[orientation];
  return still.width > still.height ? 90 : 0;
}

async function captureFrame(camera: Camera, fileStore: FileStore, orientation: CameraOrientation): Promise<string> {
  const isPortrait = isWindowPortrait();
  const exif = isPortrait && Platform.OS === 'android';
  const still = await camera.takePictureAsync({ pictureRef: true, shutterSound: false, quality: FRAME_QUALITY, exif });
  // Each holds a native bitmap, and the garbage collector runs too seldom to free one for every frame.
  const references: { release(): void }[] = [still];
  try {
    const context = ImageManipulator.manipulate(still);
    references.push(context);
    context.resize(still.width > still.height ? { width: FRAME_LONG_EDGE } : { height: FRAME_LONG_EDGE });
    if (isPortrait) context.rotate(getPortraitRotation(still, orientation));
    const image = await context.renderAsync();
    references.push(image);
    const { uri, base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: FRAME_QUALITY, base64: true });
    await fileStore.deleteEntry(uri);
    if (!base64) throw new Error('saveAsync returned no base64 data');
    return base64;
  } finally {
    references.forEach((reference) => reference.release());
  }
}

/** expo-camera has no frame callback, so each frame is a silent still, reduced in native code. */
export function createCameraStream(
  camera: Camera,
  fileStore: FileStore,
  getOrientation: () => CameraOrientation,
): CameraStream {
  return {
    captureFrame: () => captureFrame(camera, fileStore, getOrientation()),
    async capturePhoto(outputUri) {
      const { uri } = await camera.takePictureAsync({ quality: PHOTO_QUALITY, shutterSound: false });
      await fileStore.moveFile(uri, outputUri);
    },
  };
}
