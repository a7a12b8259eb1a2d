// Writes the dev menu's sample documents to generated/samples, unless they are there.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { writeGeneratedFile } from '@/scripts/generatedFiles';
import { GENERATED_DIRECTORY } from '@/scripts/paths';
import { createAgreementPdf, createGuidePdf } from './sampleDocuments';

const SAMPLE_FACTORIES = {
  'guide.pdf': () => createGuidePdf(),
  'portfolio.pdf': () => createGuidePdf({ pageCount: 3, dpi: 150, seed: 3 }),
  'agreement.pdf': () => createAgreementPdf(),
};

Object.entries(SAMPLE_FACTORIES).forEach(async ([fileName, createSample]) => {
  const filePath = path.join(GENERATED_DIRECTORY, 'samples', fileName);
  if (!existsSync(filePath)) writeGeneratedFile(filePath, Buffer.from(await createSample()));
});
