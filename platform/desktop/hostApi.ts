// The interface between the desktop window and its Node host. Each call is `POST /api/METHOD` with a JSON array.
import type { SerializedError } from '@/domain/errors';
import type { DesktopShell } from '@/services/device/DesktopShell';
import type { PickedFile } from '@/services/device/FilePicker';
import type { FileStore } from '@/services/device/FileStore';
import type { KeyValueStore } from '@/services/device/KeyValueStore';
import type { SecretStore } from '@/services/device/SecretStore';
import type { OutgoingFile } from '@/services/device/ShareTarget';

export type StoreDirectories = Pick<FileStore, 'dataDirectoryUri' | 'cacheDirectoryUri'>;
export type HostFileMethods = Omit<FileStore, keyof StoreDirectories | 'getImageUri'>;

export interface HostApi extends HostFileMethods, KeyValueStore, SecretStore, Omit<DesktopShell, 'addCloseGuard'> {
  getDirectories(): Promise<StoreDirectories>;
  /** `noDialog` means that the system has no directory dialog that the host can show. */
  saveToChosenDirectory(files: OutgoingFile[]): Promise<'saved' | 'cancelled' | 'noDialog'>;
  /** Copies into `directoryUri` the files that were named on a command line since the last call. */
  takeLaunchFiles(directoryUri: string): Promise<PickedFile[]>;
  /** Time servers send no CORS headers, so the window cannot make this request itself. */
  postTimestampRequest(url: string, bodyBase64: string): Promise<{ status: number; bodyBase64: string }>;
}

export interface HostResponse {
  result?: unknown;
  error?: SerializedError;
}

export const API_PATH = '/api/';
/** An event stream that stays open while the window does. An event means that `takeLaunchFiles` has files. */
export const EVENTS_PATH = '/events';
/** Serves the stored image that its `uri` parameter names. */
export const IMAGE_PATH = '/image';
export const ENGINE_ASSET_PATH = '/engine/';
