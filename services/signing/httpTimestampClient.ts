import { fromByteArray, toByteArray } from 'base64-js';
import { SlimleafError } from '@/domain/errors';
import { isValidTimestampUrl, type TimestampSubject } from '@/domain/security/timestamp';
import type { TimestampClient } from './TimestampClient';

interface PostOptions {
  method: 'POST';
  headers: Record<string, string>;
  body: Uint8Array<ArrayBuffer>;
  credentials: 'omit';
  redirect: 'error';
  signal: AbortSignal;
}

/** What differs between the phone, the desktop and the command line. */
export interface TimestampPlatform {
  fetch(url: string, options: PostOptions): Promise<Pick<Response, 'ok' | 'status' | 'arrayBuffer'>>;
  getRandomBytes(byteCount: number): Uint8Array;
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
}

const NONCE_BYTE_COUNT = 16;

/** For a browser or Node. */
export const WEB_CRYPTO: Omit<TimestampPlatform, 'fetch'> = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  computeSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
};

export function createHttpTimestampClient({
  fetch,
  getRandomBytes,
  computeSha256,
}: TimestampPlatform): TimestampClient {
  async function hashSubject(subject: TimestampSubject): Promise<string> {
    if (subject.kind === 'fileDigest') return subject.sha256Base64;
    return fromByteArray(new Uint8Array(await computeSha256(new Uint8Array(toByteArray(subject.valueBase64)))));
  }

  return {
    async requestToken({ serverUrl, subject, engine, signal }) {
      if (!isValidTimestampUrl(serverUrl)) throw new SlimleafError('timestampFailed', 'serverUrl is not an HTTPS URL');
      const query = {
        sha256Base64: await hashSubject(subject),
        nonceBase64: fromByteArray(getRandomBytes(NONCE_BYTE_COUNT)),
      };
      const { requestBase64 } = await engine.run('security.createTimestampRequest', query);
      const response = await fetch(serverUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/timestamp-query' },
        body: new Uint8Array(toByteArray(requestBase64)),
        credentials: 'omit',
        // A redirect could lead to plain HTTP, and TLS is all that authenticates the server.
        redirect: 'error',
        signal,
      });
      if (!response.ok) throw new SlimleafError('timestampFailed', `the time server returned HTTP ${response.status}`);
      const responseBase64 = fromByteArray(new Uint8Array(await response.arrayBuffer()));
      return (await engine.run('security.verifyTimestampResponse', { ...query, responseBase64 })).tokenBase64;
    },
  };
}
