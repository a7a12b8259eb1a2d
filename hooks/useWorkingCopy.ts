import { useCallback } from 'react';
import { getWorkingCopies, type WorkingCopy } from '@/services/editSession/WorkingCopies';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';
import { useDocument, useDocumentSource } from './useDocument';
import { useEditHistory } from './useEditSession';
import { useServices } from './useServices';

/** The document with its pending edits, as a file. A temporary one is deleted when the component unmounts. */
export function useWorkingCopy(documentId: string): AsyncValue<WorkingCopy> {
  const workingCopies = getWorkingCopies(useServices());
  const document = useDocument(documentId);
  const source = useDocumentSource(document);
  const { edits } = useEditHistory(documentId);
  const { sizeBytes, pageCount, isEncrypted, hasDigitalSignature } = document;
  return useAsyncValue(
    useCallback(
      async (signal) =>
        edits.length > 0
          ? workingCopies.acquireCopy(source, edits, signal)
          : { source, summary: { sizeBytes, pageCount, isEncrypted, hasDigitalSignature }, hasEdits: false },
      [workingCopies, source, edits, sizeBytes, pageCount, isEncrypted, hasDigitalSignature],
    ),
  );
}
