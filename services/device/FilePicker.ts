import { SlimleafError } from '@/domain/errors';

/** A copy of a user's file in the app's cache directory. Whoever receives it moves or deletes it. */
export interface PickedFile {
  uri: string;
  /** The name that the user knows, with its extension. */
  name: string;
}

export interface PickOptions {
  allowsMultiple: boolean;
}

/** The system's pickers. Each resolves to an empty list when the user cancels. */
export interface FilePicker {
  /** `convertible` also offers every type that opens as a PDF. */
  pickFiles(types: 'pdf' | 'convertible' | 'any', options: PickOptions): Promise<PickedFile[]>;
  pickPhotos(options: PickOptions): Promise<PickedFile[]>;
  /**
   * The visible files directly inside a directory that the user chooses. Those of other types than PDF may have no
   * copy. Rejects with `emptyDirectory` if there are none.
   */
  pickDirectoryFiles(): Promise<PickedFile[]>;
}

export function assertDirectoryHasFiles(fileCount: number): void {
  if (fileCount === 0) throw new SlimleafError('emptyDirectory', 'the directory has no visible file');
}
