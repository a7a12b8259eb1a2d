import { chooseDocumentSource } from '@/components/document/DocumentSourceSheet';
import type { LibraryDocument } from '@/domain/document';
import { useDocumentAccess } from './useDocumentAccess';
import { useImport } from './useImport';
import { useServices } from './useServices';

/** Returns a function that has the user choose a recent document or browse for one. The result is unlocked. */
export function useDocumentPicker(): () => Promise<LibraryDocument | undefined> {
  const { library } = useServices();
  const { pickAndImportPdfs } = useImport();
  const { unlockDocument } = useDocumentAccess();
  return async () => {
    const choice = library.store.getState().documents.length > 0 ? await chooseDocumentSource() : 'browse';
    if (choice === 'browse') return (await pickAndImportPdfs({ allowsMultiple: false }))[0];
    return choice && (await unlockDocument(choice)) ? choice : undefined;
  };
}
