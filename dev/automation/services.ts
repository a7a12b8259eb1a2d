import type { AutomationDeviceServices } from '@/services/automation/deviceServices';
import type { FileStore } from '@/services/device/FileStore';
import { StandInAutomation } from './StandInAutomation';

export function createStandInAutomationServices(fileStore: FileStore): AutomationDeviceServices {
  const systemAutomation = new StandInAutomation(fileStore);
  // The browser tests and the browser's console send requests through this.
  Object.assign(window, { slimleafAutomation: systemAutomation });
  return { systemAutomation };
}
