import type { PDFDict, PDFDocument, PDFObject, PDFStream } from 'pdf-lib';
import { throwIfCancelled } from '@/domain/errors';
import { IDENTITY_MATRIX, transformRect, type Matrix } from '@/domain/geometry';
import { getDictionaries, getName } from '@/engine/pdf/objects';
import { getBox } from '@/engine/pdf/pageGeometry';
import { yieldToEventLoop } from '@/engine/runtime/WorkerPool';
import { ContentGraph } from './ContentGraph';
import { UNBOUNDED_BOX, type ContentNode, type NodePlacement } from './ContentNode';
import { getMatrix, listAppearanceStreams } from './contentStreams';
import { findUnknownObjects } from './unknownObjects';

export interface AppearancePlacement extends NodePlacement {
  /** Of a form field or free text annotation: a viewer draws new text with its fonts. */
  isEditable: boolean;
}

export interface PageContent {
  dictionary: PDFDict;
  node: ContentNode;
  appearances: AppearancePlacement[];
}

export interface DocumentContent {
  graph: ContentGraph;
  pages: PageContent[];
  /** Dictionaries and streams that may be used in ways that `graph` does not show. */
  unknownObjects: Set<PDFObject>;
}

const EDITABLE_ANNOTATION_TYPES = ['Widget', 'FreeText'];
const YIELD_INTERVAL_MS = 50;

/** Maps the transformed box of an appearance onto the annotation's rectangle (ISO 32000-2, 12.5.5). */
function getAppearanceMatrix(annotation: PDFDict, appearance: PDFStream): Matrix {
  const rect = getBox(annotation, 'Rect');
  const formBox = getBox(appearance.dict, 'BBox');
  const box = formBox && transformRect(formBox, getMatrix(appearance.dict));
  if (!rect || !box?.width || !box.height) return IDENTITY_MATRIX;
  const [scaleX, scaleY] = [rect.width / box.width, rect.height / box.height];
  return [scaleX, 0, 0, scaleY, rect.x - box.x * scaleX, rect.y - box.y * scaleY];
}

function scanPage(graph: ContentGraph, dictionary: PDFDict): PageContent {
  const node = graph.addPageNode(dictionary);
  const appearances = getDictionaries(dictionary, 'Annots').flatMap((annotation) =>
    listAppearanceStreams(annotation).map((appearance) => {
      const matrix = getAppearanceMatrix(annotation, appearance);
      return {
        ...graph.placeForm(appearance, node.resources, { matrix, clipBox: UNBOUNDED_BOX, isColorSpaceFixed: false }),
        isEditable: EDITABLE_ANNOTATION_TYPES.includes(getName(annotation, 'Subtype') ?? ''),
      };
    }),
  );
  graph.scanPendingNodes();
  return { dictionary, node, appearances };
}

function listPages(document: PDFDocument): PDFDict[] {
  // Not `getPages`, whose cache is stale after an edit of the page tree.
  const pages: PDFDict[] = [];
  document.catalog.Pages().traverse((node) => {
    if (getName(node, 'Type') === 'Page') pages.push(node);
  });
  return pages;
}

/** Scans the content of every page and annotation, and everything that it draws. */
export async function scanDocument(document: PDFDocument, signal?: AbortSignal): Promise<DocumentContent> {
  const graph = new ContentGraph(document.context);
  const pages: PageContent[] = [];
  let lastYieldTime = Date.now();
  for (const page of listPages(document)) {
    pages.push(scanPage(graph, page));
    if (Date.now() - lastYieldTime < YIELD_INTERVAL_MS) continue;
    await yieldToEventLoop();
    throwIfCancelled(signal);
    lastYieldTime = Date.now();
  }
  return { graph, pages, unknownObjects: findUnknownObjects(document, graph, pages) };
}
