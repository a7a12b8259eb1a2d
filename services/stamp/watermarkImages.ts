import { isHeicFile } from '@/domain/convert/formats';
import type { EditHistory } from '@/domain/pages/editHistory';
import type { AppServices } from '@/services/AppServices';
import type { PickedFile } from '@/services/device/FilePicker';
import { getEditSessions } from '@/services/editSession/EditSessions';

/** Replaces a picked image by a temporary copy for a watermark. Pass its URI to `releaseWatermarkImage` afterwards. */
export async function importWatermarkImage(services: AppServices, file: PickedFile): Promise<PickedFile> {
  const { engine, imageDecoder, temporaryFiles } = services;
  const outputUri = temporaryFiles.createFileUri('image');
  try {
    await temporaryFiles.withFileUri(async (jpegUri) => {
      const isHeic = isHeicFile(file.name);
      if (isHeic) await imageDecoder.convertHeicToJpeg(file.uri, jpegUri);
      await engine.run('stamp.prepareImage', { imageUri: isHeic ? jpegUri : file.uri, outputUri });
    }, 'jpg');
    return { uri: outputUri, name: file.name };
  } finally {
    await temporaryFiles.discardEntry(file.uri);
  }
}

function usesImage({ edits, redoStack }: EditHistory, imageUri: string): boolean {
  return [...edits, ...redoStack].some(
    ({ type, payload }) => type === 'watermark' && payload.kind === 'image' && payload.imageUri === imageUri,
  );
}

/** Deletes the image as soon as no pending or undone edit uses it. */
export function releaseWatermarkImage(services: AppServices, imageUri: string): void {
  const { store } = getEditSessions(services);
  const discardIfUnused = (): void => {
    if (Object.values(store.getState()).some((history) => usesImage(history, imageUri))) return;
    unsubscribe();
    void services.temporaryFiles.discardEntry(imageUri);
  };
  const unsubscribe = store.subscribe(discardIfUnused);
  discardIfUnused();
}
