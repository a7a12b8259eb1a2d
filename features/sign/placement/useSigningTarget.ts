import { useCallback } from 'react';
import type { Size } from '@/domain/geometry';
import type { SigningOptions } from '@/domain/security/operations';
import { useAsyncValue, type AsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import { useWorkingCopy } from '@/hooks/useWorkingCopy';
import type { WorkingCopy } from '@/services/editSession/WorkingCopies';

/** The document to sign, with its pending edits. */
export interface SigningTarget extends WorkingCopy, SigningOptions {
  pageSizes: Size[];
}

export function useSigningTarget(documentId: string): Omit<AsyncValue<SigningTarget | undefined>, 'lastValue'> {
  const { engine, pagePreviews } = useServices();
  const { value: workingCopy, ...workingCopyLoad } = useWorkingCopy(documentId);
  const target = useAsyncValue(
    useCallback(
      async (signal) => {
        if (!workingCopy) return undefined;
        const [{ pageSizes }, options] = await Promise.all([
          pagePreviews.loadPdfInfo(workingCopy.source, signal),
          engine.run('security.getSigningOptions', { source: workingCopy.source }, { signal }),
        ]);
        return { ...workingCopy, ...options, pageSizes };
      },
      [engine, pagePreviews, workingCopy],
    ),
  );
  return workingCopyLoad.hasFailed ? { ...workingCopyLoad, value: undefined } : target;
}
