import { z } from 'zod';
import { SlimleafError } from '@/domain/errors';
import { HANDWRITING_FONT_FAMILIES } from '@/domain/fonts';
import { createId } from '@/domain/ids';
import { MAX_SAVED_SIGNATURE_COUNT, type DrawnGraphic, type TypedGraphic } from '@/domain/security/signature';
import { createServiceGetter, type AppServices } from '@/services/AppServices';
import { joinUri } from '@/services/device/FileStore';
import { StoredValue } from '@/services/StoredValue';

const commonSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Relative to the data directory. */
  pngUri: z.string(),
  size: z.object({ width: z.number(), height: z.number() }),
  createdAt: z.iso.datetime(),
});

const strokeSchema = z.array(z.object({ x: z.number(), y: z.number(), t: z.number() }));

const savedSignatureSchema = z.discriminatedUnion('kind', [
  commonSchema.extend({ kind: z.literal('drawn'), strokes: z.array(strokeSchema) }),
  commonSchema.extend({ kind: z.literal('typed'), text: z.string(), font: z.enum(HANDWRITING_FONT_FAMILIES) }),
]);

export type SavedSignature = z.infer<typeof savedSignatureSchema>;

const DIRECTORY_NAME = 'signatures';

/** The user's drawn and typed signatures, oldest first. */
export class SignatureLibrary {
  readonly signatures: StoredValue<SavedSignature[]>;

  constructor(private readonly services: AppServices) {
    this.signatures = new StoredValue(services.keyValueStore, 'signatures', z.array(savedSignatureSchema), []);
  }

  getImageUri(signature: SavedSignature): string {
    return this.services.fileStore.getImageUri(this.getFileUri(signature));
  }

  addSignature(graphic: DrawnGraphic | TypedGraphic, name: string): Promise<SavedSignature> {
    const { engine, fileStore, temporaryFiles } = this.services;
    return temporaryFiles.withFileUri(async (outputUri) => {
      const id = createId();
      const size = await engine.run('security.renderSignature', { graphic, outputUri });
      const pngUri = joinUri(DIRECTORY_NAME, `${id}.png`);
      const signature = { ...graphic, id, name, pngUri, size, createdAt: new Date().toISOString() };
      await fileStore.moveFile(outputUri, this.getFileUri(signature));
      try {
        await this.signatures.updateValue((signatures) => appendSignature(signatures, signature));
      } catch (error) {
        await fileStore.deleteEntry(this.getFileUri(signature));
        throw error;
      }
      return signature;
    }, 'png');
  }

  renameSignature(signatureId: string, name: string): Promise<void> {
    return this.signatures.updateValue((signatures) =>
      signatures.map((signature) => (signature.id === signatureId ? { ...signature, name } : signature)),
    );
  }

  async deleteSignature(signature: SavedSignature): Promise<void> {
    await this.signatures.updateValue((signatures) => signatures.filter(({ id }) => id !== signature.id));
    await this.services.fileStore.deleteEntry(this.getFileUri(signature));
  }

  private getFileUri({ pngUri }: SavedSignature): string {
    return `${this.services.fileStore.dataDirectoryUri}/${pngUri}`;
  }
}

function appendSignature(signatures: SavedSignature[], signature: SavedSignature): SavedSignature[] {
  if (signatures.length < MAX_SAVED_SIGNATURE_COUNT) return [...signatures, signature];
  throw new SlimleafError('signatureLimitReached', `the library already has ${MAX_SAVED_SIGNATURE_COUNT} signatures`);
}

export const getSignatureLibrary = createServiceGetter((services) => new SignatureLibrary(services));
