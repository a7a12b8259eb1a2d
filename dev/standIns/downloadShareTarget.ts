import { downloadFiles } from '@/platform/desktop/downloadFiles';
import type { FileStore } from '@/services/device/FileStore';
import type { ShareTarget } from '@/services/device/ShareTarget';

/** A browser has no share sheet, so every outgoing file is downloaded. */
export function createDownloadShareTarget(fileStore: FileStore): ShareTarget {
  return {
    shareFile: (file) => downloadFiles(fileStore, [file]),
    saveFiles: (files) => downloadFiles(fileStore, files).then(() => true),
  };
}
