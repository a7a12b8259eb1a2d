import { createHash } from 'node:crypto';
import { Integer } from 'asn1js';
import { MessageImprint, PKIStatus, PKIStatusInfo, TimeStampResp } from 'pkijs';
import { FakeTimestampClient } from '@/dev/fakeTimestamp';
import { FIXED_TOKEN_BASE64 } from '@/dev/signing/fixedToken';
import { MAX_TIMESTAMP_TOKEN_BYTES, TIMESTAMP_TIMEOUT_MS } from '@/domain/security/timestamp';
import { createCertificateFile, createChainedCertificateFile, createIdentity } from '@/testing/certificateFixtures';
import { createTextPdf } from '@/testing/pdfFixtures';
import { signBytes, verifyBytes } from '@/testing/signingFixtures';
import { AUTHORITY_NAME, createAuthority, grantTimestamp } from '@/testing/timestampServer';
import { setUpTimestampServers } from '@/testing/timestampServerSetup';
import { WEB_CRYPTO, createHttpTimestampClient } from './httpTimestampClient';
import type { SignFileContext } from './signFile';

const startServer = setUpTimestampServers();
const UNVERIFIED = { timeVerified: false, tsaTokenBase64: null };

type CreateResponse = NonNullable<Parameters<typeof startServer>[0]>;

async function signWithServer(
  createResponse?: CreateResponse,
  certificateFile?: Uint8Array,
  context?: Partial<SignFileContext>,
) {
  const { url, requests } = await startServer(createResponse);
  return { requests, ...(await signBytes(await createTextPdf(), { serverUrl: url, certificateFile }, context)) };
}

/** Pads the token through its policy identifier. */
function grantLargeTimestamp(paddingBytes: number): CreateResponse {
  return (body) => grantTimestamp(body, { policy: `1.2${'.3'.repeat(paddingBytes)}` });
}

describe('with the HTTP client', () => {
  it("uses the token's time", async () => {
    const genTime = new Date(Math.floor(Date.now() / 1000) * 1000 - 3_600_000);

    const { application } = await signWithServer((body) => grantTimestamp(body, { genTime }));

    expect(application).toMatchObject({ timeVerified: true, signedAt: genTime.toISOString(), tsaName: AUTHORITY_NAME });
  });

  it.each([
    ['80ff', '02030080ff'],
    ['000001', '020101'],
    ['0080', '02020080'],
  ])('sends only the hash of the signed file and the nonce %s, in DER', async (nonce, expectedInteger) => {
    const getRandomBytes = () => Buffer.from(nonce, 'hex');
    const timestampClient = createHttpTimestampClient({ ...WEB_CRYPTO, fetch, getRandomBytes });

    const { requests, bytes } = await signWithServer(undefined, undefined, { timestampClient });

    const imprint = `3031300d060960864801650304020105000420${createHash('sha256').update(bytes).digest('hex')}`;
    expect(requests[0].body.toString('hex')).toMatch(new RegExp(`^30..020101${imprint}${expectedInteger}0101ff$`));
  });

  it('posts with the timestamp-query content type', async () => {
    const { requests } = await signWithServer();

    expect(requests).toMatchObject([{ method: 'POST', headers: { 'content-type': 'application/timestamp-query' } }]);
  });

  it('embeds the token in a certificate signature', async () => {
    const { bytes, application } = await signWithServer(undefined, await createCertificateFile());

    const timestamp = { time: application.signedAt, authorityName: AUTHORITY_NAME };
    expect(await verifyBytes(bytes)).toMatchObject([{ integrity: 'unchanged', timestamp }]);
  });

  it('fits a long chain, the largest token and every ECDSA length in the reserved space', async () => {
    const certificateFile = await createChainedCertificateFile(12, { keyType: 'P-521' });

    for (let runIndex = 0; runIndex < 8; runIndex++) {
      const { bytes } = await signWithServer(grantLargeTimestamp(MAX_TIMESTAMP_TOKEN_BYTES - 700), certificateFile);

      expect(await verifyBytes(bytes)).toMatchObject([{ timestamp: { authorityName: AUTHORITY_NAME } }]);
    }
  });

  it.each<[string, CreateResponse]>([
    ['HTTP 503', (body, response) => response.writeHead(503) && grantTimestamp(body)],
    ['a redirect', (body, response) => response.writeHead(307, { location: '/other' }) && grantTimestamp(body)],
    ['an HTML page', async () => Buffer.from('<html>Sign in to this network</html>')],
    ['a truncated token', async (body) => (await grantTimestamp(body)).subarray(0, 300)],
    ['an oversized token', grantLargeTimestamp(MAX_TIMESTAMP_TOKEN_BYTES)],
    [
      'a rejection',
      async () =>
        new Uint8Array(
          new TimeStampResp({ status: new PKIStatusInfo({ status: PKIStatus.rejection }) }).toSchema().toBER(),
        ),
    ],
    ['another nonce', (body) => grantTimestamp(body, { nonce: new Integer({ value: 7 }) })],
    [
      'another hash',
      async (body) =>
        grantTimestamp(body, { messageImprint: await MessageImprint.create('SHA-256', Uint8Array.of(1)) }),
    ],
    [
      'a signature by another key',
      async (body) =>
        grantTimestamp(body, {}, { ...(await createAuthority()), privateKey: (await createIdentity()).privateKey }),
    ],
    ['a certificate that is not for timestamps', async (body) => grantTimestamp(body, {}, await createIdentity())],
    ["a time outside the certificate's validity", (body) => grantTimestamp(body, { genTime: new Date(2001, 0) })],
  ])('falls back to device time, without a retry, on %s', async (_, createResponse) => {
    const { application, requests } = await signWithServer(createResponse);

    expect(application).toMatchObject(UNVERIFIED);
    expect(requests).toHaveLength(1);
  });

  it('still makes a valid certificate signature when the server is unreachable', async () => {
    const timestampClient = createHttpTimestampClient({
      ...WEB_CRYPTO,
      fetch: () => Promise.reject(new TypeError('offline')),
    });

    const { bytes } = await signWithServer(undefined, await createCertificateFile(), { timestampClient });

    expect(await verifyBytes(bytes)).toMatchObject([{ integrity: 'unchanged', timestamp: null }]);
  });
});

describe('with the fake client', () => {
  afterEach(() => jest.useRealTimers());

  async function signWithFake(mode: FakeTimestampClient['mode'], context?: Partial<SignFileContext>) {
    const timestampClient = new FakeTimestampClient(mode);
    return (await signBytes(await createTextPdf(), { serverUrl: 'http://localhost/' }, { timestampClient, ...context }))
      .application;
  }

  it('stores the fixed token', async () => {
    expect(await signWithFake('token')).toMatchObject({ timeVerified: true, tsaTokenBase64: FIXED_TOKEN_BASE64 });
  });

  it.each(['fail', 'garbage'] as const)('falls back to device time in mode %s', async (mode) => {
    expect(await signWithFake(mode)).toMatchObject(UNVERIFIED);
  });

  it('falls back to device time exactly at the timeout in mode hang', async () => {
    const onTimestampError = jest.fn();
    let signing;
    await new Promise((resolve) => {
      signing = signWithFake('hang', { onTimestampError, onTimestampStart: () => resolve(jest.useFakeTimers()) });
    });

    await jest.advanceTimersByTimeAsync(TIMESTAMP_TIMEOUT_MS - 1);
    expect(onTimestampError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(await signing).toMatchObject(UNVERIFIED);
  });

  it('stops waiting when it is cancelled', async () => {
    const controller = new AbortController();

    const signing = signWithFake('hang', {
      signal: controller.signal,
      onTimestampStart: () => setImmediate(() => controller.abort()),
    });

    await expect(signing).rejects.toMatchObject({ code: 'cancelled' });
  });
});
