import type { FrameAnalysis } from '@/domain/scan/operations';
import { scaleQuad, type Quad } from '@/domain/scan/quad';
import { clampNumber } from '@/domain/numbers';
import type { Plane } from '@/engine/codecs/planes';
import { computePhotoEdges, detectPage } from './detect/detectPage';
import type { EdgeMap } from './detect/edgeMap';
import { blurPlane } from './filters';
import { listGridPixels } from './homography';
import type { Photo } from './Photo';

const FINGERPRINT_SIZE = { width: 28, height: 28 };
const FINGERPRINT_BLUR_RADIUS = 3;
const FINGERPRINT_SCALE = 255;
/** Blur reduces the difference between neighbouring pixels, but hardly that between pixels this far apart. */
const WIDE_SPAN = 4;
const BLURRED_RATIO = 1 / WIDE_SPAN;
const SHARP_RATIO = BLURRED_RATIO ** (1 / 4);
/** Every fifth row or column is enough for a stable figure. */
const LINE_STRIDE = 5;

/** The local mean is subtracted, because pages of one document share their margins and the density of their text. */
function computeFingerprint(edges: EdgeMap, corners: Quad): number[] {
  const ink = blurPlane(edges.ink, edges, FINGERPRINT_BLUR_RADIUS);
  const pixelIndexes = listGridPixels(scaleQuad(corners, edges), edges, FINGERPRINT_SIZE.width);
  const cells = Float32Array.from(pixelIndexes, (index) => ink[index]);
  const localMeans = blurPlane(cells, FINGERPRINT_SIZE, 1);
  return Array.from(cells, (value, index) => Math.round((value - localMeans[index]) * FINGERPRINT_SCALE));
}

interface Axis {
  start: number;
  end: number;
  /** Bytes from one pixel to the next along the axis. */
  stride: number;
}

/** Fourth powers let the edges of print and of the page outweigh sensor noise. */
function measureAxisSharpness({ data }: Plane, along: Axis, across: Axis): number {
  let narrowSum = 0;
  let wideSum = 0;
  for (let line = across.start; line < across.end; line += LINE_STRIDE) {
    for (let position = along.start; position < along.end - WIDE_SPAN; position++) {
      const offset = line * across.stride + position * along.stride;
      const narrow = data[offset + along.stride] - data[offset];
      const wide = data[offset + WIDE_SPAN * along.stride] - data[offset];
      narrowSum += narrow * narrow * narrow * narrow;
      wideSum += wide * wide * wide * wide;
    }
  }
  const ratio = (narrowSum / Math.max(1, wideSum)) ** (1 / 4);
  return clampNumber((ratio - BLURRED_RATIO) / (SHARP_RATIO - BLURRED_RATIO), 0, 1);
}

/** Includes the page's own edges, so that a blank page can be sharp. Motion blurs one axis, so the worse one counts. */
function measureSharpness(luma: Plane, corners: Quad): number {
  const createAxis = (fractions: number[], length: number, stride: number): Axis => ({
    start: Math.max(0, Math.round(Math.min(...fractions) * length) - 2 * WIDE_SPAN),
    end: Math.min(length, Math.round(Math.max(...fractions) * length) + 2 * WIDE_SPAN),
    stride,
  });
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const horizontal = createAxis(xs, luma.width, 1);
  const vertical = createAxis(ys, luma.height, luma.width);
  return Math.min(measureAxisSharpness(luma, horizontal, vertical), measureAxisSharpness(luma, vertical, horizontal));
}

export function analyzeFrame(frame: Photo): FrameAnalysis {
  const edges = computePhotoEdges(frame);
  const corners = detectPage(frame, edges);
  return {
    frameSize: frame.size,
    page: corners && {
      corners,
      sharpness: measureSharpness(frame.planes[0], corners),
      fingerprint: computeFingerprint(edges, corners),
    },
  };
}
