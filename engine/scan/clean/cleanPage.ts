import type { Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import type { ScanAppearance, ScanMode } from '@/domain/scan/page';
import { getSideLengths, scaleQuad, type Quad } from '@/domain/scan/quad';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { convertToGrey } from '@/engine/codecs/channels';
import { estimatePaperSize } from '@/engine/scan/paperSize';
import type { Photo } from '@/engine/scan/Photo';
import { scaleToLongEdge, type RgbBitmap } from '@/engine/scan/rgbBitmap';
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
import { warpPage } from './warp';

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
  const source = photo.getBitmap(ANALYSIS_LONG_EDGE / longEdgePixels);
  const page = warpPage(source, corners, scaleToLongEdge(paperSize, ANALYSIS_LONG_EDGE));
  const illumination = estimateIllumination(page, longEdgePixels);
  const margins = measureMargins(source, corners, illumination.paperColor);
  return { photo, corners, paperSize, longEdgePixels, illumination, margins };
}

function flattenPage({ corners, illumination }: PageAnalysis, source: RgbBitmap, size: Size, mode: ScanMode): Bitmap {
  const page = warpPage(mode === 'color' ? source : convertToGrey(source), corners, size);
  const greyLevels = mode === 'bw' ? estimateBilevelWhite(illumination) : illumination.paperLuma;
  divideByIllumination(page, mode === 'color' ? illumination.paperColor : [greyLevels]);
  return page;
}

/** Returns RGB in the colour and photo modes, and grey otherwise. */
export function cleanPage(analysis: PageAnalysis, appearance: ScanAppearance, longEdgePixels: number): Bitmap {
  const scale = longEdgePixels / analysis.longEdgePixels;
  const source = analysis.photo.getBitmap(scale);
  const size = scaleToLongEdge(analysis.paperSize, longEdgePixels);
  if (appearance.mode === 'photo') {
    const page = warpPage(source, analysis.corners, size);
    return applyTone(page, measurePhotoLevels(page), appearance);
  }

  const page = flattenPage(analysis, source, size, appearance.mode);
  const levels = measureLevels(page);
  const sharpenRadius = clampNumber(Math.round(scale), 1, MAX_SHARPEN_RADIUS);
  const output =
    appearance.mode === 'bw'
      ? binarizePage(page, levels, appearance, sharpenRadius)
      : applyTone(sharpenPage(page, sharpenRadius, SHARPEN_AMOUNT), levels, appearance);
  whitenMargins(output, analysis.margins);
  return output;
}
