import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { convertToYcc, getBounds, readComponents, type PlanarImage } from '@/engine/codecs/planes';
import { getDeviceColorSpace, getEncodedLength } from '@/engine/images/encodedImage';
import { convertToRgb, loadColorTable } from '@/engine/images/pdf/colorTable';
import { decodeImage, openPlanes, type ContinuousImage } from '@/engine/images/pdf/decodeImage';
import type { AssetLoader } from '@/engine/runtime/host';
import { encodeBilevel } from './bilevelEncoding';
import { isUniformPlane } from './classifyImage';
import type { ImageGeometry, ImageSettings } from './imageSettings';
import type { Encoding, StreamInput } from './imageTaskTypes';
import { encodeLosslessly, estimateLosslessBytes } from './losslessEncoding';
import { encodeComponents, encodePlanarImage, type LossyOptions } from './lossyEncoding';
import { getSampledHeight, sampleRows, sampleStrips } from './sampling';

/** One decoded image stream, which can be encoded many times. Null means that it has no such encoding. */
export interface StreamEncoder {
  input: StreamInput;
  isBilevel: boolean;
  /** Whether every sample is at its maximum, which makes a soft mask opaque. */
  isWhite(): boolean;
  encodeLosslessly(): Encoding | null;
  estimateLosslessBytes(): number;
  encodeLossily(geometry: ImageGeometry, settings: ImageSettings): Promise<Encoding | null>;
  estimateLossyBytes(geometry: ImageGeometry, settings: ImageSettings): Promise<number>;
}

/** Roughly the headers and tables of a JPEG, which do not grow with the image. */
const JPEG_OVERHEAD_BYTES = 350;

export function getEncodingBytes(encoding: Encoding | null): number {
  return encoding?.layers.reduce((total, layer) => total + getEncodedLength(layer), 0) ?? Infinity;
}

function createBilevelEncoder(bitmap: BilevelBitmap, input: StreamInput): StreamEncoder {
  const { source } = input;
  const isResampled = ({ size }: ImageGeometry): boolean => size.width < bitmap.width || size.height < bitmap.height;
  const estimateBytes = (width: number, height: number): number => {
    const sample = { width: bitmap.width, ...sampleRows(bitmap.data, bitmap.height) };
    const fraction = sample.height / bitmap.height;
    return getEncodingBytes(encodeBilevel(sample, source, { width, height: Math.ceil(height * fraction) })) / fraction;
  };
  return {
    input,
    isBilevel: true,
    isWhite: () => bitmap.data.every((byte) => byte === 0),
    encodeLosslessly: () => (input.constraint === 'samples' ? null : encodeBilevel(bitmap, source, bitmap)),
    estimateLosslessBytes: () => estimateBytes(bitmap.width, bitmap.height),
    encodeLossily: async (geometry) => (isResampled(geometry) ? encodeBilevel(bitmap, source, geometry.size) : null),
    estimateLossyBytes: async (geometry) =>
      isResampled(geometry) ? estimateBytes(geometry.size.width, geometry.size.height) : Infinity,
  };
}

class ContinuousEncoder implements StreamEncoder {
  readonly isBilevel = false;
  private planarImage: PlanarImage | undefined;

  constructor(
    private readonly decoded: ContinuousImage,
    readonly input: StreamInput,
    private readonly assets: AssetLoader,
  ) {}

  isWhite(): boolean {
    const { decoded } = this;
    if (decoded.kind === 'jpeg' && decoded.frame.components[0].blocks.acEntryCount > 0) return false;
    const image = this.getPlanarImage();
    const plane = image.readPlane(0, image, getBounds(image));
    return plane.data[0] === 255 && isUniformPlane(plane);
  }

  encodeLosslessly(): Encoding | null {
    return encodeLosslessly(this.decoded, this.input);
  }

  estimateLosslessBytes(): number {
    return estimateLosslessBytes(this.decoded, this.input);
  }

  encodeLossily(geometry: ImageGeometry, settings: ImageSettings): Promise<Encoding | null> {
    return this.encodeRegion(this.getPlanarImage(), geometry, settings);
  }

  async estimateLossyBytes({ region, size }: ImageGeometry, settings: ImageSettings): Promise<number> {
    const sampledSize = { width: size.width, height: getSampledHeight(size.height) };
    const sample = sampleStrips(this.getPlanarImage(), size.height);
    const encoding = await this.encodeRegion(sample, { region, size: sampledSize }, settings);
    if (!encoding) return Infinity;
    const [{ filter, data }] = encoding.layers;
    const variableBytes = Math.max(0, data.length - (filter === 'DCTDecode' ? JPEG_OVERHEAD_BYTES : 0));
    return getEncodingBytes(encoding) + variableBytes * (size.height / sampledSize.height - 1);
  }

  private getPlanarImage(): PlanarImage {
    return (this.planarImage ??= openPlanes(this.decoded, this.input.source));
  }

  private async encodeRegion(
    image: PlanarImage,
    geometry: ImageGeometry,
    settings: ImageSettings,
  ): Promise<Encoding | null> {
    const { source, constraint } = this.input;
    const { model, isDevice, palette, componentCount } = source.colorSpace;
    const decodeRanges = palette ? undefined : source.decodeRanges;
    const makesGrey = settings.grayscale && model !== 'grey' && constraint !== 'direct';
    const makesRgb = model === 'cmyk' && !settings.isForPrint && constraint === 'none';
    const isConverted = this.decoded.kind === 'pixels' && this.decoded.isConverted;
    const options: LossyOptions = {
      quality: settings.quality,
      canUseYcc: true,
      canReduceToGrey: true,
      canUsePalette: true,
      canCollapse: constraint !== 'direct',
      canBeGraphic: this.decoded.kind !== 'jpeg',
    };
    if (makesGrey || makesRgb) {
      const isRgb = isConverted || (model === 'rgb' && !decodeRanges);
      const components = readComponents(image, geometry.size, geometry.region);
      const rgb = isRgb ? components : convertToRgb(components, await loadColorTable(source, this.assets));
      const planes = makesGrey && rgb.length > 1 ? convertToYcc(rgb).slice(0, 1) : rgb;
      return { layers: [encodeComponents(planes, options)], keepsColorSpace: false };
    }
    if (isConverted) return null;
    const layer = encodePlanarImage(image, geometry, {
      ...options,
      canUseYcc: model !== 'other',
      canReduceToGrey: model === 'rgb' && isDevice && !decodeRanges && constraint === 'none',
      canUsePalette: !decodeRanges && constraint !== 'direct',
    });
    return {
      layers: [{ ...layer, decodeRanges }],
      keepsColorSpace: layer.colorSpace === getDeviceColorSpace(componentCount),
    };
  }
}

/** Throws if the stream cannot be decoded. */
export async function openStreamEncoder(input: StreamInput, assets: AssetLoader): Promise<StreamEncoder> {
  const decoded = await decodeImage(input.source, assets);
  return decoded.kind === 'bilevel'
    ? createBilevelEncoder(decoded.bitmap, input)
    : new ContinuousEncoder(decoded, input, assets);
}
