import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createPhoneFileStore } from '@/platform/phone/phoneFileStore';
import { createPhoneAutomation } from './phoneAutomation';

const ACTION_REQUEST = { kind: 'action', id: '7', name: 'deletePages', fileUris: [], options: { pages: '2' } };

/** Subscribes to a module that, like the native ones, returns each waiting request once. */
async function subscribeWithRequests(...launchRequests: object[]) {
  const requests = [...launchRequests];
  const nativeModule = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    takeRequests: jest.fn(async () => requests.splice(0).map((request) => JSON.stringify(request))),
    completeRequest: jest.fn(),
    failRequest: jest.fn(),
  };
  const listener = { onActionRequest: jest.fn(), onShortcut: jest.fn() };
  createPhoneAutomation(nativeModule, createPhoneFileStore()).subscribe(listener);
  await nativeModule.takeRequests.mock.results[0].value;
  const submitRequest = (request: object) => {
    requests.push(request);
    return nativeModule.addListener.mock.calls[0][1]();
  };
  return { nativeModule, listener, submitRequest, request: listener.onActionRequest.mock.calls[0]?.[0] };
}

describe('phone automation', () => {
  it('delivers the request that launched the app', async () => {
    const { request } = await subscribeWithRequests(ACTION_REQUEST);
    expect(request).toMatchObject({ name: 'deletePages', options: { pages: '2' } });
  });

  it('delivers a request that arrives while the app runs', async () => {
    const { listener, submitRequest } = await subscribeWithRequests();
    await submitRequest(ACTION_REQUEST);
    expect(listener.onActionRequest).toHaveBeenCalledTimes(1);
  });

  it('delivers only the shortcuts that name an action', async () => {
    const { listener } = await subscribeWithRequests(
      { kind: 'shortcut', name: 'my taxes' },
      { kind: 'shortcut', name: 'merge' },
    );
    expect(listener.onShortcut.mock.calls).toEqual([['merge']]);
  });

  it('returns the output as a file URL on iOS and a content URI on Android', async () => {
    const uris = {
      ios: `${Paths.cache.uri}Output.pdf`,
      android: 'content://app.slimleaf.FileSystemFileProvider/Output.pdf',
    };
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue(uris.android);
    const { nativeModule, request } = await subscribeWithRequests(ACTION_REQUEST);
    await request.sendOutput(uris.ios);
    expect(nativeModule.completeRequest).toHaveBeenCalledWith('7', uris[Platform.OS]);
  });

  it('returns an error with its code and message', async () => {
    const { nativeModule, request } = await subscribeWithRequests(ACTION_REQUEST);
    await request.sendError('notPdf', 'This is not a PDF.');
    expect(nativeModule.failRequest).toHaveBeenCalledWith('7', 'notPdf', 'This is not a PDF.');
  });

  it.each([
    new File(new Directory(Paths.document, 'library'), 'Private.pdf').uri,
    'content://app.slimleaf.FileSystemFileProvider/expo_files/library/Private.pdf',
  ])('refuses to read %s', async (uri) => {
    const { request } = await subscribeWithRequests({ ...ACTION_REQUEST, fileUris: [uri] });
    await expect(request.copyFiles()).rejects.toMatchObject({ code: 'fileNotSupplied' });
  });
});
