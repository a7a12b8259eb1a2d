import { File, type Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { findUnusedFileName } from '@/domain/fileNames';
import { joinUri, type FileStore } from '@/services/device/FileStore';
import type { OutgoingFile, ShareTarget } from '@/services/device/ShareTarget';
import { TemporaryFiles } from '@/services/TemporaryFiles';
import { attemptWrite } from './attemptWrite';
import { listDirectoryFiles, pickDirectory } from './externalFiles';

export function createPhoneShareTarget(fileStore: FileStore): ShareTarget {
  const temporaryFiles = new TemporaryFiles(fileStore);

  /** Always creates a new file: on Android, writing over a longer one can leave its last bytes. */
  async function copyToDirectory({ uri, name }: OutgoingFile, directory: Directory): Promise<void> {
    const stagingDirectoryUri = temporaryFiles.createDirectoryUri();
    const stagedFile = new File(joinUri(stagingDirectoryUri, name));
    try {
      await fileStore.copyFile(uri, stagedFile.uri);
      await attemptWrite(stagedFile.size, () => stagedFile.copy(directory));
    } finally {
      await temporaryFiles.discardEntry(stagingDirectoryUri);
    }
  }

  return {
    async shareFile({ uri, name, mimeType }) {
      const copyUri = temporaryFiles.createSharedCopyUri(name);
      try {
        await fileStore.copyFile(uri, copyUri);
        await shareAsync(copyUri, { mimeType, dialogTitle: name });
      } catch (error) {
        await temporaryFiles.discardEntry(copyUri);
        throw error;
      }
      // iOS resolves when the chosen activity has finished. An Android app may read the file long after that.
      if (Platform.OS === 'ios') await temporaryFiles.discardEntry(copyUri);
    },
    async saveFiles(files) {
      const directory = await pickDirectory();
      if (!directory) return false;
      const usedNames = (await listDirectoryFiles(directory)).map(({ name }) => name);
      for (const file of files) {
        const name = findUnusedFileName(file.name, usedNames);
        await copyToDirectory({ ...file, name }, directory);
        usedNames.push(name);
      }
      return true;
    },
  };
}
