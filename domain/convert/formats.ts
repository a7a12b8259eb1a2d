import { splitFileName } from '@/domain/fileNames';

export type DocumentFormat = 'csv' | 'docx' | 'epub' | 'html' | 'markdown' | 'pptx' | 'rtf' | 'text' | 'xlsx';

/** `legacyOffice` is accepted only so that its refusal can say what to do. */
export type InputFormat = DocumentFormat | 'image' | 'legacyOffice';

interface InputType {
  format: InputFormat;
  extensions: string[];
  mimeTypes: string[];
}

const OOXML_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument';
const HEIC_EXTENSIONS = ['heic', 'heif'];

const INPUT_TYPES: InputType[] = [
  { format: 'docx', extensions: ['docx'], mimeTypes: [`${OOXML_MIME_PREFIX}.wordprocessingml.document`] },
  { format: 'pptx', extensions: ['pptx'], mimeTypes: [`${OOXML_MIME_PREFIX}.presentationml.presentation`] },
  {
    format: 'xlsx',
    extensions: ['xlsx', 'xlsm'],
    mimeTypes: [`${OOXML_MIME_PREFIX}.spreadsheetml.sheet`, 'application/vnd.ms-excel.sheet.macroenabled.12'],
  },
  {
    format: 'csv',
    extensions: ['csv', 'tsv'],
    mimeTypes: ['text/csv', 'text/comma-separated-values', 'text/tab-separated-values'],
  },
  { format: 'epub', extensions: ['epub'], mimeTypes: ['application/epub+zip'] },
  { format: 'html', extensions: ['html', 'htm', 'xhtml'], mimeTypes: ['text/html', 'application/xhtml+xml'] },
  { format: 'markdown', extensions: ['md', 'markdown'], mimeTypes: ['text/markdown', 'text/x-markdown'] },
  { format: 'rtf', extensions: ['rtf'], mimeTypes: ['application/rtf', 'text/rtf'] },
  { format: 'text', extensions: ['txt', 'text'], mimeTypes: ['text/plain'] },
  {
    format: 'image',
    extensions: ['jpg', 'jpeg', 'png', 'gif', 'webp', 'tif', 'tiff', ...HEIC_EXTENSIONS],
    mimeTypes: ['image/jpeg', 'image/png', 'image/gif', 'image/webp', 'image/tiff', 'image/heic', 'image/heif'],
  },
  {
    format: 'legacyOffice',
    extensions: ['doc', 'ppt', 'xls'],
    mimeTypes: ['application/msword', 'application/vnd.ms-powerpoint', 'application/vnd.ms-excel'],
  },
];

/** Lower case, without the dot. */
export const CONVERTIBLE_EXTENSIONS = INPUT_TYPES.flatMap(({ extensions }) => extensions);
export const CONVERTIBLE_MIME_TYPES = INPUT_TYPES.flatMap(({ mimeTypes }) => mimeTypes);

/** Returns null for a PDF and for any other file that cannot be converted. */
export function getInputFormat(fileName: string): InputFormat | null {
  const { extension } = splitFileName(fileName);
  return INPUT_TYPES.find(({ extensions }) => extensions.includes(extension))?.format ?? null;
}

export function isImageFile(fileName: string): boolean {
  return getInputFormat(fileName) === 'image';
}

/** The engine has no HEIC decoder: the app has the operating system convert such a file to JPEG first. */
export function isHeicFile(fileName: string): boolean {
  return HEIC_EXTENSIONS.includes(splitFileName(fileName).extension);
}
