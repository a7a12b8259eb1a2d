import type { Edit } from './edits';

export const MAX_UNDO_COUNT = 50;

export interface EditHistory {
  /** Every pending edit, oldest first. One that is too old to undo stays applied. */
  edits: Edit[];
  /** How many of the newest `edits` can be undone. */
  undoCount: number;
  redoStack: Edit[];
}

export const EMPTY_HISTORY: EditHistory = { edits: [], undoCount: 0, redoStack: [] };

export function pushEdit({ edits, undoCount }: EditHistory, edit: Edit): EditHistory {
  return { edits: [...edits, edit], undoCount: Math.min(undoCount + 1, MAX_UNDO_COUNT), redoStack: [] };
}

export function undoEdit(history: EditHistory): EditHistory {
  const { edits, undoCount, redoStack } = history;
  if (undoCount === 0) return history;
  return { edits: edits.slice(0, -1), undoCount: undoCount - 1, redoStack: [...redoStack, ...edits.slice(-1)] };
}

export function redoEdit(history: EditHistory): EditHistory {
  const edit = history.redoStack.at(-1);
  return edit ? { ...pushEdit(history, edit), redoStack: history.redoStack.slice(0, -1) } : history;
}
