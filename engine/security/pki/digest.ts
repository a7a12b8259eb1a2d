import { getAlgorithmByOID, type AlgorithmIdentifier } from 'pkijs';

export const SHA_256 = 'SHA-256';

/** Returns the Web Crypto name of an algorithm, and throws if it has none. */
export function getAlgorithmName({ algorithmId }: AlgorithmIdentifier): string {
  return getAlgorithmByOID(algorithmId, true).name;
}

export async function computeDigest(algorithmName: string, bytes: Uint8Array): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await crypto.subtle.digest(algorithmName, bytes as Uint8Array<ArrayBuffer>));
}
