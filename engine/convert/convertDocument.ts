import { getInputFormat, type DocumentFormat } from '@/domain/convert/formats';
import type { ConversionInput } from '@/domain/convert/operations';
import { SlimleafError, toSlimleafError } from '@/domain/errors';
import { splitFileName } from '@/domain/fileNames';
import type { PdfFile } from '@/engine/pdf/PdfFile';
import { findAscii, hasAsciiAt } from '@/engine/runtime/bytes';
import { Archive } from './archive';
import { createDocumentError, type ConversionContext, type Converter } from './converter';

/** A converter, with its libraries, is evaluated on first use. */
const CONVERTER_LOADERS: Record<DocumentFormat, () => Promise<Converter>> = {
  csv: async () => (await import('./sheets/convertCsv')).convertCsv,
  docx: async () => (await import('./office/convertDocx')).convertDocx,
  epub: async () => (await import('./epub/convertEpub')).convertEpub,
  html: async () => (await import('./html/convertHtml')).convertHtml,
  markdown: async () => (await import('./text/convertMarkdown')).convertMarkdown,
  pptx: async () => (await import('./office/convertPptx')).convertPptx,
  rtf: async () => (await import('./rtf/convertRtf')).convertRtf,
  text: async () => (await import('./text/convertText')).convertText,
  xlsx: async () => (await import('./sheets/xlsx/convertXlsx')).convertXlsx,
};

const ZIP_SIGNATURE = 'PK\x03\x04';
const RTF_SIGNATURE = '{\\rtf';
/** The container of Office 97-2003 files, and of encrypted files from later versions. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';
/** In UTF-16LE, as the container's directory stores it. */
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].join('\0');

const IDENTIFYING_ENTRIES: [DocumentFormat, string][] = [
  ['docx', 'word/document.xml'],
  ['pptx', 'ppt/presentation.xml'],
  ['xlsx', 'xl/workbook.xml'],
];

function createCompoundFileError(bytes: Uint8Array, extension: string): SlimleafError {
  if (findAscii(bytes, ENCRYPTED_STREAM_NAME) >= 0) {
    return new SlimleafError(
      'protectedOfficeFile',
      'the Office file is password-protected; save a copy without the password',
    );
  }
  const modernExtension = `${/^(ppt|xls)/.exec(extension)?.[0] ?? 'doc'}x`;
  const message = `the Office 97-2003 format is not supported; save the file as .${modernExtension}`;
  return new SlimleafError('legacyOfficeFormat', message, { extension: modernExtension });
}

/** The content overrides the extension: applications export RTF as .doc, and HTML tables as .xls. */
function detectFormat(bytes: Uint8Array, fileName: string): DocumentFormat {
  const { extension } = splitFileName(fileName);
  const namedFormat = getInputFormat(fileName);
  if (!namedFormat || namedFormat === 'image') {
    throw new SlimleafError('unsupportedFile', `files with the extension "${extension}" cannot be converted`);
  }
  if (hasAsciiAt(bytes, COMPOUND_FILE_SIGNATURE, 0)) throw createCompoundFileError(bytes, extension);
  if (hasAsciiAt(bytes, RTF_SIGNATURE, 0)) return 'rtf';
  const archive = hasAsciiAt(bytes, ZIP_SIGNATURE, 0) ? new Archive(bytes) : null;
  const format = IDENTIFYING_ENTRIES.find(([, path]) => archive?.hasEntry(path))?.[0] ?? namedFormat;
  if (format !== 'legacyOffice') return format;
  if (['<html', '<HTML', '<table', '<TABLE'].some((tag) => findAscii(bytes, tag) >= 0)) return 'html';
  throw createCompoundFileError(bytes, extension);
}

export async function convertDocument({ uri, name }: ConversionInput, context: ConversionContext): Promise<PdfFile> {
  const bytes = await context.host.readFile(uri);
  try {
    const convertBytes = await CONVERTER_LOADERS[detectFormat(bytes, name)]();
    return await convertBytes(bytes, context);
  } catch (error) {
    throw error instanceof SlimleafError ? error : createDocumentError(toSlimleafError(error).message);
  }
}
