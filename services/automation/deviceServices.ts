export type AutomationDeviceServices = Record<never, never>;
