import { PDFStream, type PDFRef } from 'pdf-lib';
import {
  intersectRects,
  invertMatrix,
  multiplyMatrices,
  transformRect,
  uniteRects,
  type Matrix,
  type Rect,
  type Size,
} from '@/domain/geometry';
import { MAX_NESTING_DEPTH } from '@/domain/limits';
import {
  UNBOUNDED_BOX,
  collectNodes,
  type ContentNode,
  type NodePlacement,
  type Placement,
} from '@/engine/pdf/content/ContentNode';
import type { DocumentContent, PageContent } from '@/engine/pdf/content/scanDocument';
import { getPageGeometry } from '@/engine/pdf/pageGeometry';

export interface ImageUsage {
  /** The largest size at which it is drawn, in points along the image's own axes. */
  drawnSize: Size;
  /** Contains all that is ever visible, in the unit square with its origin at the bottom left. Null if nothing is. */
  visibleRegion: Rect | null;
  pageIndexes: number[];
  /** In points. Null unless the image is all that each of its pages shows. */
  solePageSize: Size | null;
  /** It is drawn in a soft mask, with overprinting or with a blend mode. */
  isColorSpaceFixed: boolean;
}

/** Forms that each draw the next twice give exponentially many placements. */
const MAX_PLACEMENT_COUNT = 1_000_000;
export const UNIT_SQUARE: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** Returns `inner`, which is relative to the content placed at `outer`, relative to the page. */
function composePlacements(inner: Placement, outer: Placement): Placement {
  const isClipped = inner.clipBox !== UNBOUNDED_BOX;
  const innerClipBox = inner.clipBox && transformRect(inner.clipBox, outer.matrix);
  return {
    matrix: multiplyMatrices(inner.matrix, outer.matrix),
    clipBox: isClipped ? innerClipBox && outer.clipBox && intersectRects(innerClipBox, outer.clipBox) : outer.clipBox,
    isColorSpaceFixed: inner.isColorSpaceFixed || outer.isColorSpaceFixed,
  };
}

function getVisibleRegion({ matrix, clipBox }: Placement): Rect | null {
  if (!clipBox) return null;
  const region = transformRect(clipBox, invertMatrix(matrix));
  return Object.values(region).every(Number.isFinite) ? intersectRects(region, UNIT_SQUARE) : UNIT_SQUARE;
}

/** Follows every placement from the pages down. */
class UsageCollector {
  readonly usages = new Map<PDFRef, ImageUsage>();
  /** Nodes with placements that were not followed. */
  readonly skippedNodes = new Set<ContentNode>();
  private placementCount = 0;
  private pageIndex = 0;
  private pagePaintCount = 0;
  private readonly pageUsages = new Set<ImageUsage>();

  visitPage({ dictionary, node, appearances }: PageContent, pageIndex: number): void {
    const { visibleBox, userUnit } = getPageGeometry(dictionary);
    const matrix: Matrix = [userUnit, 0, 0, userUnit, 0, 0];
    const pageBox = transformRect(visibleBox, matrix);
    this.pageIndex = pageIndex;
    this.pagePaintCount = 0;
    this.pageUsages.clear();
    this.visitNode(node, { matrix, clipBox: pageBox, isColorSpaceFixed: false }, 0);
    // The page box does not clip an annotation, which can be moved.
    this.visitChildren(appearances, { matrix, clipBox: UNBOUNDED_BOX, isColorSpaceFixed: false }, 0);
    for (const usage of this.pageUsages) {
      const isSole = this.pagePaintCount === 1 && (usage.pageIndexes.length === 1 || usage.solePageSize !== null);
      const { width, height } =
        usage.solePageSize && usage.solePageSize.width > pageBox.width ? usage.solePageSize : pageBox;
      usage.solePageSize = isSole ? { width, height } : null;
    }
  }

  private visitNode(node: ContentNode, placement: Placement, depth: number): void {
    if (depth > MAX_NESTING_DEPTH || this.placementCount > MAX_PLACEMENT_COUNT || !node.isScanned) {
      this.skippedNodes.add(node);
      this.pagePaintCount = Infinity;
      return;
    }
    this.placementCount += node.images.length + node.children.length;
    this.pagePaintCount += node.images.length + node.paintCount;
    for (const image of node.images) this.addUsage(image.imageRef, composePlacements(image, placement));
    this.visitChildren(node.children, placement, depth);
  }

  private visitChildren(children: NodePlacement[], parentPlacement: Placement, depth: number): void {
    for (const child of children) {
      const placement = composePlacements(child, parentPlacement);
      this.visitNode(child.node, child.isRepeated ? { ...placement, clipBox: UNBOUNDED_BOX } : placement, depth + 1);
    }
  }

  private addUsage(imageRef: PDFRef, placement: Placement): void {
    const usage = this.usages.get(imageRef) ?? {
      drawnSize: { width: 0, height: 0 },
      visibleRegion: null,
      pageIndexes: [],
      solePageSize: null,
      isColorSpaceFixed: false,
    };
    const [a, b, c, d] = placement.matrix;
    const region = getVisibleRegion(placement);
    usage.drawnSize.width = Math.max(usage.drawnSize.width, Math.hypot(a, b));
    usage.drawnSize.height = Math.max(usage.drawnSize.height, Math.hypot(c, d));
    if (region) usage.visibleRegion = uniteRects(usage.visibleRegion ?? region, region);
    usage.isColorSpaceFixed ||= placement.isColorSpaceFixed;
    if (!this.pageUsages.has(usage)) usage.pageIndexes.push(this.pageIndex);
    this.pageUsages.add(usage);
    this.usages.set(imageRef, usage);
  }
}

/** Returns the forms and patterns that damaged content may also draw, at a size that is not known. */
function listUnknownNodes({ graph, unknownObjects }: DocumentContent): ContentNode[] {
  const nestedNodes = new Set(graph.nodes.flatMap((node) => node.children.map((child) => child.node)));
  return [...nestedNodes].filter((node) => unknownObjects.has(node.streams[0]));
}

export function findImageUsages(content: DocumentContent): Map<PDFRef, ImageUsage> {
  const collector = new UsageCollector();
  content.pages.forEach((page, pageIndex) => collector.visitPage(page, pageIndex));
  const { usages, skippedNodes } = collector;
  for (const ref of [...usages.keys()]) {
    const image = content.graph.context.lookup(ref, PDFStream);
    if (content.unknownObjects.has(image)) usages.delete(ref);
  }
  for (const node of collectNodes([...skippedNodes, ...listUnknownNodes(content)])) {
    node.images.forEach(({ imageRef }) => usages.delete(imageRef));
  }
  return usages;
}
