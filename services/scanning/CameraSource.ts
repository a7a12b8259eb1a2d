import type { ComponentType } from 'react';
import type { Size } from '@/domain/geometry';

/** Large enough to show whether print is in focus, and twice the size at which the engine finds edges. */
export const FRAME_LONG_EDGE = 800;
/** From 0 to 1. */
export const FRAME_QUALITY = 0.8;
export const PHOTO_QUALITY = 0.9;

/** `unavailable` means that the device has no camera. */
export type CameraAccess = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface CameraDevice {
  id: string;
  label: string;
}

/** A running camera. Calls must not overlap. */
export interface CameraStream {
  /** Absent for a phone's camera, which is 4:3 and turns with the window. */
  imageSize?: Size;
  /**
   * Resolves to a JPEG in base64, at most FRAME_LONG_EDGE pixels long and oriented like the preview.
   * The preview shows the centre of this image, scaled to cover its view.
   */
  captureFrame(): Promise<string>;
  /** Writes a full-resolution JPEG. */
  capturePhoto(outputUri: string): Promise<void>;
}

export interface CameraPreviewProps {
  /** Null selects the default camera. */
  deviceId: string | null;
  isTorchOn: boolean;
  /** The callbacks must keep their identity: a change can restart the camera. */
  onReady(stream: CameraStream): void;
  onError(error: unknown): void;
}

export interface CameraSource {
  /** Fills its parent, and holds the camera while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
  hasTorch: boolean;
  /** Never prompts. */
  getAccess(): Promise<CameraAccess>;
  requestAccess(): Promise<CameraAccess>;
  /** Lists the cameras to choose from, the default first. Null where the app always uses the same one. */
  listDevices: (() => Promise<CameraDevice[]>) | null;
  /** Opens the page on which access is granted. Null where an app cannot open it. */
  openSettings: (() => Promise<void>) | null;
}
