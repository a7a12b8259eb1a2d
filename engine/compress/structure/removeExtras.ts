import { PDFDict, PDFName, PDFStream, type PDFDocument } from 'pdf-lib';
import type { DocumentContent } from '@/engine/pdf/content/scanDocument';

const [THUMBNAIL, PROCEDURE_SETS, PIECE_INFO] = ['Thumb', 'ProcSet', 'PieceInfo'].map(PDFName.of);
const PRIVATE_RESOURCE_KEYS = ['PieceInfo', 'Metadata', 'Alternates', 'OPI'].map(PDFName.of);

/** Viewers render their own thumbnails, and have ignored procedure sets since PDF 1.4. */
export function removeObsoleteEntries({ pages, graph }: DocumentContent): void {
  for (const page of pages) page.dictionary.delete(THUMBNAIL);
  for (const node of graph.nodes) node.resources?.delete(PROCEDURE_SETS);
}

/** Removes authoring applications' own data: page pieces, and the metadata and other versions of placed files. */
export function removePrivateData(document: PDFDocument, { pages, graph }: DocumentContent): void {
  const owners = [document.catalog, ...pages.map((page) => page.dictionary), ...graph.resourceOwners];
  for (const owner of owners) owner.delete(PIECE_INFO);
  for (const [definitions, names] of graph.nodes.flatMap((node) => [...node.usedNames])) {
    for (const name of names) {
      const resource = definitions.lookup(name);
      const dictionary = resource instanceof PDFStream ? resource.dict : resource;
      if (dictionary instanceof PDFDict) PRIVATE_RESOURCE_KEYS.forEach((key) => dictionary.delete(key));
    }
  }
}
