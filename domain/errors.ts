import type { AutomationErrorCode } from './automation/errors';
import type { CompressErrorCode } from './compress/operations';
import type { ConvertErrorCode } from './convert/operations';
import type { ExportErrorCode } from './export/operations';
import type { PagesErrorCode } from './pages/operations';
import type { ScanErrorCode } from './scan/operations';
import type { SecurityErrorCode } from './security/operations';
import type { StampErrorCode } from './stamp/operations';

type CoreErrorCode =
  | 'cancelled'
  | 'internal'
  | 'invalidRequest'
  | 'fileNotFound'
  | 'fileAccessDenied'
  | 'fileExists'
  | 'emptyDirectory'
  | 'storageFull'
  | 'keychainUnavailable'
  | 'unsupportedFile'
  | 'damagedImage'
  | 'imageTooLarge'
  | 'heicNotSupported'
  | 'notPdf'
  | 'damagedPdf'
  | 'fileTooLarge'
  | 'tooManyPages'
  | 'nestingTooDeep'
  | 'passwordRequired'
  | 'wrongPassword'
  | 'unsupportedEncryption'
  | 'signaturePresent'
  | 'outputVerificationFailed'
  | 'engineTerminated'
  | 'engineUnavailable'
  | 'outOfMemory'
  | 'webAssemblyUnavailable';

export type ErrorCode =
  | CoreErrorCode
  | AutomationErrorCode
  | CompressErrorCode
  | ConvertErrorCode
  | ExportErrorCode
  | PagesErrorCode
  | ScanErrorCode
  | SecurityErrorCode
  | StampErrorCode;

/** Values for the placeholders of the translated message `errors.CODE`. */
export type ErrorDetails = Record<string, string | number>;

export interface SerializedError {
  code: ErrorCode;
  message: string;
  details: ErrorDetails;
}

/** The app shows the translation of `code`; the command line prints `message`. */
export class SlimleafError extends Error {
  override readonly name = 'SlimleafError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function toSlimleafError(error: unknown): SlimleafError {
  if (error instanceof SlimleafError) return error;
  return new SlimleafError('internal', error instanceof Error ? error.message : String(error));
}

export function serializeError(error: unknown): SerializedError {
  const { code, message, details } = toSlimleafError(error);
  return { code, message, details };
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is SlimleafError {
  return error instanceof SlimleafError && codes.includes(error.code);
}

export function createCancellationError(): SlimleafError {
  return new SlimleafError('cancelled', 'the operation was cancelled');
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw createCancellationError();
}
