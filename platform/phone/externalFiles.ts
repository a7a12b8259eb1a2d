// Files and directories that belong to other apps.
import { Directory, type File } from 'expo-file-system';
import type { PickedFile } from '@/services/device/FilePicker';
import type { TemporaryFiles } from '@/services/TemporaryFiles';
import { attemptWrite } from './attemptWrite';

/** On iOS, and on Android. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** The file is copied into a directory, because only then does Android name the copy by a content URI's display name. */
export async function copyExternalFile(file: File, temporaryFiles: TemporaryFiles): Promise<PickedFile> {
  const directory = new Directory(temporaryFiles.createDirectoryUri());
  try {
    await attemptWrite(file.size, () => {
      directory.create({ intermediates: true });
      return file.copy(directory);
    });
  } catch (error) {
    await temporaryFiles.discardEntry(directory.uri);
    throw error;
  }
  const [{ uri, name }] = directory.list();
  return { uri, name };
}

/** Resolves to null when the user cancels, which the module reports as an error. */
export async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code: string }).code)) return null;
    throw error;
  }
}
