import type { PickedFile } from './FilePicker';

export type IncomingFilesListener = (files: Promise<PickedFile[]>, origin?: { isDirectory: boolean }) => void;

/** Files that arrive from outside: "Open with" on a phone, a drop on the desktop window. */
export interface IncomingFiles {
  /** True where files can be dropped on the window. */
  readonly acceptsDrops?: boolean;
  /** `listener` is called as the copying starts, also for files that launched the app. Returns the unsubscriber. */
  subscribe(listener: IncomingFilesListener): () => void;
}
