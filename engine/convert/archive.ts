import { unzipSync } from 'fflate';
import { MAX_EXPANDED_BYTES, assertFileSize } from '@/domain/limits';

/** Any hierarchical URL serves as the base for resolving relative paths; nothing is requested from it. */
const ARCHIVE_ROOT_URL = 'file:///';

/** A ZIP-based document. Entries are decompressed on request, into buffers of their declared size. */
export class Archive {
  private readonly namesByLowerCase = new Map<string, string>();

  /** Reads only the directory, and throws `fileTooLarge` if the entries expand past the limit. */
  constructor(private readonly bytes: Uint8Array) {
    let expandedBytes = 0;
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        expandedBytes += originalSize;
        this.namesByLowerCase.set(name.replaceAll('\\', '/').toLowerCase(), name);
        return false;
      },
    });
    assertFileSize(expandedBytes, MAX_EXPANDED_BYTES);
  }

  hasEntry(path: string): boolean {
    return this.namesByLowerCase.has(path.toLowerCase());
  }

  readEntry(path: string): Uint8Array | null {
    const entryName = this.namesByLowerCase.get(path.toLowerCase());
    return entryName ? unzipSync(this.bytes, { filter: ({ name }) => name === entryName })[entryName] : null;
  }
}

/** Keeps a malformed escape sequence as it is. */
export function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Returns the path of the entry that `reference` names from the entry `basePath`, or null for an external URL. */
export function resolveEntryPath(basePath: string, reference: string): string | null {
  if (/^\s*([a-z][a-z0-9+.-]*:|[/\\]{2})/i.test(reference)) return null;
  const baseUrl = ARCHIVE_ROOT_URL + basePath.split('/').map(encodeURIComponent).join('/');
  return decodePercentEscapes(new URL(reference, baseUrl).pathname.slice(1));
}
