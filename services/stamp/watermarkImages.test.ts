import { encodePng } from '@/engine/codecs/png/encodePng';
import { getEditSessions } from '@/services/editSession/EditSessions';
import { addTestDocument, createPickedFile, createTestServices } from '@/testing/appServices';
import { createTextPdf } from '@/testing/pdfFixtures';
import { createWatermarkEdit } from '@/testing/stampFixtures';
import { importWatermarkImage, releaseWatermarkImage } from './watermarkImages';

async function applyImageWatermark() {
  const services = createTestServices();
  const sessions = getEditSessions(services);
  const { id } = await addTestDocument(services, await createTextPdf());
  const png = encodePng({ width: 1, height: 1, channelCount: 1, data: Uint8Array.of(0) });
  const { uri } = await importWatermarkImage(services, await createPickedFile(services, png, 'logo.png'));
  sessions.addEdit(id, createWatermarkEdit({ kind: 'image', imageUri: uri }));
  releaseWatermarkImage(services, uri);
  const listTemporaryUris = () => [...services.fileStore.files.keys()].filter((key) => key.includes('/temporary/'));
  return { sessions, documentId: id, imageUri: uri, listTemporaryUris };
}

it('keeps the image while its edit can be redone', async () => {
  const { sessions, documentId, imageUri, listTemporaryUris } = await applyImageWatermark();
  sessions.undoEdit(documentId);
  expect(listTemporaryUris()).toEqual([imageUri]);
});

it('deletes the image when the edits are discarded', async () => {
  const { sessions, documentId, listTemporaryUris } = await applyImageWatermark();
  sessions.discardEdits(documentId);
  expect(listTemporaryUris()).toEqual([]);
});
