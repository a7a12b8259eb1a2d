import { fromByteArray } from 'base64-js';
import { MemoryHost } from '@/testing/memoryHost';
import { createScenePhoto } from '@/testing/scanFixtures';
import { createTestEngine } from '@/testing/testEngine';
import { PageTracker } from './PageTracker';

const FRAME = fromByteArray(createScenePhoto({ size: { width: 300, height: 400 } }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs the real detector on a camera that delivers two frames a second. */
function startTracker() {
  const stream = {
    captureFrame: jest.fn(() => new Promise<string>((resolve) => setTimeout(() => resolve(FRAME), 500))),
    capturePhoto: jest.fn(async () => undefined),
  };
  const callbacks = { onReady: jest.fn(), onError: jest.fn() };
  const tracker = new PageTracker(createTestEngine(new MemoryHost()));
  return { tracker, stream, ...callbacks, stopTracking: tracker.startTracking(stream, callbacks) };
}

test('a still page is ready within two seconds', async () => {
  const { onReady } = startTracker();
  await jest.advanceTimersByTimeAsync(1999);
  expect(onReady).toHaveBeenCalled();
});

test('a page that stays in view is captured once', async () => {
  const { tracker, stream, onReady } = startTracker();
  onReady.mockImplementation(() => tracker.capturePhoto(stream, 'photo.jpg'));
  await jest.advanceTimersByTimeAsync(6000);
  expect(stream.capturePhoto).toHaveBeenCalledTimes(1);
});

test('a page photographed before its first frame is not captured again', async () => {
  const { tracker, stream, onReady } = startTracker();
  void tracker.capturePhoto(stream, 'photo.jpg');
  await jest.advanceTimersByTimeAsync(4000);
  expect(onReady).not.toHaveBeenCalled();
});

test('a photo waits for the frame in flight', async () => {
  const { tracker, stream } = startTracker();
  void tracker.capturePhoto(stream, 'photo.jpg');
  await jest.advanceTimersByTimeAsync(400);
  expect(stream.capturePhoto).not.toHaveBeenCalled();
});

test('no frame is requested after tracking stops', async () => {
  const { stream, stopTracking } = startTracker();
  stopTracking();
  await jest.advanceTimersByTimeAsync(3000);
  expect(stream.captureFrame).toHaveBeenCalledTimes(1);
});

test('frames that keep failing are reported once', async () => {
  const { stream, onError } = startTracker();
  stream.captureFrame.mockRejectedValue(new Error('capture failed'));
  await jest.advanceTimersByTimeAsync(10_000);
  expect(onError).toHaveBeenCalledTimes(1);
});
