import { createHash } from 'node:crypto';
import { createTextDocument } from './pdfFixtures';

/** No setting brings this PDF under 0.1 MB: it has an attachment of pseudorandom bytes. */
export async function createIncompressiblePdf() {
  const document = await createTextDocument();
  const bytes = createHash('shake256', { outputLength: 100_000 }).update('seed').digest();
  await document.attach(new Uint8Array(bytes), 'noise.bin');
  return document.save();
}
