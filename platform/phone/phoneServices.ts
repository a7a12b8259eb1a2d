import type { DeviceServices } from '@/services/device/DeviceServices';
import { PAID_DOWNLOAD_ENTITLEMENTS } from '@/services/device/Entitlements';
import { automationModule } from './automation/nativeModule';
import { createPhoneAutomation } from './automation/phoneAutomation';
import { createPhoneCameraSource } from './camera/phoneCameraSource';
import { createPhoneFilePicker } from './phoneFilePicker';
import { createPhoneFileStore } from './phoneFileStore';
import { phoneImageDecoder } from './phoneImageDecoder';
import { createPhoneIncomingFiles } from './phoneIncomingFiles';
import { phoneKeyValueStore } from './phoneKeyValueStore';
import { phoneSecretStore } from './phoneSecretStore';
import { createPhoneShareTarget } from './phoneShareTarget';
import { CanvasSignaturePad } from './signing/CanvasSignaturePad';
import { phoneTimestampClient } from './signing/phoneTimestampClient';
import { WebViewTransport } from './WebViewTransport';

export interface PhoneServices extends DeviceServices {
  engineTransport: WebViewTransport;
}

export function createPhoneServices(): PhoneServices {
  const fileStore = createPhoneFileStore();
  return {
    fileStore,
    keyValueStore: phoneKeyValueStore,
    secretStore: phoneSecretStore,
    filePicker: createPhoneFilePicker(fileStore),
    shareTarget: createPhoneShareTarget(fileStore),
    incomingFiles: createPhoneIncomingFiles(fileStore),
    imageDecoder: phoneImageDecoder,
    engineTransport: new WebViewTransport(fileStore),
    entitlements: PAID_DOWNLOAD_ENTITLEMENTS,
    timestampClient: phoneTimestampClient,
    SignaturePad: CanvasSignaturePad,
    cameraSource: createPhoneCameraSource(fileStore),
    systemAutomation: automationModule ? createPhoneAutomation(automationModule, fileStore) : undefined,
  };
}
