import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import type { PdfSource } from '@/domain/pdf';
import { withPdfium } from '@/engine/pdfium/pdfium';
import { PdfiumDocument } from '@/engine/pdfium/PdfiumDocument';
import type { EngineHost } from '@/engine/runtime/host';

interface CacheEntry extends PdfSource {
  sizeBytes: number;
  /** The file's bytes until PDFium first needs them. */
  contents: Uint8Array | PdfiumDocument;
}

/** Compare alternates between two files, so that many stay open whatever their size. */
const MIN_ENTRY_COUNT = 2;
const MAX_ENTRY_COUNT = 6;
const MAX_CACHED_BYTES = 60 * BYTES_PER_MEGABYTE;

/** Least recently used first. The app never changes a file in place, so a URI identifies its contents. */
const entries: CacheEntry[] = [];

function removeEntry(entry: CacheEntry): void {
  entries.splice(entries.indexOf(entry), 1);
}

function closeEntry(entry: CacheEntry): void {
  removeEntry(entry);
  if (entry.contents instanceof PdfiumDocument) entry.contents.close();
}

function isOverLimit(): boolean {
  const cachedBytes = entries.reduce((total, entry) => total + entry.sizeBytes, 0);
  return entries.length > (cachedBytes > MAX_CACHED_BYTES ? MIN_ENTRY_COUNT : MAX_ENTRY_COUNT);
}

/** Keeps bytes that have crossed the transport, so that rendering does not read the file again. */
export function cacheFile(source: PdfSource, bytes: Uint8Array): CacheEntry {
  entries.filter(({ uri }) => uri === source.uri).forEach(closeEntry);
  const entry = { ...source, sizeBytes: bytes.length, contents: bytes };
  entries.push(entry);
  while (isOverLimit()) closeEntry(entries[0]);
  return entry;
}

function findEntry(source: PdfSource): CacheEntry | undefined {
  return entries.find(({ uri, password }) => uri === source.uri && password === source.password);
}

async function getEntry(host: EngineHost, source: PdfSource): Promise<CacheEntry> {
  const entry = findEntry(source);
  if (!entry) return cacheFile(source, await host.readFile(source.uri));
  removeEntry(entry);
  entries.push(entry);
  return entry;
}

/** Returns undefined unless PDFium has the file open. */
export function copyOpenFile(source: PdfSource): Uint8Array | undefined {
  const contents = findEntry(source)?.contents;
  return contents instanceof PdfiumDocument ? contents.copyFileBytes() : undefined;
}

export async function withCachedDocument<Result>(
  host: EngineHost,
  source: PdfSource,
  action: (document: PdfiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await withPdfium(host, async (pdfium) => {
      const entry = await getEntry(host, source);
      if (entry.contents instanceof Uint8Array)
        entry.contents = new PdfiumDocument(pdfium, entry.contents, entry.password);
      entry.contents.trimCaches();
      return action(entry.contents);
    });
  } catch (error) {
    // The open documents were in the heap that the trap corrupted.
    if (error instanceof WebAssembly.RuntimeError) entries.length = 0;
    throw error;
  }
}
