import { fromByteArray, toByteArray } from 'base64-js';
import { DESKTOP_ENGINE_LIMITS } from '@/domain/engineLimits';
import { getPackedFileName } from '@/domain/engineProtocol';
import type { DesktopShell } from '@/services/device/DesktopShell';
import type { DeviceServices } from '@/services/device/DeviceServices';
import { PAID_DOWNLOAD_ENTITLEMENTS } from '@/services/device/Entitlements';
import type { FileStore } from '@/services/device/FileStore';
import type { ShareTarget } from '@/services/device/ShareTarget';
import { WEB_CRYPTO, createHttpTimestampClient, type TimestampPlatform } from '@/services/signing/httpTimestampClient';
import { createDesktopCameraSource } from './camera/desktopCameraSource';
import { desktopImageDecoder } from './desktopImageDecoder';
import { createDesktopIncomingFiles } from './desktopIncomingFiles';
import { createDomFilePicker } from './domFilePicker';
import { createDomKeyboard } from './domKeyboard';
import { downloadFiles } from './downloadFiles';
import { ENGINE_ASSET_PATH, IMAGE_PATH } from './hostApi';
import { bindHostMethod, bindHostMethods } from './hostClient';
import { createIframeTransport } from './iframeTransport';
import { PointerSignaturePad } from './signing/PointerSignaturePad';

async function createHostFileStore(): Promise<FileStore> {
  return {
    ...(await bindHostMethod('getDirectories')()),
    ...bindHostMethods('getInfo', 'listNames', 'readChunk', 'writeChunk', 'copyFile', 'moveFile', 'deleteEntry'),
    getImageUri: (uri) => `${IMAGE_PATH}?${new URLSearchParams({ uri })}`,
  };
}

/** A desktop has no share sheet, so a shared file goes to Downloads. */
function createDesktopShareTarget(fileStore: FileStore): ShareTarget {
  return {
    shareFile: (file) => downloadFiles(fileStore, [file]),
    async saveFiles(files) {
      const outcome = await bindHostMethod('saveToChosenDirectory')(files);
      if (outcome === 'noDialog') await downloadFiles(fileStore, files);
      return outcome !== 'cancelled';
    },
  };
}

const fetchThroughHost: TimestampPlatform['fetch'] = async (url, { body }) => {
  const { status, bodyBase64 } = await bindHostMethod('postTimestampRequest')(url, fromByteArray(body));
  return new Response(toByteArray(bodyBase64) as BodyInit, { status });
};

const addCloseGuard: DesktopShell['addCloseGuard'] = (hasUnsavedWork) => {
  const handleUnload = (event: BeforeUnloadEvent): void => {
    if (hasUnsavedWork()) event.preventDefault();
  };
  window.addEventListener('beforeunload', handleUnload);
  return () => window.removeEventListener('beforeunload', handleUnload);
};

export async function createDesktopServices(): Promise<DeviceServices> {
  const fileStore = await createHostFileStore();
  return {
    fileStore,
    keyValueStore: bindHostMethods('getItem', 'getEntries', 'setItem', 'removeItem'),
    secretStore: bindHostMethods('getSecret', 'setSecret', 'deleteSecret'),
    filePicker: createDomFilePicker(fileStore),
    shareTarget: createDesktopShareTarget(fileStore),
    incomingFiles: createDesktopIncomingFiles(fileStore),
    imageDecoder: desktopImageDecoder,
    engineTransport: createIframeTransport(
      DESKTOP_ENGINE_LIMITS,
      (name) => ENGINE_ASSET_PATH + getPackedFileName(name),
    ),
    entitlements: PAID_DOWNLOAD_ENTITLEMENTS,
    hardwareKeyboard: createDomKeyboard(),
    desktopShell: { ...bindHostMethods('hasFileManagerActions', 'setFileManagerActions'), addCloseGuard },
    timestampClient: createHttpTimestampClient({ ...WEB_CRYPTO, fetch: fetchThroughHost }),
    cameraSource: createDesktopCameraSource(fileStore),
    SignaturePad: PointerSignaturePad,
  };
}
