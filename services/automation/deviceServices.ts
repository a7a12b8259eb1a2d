import type { SystemAutomation } from './SystemAutomation';

export interface AutomationDeviceServices {
  /** Absent on the desktop, where automation goes through the command line. */
  systemAutomation?: SystemAutomation;
}
