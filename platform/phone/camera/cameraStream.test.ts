import type { CameraOrientation } from 'expo-camera';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { MemoryFileStore } from '@/dev/standIns/MemoryFileStore';
import { createCameraStream } from './cameraStream';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** The still is landscape: as Android's sensor reads it, and as iOS delivers it from a device on its side. */
function setUpCamera(orientation: CameraOrientation = 'landscapeLeft') {
  const fileStore = new MemoryFileStore();
  const still = { width: 4032, height: 3024, release: jest.fn() };
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      const uri = `${fileStore.cacheDirectoryUri}/frame.jpg`;
      await fileStore.writeChunk(uri, 0, 'AAAA');
      return { uri, base64: 'AAAA' };
    }),
  };
  const context = { resize: jest.fn(), rotate: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as unknown as ImageManipulatorContext);
  const takePictureAsync = jest.fn().mockResolvedValue(still);
  const stream = createCameraStream({ takePictureAsync }, fileStore, () => orientation);
  return { stream, fileStore, takePictureAsync, still, context, image };
}

test('a frame is a silent still', async () => {
  const { stream, takePictureAsync } = setUpCamera();
  await stream.captureFrame();
  expect(takePictureAsync).toHaveBeenCalledWith(expect.objectContaining({ pictureRef: true, shutterSound: false }));
});

test('a frame is reduced in native code', async () => {
  const { stream, context } = setUpCamera();
  await stream.captureFrame();
  expect(context.resize).toHaveBeenCalledWith({ width: 800 });
});

test('a frame from a tilted device is turned to match the portrait preview', async () => {
  const { stream, context } = setUpCamera('landscapeRight');
  await stream.captureFrame();
  expect(context.rotate).toHaveBeenCalledWith(Platform.select({ ios: 270, android: 90 }));
});

test('a frame leaves no file', async () => {
  const { stream, fileStore } = setUpCamera();
  await stream.captureFrame();
  expect(fileStore.files.size).toBe(0);
});

test('every native bitmap is released when a frame fails', async () => {
  const { stream, still, context, image } = setUpCamera();
  image.saveAsync.mockRejectedValue(new Error('no space left'));
  await expect(stream.captureFrame()).rejects.toThrow('no space left');
  expect([still, context, image].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

test('a photo is moved out of the camera cache', async () => {
  const { stream, fileStore, takePictureAsync } = setUpCamera();
  const [uri, outputUri] = ['Camera/1.jpg', 'photo.jpg'].map((name) => `${fileStore.cacheDirectoryUri}/${name}`);
  await fileStore.writeChunk(uri, 0, 'AAAA');
  takePictureAsync.mockResolvedValue({ uri });
  await stream.capturePhoto(outputUri);
  expect([...fileStore.files.keys()]).toEqual([outputUri]);
});
