import type { OctetString } from 'asn1js';
import {
  AuthenticatedSafe,
  CertBag,
  Certificate,
  ContentInfo,
  EncryptedContentInfo,
  EncryptedData,
  PFX,
  PKCS8ShroudedKeyBag,
  PrivateKeyInfo,
  SafeContents,
  getCrypto,
} from 'pkijs';
import { SlimleafError } from '@/domain/errors';
import { getAlgorithmName } from './digest';
import { createDecryptor, encodePassphrase } from './pkcs12Encryption';

interface Pkcs12Contents {
  certificates: Certificate[];
  keys: PrivateKeyInfo[];
  hasPlaintextKey: boolean;
}

class DecryptionError extends Error {}

function createPassphraseError(): SlimleafError {
  return new SlimleafError('wrongPassphrase', 'the passphrase of the certificate file is incorrect');
}

function parseContainer(bytes: Uint8Array<ArrayBuffer>): PFX {
  try {
    return PFX.fromBER(bytes);
  } catch {
    throw new SlimleafError('notCertificateFile', 'not a PKCS #12 (.p12 or .pfx) file');
  }
}

function getData({ content }: ContentInfo): ArrayBuffer {
  return (content as OctetString).getValue();
}

async function verifyMac({ macData, authSafe }: PFX, passphrase: string): Promise<void> {
  if (!macData) return;
  const isValid = await getCrypto(true).verifyDataStampedWithPassword({
    password: encodePassphrase(passphrase),
    hashAlgorithm: getAlgorithmName(macData.mac.digestAlgorithm),
    salt: macData.macSalt.getValue(),
    iterationCount: macData.iterations ?? 1,
    contentToVerify: getData(authSafe),
    signatureToVerify: macData.mac.digest.getValue(),
  });
  if (!isValid) throw createPassphraseError();
}

async function decryptValue<Value>(
  content: EncryptedContentInfo,
  passphrase: string,
  parseValue: (plaintext: ArrayBuffer) => Value,
): Promise<Value> {
  const decryptContent = createDecryptor(content);
  try {
    return parseValue(await decryptContent(passphrase));
  } catch {
    throw new DecryptionError('the encrypted contents cannot be decrypted');
  }
}

async function readSafeContents(safe: ContentInfo, passphrase: string): Promise<SafeContents> {
  if (safe.contentType === ContentInfo.DATA) return SafeContents.fromBER(getData(safe));
  const { encryptedContentInfo } = new EncryptedData({ schema: safe.content });
  return decryptValue(encryptedContentInfo, passphrase, (plaintext) => SafeContents.fromBER(plaintext));
}

function decryptKey(bag: PKCS8ShroudedKeyBag, passphrase: string): Promise<PrivateKeyInfo> {
  const content = new EncryptedContentInfo({
    contentEncryptionAlgorithm: bag.encryptionAlgorithm,
    encryptedContent: bag.encryptedData,
  });
  return decryptValue(content, passphrase, (plaintext) => PrivateKeyInfo.fromBER(plaintext));
}

async function readBags(container: PFX, passphrase: string): Promise<Pkcs12Contents> {
  const contents: Pkcs12Contents = { certificates: [], keys: [], hasPlaintextKey: false };
  for (const safe of AuthenticatedSafe.fromBER(getData(container.authSafe)).safeContents) {
    for (const { bagValue } of (await readSafeContents(safe, passphrase)).safeBags) {
      if (bagValue instanceof PKCS8ShroudedKeyBag) {
        contents.keys.push(await decryptKey(bagValue, passphrase));
      } else if (bagValue instanceof PrivateKeyInfo) {
        contents.keys.push(bagValue);
        contents.hasPlaintextKey ||= safe.contentType === ContentInfo.DATA;
      } else if (bagValue instanceof CertBag && bagValue.parsedValue instanceof Certificate) {
        contents.certificates.push(bagValue.parsedValue);
      }
    }
  }
  return contents;
}

export async function readPkcs12(bytes: Uint8Array<ArrayBuffer>, passphrase: string): Promise<Pkcs12Contents> {
  const container = parseContainer(bytes);
  await verifyMac(container, passphrase);
  try {
    return await readBags(container, passphrase);
  } catch (error) {
    // A valid MAC has already proved the passphrase. Without a MAC, decryption is the only test of it.
    throw error instanceof DecryptionError && !container.macData ? createPassphraseError() : error;
  }
}
