import type { SystemAutomation } from '@/services/automation/SystemAutomation';
import type { CameraSource } from '@/services/scanning/CameraSource';
import type { SignaturePad } from '@/services/signing/SignaturePad';
import type { TimestampClient } from '@/services/signing/TimestampClient';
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
export interface DeviceServices {
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  filePicker: FilePicker;
  shareTarget: ShareTarget;
  incomingFiles: IncomingFiles;
  imageDecoder: ImageDecoder;
  engineTransport: EngineTransport;
  entitlements: Entitlements;
  cameraSource: CameraSource;
  timestampClient: TimestampClient;
  SignaturePad: SignaturePad;
  /** Absent on the desktop, where automation goes through the command line. */
  systemAutomation?: SystemAutomation;
  /** Absent on a touch device. */
  hardwareKeyboard?: HardwareKeyboard;
  desktopShell?: DesktopShell;
}
