import type { PickedFile } from './FilePicker';

export type IncomingFilesListener = (files: Promise<PickedFile[]>) => void;

/** Files that arrive from outside: "Open with" on a phone, a drop on the desktop window. */
export interface IncomingFiles {
  /** `listener` is called as the copying starts, also for files that launched the app. Returns the unsubscriber. */
  subscribe(listener: IncomingFilesListener): () => void;
}
