import type { FileStore } from '@/services/device/FileStore';
import type { ScanningDeviceServices } from '@/services/scanning/deviceServices';
import { createStandInCameraSource } from './standInCameraSource';

export const createStandInCameraServices = (fileStore: FileStore): ScanningDeviceServices => ({
  cameraSource: createStandInCameraSource(fileStore),
});
