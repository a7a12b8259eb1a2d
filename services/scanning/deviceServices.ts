import type { CameraSource } from './CameraSource';

export interface ScanningDeviceServices {
  cameraSource: CameraSource;
}
