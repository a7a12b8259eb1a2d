import type { ObjectIdentifier } from 'asn1js';
import { getAlgorithmByOID, type Certificate, type PrivateKeyInfo } from 'pkijs';
import { SlimleafError, toSlimleafError } from '@/domain/errors';
import { permitsSigning } from './certificates';
import { SHA_256 } from './digest';
import { EC_KEY, RSA_KEY } from './objectIds';
import { readPkcs12 } from './pkcs12';

export interface Credential {
  privateKey: CryptoKey;
  certificate: Certificate;
  /** The file's other certificates, which a verifier needs to build the chain. */
  otherCertificates: Certificate[];
}

type StoredCredential = Credential & { isKeyEncrypted: boolean };

function getImportAlgorithm({ privateKeyAlgorithm }: PrivateKeyInfo): RsaHashedImportParams | EcKeyImportParams {
  const { algorithmId, algorithmParams } = privateKeyAlgorithm;
  if (algorithmId === RSA_KEY) return { name: 'RSASSA-PKCS1-v1_5', hash: SHA_256 };
  if (algorithmId !== EC_KEY) throw new Error(`unsupported key algorithm ${algorithmId}`);
  return { name: 'ECDSA', namedCurve: getAlgorithmByOID((algorithmParams as ObjectIdentifier).getValue(), true).name };
}

async function isKeyOfCertificate(
  key: PrivateKeyInfo,
  privateKey: CryptoKey,
  certificate: Certificate,
): Promise<boolean> {
  const encodedKey = certificate.subjectPublicKeyInfo.toSchema().toBER();
  // The import fails for a key of another algorithm or curve.
  const publicKey = await crypto.subtle
    .importKey('spki', encodedKey, getImportAlgorithm(key), false, ['verify'])
    .catch(() => null);
  if (!publicKey) return false;
  const algorithm = { name: privateKey.algorithm.name, hash: SHA_256 };
  const signature = await crypto.subtle.sign(algorithm, privateKey, encodedKey);
  return crypto.subtle.verify(algorithm, publicKey, signature, encodedKey);
}

/** A file lists its certificates in any order, and can hold a second key that is only for encryption. */
async function findCredential(bytes: Uint8Array<ArrayBuffer>, passphrase: string): Promise<StoredCredential> {
  const { certificates, keys, hasPlaintextKey } = await readPkcs12(bytes, passphrase);
  for (const key of keys) {
    const encodedKey = key.toSchema().toBER();
    const privateKey = await crypto.subtle.importKey('pkcs8', encodedKey, getImportAlgorithm(key), false, ['sign']);
    for (const certificate of certificates.filter(permitsSigning)) {
      if (!(await isKeyOfCertificate(key, privateKey, certificate))) continue;
      const otherCertificates = certificates.filter((other) => other !== certificate);
      return { privateKey, certificate, otherCertificates, isKeyEncrypted: passphrase !== '' && !hasPlaintextKey };
    }
  }
  throw new SlimleafError('certificateCannotSign', 'the certificate file has no private key that is valid for signing');
}

/** Opens a PKCS #12 file. */
export async function openCredential(bytes: Uint8Array<ArrayBuffer>, passphrase: string): Promise<StoredCredential> {
  try {
    return await findCredential(bytes, passphrase);
  } catch (error) {
    if (error instanceof SlimleafError) throw error;
    const message = `the certificate file uses an unsupported format or algorithm: ${toSlimleafError(error).message}`;
    throw new SlimleafError('unsupportedCertificate', message);
  }
}
