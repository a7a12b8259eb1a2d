import type { Engine } from '@/domain/operations';
import { phoneTimestampClient } from './phoneTimestampClient';

const mockStartRequest = jest.fn();

// Expo's own `fetch` runs; only the native classes under it are replaced.
jest.mock('expo/fetch', () => jest.requireActual('expo/src/winter/fetch/fetch'));
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: {
    NativeRequest: class {
      start = mockStartRequest;
    },
    NativeResponse: class {
      addListener = jest.fn();
      get status() {
        return 503;
      }
    },
  },
}));

it('hands the request to the native module as unchanged bytes, without cookies or redirects', async () => {
  const requestBytes = Uint8Array.of(0x30, 0x00, 0x80, 0xff);
  const engine = { run: async () => ({ requestBase64: Buffer.from(requestBytes).toString('base64') }) } as Engine;
  const subject = { kind: 'fileDigest', sha256Base64: '' } as const;

  const request = phoneTimestampClient.requestToken({
    serverUrl: 'http://localhost/',
    subject,
    engine,
    signal: new AbortController().signal,
  });

  await expect(request).rejects.toThrow('HTTP 503');
  const headers = [['Content-Type', 'application/timestamp-query']];
  expect(mockStartRequest.mock.calls).toEqual([
    ['http://localhost/', { method: 'POST', headers, credentials: 'omit', redirect: 'error' }, requestBytes],
  ]);
});
