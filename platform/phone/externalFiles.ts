// Files and directories that belong to other apps.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { APPLICATION_ID } from '@/constants/application';
import { SlimleafError } from '@/domain/errors';
import { splitFileName } from '@/domain/fileNames';
import { MAX_PHONE_FILE_BYTES, assertFileSize } from '@/domain/limits';
import type { PickedFile } from '@/services/device/FilePicker';
import { isInsideDirectory } from '@/services/device/FileStore';
import type { TemporaryFiles } from '@/services/TemporaryFiles';
import { attemptWrite } from './attemptWrite';
import { automationModule } from './automation/nativeModule';
import { prepareDestination } from './phoneFileStore';

interface ExternalFile {
  file: File;
  /** The name that the user knows. */
  name: string;
}

/** On iOS, and on Android. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Another app must not be able to name a private file, by its path or through this app's own content providers. */
function isForeignContentUri(uri: string): boolean {
  const authority = /^content:\/\/([\w.@-]+)\//.exec(uri)?.[1];
  return authority !== undefined && !authority.toLowerCase().includes(APPLICATION_ID);
}

/** iOS copies an opened file to `Documents/Inbox` or `tmp/BUNDLE_ID-Inbox`, and an App Intent to `INDEX-Inbox`. */
function isInboxUri(uri: string): boolean {
  return isInsideDirectory(uri, 'file://') && Paths.dirname(uri).endsWith('Inbox');
}

/** True if `uri` has the form in which this system hands over another app's file. */
export function isSuppliedFileUri(uri: string): boolean {
  return Platform.OS === 'ios' ? isInboxUri(uri) : isForeignContentUri(uri);
}

/** `File.name` is the end of the URI, which for an Android content provider is often only a document ID. */
async function readDisplayName(file: File): Promise<string> {
  const providerName = file.uri.startsWith('content://') ? await automationModule?.getDisplayName(file.uri) : null;
  return providerName ?? file.name;
}

function addDisplayNames(files: File[]): Promise<ExternalFile[]> {
  return Promise.all(files.map(async (file) => ({ file, name: await readDisplayName(file) })));
}

export function listDirectoryFiles(directory: Directory): Promise<ExternalFile[]> {
  return addDisplayNames(directory.list().filter((entry) => entry instanceof File));
}

/** A file whose name `needsContents` rejects gets a URI but no copy. A failure leaves no copy. */
export async function copyExternalFiles(
  files: ExternalFile[],
  temporaryFiles: TemporaryFiles,
  needsContents: (name: string) => boolean = () => true,
): Promise<PickedFile[]> {
  // A copy's path never contains the display name: a content provider chooses that name, and it may hold `../`.
  const copies = files.map(({ name }) => ({
    name,
    uri: temporaryFiles.createFileUri(splitFileName(name).extension || 'bin'),
  }));
  try {
    for (const [index, { file, name }] of files.entries()) {
      if (needsContents(name)) await attemptWrite(file.size, () => file.copy(prepareDestination(copies[index].uri)));
    }
    return copies;
  } catch (error) {
    await temporaryFiles.discardFiles(copies);
    throw error;
  }
}

function getSuppliedFile(uri: string): File {
  if (!isSuppliedFileUri(uri)) throw new SlimleafError('fileNotSupplied', `${uri} is not another app's file`);
  const file = new File(uri);
  assertFileSize(file.size, MAX_PHONE_FILE_BYTES);
  return file;
}

/** Copies the files that another app sent. */
export async function copySuppliedFiles(uris: string[], temporaryFiles: TemporaryFiles): Promise<PickedFile[]> {
  return copyExternalFiles(await addDisplayNames(uris.map(getSuppliedFile)), temporaryFiles);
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
