export interface OutgoingFile {
  uri: string;
  /** One sanitized path component, with its extension. */
  name: string;
  mimeType: string;
}

/** The ways in which a file leaves the app. */
export interface ShareTarget {
  /** Opens the share sheet. The caller may delete `file` once this resolves. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Copies files to a directory that the user chooses, under names that are not taken. False if the user cancels. */
  saveFiles(files: OutgoingFile[]): Promise<boolean>;
}
