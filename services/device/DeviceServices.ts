import type { AutomationDeviceServices } from '@/services/automation/deviceServices';
import type { ScanningDeviceServices } from '@/services/scanning/deviceServices';
import type { SigningDeviceServices } from '@/services/signing/deviceServices';
import type { DesktopShell } from './DesktopShell';
import type { EngineTransport } from './EngineTransport';
import type { Entitlements } from './Entitlements';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { HardwareKeyboard } from './HardwareKeyboard';
import type { ImageDecoder } from './ImageDecoder';
import type { IncomingFiles } from './IncomingFiles';
import type { KeyValueStore } from './KeyValueStore';
import type { SecretStore } from './SecretStore';
import type { ShareTarget } from './ShareTarget';

/** Everything that touches a device. An entry point passes these to the app. */
export interface DeviceServices extends AutomationDeviceServices, ScanningDeviceServices, SigningDeviceServices {
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  filePicker: FilePicker;
  shareTarget: ShareTarget;
  incomingFiles: IncomingFiles;
  imageDecoder: ImageDecoder;
  engineTransport: EngineTransport;
  entitlements: Entitlements;
  /** Absent on a touch device. */
  hardwareKeyboard?: HardwareKeyboard;
  desktopShell?: DesktopShell;
}
