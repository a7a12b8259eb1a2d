import type { CameraPictureOptions } from 'expo-camera';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { Orientation, getOrientationAsync } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';
import { MemoryFileStore } from '@/dev/standIns/MemoryFileStore';
import { rotateSize, type Rotation } from '@/domain/geometry';
import { createCameraStream } from './cameraStream';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
}));

const SENSOR_SIZE = { width: 4032, height: 3024 };
/** `rotation` is clockwise from the sensor. */
const POSES: Record<string, { orientation: Orientation; rotation: Rotation; exifOrientation: number }> = {
  portrait: { orientation: Orientation.PORTRAIT_UP, rotation: 90, exifOrientation: 6 },
  upsideDown: { orientation: Orientation.PORTRAIT_DOWN, rotation: 270, exifOrientation: 8 },
  landscapeRight: { orientation: Orientation.LANDSCAPE_RIGHT, rotation: 0, exifOrientation: 1 },
  landscapeLeft: { orientation: Orientation.LANDSCAPE_LEFT, rotation: 180, exifOrientation: 3 },
};

/** As in expo-camera, a still follows the device's tilt, except on Android with `exif`. */
function setUpCamera({ screen = POSES.portrait, tilt = POSES.landscapeRight } = {}) {
  jest.mocked(getOrientationAsync).mockResolvedValue(screen.orientation);
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ ...rotateSize(SENSOR_SIZE, screen.rotation), scale: 1, fontScale: 1 });
  const fileStore = new MemoryFileStore();
  const native = { referenceCount: 0, rotation: 0 };
  const createReference = () => {
    native.referenceCount++;
    return { release: () => native.referenceCount-- };
  };
  const createFile = async (name: string) => {
    const uri = `${fileStore.cacheDirectoryUri}/${name}`;
    await fileStore.writeChunk(uri, 0, 'AAAA');
    return { uri, base64: 'AAAA' };
  };
  const resize = jest.fn();
  const saveAsync = jest.fn(() => createFile('saved.jpg'));
  const context = {
    resize,
    rotate: (degrees: number) => (native.rotation = (native.rotation + degrees) % 360),
    renderAsync: async () => ({ ...createReference(), saveAsync }),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockImplementation(() => ({ ...createReference(), ...context }) as unknown as ImageManipulatorContext);
  const takePictureAsync = jest.fn().mockImplementation(async ({ pictureRef, exif }: CameraPictureOptions) => {
    native.rotation = Platform.OS === 'android' && exif ? 0 : tilt.rotation;
    const size = rotateSize(SENSOR_SIZE, native.rotation as Rotation);
    if (pictureRef) return { ...size, ...createReference() };
    return { ...size, ...(await createFile('still.jpg')), exif: exif && { Orientation: tilt.exifOrientation } };
  });
  const stream = createCameraStream({ takePictureAsync }, fileStore);
  const outputUri = `${fileStore.cacheDirectoryUri}/photo.jpg`;
  return { stream, fileStore, outputUri, native, takePictureAsync, resize, saveAsync };
}

afterEach(() => jest.restoreAllMocks());

test('a frame is a silent still', async () => {
  const { stream, takePictureAsync } = setUpCamera();
  await stream.captureFrame();
  expect(takePictureAsync).toHaveBeenCalledWith(expect.objectContaining({ shutterSound: false }));
});

test('a frame is reduced in native code', async () => {
  const { stream, resize } = setUpCamera();
  await stream.captureFrame();
  expect(resize).toHaveBeenCalledWith({ width: 800 });
});

describe.each(Object.entries(POSES))('with a %s screen', (_screenName, screen) => {
  test.each(Object.entries(POSES))('a frame taken at a %s tilt matches the preview', async (_tiltName, tilt) => {
    const { stream, native } = setUpCamera({ screen, tilt });
    await stream.captureFrame();
    expect(native.rotation).toBe(screen.rotation);
  });
});

test("a frame follows the screen's shape when its orientation is unknown", async () => {
  const { stream, native } = setUpCamera({ screen: { ...POSES.portrait, orientation: Orientation.UNKNOWN } });
  await stream.captureFrame();
  expect(native.rotation).toBe(POSES.portrait.rotation);
});

test('a frame leaves no file', async () => {
  const { stream, fileStore } = setUpCamera();
  await stream.captureFrame();
  expect(fileStore.files.size).toBe(0);
});

test('a frame that fails leaves no native bitmap or file', async () => {
  const { stream, fileStore, native, saveAsync } = setUpCamera();
  saveAsync.mockRejectedValue(new Error('no space left'));
  await expect(stream.captureFrame()).rejects.toThrow('no space left');
  expect([native.referenceCount, fileStore.files.size]).toEqual([0, 0]);
});

test('a photo is moved out of the camera cache', async () => {
  const { stream, fileStore, outputUri } = setUpCamera();
  await stream.capturePhoto(outputUri);
  expect([...fileStore.files.keys()]).toEqual([outputUri]);
});

test("a phone's photo follows its tilt", async () => {
  const { stream, native, outputUri } = setUpCamera({ tilt: POSES.landscapeLeft });
  await stream.capturePhoto(outputUri);
  expect(native.rotation).toBe(POSES.landscapeLeft.rotation);
});

if (Platform.OS === 'ios') {
  const iosPlatform = Platform;
  test("an iPad's photo matches the preview", async () => {
    jest.spyOn(iosPlatform, 'isPad', 'get').mockReturnValue(true);
    const { stream, native, outputUri } = setUpCamera({ screen: POSES.landscapeLeft, tilt: POSES.portrait });
    await stream.capturePhoto(outputUri);
    expect(native.rotation).toBe(POSES.landscapeLeft.rotation);
  });
}
