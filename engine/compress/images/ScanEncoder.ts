import type { PlanarImage } from '@/engine/codecs/planes';
import { getEncodedLength } from '@/engine/images/encodedImage';
import type { PageClass } from '@/engine/images/mrc/classifyPage';
import { encodeScanLayers } from '@/engine/images/mrc/encodeScanLayers';
import { readPageClass, segmentScan, type ScanLayers, type SegmentationOptions } from '@/engine/images/mrc/segmentScan';
import type { ImageGeometry, ImageSettings } from './imageSettings';
import type { Encoding } from './imageTaskTypes';
import { extrapolateSampleBytes, sampleTiles, type SampleShape } from './sampling';
import { planScan } from './scanPlan';

/** In mask pixels: high enough to hold whole characters. */
const MASK_TILES: SampleShape = { fraction: 1 / 20, minCount: 24, height: 48 };
/** Tiles cut through characters, and give the JBIG2 coder less data to adapt to. */
const MASK_SAMPLE_CORRECTION = 0.72;

/** Segments a page, unless the options are those of the call before. Many settings share the same options. */
class SegmentationCache {
  private key = '';
  private layers: ScanLayers | null = null;

  getLayers(image: PlanarImage, options: SegmentationOptions, pageClass: PageClass | null): ScanLayers | null {
    const key = JSON.stringify(options);
    if (key !== this.key) this.layers = segmentScan(image, options, pageClass);
    this.key = key;
    return this.layers;
  }
}

/** Encodes an image that canBeScan as mixed raster content. */
export class ScanEncoder {
  /** By the width of the mask. */
  private readonly pageClasses = new Map<number, PageClass | null>();
  private readonly pageCache = new SegmentationCache();
  private readonly sampleCache = new SegmentationCache();

  constructor(private readonly image: PlanarImage) {}

  /** True if the image is a page of ink on paper that these settings downsample. */
  isDownsampledPage(geometry: ImageGeometry, settings: ImageSettings): boolean {
    const plan = planScan(geometry, settings);
    return plan !== null && this.getPageClass(plan.segmentation) !== null;
  }

  /** Returns null unless the image is a scan that gains from a mask. */
  encodeLayers(geometry: ImageGeometry, settings: ImageSettings): Encoding | null {
    const plan = planScan(geometry, settings);
    const layers =
      plan && this.pageCache.getLayers(this.image, plan.segmentation, this.getPageClass(plan.segmentation));
    if (!layers) return null;
    return {
      layers: encodeScanLayers(layers, { size: geometry.size, quality: plan.quality }),
      keepsColorSpace: layers.background.length === this.image.planeCount,
    };
  }

  /** Estimates the size of the result of `encodeLayers` from tiles of the image. */
  estimateBytes(geometry: ImageGeometry, settings: ImageSettings): number | null {
    const plan = planScan(geometry, settings);
    if (!plan) return null;
    const { maskSize } = plan.segmentation;
    const { image, size, fraction } = sampleTiles(this.image, maskSize, MASK_TILES);
    const layers = this.sampleCache.getLayers(
      image,
      { ...plan.segmentation, maskSize: size },
      this.getPageClass(plan.segmentation),
    );
    if (!layers) return null;
    const backgroundSize = {
      width: Math.ceil((geometry.size.width * size.width) / maskSize.width),
      height: Math.ceil((geometry.size.height * size.height) / maskSize.height),
    };
    const [background, foreground] = encodeScanLayers(layers, { size: backgroundSize, quality: plan.quality });
    const colorBytes = [background, { ...foreground, stencilMask: undefined }].map((layer) =>
      extrapolateSampleBytes(layer, fraction),
    );
    return colorBytes[0] + colorBytes[1] + (getEncodedLength(layers.mask) * MASK_SAMPLE_CORRECTION) / fraction;
  }

  private getPageClass(options: SegmentationOptions): PageClass | null {
    const { width } = options.maskSize;
    if (!this.pageClasses.has(width)) this.pageClasses.set(width, readPageClass(this.image, options));
    return this.pageClasses.get(width) ?? null;
  }
}
