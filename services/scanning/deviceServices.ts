export type ScanningDeviceServices = Record<never, never>;
