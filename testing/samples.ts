import { readFileSync } from 'node:fs';
import path from 'node:path';
import { GENERATED_DIRECTORY } from '@/scripts/paths';

/** Reads one of the dev menu's sample documents, which `npm run build:preview` generates. */
export function readSample(name: 'guide' | 'portfolio' | 'agreement'): Uint8Array {
  return new Uint8Array(readFileSync(path.join(GENERATED_DIRECTORY, 'samples', `${name}.pdf`)));
}
