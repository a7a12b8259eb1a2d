import { PDFDict, PDFStream, type PDFContext, type PDFObject } from 'pdf-lib';
import { hasErrorCode } from '@/domain/errors';
import { intersectRects, multiplyMatrices, transformRect } from '@/domain/geometry';
import { MAX_EXPANDED_BYTES, assertFileSize } from '@/domain/limits';
import { getDictionary, getName } from '@/engine/pdf/objects';
import { findInheritedOwner, getBox } from '@/engine/pdf/pageGeometry';
import { createContentNode, type ContentNode, type NodePlacement, type Placement } from './ContentNode';
import { ContentScanner } from './ContentScanner';
import { decodeContent, getMatrix, listPageStreams, listStreamValues } from './contentStreams';
import type { SelectedFont } from './graphicsState';
import { OperatorReader } from './OperatorReader';

/** Forms without resources get a node for each resource dictionary that they inherit, so nodes can outnumber objects. */
const MAX_SCANNED_NODE_COUNT = 500_000;

/** The content of a document, in which each stream is scanned once however often it is drawn. It may have cycles. */
export class ContentGraph {
  readonly nodes: ContentNode[] = [];
  readonly fonts = new Map<PDFDict, SelectedFont>();
  /** The dictionaries whose /Resources entry belongs to a node. */
  readonly resourceOwners = new Set<PDFDict>();
  /** Used resources that are not followed: shading patterns, and fonts set through graphics state parameters. */
  readonly unscannedDictionaries = new Set<PDFDict>();
  private readonly nodesByOwner = new Map<PDFDict, Map<PDFDict | undefined, ContentNode>>();
  private scannedNodeCount = 0;
  private scannedByteCount = 0;

  constructor(readonly context: PDFContext) {}

  addPageNode(page: PDFDict): ContentNode {
    const owner = findInheritedOwner(page, 'Resources') ?? page;
    return this.addNode(owner, createContentNode(listPageStreams(page), getDictionary(owner, 'Resources'), true));
  }

  /** `source` is a form, a tiling pattern or a Type 3 font. A new node is filled in by `scanPendingNodes`. */
  getNode(source: PDFStream | PDFDict, parentResources: PDFDict | undefined): ContentNode {
    const owner = source instanceof PDFStream ? source.dict : source;
    const resources = getDictionary(owner, 'Resources') ?? parentResources;
    const variants = this.nodesByOwner.get(owner) ?? new Map<PDFDict | undefined, ContentNode>();
    const [first] = variants.values();
    if (first?.isScanned && first.usedNames.size + first.missingNames.size === 0) return first;
    let node = variants.get(resources);
    if (!node) {
      const streams = source instanceof PDFStream ? [source] : listStreamValues(getDictionary(source, 'CharProcs'));
      node = this.addNode(owner, createContentNode(streams, resources, false));
      this.nodesByOwner.set(owner, variants.set(resources, node));
    }
    return node;
  }

  /** Applies the /Matrix and /BBox of `form` to the placement at which it is invoked. */
  placeForm(form: PDFStream, parentResources: PDFDict | undefined, placement: Placement): NodePlacement {
    const matrix = multiplyMatrices(getMatrix(form.dict), placement.matrix);
    const box = getBox(form.dict, 'BBox');
    const { clipBox, isColorSpaceFixed } = placement;
    return {
      node: this.getNode(form, parentResources),
      matrix,
      clipBox: box?.width && box.height && clipBox ? intersectRects(clipBox, transformRect(box, matrix)) : clipBox,
      isColorSpaceFixed,
      isRepeated: false,
    };
  }

  getFont(entry: PDFObject | undefined): SelectedFont | 'missing' {
    const dictionary = this.context.lookup(entry);
    if (!(dictionary instanceof PDFDict)) return 'missing';
    const font = this.fonts.get(dictionary) ?? {
      dictionary,
      subtype: getName(dictionary, 'Subtype'),
      codes: { byteFlags: new Uint8Array(256), bytePairs: new Set<number>(), hasOddLengthString: false },
    };
    this.fonts.set(dictionary, font);
    return font;
  }

  /** Past the limits, the remaining nodes stay unscanned. */
  scanPendingNodes(): void {
    while (this.scannedNodeCount < Math.min(this.nodes.length, MAX_SCANNED_NODE_COUNT)) {
      if (this.scannedByteCount >= MAX_EXPANDED_BYTES) return;
      this.scanNode(this.nodes[this.scannedNodeCount++]);
    }
  }

  private addNode(owner: PDFDict, node: ContentNode): ContentNode {
    this.resourceOwners.add(owner);
    this.nodes.push(node);
    return node;
  }

  /** Damaged content is not an error: the node stays unscanned, and callers leave what it may use unchanged. */
  private scanNode(node: ContentNode): void {
    try {
      for (const streams of node.isPage ? [node.streams] : node.streams.map((stream) => [stream])) {
        const bytes = decodeContent(streams);
        this.scannedByteCount += bytes.length;
        assertFileSize(this.scannedByteCount, MAX_EXPANDED_BYTES);
        new ContentScanner(this, node, new OperatorReader(bytes)).scanOperators();
      }
      node.isScanned = true;
    } catch (error) {
      if (hasErrorCode(error, 'fileTooLarge')) this.scannedByteCount += MAX_EXPANDED_BYTES;
    }
  }
}
