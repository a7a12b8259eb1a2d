import { attributeToFile } from '@/domain/convert/errors';
import { isHeicFile } from '@/domain/convert/formats';
import type { ConversionInput, Omission } from '@/domain/convert/operations';
import type { LibraryDocument } from '@/domain/document';
import { throwIfCancelled } from '@/domain/errors';
import type { CountProgress } from '@/domain/operations';
import type { CallOptions } from '@/domain/rpc';
import type { AppServices } from '@/services/AppServices';
import type { PickedFile } from '@/services/device/FilePicker';
import { joinUri } from '@/services/device/FileStore';

export interface ConvertedDocument {
  document: LibraryDocument;
  omissions: Omission[];
}

/** Has the operating system turn a HEIC photo into a JPEG. Like the engine, it names the file that fails. */
async function prepareInput(
  { imageDecoder }: AppServices,
  file: PickedFile,
  jpegUri: string,
): Promise<ConversionInput> {
  if (!isHeicFile(file.name)) return file;
  await imageDecoder.convertHeicToJpeg(file.uri, jpegUri).catch((error: unknown) => {
    throw attributeToFile(error, file.name);
  });
  return { uri: jpegUri, name: file.name };
}

/** Converts one document, or images in page order, and adds the PDF to the library. `files` stay where they are. */
export async function convertToDocument(
  services: AppServices,
  files: PickedFile[],
  name: string,
  options: CallOptions<CountProgress> = {},
): Promise<ConvertedDocument> {
  const { engine, library, temporaryFiles } = services;
  const directoryUri = temporaryFiles.createDirectoryUri();
  try {
    const inputs: ConversionInput[] = [];
    for (const [index, file] of files.entries()) {
      throwIfCancelled(options.signal);
      inputs.push(await prepareInput(services, file, joinUri(directoryUri, `${index}.jpg`)));
    }
    const outputUri = joinUri(directoryUri, 'output.pdf');
    const { omissions, ...summary } = await engine.run('convert.convertToPdf', { inputs, outputUri }, options);
    return { document: await library.addDocument({ uri: outputUri, summary }, name, 'convert'), omissions };
  } finally {
    await temporaryFiles.discardEntry(directoryUri);
  }
}
