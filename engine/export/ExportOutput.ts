import { Zip, ZipPassThrough } from 'fflate';
import { SlimleafError } from '@/domain/errors';
import type { ExportRequest, ExportedFile } from '@/domain/export/operations';
import { sanitizeFileStem } from '@/domain/fileNames';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import type { ModuleEnvironment } from '@/engine/runtime/operation';
import { getTotalLength } from '@/engine/runtime/bytes';

const MIME_TYPES = {
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  jpg: 'image/jpeg',
  md: 'text/markdown',
  png: 'image/png',
  txt: 'text/plain',
  zip: 'application/zip',
};
/** The limit of the ZIP format without its 64-bit extension. */
const MAX_ARCHIVE_ENTRY_COUNT = 65_535;

type Extension = keyof typeof MIME_TYPES;

/** Pads `number` with zeros to the length of `maxNumber`, so that file names sort in order. */
export function formatFileNumber(number: number, maxNumber: number): string {
  return `${number}`.padStart(`${maxNumber}`.length, '0');
}

/** Writes an export's files to its output directory, or gathers them for one archive. */
export class ExportOutput {
  private readonly files: ExportedFile[] = [];
  private readonly entries: { suffix: string; extension: Extension; bytes: Uint8Array }[] = [];
  private archivedBytes = 0;

  constructor(
    private readonly request: ExportRequest,
    private readonly environment: ModuleEnvironment,
  ) {}

  /** `suffix` follows the request's stem in the file's name. */
  async addFile(suffix: string, extension: Extension, bytes: Uint8Array): Promise<void> {
    if (this.request.packaging === 'files') return this.writeFile(suffix, extension, [bytes]);
    this.entries.push({ suffix, extension, bytes });
    this.archivedBytes += bytes.length;
    const { maxFileBytes } = this.environment.limits;
    if (this.archivedBytes <= maxFileBytes && this.entries.length <= MAX_ARCHIVE_ENTRY_COUNT) return;
    const limit = maxFileBytes / BYTES_PER_MEGABYTE;
    const message = `the archive exceeds the limit of ${limit} MB or ${MAX_ARCHIVE_ENTRY_COUNT} files`;
    throw new SlimleafError('exportTooLarge', message, { limit });
  }

  /** Returns the written files in the order of their names. */
  async finishFiles(): Promise<ExportedFile[]> {
    const [firstEntry] = this.entries;
    const isArchive = this.entries.length > 1 || this.request.packaging === 'archive';
    if (isArchive) await this.writeFile('', 'zip', this.createArchive());
    else if (firstEntry) await this.writeFile(firstEntry.suffix, firstEntry.extension, [firstEntry.bytes]);
    return this.files.sort((first, second) => (first.name < second.name ? -1 : 1));
  }

  private getFileName(suffix: string, extension: Extension): string {
    return `${sanitizeFileStem(this.request.stem)}${suffix}.${extension}`;
  }

  /** Stores the entries, because images are already compressed. */
  private createArchive(): Uint8Array[] {
    const chunks: Uint8Array[] = [];
    const archive = new Zip((error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
    });
    for (const { suffix, extension, bytes } of this.entries.sort((first, second) =>
      first.suffix < second.suffix ? -1 : 1,
    )) {
      const entry = new ZipPassThrough(this.getFileName(suffix, extension));
      archive.add(entry);
      entry.push(bytes, true);
    }
    archive.end();
    return chunks;
  }

  private async writeFile(suffix: string, extension: Extension, chunks: Uint8Array[]): Promise<void> {
    const uri = `${this.request.outputDirectoryUri}/export${suffix}.${extension}`;
    this.files.push({
      uri,
      name: this.getFileName(suffix, extension),
      mimeType: MIME_TYPES[extension],
      sizeBytes: getTotalLength(chunks),
    });
    await this.environment.host.writeFile(uri, chunks);
  }
}
