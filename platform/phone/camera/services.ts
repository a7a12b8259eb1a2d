import type { FileStore } from '@/services/device/FileStore';
import type { ScanningDeviceServices } from '@/services/scanning/deviceServices';
import { createPhoneCameraSource } from './phoneCameraSource';

export const createPhoneCameraServices = (fileStore: FileStore): ScanningDeviceServices => ({
  cameraSource: createPhoneCameraSource(fileStore),
});
