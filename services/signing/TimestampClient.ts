import type { Engine } from '@/domain/operations';
import type { TimestampSubject } from '@/domain/security/timestamp';

export interface TimestampRequest {
  serverUrl: string;
  subject: TimestampSubject;
  /** Encodes the request and verifies the response: Hermes has no `crypto.subtle`. */
  engine: Engine;
  signal: AbortSignal;
}

/** The app's only access to the network. */
export interface TimestampClient {
  /** Resolves with an RFC 3161 token in base64. Sends one request and never retries. */
  requestToken(request: TimestampRequest): Promise<string>;
}
