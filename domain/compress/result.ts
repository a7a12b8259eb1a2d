export interface PageSaving {
  /** Starts at 1. */
  page: number;
  before: number;
  after: number;
}

/** What the bytes of a file are spent on. The values add up to its size. */
export interface ByteBreakdown {
  images: number;
  fonts: number;
  /** Content streams: text and vector drawing. */
  content: number;
  attachments: number;
  other: number;
}

export interface CompressionResult {
  originalBytes: number;
  /** Equals `originalBytes` when nothing was gained: the output is then a copy of the input. */
  outputBytes: number;
  pageSavings: PageSaving[];
  /** Null, as is `chosenQuality`, when the result is lossless. */
  chosenDpi: number | null;
  chosenQuality: number | null;
  /** True when there is no target. */
  targetMet: boolean;
  outputBreakdown: ByteBreakdown;
}

/** Rounded to one decimal. */
export function getSavingPercent(beforeBytes: number, afterBytes: number): number {
  return beforeBytes === 0 ? 0 : Math.round((1 - afterBytes / beforeBytes) * 1000) / 10;
}

export function isAlreadyOptimized(result: CompressionResult): boolean {
  return result.outputBytes >= result.originalBytes;
}
