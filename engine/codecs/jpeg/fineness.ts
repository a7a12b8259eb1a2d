// The usual steps are coarser than libjpeg's. They look as good only where libjpeg loses more in another way: it blurs
// coloured detail by subsampling, and rings around hard edges. An image with neither needs finer steps.
import { clampNumber } from '@/domain/numbers';

/** A block's contrast is 1 minus its sensitivity. From this mean, a chroma plane has coloured detail throughout. */
const DETAILED_CHROMA_CONTRAST = 0.25;
/** The typical contrast of the luma blocks that have any. */
const SOFT_EDGE_CONTRAST = 0.84;
const HARD_EDGE_CONTRAST = 0.9;
const HARD_EDGE_FINENESS = 0.4;

function sumContrasts(sensitivities: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < sensitivities.length; index++) sum += 1 - sensitivities[index];
  return sum;
}

function sumSquaredContrasts(sensitivities: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < sensitivities.length; index++)
    sum += (1 - sensitivities[index]) * (1 - sensitivities[index]);
  return sum;
}

/** Takes the block sensitivities of each plane. Returns a value from 0, for the usual steps, to 1, for the finest. */
export function selectFineness(luma: Float32Array, chroma: Float32Array[]): number {
  const chromaContrast = Math.max(0, ...chroma.map((plane) => sumContrasts(plane) / plane.length));
  const edgeContrast = sumSquaredContrasts(luma) / Math.max(1, sumContrasts(luma));
  const softness = clampNumber((HARD_EDGE_CONTRAST - edgeContrast) / (HARD_EDGE_CONTRAST - SOFT_EDGE_CONTRAST), 0, 1);
  return Math.max(HARD_EDGE_FINENESS, softness) * Math.max(0, 1 - chromaContrast / DETAILED_CHROMA_CONTRAST);
}
