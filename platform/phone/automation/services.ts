import type { FileStore } from '@/services/device/FileStore';
import type { AutomationDeviceServices } from '@/services/automation/deviceServices';

export const createPhoneAutomationServices = (_fileStore: FileStore): AutomationDeviceServices => ({});
