import type { Rect, Rotation } from '@/domain/geometry';
import type { EditedPage } from '@/domain/pages/editedPage';
import type { PdfSource } from '@/domain/pdf';

/** A page of the saved file. Only the words that touch `region`, if there is one, are read. */
export interface TextScope {
  pageIndex: number;
  region: Rect | null;
}

export interface PageWord {
  text: string;
  rect: Rect;
  rotation: Rotation;
  lineIndex: number;
}

/** One rectangle for each line that the match is on. */
export type TextMatch = Rect[];

export const MAX_QUERY_LENGTH = 200;

export type TextOperations = {
  'view.readWords': { request: { source: PdfSource; scope: TextScope }; result: { words: PageWord[] } };
  /** Returns counts for as many leading `scopes` as take a short time, so that pages render between calls. */
  'view.countMatches': {
    request: { source: PdfSource; scopes: TextScope[]; query: string };
    result: { matchCounts: number[]; hasText: boolean };
  };
  'view.findMatches': {
    request: { source: PdfSource; scope: TextScope; query: string };
    result: { matches: TextMatch[] };
  };
};

export function getTextScope({ sourceIndex, cropRect }: EditedPage): TextScope {
  return { pageIndex: sourceIndex, region: cropRect };
}
