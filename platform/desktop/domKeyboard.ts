import type { HardwareKeyboard, ModifierKeys, Shortcut } from '@/services/device/HardwareKeyboard';

interface KeyBinding {
  shortcut: Shortcut;
  key: string;
  /** Cmd on macOS, Ctrl elsewhere. */
  hasCommand?: boolean;
  hasShift?: boolean;
  /** A focused text field uses the key itself. */
  isTextEditingKey?: boolean;
}

const KEY_BINDINGS: KeyBinding[] = [
  { shortcut: 'open', key: 'O', hasCommand: true },
  { shortcut: 'save', key: 'S', hasCommand: true },
  { shortcut: 'compress', key: 'K', hasCommand: true },
  { shortcut: 'undo', key: 'Z', hasCommand: true, isTextEditingKey: true },
  { shortcut: 'redo', key: 'Z', hasCommand: true, hasShift: true, isTextEditingKey: true },
  { shortcut: 'redo', key: 'Y', hasCommand: true, isTextEditingKey: true },
  { shortcut: 'selectAll', key: 'A', hasCommand: true, isTextEditingKey: true },
  { shortcut: 'delete', key: 'Delete', isTextEditingKey: true },
  { shortcut: 'delete', key: 'Backspace', isTextEditingKey: true },
  { shortcut: 'escape', key: 'Escape' },
];

/** On a layout with no Latin letters, such as Russian, a shortcut is the key at its letter's position. */
function getKeyName({ key, code }: KeyboardEvent): string {
  return (/^[ -~]+$/.test(key) ? key : code.replace('Key', '')).toUpperCase();
}

function findShortcut(event: KeyboardEvent): Shortcut | undefined {
  const isTyping = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
  return KEY_BINDINGS.find(
    ({ key, hasCommand = false, hasShift = false, isTextEditingKey }) =>
      key.toUpperCase() === getKeyName(event) &&
      hasCommand === (event.metaKey || event.ctrlKey) &&
      hasShift === event.shiftKey &&
      !event.altKey &&
      !(isTyping && isTextEditingKey),
  )?.shortcut;
}

function getShortcutLabel(shortcut: Shortcut): string {
  const [{ key, hasCommand, hasShift }] = KEY_BINDINGS.filter((binding) => binding.shortcut === shortcut);
  const [commandLabel, shiftLabel] = navigator.userAgent.includes('Macintosh') ? ['⌘', '⇧'] : ['Ctrl+', 'Shift+'];
  return (hasCommand ? commandLabel : '') + (hasShift ? shiftLabel : '') + key;
}

export function createDomKeyboard(): HardwareKeyboard {
  let modifierKeys: ModifierKeys = { extendsRange: false, togglesItem: false };
  const recordModifierKeys = (event: PointerEvent): void => {
    modifierKeys = { extendsRange: event.shiftKey, togglesItem: event.metaKey || event.ctrlKey };
  };
  // Listeners capture, because react-native-web's text fields stop key events from bubbling.
  window.addEventListener('pointerdown', recordModifierKeys, true);
  return {
    subscribe(listener) {
      const handleKeyDown = (event: KeyboardEvent): void => {
        const shortcut = findShortcut(event);
        if (!shortcut) return;
        event.preventDefault();
        listener(shortcut);
      };
      window.addEventListener('keydown', handleKeyDown, true);
      return () => window.removeEventListener('keydown', handleKeyDown, true);
    },
    getModifierKeys: () => modifierKeys,
    getShortcutLabel,
  };
}
