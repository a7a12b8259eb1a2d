import { DEFAULT_APPEARANCE } from '@/domain/scan/page';
import { createPickedFile, createTestServices, type TestServices } from '@/testing/appServices';
import { createScenePhoto } from '@/testing/scanFixtures';
import { ScanSession } from './ScanSession';

const PHOTO = createScenePhoto({ size: { width: 240, height: 320 } });

let services: TestServices;
let session: ScanSession;

beforeEach(() => {
  services = createTestServices();
  session = new ScanSession(services);
});

const listPageIds = () => session.pages.getValue().map(({ id }) => id);

async function storePhoto(bytes = PHOTO) {
  return session.storePhoto((await createPickedFile(services, bytes)).uri, DEFAULT_APPEARANCE);
}

async function addPage(bytes = PHOTO) {
  const pageId = await storePhoto(bytes);
  await session.analyzePage(pageId);
  return pageId;
}

async function restartApp() {
  session = new ScanSession(services);
  await session.restorePages();
}

test('pages and their adjustments survive a restart', async () => {
  const id = await addPage();
  await session.updatePage(id, { mode: 'bw', rotation: 90 });
  await restartApp();
  expect(session.pages.getValue()).toMatchObject([{ id, mode: 'bw', rotation: 90 }]);
});

test('a page whose analysis was interrupted is analysed after a restart', async () => {
  await storePhoto();
  await restartApp();
  expect(session.pages.getValue()[0].detectedCorners).toHaveLength(4);
});

test('a page is kept when the engine fails during its analysis', async () => {
  jest.spyOn(services.engine, 'run').mockRejectedValueOnce(new Error('the engine was terminated'));
  await expect(addPage()).rejects.toThrow('terminated');
  expect(listPageIds()).toHaveLength(1);
});

test('a file that is not an image leaves no page and no file', async () => {
  await expect(addPage(new Uint8Array(50))).rejects.toMatchObject({ code: 'unsupportedFile' });
  expect([...listPageIds(), ...services.fileStore.files.keys()]).toEqual([]);
});

test('a retaken page takes the position of the old one', async () => {
  const [first, second, retaken] = [await addPage(), await addPage(), await addPage()];
  await session.replacePage(first, retaken);
  expect(listPageIds()).toEqual([retaken, second]);
});

test('applying an appearance to all pages leaves their rotation', async () => {
  await session.updatePage(await addPage(), { rotation: 180 });
  await addPage();
  await session.applyToAllPages({ ...session.pages.getValue()[0], contrast: 30 });
  expect(session.pages.getValue()[1]).toMatchObject({ contrast: 30, rotation: 0 });
});

test('a saved scan is a library document with every page', async () => {
  await addPage();
  await addPage();
  expect(await session.saveDocument('Scan')).toMatchObject({ source: 'scan', pageCount: 2 });
});

test('deleting all pages leaves no photo in storage', async () => {
  await addPage();
  await session.deleteAllPages();
  expect([...services.fileStore.files.keys()]).toEqual([]);
});
