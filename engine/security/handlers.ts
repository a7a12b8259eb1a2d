import { fromByteArray, toByteArray } from 'base64-js';
import { SlimleafError, toSlimleafError } from '@/domain/errors';
import { loadPdf } from '@/engine/pdf/storage';
import type { OperationHandlers } from '@/engine/runtime/operation';
import { getCertificateInfo } from './pki/certificates';
import { openCredential } from './pki/credential';
import { addTimestampToken } from './pki/padesSignature';
import {
  encodeTimestampRequest,
  encodeTimestampResponse,
  readTimestampToken,
  verifyTimestampResponse,
} from './pki/timestampProtocol';
import { readContents, writeContents } from './signatureValue';
import { getChangePermission, listEmptyFields } from './signingOptions';
import { signPdf } from './signPdf';
import { verifyRevisions, verifySignatures } from './verifySignatures';

export const handlers: OperationHandlers<'security'> = {
  'security.signPdf': (request, { host }) => signPdf(host, request),

  'security.embedTimestamp': async ({ signedUri, outputUri, contentsRange, tokenBase64 }, { host }) => {
    const bytes = await host.readFile(signedUri);
    const signature = addTimestampToken(readContents(bytes, contentsRange), toByteArray(tokenBase64));
    writeContents(bytes, contentsRange, signature);
    await host.writeFile(outputUri, [bytes]);
    return null;
  },

  'security.getSigningOptions': async ({ source }, { host }) => {
    const { document } = await loadPdf(host, source);
    const emptyFields = listEmptyFields(document).map(({ pageIndex, rect }) => ({ pageIndex, rect }));
    return { permission: getChangePermission(document), emptyFields };
  },

  'security.verifySignatures': async ({ source, revisions }, { host }) => {
    const file = await loadPdf(host, source);
    return { reports: await verifySignatures(file), revisionIntegrities: await verifyRevisions(file.bytes, revisions) };
  },

  'security.writeRevision': async ({ uri, sizeBytes, outputUri }, { host }) => {
    await host.writeFile(outputUri, [(await host.readFile(uri)).subarray(0, sizeBytes)]);
    return null;
  },

  'security.renderSignature': async ({ graphic, outputUri }, { host }) => {
    // Signing itself does not need PDFium.
    const { renderSignature } = await import('./renderSignature');
    return renderSignature(host, graphic, outputUri);
  },

  'security.inspectCertificate': async ({ uri, passphrase }, { host }) => {
    const { certificate, isKeyEncrypted } = await openCredential(await host.readFile(uri), passphrase);
    return { ...getCertificateInfo(certificate), isKeyEncrypted };
  },

  'security.createTimestampRequest': async (query) => ({ requestBase64: fromByteArray(encodeTimestampRequest(query)) }),

  'security.verifyTimestampResponse': async ({ responseBase64, ...query }) => {
    try {
      return { tokenBase64: fromByteArray(await verifyTimestampResponse(toByteArray(responseBase64), query)) };
    } catch (error) {
      throw new SlimleafError('timestampFailed', `invalid timestamp response: ${toSlimleafError(error).message}`);
    }
  },

  'security.readTimestampToken': async ({ tokenBase64 }) => readTimestampToken(toByteArray(tokenBase64)),

  'security.writeTimestampProof': async ({ tokenBase64, outputUri }, { host }) => {
    await host.writeFile(outputUri, [encodeTimestampResponse(toByteArray(tokenBase64))]);
    return null;
  },
};
