export type Shortcut = 'open' | 'save' | 'undo' | 'redo' | 'delete' | 'compress' | 'selectAll' | 'escape';

export interface ModifierKeys {
  /** Shift. */
  extendsRange: boolean;
  /** Cmd on macOS, Ctrl elsewhere. */
  togglesItem: boolean;
}

export interface HardwareKeyboard {
  /** Returns the unsubscriber. */
  subscribe(listener: (shortcut: Shortcut) => void): () => void;
  getModifierKeys(): ModifierKeys;
  /** Such as "⌘S" or "Ctrl+S". */
  getShortcutLabel(shortcut: Shortcut): string;
}
