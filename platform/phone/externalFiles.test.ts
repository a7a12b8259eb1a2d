import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getInitialURL } from 'expo-linking';
import { getSharedPayloads, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createId } from '@/domain/ids';
import type { PickedFile } from '@/services/device/FilePicker';
import { automationModule } from './automation/nativeModule';
import { createPhoneFilePicker } from './phoneFilePicker';
import { createPhoneFileStore } from './phoneFileStore';
import { createPhoneIncomingFiles } from './phoneIncomingFiles';
import { createPhoneShareTarget } from './phoneShareTarget';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('./automation/nativeModule', () => ({ automationModule: { getDisplayName: jest.fn() } }));
jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: () => ({ remove: jest.fn() }) }));

const fileStore = createPhoneFileStore();

function createFile(directory: Directory, name: string, text = 'contents') {
  const file = new File(directory, name);
  directory.create({ intermediates: true, idempotent: true });
  file.write(text);
  return file;
}

async function receiveLaunchUrl(url: string) {
  jest.mocked(getInitialURL).mockResolvedValue(url);
  const deliveries: Promise<PickedFile[]>[] = [];
  createPhoneIncomingFiles(fileStore).subscribe((files) => deliveries.push(files));
  await getInitialURL();
  return (await Promise.all(deliveries)).flat();
}

function createContentUri(displayName: string) {
  jest.mocked(automationModule.getDisplayName).mockResolvedValueOnce(displayName);
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => destination.write('contents'));
  return `content://com.example.drive/document/${createId()}`;
}

/** Returns the URL with which the system opens a file. */
function createOpenedFileUrl(displayName: string) {
  if (Platform.OS === 'android') return createContentUri(displayName);
  return createFile(new Directory(Paths.document, 'Inbox'), displayName).uri;
}

afterEach(() => jest.restoreAllMocks());

describe('"Open with"', () => {
  it('copies the file to app storage under its display name', async () => {
    const [{ name, uri }] = await receiveLaunchUrl(createOpenedFileUrl('Tax return.pdf'));
    expect([name, new File(uri).textSync()]).toEqual(['Tax return.pdf', 'contents']);
  });

  it.each([
    `${Paths.document.uri}library/a.b.Private.pdf`,
    'content://app.slimleaf.FileSystemFileProvider/expo_files/library/a.b.Private.pdf',
    'content://0@app.slimleaf.SharingFileProvider/expo_files/library/a.b.Private.pdf',
    'content://app%2Eslimleaf.SharingFileProvider/expo_files/library/a.b.Private.pdf',
    `${Paths.document.uri}Inbox/..%2Flibrary%2Fa.b.Private.pdf`,
    'slimleaf://open?path=library',
  ])('ignores %s', async (url) => {
    expect(await receiveLaunchUrl(url)).toEqual([]);
  });
});

describe("Android's share sheet", () => {
  function receiveSharedUris(uris: string[]) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(getSharedPayloads).mockReturnValue(uris.map((value) => ({ value, shareType: 'file' })));
    return receiveLaunchUrl('slimleaf://expo-sharing');
  }

  it('delivers several files together, in order', async () => {
    const files = await receiveSharedUris([createContentUri('B.pdf'), createContentUri('A.docx')]);
    expect(files.map((file) => file.name)).toEqual(['B.pdf', 'A.docx']);
  });

  it('keeps a display name out of the path of the copy', async () => {
    const [{ uri }] = await receiveSharedUris([createContentUri('../../../files/library/Lease.pdf')]);
    expect(uri).toMatch(/\/temporary\/\w+\/\w+\.pdf$/);
  });

  it("refuses a path in the app's own storage", async () => {
    const { uri } = createFile(new Directory(Paths.document, 'library'), 'Private.pdf');
    await expect(receiveSharedUris([uri])).rejects.toMatchObject({ code: 'fileNotSupplied' });
  });
});

describe('the phone file picker', () => {
  it("takes the picker's cache copy under its display name", async () => {
    const { uri: copyUri } = createFile(new Directory(Paths.cache, 'DocumentPicker'), '1234.pdf');
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: copyUri, name: 'Lease.pdf' }] });
    const [{ name, uri }] = await createPhoneFilePicker(fileStore).pickFiles('pdf', { allowsMultiple: false });
    expect([name, new File(uri).exists, new File(copyUri).exists]).toEqual(['Lease.pdf', true, false]);
  });

  it('returns no files when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await createPhoneFilePicker(fileStore).pickFiles('pdf', { allowsMultiple: true })).toEqual([]);
  });
});

describe('picking a directory', () => {
  function pickDirectoryOf(names: string[]) {
    const directory = new Directory(Paths.document, createId());
    names.forEach((name) => createFile(directory, name));
    Directory.pickDirectoryAsync = async () => directory;
    return createPhoneFilePicker(fileStore).pickDirectoryFiles();
  }

  it('returns the visible files in name order', async () => {
    const files = await pickDirectoryOf(['Part 10.pdf', '.DS_Store', 'Part 2.pdf']);
    expect(files.map(({ name }) => name)).toEqual(['Part 2.pdf', 'Part 10.pdf']);
  });

  it('rejects a directory without visible files', async () => {
    await expect(pickDirectoryOf(['.DS_Store'])).rejects.toMatchObject({ code: 'emptyDirectory' });
  });

  it('copies a PDF but not a video', async () => {
    const files = await pickDirectoryOf(['A.pdf', 'B.mov']);
    expect(files.map(({ uri }) => new File(uri).exists)).toEqual([true, false]);
  });
});

describe('the phone share target', () => {
  const shareTarget = createPhoneShareTarget(fileStore);
  const createOutgoingFile = () => ({
    uri: createFile(Paths.cache, createId(), 'new').uri,
    name: 'Report.pdf',
    mimeType: 'application/pdf',
  });

  it('shares a copy under the name that the user knows', async () => {
    await shareTarget.shareFile(createOutgoingFile());
    expect(new File(jest.mocked(shareAsync).mock.calls[0][0]).name).toBe('Report.pdf');
  });

  it.each([
    ['ios', false],
    ['android', true],
  ])('on %s, whether the copy outlives the share sheet is %s', async (system, expected) => {
    jest.replaceProperty(Platform, 'OS', system);
    await shareTarget.shareFile(createOutgoingFile());
    expect(new File(jest.mocked(shareAsync).mock.lastCall[0]).exists).toBe(expected);
  });

  it("avoids a display name that an Android provider's URI does not show", async () => {
    const directory = new Directory(Paths.document, createId());
    directory.create();
    jest.spyOn(directory, 'list').mockReturnValue([new File('content://com.example.drive/document/17')]);
    jest.mocked(automationModule.getDisplayName).mockResolvedValueOnce('Report.pdf');
    Directory.pickDirectoryAsync = async () => directory;
    await shareTarget.saveFiles([createOutgoingFile()]);
    expect(new File(directory, 'Report (2).pdf').exists).toBe(true);
  });

  it('saves beside a file of the same name', async () => {
    const directory = new Directory(Paths.document, createId());
    createFile(directory, 'Report.pdf', 'old and longer');
    Directory.pickDirectoryAsync = async () => directory;
    await shareTarget.saveFiles([createOutgoingFile()]);
    const contents = Object.fromEntries(directory.list().map((file) => [file.name, file.textSync()]));
    expect(contents).toEqual({ 'Report.pdf': 'old and longer', 'Report (2).pdf': 'new' });
  });

  it('returns false when the user cancels the directory picker', async () => {
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    Directory.pickDirectoryAsync = () => Promise.reject(Object.assign(new Error('cancelled'), { code }));
    expect(await shareTarget.saveFiles([createOutgoingFile()])).toBe(false);
  });
});
