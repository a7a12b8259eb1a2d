export type SigningDeviceServices = Record<never, never>;
