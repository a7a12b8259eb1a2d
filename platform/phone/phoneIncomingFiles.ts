import { File, Paths } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';
import { APPLICATION_ID } from '@/constants/application';
import { MAX_PHONE_FILE_BYTES, assertFileSize } from '@/domain/limits';
import type { PickedFile } from '@/services/device/FilePicker';
import type { FileStore } from '@/services/device/FileStore';
import type { IncomingFiles } from '@/services/device/IncomingFiles';
import { TemporaryFiles } from '@/services/TemporaryFiles';
import { copyExternalFile } from './externalFiles';

/** iOS copies an opened file to `Documents/Inbox` or `tmp/BUNDLE_ID-Inbox`. */
function isInboxUrl(url: string): boolean {
  return url.startsWith('file://') && Paths.dirname(url).endsWith('Inbox');
}

/** Another app must not be able to name a private file, by its path or through this app's own content providers. */
export function isForeignContentUrl(url: string): boolean {
  const authority = /^content:\/\/([\w.@-]+)\//.exec(url)?.[1];
  return authority !== undefined && !authority.toLowerCase().includes(APPLICATION_ID);
}

/** "Open with": the system launches or resumes the app with the file's URL. */
export function createPhoneIncomingFiles(fileStore: FileStore): IncomingFiles {
  const temporaryFiles = new TemporaryFiles(fileStore);
  const isOpenedFileUrl = Platform.OS === 'ios' ? isInboxUrl : isForeignContentUrl;
  let hasReadInitialUrl = false;

  async function receiveFile(url: string): Promise<PickedFile[]> {
    const file = new File(url);
    try {
      assertFileSize(file.size, MAX_PHONE_FILE_BYTES);
      return [await copyExternalFile(file, temporaryFiles)];
    } finally {
      if (isInboxUrl(url)) await temporaryFiles.discardEntry(url);
    }
  }

  return {
    subscribe(listener) {
      const handleUrl = (url: string | null): void => {
        if (url && isOpenedFileUrl(url)) listener(receiveFile(url));
      };
      if (!hasReadInitialUrl) void getInitialURL().then(handleUrl);
      hasReadInitialUrl = true;
      const subscription = addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
