import { addEventListener, getInitialURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import type { PickedFile } from '@/services/device/FilePicker';
import type { FileStore } from '@/services/device/FileStore';
import type { IncomingFiles } from '@/services/device/IncomingFiles';
import { TemporaryFiles } from '@/services/TemporaryFiles';
import { copySuppliedFiles, isSuppliedFileUri } from './externalFiles';

/** A share intent has no URL of its own, so expo-sharing reports it as a link to this host. */
const SHARE_URL_ENDING = '://expo-sharing';

function takeFileUris(url: string): string[] {
  if (Platform.OS !== 'android' || !url.endsWith(SHARE_URL_ENDING)) return isSuppliedFileUri(url) ? [url] : [];
  const uris = getSharedPayloads().map((payload) => payload.value);
  clearSharedPayloads();
  return uris;
}

/** "Open with" and Android's share sheet: the system launches or resumes the app with a URL. */
export function createPhoneIncomingFiles(fileStore: FileStore): IncomingFiles {
  const temporaryFiles = new TemporaryFiles(fileStore);
  let hasReadInitialUrl = false;

  async function receiveFiles(uris: string[]): Promise<PickedFile[]> {
    try {
      return await copySuppliedFiles(uris, temporaryFiles);
    } finally {
      if (Platform.OS === 'ios') await Promise.all(uris.map((inboxUri) => temporaryFiles.discardEntry(inboxUri)));
    }
  }

  return {
    subscribe(listener) {
      const handleUrl = (url: string | null): void => {
        const uris = url ? takeFileUris(url) : [];
        if (uris.length > 0) listener(receiveFiles(uris));
      };
      if (!hasReadInitialUrl) void getInitialURL().then(handleUrl);
      hasReadInitialUrl = true;
      const subscription = addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
