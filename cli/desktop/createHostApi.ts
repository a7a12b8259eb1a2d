import { copyFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { publishFile, withStagingDirectory } from '@/cli/output';
import { SlimleafError } from '@/domain/errors';
import { createId } from '@/domain/ids';
import { MAX_DESKTOP_FILE_BYTES, assertFileSize } from '@/domain/limits';
import { TIMESTAMP_TIMEOUT_MS, isValidTimestampUrl } from '@/domain/security/timestamp';
import { accessFile } from '@/engine/hosts/node/fileErrors';
import type { HostApi, HostFileMethods } from '@/platform/desktop/hostApi';
import type { PickedFile } from '@/services/device/FilePicker';
import { joinUri, type FileStore } from '@/services/device/FileStore';
import type { KeyValueStore } from '@/services/device/KeyValueStore';
import type { OutgoingFile } from '@/services/device/ShareTarget';
import { showDirectoryDialog } from './directoryDialog';
import type { FileManagerIntegration } from './fileManager/actions';
import { keychainStore } from './keychainStore';

export interface HostResources {
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  fileManager: FileManagerIntegration;
  /** Paths from command lines that the window has not taken yet. */
  launchPaths: string[];
}

/** Returns `uri` if it is inside the store's directories, and throws otherwise. */
function confineUri(uri: string, { dataDirectoryUri, cacheDirectoryUri }: FileStore): string {
  const filePath = path.resolve(fileURLToPath(uri));
  const isInside = (directoryUri: string): boolean => filePath.startsWith(fileURLToPath(directoryUri) + path.sep);
  if (isInside(dataDirectoryUri) || isInside(cacheDirectoryUri)) return uri;
  throw new SlimleafError('fileAccessDenied', `${uri} is outside the app's directories`);
}

function createFileMethods(store: FileStore): HostFileMethods {
  const checkUri = (uri: string): string => confineUri(uri, store);
  return {
    getInfo: (uri) => store.getInfo(checkUri(uri)),
    listNames: (uri) => store.listNames(checkUri(uri)),
    readChunk: (uri, position) => store.readChunk(checkUri(uri), position),
    writeChunk: (uri, position, base64) => store.writeChunk(checkUri(uri), position, base64),
    copyFile: (sourceUri, destinationUri) => store.copyFile(checkUri(sourceUri), checkUri(destinationUri)),
    moveFile: (sourceUri, destinationUri) => store.moveFile(checkUri(sourceUri), checkUri(destinationUri)),
    deleteEntry: (uri) => store.deleteEntry(checkUri(uri)),
  };
}

async function copyToDirectory(files: OutgoingFile[], directory: string): Promise<void> {
  await withStagingDirectory(directory, async (stagingDirectory) => {
    const stagedPath = path.join(stagingDirectory, 'output');
    for (const { uri, name } of files) {
      await accessFile(directory, () => copyFile(fileURLToPath(uri), stagedPath));
      await publishFile(stagedPath, path.join(directory, path.basename(name)));
    }
  });
}

async function copyLaunchFile(filePath: string, directoryUri: string, fileStore: FileStore): Promise<PickedFile> {
  assertFileSize((await accessFile(filePath, () => stat(filePath))).size, MAX_DESKTOP_FILE_BYTES);
  const uri = joinUri(directoryUri, createId());
  await fileStore.copyFile(pathToFileURL(filePath).href, uri);
  return { uri, name: path.basename(filePath) };
}

const postTimestampRequest: HostApi['postTimestampRequest'] = async (url, bodyBase64) => {
  if (!isValidTimestampUrl(url)) throw new SlimleafError('timestampFailed', `url ${url} is not an HTTPS URL`);
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/timestamp-query' },
    body: Buffer.from(bodyBase64, 'base64'),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMESTAMP_TIMEOUT_MS),
  });
  return { status: response.status, bodyBase64: Buffer.from(await response.arrayBuffer()).toString('base64') };
};

/** No method takes a path outside the app's directories: other locations come only from a dialog or a command line. */
export function createHostApi({ fileStore, keyValueStore, fileManager, launchPaths }: HostResources): HostApi {
  const { dataDirectoryUri, cacheDirectoryUri } = fileStore;
  return {
    ...createFileMethods(fileStore),
    ...keyValueStore,
    ...keychainStore,
    postTimestampRequest,
    getDirectories: async () => ({ dataDirectoryUri, cacheDirectoryUri }),
    hasFileManagerActions: () => fileManager.isInstalled(),
    setFileManagerActions: (isEnabled) => (isEnabled ? fileManager.installActions() : fileManager.removeActions()),
    takeLaunchFiles: (directoryUri) =>
      Promise.all(
        launchPaths
          .splice(0)
          .map((filePath) => copyLaunchFile(filePath, confineUri(directoryUri, fileStore), fileStore)),
      ),
    async saveToChosenDirectory(files) {
      files.forEach(({ uri }) => confineUri(uri, fileStore));
      const choice = await showDirectoryDialog();
      if (typeof choice === 'string') return choice;
      await copyToDirectory(files, choice.directory);
      return 'saved';
    },
  };
}
