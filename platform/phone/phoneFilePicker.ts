import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { mayBePdf } from '@/domain/batch/batchJob';
import { CONVERTIBLE_MIME_TYPES, isHeicFile } from '@/domain/convert/formats';
import { splitFileName } from '@/domain/fileNames';
import { PDF_MIME_TYPE } from '@/domain/pdf';
import { assertDirectoryHasFiles, type FilePicker, type PickedFile } from '@/services/device/FilePicker';
import type { FileStore } from '@/services/device/FileStore';
import { TemporaryFiles } from '@/services/TemporaryFiles';
import { copyExternalFiles, listDirectoryFiles, pickDirectory } from './externalFiles';
import { phoneImageDecoder } from './phoneImageDecoder';

const MIME_TYPES = {
  pdf: [PDF_MIME_TYPE],
  // The systems know no MIME type for Markdown: iOS classes it as text, and Android as binary.
  convertible: [PDF_MIME_TYPE, ...CONVERTIBLE_MIME_TYPES, 'text/*', 'application/octet-stream'],
  any: ['*/*'],
};

export function createPhoneFilePicker(fileStore: FileStore): FilePicker {
  const temporaryFiles = new TemporaryFiles(fileStore);

  /** Takes a picker's cache copy, so that it is deleted with the app's other temporary files. */
  async function takeCopy(copyUri: string, name: string): Promise<PickedFile> {
    const uri = temporaryFiles.createFileUri(splitFileName(name).extension || 'bin');
    await fileStore.moveFile(copyUri, uri);
    return { uri, name };
  }

  async function takePhoto(copyUri: string, originalName: string | null | undefined): Promise<PickedFile> {
    const copyName = new File(copyUri).name;
    const { stem } = splitFileName(originalName ?? copyName);
    if (!isHeicFile(copyName)) return takeCopy(copyUri, `${stem}.${splitFileName(copyName).extension}`);
    const uri = temporaryFiles.createFileUri('jpg');
    await phoneImageDecoder.convertHeicToJpeg(copyUri, uri).finally(() => temporaryFiles.discardEntry(copyUri));
    return { uri, name: `${stem}.jpg` };
  }

  return {
    async pickFiles(types, { allowsMultiple }) {
      const { assets } = await getDocumentAsync({ type: MIME_TYPES[types], multiple: allowsMultiple });
      return Promise.all((assets ?? []).map(({ uri, name }) => takeCopy(uri, name)));
    },
    async pickPhotos({ allowsMultiple }) {
      const { assets } = await launchImageLibraryAsync({
        allowsMultipleSelection: allowsMultiple,
        orderedSelection: true,
      });
      const photos: PickedFile[] = [];
      // One at a time: a decoded photo takes up to 200 MB.
      for (const { uri, fileName } of assets ?? []) photos.push(await takePhoto(uri, fileName));
      return photos;
    },
    async pickDirectoryFiles() {
      const directory = await pickDirectory();
      if (!directory) return [];
      const collator = new Intl.Collator(undefined, { numeric: true });
      const files = (await listDirectoryFiles(directory))
        .filter(({ name }) => !name.startsWith('.'))
        .sort((first, second) => collator.compare(first.name, second.name));
      assertDirectoryHasFiles(files.length);
      // A directory such as Downloads can hold gigabytes of videos, which Batch only lists as skipped.
      return copyExternalFiles(files, temporaryFiles, mayBePdf);
    },
  };
}
