import { SlimleafError, createCancellationError } from '@/domain/errors';
import { TIMESTAMP_TIMEOUT_MS, type TimestampInfo } from '@/domain/security/timestamp';
import type { TimestampClient, TimestampRequest } from './TimestampClient';

export interface Timestamp extends TimestampInfo {
  tokenBase64: string;
}

/** Rejects at the timeout or on cancellation, even if `client` ignores its signal. */
async function requestWithTimeout(client: TimestampClient, request: TimestampRequest): Promise<string> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const interruption = new Promise<never>((_, reject) => {
    const message = `the time server did not respond in ${TIMESTAMP_TIMEOUT_MS} ms`;
    timer = setTimeout(() => reject(new SlimleafError('timestampFailed', message)), TIMESTAMP_TIMEOUT_MS);
    request.signal.addEventListener('abort', () => reject(createCancellationError()));
  });
  try {
    return await Promise.race([client.requestToken({ ...request, signal: controller.signal }), interruption]);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

export async function obtainTimestamp(client: TimestampClient, request: TimestampRequest): Promise<Timestamp> {
  const tokenBase64 = await requestWithTimeout(client, request);
  return { tokenBase64, ...(await request.engine.run('security.readTimestampToken', { tokenBase64 })) };
}
