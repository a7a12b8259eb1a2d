import type { AppDriver } from '@/testing/AppDriver';
import { readSample } from '@/testing/samples';

/** From an empty library, compresses a small sample with the default preset. */
export async function startOneTapCompression(app: AppDriver, bytes = readSample('portfolio')) {
  await app.selectTab('Tools');
  await app.pickFiles('One tap', { 'Portfolio.pdf': bytes });
}
