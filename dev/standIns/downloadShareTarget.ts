import type { OutgoingFile, ShareTarget } from '@/services/device/ShareTarget';
import type { MemoryFileStore } from './MemoryFileStore';

/** Chromium drops downloads that start faster than ten a second. */
const DOWNLOAD_INTERVAL_MS = 120;

/** A browser has no share sheet, so every outgoing file is downloaded. */
export function createDownloadShareTarget(fileStore: MemoryFileStore): ShareTarget {
  async function downloadFile({ uri, name, mimeType }: OutgoingFile): Promise<void> {
    const href = URL.createObjectURL(new Blob([fileStore.getBytes(uri) as BlobPart], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  }
  return {
    shareFile: downloadFile,
    async saveFiles(files) {
      for (const file of files) await downloadFile(file);
      return true;
    },
  };
}
