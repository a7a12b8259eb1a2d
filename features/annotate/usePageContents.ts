import { useCallback } from 'react';
import { normalizeRotation, transformRect } from '@/domain/geometry';
import { getSourceToDisplayMatrix, type EditedPage } from '@/domain/pages/editedPage';
import type { PdfSource } from '@/domain/pdf';
import type { Annotation } from '@/domain/stamp/annotations';
import { getTextScope, type PageWord } from '@/domain/view/text';
import { useAsyncValue, type AsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';

/** Returns the editable annotations of each page of the saved file. */
export function useSavedAnnotations(source: PdfSource): AsyncValue<Annotation[][]> {
  const { engine } = useServices();
  return useAsyncValue(
    useCallback(
      async (signal) => (await engine.run('stamp.listAnnotations', { source }, { signal })).annotationsByPage,
      [engine, source],
    ),
  );
}

/** Returns the words of `page` in display space, or undefined while they load. A page that cannot be read has none. */
export function usePageWords(source: PdfSource, page: EditedPage): PageWord[] | undefined {
  const { engine } = useServices();
  const { sourceIndex, sourceSize, cropRect, rotation } = page;
  const loadWords = useCallback(
    async (signal: AbortSignal) => {
      const geometry = { sourceIndex, sourceSize, cropRect, rotation, stamps: [] };
      const { words } = await engine.run('view.readWords', { source, scope: getTextScope(geometry) }, { signal });
      const matrix = getSourceToDisplayMatrix(geometry);
      return words.map((word) => ({
        ...word,
        rect: transformRect(word.rect, matrix),
        rotation: normalizeRotation(word.rotation + rotation),
      }));
    },
    [engine, source, sourceIndex, sourceSize, cropRect, rotation],
  );
  const { value, hasFailed } = useAsyncValue(loadWords);
  return hasFailed ? [] : value;
}
