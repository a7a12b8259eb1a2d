import { throwIfCancelled, toSlimleafError } from '@/domain/errors';
import type { Engine } from '@/domain/operations';
import type { PdfSummary } from '@/domain/pdf';
import type { SignPdfRequest, SignPdfResult } from '@/domain/security/operations';
import type { SignatureApplication } from '@/domain/security/signatureApplication';
import { joinUri } from '@/services/device/FileStore';
import { obtainTimestamp, type Timestamp } from './obtainTimestamp';
import type { TimestampClient } from './TimestampClient';

export interface SignFileRequest extends Omit<SignPdfRequest, 'outputUri' | 'signedAt'> {
  /** A temporary directory for the result and the file before it. */
  outputDirectoryUri: string;
  /** Null signs with the device's time and makes no request. */
  serverUrl: string | null;
}

export interface SignFileContext {
  engine: Engine;
  timestampClient: TimestampClient;
  signal: AbortSignal;
  onTimestampStart?(): void;
  /** Signing goes on with the device's time. */
  onTimestampError?(error: Error): void;
}

export interface SignedFile {
  uri: string;
  summary: PdfSummary;
  application: Omit<SignatureApplication, 'documentId' | 'signatureId' | 'certificateId'>;
}

async function findTimestamp(
  signed: SignPdfResult,
  serverUrl: string,
  context: SignFileContext,
): Promise<Timestamp | null> {
  const { engine, timestampClient, signal } = context;
  context.onTimestampStart?.();
  try {
    return await obtainTimestamp(timestampClient, { serverUrl, subject: signed.timestampSubject, engine, signal });
  } catch (error) {
    throwIfCancelled(signal);
    context.onTimestampError?.(toSlimleafError(error));
    return null;
  }
}

function createApplication(
  signed: SignPdfResult,
  deviceTime: string,
  timestamp: Timestamp | null,
): SignedFile['application'] {
  const { pageIndex, rect, signerName, summary, timestampSubject } = signed;
  return {
    page: pageIndex + 1,
    rect: { x: rect.x, y: rect.y, w: rect.width, h: rect.height },
    signedAt: timestamp?.time ?? deviceTime,
    timeVerified: timestamp !== null,
    tsaTokenBase64: timestamp?.tokenBase64 ?? null,
    tsaName: timestamp?.authorityName ?? null,
    signerName,
    sizeBytes: summary.sizeBytes,
    sha256Base64: timestampSubject.kind === 'fileDigest' ? timestampSubject.sha256Base64 : null,
  };
}

/** Signs a PDF, asks for a trusted time, and embeds it in a certificate signature. The app and the CLI both use this. */
export async function signFile(request: SignFileRequest, context: SignFileContext): Promise<SignedFile> {
  const { outputDirectoryUri, serverUrl, ...signRequest } = request;
  const { engine, signal } = context;
  const signedUri = joinUri(outputDirectoryUri, 'signed.pdf');
  const signedAt = new Date().toISOString();
  const signed = await engine.run('security.signPdf', { ...signRequest, signedAt, outputUri: signedUri }, { signal });
  const timestamp = serverUrl === null ? null : await findTimestamp(signed, serverUrl, context);
  const { summary, contentsRange } = signed;
  const application = createApplication(signed, signedAt, timestamp);
  if (!timestamp || !contentsRange) return { uri: signedUri, summary, application };

  const outputUri = joinUri(outputDirectoryUri, 'timestamped.pdf');
  const { tokenBase64 } = timestamp;
  await engine.run('security.embedTimestamp', { signedUri, outputUri, contentsRange, tokenBase64 }, { signal });
  return { uri: outputUri, summary, application };
}
