import type { LibraryDocument } from '@/domain/document';
import { SlimleafError, hasErrorCode } from '@/domain/errors';
import { splitFileName } from '@/domain/fileNames';
import type { AppServices } from '@/services/AppServices';
import type { PickedFile } from '@/services/device/FilePicker';

/** Checks that `file` is a PDF that opens, then moves it into the library. On failure the file stays where it is. */
export async function importPdf(
  { engine, library }: Pick<AppServices, 'engine' | 'library'>,
  file: PickedFile,
  { password, signal }: { password?: string; signal?: AbortSignal } = {},
): Promise<LibraryDocument> {
  const { stem, extension } = splitFileName(file.name);
  const source = { uri: file.uri, password };
  try {
    const summary = await engine.run('view.inspectPdf', { source }, { signal });
    return await library.addDocument({ ...source, summary }, extension === 'pdf' ? stem : file.name, 'import');
  } catch (error) {
    if (!hasErrorCode(error, 'notPdf') || extension === 'pdf') throw error;
    throw new SlimleafError('unsupportedFile', `unsupported file type: ${file.name}`);
  }
}
