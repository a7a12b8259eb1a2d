import type { FileStore } from '@/services/device/FileStore';
import type { ScanningDeviceServices } from '@/services/scanning/deviceServices';

export const createStandInCameraServices = (_fileStore: FileStore): ScanningDeviceServices => ({});
