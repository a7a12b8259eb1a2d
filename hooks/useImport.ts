import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/overlay/overlayStore';
import { promptPassword } from '@/components/overlay/PasswordSheet';
import { runWithProgress, type ProgressJob } from '@/components/overlay/ProgressSheet';
import { getInputFormat } from '@/domain/convert/formats';
import type { LibraryDocument } from '@/domain/document';
import { hasErrorCode } from '@/domain/errors';
import type { PickOptions, PickedFile } from '@/services/device/FilePicker';
import { importPdf } from '@/services/library/importPdf';
import { useAppNavigation } from './navigation';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

export interface Importer {
  /** Adds PDFs to the library, asking for passwords. Files that fail are reported, and left out of the result. */
  importPdfs(files: PickedFile[]): Promise<LibraryDocument[]>;
  pickAndImportPdfs(options: PickOptions): Promise<LibraryDocument[]>;
  /** Imports the PDFs and sends the other files to Convert. A single PDF opens in the Editor. */
  openFiles(files: PickedFile[]): Promise<void>;
  pickAndOpenFiles(): Promise<void>;
}

export function useImport(): Importer {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const navigation = useAppNavigation();
  const services = useServices();

  async function importWithPassword(file: PickedFile, signal: AbortSignal): Promise<LibraryDocument | undefined> {
    try {
      return await importPdf(services, file, { signal });
    } catch (error) {
      if (!hasErrorCode(error, 'passwordRequired')) throw error;
      return promptPassword(file.name, (password) => importPdf(services, file, { password }));
    }
  }

  async function importEachFile(files: PickedFile[], job: ProgressJob): Promise<LibraryDocument[]> {
    const documents: LibraryDocument[] = [];
    const failureMessages: string[] = [];
    for (const [index, file] of files.entries()) {
      const title = t(files.length > 1 ? 'import.openingCount' : 'import.opening', {
        number: index + 1,
        total: files.length,
      });
      job.updateProgress({ title, detail: file.name, fraction: files.length > 1 ? index / files.length : undefined });
      try {
        const document = await importWithPassword(file, job.signal);
        if (document) documents.push(document);
      } catch (error) {
        if (hasErrorCode(error, 'cancelled')) continue;
        failureMessages.push(t('common.fileError', { name: file.name, reason: formatError(error) }));
      } finally {
        await services.temporaryFiles.discardEntry(file.uri);
      }
    }
    reportFailures(failureMessages);
    return documents;
  }

  function reportFailures([message, ...otherMessages]: string[]): void {
    if (!message) return;
    const count = otherMessages.length;
    showSnackbar({ message: count > 0 ? t('import.moreFailures', { message, count }) : message, isError: true });
  }

  async function importPdfs(files: PickedFile[]): Promise<LibraryDocument[]> {
    return files.length > 0 ? runWithProgress(t('import.opening'), (job) => importEachFile(files, job)) : [];
  }

  async function openFiles(files: PickedFile[]): Promise<void> {
    const convertibleFiles = files.filter((file) => getInputFormat(file.name));
    const documents = await importPdfs(files.filter((file) => !convertibleFiles.includes(file)));
    if (convertibleFiles.length > 0) navigation.dispatch(StackActions.push('Convert', { files: convertibleFiles }));
    else if (documents.length === 1) navigation.dispatch(StackActions.push('Editor', { documentId: documents[0].id }));
  }

  return {
    importPdfs,
    openFiles,
    pickAndImportPdfs: async (options) => importPdfs(await services.filePicker.pickFiles('pdf', options)),
    pickAndOpenFiles: async () =>
      openFiles(await services.filePicker.pickFiles('convertible', { allowsMultiple: true })),
  };
}
