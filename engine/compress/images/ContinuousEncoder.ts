import type { Size } from '@/domain/geometry';
import { getBounds, readComponents, type PlanarImage, type Plane } from '@/engine/codecs/planes';
import { convertToYcc } from '@/engine/codecs/ycc';
import { createPlanarImage } from '@/engine/codecs/resample';
import { getDeviceColorSpace, type EncodedImage } from '@/engine/images/encodedImage';
import { convertToRgb, loadColorTable } from '@/engine/images/pdf/colorTable';
import { openPlanes, type ContinuousImage } from '@/engine/images/pdf/decodeImage';
import type { AssetLoader } from '@/engine/runtime/host';
import { isUniformPlane } from './classifyImage';
import { replaceHiddenColors } from './hiddenColors';
import type { ImageGeometry, ImageSettings } from './imageSettings';
import type { Encoding, StreamInput } from './imageTaskTypes';
import { encodeLosslessly, estimateLosslessBytes } from './losslessEncoding';
import { encodeAsGraphic, encodeComponents, encodePlanarImage, type LossyOptions } from './lossyEncoding';
import { extrapolateSampleBytes, sampleTiles } from './sampling';
import { ScanEncoder } from './ScanEncoder';
import { canBeScan } from './scanPlan';
import { getEncodingBytes, type StreamEncoder } from './streamEncoder';

/** One way to encode the image with loss. Given tiles of the image, it gives a sample for an estimate. */
interface LossyMethod {
  size: Size;
  /** An earlier method is usually smaller, so this one is run only if its estimate is smaller still. */
  isUnlikely?: boolean;
  encodeImage(image: PlanarImage, size: Size): Promise<Encoding | null>;
}

/** Resampling adds colours to a screenshot, so one with up to this many times the pixels is often smaller without it. */
const MAX_UNRESAMPLED_AREA_RATIO = 2.5;
const MAX_LIKELY_UNRESAMPLED_AREA_RATIO = 1.5;
/** Less than the dictionary of an image. */
const NEGLIGIBLE_BYTES = 100;

/** Encodes an image of more than one bit per pixel. */
export class ContinuousEncoder implements StreamEncoder {
  readonly kind = 'continuous';
  private planarImage: PlanarImage | undefined;
  private scanEncoder: ScanEncoder | undefined;
  private losslessEstimate: number | undefined;

  constructor(
    private readonly decoded: ContinuousImage,
    readonly input: StreamInput,
    private readonly assets: AssetLoader,
    /** The colours that this mask hides are free to change. */
    private readonly softMask: ContinuousEncoder | null,
  ) {}

  /** For a soft mask. */
  isOpaque(): boolean {
    const { decoded } = this;
    if (decoded.kind === 'jpeg') {
      const { acEntryCount, dcValues, blockCount } = decoded.frame.components[0].blocks;
      const isUniform = acEntryCount === 0 && dcValues.subarray(0, blockCount).every((value) => value === dcValues[0]);
      return isUniform && this.readOpacities({ width: 1, height: 1 }).data[0] === 255;
    }
    const plane = this.readOpacities(this.input.source);
    return plane.data[0] === 255 && isUniformPlane(plane);
  }

  encodeLosslessly(): Encoding | null {
    return encodeLosslessly(this.decoded, this.input);
  }

  estimateLosslessBytes(): number {
    return (this.losslessEstimate ??= estimateLosslessBytes(this.decoded, this.input));
  }

  async encodeLossily(geometry: ImageGeometry, settings: ImageSettings): Promise<Encoding | null> {
    const scan = this.getScanEncoder()?.encodeLayers(geometry, settings);
    if (scan) return scan;
    let smallest: Encoding | null = null;
    for (const method of this.listMethods(geometry, settings)) {
      if (smallest && !(await this.canBeSmaller(method, smallest))) continue;
      const encoding = await method.encodeImage(this.getPlanarImage(), method.size);
      if (getEncodingBytes(encoding) < getEncodingBytes(smallest)) smallest = encoding;
    }
    return smallest;
  }

  async estimateLossyBytes(geometry: ImageGeometry, settings: ImageSettings): Promise<number> {
    const scanBytes = this.getScanEncoder()?.estimateBytes(geometry, settings);
    if (scanBytes) return scanBytes;
    let smallestBytes = Infinity;
    for (const method of this.listMethods(geometry, settings)) {
      smallestBytes = Math.min(smallestBytes, await this.estimateMethodBytes(method));
    }
    return smallestBytes;
  }

  private async estimateMethodBytes({ size, encodeImage }: LossyMethod): Promise<number> {
    const sample = sampleTiles(this.getPlanarImage(), size);
    const encoding = await encodeImage(sample.image, sample.size);
    return encoding ? extrapolateSampleBytes(encoding.layers[0], sample.fraction) : Infinity;
  }

  private async canBeSmaller(method: LossyMethod, encoding: Encoding): Promise<boolean> {
    const bytes = getEncodingBytes(encoding);
    if (bytes < NEGLIGIBLE_BYTES) return false;
    return !method.isUnlikely || (await this.estimateMethodBytes(method)) < bytes;
  }

  private readOpacities(size: Size): Plane {
    return this.getPlanarImage().readPlanes([0], size, getBounds(this.input.source))[0];
  }

  private getPlanarImage(): PlanarImage {
    if (this.planarImage) return this.planarImage;
    const image = openPlanes(this.decoded, this.input.source);
    const mask = this.decoded.kind === 'samples' ? this.softMask?.readOpacities(image) : undefined;
    this.planarImage = mask ? createPlanarImage(replaceHiddenColors(readComponents(image), mask)) : image;
    return this.planarImage;
  }

  private getScanEncoder(): ScanEncoder | undefined {
    if (canBeScan(this.decoded, this.input)) this.scanEncoder ??= new ScanEncoder(this.getPlanarImage());
    return this.scanEncoder;
  }

  private listMethods(geometry: ImageGeometry, settings: ImageSettings): LossyMethod[] {
    const { region, size } = geometry;
    const { source, constraint } = this.input;
    const { model } = source.colorSpace;
    const makesGrey = settings.grayscale && model !== 'grey' && constraint !== 'direct';
    if (makesGrey || (model === 'cmyk' && !settings.isForPrint && constraint === 'none')) {
      return [
        {
          size,
          encodeImage: (image, readSize) => this.encodeConverted(readComponents(image, readSize, region), settings),
        },
      ];
    }
    if (this.decoded.kind === 'pixels' && this.decoded.isConverted) return [];

    const options = this.getOptions(settings, this.getScanEncoder()?.isDownsampledPage(geometry, settings));
    const resampled: LossyMethod = {
      size,
      encodeImage: async (image, readSize) => this.createEncoding(encodePlanarImage(image, readSize, region, options)),
    };
    const unresampled: LossyMethod = {
      size: { width: Math.round(region.width), height: Math.round(region.height) },
      encodeImage: async (image, readSize) =>
        this.createEncoding(encodeAsGraphic(readComponents(image, readSize, region), options)),
    };
    const areaRatio = (unresampled.size.width * unresampled.size.height) / (size.width * size.height);
    const canSkipResampling = areaRatio > 1 && areaRatio <= MAX_UNRESAMPLED_AREA_RATIO;
    if (!options.canBeGraphic || !options.canUsePalette || !canSkipResampling) return [resampled];
    if (areaRatio > MAX_LIKELY_UNRESAMPLED_AREA_RATIO) return [resampled, unresampled];
    return [unresampled, { ...resampled, isUnlikely: true }];
  }

  /** A palette is applied together with its /Decode array. Any other stays in the output's dictionary. */
  private getRemainingDecodeRanges(): number[] | undefined {
    const { colorSpace, decodeRanges } = this.input.source;
    return colorSpace.palette ? undefined : decodeRanges;
  }

  private getOptions({ quality, hasTargetSize }: ImageSettings, isScan = false): LossyOptions {
    const { source, constraint } = this.input;
    const { model, isDevice } = source.colorSpace;
    const hasPlainSamples = !this.getRemainingDecodeRanges();
    return {
      quality,
      canUseYcc: model !== 'other',
      canReduceToGrey: model === 'rgb' && isDevice && hasPlainSamples && constraint === 'none',
      canUsePalette: hasPlainSamples && constraint !== 'direct',
      canCollapse: constraint !== 'direct',
      canBeGraphic: this.decoded.kind !== 'jpeg',
      // With a target size, finer steps would only raise the smallest size that can be reached.
      adaptsSteps: !isScan && !hasTargetSize,
    };
  }

  private createEncoding(layer: EncodedImage | null): Encoding | null {
    const keepsColorSpace = layer?.colorSpace === getDeviceColorSpace(this.input.source.colorSpace.componentCount);
    return layer && { layers: [{ ...layer, decodeRanges: this.getRemainingDecodeRanges() }], keepsColorSpace };
  }

  /** Encodes in DeviceRGB or DeviceGray. Returns null if PDFium cannot read the colour space. */
  private async encodeConverted(components: Plane[], settings: ImageSettings): Promise<Encoding | null> {
    const { decoded, input } = this;
    const isRgb =
      (decoded.kind === 'pixels' && decoded.isConverted) ||
      (input.source.colorSpace.model === 'rgb' && !this.getRemainingDecodeRanges());
    const table = isRgb ? null : await loadColorTable(input.source, this.assets).catch(() => null);
    if (!isRgb && !table) return null;
    const rgb = table ? convertToRgb(components, table) : components;
    const planes = settings.grayscale && rgb.length > 1 ? convertToYcc(rgb).slice(0, 1) : rgb;
    const options = { ...this.getOptions(settings), canUseYcc: true, canReduceToGrey: true, canUsePalette: true };
    return { layers: [encodeComponents(planes, options)], keepsColorSpace: false };
  }
}
