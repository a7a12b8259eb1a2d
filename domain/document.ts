import { z } from 'zod';
import { signatureApplicationSchema } from './security/signatureApplication';

export const MAX_DOCUMENT_NAME_LENGTH = 200;

const documentVersionSchema = z.object({
  /** Relative to the library directory. */
  fileName: z.string(),
  sizeBytes: z.number(),
  /** Zero while unknown: in a record rebuilt from its file, until that file has been opened. */
  pageCount: z.number(),
  isEncrypted: z.boolean(),
  /** False for an encrypted file that has only an owner password. */
  requiresPassword: z.boolean(),
  hasDigitalSignature: z.boolean(),
  modifiedAt: z.iso.datetime(),
  /** The signings in this app that still apply to the version's bytes. */
  signatureApplications: z.array(signatureApplicationSchema),
});

export const libraryDocumentSchema = documentVersionSchema.extend({
  id: z.string(),
  /** Without the extension. */
  name: z.string(),
  createdAt: z.iso.datetime(),
  source: z.enum(['import', 'scan', 'convert', 'merge', 'split']),
  previousVersion: documentVersionSchema.nullable(),
});

export type DocumentVersion = z.infer<typeof documentVersionSchema>;
export type LibraryDocument = z.infer<typeof libraryDocumentSchema>;
export type DocumentSource = LibraryDocument['source'];

export function getCurrentVersion(document: LibraryDocument): DocumentVersion {
  return documentVersionSchema.parse(document);
}
