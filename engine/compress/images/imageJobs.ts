import { PDFStream, type PDFDocument, type PDFRef } from 'pdf-lib';
import type { ImageUsage } from '@/engine/compress/content/analyzeContent';
import type { ImageDescription } from '@/engine/images/pdf/imageSource';
import { describeImage } from '@/engine/images/pdf/readImageSource';
import { getPdfaPart } from '@/engine/pdf/conformance';
import { getArray, getName, getRef, getStream } from '@/engine/pdf/objects';
import { getReachableObjects } from '@/engine/pdf/reachability';
import type { ImagePlacement } from './imageSettings';
import type { ColorConstraint, ImageInput, StreamInput } from './imageTaskTypes';
import { estimateDurationMs } from './schedulingHints';

export interface ImageObject {
  ref: PDFRef;
  /** As in the input file. */
  stream: PDFStream;
}

/** The work of one task: an image, with its soft mask if no other image uses that. */
export interface ImageJob {
  image: ImageObject;
  softMask: ImageObject | null;
  input: ImageInput<ImageDescription>;
  sourceBytes: number;
  /** Of all the images of the document. */
  documentImageBytes: number;
  pageIndex: number;
  /** False for a mask, which users do not count as an image. */
  isPicture: boolean;
}

/** Returns null for an image that the engine cannot read, which is kept as it is. */
function readStreamInput(stream: PDFStream, constraint: ColorConstraint): StreamInput<ImageDescription> | null {
  try {
    const isMasked = ['Mask', 'SMask'].some((key) => getStream(stream.dict, key));
    return { source: describeImage(stream), sourceBytes: stream.getContentsSize(), constraint, isMasked };
  } catch {
    return null;
  }
}

function hasMatte(softMask: PDFStream | undefined): boolean {
  return getArray(softMask?.dict, 'Matte') !== undefined;
}

class ImageJobLister {
  private readonly images = new Map<PDFRef, ImageObject>();
  /** For each mask, the images that use it. One that a page also draws counts as using itself. */
  private readonly maskOwners = new Map<PDFRef, PDFRef[]>();
  private readonly isPdfa: boolean;
  private readonly documentImageBytes: number = 0;

  constructor(
    document: PDFDocument,
    private readonly usages: Map<PDFRef, ImageUsage>,
  ) {
    this.isPdfa = getPdfaPart(document) !== undefined;
    for (const [ref, stream] of getReachableObjects(document.context)) {
      if (!(stream instanceof PDFStream) || getName(stream.dict, 'Subtype') !== 'Image') continue;
      this.images.set(ref, { ref, stream });
      this.documentImageBytes += stream.getContentsSize();
      for (const maskRef of [getRef(stream.dict, 'SMask'), getRef(stream.dict, 'Mask')]) {
        if (!maskRef) continue;
        if (!this.maskOwners.has(maskRef)) this.maskOwners.set(maskRef, usages.has(maskRef) ? [maskRef] : []);
        this.maskOwners.get(maskRef)?.push(ref);
      }
    }
  }

  listJobs(): ImageJob[] {
    const images = [...this.images.values()];
    const pictureJobs = images.flatMap((image) =>
      this.maskOwners.has(image.ref) ? [] : (this.createPictureJob(image) ?? []),
    );
    const attachedMasks = new Set(pictureJobs.map((job) => job.softMask));
    const otherMasks = images.filter((image) => this.maskOwners.has(image.ref) && !attachedMasks.has(image));
    return [...pictureJobs, ...otherMasks.flatMap((mask) => this.createMaskJob(mask) ?? [])];
  }

  private getConstraint({ ref, stream }: ImageObject): ColorConstraint {
    if (getArray(stream.dict, 'Mask')) return 'samples';
    if (hasMatte(getStream(stream.dict, 'SMask'))) return 'direct';
    return this.isPdfa || (this.usages.get(ref)?.isColorSpaceFixed ?? true) ? 'colorSpace' : 'none';
  }

  private createPictureJob(image: ImageObject): ImageJob | null {
    const { dict } = image.stream;
    const imageInput = readStreamInput(image.stream, this.getConstraint(image));
    if (!imageInput) return null;
    const maskRef = getRef(dict, 'SMask');
    const ownMask = maskRef && this.maskOwners.get(maskRef)?.length === 1 ? this.images.get(maskRef) : undefined;
    const maskInput = ownMask ? readStreamInput(ownMask.stream, 'direct') : null;
    const usage = this.usages.get(image.ref);
    const hasSeparateMask = getRef(dict, 'Mask') !== undefined || (maskRef !== undefined && !maskInput);
    const canLoseData = imageInput.constraint === 'direct' ? !hasSeparateMask : imageInput.constraint !== 'samples';
    return {
      image,
      softMask: (maskInput && ownMask) ?? null,
      input: {
        image: imageInput,
        softMask: maskInput,
        hasMatte: imageInput.constraint === 'direct',
        placement: usage && canLoseData ? getPlacement(usage, !hasSeparateMask) : null,
      },
      sourceBytes: imageInput.sourceBytes + (maskInput?.sourceBytes ?? 0),
      documentImageBytes: this.documentImageBytes,
      pageIndex: usage?.pageIndexes[0] ?? 0,
      isPicture: true,
    };
  }

  /** A mask is drawn as large as the largest of the images that use it. */
  private createMaskJob(mask: ImageObject): ImageJob | null {
    const image = readStreamInput(mask.stream, 'direct');
    if (!image) return null;
    const ownerRefs = this.maskOwners.get(mask.ref) ?? [];
    const usages = ownerRefs.flatMap((ref) => this.usages.get(ref) ?? []);
    const drawnSize = {
      width: usages.reduce((max, usage) => Math.max(max, usage.drawnSize.width), 0),
      height: usages.reduce((max, usage) => Math.max(max, usage.drawnSize.height), 0),
    };
    const canResize = usages.length === ownerRefs.length && !hasMatte(mask.stream);
    const placement = canResize ? { drawnSize, solePageSize: null, visibleRegion: null } : null;
    return {
      image: mask,
      softMask: null,
      input: { image, softMask: null, hasMatte: false, placement },
      sourceBytes: image.sourceBytes,
      documentImageBytes: this.documentImageBytes,
      pageIndex: usages[0]?.pageIndexes[0] ?? 0,
      isPicture: false,
    };
  }
}

function getPlacement(
  { drawnSize, solePageSize, visibleRegion: region }: ImageUsage,
  canCrop: boolean,
): ImagePlacement {
  const visibleRegion = canCrop && region ? { ...region, y: 1 - region.y - region.height } : null;
  return { drawnSize, solePageSize, visibleRegion };
}

/** Longest first, so that no worker is left with a long task after the others have finished. */
export function listImageJobs(document: PDFDocument, usages: Map<PDFRef, ImageUsage>): ImageJob[] {
  return new ImageJobLister(document, usages)
    .listJobs()
    .sort((first, second) => estimateDurationMs(second.input) - estimateDurationMs(first.input));
}
