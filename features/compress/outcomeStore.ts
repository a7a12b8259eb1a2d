import { useState } from 'react';
import { createStore } from 'zustand/vanilla';
import type { CompressionResult } from '@/domain/compress/result';
import type { CompressionSettings } from '@/domain/compress/settings';
import type { PdfSource } from '@/domain/pdf';
import type { FinishedPdf } from '@/services/library/DocumentLibrary';

export interface CompressionOutcome {
  original: PdfSource;
  /** A temporary file, which Preview saves or deletes. */
  output: FinishedPdf;
  /** True if `original` includes edits that are pending in the Editor. */
  hasEdits: boolean;
  settings: CompressionSettings;
  result: CompressionResult;
}

/** Hands a finished compression to Preview and Compare. It holds a password, so it is not a route parameter. */
export const outcomeStore = createStore<{ outcome: CompressionOutcome | null }>(() => ({ outcome: null }));

/** The outcome that was current when the calling screen opened. */
export function useOutcome(): CompressionOutcome {
  const [outcome] = useState(outcomeStore.getState().outcome);
  if (!outcome) throw new Error('the screen was opened with no compression outcome');
  return outcome;
}
