/** What only a desktop has. */
export interface DesktopShell {
  hasFileManagerActions(): Promise<boolean>;
  /** Adds the right-click actions to the system's file manager, or removes them. */
  setFileManagerActions(isEnabled: boolean): Promise<void>;
  /** Has the window ask before it closes whenever `hasUnsavedWork` returns true. Returns the remover. */
  addCloseGuard(hasUnsavedWork: () => boolean): () => void;
}
