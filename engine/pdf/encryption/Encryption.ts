import { randomBytes } from '@noble/ciphers/utils.js';
import { md5 } from '@noble/hashes/legacy.js';
import { PDFDict, PDFName, PDFRawStream, PDFStream, type PDFContext, type PDFObject, type PDFRef } from 'pdf-lib';
import { SlimleafError } from '@/domain/errors';
import { createPasswordError } from '@/engine/pdf/errors';
import {
  getBoolean,
  getDictionaries,
  getDictionary,
  getElements,
  getName,
  getNumber,
  isString,
  replaceLeaves,
} from '@/engine/pdf/objects';
import { createByteString, getStringBytes } from '@/engine/pdf/syntax/strings';
import { concatBytes, encodeLatin1 } from '@/engine/runtime/bytes';
import { FILE_KEY_LENGTH, createAes256Dictionary, findAes256FileKey } from './aes256Key';
import { applyRc4, decryptAes, encryptAes } from './ciphers';
import { findLegacyFileKey } from './legacyKey';

/** The values of a crypt filter's /CFM. V2 is RC4. */
const CIPHERS = ['None', 'V2', 'AESV2', 'AESV3'] as const;
type Cipher = (typeof CIPHERS)[number];

const FILE_ID_LENGTH = 16;

function createUnsupportedError(description: string): SlimleafError {
  return new SlimleafError('unsupportedEncryption', `the PDF is encrypted with unsupported ${description}`);
}

function findFileKey(dictionary: PDFDict, fileId: Uint8Array, password: string): Uint8Array | undefined {
  return (getNumber(dictionary, 'R') ?? 0) >= 5
    ? findAes256FileKey(dictionary, password)
    : findLegacyFileKey(dictionary, fileId, password);
}

/** A signature's /Contents is the one string that is never encrypted (ISO 32000-2, 7.6.2). */
export function getSignatureContents(object: PDFObject): PDFObject | undefined {
  const isSignature = object instanceof PDFDict && object.has(PDFName.of('ByteRange'));
  return isSignature ? object.get(PDFName.Contents) : undefined;
}

/**
 * A document's standard security handler. Saving writes the same dictionary, file identifier and key again, which
 * keeps both passwords and the permissions even when the owner password is unknown.
 */
export class Encryption {
  private constructor(
    /** Holds only direct objects, so it can be written into any document. */
    readonly dictionary: PDFDict,
    /** The first element of the trailer's /ID, from which revisions 2 to 4 derive the key. */
    readonly fileId: Uint8Array,
    private readonly fileKey: Uint8Array,
  ) {}

  static openWithPassword(dictionary: PDFDict, fileId: Uint8Array, password: string | undefined): Encryption {
    const handlerName = getName(dictionary, 'Filter');
    if (handlerName !== 'Standard') throw createUnsupportedError(`security handler ${handlerName}`);
    const fileKey = (password && findFileKey(dictionary, fileId, password)) || findFileKey(dictionary, fileId, '');
    if (!fileKey) throw createPasswordError(password);
    return new Encryption(dictionary, fileId, fileKey);
  }

  static createAes256(context: PDFContext, password: string): Encryption {
    const fileKey = randomBytes(FILE_KEY_LENGTH);
    return new Encryption(createAes256Dictionary(context, fileKey, password), randomBytes(FILE_ID_LENGTH), fileKey);
  }

  /** Whether `password` is the user or the owner password. */
  acceptsPassword(password: string): boolean {
    return findFileKey(this.dictionary, this.fileId, password) !== undefined;
  }

  decryptObject(object: PDFObject, ref: PDFRef): PDFObject {
    const signatureContents = getSignatureContents(object);
    const decrypted = replaceLeaves(object, (leaf) =>
      isString(leaf) && leaf !== signatureContents
        ? createByteString(this.applyCipher('decrypt', this.getStringCipher(), getStringBytes(leaf), ref))
        : leaf,
    );
    if (!(decrypted instanceof PDFStream)) return decrypted;
    const contents = this.applyCipher('decrypt', this.getStreamCipher(decrypted), decrypted.getContents(), ref);
    return PDFRawStream.of(decrypted.dict, contents);
  }

  /** `ref` identifies the enclosing indirect object in the file being written. */
  encryptString(bytes: Uint8Array, ref: PDFRef): Uint8Array {
    return this.applyCipher('encrypt', this.getStringCipher(), bytes, ref);
  }

  encryptStream(stream: PDFStream, ref: PDFRef): Uint8Array {
    return this.applyCipher('encrypt', this.getStreamCipher(stream), stream.getContents(), ref);
  }

  private getStringCipher(): Cipher {
    return this.getCipher(getName(this.dictionary, 'StrF'));
  }

  private getStreamCipher({ dict }: PDFStream): Cipher {
    if (getElements(dict, 'Filter')[0] === PDFName.of('Crypt')) {
      return this.getCipher(getName(getDictionaries(dict, 'DecodeParms')[0], 'Name'));
    }
    const type = getName(dict, 'Type');
    if (type === 'Metadata' && getBoolean(this.dictionary, 'EncryptMetadata') === false) return this.getCipher();
    const embeddedFileFilter = type === 'EmbeddedFile' ? getName(this.dictionary, 'EFF') : undefined;
    return this.getCipher(embeddedFileFilter ?? getName(this.dictionary, 'StmF'));
  }

  private getCipher(filterName = 'Identity'): Cipher {
    const hasCryptFilters = (getNumber(this.dictionary, 'V') ?? 0) >= 4;
    if (!hasCryptFilters) return 'V2';
    const method = getName(getDictionary(getDictionary(this.dictionary, 'CF'), filterName), 'CFM') ?? 'None';
    const cipher = CIPHERS.find((candidate) => candidate === method);
    if (!cipher) throw createUnsupportedError(`crypt filter method ${method}`);
    return cipher;
  }

  private applyCipher(direction: 'encrypt' | 'decrypt', cipher: Cipher, data: Uint8Array, ref: PDFRef): Uint8Array {
    if (cipher === 'None') return data;
    const key = cipher === 'AESV3' ? this.fileKey : this.deriveObjectKey(cipher, ref);
    if (cipher === 'V2') return applyRc4(key, data);
    return direction === 'encrypt' ? encryptAes(key, data) : decryptAes(key, data);
  }

  /** ISO 32000-2, 7.6.3.2, algorithm 1. */
  private deriveObjectKey(cipher: Cipher, { objectNumber, generationNumber }: PDFRef): Uint8Array {
    const numberBytes = Uint8Array.of(objectNumber, objectNumber >> 8, objectNumber >> 16);
    const generationBytes = Uint8Array.of(generationNumber, generationNumber >> 8);
    const salt = encodeLatin1(cipher === 'AESV2' ? 'sAlT' : '');
    return md5(concatBytes([this.fileKey, numberBytes, generationBytes, salt])).subarray(0, this.fileKey.length + 5);
  }
}
