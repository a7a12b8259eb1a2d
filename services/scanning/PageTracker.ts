import { createStore } from 'zustand/vanilla';
import type { Size } from '@/domain/geometry';
import type { Engine } from '@/domain/operations';
import { INITIAL_CAPTURE_STATE, markCaptured, observeFrame, type AutoCaptureState } from '@/domain/scan/autoCapture';
import { SerialQueue } from '@/domain/SerialQueue';
import type { CameraStream } from './CameraSource';

/** More than about eight frames a second would cost battery and show nothing new. */
const MIN_FRAME_INTERVAL_MS = 120;
const RETRY_INTERVAL_MS = 500;
/** A camera drops single frames while it starts or changes its settings. */
const REPORTED_FAILURE_COUNT = 5;

export interface TrackerState extends AutoCaptureState {
  frameSize: Size | null;
}

export interface TrackerCallbacks {
  /** Called after each frame in which the page is ready to be captured. */
  onReady(): void;
  /** Called once when frames keep failing. Tracking continues. */
  onError(error: unknown): void;
}

/** Follows the page in the camera's view, with one frame in flight. */
export class PageTracker {
  readonly store = createStore<TrackerState>(() => ({ ...INITIAL_CAPTURE_STATE, frameSize: null }));
  /** Per stream, because a call to a camera that was unmounted may never settle. */
  private readonly cameraQueues = new WeakMap<CameraStream, SerialQueue>();

  constructor(private readonly engine: Engine) {}

  /** Returns a function that stops the tracking. */
  startTracking(stream: CameraStream, callbacks: TrackerCallbacks): () => void {
    const controller = new AbortController();
    void this.trackFrames(stream, callbacks, controller.signal);
    return () => {
      controller.abort();
      this.store.setState(({ lastCapture }) => ({ ...INITIAL_CAPTURE_STATE, lastCapture }));
    };
  }

  /** Marks the page first, so that a failed capture is not repeated at every frame. */
  capturePhoto(stream: CameraStream, outputUri: string): Promise<void> {
    this.store.setState(markCaptured);
    return this.getCameraQueue(stream).runTask(() => stream.capturePhoto(outputUri));
  }

  /** Lets the page that was captured last be captured again. */
  clearLastCapture(): void {
    this.store.setState({ lastCapture: null });
  }

  private getCameraQueue(stream: CameraStream): SerialQueue {
    const queue = this.cameraQueues.get(stream) ?? new SerialQueue();
    this.cameraQueues.set(stream, queue);
    return queue;
  }

  private async trackFrames(stream: CameraStream, callbacks: TrackerCallbacks, signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    while (!signal.aborted) {
      const intervalMs = failureCount > 0 ? RETRY_INTERVAL_MS : MIN_FRAME_INTERVAL_MS;
      const intervalEnd = new Promise((resolve) => setTimeout(resolve, intervalMs));
      try {
        await this.trackFrame(stream, signal);
        failureCount = 0;
        if (!signal.aborted && this.store.getState().status === 'ready') callbacks.onReady();
      } catch (error) {
        failureCount++;
        if (!signal.aborted && failureCount === REPORTED_FAILURE_COUNT) callbacks.onError(error);
      }
      await intervalEnd;
    }
  }

  private async trackFrame(stream: CameraStream, signal: AbortSignal): Promise<void> {
    const jpegBase64 = await this.getCameraQueue(stream).runTask(() => stream.captureFrame());
    const timestampMs = performance.now();
    const { frameSize, page } = await this.engine.run('scan.analyzeFrame', { jpegBase64 }, { signal });
    if (!signal.aborted) this.store.setState((state) => ({ ...observeFrame(state, page, timestampMs), frameSize }));
  }
}
