import { SlimleafError } from '@/domain/errors';
import type { TimestampClient } from '@/services/signing/TimestampClient';
import { FIXED_TOKEN_BASE64 } from './signing/fixedToken';

export const FAKE_TIMESTAMP_MODES = ['token', 'hang', 'fail', 'garbage'] as const;
export type FakeTimestampMode = (typeof FAKE_TIMESTAMP_MODES)[number];

const RESPONSES: Record<FakeTimestampMode, () => Promise<string>> = {
  token: () => Promise.resolve(FIXED_TOKEN_BASE64),
  hang: () => new Promise(() => undefined),
  fail: () => Promise.reject(new SlimleafError('timestampFailed', 'the fake time server is set to fail')),
  garbage: () => Promise.resolve(btoa('not a timestamp token')),
};

/** Stands in for the whole client, so development makes no network request. */
export class FakeTimestampClient implements TimestampClient {
  constructor(public mode: FakeTimestampMode = 'token') {}

  requestToken(): Promise<string> {
    return RESPONSES[this.mode]();
  }
}
