import { PDFName, type PDFDict, type PDFDocument } from 'pdf-lib';
import { RESOURCE_CATEGORIES } from './content/ContentNode';
import { scanDocument, type DocumentContent } from './content/scanDocument';
import { getDictionary } from './objects';

/** These take effect without being named in content. */
const IMPLICIT_NAMES = new Set(['DefaultGray', 'DefaultRGB', 'DefaultCMYK'].map(PDFName.of));

/** Deletes, in place, the resource entries that no scanned content names and nothing else can use. */
export function pruneResources({ graph, unknownObjects }: DocumentContent): void {
  const unusedNames = new Map<PDFDict, Set<PDFName>>();
  for (const resources of new Set(graph.nodes.map((node) => node.resources))) {
    for (const category of RESOURCE_CATEGORIES) {
      const definitions = getDictionary(resources, category);
      if (!definitions || unknownObjects.has(definitions) || unusedNames.has(definitions)) continue;
      unusedNames.set(definitions, new Set(definitions.keys().filter((name) => !IMPLICIT_NAMES.has(name))));
    }
  }
  for (const node of graph.nodes) {
    node.usedNames.forEach((names, definitions) => names.forEach((name) => unusedNames.get(definitions)?.delete(name)));
  }
  unusedNames.forEach((names, definitions) => names.forEach((name) => definitions.delete(name)));
}

/** Removes the fonts, images and other resources that no page of `document` uses, also where pages share /Resources. */
export async function removeUnusedResources(document: PDFDocument, signal?: AbortSignal): Promise<void> {
  pruneResources(await scanDocument(document, signal));
}
