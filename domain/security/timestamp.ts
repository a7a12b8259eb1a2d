export const DEFAULT_TIMESTAMP_URL = 'https://freetsa.org/tsr';
export const TIMESTAMP_TIMEOUT_MS = 10_000;
/** A certificate signature reserves this much for its token. One with a chain of three RSA-4096 keys is under 7,000. */
export const MAX_TIMESTAMP_TOKEN_BYTES = 16_000;

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** What a timestamp covers: a whole file, which the engine has hashed, or the value of a certificate signature. */
export type TimestampSubject =
  { kind: 'fileDigest'; sha256Base64: string } | { kind: 'signatureValue'; valueBase64: string };

/** The values that an RFC 3161 response must repeat from its request. */
export interface TimestampQuery {
  sha256Base64: string;
  nonceBase64: string;
}

export interface TimestampInfo {
  /** ISO 8601. */
  time: string;
  authorityName: string;
}

/** Accepts HTTPS, and HTTP only on the loopback interface. */
export function isValidTimestampUrl(text: string): boolean {
  try {
    const { protocol, hostname, username, password } = new URL(text);
    if (username || password) return false;
    return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname));
  } catch {
    return false;
  }
}
