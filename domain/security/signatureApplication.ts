import { z } from 'zod';

export const signatureApplicationSchema = z.object({
  documentId: z.string(),
  signatureId: z.string().nullable(),
  certificateId: z.string().nullable(),
  /** Starts at 1. */
  page: z.number(),
  /** In points from the top left of the page as displayed. */
  rect: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }),
  /** The time server's time if `timeVerified`, and otherwise the device's. */
  signedAt: z.iso.datetime(),
  timeVerified: z.boolean(),
  tsaTokenBase64: z.string().nullable(),
  /** The name in the time server's certificate. */
  tsaName: z.string().nullable(),
  /** The certificate's subject or the typed text. Null for any other signature. */
  signerName: z.string().nullable(),
  /** The size of the signed file. */
  sizeBytes: z.number(),
  /** Of the signed file. Null for a certificate signature, which holds its own digest. */
  sha256Base64: z.string().nullable(),
});

/** The record of one signing. A document version keeps one for each signature that this app appended to its file. */
export type SignatureApplication = z.infer<typeof signatureApplicationSchema>;

/** True if rewriting the file would invalidate a timestamp that is stored beside it. */
export function hasDetachedTimestamp({ certificateId, timeVerified }: SignatureApplication): boolean {
  return timeVerified && certificateId === null;
}
