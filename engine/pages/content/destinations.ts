import { PDFArray, PDFDict, PDFNumber, type PDFContext, type PDFObject, type PDFRef } from 'pdf-lib';
import { getArray, getDictionary, getEntry, getName } from '@/engine/pdf/objects';
import { readNameTree, toNameKey, type NameTree } from './trees';

/** An entry that holds a destination or its name: in a link, an outline item or a GoTo action. */
export interface DestinationEntry {
  dictionary: PDFDict;
  key: 'Dest' | 'D';
}

export function listDestinationEntries(dictionaries: PDFDict[]): DestinationEntry[] {
  const entries: DestinationEntry[] = [];
  for (const dictionary of dictionaries) {
    if (getEntry(dictionary, 'Dest')) entries.push({ dictionary, key: 'Dest' });
    else if (getEntry(dictionary, 'D') && getName(dictionary, 'S') === 'GoTo') entries.push({ dictionary, key: 'D' });
  }
  return entries;
}

/** Joins the name tree with PDF 1.1's /Dests dictionary: viewers look a name up in both. */
export function readNamedDestinations(catalog: PDFDict): NameTree {
  const destinations = readNameTree(getDictionary(getDictionary(catalog, 'Names'), 'Dests'));
  for (const [name, value] of getDictionary(catalog, 'Dests')?.entries() ?? []) {
    const key = toNameKey(name);
    if (key !== undefined && !destinations.has(key)) destinations.set(key, value);
  }
  return destinations;
}

/** A named destination is either the array or a dictionary that holds it. */
export function getDestinationArray(context: PDFContext, destination: PDFObject | undefined): PDFArray | undefined {
  const object = context.lookup(destination);
  if (object instanceof PDFDict) return getArray(object, 'D');
  return object instanceof PDFArray ? object : undefined;
}

/** Viewers accept a page index in place of a page reference, but an index would not follow its page. */
export function replacePageIndex(destination: PDFArray | undefined, pageRefs: PDFRef[]): void {
  const page = destination?.get(0);
  if (page instanceof PDFNumber && pageRefs[page.asNumber()]) destination?.set(0, pageRefs[page.asNumber()]);
}
