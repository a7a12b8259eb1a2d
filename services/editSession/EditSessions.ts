import { createStore } from 'zustand/vanilla';
import { EMPTY_HISTORY, pushEdit, redoEdit, undoEdit, type EditHistory } from '@/domain/pages/editHistory';
import type { Edit } from '@/domain/pages/edits';
import { createServiceGetter } from '@/services/AppServices';
import type { DocumentLibrary } from '@/services/library/DocumentLibrary';

/** The pending edits of the open documents. They belong to one version, and are dropped when it is replaced. */
export class EditSessions {
  /** By the file name of the version. */
  readonly store = createStore<Record<string, EditHistory>>(() => ({}));

  constructor(private readonly library: DocumentLibrary) {
    library.store.subscribe(({ documents }) => {
      const fileNames = new Set(documents.map((document) => document.fileName));
      const currentEntries = Object.entries(this.store.getState()).filter(([fileName]) => fileNames.has(fileName));
      this.store.setState(Object.fromEntries(currentEntries), true);
    });
  }

  getHistory(documentId: string): EditHistory {
    return this.store.getState()[this.library.getDocument(documentId).fileName] ?? EMPTY_HISTORY;
  }

  addEdit(documentId: string, edit: Edit): void {
    this.updateHistory(documentId, (history) => pushEdit(history, edit));
  }

  undoEdit(documentId: string): void {
    this.updateHistory(documentId, undoEdit);
  }

  redoEdit(documentId: string): void {
    this.updateHistory(documentId, redoEdit);
  }

  discardEdits(documentId: string): void {
    this.updateHistory(documentId, () => EMPTY_HISTORY);
  }

  private updateHistory(documentId: string, getNextHistory: (history: EditHistory) => EditHistory): void {
    const { fileName } = this.library.getDocument(documentId);
    this.store.setState({ [fileName]: getNextHistory(this.getHistory(documentId)) });
  }
}

export const getEditSessions = createServiceGetter(({ library }) => new EditSessions(library));
