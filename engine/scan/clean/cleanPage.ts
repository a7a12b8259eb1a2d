import type { Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import type { ScanAppearance, ScanMode } from '@/domain/scan/page';
import { getSideLengths, scaleQuad, type Quad } from '@/domain/scan/quad';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { divideSize } from '@/engine/images/mrc/blocks';
import { estimatePaperSize } from '@/engine/scan/paperSize';
import type { Photo } from '@/engine/scan/Photo';
import { scaleToLongEdge } from '@/engine/scan/rgbBitmap';
import { createYccSampler, mergeYccPlanes } from '@/engine/scan/yccPlanes';
import { binarizePage } from './binarize';
import type { Field } from './field';
import {
  ANALYSIS_LONG_EDGE,
  divideByIllumination,
  estimateBilevelWhite,
  estimateIllumination,
  type Illumination,
} from './illumination';
import { measureMargins, whitenMargins } from './margins';
import { sharpenPage } from './sharpen';
import { applyTone, measureLevels, measurePhotoLevels } from './tone';
import { warpPlane } from './warp';

const SHARPEN_AMOUNT = 1;
const MAX_SHARPEN_RADIUS = 4;

/** What is known about a page in a photo, whatever its appearance and output size. */
export interface PageAnalysis {
  photo: Photo;
  corners: Quad;
  /** In points. */
  paperSize: Size;
  /** The page's longest side in pixels of the photo. */
  longEdgePixels: number;
  illumination: Illumination;
  margins: Field[];
}

/** `corners` must be convex. The first becomes the top left of the output. */
export function analyzePage(photo: Photo, corners: Quad): PageAnalysis {
  const paperSize = estimatePaperSize(corners, photo.size);
  const longEdgePixels = Math.max(...getSideLengths(scaleQuad(corners, photo.size)));
  const planes = photo.getPlanes(ANALYSIS_LONG_EDGE / longEdgePixels);
  const size = scaleToLongEdge(paperSize, ANALYSIS_LONG_EDGE);
  const page = mergeYccPlanes(planes.map((plane) => warpPlane(plane, corners, size)));
  const illumination = estimateIllumination(page, longEdgePixels);
  const margins = measureMargins(createYccSampler(planes), corners, illumination.paperColor);
  return { photo, corners, paperSize, longEdgePixels, illumination, margins };
}

/** Chroma is warped at half of `size`, which is all that the encoders keep of it. */
function warpPage({ photo, corners }: PageAnalysis, scale: number, size: Size, mode: ScanMode): Bitmap {
  const luma = warpPlane(photo.getPlanes(scale)[0], corners, size);
  if (mode === 'grayscale' || mode === 'bw') return luma;
  const [, ...chroma] = photo.getPlanes(scale / 2);
  return mergeYccPlanes([luma, ...chroma.map((plane) => warpPlane(plane, corners, divideSize(size, 2)))]);
}

function getWhiteLevels(illumination: Illumination, mode: ScanMode): Field[] {
  if (mode === 'color') return illumination.paperColor;
  return [mode === 'bw' ? estimateBilevelWhite(illumination) : illumination.paperLuma];
}

function whitenPaper(page: Bitmap, analysis: PageAnalysis, appearance: ScanAppearance, scale: number): void {
  divideByIllumination(page, getWhiteLevels(analysis.illumination, appearance.mode));
  const levels = measureLevels(page);
  const sharpenRadius = clampNumber(Math.round(scale), 1, MAX_SHARPEN_RADIUS);
  if (appearance.mode === 'bw') {
    binarizePage(page, levels, appearance, sharpenRadius);
  } else {
    sharpenPage(page, sharpenRadius, SHARPEN_AMOUNT);
    applyTone(page, levels, appearance);
  }
  whitenMargins(page, analysis.margins);
}

/** Returns RGB in the colour and photo modes, and grey otherwise. Every step after the warp works in place. */
export function cleanPage(analysis: PageAnalysis, appearance: ScanAppearance, longEdgePixels: number): Bitmap {
  const scale = longEdgePixels / analysis.longEdgePixels;
  const page = warpPage(analysis, scale, scaleToLongEdge(analysis.paperSize, longEdgePixels), appearance.mode);
  if (appearance.mode === 'photo') applyTone(page, measurePhotoLevels(page), appearance);
  else whitenPaper(page, analysis, appearance, scale);
  return page;
}
