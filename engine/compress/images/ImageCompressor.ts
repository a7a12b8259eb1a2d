import { sumBy } from '@/domain/compress/sums';
import type { Rect } from '@/domain/geometry';
import {
  getCropRegion,
  getImageGeometry,
  isWorthLoss,
  type ImageGeometry,
  type ImagePlacement,
  type ImageSettings,
} from './imageSettings';
import type { CompressedImage, Encoding, ImageEstimate, ImageInput } from './imageTaskTypes';
import { refineFlate } from './refineFlate';
import { getEncodingBytes, type StreamEncoder } from './streamEncoder';

interface Candidate {
  encoding: Encoding | null;
  sizeBytes: number;
  isLossy: boolean;
}

/** An estimate from a sample is at most about this much above the real size. */
const ESTIMATE_MARGIN = 1.3;
/** Recoding saves more than this only on a nearly blank page. */
const MIN_JPEG_RECODING_RATIO = 0.4;

function estimateKeptBytes(encoder: StreamEncoder): number {
  return Math.min(encoder.input.sourceBytes, encoder.estimateLosslessBytes());
}

/** A lower bound on the lossless size that costs nothing to compute. */
function getLosslessFloor({ input }: StreamEncoder): number {
  return input.source.filter === 'DCTDecode' ? input.sourceBytes * MIN_JPEG_RECODING_RATIO : 0;
}

function estimateLosslessFloor(encoder: StreamEncoder): number {
  return Math.min(encoder.input.sourceBytes, encoder.estimateLosslessBytes() / ESTIMATE_MARGIN);
}

function selectLossless(encoder: StreamEncoder, isThorough: boolean): Candidate {
  const { sourceBytes } = encoder.input;
  const draft = encoder.encodeLosslessly();
  const isPromising = draft && (isThorough || getEncodingBytes(draft) < sourceBytes);
  const encoding = isPromising ? refineFlate(draft, isThorough ? 'thorough' : 'quick') : null;
  const sizeBytes = Math.min(getEncodingBytes(encoding), sourceBytes);
  return { encoding: sizeBytes < sourceBytes ? encoding : null, sizeBytes, isLossy: false };
}

/** Chooses, for an image and its soft mask, between the original stream, a lossless encoding and a lossy one. */
export class ImageCompressor {
  private readonly cropRegion: Rect | null;
  /** The streams of a group are all lossy or all lossless, because they must cover the same region or pixels. */
  private readonly groups: StreamEncoder[][];
  private readonly losslessCandidates = new Map<StreamEncoder[], Candidate[]>();

  constructor(
    private readonly input: ImageInput,
    encoders: StreamEncoder[],
  ) {
    const { image, placement, hasMatte } = input;
    const canCrop = placement && encoders.every((encoder) => encoder.kind === 'continuous');
    this.cropRegion = canCrop ? getCropRegion(image.source, placement) : null;
    this.groups = this.cropRegion || hasMatte ? [encoders] : encoders.map((encoder) => [encoder]);
  }

  async compressImage(settings: ImageSettings | null): Promise<CompressedImage> {
    const candidates: Candidate[] = [];
    for (const group of this.groups) candidates.push(...(await this.selectCandidates(group, settings)));
    const [image, softMask] = candidates;
    return {
      image: image.encoding,
      softMask: softMask ? softMask.encoding : this.input.softMask && 'opaque',
      cropRegion: image.isLossy ? this.cropRegion : null,
      sizeBytes: sumBy(candidates, ({ sizeBytes }) => sizeBytes),
      isLossy: candidates.some(({ isLossy }) => isLossy),
    };
  }

  /** Every estimate reuses the pixels or DCT coefficients that were decoded once. */
  async estimateSizes(settingsList: ImageSettings[]): Promise<ImageEstimate> {
    const { placement } = this.input;
    const encoders = this.groups.flat();
    const keptSizes = encoders.map(estimateKeptBytes);
    const lossyBytes: number[] = [];
    for (const settings of settingsList) {
      let total = 0;
      for (const [index, encoder] of encoders.entries()) {
        const bytes = placement
          ? await encoder.estimateLossyBytes(this.getGeometry(encoder, placement, settings), settings)
          : Infinity;
        const canBeKept = bytes === Infinity || !this.groups[0].includes(encoder);
        total += canBeKept ? Math.min(bytes, keptSizes[index]) : bytes;
      }
      lossyBytes.push(total);
    }
    return { losslessBytes: sumBy(keptSizes, (bytes) => bytes), lossyBytes };
  }

  private getGeometry(
    { input, kind }: StreamEncoder,
    placement: ImagePlacement,
    settings: ImageSettings,
  ): ImageGeometry {
    const { width, height } = input.source;
    return getImageGeometry({ width, height, isBilevel: kind === 'bilevel' }, placement, this.cropRegion, settings);
  }

  private async selectCandidates(group: StreamEncoder[], settings: ImageSettings | null): Promise<Candidate[]> {
    const { placement } = this.input;
    if (!settings || !placement) return group.map((encoder) => selectLossless(encoder, !settings));
    const lossy: Candidate[] = [];
    for (const encoder of group) {
      const draft = await encoder.encodeLossily(this.getGeometry(encoder, placement, settings), settings);
      const encoding = draft && refineFlate(draft, 'quick');
      lossy.push({ encoding, sizeBytes: getEncodingBytes(encoding), isLossy: true });
    }
    const lossyBytes = sumBy(lossy, ({ sizeBytes }) => sizeBytes);
    const isMadeGrey = settings.grayscale && lossyBytes < Infinity && !lossy[0].encoding?.keepsColorSpace;
    const beatsBound = (getBound: (encoder: StreamEncoder) => number): boolean =>
      isWorthLoss(lossyBytes, sumBy(group, getBound), settings);
    if (isMadeGrey || beatsBound(getLosslessFloor) || beatsBound(estimateLosslessFloor)) return lossy;
    const lossless = this.losslessCandidates.get(group) ?? group.map((encoder) => selectLossless(encoder, false));
    this.losslessCandidates.set(group, lossless);
    return isWorthLoss(
      lossyBytes,
      sumBy(lossless, ({ sizeBytes }) => sizeBytes),
      settings,
    )
      ? lossy
      : lossless;
  }
}
