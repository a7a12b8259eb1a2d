import { useCallback } from 'react';
import type { SizeEstimates } from '@/domain/compress/operations';
import type { PdfSource } from '@/domain/pdf';
import { useAsyncValue, type AsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';

/** By file URI, which identifies the contents. */
const estimateCache = new Map<string, SizeEstimates>();

/** The value is undefined until `source` is known and has been analysed. */
export function useSizeEstimates(source: PdfSource | undefined): AsyncValue<SizeEstimates | undefined> {
  const { engine } = useServices();
  const loadEstimates = useCallback(
    async (signal: AbortSignal) => {
      if (!source) return undefined;
      const estimates =
        estimateCache.get(source.uri) ?? (await engine.run('compress.estimateSizes', { source }, { signal }));
      estimateCache.set(source.uri, estimates);
      return estimates;
    },
    [engine, source],
  );
  return useAsyncValue(loadEstimates);
}
