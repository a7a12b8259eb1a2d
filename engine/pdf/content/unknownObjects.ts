import { PDFArray, PDFDict, PDFName, PDFPageTree, PDFStream, type PDFDocument, type PDFObject } from 'pdf-lib';
import { listFormFields } from '@/engine/pdf/formFields';
import { getDictionary, getText } from '@/engine/pdf/objects';
import type { ContentGraph } from './ContentGraph';
import { RESOURCE_CATEGORIES, collectNodes, type ContentNode } from './ContentNode';
import type { PageContent } from './scanDocument';

/** These refer to content without drawing it. */
const UNDRAWN_KEYS = new Set(['StructTreeRoot', 'PieceInfo'].map(PDFName.of));
const FONT_SELECTION_PATTERN = /\/([^\s/]+)\s+[-+.\d]+\s+Tf/;

function listFontDefinitions(nodes: Iterable<ContentNode>): (PDFDict | undefined)[] {
  return [...nodes].map((node) => getDictionary(node.resources, 'Font'));
}

/** Returns the nodes that draw any of `targets`, directly or not, and `targets` themselves. */
function collectAncestors(graph: ContentGraph, targets: ContentNode[]): Set<ContentNode> {
  const ancestors = new Set(targets);
  if (ancestors.size === 0) return ancestors;
  const parents = new Map(graph.nodes.map((node) => [node, new Set<ContentNode>()]));
  for (const node of graph.nodes) node.children.forEach((child) => parents.get(child.node)?.add(node));
  for (const node of ancestors) parents.get(node)?.forEach((parent) => ancestors.add(parent));
  return ancestors;
}

/** A viewer looks for a field's font in the page's resources when the form's default resources lack it. */
function listMissingFieldFontNames(document: PDFDocument): PDFName[] {
  const form = getDictionary(document.catalog, 'AcroForm');
  const defaultFonts = getDictionary(getDictionary(form, 'DR'), 'Font');
  return [form, ...listFormFields(document)]
    .flatMap((field) => FONT_SELECTION_PATTERN.exec(getText(field, 'DA') ?? '')?.[1] ?? [])
    .map(PDFName.of)
    .filter((name) => !defaultFonts?.has(name));
}

/** Returns the category dictionaries in which a viewer may find a name that the content's own resources lack. */
function listFallbackDefinitions(document: PDFDocument, graph: ContentGraph): PDFDict[] {
  const nestedNodes = graph.nodes.filter((node) => !node.isPage);
  const names = new Set(nestedNodes.flatMap((node) => [...node.missingNames]));
  listMissingFieldFontNames(document).forEach((name) => names.add(name));
  if (names.size === 0) return [];
  return [...new Set(graph.nodes.map((node) => node.resources))]
    .flatMap((resources) => RESOURCE_CATEGORIES.flatMap((category) => getDictionary(resources, category) ?? []))
    .filter((definitions) => definitions.keys().some((name) => names.has(name)));
}

function listUnknownRoots(document: PDFDocument, graph: ContentGraph, pages: PageContent[]): (PDFDict | undefined)[] {
  const unscannedNodes = graph.nodes.filter((node) => !node.isScanned);
  const fontInheritingNodes = graph.nodes.filter((node) => node.inheritsFont || !node.isScanned);
  const editableAppearances = pages.flatMap((page) => page.appearances).filter(({ isEditable }) => isEditable);
  return [
    document.catalog,
    ...graph.unscannedDictionaries,
    ...unscannedNodes.map((node) => node.resources),
    ...listFontDefinitions(collectAncestors(graph, fontInheritingNodes)),
    ...listFontDefinitions(collectNodes(editableAppearances.map(({ node }) => node))),
    ...listFallbackDefinitions(document, graph),
  ];
}

/**
 * Returns the objects that are reachable other than through the resources of scanned content: a form's default
 * resources, a page template, the resources of a damaged stream. Their use is unknown.
 */
export function findUnknownObjects(document: PDFDocument, graph: ContentGraph, pages: PageContent[]): Set<PDFObject> {
  const objects = new Set<PDFObject>();
  const addObject = (entry: PDFObject | undefined): void => {
    const object = graph.context.lookup(entry);
    if (object instanceof PDFDict || object instanceof PDFArray || object instanceof PDFStream) objects.add(object);
  };
  listUnknownRoots(document, graph, pages).forEach(addObject);
  for (const object of objects) {
    if (object instanceof PDFArray) object.asArray().forEach(addObject);
    if (object instanceof PDFStream) objects.add(object.dict);
    if (!(object instanceof PDFDict)) continue;
    const hasScannedResources = graph.resourceOwners.has(object) || object instanceof PDFPageTree;
    for (const [key, value] of object.entries()) {
      if (!UNDRAWN_KEYS.has(key) && !(hasScannedResources && key === PDFName.Resources)) addObject(value);
    }
  }
  return objects;
}
