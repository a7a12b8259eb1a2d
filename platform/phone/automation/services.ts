import type { AutomationDeviceServices } from '@/services/automation/deviceServices';
import type { FileStore } from '@/services/device/FileStore';
import { automationModule } from './nativeModule';
import { createPhoneAutomation } from './phoneAutomation';

export function createPhoneAutomationServices(fileStore: FileStore): AutomationDeviceServices {
  return automationModule ? { systemAutomation: createPhoneAutomation(automationModule, fileStore) } : {};
}
