import { Asset } from 'expo-asset';
import { ENGINE_ASSET_MODULES } from '@/generated/engine/assets';
import { desktopImageDecoder } from '@/platform/desktop/desktopImageDecoder';
import { createDomFilePicker } from '@/platform/desktop/domFilePicker';
import { createDomKeyboard } from '@/platform/desktop/domKeyboard';
import { createIframeTransport } from '@/platform/desktop/iframeTransport';
import { PointerSignaturePad } from '@/platform/desktop/signing/PointerSignaturePad';
import { PHONE_ENGINE_LIMITS } from '@/platform/phone/enginePageSettings';
import type { DeviceServices } from '@/services/device/DeviceServices';
import { StandInAutomation } from './automation/StandInAutomation';
import { createStandInCameraSource } from './camera/standInCameraSource';
import { devSettings, registerModes } from './devSettings';
import { createFakeServices } from './fakeServices';
import { BrowserFileStore } from './standIns/BrowserFileStore';
import { createDownloadShareTarget } from './standIns/downloadShareTarget';
import { ENGINE_MODES, FaultyTransport } from './standIns/FaultyTransport';
import { STORAGE_MODES } from './standIns/MemoryFileStore';
import { createKeyValueStandIn, createSecretStandIn } from './standIns/recordStores';

/** The phone's services as a browser can provide them. */
export async function createBrowserServices(): Promise<DeviceServices> {
  const fileStore = registerModes('storage', STORAGE_MODES, new BrowserFileStore());
  await fileStore.restoreFiles();
  const transport = new FaultyTransport(
    createIframeTransport(PHONE_ENGINE_LIMITS, (name) => Asset.fromModule(ENGINE_ASSET_MODULES[name]).uri),
  );
  const services: DeviceServices = {
    fileStore,
    keyValueStore: createKeyValueStandIn(localStorage),
    secretStore: createSecretStandIn(sessionStorage),
    filePicker: createDomFilePicker(fileStore),
    shareTarget: createDownloadShareTarget(fileStore),
    incomingFiles: { subscribe: () => () => undefined },
    imageDecoder: desktopImageDecoder,
    engineTransport: registerModes('engine', ENGINE_MODES, transport),
    hardwareKeyboard: matchMedia('(pointer: fine)').matches ? createDomKeyboard() : undefined,
    SignaturePad: PointerSignaturePad,
    cameraSource: createStandInCameraSource(fileStore),
    systemAutomation: new StandInAutomation(fileStore),
    ...createFakeServices(),
  };
  new URLSearchParams(location.search).forEach((mode, name) => devSettings.get(name)?.setMode(mode));
  // The browser tests switch modes, inspect storage and send action requests through these.
  Object.assign(window, { slimleafDev: { devSettings, fileStore }, slimleafAutomation: services.systemAutomation });
  return services;
}
