import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';

export interface SheetOptions {
  /** False ignores the backdrop, Android's back button and Escape. */
  isDismissible?: boolean;
  /** Centred, on phones too. */
  isDialog?: boolean;
  /** The sheet blocks input at once, but appears only after this time. */
  delayMs?: number;
}

export interface Sheet extends SheetOptions {
  id: number;
  content: ReactNode;
  /** True while the sheet animates out. */
  isClosing: boolean;
  dismiss: () => void;
}

export interface SnackbarContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface OverlayState {
  /** The last is on top. */
  sheets: Sheet[];
  snackbar: (SnackbarContent & { id: number }) | null;
}

/** What OverlayHost shows above every screen. */
export const overlayStore = createStore<OverlayState>(() => ({ sheets: [], snackbar: null }));

let nextId = 1;

/** Shows a sheet. Resolves to the value given to `closeSheet`, or to undefined if the user dismisses it. */
export function showSheet<Value>(
  renderContent: (closeSheet: (value?: Value) => void) => ReactNode,
  options: SheetOptions = {},
): Promise<Value | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = nextId++;
    const closeSheet = (value?: Value): void => {
      Keyboard.dismiss();
      overlayStore.setState(({ sheets }) => ({
        sheets: sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
      }));
      resolve(value);
    };
    const dismiss = (): void => {
      if (options.isDismissible !== false) closeSheet();
    };
    const sheet: Sheet = { ...options, id, content: renderContent(closeSheet), isClosing: false, dismiss };
    overlayStore.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  });
}

export function removeSheet(id: number): void {
  overlayStore.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
}

export function getTopSheet({ sheets }: OverlayState): Sheet | undefined {
  return sheets.findLast((sheet) => !sheet.isClosing);
}

export function showSnackbar(content: SnackbarContent): void {
  overlayStore.setState({ snackbar: { ...content, id: nextId++ } });
}

export function hideSnackbar(): void {
  overlayStore.setState({ snackbar: null });
}
