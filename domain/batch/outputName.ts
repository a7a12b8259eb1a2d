import { sanitizeFileStem, splitFileName } from '@/domain/fileNames';

/** Removes `.pdf` and no other ending, so that "Scan 12.03" keeps its date. */
export function removePdfExtension(fileName: string): string {
  const { stem, extension } = splitFileName(fileName);
  return extension === 'pdf' ? stem : fileName;
}

export function getOutputName(inputName: string, suffix: string): string {
  return `${sanitizeFileStem(removePdfExtension(inputName) + suffix)}.pdf`;
}
